import { checklistsOf } from "@/domain/checklists/attachments";
import { paymentsOf } from "@/domain/payments/balance";
import type { Envelope } from "@/domain/records";
import { isPurgedShoot, KEPT_FOR, tombstoneOf } from "@/domain/sync/deletes";

import type { Planner } from "./createPlanner";
import { forgetVersions, readVersions } from "./sync/keptVersions";
import type { Writing } from "./writing";

/** When this device first saw each delete. Its stamp won't do: that may be from a wrong clock. */
type Sightings = Record<string, number>;

const keyOf = ({ id, updatedAt }: Envelope): string => `${updatedAt} ${id}`;

async function emptyOldTrash(writing: Writing, trash: Envelope[], now: number): Promise<void> {
  const [earlier = {}] = await writing.readMetadata<Sightings>("sightings");
  const firstSeen = (record: Envelope): number => Math.min(earlier[keyOf(record)] ?? now, now);
  const isDue = (record: Envelope): boolean => record.deleted && now - firstSeen(record) > KEPT_FOR;

  const stored = await writing.get(trash.filter(isDue).map(({ id }) => id));
  await writing.put(
    [...stored.values()]
      .filter(({ record }) => isDue(record))
      .map((entry) => ({ ...entry, record: tombstoneOf(entry.record) })),
  );
  await writing.writeMetadata({
    sightings: Object.fromEntries(trash.map((record) => [keyOf(record), firstSeen(record)])),
  });
}

async function dropWhatPurgedShootsOwn(writing: Writing, planner: Planner): Promise<void> {
  const { studio } = planner.state.getState();
  const owned = studio.purgedShoots
    .rows()
    .flatMap(({ id }) => [...paymentsOf(studio, id), ...checklistsOf(studio, id)]);
  const shoots = await writing.get(owned.map(({ shootId }) => shootId));
  const ids = owned.flatMap((record) => {
    const shoot = shoots.get(record.shootId)?.record;
    return shoot && isPurgedShoot(shoot) ? record.id : [];
  });
  if (ids.length > 0) await writing.drop(ids);
}

/** Removes from this device what has been deleted or replaced for over thirty days. */
export async function purgeDevice(planner: Planner): Promise<void> {
  const now = planner.earliestStamp();
  await planner.write(async (writing) => {
    await emptyOldTrash(writing, planner.state.getState().studio.trash.rows(), now);
    const versions = await readVersions(writing);
    await forgetVersions(
      writing,
      versions.filter(({ replacedAt }) => now - Date.parse(replacedAt) > KEPT_FOR),
    );
  });
  await planner.write((writing) => dropWhatPurgedShootsOwn(writing, planner));
}
