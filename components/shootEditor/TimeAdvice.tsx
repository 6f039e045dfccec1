import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { readMinutes } from "@/domain/inputRules";
import { readCoordinates } from "@/domain/places/coordinates";
import { clashWarnings } from "@/domain/shoots/clashes";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { Warnings } from "../Callout";
import { LightLine } from "../places/LightLine";
import type { BookingFormPart } from "./formParts";

interface TimeAdviceProps extends BookingFormPart {
  id: string;
  miniDayId: string;
}

/** What to know while choosing times: the light, and whatever is in the way. */
export function TimeAdvice({ form: { control }, id, miniDayId }: TimeAdviceProps): ReactElement {
  const [date, slots, travel, location, typed] = useWatch({
    control,
    name: ["date", "slots", "travelMinutes", "location", "coordinates"],
  });
  const coordinates = readCoordinates(typed);
  const draft = {
    id,
    miniDayId,
    date,
    slots,
    coordinates,
    travelMinutes: readMinutes(travel) ?? 0,
  };
  return (
    <>
      <Warnings sentences={clashWarnings(useStudio(), draft, useFormats())} />
      <LightLine day={date} bookings={[{ location, coordinates }]} />
    </>
  );
}
