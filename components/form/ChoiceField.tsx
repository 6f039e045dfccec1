import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { capitalised } from "@/utils/text";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { type FieldProps, Labelled } from "./Labelled";

interface ChoiceFieldProps<Form extends FieldValues> extends FieldProps<Form> {
  choices: readonly string[];
  /** By choice. One that has none is shown under its own name. */
  labels?: Record<string, string>;
}

export function ChoiceField<Form extends FieldValues>({
  control,
  name,
  label,
  choices,
  labels,
}: ChoiceFieldProps<Form>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} problem={fieldState.error?.message}>
      <ChipGroup label={label}>
        {choices.map((choice) => (
          <ChoiceChip
            key={choice}
            label={labels?.[choice] ?? capitalised(choice)}
            chosen={choice === field.value}
            onPress={() => field.onChange(choice)}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}
