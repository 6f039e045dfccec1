import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";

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

/** The day that the device's calendar shows at an instant. */
export function dayAt(instant: Date): Day {
  const month = twoDigits(instant.getMonth() + 1);
  return `${instant.getFullYear()}-${month}-${twoDigits(instant.getDate())}`;
}

/** The device's day on which a record was made, where that is known. */
export const madeOn = ({ createdAt }: { createdAt?: string }): Day | undefined =>
  createdAt && Date.parse(createdAt) ? dayAt(new Date(createdAt)) : undefined;

export function clockAt(instant: Date): ClockTime {
  return clockAtMinute(instant.getHours() * 60 + instant.getMinutes());
}

/** Local noon, which exists on every day, whereas a clock change can skip midnight. */
export const noonOf = (day: Day): Date => noonAfter(day, 0);

function noonAfter(day: Day, days: number): Date {
  return new Date(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8) + days, 12);
}

/** The instant at which the device's clock shows this day and time. */
export function instantOf(day: Day, time: ClockTime): Date {
  const instant = noonOf(day);
  instant.setHours(0, minuteOfDay(time));
  return instant;
}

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
  const exists = value.slice(8) <= "28" || dayAt(noonOf(value)) === value;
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
  return dayAt(noonAfter(day, count));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

export function monthContaining(day: Day): Month {
  return day.slice(0, 7);
}

/** The same day of another month, or the last day of one that is too short. */
export function dayMonthsAfter(day: Day, count: number): Day {
  return dayAt(addMonths(noonOf(day), count));
}

export function monthsAfter(month: Month, count: number): Month {
  return monthContaining(dayMonthsAfter(`${month}-01`, count));
}

export function daysOfMonth(month: Month): Day[] {
  const start = noonOf(`${month}-01`);
  return eachDayOfInterval({ start, end: endOfMonth(start) }).map(dayAt);
}

/** A month as rows of seven, with null for the days of its neighbours. Sunday is weekday 0. */
export function weeksOfMonth(month: Month, firstWeekday: number): (Day | null)[][] {
  const days = daysOfMonth(month);
  const blanks = (noonOf(`${month}-01`).getDay() - firstWeekday + 7) % 7;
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
