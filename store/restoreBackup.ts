import type { Conflict, Envelope } from "@/domain/records";
import { asLookedAt, conflictsInMerge, conflictsInReplacing } from "@/domain/sync/conflicts";
import { isTombstone } from "@/domain/sync/deletes";
import { merge } from "@/domain/sync/merge";
import { bringBack, mended } from "@/domain/sync/versions";

import type { Planner } from "./createPlanner";
import { reviveWhatIsNeeded } from "./sync/revive";
import {
  type Entry,
  inSteps,
  type OnProgress,
  storeChanges,
  storeNew,
  type Writing,
} from "./writing";

async function mergeIn(writing: Writing, records: Envelope[], now: number): Promise<void> {
  const stored = await writing.get(records.map(({ id }) => id));
  const conflicts: Conflict[] = [];
  const entries = records.flatMap((fromBackup): Entry[] => {
    const held = stored.get(fromBackup.id)?.record;
    const own = held && mended(held, fromBackup);
    const merged = merge(own, fromBackup);
    // What the backup has purged gets its 30 days here, and so does all that it owns.
    const record = own && merged !== own && isTombstone(merged) ? { ...own, ...merged } : merged;
    // The backup's clock may have been wrong, so even what it seems to have known of is kept.
    const replaced = own ? conflictsInReplacing(own, record) : [];
    conflicts.push(
      ...conflictsInMerge(own, fromBackup, record),
      ...replaced.map((conflict) => asLookedAt(conflict, now)),
    );
    return record === held ? [] : [{ record, changed: true, ownEdit: null }];
  });
  await writing.put(entries);
  await storeNew(writing, conflicts);
}

/** Merges a backup's records as sync would, then makes those in `wantedBack` the newest. */
export async function restoreBackup(
  planner: Planner,
  arriving: Envelope[],
  wantedBack: Envelope[],
  onProgress?: OnProgress,
): Promise<void> {
  await planner.write(async (writing) => {
    const stamp = planner.earliestStamp();
    await inSteps(arriving, onProgress, (records) => mergeIn(writing, records, stamp[0]));
    await storeChanges(writing, wantedBack.map(bringBack), stamp);
  });
  await reviveWhatIsNeeded(planner);
}
