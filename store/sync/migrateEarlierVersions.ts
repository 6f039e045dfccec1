import { isEnvelope } from "@/domain/recordShapes";
import { asLookedAt, conflictsInReplacing } from "@/domain/sync/conflicts";
import { tombstoneOf } from "@/domain/sync/deletes";
import { isObject } from "@/utils/json";

import type { Planner } from "../createPlanner";
import { storeNew } from "../writing";

const PREFIX = "version ";

/** Version 1.0 kept replaced versions beside the records. They become conflicts that were looked at. */
export function migrateEarlierVersions(planner: Planner): Promise<void> {
  return planner.write(async (writing) => {
    const kept = (await writing.readMetadata(PREFIX)).filter(isObject);
    const versions = kept.map(({ record }) => record).filter(isEnvelope);
    if (versions.length === 0) return;
    const stored = await writing.get(versions.map(({ id }) => id));
    const [now] = planner.earliestStamp();
    const conflicts = versions.flatMap((version) =>
      conflictsInReplacing(version, stored.get(version.id)?.record ?? tombstoneOf(version)),
    );
    await storeNew(
      writing,
      conflicts.map((conflict) => asLookedAt(conflict, now)),
    );
    await writing.dropMetadata(PREFIX);
  });
}
