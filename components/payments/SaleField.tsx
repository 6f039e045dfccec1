import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { typedMoney } from "@/domain/inputRules";
import { earlierExtras } from "@/domain/payments/extras";
import { type PaymentForm, type PaymentTask, surplusOf } from "@/domain/payments/paymentForm";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSurroundings } from "@/hooks/useSurroundings";

import { FieldRow } from "../form/Labelled";
import { Suggestions } from "../form/Suggestions";
import { TextField } from "../form/TextField";

interface SaleFieldProps {
  control: Control<PaymentForm>;
  task: PaymentTask;
}

/** Appears once the amount is above the balance. */
export function SaleField({ control, task }: SaleFieldProps): ReactElement | null {
  const { studio, formats } = useSurroundings();
  // Or the payment that was just saved would show it for a moment.
  const beforePaying = useInitialValue(() => studio);
  const [amount, sold] = useWatch({ control, name: ["amount", "sold"] });
  const surplus = surplusOf(beforePaying, task, typedMoney(amount, formats.currency));
  if (surplus === 0) return null;
  return (
    <>
      <FieldRow
        hint={`This is ${formats.money(surplus)} above the balance. Name what it was for, and it goes on the client's bill.`}
      >
        <TextField control={control} name="sold" label="What was sold" placeholder="Optional" />
      </FieldRow>
      <Suggestions
        control={control}
        name="sold"
        label="Earlier extras"
        suggestions={earlierExtras(studio, sold).map(({ title }) => ({ text: title }))}
      />
    </>
  );
}
