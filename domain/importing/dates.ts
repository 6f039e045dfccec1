import { fold } from "@/utils/text";

import { isInstant } from "../kinds/fields";
import { clockAt, type Day, dayAt, daysAfter, isDay } from "../time";

const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|mrz|maart)/,
  /^a[pvb]r/,
  /^(ma[yij]|mei)/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|aou|ago)/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
const TRAILING_TIME =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2}(?::\d\d|[.h]\d\d(?![.\d])|(?: ?[-–] ?[\d:.]{1,5})?\s*[ap]\.?m\b).*)$/i;
/** In "June 12-13" and "12 & 13 June", 13 is no year. */
const TWO_DAYS = /(^|\s)\d\d?[a-z]{0,2}\s*([-–—&+/]|and|to)\s*\d\d?(?!\d)/i;
const SPREADSHEET_EPOCH = "1899-12-30";
const LAST_SHORT_YEAR_OF_THIS_CENTURY = 69;

/** Splits a cell such as `3/4/2027 9:00 AM` into its date and its time. */
export function splitMoment(cell: string): { date: string; time: string } {
  if (isInstant(cell)) return { date: dayAt(new Date(cell)), time: clockAt(new Date(cell)) };
  const text: string = cell;
  const match = TRAILING_TIME.exec(text);
  // Spreadsheets write midnight for a date that has no time.
  const time = match?.[1]?.replace(/^(0?0:00(:00)?|12:00(:00)?\s*am)$/i, "") ?? "";
  return { date: text.slice(0, match?.index), time };
}

function dayFrom(year = "", month = "", day = ""): Day | null {
  const century =
    year.length !== 2 ? "" : Number(year) > LAST_SHORT_YEAR_OF_THIS_CENTURY ? "19" : "20";
  const date = `${century}${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isDay(date) ? date : null;
}

/** The order matters only where the date is all digits and does not start with a whole year. */
export function readDate(text: string, order: DateOrder): Day | null {
  if (/^[2-6]\d{4}$/.test(text)) return daysAfter(SPREADSHEET_EPOCH, Number(text));
  if (/^\d{8}$/.test(text)) return dayFrom(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  const [first = "", second, third, surplus] = text.match(/\d+/g) ?? [];
  const yearLeads = first.length === 4;
  if (surplus) return null;

  if (!third) {
    if (TWO_DAYS.test(text)) return null;
    // The last word that can be a month, since "mardi" comes before "mars".
    const months = (fold(text).match(/[a-z]{3,}/g) ?? []).map(
      (word) => MONTH_NAMES.findIndex((name) => name.test(word)) + 1,
    );
    const month = String(months.filter(Boolean).at(-1));
    return yearLeads ? dayFrom(first, month, second) : dayFrom(second, month, first);
  }
  if (yearLeads) return dayFrom(first, second, third);
  if (order === "ymd") return /^\d\d-\d\d-\d\d$/.test(text) ? dayFrom(first, second, third) : null;
  return order === "dmy" ? dayFrom(third, second, first) : dayFrom(third, first, second);
}

/** Whether a cell is a written-out date, with or without a time. A bare number is not. */
export function holdsDate(cell: string): boolean {
  if (!/\d{4}|\d[/.]\d+[/.]\d/.test(cell)) return false;
  const { date } = splitMoment(cell);
  return /\D/.test(date) && DATE_ORDERS.some((order) => readDate(date, order));
}

/** The orders that read the most of a column, and a date on which they disagree, if there is one. */
export function likelyOrders(dates: string[]): { orders: DateOrder[]; disputed?: string } {
  const distinct = [...new Set(dates)];
  const counts = DATE_ORDERS.map(
    (order) => distinct.filter((date) => readDate(date, order)).length,
  );
  const orders = DATE_ORDERS.filter((_, position) => counts[position] === Math.max(...counts));
  const readings = (date: string): number =>
    new Set(orders.map((order) => readDate(date, order))).size;
  return {
    orders,
    disputed:
      distinct.find((date) => readings(date) > 2) ?? distinct.find((date) => readings(date) > 1),
  };
}
