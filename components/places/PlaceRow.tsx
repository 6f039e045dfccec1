import type { ReactElement } from "react";

import { degreesInWords } from "@/domain/places/coordinates";
import type { Booking } from "@/domain/records";
import { directionsOpener } from "@/store/handOver";

import { IconRow } from "../IconRow";
import { RoundButton } from "../RoundButton";

export function PlaceRow({ booking, onAdd }: { booking: Booking; onAdd?(): void }): ReactElement {
  const directions = directionsOpener(booking);
  return (
    <IconRow
      icon="location"
      title={
        booking.location ||
        degreesInWords(booking.coordinates) ||
        (onAdd ? "Add location" : "No location yet")
      }
      detail={`${booking.travelMinutes} min travel`}
      onPress={booking.location ? undefined : onAdd}
      control={
        directions && (
          <RoundButton label="Directions" icon="navigate" color="quiet" onPress={directions} />
        )
      }
    />
  );
}
