import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import type { Shoot } from "@/domain/records";
import { bookingToForm } from "@/domain/shoots/bookingForm";
import { placesLike } from "@/domain/shoots/suggestions";
import { AS_EDIT } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { currentStudio } from "@/store/planner";
import { dotted, fold } from "@/utils/text";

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
  // Directions go by the coordinates, so they must not outlive the place that they were given for.
  const [given, setGiven] = useState({ location, coordinates });
  if (given.coordinates !== coordinates) setGiven({ location, coordinates });
  const wereGivenFor = (name: string): boolean => fold(name).includes(fold(given.location.trim()));
  const outlived = coordinates !== "" && !wereGivenFor(location);

  function take(earlier: Shoot): void {
    const values = bookingToForm(earlier, formats);
    setValue("location", values.location, AS_EDIT);
    setValue("travelMinutes", values.travelMinutes, AS_EDIT);
    if (values.coordinates || !wereGivenFor(values.location))
      setValue("coordinates", values.coordinates, AS_EDIT);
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
      {outlived && (
        <RowCard>
          <IconRow
            icon="warning"
            title="Clear the coordinates"
            detail={`They were given for ${given.location}.`}
            onPress={() => setValue("coordinates", "", AS_EDIT)}
          />
        </RowCard>
      )}
      {showsCoordinates && <CoordinatesField control={control} name="coordinates" />}
    </>
  );
}
