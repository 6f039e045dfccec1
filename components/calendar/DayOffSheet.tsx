import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { dayOffFormSchema, dayOffToForm, dayOffWarnings, saveDayOff } from "@/domain/daysOff";
import type { DayOff } from "@/domain/records";
import { type Day, endAfterNewStart } from "@/domain/time";
import { AS_EDIT, useEditor } from "@/hooks/useEditor";
import { useStudio } from "@/hooks/usePlanner";
import { commit } from "@/store/perform";

import { Warnings } from "../Callout";
import { DayField } from "../form/DayField";
import { DeleteButton } from "../form/DeleteButton";
import { FormSheet } from "../form/FormSheet";
import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";

interface DayOffSheetProps {
  day: Day;
  opened?: DayOff;
  onClose(): void;
}

export function DayOffSheet({ day, opened, onClose }: DayOffSheetProps): ReactElement {
  const editor = useEditor({
    schema: dayOffFormSchema,
    initial: dayOffToForm(opened ?? { from: day, to: day }),
    store: (form) => commit(saveDayOff(opened, form)),
    onStored: onClose,
  });
  const { control, setValue } = editor.form;
  const [from, to] = useWatch({ control, name: ["from", "to"] });
  const warnings = dayOffWarnings(useStudio(), { from, to });
  return (
    <FormSheet
      title="Time off"
      subtitle="You are warned before booking into it."
      editor={editor}
      footer={opened && <DeleteButton record={opened} thing="time off" onDeleted={onClose} />}
      onClose={onClose}
    >
      <FieldRow control={control} names={["from", "to"]}>
        <DayField
          control={control}
          name="from"
          label="From"
          width={150}
          onPick={(start) => setValue("to", endAfterNewStart({ from, to }, start), AS_EDIT)}
        />
        <DayField control={control} name="to" label="To" width={150} />
      </FieldRow>
      <Warnings sentences={warnings} />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Holiday, editing, family…"
      />
    </FormSheet>
  );
}
