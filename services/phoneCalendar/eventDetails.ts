// Android counts whole days from midnight to midnight in UTC. iOS counts them on the device's
// clock, to the last second of the last day.
import type { Event } from "expo-calendar/legacy";

import {
  type CalendarEvent,
  type FoundEvent,
  isWholeDays,
  type WholeDays,
} from "@/domain/phoneCalendar/calendars";
import { type Day, DAY_IN_MS, dayAt, daysAfter, instantOf } from "@/domain/time";

/** iOS cuts a query off after four years, and says nothing. */
const LONGEST_QUERY = 4 * 365 * DAY_IN_MS;
/** For any zone, and a slot that ends the next day. */
const MARGIN_DAYS = 2;
/** Android gives only the events that lie wholly inside a query. */
const ANDROID_MARGIN_DAYS = 31;

const utcMidnight = (day: Day): Date => new Date(`${day}T00:00:00Z`);
const utcDayAt = (instant: Date): Day => instant.toISOString().slice(0, 10);

export function queriesFor({ firstDay, lastDay }: WholeDays, isAndroid: boolean): [Date, Date][] {
  const margin = (isAndroid ? ANDROID_MARGIN_DAYS : MARGIN_DAYS) * DAY_IN_MS;
  const from = utcMidnight(firstDay).getTime() - margin;
  const to = utcMidnight(lastDay).getTime() + DAY_IN_MS + margin;
  const step = isAndroid ? to - from : LONGEST_QUERY;
  return Array.from({ length: Math.ceil((to - from) / step) }, (_, part) => [
    new Date(from + part * step),
    new Date(Math.min(from + (part + 1) * step, to)),
  ]);
}

function timesOf({ when, zone }: CalendarEvent, isAndroid: boolean): Partial<Event> {
  if (!isWholeDays(when)) {
    const times = { startDate: new Date(when.from), endDate: new Date(when.to) };
    // Android gives an end without a zone the device's.
    return zone ? { ...times, timeZone: zone, ...(isAndroid && { endTimeZone: zone }) } : times;
  }
  const [first, next] = [when.firstDay, daysAfter(when.lastDay, 1)];
  if (isAndroid)
    return {
      startDate: utcMidnight(first),
      endDate: utcMidnight(next),
      timeZone: "UTC",
      endTimeZone: "UTC",
    };
  const lastSecond = new Date(instantOf(next, "00:00").getTime() - 1000);
  return { startDate: instantOf(first, "00:00"), endDate: lastSecond };
}

/** Every field each time, since iOS blanks those left out. No `alarms`: Android takes [] for some. */
export function detailsOf(event: CalendarEvent, isAndroid: boolean): Partial<Event> {
  const { title, location, notes, link, when } = event;
  return {
    title,
    location,
    notes,
    allDay: isWholeDays(when),
    ...timesOf(event, isAndroid),
    ...(!isAndroid && { url: link }),
  };
}

export function foundIn(event: Event, isAndroid: boolean): FoundEvent {
  const [from, to] = [new Date(event.startDate).getTime(), new Date(event.endDate).getTime()];
  const dayOf = (instant: number): Day => (isAndroid ? utcDayAt : dayAt)(new Date(instant));
  return {
    id: event.id,
    title: event.title ?? "",
    location: event.location ?? "",
    notes: event.notes ?? "",
    when: event.allDay
      ? { firstDay: dayOf(from), lastDay: dayOf(Math.max(from, to - 1)) }
      : { from, to },
    repeats: Boolean(event.recurrenceRule),
    // Swift spells the status "cancelled", and the library's type "canceled".
    leavesFree: event.availability === "free" || /^cancel/.test(event.status ?? ""),
  };
}
