import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { ClockTime } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";

import { Sheet } from "../Sheet";
import type { FieldProps } from "./Labelled";
import { PickerButton } from "./PickerButton";
import { TimeChooser } from "./TimeChooser";

interface TimeFieldProps<Form extends FieldValues> extends FieldProps<Form> {
  /** Called just before the form takes the new time. */
  onPick?(time: ClockTime): void;
}

export function TimeField<Form extends FieldValues>({
  control,
  name,
  onPick,
  ...rest
}: TimeFieldProps<Form>): ReactElement {
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerButton
      {...rest}
      icon="time"
      shown={formats.time(field.value)}
      problem={fieldState.error?.message}
      renderSheet={(close) => (
        <Sheet title={rest.label} tall onClose={close}>
          <TimeChooser
            chosen={field.value}
            onPick={(time) => {
              close();
              onPick?.(time);
              field.onChange(time);
            }}
          />
        </Sheet>
      )}
    />
  );
}
