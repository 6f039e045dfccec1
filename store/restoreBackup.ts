import type { Envelope } from "@/domain/records";
import { merge } from "@/domain/sync/merge";
import { bringBack } from "@/domain/sync/versions";

import type { Planner } from "./createPlanner";
import { type Entry, inSteps, type OnProgress, storeChanges } from "./writing";

/** Merges a backup's records as sync would, then makes those in `wantedBack` the newest. */
export function restoreBackup(
  planner: Planner,
  arriving: Envelope[],
  wantedBack: Envelope[],
  onProgress?: OnProgress,
): Promise<void> {
  return planner.write(async (writing) => {
    await inSteps(arriving, onProgress, async (records) => {
      const stored = await writing.get(records.map(({ id }) => id));
      const entries = records.flatMap((fromBackup): Entry[] => {
        const held = stored.get(fromBackup.id)?.record;
        const record = merge(held, fromBackup);
        return record === held ? [] : [{ record, changed: true, ownEdit: null }];
      });
      await writing.put(entries);
    });
    await storeChanges(writing, wantedBack.map(bringBack), planner.earliestStamp());
  });
}
