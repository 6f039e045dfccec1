import { daysOffMetBy } from "./daysOff";
import { openings, waitingListOf } from "./enquiries/waitingList";
import { attentionItems, recordOf } from "./followUp/attention";
import { descriptionOf, KINDS } from "./kinds/kinds";
import { sourcesOf, targetsOf } from "./kinds/pointers";
import { shootsOfMiniDay } from "./miniDays/miniDays";
import { peopleOfClient } from "./people/people";
import type { Envelope, Kind, KnownRecord } from "./records";
import { shootsDuring } from "./shoots/overlaps";
import { nextShoots, shootsIn } from "./shoots/shootList";
import { stepsDueBy } from "./steps/steps";
import type { Studio } from "./studio";
import { subjectOf } from "./sync/earlierVersions";
import { waitingPairs } from "./sync/twins/pairs";
import { type Day, daysAfter, noonOf, nowAt } from "./time";
import { dueReminders } from "./workspace/reminders";

/** Raise it when the launch cache has to hold more, so that none from an older version is shown. */
export const LAUNCH_CACHE_EDITION = 10;

function shownBetween(studio: Studio, kind: Kind, from: Day, to: Day): KnownRecord[] {
  const { onToday } = descriptionOf(kind);
  if (onToday === "none") return [];
  return studio[kind].rows().filter((record) => {
    const days = onToday === "all" ? { from, to } : onToday.days(record);
    return days.from <= to && days.to >= from;
  });
}

/** What is shown along with a record. A shoot's page shows all that points to it. */
function linkedTo(studio: Studio, record: KnownRecord): (KnownRecord | undefined)[] {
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
    return [...targetsOf(studio, record), studio.trash.get(record.clientId)];
  if (record.kind !== "shoot") return targetsOf(studio, record);
  return [...targetsOf(studio, record), ...sourcesOf(studio, record)];
}

/**
 * The few records from which Today, on any of these days, comes out just as from the whole studio.
 * So does the page of each shoot among them.
 */
export function launchRecordsOf(studio: Studio, from: Day, to: Day): Envelope[] {
  // A slot or a journey can cross midnight, and a reminder's day depends on the device's zone.
  const records = new Set<KnownRecord>([
    ...KINDS.flatMap((kind) => shownBetween(studio, kind, daysAfter(from, -1), daysAfter(to, 1))),
    ...dueReminders(studio, daysAfter(to, 2)),
    // Time alone only ends steps, so the first day's are all there can be.
    ...stepsDueBy(studio, to, nowAt(noonOf(daysAfter(from, -1)))).map(({ list }) => list),
    // It only closes open slots, too.
    ...openings(studio, nowAt(noonOf(daysAfter(from, -1)))).flatMap(({ day }) =>
      waitingListOf(studio, day),
    ),
    ...nextShoots(studio, to),
    ...waitingPairs(studio).flatMap(({ kept, other }) => [kept, other]),
    // Time alone settles nothing that needs attention, so the last day has it all.
    ...attentionItems(studio, nowAt(noonOf(to))).map(recordOf),
  ]);
  // An empty Today is laid out differently for someone who has never booked.
  const [anyShoot] = shootsIn(studio);
  if (anyShoot && ![...records].some(({ kind }) => kind === "shoot")) records.add(anyShoot);
  // The loop also visits what it adds.
  for (const record of records) {
    for (const linked of linkedTo(studio, record)) if (linked) records.add(linked);
  }
  return [...records, ...studio.damaged.rows()];
}
