import { addMonths } from "date-fns/addMonths";

import { instantsFrom, leadAt } from "./places/zones";

/** A wall-clock date, `2027-06-12`. It does not move with the time zone, and sorts as text. */
export type Day = string;
/** A day, or `--12-20` where the year is not known. */
export type Birthday = string;
/** `2027-06`. */
export type Month = string;
/** A wall-clock time, `09:30`. */
export type ClockTime = string;

export const MINUTES_IN_DAY = 24 * 60;
export const MINUTE_IN_MS = 60_000;
export const HOUR_IN_MS = 3_600_000;
export const DAY_IN_MS = 24 * HOUR_IN_MS;

const DAY_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const CLOCK_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TYPED_CLOCK_PATTERN =
  /^(\d{1,2}?)(?:[:.,h ]?(\d{2})|h)?(?::\d{2})?\s*(?:([ap])\.?\s?m?\.?)?$/;

const twoDigits = (value: number): string => String(value).padStart(2, "0");

// Days are counted in UTC, since a local `Date` on Hermes can change its zone between two calls.
const utcMidnight = (day: Day): number =>
  Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)));

function utcDay(instant: number): Day {
  const date = new Date(instant);
  const month = twoDigits(date.getUTCMonth() + 1);
  return `${date.getUTCFullYear()}-${month}-${twoDigits(date.getUTCDate())}`;
}

/** The day that it is at an instant, in a zone or else on the device. */
export const dayIn = (zone: string | undefined, instant: number): Day =>
  utcDay(instant + leadAt(instant, zone));

export const timeIn = (zone: string | undefined, instant: number): ClockTime =>
  clockAtMinute(Math.floor((instant + leadAt(instant, zone)) / MINUTE_IN_MS));

/** The day that the device's calendar shows at an instant. */
export const dayAt = (instant: Date): Day => dayIn(undefined, instant.getTime());

/** The device's day on which a record was made, where that is known. */
export const madeOn = ({ createdAt }: { createdAt?: string }): Day | undefined =>
  createdAt && Date.parse(createdAt) ? dayAt(new Date(createdAt)) : undefined;

export const clockAt = (instant: Date): ClockTime => timeIn(undefined, instant.getTime());

/** The instant at which the device's clock shows this day and time. */
export const instantOf = (day: Day, time: ClockTime): Date =>
  new Date(instantsFrom(utcMidnight(day))(minuteOfDay(time)));

/** Local noon, which exists on every day, whereas a clock change can skip midnight. */
export const noonOf = (day: Day): Date => instantOf(day, "12:00");

/** The present, for rules that go by the hour. The days are the device's. */
export interface Now {
  instant: number;
  today: Day;
  yesterday: Day;
}

export function nowAt(instant: Date): Now {
  const today = dayAt(instant);
  return { instant: instant.getTime(), today, yesterday: daysAfter(today, -1) };
}

/** A launch checks the same few days many thousands of times. */
const knownDays = new Set<unknown>();

export function isDay(value: unknown): value is Day {
  if (knownDays.has(value)) return true;
  if (typeof value !== "string" || !DAY_PATTERN.test(value)) return false;
  const exists = value.slice(8) <= "28" || utcDay(utcMidnight(value)) === value;
  if (exists) knownDays.add(value);
  return exists;
}

/** Stands in for a missing year, since it has every day. */
export const LEAP_YEAR = 2000;

/** One that has a year keeps it. */
export const inLeapYear = (birthday: Birthday): Day => birthday.replace(/^--/, `${LEAP_YEAR}-`);

export function isBirthday(value: unknown): value is Birthday {
  return typeof value === "string" && isDay(inLeapYear(value));
}

export function isClockTime(value: unknown): value is ClockTime {
  return typeof value === "string" && CLOCK_PATTERN.test(value);
}

export function daysAfter(day: Day, count: number): Day {
  return utcDay(utcMidnight(day) + count * DAY_IN_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY_IN_MS;
}

export function monthContaining(day: Day): Month {
  return day.slice(0, 7);
}

/** The same day of another month, or the last day of one that is too short. */
export function dayMonthsAfter(day: Day, count: number): Day {
  const month = monthsAfter(monthContaining(day), count);
  return `${month}-${twoDigits(Math.min(Number(day.slice(8)), lengthOfMonth(month)))}`;
}

export function monthsAfter(month: Month, count: number): Month {
  // The middle of a month is in that month in every zone.
  return monthContaining(utcDay(addMonths(utcMidnight(`${month}-15`), count).getTime()));
}

function lengthOfMonth(month: Month): number {
  return new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0)).getUTCDate();
}

export function daysOfMonth(month: Month): Day[] {
  return Array.from({ length: lengthOfMonth(month) }, (_, at) => `${month}-${twoDigits(at + 1)}`);
}

/** Sunday is 0. */
export const weekdayOf = (day: Day): number => new Date(utcMidnight(day)).getUTCDay();

/** A month as rows of seven, with null for the days of its neighbours. Sunday is weekday 0. */
export function weeksOfMonth(month: Month, firstWeekday: number): (Day | null)[][] {
  const days = daysOfMonth(month);
  const blanks = (weekdayOf(`${month}-01`) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - blanks] ?? null),
  );
}

export function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Goes round the clock for minutes before or after the day. */
export function clockAtMinute(minutes: number): ClockTime {
  const inDay = ((minutes % MINUTES_IN_DAY) + MINUTES_IN_DAY) % MINUTES_IN_DAY;
  return `${twoDigits(Math.floor(inDay / 60))}:${twoDigits(inDay % 60)}`;
}

/** `45 min`, `1 h 30 min`. */
export function durationInWords(minutes: number): string {
  const hours = minutes >= 60 ? `${Math.floor(minutes / 60)} h` : "";
  return minutes % 60 === 0 && hours ? hours : `${hours} ${minutes % 60} min`.trim();
}

/** Reads a time as people type it: `9`, `930`, `9.30`, `21:05`, `9:30 pm`. */
export function readClockTime(typed: string): ClockTime | null {
  const match = TYPED_CLOCK_PATTERN.exec(typed.trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = "0", half] = match;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) return null;
  const hourOfDay = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return clockAtMinute(hourOfDay * 60 + minute);
}

/** A range's last day once it starts on another. A start that passes the end takes it along. */
export function endAfterNewStart({ from, to }: { from: Day; to: Day }, start: Day): Day {
  return start > to ? daysAfter(start, Math.max(daysBetween(from, to), 0)) : to;
}

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);
