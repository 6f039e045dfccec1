import { sortedBy } from "@/utils/collections";
import { withCommas } from "@/utils/text";

import { Refusal } from "../edits";
import type { Formats } from "../formats";
import { pointingBy } from "../kinds/pointers";
import {
  excess,
  type Hundredths,
  LARGEST_AMOUNT,
  lesser,
  minus,
  NO_MONEY,
  plus,
  scaled,
  toHundredths,
  total,
} from "../money";
import type { Extra, Payment, Shoot, Tax } from "../records";
import type { Studio } from "../studio";

/** What a shoot comes to. */
export interface Bill {
  /** The price and the extras, less discounts. */
  sum: Hundredths;
  /** With tax, where that is added. */
  beforeRefunds: Hundredths;
  takenOff: Hundredths;
  total: Hundredths;
  /** The part of the total that is tax. */
  tax: Hundredths;
}

type Line = Pick<Extra, "amount" | "quantity">;

export const extrasFor = pointingBy("extra", "shootId");

/** In the order in which they were added. */
export const extrasOf = (studio: Studio, shootId: string): Extra[] =>
  sortedBy(extrasFor(studio, shootId), ({ createdAt = "", id }) => createdAt + id);

export const lineTotal = ({ amount, quantity }: Line): Hundredths =>
  scaled(toHundredths(amount), quantity ?? 1);

/** What the client pays for something of this price. */
export const withTax = (value: Hundredths, tax: Tax | undefined): Hundredths =>
  tax?.added ? plus(value, scaled(value, tax.rate, 100)) : value;

/** The tax in what the client pays. Where it was added, this gives back just what was. */
export const taxIn = (value: Hundredths, tax: Tax | undefined): Hundredths =>
  tax ? scaled(value, tax.rate, 100 + tax.rate) : NO_MONEY;

/** `VAT 20%`. */
export const taxLabel = ({ name, rate }: Tax, { decimal }: Formats): string =>
  `${name} ${decimal(rate)}%`;

/** A total is just the price until something makes the two differ. */
export const nameOfTotal = ({ price }: Pick<Shoot, "price">, value: Hundredths): string =>
  value === toHundredths(price) ? "Price" : "Total";

export function billOf(
  { price, tax }: Pick<Shoot, "price" | "tax">,
  extras: readonly Line[],
  payments: readonly Pick<Payment, "takesOff">[],
): Bill {
  const sum = excess(plus(toHundredths(price), total(extras, lineTotal)), NO_MONEY);
  const beforeRefunds = withTax(sum, tax);
  const takenOff = lesser(
    total(payments, ({ takesOff }) => toHundredths(takesOff ?? 0)),
    beforeRefunds,
  );
  const rest = minus(beforeRefunds, takenOff);
  return { sum, beforeRefunds, takenOff, total: rest, tax: taxIn(rest, tax) };
}

/**
 * For a shoot as a change would leave it. A spreadsheet brings a total back as a price, so it has the
 * same limit. Two devices can pass that together, and then only a rise counts.
 */
export function totalProblem(
  studio: Studio,
  changed: Pick<Shoot, "id" | "price" | "tax">,
  lines: readonly Line[] = extrasFor(studio, changed.id),
): string | false {
  const held = studio.shoot.get(changed.id);
  const before = held ? billOf(held, extrasFor(studio, held.id), []).total : NO_MONEY;
  return (
    billOf(changed, lines, []).total > Math.max(before, toHundredths(LARGEST_AMOUNT)) &&
    `With its extras and tax, a shoot can come to at most ${withCommas(LARGEST_AMOUNT)}.`
  );
}

export function keepTotalInBounds(...change: Parameters<typeof totalProblem>): void {
  const problem = totalProblem(...change);
  if (problem) throw new Refusal(problem);
}
