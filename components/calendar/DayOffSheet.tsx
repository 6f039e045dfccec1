import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import {
  dayOffFormSchema,
  dayOffToForm,
  dayOffWarnings,
  saveDayOff,
  timeOffIn,
} from "@/domain/daysOff";
import type { DayOff } from "@/domain/records";
import { lengthOf, spanFrom, USUAL_SLOT_MINUTES } from "@/domain/shoots/slots";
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
import { TimeField } from "../form/TimeField";
import { Segments } from "../Segments";

const LENGTHS = { days: "Whole days", hours: "A few hours" };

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
  const [length, from, to, start, end] = useWatch({
    control,
    name: ["length", "from", "to", "start", "end"],
  });
  const warnings = dayOffWarnings(useStudio(), timeOffIn({ length, from, to, start, end }));
  const minutes = end > start ? lengthOf({ start, end }) : USUAL_SLOT_MINUTES;
  const moveLastDay = (first: Day): void =>
    setValue("to", endAfterNewStart({ from, to }, first), AS_EDIT);
  return (
    <FormSheet
      title="Time off"
      editor={editor}
      footer={opened && <DeleteButton record={opened} thing="time off" onDeleted={onClose} />}
      onClose={onClose}
    >
      <Segments
        label="Length"
        options={LENGTHS}
        value={length}
        onChange={(chosen) => setValue("length", chosen, AS_EDIT)}
      />
      {length === "days" ? (
        <FieldRow>
          <DayField control={control} name="from" label="From" width={150} onPick={moveLastDay} />
          <DayField control={control} name="to" label="To" width={150} />
        </FieldRow>
      ) : (
        <>
          <DayField control={control} name="from" label="Date" onPick={moveLastDay} />
          <FieldRow>
            <TimeField
              control={control}
              name="start"
              label="Start"
              onPick={(time) => setValue("end", spanFrom(time, minutes).end, AS_EDIT)}
            />
            <TimeField control={control} name="end" label="End" />
          </FieldRow>
        </>
      )}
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
