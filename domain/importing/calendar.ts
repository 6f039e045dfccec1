import ICAL from "ical.js";

import { mapInSlices } from "@/utils/slices";

import { clientToForm } from "../clients/clientForm";
import { TEXT_LIMITS } from "../inputRules";
import type { Studio } from "../studio";
import { isNoShoot, shootIdInUid } from "../transfer/eventIds";
import { blocksIn, cutOff } from "./blocks";
import {
  firstMoment,
  instantAt,
  type Moment,
  momentsIn,
  timingOf,
  WHOLE_DAY,
  type Zones,
} from "./eventTimes";
import { readTitle } from "./eventTitle";
import { orLeftOut, type ParsedEntry, type ParsedFile, Unreadable } from "./parsedFile";
import { joinNotes, within } from "./person";

// Lenient parsing takes a bare date where a date and time is due, as many calendars write it.
ICAL.design.strict = false;

/** The parser would pass over a small `z`, and take a time in UTC for a local one. */
const SMALL_UTC_MARK = /^((?:dtstart|dtend|exdate|rdate|recurrence-id)\b.*:)(.*z)$/gim;
const withCapitalZ = (block: string): string =>
  block.replace(SMALL_UTC_MARK, (_line, head: string, times: string) => head + times.toUpperCase());

// A space that an editor left after a date or a rule would be taken as part of it.
const parse = (block: string): ICAL.Component =>
  new ICAL.Component(ICAL.parse(withCapitalZ(block.replace(/[ \t]+\n(?![ \t])/g, "\n"))));

/** One date of a series, whichever zone it is written in. */
const occurrence = (event: ICAL.Component, moment: Moment, zones: Zones): string =>
  `${String(event.getFirstPropertyValue("uid")).trim()} ${instantAt(moment, zones)}`;

const repeats = (event: ICAL.Component): boolean =>
  event.hasProperty("rrule") || event.hasProperty("rdate");

function readEvent(
  event: ICAL.Component,
  first: Moment,
  place: string,
  zones: Zones,
  studio: Studio,
): ParsedEntry {
  const text = (name: string): string => String(event.getFirstPropertyValue(name) ?? "").trim();
  const title = text("summary");
  if (isNoShoot(text("uid")))
    throw new Unreadable("A backup brings back time off and mini-session days. A calendar can't.");
  if (!title) throw new Unreadable("It has no title to name a client by.");
  const { date, span, severalDays } = timingOf(event, first, zones);
  const { clientName, typeName } = readTitle(title, studio, Boolean(shootIdInUid(text("uid"))));
  const remarks = [
    span === WHOLE_DAY && "It lasts all day, and gets 09:00–17:00.",
    severalDays && "It runs several days, and is booked on the first.",
    repeats(event) && "It repeats, and only its first date is taken.",
  ];
  return {
    kind: "shoot",
    place,
    remark: remarks.filter(Boolean).join(" "),
    uid: text("uid") + text("recurrence-id"),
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

export async function readCalendar(text: string, studio: Studio): Promise<ParsedFile> {
  if (!/^END:VCALENDAR/im.test(text.slice(-1000))) throw cutOff();
  const zones: Zones = new Map(
    blocksIn(text, "VTIMEZONE")
      .map((block) => new ICAL.Timezone(parse(block)))
      .map((zone) => [zone.tzid, zone]),
  );
  const firstDates = new Map<string, string>();
  const replaced = new Set<string | undefined>();
  const events = await mapInSlices(blocksIn(text, "VEVENT"), (block, position) => {
    const place = `Event ${position + 1}`;
    return orLeftOut(place, () => {
      const event = parse(block);
      const first = firstMoment(event, zones);
      const entry = readEvent(event, first, place, zones, studio);
      const [original] = momentsIn(event, "recurrence-id");
      if (original) replaced.add(occurrence(event, original, zones));
      else if (repeats(event)) firstDates.set(place, occurrence(event, first, zones));
      return entry;
    });
  });
  // A first date that was moved or edited is an event of its own, which replaces the series'.
  const entries = events.filter(({ place }) => !replaced.has(firstDates.get(place)));
  return { entries, remarks: [], questions: [] };
}
