import { sortedBy } from "@/utils/collections";

import { pointingBy } from "../kinds/pointers";
import {
  excess,
  type Hundredths,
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

export const extrasFor = pointingBy("extra", "shootId");

/** In the order in which they were added. */
export const extrasOf = (studio: Studio, shootId: string): Extra[] =>
  sortedBy(extrasFor(studio, shootId), ({ createdAt = "", id }) => createdAt + id);

export const lineTotal = ({ amount, quantity }: Pick<Extra, "amount" | "quantity">): Hundredths =>
  scaled(toHundredths(amount), quantity ?? 1);

/** What the client pays for something of this price. */
export const withTax = (value: Hundredths, tax: Tax | undefined): Hundredths =>
  tax?.added ? plus(value, scaled(value, tax.rate, 100)) : value;

/** The tax in what the client pays. Where it was added, this gives back just what was. */
export const taxIn = (value: Hundredths, tax: Tax | undefined): Hundredths =>
  tax ? scaled(value, tax.rate, 100 + tax.rate) : NO_MONEY;

/** A total is just the price until something makes the two differ. */
export const nameOfTotal = ({ price }: Pick<Shoot, "price">, value: Hundredths): string =>
  value === toHundredths(price) ? "Price" : "Total";

export function billOf(
  { price, tax }: Pick<Shoot, "price" | "tax">,
  extras: readonly Pick<Extra, "amount" | "quantity">[],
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
