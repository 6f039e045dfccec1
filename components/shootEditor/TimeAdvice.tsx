import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { TIGHT_SCALE } from "@/constants/theme";
import { readMinutes } from "@/domain/inputRules";
import { readCoordinates } from "@/domain/places/coordinates";
import { clashWarnings } from "@/domain/shoots/clashes";
import { useFormats } from "@/hooks/useFormats";
import { useBusyTimes } from "@/hooks/usePhoneCalendar";
import { useStudio } from "@/hooks/usePlanner";

import { FieldWarning } from "../form/FieldWarning";
import { KeptInView } from "../form/KeptInView";
import { LightLine } from "../places/LightLine";
import type { BookingFormPart } from "./formParts";

interface ClashWarningProps extends BookingFormPart {
  id: string;
  miniDayId: string;
  clientId?: string;
}

/** Whatever is in the way. Fields far below can bring it on, so it stays in view, as Save does. */
export function ClashWarning({
  form: { control },
  id,
  miniDayId,
  clientId,
}: ClashWarningProps): ReactElement {
  const [date, slots, travel, coordinates] = useWatch({
    control,
    name: ["date", "slots", "travelMinutes", "coordinates"],
  });
  const draft = {
    id,
    miniDayId,
    clientId,
    date,
    slots,
    coordinates: readCoordinates(coordinates),
    travelMinutes: readMinutes(travel) ?? 0,
  };
  const sentences = clashWarnings(useStudio(), draft, useFormats(), useBusyTimes(date));
  return (
    <KeptInView>
      {sentences.length > 0 && (
        <FieldWarning maxFontSizeMultiplier={TIGHT_SCALE}>{sentences.join("\n")}</FieldWarning>
      )}
    </KeptInView>
  );
}

export function BookingLight({ form: { control } }: BookingFormPart): ReactElement {
  const [date, location, typed] = useWatch({ control, name: ["date", "location", "coordinates"] });
  return <LightLine day={date} bookings={[{ location, coordinates: readCoordinates(typed) }]} />;
}
