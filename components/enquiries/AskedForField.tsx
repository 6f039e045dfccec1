import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { availabilityOn } from "@/domain/enquiries/availability";
import type { EnquiryForm } from "@/domain/enquiries/enquiryForm";
import { usePalette } from "@/hooks/usePalette";
import { useBusyTimes } from "@/hooks/usePhoneCalendar";
import { useSurroundings } from "@/hooks/useSurroundings";

import { DayField } from "../form/DayField";
import { FieldWarning } from "../form/FieldWarning";
import { Stack } from "../Stack";
import { Caption } from "../Txt";

interface AskedForFieldProps {
  control: Control<EnquiryForm>;
  /** For a slot on a mini-session day that has this date. */
  isWaiting: boolean;
}

/** The date, with the answer to "Are you free then?" while they are still on the phone. */
export function AskedForField({ control, isWaiting }: AskedForFieldProps): ReactElement {
  const { tones } = usePalette();
  const around = useSurroundings();
  const [day, clientId] = useWatch({ control, name: ["askedFor", "clientId"] });
  const busyTimes = useBusyTimes(day);
  const availability =
    day && !isWaiting && busyTimes ? availabilityOn(day, clientId, around, busyTimes) : undefined;
  return (
    <Stack gap="sm">
      <DayField control={control} name="askedFor" label="Date" none="No date yet" />
      {isWaiting && <Caption>On the waiting list for this day</Caption>}
      {availability && (
        <FieldWarning style={{ color: tones[availability.isClear ? "good" : "caution"].ink }}>
          {availability.words}
        </FieldWarning>
      )}
    </Stack>
  );
}
