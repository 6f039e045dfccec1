import ICAL from "ical.js";

import { excerpt } from "@/utils/text";

import { clockIn } from "../places/clocks";
import { isKnownZone } from "../places/zones";
import type { Span } from "../shoots/slots";
import {
  type ClockTime,
  type Day,
  DAY_IN_MS,
  dayIn,
  daysAfter,
  daysBetween,
  HOUR_IN_MS,
  isDay,
  MINUTE_IN_MS,
  timeIn,
} from "../time";
import { BOOKED_ZONE } from "../transfer/eventIds";
import type { Zones } from "./calendarZones";
import { Unreadable } from "./parsedFile";
import { LAST_YEAR } from "./recurrence";

export const WHOLE_DAY: Span = { start: "09:00", end: "17:00" };

export const MOST_DAYS = 31;

/** Some programs write `Z` or `+02:00` in place of a zone's name. */
const FIXED_OFFSET = /^(?:Z|([+-][01]\d):?([0-5]\d)?)$/;

/** A time as the file writes it. */
export interface Moment {
  time: ICAL.Time;
  zoneName: string;
}

interface Timing {
  date: Day;
  span: Span;
}

export function momentsIn(event: ICAL.Component, name: string, usualZone = ""): Moment[] {
  return event.getAllProperties(name).flatMap((property) =>
    property.getValues().map((value: ICAL.Time | ICAL.Period) => ({
      time: value instanceof ICAL.Period ? value.start : value,
      zoneName: String(property.getParameter("tzid") ?? usualZone),
    })),
  );
}

export const writtenDay = ({ time }: Moment): Day => time.toString().slice(0, 10);

/** In milliseconds. A date, or a time with no zone, is on the device's clock. */
export function instantAt(moment: Moment, zones: Zones): number {
  const { time, zoneName } = moment;
  const onClockIn = (name?: string): number =>
    clockIn(name, writtenDay(moment)).instantOf(time.hour * 60 + time.minute) + time.second * 1000;
  if (time.zone === ICAL.Timezone.utcTimezone) return time.toUnixTime() * 1000;
  if (!zoneName || time.isDate) return onClockIn();
  const zone = zones.get(zoneName);
  if (zone && time.year <= LAST_YEAR)
    return Object.assign(time.clone(), { zone }).toUnixTime() * 1000;
  const [offset, hours = "+00", minutes = "00"] = FIXED_OFFSET.exec(zoneName) ?? [];
  if (offset) return Date.parse(`${time.toString()}${hours}:${minutes}`);
  if (!isKnownZone(zoneName))
    throw new Unreadable(`Its time zone, ${excerpt(zoneName, 40)}, is unknown or damaged.`);
  return onClockIn(zoneName);
}

/** The app's own events name the clock that they were booked by, and keep their times on any device. */
function bookedZoneOf(event: ICAL.Component): string | undefined {
  const zone = event.getFirstPropertyValue(BOOKED_ZONE);
  return typeof zone === "string" && isKnownZone(zone) ? zone : undefined;
}

export function startOf(event: ICAL.Component): Moment {
  if (!isDay(event.getFirstProperty("dtstart")?.toJSON()[3].slice(0, 10)))
    throw new Unreadable("It has no date.");
  return momentsIn(event, "dtstart")[0] as Moment;
}

const wholeDays = (first: Day, count: number): Timing[] =>
  Array.from({ length: Math.min(count, MOST_DAYS + 1) }, (_, day) => ({
    date: daysAfter(first, day),
    span: WHOLE_DAY,
  }));

function timing(date: Day, start: ClockTime, end: ClockTime): Timing {
  return { date, span: end > start ? { start, end } : { start, end, endsNextDay: true } };
}

/** Each day of the event's occurrence that starts at `first`, up to just over `MOST_DAYS`. */
export function daysOf(event: ICAL.Component, first: Moment, zones: Zones): Timing[] {
  const [from, [to]] = [startOf(event), momentsIn(event, "dtend")];
  const duration =
    ((event.getFirstPropertyValue("duration") as ICAL.Duration | null)?.toSeconds() ?? 0) * 1000;
  if (from.time.isDate) {
    // An all-day event ends on the day after its last.
    const days = to ? daysBetween(writtenDay(from), writtenDay(to)) : duration / DAY_IN_MS;
    return wholeDays(writtenDay(first), days > 1 ? days : 1);
  }

  const start = instantAt(first, zones);
  const length = to ? instantAt(to, zones) - instantAt(from, zones) : duration;
  const lasts = length >= MINUTE_IN_MS ? Math.min(length, 2 * MOST_DAYS * DAY_IN_MS) : HOUR_IN_MS;
  const zone = bookedZoneOf(event);
  const [date, lastDate] = [dayIn(zone, start), dayIn(zone, start + lasts)];
  const [begins, ends] = [timeIn(zone, start), timeIn(zone, start + lasts)];
  if (!isDay(date)) throw new Unreadable("It has no date.");
  if (lasts < DAY_IN_MS) return [timing(date, begins, ends)];
  return [
    timing(date, begins, "00:00"),
    ...wholeDays(daysAfter(date, 1), daysBetween(date, lastDate) - 1),
    // An end in the small hours belongs to the evening before.
    ...(ends > WHOLE_DAY.start ? [timing(lastDate, WHOLE_DAY.start, ends)] : []),
  ];
}
