import ICAL from "ical.js";

import { sortedBy } from "@/utils/collections";

import { clockIn } from "../places/clocks";
import { isKnownZone } from "../places/zones";
import type { Span } from "../shoots/slots";
import {
  clockAt,
  type Day,
  DAY_IN_MS,
  dayAt,
  daysBetween,
  HOUR_IN_MS,
  isDay,
  MINUTE_IN_MS,
} from "../time";
import { Unreadable } from "./parsedFile";

export const WHOLE_DAY: Span = { start: "09:00", end: "17:00" };

/** Some programs write `Z` or `+02:00` in place of a zone's name. */
const FIXED_OFFSET = /^(?:Z|([+-][01]\d):?([0-5]\d)?)$/;

export type Zones = Map<string, ICAL.Timezone>;

/** A time as the file writes it. */
export interface Moment {
  time: ICAL.Time;
  zoneName: string;
}

interface Timing {
  date: Day;
  span: Span;
  severalDays: boolean;
}

export function momentsIn(event: ICAL.Component, name: string, usualZone = ""): Moment[] {
  return event.getAllProperties(name).flatMap((property) =>
    property.getValues().map((value: ICAL.Time | ICAL.Period) => ({
      time: value instanceof ICAL.Period ? value.start : value,
      zoneName: String(property.getParameter("tzid") ?? usualZone),
    })),
  );
}

const writtenDay = ({ time }: Moment): Day => time.toString().slice(0, 10);

/** In milliseconds. */
export function instantAt({ time, zoneName }: Moment, zones: Zones): number {
  if (!zoneName || time.isDate || time.zone === ICAL.Timezone.utcTimezone)
    return time.toJSDate().getTime();
  const zone = zones.get(zoneName);
  if (zone) return Object.assign(time.clone(), { zone }).toJSDate().getTime();
  const [offset, hours = "+00", minutes = "00"] = FIXED_OFFSET.exec(zoneName) ?? [];
  if (offset) return Date.parse(`${time.toString()}${hours}:${minutes}`);
  if (!isKnownZone(zoneName)) throw new Unreadable(`Its time zone, ${zoneName}, is unknown.`);
  const clock = clockIn(zoneName, writtenDay({ time, zoneName }));
  return clock.instantOf(time.hour * 60 + time.minute) + time.second * 1000;
}

/** For a daily or weekly rule that no day meets, such as 30 February, ical.js searches without end. */
function isSafeToFollow({ freq, interval, parts }: ICAL.Recur): boolean {
  if (freq === "MONTHLY" || freq === "YEARLY") return true;
  const { BYDAY: weekdays, ...others } = parts;
  if (Object.keys(others).length > 0) return false;
  const meetsEveryWeekday = freq === "WEEKLY" || (freq === "DAILY" && interval % 7 !== 0);
  return !weekdays || (meetsEveryWeekday && !/\d/.test(weekdays.join()));
}

/** When an event starts. For a series, that is the first of its dates that was not taken out. */
export function firstMoment(event: ICAL.Component, zones: Zones): Moment {
  if (!isDay(event.getFirstProperty("dtstart")?.toJSON()[3].slice(0, 10)))
    throw new Unreadable("It has no date.");
  const start = momentsIn(event, "dtstart")[0] as Moment;
  const { zoneName } = start;
  const removed = new Set(
    momentsIn(event, "exdate", zoneName).map((moment) =>
      moment.time.isDate || start.time.isDate ? writtenDay(moment) : instantAt(moment, zones),
    ),
  );
  const isKept = (moment: Moment): boolean =>
    !removed.has(writtenDay(moment)) && !removed.has(instantAt(moment, zones));
  if (removed.size === 0 || isKept(start)) return start;

  const isAfter = (moment: Moment, last: Moment): boolean =>
    last.time.isDate
      ? writtenDay(moment) > writtenDay(last)
      : instantAt(moment, zones) > instantAt(last, zones);

  function firstKept(rule: ICAL.Recur): Moment[] {
    if (!isSafeToFollow(rule))
      throw new Unreadable("Its first date was taken out, and the next can't be worked out.");
    // The iterator doesn't know the event's zone, so the end of the series is checked here.
    const dates = Object.assign(rule.clone(), { until: null }).iterator(start.time);
    for (let time = dates.next(); time; time = dates.next()) {
      if (rule.until && isAfter({ time, zoneName }, { time: rule.until, zoneName })) break;
      if (isKept({ time, zoneName })) return [{ time, zoneName }];
    }
    return [];
  }

  const [first] = sortedBy(
    [
      ...event
        .getAllProperties("rrule")
        .flatMap((rule) => firstKept(rule.getFirstValue() as ICAL.Recur)),
      ...momentsIn(event, "rdate", zoneName).filter(isKept),
    ],
    (moment) => instantAt(moment, zones),
  );
  if (!first) throw new Unreadable("All of its dates were taken out of the calendar.");
  return first;
}

/** The day and times of the event's occurrence that starts at `first`. */
export function timingOf(event: ICAL.Component, first: Moment, zones: Zones): Timing {
  const [[from = first], [to]] = [momentsIn(event, "dtstart"), momentsIn(event, "dtend")];
  const duration =
    ((event.getFirstPropertyValue("duration") as ICAL.Duration | null)?.toSeconds() ?? 0) * 1000;
  if (from.time.isDate) {
    // An all-day event ends on the day after its last.
    const days = to ? daysBetween(writtenDay(from), writtenDay(to)) : duration / DAY_IN_MS;
    return { date: writtenDay(first), span: WHOLE_DAY, severalDays: days > 1 };
  }

  const start = new Date(instantAt(first, zones));
  const length = to ? instantAt(to, zones) - instantAt(from, zones) : duration;
  const end = new Date(start.getTime() + (length >= MINUTE_IN_MS ? length : HOUR_IN_MS));
  const severalDays = length >= DAY_IN_MS;
  const span: Span = { start: clockAt(start), end: severalDays ? "00:00" : clockAt(end) };
  return {
    date: dayAt(start),
    span: span.end > span.start ? span : { ...span, endsNextDay: true },
    severalDays,
  };
}
