import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { ClockTime } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";

import type { FieldProps } from "./Labelled";
import { PickerButton } from "./PickerButton";
import { TimeSheet } from "./TimeSheet";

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
        <TimeSheet
          title={rest.label}
          chosen={field.value}
          onPick={(time) => {
            onPick?.(time);
            field.onChange(time);
          }}
          onClose={close}
        />
      )}
    />
  );
}
