import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { DUE_MOMENTS, type TermsForm } from "@/domain/followUp/terms";

import { ChoiceField } from "../form/ChoiceField";
import { TextField } from "../form/TextField";

const DUE_LABELS = { sameDay: "On the day", before: "Before", after: "After" };

interface TermsFieldsProps<Form extends TermsForm> {
  control: Control<Form>;
  /** What an empty turnaround comes to. */
  usualTurnaround?: string;
}

export function TermsFields<Form extends TermsForm>(props: TermsFieldsProps<Form>): ReactElement {
  const control = props.control as unknown as Control<TermsForm>;
  const due = useWatch({ control, name: "due" });
  return (
    <>
      <ChoiceField
        control={control}
        name="due"
        label="Balance due"
        choices={DUE_MOMENTS}
        labels={DUE_LABELS}
      />
      {due !== "sameDay" && (
        <TextField
          control={control}
          name="dueDays"
          label={`Days ${due} the shoot`}
          inputMode="numeric"
        />
      )}
      <TextField
        control={control}
        name="turnaroundDays"
        label="Turnaround in days"
        inputMode="numeric"
        placeholder={props.usualTurnaround ?? "No delivery deadline"}
      />
    </>
  );
}
