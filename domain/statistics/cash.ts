import { groupBy, sortedBy } from "@/utils/collections";
import { ordering } from "@/utils/indexes";

import { expensesIn } from "../expenses";
import type { Formats } from "../formats";
import { type Hundredths, negated, toHundredths, total } from "../money";
import { paymentsOf, sumOfAmounts } from "../payments/balance";
import type { Expense, Payment } from "../records";
import { type DayRange, shootsOfClient } from "../shoots/shootList";
import type { Studio } from "../studio";
import { type Month, monthContaining, monthsAfter } from "../time";
import { breakdownOf, largestFirst, type Share } from "./breakdowns";
import { type Period, yearBefore } from "./period";
import { taxNameFor, taxShareOf } from "./taxReceived";

/** Money that moved, on the day that it did. */
export type Movement = Payment | Expense;

const NATURE_NAMES = { payment: "Payment", refund: "Refund", expense: "Expense" };

type Nature = keyof typeof NATURE_NAMES;

export interface Flow {
  moneyIn: Hundredths;
  refunds: Hundredths;
  expenses: Hundredths;
  /** With the tax in it. */
  net: Hundredths;
  /** In the payments, less that in the refunds. */
  tax: Hundredths;
}

export interface CashReport {
  flow: Flow;
  lastYear: Flow;
  /** Those in which money moved, this year or last. */
  months: { month: Month; flow: Flow; lastYear: Flow }[];
  byCategory: Share[];
  /** Undefined while no payment in the period is taxed. */
  taxName?: string;
}

const byDate = ordering<Payment>(({ date }) => date);

/** Negative for money that went out. */
export const effectOf = ({ kind, amount }: Movement): Hundredths =>
  kind === "expense" ? negated(toHundredths(amount)) : toHundredths(amount);

function natureOf({ kind, amount }: Movement): Nature {
  if (kind === "expense") return "expense";
  return amount < 0 ? "refund" : "payment";
}

export const natureInWords = (movement: Movement): string => NATURE_NAMES[natureOf(movement)];

/** Oldest first. A cancelled shoot's payments count here, and a deleted one's nowhere. */
export function paymentsIn(studio: Studio, range: DayRange): Payment[] {
  return byDate(studio.payment, range).filter(({ shootId }) => studio.shoot.get(shootId));
}

export function movementsIn(studio: Studio, range: DayRange): Movement[] {
  return sortedBy([...paymentsIn(studio, range), ...expensesIn(studio, range)], ({ date }) => date);
}

function flowOf(studio: Studio, movements: Movement[] = []): Flow {
  const byNature = groupBy(movements, natureOf);
  const sum = (nature: Nature): Hundredths => total(byNature.get(nature) ?? [], effectOf);
  return {
    moneyIn: sum("payment"),
    refunds: negated(sum("refund")),
    expenses: negated(sum("expense")),
    net: total(movements, effectOf),
    tax: total(movements, (movement) => taxShareOf(studio, movement)),
  };
}

export function cashReport(studio: Studio, period: Period): CashReport {
  const [current, earlier] = [movementsIn(studio, period), movementsIn(studio, yearBefore(period))];
  const byMonth = groupBy(current, ({ date }) => monthContaining(date));
  const earlierByMonth = groupBy(earlier, ({ date }) => monthContaining(date));
  const months = new Set([
    ...byMonth.keys(),
    ...Array.from(earlierByMonth.keys(), (month) => monthsAfter(month, 12)),
  ]);
  return {
    flow: flowOf(studio, current),
    lastYear: flowOf(studio, earlier),
    months: [...months].sort().map((month) => ({
      month,
      flow: flowOf(studio, byMonth.get(month)),
      lastYear: flowOf(studio, earlierByMonth.get(monthsAfter(month, -12))),
    })),
    taxName: taxNameFor(studio, current),
    byCategory: largestFirst(
      breakdownOf(
        expensesIn(studio, period),
        ({ category }) => category,
        ({ amount }) => toHundredths(amount),
      ),
    ),
  };
}

/** A sentence to add to the question before a delete that takes these payments along. Empty for none. */
export function cashWarning(payments: Payment[], { money }: Formats): string {
  const parts = Array.from(groupBy(payments, natureOf), ([nature, group]) => {
    const years = [...new Set(group.map(({ date }) => date.slice(0, 4)))].sort();
    const sum = sumOfAmounts(group);
    return `${money(sum < 0 ? negated(sum) : sum)} ${nature === "refund" ? "refunded" : "paid"} in ${years.join(", ")}`;
  });
  return parts.length > 0
    ? ` The Cash view in Statistics will no longer count ${parts.join(" and ")}.`
    : "";
}

export function paymentsOfClient(studio: Studio, clientId: string): Payment[] {
  return shootsOfClient(studio, clientId).flatMap(({ id }) => paymentsOf(studio, id));
}
