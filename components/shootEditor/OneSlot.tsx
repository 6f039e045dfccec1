import { type ReactElement, useRef } from "react";
import { useWatch } from "react-hook-form";

import { lengthOf, movedTo } from "@/domain/shoots/slots";
import type { ClockTime } from "@/domain/time";
import { AS_EDIT } from "@/hooks/useEditor";

import { RowCard } from "../FlatCard";
import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { TimeField } from "../form/TimeField";
import { RoundButton } from "../RoundButton";
import { Row, Stack } from "../Stack";
import { TickRow } from "../TickRow";
import { Txt } from "../Txt";
import type { BookingFormPart } from "./formParts";

interface OneSlotProps extends BookingFormPart {
  position: number;
  withLabel: boolean;
  onRemove?(): void;
}

export function OneSlot({
  form: { control, getValues, setValue },
  position,
  withLabel,
  onRemove,
}: OneSlotProps): ReactElement {
  const path = `slots.${position}` as const;
  const title = `Slot ${position + 1}`;
  const [start, end, endsNextDay] = useWatch({
    control,
    name: [`${path}.start`, `${path}.end`, `${path}.endsNextDay`],
  });
  const mark = (marked = false): void => setValue(`${path}.endsNextDay`, marked, AS_EDIT);
  // The length that was meant, in case a start near midnight had to cut it short.
  const meant = useRef({ end: "", minutes: 0 });

  function keepLength(newStart: ClockTime): void {
    const minutes = end === meant.current.end ? meant.current.minutes : lengthOf(getValues(path));
    const moved = movedTo(newStart, minutes, endsNextDay);
    meant.current = { end: moved.end, minutes };
    setValue(`${path}.end`, moved.end, AS_EDIT);
    mark(moved.endsNextDay);
  }

  return (
    <Stack role="group" aria-label={title}>
      {onRemove && (
        <Row apart>
          <Txt variant="strong">{title}</Txt>
          <RoundButton
            label={`Remove slot ${position + 1}`}
            icon="trash"
            color="quiet"
            onPress={onRemove}
          />
        </Row>
      )}
      <Stack gap="sm">
        <FieldRow control={control} names={[`${path}.end`]}>
          <TimeField control={control} name={`${path}.start`} label="Start" onPick={keepLength} />
          <TimeField
            control={control}
            name={`${path}.end`}
            label="End"
            onPick={(newEnd) => newEnd > start && mark(false)}
          />
        </FieldRow>
        {(end < start || endsNextDay) && (
          <RowCard>
            <TickRow title="Ends next day" ticked={endsNextDay === true} onChange={mark} />
          </RowCard>
        )}
        {withLabel && (
          <TextField
            control={control}
            name={`${path}.label`}
            label="Participant"
            placeholder="Optional"
            autoCapitalize="words"
          />
        )}
      </Stack>
    </Stack>
  );
}
