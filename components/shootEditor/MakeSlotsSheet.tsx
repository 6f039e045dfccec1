import type { ReactElement } from "react";

import type { Span } from "@/domain/shoots/slots";
import { seriesFormSchema, seriesOf } from "@/domain/shoots/slotSeries";
import type { ClockTime } from "@/domain/time";
import { useEditor } from "@/hooks/useEditor";

import { FormSheet } from "../form/FormSheet";
import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { TimeField } from "../form/TimeField";

interface MakeSlotsSheetProps {
  start: ClockTime;
  minutes?: number;
  onMake(spans: Span[]): void;
  onClose(): void;
}

export function MakeSlotsSheet({
  start,
  minutes = 20,
  onMake,
  onClose,
}: MakeSlotsSheetProps): ReactElement {
  const editor = useEditor({
    schema: seriesFormSchema,
    initial: { start, minutes: String(minutes), pause: "10", count: "6" },
    store: async (form) => onMake(seriesOf(form)),
    onStored: onClose,
  });
  const { control } = editor.form;
  return (
    <FormSheet
      title="Make slots"
      subtitle="They replace the slots in the editor."
      saveLabel="Make slots"
      editor={editor}
      onClose={onClose}
    >
      <FieldRow>
        <TimeField control={control} name="start" label="First start" />
        <TextField control={control} name="count" label="How many" inputMode="numeric" />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="minutes" label="Minutes each" inputMode="numeric" />
        <TextField
          control={control}
          name="pause"
          label="Break minutes"
          inputMode="numeric"
          placeholder="0"
        />
      </FieldRow>
    </FormSheet>
  );
}
