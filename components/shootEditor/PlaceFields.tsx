import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { coordinatesUnder } from "@/domain/places/coordinates";
import type { Shoot } from "@/domain/records";
import { bookingToForm } from "@/domain/shoots/bookingForm";
import { placesLike } from "@/domain/shoots/suggestions";
import { AS_EDIT } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { currentStudio } from "@/store/planner";
import { dotted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { IconRow } from "../IconRow";
import { CoordinatesField } from "../places/CoordinatesField";
import { RoundButton } from "../RoundButton";
import type { BookingFormPart } from "./formParts";

export function PlaceFields({ form: { control, setValue } }: BookingFormPart): ReactElement {
  const formats = useFormats();
  const [typed, setTyped] = useState("");
  // As it was, or Save would wait for every earlier shoot to be searched again.
  const places = placesLike(useInitialValue(currentStudio), typed);
  const [showsCoordinates, setShowsCoordinates] = useState(false);
  const [location, coordinates] = useWatch({ control, name: ["location", "coordinates"] });
  const [remembered, remember] = useState({ location, coordinates });
  // Coordinates that were set or cleared since then belong to the present name.
  const given =
    coordinates === coordinatesUnder(location, remembered) ? remembered : { location, coordinates };

  function rename(name: string): void {
    remember(given);
    setValue("coordinates", coordinatesUnder(name, given), AS_EDIT);
    setTyped(name);
  }

  function take(earlier: Shoot): void {
    const values = bookingToForm(earlier, formats);
    setValue("location", values.location, AS_EDIT);
    setValue("travelMinutes", values.travelMinutes, AS_EDIT);
    rename(values.location);
    if (values.coordinates) setValue("coordinates", values.coordinates, AS_EDIT);
    setTyped("");
  }

  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="location"
          label="Location"
          width={200}
          autoCapitalize="words"
          onChangeText={rename}
          onBlur={() => coordinates && remember({ location, coordinates })}
          button={
            !showsCoordinates && (
              <RoundButton
                label={coordinates ? "Change coordinates" : "Add coordinates"}
                icon={coordinates ? "location" : "locate"}
                color={coordinates ? "link" : "quiet"}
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
      {given.coordinates !== coordinates && (
        <RowCard>
          <IconRow
            icon="locate"
            title="Keep the coordinates"
            detail={`If this is the same place as ${given.location}`}
            onPress={() => setValue("coordinates", given.coordinates, AS_EDIT)}
          />
        </RowCard>
      )}
      {showsCoordinates && <CoordinatesField control={control} name="coordinates" />}
    </>
  );
}
