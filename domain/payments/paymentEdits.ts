import { type Change, create, type Edit, type EditContext, remove, update } from "../edits";
import { type Hundredths, lesser, minus, toAmount, toHundredths } from "../money";
import type { Content, Payment, Shoot } from "../records";
import { netPaid } from "./balance";

type Dated = Pick<Shoot, "id" | "date">;

export function recordPayment(id: string, shootId: string, value: Hundredths): Edit {
  return (_studio, { today, now }) => [
    create("payment", id, { shootId, amount: toAmount(value), date: today, createdAt: now }),
  ];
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

function takeFromNewest(payments: Payment[], value: Hundredths): Change[] {
  const changes: Change[] = [];
  let left = value;
  for (const payment of payments.filter(({ amount }) => amount > 0).reverse()) {
    if (left === 0) break;
    const taken = lesser(left, toHundredths(payment.amount));
    const rest = minus(toHundredths(payment.amount), taken);
    changes.push(rest > 0 ? update(payment, { amount: toAmount(rest) }) : remove(payment));
    left = minus(left, taken);
  }
  return changes;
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
  if (wanted <= paid) return takeFromNewest(seen, minus(paid, wanted));
  return [create("payment", context.newId(), undatedPayment(shoot, minus(wanted, paid), context))];
}
