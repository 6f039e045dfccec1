import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";

import { typedMoney } from "@/domain/inputRules";
import {
  beyondOverpayment,
  type PaymentForm,
  type PaymentTask,
} from "@/domain/payments/paymentForm";
import { isActive } from "@/domain/shoots/status";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSurroundings } from "@/hooks/useSurroundings";

import { RowCard } from "../FlatCard";
import { Stack } from "../Stack";
import { TickRow } from "../TickRow";
import { Caption } from "../Txt";

interface StillOwedFieldProps {
  control: Control<PaymentForm>;
  task: PaymentTask;
}

/** Appears once a refund is more than an overpayment. */
export function StillOwedField({ control, task }: StillOwedFieldProps): ReactElement | null {
  const { studio, formats } = useSurroundings();
  const beforeRefunding = useInitialValue(() => studio);
  const { value: stillOwed, onChange } = useController({ control, name: "stillOwed" }).field;
  const refunded = typedMoney(useWatch({ control, name: "amount" }), formats.currency);
  const beyond = beyondOverpayment(beforeRefunding, task, refunded);
  if (beyond === 0 || !isActive(task.shoot)) return null;
  return (
    <Stack gap="xs">
      <RowCard>
        <TickRow
          title="Still owed"
          detail="As for a payment that bounced"
          ticked={stillOwed}
          onChange={onChange}
        />
      </RowCard>
      <Caption>{`${formats.money(beyond)} ${stillOwed ? "has to be paid again" : "comes off the total"}.`}</Caption>
    </Stack>
  );
}
