import type { Formats } from "../formats";
import {
  type Day,
  dayMonthsAfter,
  daysAfter,
  daysBetween,
  monthContaining,
  monthsAfter,
} from "../time";

export type PeriodKind = "month" | "year" | "custom";

/** Both ends are included. */
export interface Period {
  kind: PeriodKind;
  from: Day;
  to: Day;
  /** The range that it was stepped from, so that four weeks don't turn into a month in February. */
  origin?: { from: Day; to: Day; steps: number };
}

export interface Division {
  unit: "day" | "month" | "year";
  /** Each is what the dates in that part of the period start with. */
  keys: string[];
}

const MOST_DAY_COLUMNS = 45;
const MOST_MONTH_COLUMNS = 24;

export const customPeriod = (from: Day, to: Day): Period => ({ kind: "custom", from, to });

export function periodAround(kind: "month" | "year", day: Day): Period {
  if (kind === "year")
    return { kind, from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` };
  const month = monthContaining(day);
  return { kind, from: `${month}-01`, to: daysAfter(`${monthsAfter(month, 1)}-01`, -1) };
}

/** Stays near what was on show: at today if the period holds it, else at the period's start. */
export function asKind(period: Period, kind: PeriodKind, today: Day): Period {
  if (kind === "custom") return customPeriod(period.from, period.to);
  return periodAround(kind, period.from <= today && today <= period.to ? today : period.from);
}

/** The period itself if it holds the day, else that day's year or month. */
export function periodHolding(period: Period, day: Day): Period {
  if (period.from <= day && day <= period.to) return period;
  return periodAround(period.kind === "year" ? "year" : "month", day);
}

function monthCount({ from, to }: Pick<Period, "from" | "to">): number {
  const index = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return index(to) - index(from) + 1;
}

/** Whole months, such as a quarter or a tax year, step by months. Any other range steps by its length. */
export function stepped(period: Period, step: number): Period {
  if (periodProblem(period)) return period;
  const { from, to } = period.origin ?? period;
  const [steps, dayAfter] = [(period.origin?.steps ?? 0) + step, daysAfter(to, 1)];
  const moved = (day: Day): Day =>
    from.slice(8) === dayAfter.slice(8)
      ? dayMonthsAfter(day, steps * (monthCount({ from, to: dayAfter }) - 1))
      : daysAfter(day, steps * daysBetween(from, dayAfter));
  return {
    kind: period.kind,
    from: moved(from),
    to: daysAfter(moved(dayAfter), -1),
    origin: { from, to, steps },
  };
}

export function periodProblem({ from, to }: Pick<Period, "from" | "to">): string | undefined {
  return to < from ? "The range can't end before it starts." : undefined;
}

export function periodInWords({ kind, from, to }: Period, formats: Formats): string {
  if (kind === "custom") return formats.dayRange({ from, to });
  return kind === "year" ? from.slice(0, 4) : formats.month(from);
}

/** The columns of a chart over the period. */
export function divide(period: Period): Division {
  const { from, to } = period;
  const series = (length: number, key: (offset: number) => string): string[] =>
    Array.from({ length }, (_, offset) => key(offset));
  const days = daysBetween(from, to) + 1;
  if (days <= MOST_DAY_COLUMNS)
    return { unit: "day", keys: series(days, (offset) => daysAfter(from, offset)) };
  if (monthCount(period) <= MOST_MONTH_COLUMNS) {
    return {
      unit: "month",
      keys: series(monthCount(period), (offset) => monthsAfter(monthContaining(from), offset)),
    };
  }
  const firstYear = Number(from.slice(0, 4));
  return {
    unit: "year",
    keys: series(Number(to.slice(0, 4)) - firstYear + 1, (offset) => String(firstYear + offset)),
  };
}

/** A period that ends with February does so a year before too, leap year or not. */
export function yearBefore(period: Period): Period {
  const earlier = (day: Day): Day =>
    `${monthsAfter(monthContaining(day), -12)}${day.slice(7)}`.replace("02-29", "03-01");
  return {
    kind: period.kind,
    from: earlier(period.from),
    to: daysAfter(earlier(daysAfter(period.to, 1)), -1),
  };
}
