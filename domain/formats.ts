import { withPlainDigits } from "@/utils/text";

import { type Hundredths, toAmount } from "./money";
import {
  clockAt,
  type ClockTime,
  type Day,
  dayAt,
  daysBetween,
  type Month,
  weekdayOf,
} from "./time";

/** What the device says of how its owner writes numbers and dates. */
export interface Conventions {
  languageTag: string;
  currencySymbol: string;
  /** Sunday is 0. */
  firstWeekday: number;
  uses24Hours: boolean;
}

export interface Formats {
  firstWeekday: number;
  uses24Hours: boolean;
  /** Full names, starting at `firstWeekday`. */
  weekdays: string[];
  currency: string;
  currencyLeads: boolean;
  /** `$1,200`, `1 200,50 kr`. */
  money(value: Hundredths): string;
  /** `$1,200.00`. */
  exactMoney(value: Hundredths): string;
  /** What an amount field starts with: `1200`, `1200,50`. */
  editableMoney(value: Hundredths): string;
  /** A quantity or a rate: `2.25`, `8,875`. */
  decimal(value: number): string;
  /** `Saturday 12 June`. */
  weekdayAndDay(day: Day): string;
  /** `Saturday 12 June 2027`. */
  fullDay(day: Day): string;
  /** `Sat 12 June 2027`. */
  mediumDay(day: Day): string;
  /** `12 June`. */
  dayAndMonth(day: Day): string;
  /** `12 Jun`. */
  shortDayAndMonth(day: Day): string;
  /** `12 June 2027`. */
  dayWithYear(day: Day): string;
  /** `12 Jun 2027`. */
  shortDay(day: Day): string;
  /** `12 Jun 2027 – 19 Jun 2027`, or the one day. */
  dayRange(range: { from: Day; to: Day }): string;
  /** `June 2027`. */
  month(month: Month): string;
  /** `June`. */
  monthName(dayOrMonth: Day | Month): string;
  /** `Jun`. */
  shortMonth(dayOrMonth: Day | Month): string;
  /** `09:30`, `9:30 AM`. */
  time(time: ClockTime): string;
  /** An instant on the device's clock: `Today, 09:30`, `12 Jun 2027, 09:30`. */
  moment(instant: string, today: Day): string;
  /** `09:30–10:30`. */
  timeSpan(span: { start: ClockTime; end: ClockTime; endsNextDay?: boolean }): string;
}

// The app speaks English, so only the order of a date follows the device, not its words.
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );
const NEAR_DAYS = ["Yesterday", "Today", "Tomorrow"];
const UNBREAKABLE_SPACE = "\u00A0";

const weekdayName = (day: Day): string => WEEKDAYS[weekdayOf(day)] ?? "";
const monthName = (day: Day | Month): string => MONTHS[Number(day.slice(5, 7)) - 1] ?? "";
const shortMonth = (day: Day | Month): string => monthName(day).slice(0, 3);

type MoneyFormats = Pick<
  Formats,
  "currency" | "currencyLeads" | "money" | "exactMoney" | "editableMoney" | "decimal"
>;

function moneyFormats(locale: string, currency: string): MoneyFormats {
  const whole = new Intl.NumberFormat(locale);
  const exact = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  // Hermes has formatToParts on Android alone, so the marks are read off samples.
  // On iOS it also keeps the locale's own digits, whatever is asked for.
  const sample = withPlainDigits(
    new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" }).format(1),
  );
  const currencyLeads = /\d$/.test(sample);
  const decimalMark = withPlainDigits(exact.format(1)).charAt(1);
  const gap = /[\p{L}.]$/u.test(currency) ? UNBREAKABLE_SPACE : "";
  function written(value: Hundredths, numbers: Intl.NumberFormat): string {
    const digits = numbers.format(Math.abs(toAmount(value)));
    const sign = value < 0 ? "−" : "";
    return sign + (currencyLeads ? currency + gap + digits : digits + UNBREAKABLE_SPACE + currency);
  }
  return {
    currency,
    currencyLeads,
    money: (value) => written(value, value % 100 === 0 ? whole : exact),
    exactMoney: (value) => written(value, exact),
    editableMoney: (value) =>
      toAmount(value)
        .toFixed(value % 100 === 0 ? 0 : 2)
        .replace(".", decimalMark),
    decimal: (value) => String(value).replace(".", decimalMark),
  };
}

/** Makes its `Intl` formatters once, since that is slow on phones. */
export function createFormats(conventions: Conventions, chosenCurrency?: string): Formats {
  const { firstWeekday, uses24Hours } = conventions;
  const locale = `${conventions.languageTag.split("-u-")[0]}-u-ca-gregory-nu-latn`;
  // The sample is in the twenties of November in every zone.
  const dayLeads = withPlainDigits(
    new Intl.DateTimeFormat(locale, { day: "numeric", month: "long" }).format(
      Date.UTC(2027, 10, 25),
    ),
  ).startsWith("2");
  const comma = dayLeads ? "" : ",";

  function dayAndMonth(day: Day, name = monthName(day)): string {
    const number = Number(day.slice(8));
    return dayLeads ? `${number} ${name}` : `${name} ${number}`;
  }
  const withYear = (day: Day, name?: string): string =>
    `${dayAndMonth(day, name)}${comma} ${day.slice(0, 4)}`;

  function time(clock: ClockTime): string {
    if (uses24Hours) return clock;
    const hour = Number(clock.slice(0, 2));
    return `${hour % 12 || 12}${clock.slice(2)}${UNBREAKABLE_SPACE}${hour < 12 ? "AM" : "PM"}`;
  }

  return {
    ...moneyFormats(locale, chosenCurrency ?? conventions.currencySymbol),
    firstWeekday,
    uses24Hours,
    weekdays: [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)],
    weekdayAndDay: (day) => `${weekdayName(day)}${comma} ${dayAndMonth(day)}`,
    fullDay: (day) => `${weekdayName(day)}${comma} ${withYear(day)}`,
    mediumDay: (day) => `${weekdayName(day).slice(0, 3)}${comma} ${withYear(day)}`,
    dayAndMonth: (day) => dayAndMonth(day),
    shortDayAndMonth: (day) => dayAndMonth(day, shortMonth(day)),
    dayWithYear: (day) => withYear(day),
    shortDay: (day) => withYear(day, shortMonth(day)),
    month: (month) => `${monthName(month)} ${month.slice(0, 4)}`,
    monthName,
    shortMonth,
    time,
    moment(instant, today) {
      const day = dayAt(new Date(instant));
      const name = NEAR_DAYS[daysBetween(today, day) + 1] ?? withYear(day, shortMonth(day));
      return `${name}, ${time(clockAt(new Date(instant)))}`;
    },
    dayRange: ({ from, to }) =>
      [...new Set([from, to])].map((day) => withYear(day, shortMonth(day))).join(" – "),
    timeSpan: ({ start, end, endsNextDay }) =>
      `${time(start)}–${time(end)}${endsNextDay ? " next day" : ""}`,
  };
}
