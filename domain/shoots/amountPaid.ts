// "Amount paid" is one figure in the editor, and payments in the records.
import { type Change, create, type EditContext, Refusal, remove, update } from "../edits";
import { excess, type Hundredths, lesser, minus, toAmount, toHundredths } from "../money";
import { netPaid, sumOfAmounts } from "../payments/balance";
import { nextPaymentNumber } from "../payments/doubles";
import { OVER_REFUNDED } from "../payments/paymentEdits";
import type { Content, Payment, Shoot } from "../records";
import { type Day, earlierDay } from "../time";
import type { ShootForm } from "./shootForm";

export interface LoweredPayment {
  payment: Payment;
  rest: Hundredths;
}

/** A new shoot may be past work that was paid then. What is added later has only just come in. */
export function dayPaid(
  { paidOn, date }: Pick<ShootForm, "paidOn" | "date">,
  { isNew, today }: { isNew: boolean; today: Day },
): Day {
  return paidOn || (isNew ? earlierDay(date, today) : today);
}

/** A payment that came with no date was made by now, and by the shoot's day. */
export function undatedPayment(
  shoot: Pick<Shoot, "id" | "date">,
  value: Hundredths,
  { today, now }: EditContext,
): Content<Payment> {
  const date = earlierDay(shoot.date, today);
  return { shootId: shoot.id, amount: toAmount(value), date, createdAt: now };
}

/** The newest payments, each with what is left of it once the sum is brought down to `wanted`. */
export function loweredTo(payments: Payment[], wanted: Hundredths): LoweredPayment[] {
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
  added: Pick<Payment, "shootId" | "date">,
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
  const rise = minus(wanted, paid);
  return [
    create("payment", context.newId(), {
      ...added,
      amount: toAmount(rise),
      createdAt: context.now,
      number: nextPaymentNumber(seen, rise),
    }),
  ];
}
