import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { type Day, monthContaining } from "@/domain/time";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";

import { MonthCard } from "../laterParts";
import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";
import type { FieldProps } from "./Labelled";
import { PickerButton } from "./PickerButton";

interface DayChooserProps {
  chosen: Day;
  /** Given where the day may be left empty: what that is called. */
  none?: string;
  onPick(day: Day): void;
}

interface DaySheetProps extends DayChooserProps {
  title: string;
  onClose(): void;
}

export function DaySheet({ title, chosen, none, onPick, onClose }: DaySheetProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(monthContaining(chosen || today));

  function pick(day: Day): void {
    onClose();
    onPick(day);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCard month={month} onMonthChange={setMonth} chosen={chosen} onPick={pick} inSheet />
      <PillButton label={none ?? "Today"} onPress={() => pick(none ? "" : today)} />
    </Sheet>
  );
}

interface DayButtonProps extends DayChooserProps {
  label: string;
  problem?: string;
  /** Given for a field that shares a row, which then shows a shorter date. */
  width?: number;
}

export function DayButton({ chosen, none, onPick, ...field }: DayButtonProps): ReactElement {
  const { shortDay, mediumDay } = useFormats();
  const inWords = field.width ? shortDay : mediumDay;
  return (
    <PickerButton
      {...field}
      icon="calendar"
      placeholder={none}
      shown={chosen ? inWords(chosen) : undefined}
      renderSheet={(close) => (
        <DaySheet title={field.label} chosen={chosen} none={none} onPick={onPick} onClose={close} />
      )}
    />
  );
}

interface DayFieldProps<Form extends FieldValues>
  extends FieldProps<Form>, Pick<DayChooserProps, "none"> {
  /** Called just before the form takes the new day. */
  onPick?(day: Day): void;
}

export function DayField<Form extends FieldValues>({
  control,
  name,
  onPick,
  ...rest
}: DayFieldProps<Form>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayButton
      {...rest}
      chosen={field.value}
      onPick={(day) => {
        onPick?.(day);
        field.onChange(day);
      }}
      problem={fieldState.error?.message}
    />
  );
}
