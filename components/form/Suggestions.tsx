import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import type { FieldProps } from "./Labelled";

interface SuggestionsProps<Form extends FieldValues> extends FieldProps<Form> {
  suggestions: { text: string; label?: string }[];
}

/** Chips that fill a text field with one tap. */
export function Suggestions<Form extends FieldValues>({
  control,
  name,
  label,
  suggestions,
}: SuggestionsProps<Form>): ReactElement | null {
  const { value, onChange } = useController({ control, name }).field;
  if (suggestions.length === 0) return null;
  return (
    <ChipGroup label={label}>
      {suggestions.map(({ text, label: shown = text }) => (
        <ChoiceChip
          key={shown}
          label={shown}
          chosen={value === text}
          onPress={() => onChange(text)}
        />
      ))}
    </ChipGroup>
  );
}
