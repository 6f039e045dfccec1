import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import type { Shoot } from "@/domain/records";
import { bookingToForm } from "@/domain/shoots/bookingForm";
import { placesLike } from "@/domain/shoots/suggestions";
import { AS_EDIT } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { dotted } from "@/utils/text";

import { RowCard } from "../Card";
import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { IconRow } from "../IconRow";
import { CoordinatesField } from "../places/CoordinatesField";
import { RoundButton } from "../RoundButton";
import type { BookingFormPart } from "./formParts";

export function PlaceFields({ form: { control, setValue } }: BookingFormPart): ReactElement {
  const formats = useFormats();
  const [typed, setTyped] = useState("");
  const places = placesLike(useStudio(), typed);
  const [showsCoordinates, setShowsCoordinates] = useState(false);
  if (useWatch({ control, name: "coordinates" }) && !showsCoordinates) setShowsCoordinates(true);

  function take(earlier: Shoot): void {
    const values = bookingToForm(earlier, formats);
    for (const field of ["location", "travelMinutes", "coordinates"] as const)
      setValue(field, values[field], AS_EDIT);
    setTyped("");
  }

  return (
    <>
      <FieldRow control={control} names={["location", "travelMinutes"]}>
        <TextField
          control={control}
          name="location"
          label="Location"
          width={200}
          autoCapitalize="words"
          onChangeText={setTyped}
          button={
            !showsCoordinates && (
              <RoundButton
                label="Add coordinates"
                icon="locate"
                color="quiet"
                onPress={() => setShowsCoordinates(true)}
              />
            )
          }
        />
        <TextField
          control={control}
          name="travelMinutes"
          label="Travel minutes"
          width={120}
          inputMode="numeric"
          placeholder="0"
        />
      </FieldRow>
      <RowCard>
        {places.map((place) => (
          <IconRow
            key={place.id}
            icon="location"
            title={place.location ?? ""}
            detail={dotted(
              `${place.travelMinutes} min travel`,
              place.coordinates && "with coordinates",
            )}
            onPress={() => take(place)}
          />
        ))}
      </RowCard>
      {showsCoordinates && <CoordinatesField control={control} name="coordinates" />}
    </>
  );
}
