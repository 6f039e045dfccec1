import { isOwning, sourcesOf } from "@/domain/kinds/pointers";
import type { Envelope } from "@/domain/records";
import type { Studio } from "@/domain/studio";
import { isTombstone, KEPT_FOR, ownerIdOf, tombstoneOf } from "@/domain/sync/deletes";
import { DAY_IN_MS } from "@/domain/time";
import { isObject } from "@/utils/json";

import type { Planner } from "./createPlanner";
import { readLastCopies, reviveWhatIsNeeded } from "./sync/revive";
import type { Writing } from "./writing";

/** A longer step of the clock between two looks at it is more likely a wrong clock. */
const LONGEST_STEP = 40 * DAY_IN_MS;

const keyOf = ({ id, updatedAt }: Envelope): string => `${updatedAt} ${id}`;

const isTime = (value: unknown): value is number => Number.isFinite(value);

/**
 * When this device first saw each delete, moved along with any leap of its clock. The delete's own
 * stamp won't do, since that may be from a wrong clock too.
 */
async function readSightings(writing: Writing, now: number): Promise<Map<string, number>> {
  const stored = (await writing.readMetadata("sightings")).find(isObject) ?? {};
  const sightings = Object.entries(stored).flatMap(([key, time]) =>
    isTime(time) ? { key, time } : [],
  );
  const lastLook =
    (await writing.readMetadata("purgedAt")).find(isTime) ??
    sightings.reduce((last, { time }) => Math.max(last, time), 0);
  const step = now - lastLook;
  const leap = Math.abs(step) > LONGEST_STEP ? step : 0;
  return new Map(sightings.map(({ key, time }) => [key, time + leap]));
}

async function emptyOldTrash(writing: Writing, planner: Planner): Promise<void> {
  const [now] = planner.earliestStamp();
  const trash = planner.state.getState().studio.trash.rows();
  // A tombstone would overrule, unreported, what other devices have changed meanwhile.
  const mustBeSentFirst = planner.flags.state.getState().lastSyncAt !== null;
  const sightings = await readSightings(writing, now);
  const firstSeen = (record: Envelope): number => sightings.get(keyOf(record)) ?? now;
  const isDue = (record: Envelope): boolean => record.deleted && now - firstSeen(record) > KEPT_FOR;

  const stored = await writing.get(trash.filter(isDue).map(({ id }) => id));
  await writing.put(
    [...stored.values()]
      .filter(({ record, changed }) => isDue(record) && !(changed && mustBeSentFirst))
      .map((entry) => ({ ...entry, record: tombstoneOf(entry.record) })),
  );
  await writing.writeMetadata({
    sightings: Object.fromEntries(trash.map((record) => [keyOf(record), firstSeen(record)])),
    purgedAt: now,
  });
}

async function dropWhatTombstonesOwn(writing: Writing, studio: Studio): Promise<void> {
  const undecided = new Set((await readLastCopies(writing)).map(({ record }) => record.id));
  const owned = studio.purgedOwners
    .rows()
    .flatMap((owner) => (undecided.has(owner.id) ? [] : sourcesOf(studio, owner, isOwning)));
  const owners = await writing.get(owned.flatMap((record) => ownerIdOf(record) ?? []));
  const ids = owned.flatMap((record) => {
    const owner = owners.get(ownerIdOf(record) ?? "")?.record;
    return owner && isTombstone(owner) ? record.id : [];
  });
  if (ids.length > 0) await writing.drop(ids);
}

/** Removes from this device what has been deleted for over thirty days. */
export async function purgeDevice(planner: Planner): Promise<void> {
  await reviveWhatIsNeeded(planner);
  await planner.write((writing) => emptyOldTrash(writing, planner));
  await planner.write((writing) => dropWhatTombstonesOwn(writing, planner.state.getState().studio));
}
