import { groupBy } from "@/utils/collections";

import { type Edit, update } from "../edits";
import type { Formats } from "../formats";
import { type Hundredths, toHundredths } from "../money";
import type { Payment } from "../records";
import { derivedFrom, type Studio } from "../studio";
import { paymentsOf } from "./balance";

export function nextPaymentNumber(payments: readonly Payment[], value: Hundredths): number {
  const alike = payments.filter(({ amount }) => toHundredths(amount) === value);
  return alike.reduce((last, { number = 0 }) => Math.max(last, number), 0) + 1;
}

/** A payment that was entered on two devices, it seems: the later of two with one number and amount. */
export function likelyDoubleOf(studio: Studio, shootId: string): Payment | undefined {
  const twins = groupBy(paymentsOf(studio, shootId), ({ number, amount }) =>
    number ? `${number} ${amount}` : undefined,
  );
  return [...twins.values()].find(({ length }) => length > 1)?.at(-1);
}

const shootIdsWithDoubles = derivedFrom(["payment"], (studio) => {
  const [keys, shootIds] = [new Set<string>(), new Set<string>()];
  for (const { shootId, number, amount } of studio.payment.rows()) {
    if (!number) continue;
    const key = `${number} ${amount} ${shootId}`;
    if (keys.has(key)) shootIds.add(shootId);
    keys.add(key);
  }
  return [...shootIds];
});

/** One for each shoot that has any. */
export const likelyDoubles = (studio: Studio): Payment[] =>
  shootIdsWithDoubles(studio).flatMap((shootId) => likelyDoubleOf(studio, shootId) ?? []);

/** Says that it is a payment of its own. */
export function keepBoth(double: Payment): Edit {
  return (studio) => [
    update(double, {
      number: nextPaymentNumber(paymentsOf(studio, double.shootId), toHundredths(double.amount)),
    }),
  ];
}

export function doubleInWords({ amount }: Payment, { money }: Formats): string {
  return `A ${amount < 0 ? "refund" : "payment"} of ${money(toHundredths(Math.abs(amount)))} may be recorded twice`;
}
