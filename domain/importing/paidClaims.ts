// Each cell that tells of what was paid narrows it down. "Unpaid" means less than the price, so it
// agrees with a paid deposit, and disagrees with "Paid: 1000".
import { excess, type Hundredths, NO_MONEY, plus } from "../money";
import type { Column } from "./columns";
import type { MoneyCell } from "./moneyCell";

export interface Claim {
  column: Column;
  least: Hundredths;
  most: number;
}

export interface Terms {
  /** 0 where the row has none. */
  price: Hundredths;
  deposit: Hundredths;
}

const lessThan = (sum: Hundredths): number => (sum > 0 ? sum - 1 : Infinity);

export const atLeast = (column: Column, least: Hundredths, most = Infinity): Claim => ({
  column,
  least,
  most: Math.max(least, most),
});

/** What a cell says of the whole price, as under "Paid" or "Payment status". */
export function claimOnWhole(
  column: Column,
  { says, amount }: MoneyCell,
  { price, deposit }: Terms,
): Claim | undefined {
  if (says === "blank" || says === "rough") return undefined;
  if (says === "amount") return atLeast(column, amount, amount);
  if (says === "yes") return atLeast(column, price);
  return atLeast(column, says === "deposit" ? deposit : NO_MONEY, lessThan(price));
}

const isUnpaid = ({ says, amount }: MoneyCell): boolean =>
  says === "no" || says === "none" || (says === "amount" && amount === 0);

export const paidOf = (due: Hundredths, { says, amount }: MoneyCell): Hundredths =>
  says === "yes" ? due : amount;

/** What "Deposit paid" and "Balance paid" say between them. */
export function claimOnParts(
  first: MoneyCell,
  rest: MoneyCell,
  { price, deposit }: Terms,
): Claim | undefined {
  const [down, after] = [paidOf(deposit, first), paidOf(excess(price, deposit), rest)];
  if (after > 0) {
    // The deposit comes before the balance, unless the row denies it or the balance covers it.
    const before = down || (isUnpaid(first) || after >= price ? NO_MONEY : deposit);
    const sum = plus(before, after);
    return atLeast("balancePaid", sum, sum < price ? sum : Infinity);
  }
  if (isUnpaid(first) && deposit > 0) return atLeast("depositPaid", NO_MONEY, lessThan(deposit));
  if (rest.says === "no") return atLeast("balancePaid", down, lessThan(price));
  return down > 0 ? atLeast("depositPaid", down) : undefined;
}

const contradict = (a: Claim, b: Claim): boolean => a.least > b.most || b.least > a.most;

export type Dispute = [Column, Column];

export interface Verdict {
  paid: Hundredths;
  /** Whether the claims leave no doubt of the sum. */
  isExact: boolean;
  overruled: Column[];
}

/** The least that the claims allow. Where two disagree, the one that is `trusted` holds, or the first. */
export function weigh(claims: Claim[], trusted: (dispute: Dispute) => string | undefined): Verdict {
  const [dispute] = claims.flatMap((a) =>
    claims.filter((b) => contradict(a, b)).map((b): Dispute => [a.column, b.column]),
  );
  const chosen = dispute && trusted(dispute);
  const held = claims.filter(({ column }) => column === chosen);
  const overruled: Column[] = [];
  for (const claim of claims) {
    if (held.some((other) => contradict(claim, other))) overruled.push(claim.column);
    else held.push(claim);
  }
  const paid = Math.max(0, ...held.map(({ least }) => least)) as Hundredths;
  return { paid, isExact: held.some(({ most }) => most === paid), overruled };
}
