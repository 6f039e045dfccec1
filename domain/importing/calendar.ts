import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import ICAL from "ical.js";

import { mapInSlices } from "@/utils/slices";

import { clientToForm } from "../clients/clientForm";
import { TEXT_LIMITS } from "../inputRules";
import type { Span } from "../shoots/slots";
import type { Studio } from "../studio";
import { clockAt, type Day, DAY_IN_MS, dayAt, daysBetween, HOUR_IN_MS, isDay } from "../time";
import { isNoShoot } from "../transfer/eventIds";
import { blocksIn, cutOff } from "./blocks";
import { readTitle } from "./eventTitle";
import { joinNotes, within } from "./person";
import { type Found, orLeftOut, type Reading, Unreadable } from "./reading";

// Lenient parsing takes a bare date where a date and time is due, as many calendars write it.
ICAL.design.strict = false;

const WHOLE_DAY: Span = { start: "09:00", end: "17:00" };

type Zones = Map<string, ICAL.Timezone>;

interface Timing {
  date: Day;
  span: Span;
  severalDays: boolean;
}

// A space that an editor left after a date or a rule would be taken as part of it.
const parse = (block: string): ICAL.Component =>
  new ICAL.Component(ICAL.parse(block.replace(/[ \t]+\n(?![ \t])/g, "\n")));

function instantIn(property: ICAL.Property, zones: Zones): Date {
  const time = property.getFirstValue() as ICAL.Time;
  const zoneName = String(property.getParameter("tzid") ?? "");
  if (!zoneName || time.zone === ICAL.Timezone.utcTimezone) return time.toJSDate();
  const zone = zones.get(zoneName);
  const instant = zone
    ? Object.assign(time.clone(), { zone }).toJSDate()
    : fromZonedTime(time.toString(), zoneName);
  if (Number.isNaN(instant.getTime()))
    throw new Unreadable(`Its time zone, ${zoneName}, is unknown.`);
  return instant;
}

function timingOf(event: ICAL.Component, zones: Zones): Timing {
  const [from, to] = [event.getFirstProperty("dtstart"), event.getFirstProperty("dtend")];
  const date: unknown = from?.toJSON()[3].slice(0, 10);
  if (!from || !isDay(date)) throw new Unreadable("It has no date.");
  const duration =
    ((event.getFirstPropertyValue("duration") as ICAL.Duration | null)?.toSeconds() ?? 0) * 1000;
  if ((from.getFirstValue() as ICAL.Time).isDate) {
    // An all-day event ends on the day after its last.
    const days = to
      ? daysBetween(date, String(to.getFirstValue()).slice(0, 10))
      : duration / DAY_IN_MS;
    return { date, span: WHOLE_DAY, severalDays: days > 1 };
  }

  const start = instantIn(from, zones);
  const length = to ? instantIn(to, zones).getTime() - start.getTime() : duration;
  const end = new Date(start.getTime() + (length >= 60_000 ? length : HOUR_IN_MS));
  const severalDays = length >= DAY_IN_MS;
  const span: Span = { start: clockAt(start), end: severalDays ? "00:00" : clockAt(end) };
  return {
    date: dayAt(start),
    span: span.end > span.start ? span : { ...span, endsNextDay: true },
    severalDays,
  };
}

/** One date of a series: the event's id, and the time that a property of it gives. */
const occurrence = (event: ICAL.Component, property: string): string =>
  `${event.getFirstPropertyValue("uid") ?? ""}`.trim() +
  (event.getFirstPropertyValue(property) ?? "");

function readEvent(event: ICAL.Component, place: string, zones: Zones, studio: Studio): Found {
  const text = (name: string): string => String(event.getFirstPropertyValue(name) ?? "").trim();
  const title = text("summary");
  if (isNoShoot(text("uid")))
    throw new Unreadable("Time off and mini-session days come back from a backup only.");
  if (!title) throw new Unreadable("It has no title to name a client by.");
  const { date, span, severalDays } = timingOf(event, zones);
  const { clientName, typeName } = readTitle(title, studio);
  const remarks = [
    span === WHOLE_DAY && "It lasts all day, and gets 09:00–17:00.",
    severalDays && "It runs several days, and is booked on the first.",
    (event.hasProperty("rrule") || event.hasProperty("rdate")) &&
      "It repeats, and only its first date is taken.",
  ];
  return {
    found: "shoot",
    place,
    remark: remarks.filter(Boolean).join(" "),
    uid: occurrence(event, "recurrence-id"),
    client: clientToForm({ name: within(TEXT_LIMITS.name, "name", clientName) }),
    typeName,
    date,
    slots: [span],
    fields: {
      location:
        within(TEXT_LIMITS.line, "location", text("location").replace(/\s*\n\s*/g, ", ")) ||
        undefined,
      notes:
        joinNotes([
          [clientName, `${typeName}: ${clientName}`].includes(title) ? "" : title,
          text("description"),
        ]) || undefined,
      status: text("status").toUpperCase() === "CANCELLED" ? "cancelled" : undefined,
    },
  };
}

export async function readCalendar(text: string, studio: Studio): Promise<Reading> {
  if (!/^END:VCALENDAR/im.test(text.slice(-1000))) throw cutOff();
  const zones: Zones = new Map(
    blocksIn(text, "VTIMEZONE")
      .map((block) => new ICAL.Timezone(parse(block)))
      .map((zone) => [zone.tzid, zone]),
  );
  const firstDates = new Map<string, string>();
  const events = await mapInSlices(blocksIn(text, "VEVENT"), (block, position) => {
    const place = `Event ${position + 1}`;
    return orLeftOut(place, () => {
      const event = parse(block);
      if (event.hasProperty("rrule")) firstDates.set(place, occurrence(event, "dtstart"));
      return readEvent(event, place, zones, studio);
    });
  });
  // A first date that was moved or edited is an event of its own, which replaces the series'.
  const uids = new Set(events.flatMap((entry) => (entry.found === "shoot" && entry.uid) || []));
  const entries = events.filter(({ place }) => !uids.has(firstDates.get(place) ?? ""));
  return { entries, remarks: [], openPoints: [] };
}
