import {
  type Change,
  create,
  type Edit,
  type EditContext,
  Refusal,
  remove,
  saveFields,
  update,
} from "../edits";
import {
  excess,
  type Hundredths,
  lesser,
  minus,
  negated,
  plus,
  toAmount,
  toHundredths,
} from "../money";
import type { Content, Payment, Shoot } from "../records";
import type { Studio } from "../studio";
import { netPaid, paymentsOf, sumOfAmounts } from "./balance";
import { numberAfter } from "./doubles";

export const OVER_REFUNDED =
  "More is refunded than was paid. If two devices recorded the same refund, delete one.";

type Dated = Pick<Shoot, "id" | "date">;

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

/** A payment that came with no date was made by now, and by the shoot's day. */
export function undatedPayment(
  shoot: Dated,
  value: Hundredths,
  { today, now }: EditContext,
): Content<Payment> {
  const date = shoot.date < today ? shoot.date : today;
  return { shootId: shoot.id, amount: toAmount(value), date, createdAt: now };
}

/** The newest payments, each with what is left of it once the sum is brought down to `wanted`. */
export function loweredTo(
  payments: Payment[],
  wanted: Hundredths,
): { payment: Payment; rest: Hundredths }[] {
  let left = excess(netPaid(payments), wanted);
  return [...payments].reverse().flatMap((payment) => {
    const taken = lesser(left, toHundredths(payment.amount));
    if (taken <= 0) return [];
    left = minus(left, taken);
    return { payment, rest: minus(toHundredths(payment.amount), taken) };
  });
}

/**
 * Turns a change of "Amount paid" into payments. It goes by the payments that the editor saw, so
 * one that arrived from another device while it was open is kept.
 */
export function adjustPaid(
  shoot: Dated,
  seen: Payment[],
  wanted: Hundredths,
  context: EditContext,
): Change[] {
  const paid = netPaid(seen);
  if (wanted <= paid) {
    return loweredTo(seen, wanted).map(({ payment, rest }) =>
      rest > 0 ? update(payment, { amount: toAmount(rest) }) : remove(payment),
    );
  }
  if (sumOfAmounts(seen) < 0) throw new Refusal(OVER_REFUNDED);
  const payment = undatedPayment(shoot, minus(wanted, paid), context);
  return [
    create("payment", context.newId(), {
      ...payment,
      number: numberAfter(seen, minus(wanted, paid)),
    }),
  ];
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
