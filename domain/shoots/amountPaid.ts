// "Amount paid" is one figure in the editor, and payments in the records.
import { type Change, create, type EditContext, Refusal, remove, update } from "../edits";
import { excess, type Hundredths, lesser, minus, toAmount, toHundredths } from "../money";
import { netPaid, sumOfAmounts } from "../payments/balance";
import { numberAfter } from "../payments/doubles";
import { OVER_REFUNDED } from "../payments/paymentEdits";
import type { Content, Payment, Shoot } from "../records";

type Dated = Pick<Shoot, "id" | "date">;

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
