import type { ReactElement } from "react";

import { degreesInWords } from "@/domain/places/coordinates";
import { sunsetInWords } from "@/domain/places/lightInWords";
import type { Booking } from "@/domain/records";
import { useFormats } from "@/hooks/useFormats";
import { useLight } from "@/hooks/useLight";
import { dotted } from "@/utils/text";

import { IconRow } from "../IconRow";
import { Sheet } from "../Sheet";
import { SheetRow } from "../SheetRow";
import { LightCard } from "./LightCard";

export function PlaceRow({ booking, onAdd }: { booking: Booking; onAdd?(): void }): ReactElement {
  const formats = useFormats();
  const light = useLight({ day: booking.date, bookings: [booking] })?.light;
  const place = booking.location || degreesInWords(booking.coordinates);
  const detail = dotted(
    `${booking.travelMinutes} min travel`,
    light && sunsetInWords(light, formats),
  );
  if (!place && onAdd)
    return <IconRow icon="location" title="Add location" detail={detail} onPress={onAdd} />;

  const row = { icon: "location", title: place || "No location yet", detail } as const;
  if (!light) return <IconRow {...row} />;
  return (
    <SheetRow
      {...row}
      renderSheet={(close) => (
        <Sheet title="Light" subtitle={place} onClose={close}>
          <LightCard booking={booking} />
        </Sheet>
      )}
    />
  );
}
