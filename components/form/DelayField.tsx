import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { durationInWords } from "@/domain/time";

import type { FieldProps } from "./Labelled";
import { Suggestions } from "./Suggestions";
import { TextField } from "./TextField";

const USUAL_DELAYS = [10, 15, 20, 30].map((minutes) => ({
  text: String(minutes),
  label: durationInWords(minutes),
}));

/** How late the day is running. `delayRule` checks it, and `readMinutes` reads it. */
export function DelayField<Form extends FieldValues>(field: FieldProps<Form>): ReactElement {
  return (
    <>
      <TextField {...field} inputMode="numeric" />
      <Suggestions {...field} label="Usual delays" suggestions={USUAL_DELAYS} />
    </>
  );
}
