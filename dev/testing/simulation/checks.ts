import assert from "node:assert/strict";

import { isTombstone, owningShoot } from "@/domain/sync/deletes";

export const noFacts = () => ({
  created: [],
  deleted: [],
  itemChanges: [],
  purged: new Set(),
  shared: new Set(),
});

/** To be called around each purge: notes what every device has had, and what has been purged. */
export async function observe(facts, world, devices) {
  for (const { kind, id } of facts.created) {
    if (devices.every(({ studio }) => studio[kind].get(id))) facts.shared.add(id);
  }
  const onServer = [...world.tables.accounts.values()].flatMap(({ records }) => [
    ...records.values(),
  ]);
  for (const { id } of onServer.filter(({ purged }) => purged)) facts.purged.add(id);
  for (const device of devices) {
    for (const { id } of (await device.planner.everything()).filter(isTombstone))
      facts.purged.add(id);
  }
}

/** Each device purges by its own count of days, so until all have, only what shows is the same. */
function whatShows(records) {
  const shows = (record) =>
    record?.deleted === false && (!owningShoot(record) || shows(records[owningShoot(record)]));
  return Object.fromEntries(Object.entries(records).filter(([, record]) => shows(record)));
}

export async function check(facts, devices, { allPurged }) {
  const [final, ...others] = await Promise.all(
    devices.map(async ({ planner }) =>
      Object.fromEntries((await planner.everything()).map((record) => [record.id, record])),
    ),
  );
  // Of what a purged shoot owned, a tombstone and nothing at all come to the same.
  const orphans = facts.created
    .filter((record) => final[owningShoot(record)]?.deleted)
    .map(({ id }) => id);
  const whatIsLeft = (records) =>
    Object.fromEntries(
      Object.entries(records).filter(
        ([id, record]) => !(orphans.includes(id) && isTombstone(record)),
      ),
    );
  const compared = allPurged ? whatIsLeft : whatShows;
  for (const other of others)
    assert.deepEqual(compared(other), compared(final), "The devices differ");
  const isLive = (id) => final[id]?.deleted === false;

  for (const record of facts.created) {
    if (facts.deleted.some(({ id }) => id === record.id)) continue;
    // It goes with its purged shoot, unless a device that had it revives the shoot.
    const shootId = owningShoot(record);
    if (facts.purged.has(shootId) && !(isLive(shootId) && facts.shared.has(record.id))) continue;
    for (const { studio } of devices)
      assert.ok(studio[record.kind].get(record.id), `A ${record.kind} was lost`);
  }

  for (const { id, lineage = [] } of facts.deleted) {
    const editedElsewhere = final[id]?.lineage?.some((edit) => !lineage.includes(edit));
    if (isLive(id)) assert.ok(editedElsewhere, "A deleted record came back by itself");
  }

  for (const { list, itemId } of facts.itemChanges) {
    if (facts.purged.has(list.id) || facts.purged.has(list.shootId)) continue;
    const item = final[list.id].items.find(({ id }) => id === itemId);
    const patches = facts.itemChanges.filter(
      (other) => other.list.id === list.id && other.itemId === itemId,
    );
    assert.ok(
      patches.some(({ patch }) => (patch.done ? item?.done : item?.deleted)),
      "A tick or an item's removal was lost",
    );
  }
}
