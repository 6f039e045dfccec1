import { create, type Edit, Refusal, remove, saveFields } from "../edits";
import { type Hundredths, minus, negated, plus, toAmount, toHundredths } from "../money";
import type { Payment } from "../records";
import type { Studio } from "../studio";
import { paymentsOf, sumOfAmounts } from "./balance";
import { numberAfter } from "./doubles";

export const OVER_REFUNDED =
  "More is refunded than was paid. If two devices recorded the same refund, delete one.";

type Particulars = Partial<Pick<Payment, "date" | "method" | "note">>;

/** Refuses a change to a shoot's payments after which more would be refunded than paid. */
export function keepRefundsCovered(studio: Studio, shootId: string, change: Hundredths): void {
  if (change < 0 && plus(sumOfAmounts(paymentsOf(studio, shootId)), change) < 0) {
    throw new Refusal("More would be refunded than was paid. Change the refund first.");
  }
}

/** A negative value is a refund. */
export function recordPayment(
  id: string,
  shootId: string,
  value: Hundredths,
  particulars?: Particulars,
): Edit {
  return (studio, { today, now }) => {
    keepRefundsCovered(studio, shootId, value);
    return [
      create("payment", id, {
        shootId,
        amount: toAmount(value),
        date: today,
        ...particulars,
        createdAt: now,
        number: numberAfter(paymentsOf(studio, shootId), value),
      }),
    ];
  };
}

export function correctPayment(opened: Payment, value: Hundredths, particulars: Particulars): Edit {
  return (studio) => {
    const { amount, date, method, note } = opened;
    const held = toHundredths(studio.payment.get(opened.id)?.amount ?? 0);
    const isNewAmount = value !== toHundredths(amount);
    if (isNewAmount) keepRefundsCovered(studio, opened.shootId, minus(value, held));
    const number = isNewAmount ? numberAfter(paymentsOf(studio, opened.shootId), value) : undefined;
    return [
      saveFields(
        opened,
        { amount, date, method, note },
        { amount: toAmount(value), number, date, ...particulars },
      ),
    ];
  };
}

export function removePayment(payment: Payment): Edit {
  return (studio) => {
    keepRefundsCovered(studio, payment.shootId, negated(toHundredths(payment.amount)));
    return [remove(payment)];
  };
}

/** For a cancellation, whose own edit may hold the very payment that this gives back. */
export function refundOf(shootId: string, paid: Hundredths): Edit {
  return (studio, { newId, today, now }) => [
    create("payment", newId(), {
      shootId,
      amount: toAmount(negated(paid)),
      date: today,
      createdAt: now,
      number: numberAfter(paymentsOf(studio, shootId), negated(paid)),
    }),
  ];
}
