// What is in the phone's calendar against what should be. Nothing is stored about what was written,
// so a crash or a reinstall has nothing to lose.
import { groupBy } from "@/utils/collections";
import { sameJson } from "@/utils/json";
import { inSlices } from "@/utils/slices";

import { daysOffIn } from "../daysOff";
import { miniDaysIn } from "../miniDays/miniDays";
import { shootsIn } from "../shoots/shootList";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { type Day, dayAt, dayMonthsAfter, earlierDay } from "../time";
import { type CalendarEvent, type FoundEvent, isWholeDays, type WholeDays } from "./calendars";
import { eventFor, marked, recordIdOf, type Scheduled } from "./events";

const MONTHS_ADDED_BACK = 1;
const MONTHS_FOLLOWED_BACK = 24;
const YEARS_AHEAD = 5;
const BEFORE_THE_APP: Day = "2020-01-01";
const SOURCES = ["shoot", "miniDay", "dayOff", "client", "shootType", "trash"] as const;

/** The events that the app made, by the id of their record. */
export type OwnEvents = Map<string, FoundEvent[]>;

/** What leaves a record with one right event, or with none. */
export interface Correction {
  recordId: string;
  remove: FoundEvent[];
  keep?: FoundEvent;
  /** Over the one that is kept, or else as a new event. */
  write?: CalendarEvent;
}

const addedDays = (today: Day): { from: Day; to: Day } => ({
  from: dayMonthsAfter(today, -MONTHS_ADDED_BACK),
  to: `${Number(today.slice(0, 4)) + YEARS_AHEAD}-12-31`,
});

/** Further back than events are added, so that an old shoot that is moved takes its event along. */
export function daysToRead(studio: Studio, today: Day): WholeDays {
  const days = addedDays(today);
  const starts = daysOffIn(studio, days).map(({ from }) => from);
  const firstDay = starts.reduce(earlierDay, dayMonthsAfter(today, -MONTHS_FOLLOWED_BACK));
  return { firstDay, lastDay: days.to };
}

export const daysEverWritten = (today: Day): WholeDays => ({
  firstDay: BEFORE_THE_APP,
  lastDay: addedDays(today).to,
});

export const ownAmong = (events: FoundEvent[]): OwnEvents =>
  groupBy(new Map(events.map((event) => [event.id, event])).values(), recordIdOf);

const scheduled = (studio: Studio, id: string): Scheduled | undefined =>
  studio.shoot.get(id) ?? studio.miniDay.get(id) ?? studio.dayOff.get(id);

const isDeleted = (studio: Studio, id: string): boolean =>
  Boolean(studio.trash.get(id) ?? studio.purgedOwners.get(id));

/** The records that have an event, and that this studio has never heard of. They may be on their way. */
export const strangersIn = (studio: Studio, own: OwnEvents): string[] =>
  [...own.keys()].filter(
    (id) => !scheduled(studio, id) && !isDeleted(studio, id) && !studio.damaged.get(id),
  );

/** None reaches past the last day, where it would not be found again. */
function wantedFor(studio: Studio, record: Scheduled, lastDay: Day): CalendarEvent | undefined {
  if (record.kind === "dayOff") {
    const to = earlierDay(record.to, lastDay);
    return record.from <= to ? marked(eventFor(studio, { ...record, to })) : undefined;
  }
  const takesPlace = record.slots.length > 0 && (record.kind === "miniDay" || isActive(record));
  return takesPlace && record.date <= lastDay ? marked(eventFor(studio, record)) : undefined;
}

const firstDayOf = ({ when }: CalendarEvent): Day =>
  isWholeDays(when) ? when.firstDay : dayAt(new Date(when.from));

/** Moved before the days that are read, as by a mistyped year, it would stay there for good. */
const wouldBeLost = (found: FoundEvent[], wanted: CalendarEvent, firstDay: Day): boolean =>
  firstDayOf(wanted) < firstDay && found.some((event) => firstDayOf(event) > firstDay);

/** An account's server may tidy the spaces. */
const sameWords = (a: string, b: string): boolean =>
  a === b || a.replace(/\s/g, "") === b.replace(/\s/g, "");

const isRight = (found: FoundEvent, wanted: CalendarEvent): boolean =>
  sameJson(found.when, wanted.when) &&
  sameWords(found.title, wanted.title) &&
  sameWords(found.location, wanted.location);

/** A save can't take a repetition off, and iOS sets the times before it hears that they count. */
const canBecome = (found: FoundEvent, wanted: CalendarEvent): boolean =>
  !found.repeats && isWholeDays(found.when) === isWholeDays(wanted.when);

function correctionOf(recordId: string, found: FoundEvent[], wanted?: CalendarEvent): Correction {
  if (!wanted) return { recordId, remove: found };
  const usable = found.filter((event) => canBecome(event, wanted));
  const right = usable.find((event) => isRight(event, wanted));
  const keep = right ?? usable[0];
  const remove = found.filter((event) => event !== keep);
  return { recordId, remove, keep, write: right ? undefined : wanted };
}

function isUnchanged(record: Scheduled, studio: Studio, earlier: Studio): boolean {
  if (record !== scheduled(earlier, record.id)) return false;
  return (
    record.kind !== "shoot" ||
    (studio.shootType === earlier.shootType &&
      studio.client.get(record.clientId) === earlier.client.get(record.clientId))
  );
}

/** Given a studio that the events `agreedWith` today, it looks only at what has changed since. */
export async function correctionsFor(
  studio: Studio,
  own: OwnEvents,
  today: Day,
  agreedWith?: Studio,
): Promise<Correction[]> {
  if (SOURCES.every((table) => studio[table] === agreedWith?.[table])) return [];
  const [days, { firstDay }] = [addedDays(today), daysToRead(studio, today)];
  const due = [...shootsIn(studio, days), ...miniDaysIn(studio, days), ...daysOffIn(studio, days)];
  const ids = [...own.keys(), ...due.filter(({ id }) => !own.has(id)).map(({ id }) => id)];

  function correct(id: string): Correction | undefined {
    const record = scheduled(studio, id);
    if (record ? agreedWith && isUnchanged(record, studio, agreedWith) : !isDeleted(studio, id))
      return undefined;
    const wanted = record && wantedFor(studio, record, days.to);
    const found = own.get(id) ?? [];
    const isLost = wanted && wouldBeLost(found, wanted, firstDay);
    const correction = correctionOf(id, found, isLost ? undefined : wanted);
    return correction.write || correction.remove.length > 0 ? correction : undefined;
  }
  return (
    await inSlices(ids, (run) => run.map(correct).filter((each) => each !== undefined))
  ).flat();
}
