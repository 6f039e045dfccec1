import { daysOffMetBy } from "./daysOff";
import { openEnquiries, outcomeOf } from "./enquiries/enquiries";
import { attentionItems, recordOf } from "./followUp/attention";
import { descriptionOf, isKnownKind, KINDS } from "./kinds/kinds";
import { sourcesOf, targetsOf } from "./kinds/pointers";
import { shootsOfMiniDay } from "./miniDays/miniDays";
import { peopleOfClient } from "./people/people";
import type { Envelope, Kind, KnownRecord } from "./records";
import { doubleBookings, shootsDuring } from "./shoots/overlaps";
import { nextShoots, shootsIn } from "./shoots/shootList";
import { stepsDueBy } from "./steps/steps";
import { type Studio, studioOfOnly } from "./studio";
import { subjectOf } from "./sync/earlierVersions";
import { waitingPairs } from "./sync/twins/pairs";
import { type Day, daysAfter, noonOf, nowAt } from "./time";
import { dueReminders } from "./workspace/reminders";

/** Raise it when the launch cache has to hold more, so that none from an older version is shown. */
export const LAUNCH_CACHE_EDITION = 12;

/** How many of the upcoming shoots the cache has without a gap: more than fill any screen. */
export const UPCOMING_AT_LAUNCH = 20;

/** How far apart the dates of two shoots that overlap can be, with overnight slots in distant zones. */
const CLASH_DAYS = 3;

function shownBetween(studio: Studio, kind: Kind, from: Day, to: Day): KnownRecord[] {
  const { onToday } = descriptionOf(kind);
  if (onToday === "none") return [];
  return studio[kind].rows().filter((record) => {
    const days = onToday === "all" ? { from, to } : onToday.days(record);
    return days.from <= to && days.to >= from;
  });
}

/** What is shown along with a record. A shoot's page shows all that points to it. */
function linkedTo(studio: Studio, record: KnownRecord): (Envelope | undefined)[] {
  if (record.kind === "miniDay")
    return [
      ...targetsOf(studio, record),
      ...shootsOfMiniDay(studio, record),
      ...shootsDuring(studio, record).flat(),
      ...daysOffMetBy(studio, record),
    ];
  if (record.kind === "conflict") return [subjectOf(studio, record)];
  if (record.kind === "client") return peopleOfClient(studio, record.id);
  // A deleted client is what keeps an enquiry out of sight.
  if (record.kind === "enquiry")
    return [
      ...targetsOf(studio, record),
      studio.trash.get(record.clientId),
      studio.purgedOwners.get(record.clientId),
    ];
  if (record.kind !== "shoot") return targetsOf(studio, record);
  return [...targetsOf(studio, record), ...sourcesOf(studio, record)];
}

/** Not so a tombstone or a damaged record, whose pointers lead nowhere. */
const isHeld = (studio: Studio, record: Envelope): record is KnownRecord =>
  isKnownKind(record.kind) &&
  studio[record.deleted ? "trash" : record.kind].get(record.id) !== undefined;

type IsKept = (record: Envelope) => boolean;

/** What is kept already has its links with it. */
function withLinked(studio: Studio, first: Envelope[], isKept?: IsKept): Envelope[] {
  const records = new Set(first);
  // The loop also visits what it adds.
  for (const record of records) {
    if (!isHeld(studio, record)) continue;
    for (const linked of linkedTo(studio, record))
      if (linked && !isKept?.(linked)) records.add(linked);
  }
  return [...records];
}

/** The lists that a record can join through a change to any other. All are quick to make. */
function listedRecords(studio: Studio, from: Day, to: Day): KnownRecord[] {
  return [
    ...dueReminders(studio, daysAfter(to, 2)),
    ...nextShoots(studio, to),
    ...shootsIn(studio, { from: to }).slice(0, UPCOMING_AT_LAUNCH),
    ...waitingPairs(studio).flatMap(({ kept, other }) => [kept, other]),
    // An empty Today is laid out differently for someone who has never booked.
    ...(shootsIn(studio, { from }).length > 0 ? [] : shootsIn(studio).slice(0, 1)),
  ];
}

/**
 * The few records from which Today and the top of Shoots, on any of these days, come out just as from
 * the whole studio. So does the page of each shoot among them.
 */
export function launchRecordsOf(studio: Studio, from: Day, to: Day): Envelope[] {
  return withLinked(studio, [
    // A slot or a journey can cross midnight, and a reminder's day depends on the device's zone.
    ...KINDS.flatMap((kind) => shownBetween(studio, kind, daysAfter(from, -1), daysAfter(to, 1))),
    ...listedRecords(studio, from, to),
    ...openEnquiries(studio),
    // Time alone only ends steps, so the first day's are all there can be.
    ...stepsDueBy(studio, to, nowAt(noonOf(daysAfter(from, -1)))).map(({ list }) => list),
    // Time alone settles nothing that needs attention, so the last day has it all.
    ...attentionItems(studio, nowAt(noonOf(to))).map(recordOf),
    ...studio.damaged.rows(),
  ]);
}

export interface StudioChange {
  before: Studio;
  after: Studio;
  /** The versions that make the difference, oldest first. */
  written: Envelope[];
}

/** A setting, a type or a mini-session day, for instance, can call attention to any number of shoots. */
const reachesFar = ({ kind }: Envelope): boolean =>
  isKnownKind(kind) && kind !== "shoot" && descriptionOf(kind).onToday !== "none";

/** The others that a new version can bring onto Today, such as the shoot that a payment has left. */
function stirredBy(record: Envelope, before: Studio, after: Studio): KnownRecord[] {
  const earlier = isKnownKind(record.kind) && before[record.kind].get(record.id);
  // A shoot may have answered an enquiry of its client's that doesn't point to it.
  const asker = after.client.get(before.shoot.get(record.id)?.clientId);
  const enquiries = (asker ? [record, asker] : [record]).flatMap((each) =>
    sourcesOf(after, each, ({ from }) => from === "enquiry"),
  );
  const day = after.shoot.get(record.id)?.date;
  const near = day
    ? shootsIn(after, { from: daysAfter(day, -CLASH_DAYS), to: daysAfter(day, CLASH_DAYS) })
    : [];
  return [
    ...(earlier ? targetsOf(after, earlier) : []),
    ...enquiries.filter((each) => each.kind === "enquiry" && !outcomeOf(after, each)),
    ...(near.length > 1 ? doubleBookings(studioOfOnly(near)).map(recordOf) : []),
  ];
}

/**
 * What to lay over the records that were kept before a change, so that they answer as the studio
 * after it does. Mostly that takes no search through the studio, which a save can't wait for.
 */
export function launchRecordsAfter(
  { before, after, written }: StudioChange,
  isKept: IsKept,
  from: Day,
  to: Day,
): Envelope[] {
  const stirred = written.flatMap((record) => stirredBy(record, before, after));
  const needed = (written.some(reachesFar) ? launchRecordsOf : listedRecords)(after, from, to);
  const newest = new Map(written.map((record) => [record.id, record]));
  const missing = [...stirred, ...needed].filter((record) => !isKept(record));
  return withLinked(after, [...newest.values(), ...missing], isKept);
}
