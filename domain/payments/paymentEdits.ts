import { differences } from "@/utils/json";

import { create, type Edit, Refusal, remove, saveFields } from "../edits";
import { type Hundredths, negated, toAmount, toHundredths } from "../money";
import type { Payment } from "../records";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { paymentsOf, sumOfAmounts } from "./balance";
import { nextPaymentNumber } from "./doubles";

export const OVER_REFUNDED =
  "More is refunded than was paid. If two devices recorded the same refund, delete one.";

type Particulars = Partial<Pick<Payment, "date" | "method" | "note" | "takesOff">>;

/** A payment as a change would leave it. A deleted one has an amount of 0. */
type Changed = Pick<Payment, "shootId" | "amount" | "date"> & { id?: string };

/**
 * The first day by which this change would leave more refunded than paid. Two devices or an older
 * app may have left such a day already, and then only making it worse counts.
 */
export function firstUncoveredDay(studio: Studio, changed: Changed): Day | undefined {
  const before = paymentsOf(studio, changed.shootId);
  const after = [...before.filter(({ id }) => id !== changed.id), changed];
  const paidBy = (day: Day, payments: Changed[]): Hundredths =>
    sumOfAmounts(payments.filter(({ date }) => date <= day));
  return [...before, changed]
    .map(({ date }) => date)
    .sort()
    .find((day) => paidBy(day, after) < Math.min(paidBy(day, before), 0));
}

export function keepRefundsCovered(studio: Studio, changed: Changed): void {
  if (firstUncoveredDay(studio, changed))
    throw new Refusal(
      "More would be refunded than had been paid by then. Change the refund first.",
    );
}

/** A negative value is a refund. */
export function recordPayment(
  id: string,
  shootId: string,
  value: Hundredths,
  particulars?: Particulars,
): Edit {
  return (studio, { today, now }) => {
    const payment = { shootId, amount: toAmount(value), date: today, ...particulars };
    keepRefundsCovered(studio, payment);
    const number = nextPaymentNumber(paymentsOf(studio, shootId), value);
    return [create("payment", id, { ...payment, createdAt: now, number })];
  };
}

export function correctPayment(opened: Payment, value: Hundredths, particulars: Particulars): Edit {
  return (studio) => {
    const corrected = { ...opened, ...particulars, amount: toAmount(value) };
    if (value !== toHundredths(opened.amount))
      corrected.number = nextPaymentNumber(paymentsOf(studio, opened.shootId), value);
    const held = studio.payment.get(opened.id) ?? opened;
    keepRefundsCovered(studio, { ...held, ...differences(opened, corrected) });
    return [saveFields(opened, opened, corrected)];
  };
}

export function removePayment(payment: Payment): Edit {
  return (studio) => {
    keepRefundsCovered(studio, { ...payment, amount: 0 });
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
      number: nextPaymentNumber(paymentsOf(studio, shootId), negated(paid)),
    }),
  ];
}
