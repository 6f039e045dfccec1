// What takes up time in the user's other calendars. It is never stored.
import { sortedBy } from "@/utils/collections";
import { excerpt, spoken } from "@/utils/text";

import type { Formats } from "../formats";
import { clockIn, clockOf, type Period, periodOf } from "../places/clocks";
import type { TimedBooking } from "../shoots/trips";
import { clockAtMinute, type Day, daysAfter, MINUTE_IN_MS, MINUTES_IN_DAY } from "../time";
import { type FoundEvent, isWholeDays } from "./calendars";
import { linksToApp } from "./events";

const LONGEST_TITLE = 30;

export interface BusyTime extends Period {
  title: string;
}

const periodOfDays = (first: Day, last = first): Period => ({
  from: clockIn(undefined, first).instantOf(0),
  to: clockIn(undefined, last).instantOf(MINUTES_IN_DAY),
});

const meet = (a: Period, b: Period): boolean => a.from < b.to && b.from < a.to;

/** Earliest first. A copy of a shoot is none, and an event that is in two calendars is one. */
export function busyTimesAmong(events: FoundEvent[]): BusyTime[] {
  const all = events
    .filter((event) => !event.leavesFree && !linksToApp(event))
    .map(({ title, when }) => ({
      title: title.trim() || "Busy",
      ...(isWholeDays(when) ? periodOfDays(when.firstDay, when.lastDay) : when),
    }))
    .filter(({ from, to }) => from < to);
  const distinct = new Map(all.map((busy) => [JSON.stringify(busy), busy]));
  return sortedBy(distinct.values(), ({ from }) => from);
}

export function busyOn(busyTimes: readonly BusyTime[], day: Day): BusyTime[] {
  const whole = periodOfDays(day);
  return busyTimes.filter((busy) => meet(busy, whole));
}

/** The part of a day that it takes: `14:00–15:00`, `until 09:00`, `from 22:00`, `all day`. */
export function hoursBusy(busy: BusyTime, day: Day, formats: Formats): string {
  const { minuteAt } = clockIn(undefined, day);
  const [from, to] = [minuteAt(busy.from), minuteAt(busy.to)];
  const [start, end] = [clockAtMinute(from), clockAtMinute(to)];
  if (to >= MINUTES_IN_DAY) return from <= 0 ? "all day" : `from ${formats.time(start)}`;
  return from < 0 ? `until ${formats.time(end)}` : formats.timeSpan({ start, end });
}

export const busyInWords = (busy: BusyTime, day: Day, formats: Formats): string =>
  `In your calendar: ${excerpt(busy.title, LONGEST_TITLE)}, ${hoursBusy(busy, day, formats)}`;

/** One for each busy time in which a slot, or the travel to it, falls. */
export function busyWarnings(
  busyTimes: readonly BusyTime[],
  { date, slots, coordinates, travelMinutes }: TimedBooking,
  formats: Formats,
): string[] {
  if (busyTimes.length === 0) return [];
  const [clock, whole] = [clockOf(coordinates, date), periodOfDays(date)];
  const needed = slots
    .map((slot) => periodOf(slot, clock))
    .map(({ from, to }) => ({ from: from - travelMinutes * MINUTE_IN_MS, to }));
  return busyTimes
    .filter((busy) => needed.some((period) => meet(busy, period)))
    .map((busy) => {
      const day = meet(busy, whole) ? date : daysAfter(date, busy.from < whole.from ? -1 : 1);
      const words = busyInWords(busy, day, formats);
      return `${spoken(words, day !== date && formats.shortDayAndMonth(day))}.`;
    });
}
