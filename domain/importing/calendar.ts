import type ICAL from "ical.js";

import { groupBy, sortedBy } from "@/utils/collections";
import { inSlices, mapInSlices } from "@/utils/slices";
import { withCommas } from "@/utils/text";

import { clientToForm } from "../clients/clientForm";
import { Refusal } from "../edits";
import { TEXT_LIMITS } from "../inputRules";
import type { Studio } from "../studio";
import { isNoShoot, shootIdInUid } from "../transfer/eventIds";
import { blocksIn, cutOff } from "./blocks";
import { parseEvent, textIn } from "./calendarBlocks";
import { type Zones, zonesIn } from "./calendarZones";
import {
  daysOf,
  instantAt,
  type Moment,
  momentsIn,
  MOST_DAYS,
  startOf,
  WHOLE_DAY,
} from "./eventTimes";
import { readTitle } from "./eventTitle";
import {
  orLeftOut,
  type ParsedEntry,
  type ParsedFile,
  type ParsedShoot,
  Unreadable,
} from "./parsedFile";
import { joinNotes, within } from "./person";
import { finderOf, seriesOf } from "./series";

const MOST_ENTRIES = 100_000;
/** Few at a time, since each may be a long series. */
const EVENTS_IN_RUN = 10;

interface CalendarEvent {
  kind: "event";
  place: string;
  uid: string;
  component: ICAL.Component;
  /** For one date of a series that was moved or edited: when the series had it. */
  replaces?: Moment;
}

/** The events that share a uid: a series, and those of its dates that stand by themselves. */
interface Family {
  series?: CalendarEvent;
  findReplaced(date: Moment): Moment | undefined;
  /** By `replaces`, the uid that the date has in the series. */
  uids: Map<Moment, string>;
}

type Subject = Pick<ParsedShoot, "client" | "typeName" | "fields">;

function subjectOf({ component, uid }: CalendarEvent, { series }: Family, studio: Studio): Subject {
  const text = (name: string): string => textIn(component, name);
  const title = text("summary") || (series ? textIn(series.component, "summary") : "");
  if (isNoShoot(uid))
    throw new Unreadable("A backup brings back time off and mini-session days. A calendar can't.");
  if (!title) throw new Unreadable("It has no title to name a client by.");
  const { clientName, typeName } = readTitle(title, studio, Boolean(shootIdInUid(uid)));
  const location = text("location")
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join(", ");
  const isTold = [clientName, `${typeName}: ${clientName}`].includes(title);
  return {
    client: clientToForm({ name: within(TEXT_LIMITS.name, "name", clientName) }),
    typeName,
    fields: {
      location: within(TEXT_LIMITS.line, "location", location) || undefined,
      notes: joinNotes([isTold ? "" : title, text("description")]) || undefined,
      status: text("status").toUpperCase() === "CANCELLED" ? "cancelled" : undefined,
    },
  };
}

/** The first date has the event's own, so it is still known if the event comes to repeat. */
function uidOfDate({ uid, component, replaces }: CalendarEvent, date: Moment): string {
  const isFirst = !replaces && String(date.time) === String(startOf(component).time);
  return uid && !isFirst ? uid + String(date.time) : uid;
}

function entriesOf(
  event: CalendarEvent,
  family: Family,
  zones: Zones,
  studio: Studio,
): ParsedShoot[] {
  const { component, replaces } = event;
  const subject = subjectOf(event, family, studio);
  const { dates, remark } = replaces
    ? { dates: [startOf(component)], remark: undefined }
    : seriesOf(component, zones);
  const movesLaterDates = component.getFirstProperty("recurrence-id")?.getParameter("range");

  return dates.flatMap((start, position) => {
    const uid = replaces
      ? (family.uids.get(replaces) ?? uidOfDate(event, replaces))
      : uidOfDate(event, start);
    const replaced = !replaces && family.findReplaced(start);
    if (replaced) {
      family.uids.set(replaced, uid);
      return [];
    }
    const days = daysOf(component, start, zones);
    const place = dates.length > 1 ? `${event.place}, date ${position + 1}` : event.place;
    return days.slice(0, MOST_DAYS).map(({ date, span }, day): ParsedShoot => {
      const remarks = [
        span === WHOLE_DAY && "It lasts all day, and gets 09:00–17:00.",
        day === 0 && days.length > 1 && "It runs several days. Tick each that is a shoot.",
        day === 0 && days.length > MOST_DAYS && `Its first ${MOST_DAYS} are listed.`,
        movesLaterDates && "Its change to the later dates of the series is not taken.",
        remark,
      ];
      return {
        kind: "shoot",
        ...subject,
        place,
        uid,
        remark: remarks.filter(Boolean).join(" "),
        date,
        slots: [span],
        ...(day > 0 && {
          place: `${place}, day ${day + 1}`,
          uid: uid && `${uid}+${day}`,
          laterDay: true,
        }),
      };
    });
  });
}

function familyOf(events: CalendarEvent[], zones: Zones): Family {
  return {
    series: events.find(({ replaces }) => !replaces),
    findReplaced: finderOf(
      events.flatMap(({ replaces }) => replaces ?? []),
      zones,
    ),
    uids: new Map(),
  };
}

function readEvent(block: string, place: string, zones: Zones): CalendarEvent {
  const component = parseEvent(block);
  const [replaces] = momentsIn(component, "recurrence-id", startOf(component).zoneName);
  // If its zone is unknown, that must cost this date and not the whole series.
  if (replaces) instantAt(replaces, zones);
  return { kind: "event", place, uid: textIn(component, "uid"), component, replaces };
}

export async function readCalendar(text: string, studio: Studio): Promise<ParsedFile> {
  if (!/^END:VCALENDAR/im.test(text.slice(-1000))) throw cutOff();
  const zones = await zonesIn(text);
  const read = await mapInSlices(blocksIn(text, "VEVENT"), (block, position) => {
    const place = `Event ${position + 1}`;
    return orLeftOut(place, () => readEvent(block, place, zones));
  });
  const families = groupBy(
    read.filter((event) => event.kind === "event"),
    (event) => event.uid || event,
  );

  const found = new Map<CalendarEvent, ParsedEntry[]>();
  let count = 0;
  function expand(events: CalendarEvent[]): void {
    const family = familyOf(events, zones);
    // The series comes first, since it names the dates that the others replace.
    for (const event of sortedBy(events, ({ replaces }) => Number(Boolean(replaces)))) {
      const entries = [
        orLeftOut(event.place, () => entriesOf(event, family, zones, studio)),
      ].flat();
      found.set(event, entries);
      count += entries.length;
      if (count > MOST_ENTRIES)
        throw new Refusal(
          `This calendar has over ${withCommas(MOST_ENTRIES)} dates. Export a part of it.`,
        );
    }
  }
  await inSlices([...families.values()], (run) => run.forEach(expand), EVENTS_IN_RUN);
  const entries = read.flatMap((event) =>
    event.kind === "event" ? (found.get(event) ?? []) : event,
  );
  return { entries, remarks: [], questions: [] };
}
