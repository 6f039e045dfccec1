import type ICAL from "ical.js";

import { sortedBy } from "@/utils/collections";

import { daysAfter, earlierDay } from "../time";
import { rulesIn } from "./calendarBlocks";
import type { Zones } from "./calendarZones";
import { instantAt, type Moment, momentsIn, startOf, writtenDay } from "./eventTimes";
import { Unreadable } from "./parsedFile";
import { LAST_YEAR, timesBy } from "./recurrence";

const MOST_DATES = 200;
/** How far a rule is followed past dates that were taken out. */
const MOST_REMOVED = 1000;

export interface Series {
  /** In order, without those that were taken out. An event that doesn't repeat has one. */
  dates: Moment[];
  remark?: string;
}

/** Finds a date among others, whichever zone each is written in. A bare day stands for any time on it. */
export function finderOf(moments: Moment[], zones: Zones): (sought: Moment) => Moment | undefined {
  const byDay = new Map(moments.map((moment) => [writtenDay(moment), moment]));
  const byInstant = new Map(moments.map((moment) => [instantAt(moment, zones), moment]));
  return (sought) => {
    const sameDay = byDay.get(writtenDay(sought));
    if (moments.length === 0 || sought.time.isDate || sameDay?.time.isDate) return sameDay;
    return byInstant.get(instantAt(sought, zones));
  };
}

/** Some calendars write "for ever" as an end in the year 4500 or 9999. */
const hasEnd = ({ count, until }: ICAL.Recur): boolean =>
  Boolean(count) || (until !== null && until.year <= LAST_YEAR);

/** The dates that a rule adds to the first. Undefined if it can't be followed. */
function laterDates(
  rule: ICAL.Recur,
  start: Moment,
  most: number,
  zones: Zones,
): Moment[] | undefined {
  const { zoneName } = start;
  const end = rule.until && { time: rule.until, zoneName };
  const lastDay = earlierDay(end ? writtenDay(end) : "9999", `${LAST_YEAR}-12-31`);
  const isInTime = (date: Moment): boolean =>
    !end || end.time.isDate
      ? writtenDay(date) <= lastDay
      : instantAt(date, zones) <= instantAt(end, zones);
  // An end in UTC can fall on the day before the last date's own.
  return timesBy(rule, start.time, { most, lastDay: daysAfter(lastDay, 1) })
    ?.map((time) => ({ time, zoneName }))
    .filter((date) => writtenDay(date) > writtenDay(start) && isInTime(date))
    .slice(0, most - 1);
}

export function seriesOf(event: ICAL.Component, zones: Zones): Series {
  const start = startOf(event);
  const rules = rulesIn(event);
  const listed = momentsIn(event, "rdate", start.zoneName);
  const removed = momentsIn(event, "exdate", start.zoneName);
  if (rules.length + listed.length + removed.length === 0) return { dates: [start] };

  const rule = rules.length === 1 ? rules[0] : undefined;
  const isEndless = rule !== undefined && !hasEnd(rule);
  const needed = (isEndless ? 1 : MOST_DATES + 1) + Math.min(removed.length, MOST_REMOVED);
  const later = rule && laterDates(rule, start, Math.min(needed, rule.count || Infinity), zones);
  const isBaffling = rules.length > 0 && !later;

  const findRemoved = finderOf(removed, zones);
  const byInstant = new Map(
    [...listed, ...(later ?? []), start]
      .filter((date) => !findRemoved(date))
      .map((date) => [instantAt(date, zones), date]),
  );
  const dates = sortedBy(byInstant, ([instant]) => instant).map(([, date]) => date);
  if (dates.length === 0) {
    throw new Unreadable(
      isBaffling
        ? "Its first date was taken out, and the next can't be worked out."
        : "All of its dates were taken out of the calendar.",
    );
  }
  if (isEndless)
    return {
      dates: dates.slice(0, 1),
      remark: "It repeats without end, so only its first date is taken.",
    };
  const taken = dates.slice(0, MOST_DATES);
  if (isBaffling)
    return { dates: taken, remark: "It repeats, but its later dates can't be worked out." };
  if (dates.length > MOST_DATES)
    return {
      dates: taken,
      remark: `It repeats, and only its first ${MOST_DATES} dates are taken.`,
    };
  return { dates };
}
