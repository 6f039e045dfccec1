import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { typedMoney } from "@/domain/inputRules";
import { excess } from "@/domain/money";
import { dayPaid } from "@/domain/shoots/amountPaid";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";

import { DayButton } from "../form/DayField";
import type { ShootFormPart } from "./formParts";

interface PaidOnFieldProps extends ShootFormPart {
  isNew: boolean;
  /** "Amount paid" as the editor opened. */
  paidBefore: string;
}

/** The date of the payment that raising "Amount paid" makes. */
export function PaidOnField({
  form: { control, trigger },
  isNew,
  paidBefore,
}: PaidOnFieldProps): ReactElement | null {
  const { currency, money } = useFormats();
  const today = useToday();
  const [date, paidAmount] = useWatch({ control, name: ["date", "paidAmount"] });
  const { field, fieldState } = useController({ control, name: "paidOn" });
  const rise = excess(typedMoney(paidAmount, currency), typedMoney(paidBefore, currency));
  if (rise === 0 && !fieldState.error) return null;

  return (
    <DayButton
      label={paidBefore && rise > 0 ? `${money(rise)} more paid on` : "Paid on"}
      chosen={dayPaid({ date, paidOn: field.value }, { isNew, today })}
      problem={fieldState.error?.message}
      onPick={(day) => {
        field.onChange(day);
        void trigger("paidOn");
      }}
    />
  );
}
