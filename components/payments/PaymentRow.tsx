import type { ReactElement } from "react";

import { toHundredths } from "@/domain/money";
import type { Payment, Shoot } from "@/domain/records";
import { useFormats } from "@/hooks/useFormats";
import { dotted } from "@/utils/text";

import { SheetRow } from "../SheetRow";
import { PaymentSheet } from "./PaymentSheet";

export function PaymentRow({ shoot, payment }: { shoot: Shoot; payment: Payment }): ReactElement {
  const { money, shortDay } = useFormats();
  const isRefund = payment.amount < 0;
  return (
    <SheetRow
      icon={isRefund ? "arrow-undo" : "cash"}
      title={`${money(toHundredths(Math.abs(payment.amount)))} ${isRefund ? "refunded" : "received"}`}
      detail={dotted(shortDay(payment.date), payment.method, payment.note)}
      renderSheet={(close) => (
        <PaymentSheet task={{ shoot, opened: payment, isRefund }} onClose={close} />
      )}
    />
  );
}
