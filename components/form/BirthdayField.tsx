import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { birthdayInWords } from "@/domain/clients/birthdays";
import { useFormats } from "@/hooks/useFormats";

import type { FieldProps } from "./Labelled";
import { TextField } from "./TextField";

/** Typed, since a picker would need a year and many taps to reach it. Check it with `birthdayRule`. */
export function BirthdayField<Form extends FieldValues>(
  props: Omit<FieldProps<Form>, "label">,
): ReactElement {
  const example = birthdayInWords("--03-04", useFormats());
  return (
    <TextField label="Birthday" placeholder={example} autoCorrect={false} width={186} {...props} />
  );
}
