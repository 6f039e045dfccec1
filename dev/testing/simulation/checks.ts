import assert from "node:assert/strict";

import { paymentsIn } from "@/domain/statistics/cash";
import { isTombstone, ownerIdOf } from "@/domain/sync/deletes";
import { sameContent } from "@/domain/sync/versions";
import { groupBy } from "@/utils/collections";

import { checkInvoices, noteShown } from "./invoices";

/** What the photographer did and saw. The checks go by this alone, and never by a record's stamps. */
export const noFacts = () => ({
  created: [],
  writes: [],
  deletes: [],
  wantedBack: new Set(),
  touched: new Set(),
  purged: new Set(),
  reported: new Map(),
  serverRestoredAt: 0,
  shownInvoices: new Map(),
  lostByServer: new Set(),
});

const rowsIn = (tables) =>
  [...(tables?.accounts.values() ?? [])].flatMap(({ records }) => [...records.values()]);

/** Notes what has been purged anywhere, and the conflicts and invoices that any device has had to show. */
export async function observe(facts, world, devices) {
  for (const { id, purged } of rowsIn(world.tables)) if (purged) facts.purged.add(id);
  for (const { planner, studio } of devices) {
    const isGone = ({ record: { kind, id } }) =>
      !studio[kind].get(id) && !studio.trash.get(id) && !facts.purged.has(id);
    const records = facts.deletes.some(isGone) ? await planner.everything() : [];
    for (const { id } of records.filter(isTombstone)) facts.purged.add(id);
    for (const conflict of studio.conflict.rows()) facts.reported.set(conflict.id, conflict);
    noteShown(facts, studio);
  }
}

/** A report that the server has made is lost with its database if no device has fetched it yet. */
export function noteServerRestore(facts, world, backup) {
  facts.serverRestoredAt = world.time;
  const kept = new Set(rowsIn(backup).map(({ id }) => id));
  for (const { id, body } of rowsIn(world.tables)) {
    if (!kept.has(id)) facts.lostByServer.add(id);
    if (body.startsWith('{"kind":"conflict"') && body.includes('"values"'))
      facts.reported.set(id, JSON.parse(body));
  }
}

/** Each device purges by its own count of days, so until all have, only what shows is the same. */
function whatShows(records) {
  const shows = (record) =>
    record?.deleted === false && (!ownerIdOf(record) || shows(records[ownerIdOf(record)]));
  return Object.fromEntries(Object.entries(records).filter(([, record]) => shows(record)));
}

function checkEqual(facts, [final, ...others], allPurged) {
  // Of what a purged shoot owned, a tombstone and nothing at all come to the same.
  const orphans = facts.created
    .filter((record) => final[ownerIdOf(record)]?.deleted)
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
}

function checkNothingLost({ created, deletes, purged }, studio, hasOldDevice) {
  const inCash = new Set(paymentsIn(studio, {}).map(({ id }) => id));
  for (const record of created) {
    const ownerId = ownerIdOf(record);
    const ownersDeletes = deletes.filter((deleted) => deleted.record.id === ownerId);
    const wasKnowinglyDeleted =
      deletes.some((deleted) => deleted.record.id === record.id) ||
      ownersDeletes.some(({ dependents }) => dependents.some(({ id }) => id === record.id));
    if (wasKnowinglyDeleted || ownerId === "none") continue;
    // Version 1.0 gives up its copy of a shoot for a tombstone, and doesn't say what its deletes saw.
    if (hasOldDevice && purged.has(ownerId)) continue;
    assert.ok(studio[record.kind].get(record.id), `The ${record.kind} ${record.id} was lost`);
    if (record.kind === "payment" && !ownersDeletes.some(({ byOldDevice }) => byOldDevice))
      assert.ok(inCash.has(record.id), `The payment ${record.id} left Cash`);
  }
}

function checkNothingRevived({ created, deletes, wantedBack, touched }, final) {
  function missedSomething({ record, dependents }) {
    const isNeeded = created.some(
      (other) =>
        other.id !== record.id &&
        Object.values(other).includes(record.id) &&
        (!dependents.some(({ id }) => id === other.id) ||
          (ownerIdOf(other) && touched.has(other.id))),
    );
    const isEdited =
      !sameContent(record, final[record.id]) || ("items" in record && touched.has(record.id));
    return isNeeded || isEdited;
  }
  for (const [id, ofRecord] of groupBy(deletes, ({ record }) => record.id)) {
    if (final[id]?.deleted === false && !wantedBack.has(id))
      assert.ok(ofRecord.some(missedSomething), `The deleted ${id} came back by itself`);
  }
}

const partOf = (record, { itemId }) =>
  itemId ? record?.items?.find(({ id }) => id === itemId) : record;

function checkField(facts, writes, final) {
  const [{ id, itemId, field }] = writes;
  const ownerId = ownerIdOf(facts.created.find((record) => record.id === id) ?? {});
  if (facts.purged.has(ownerId)) return;
  const valueIn = (record) => partOf(record, writes[0])?.[field];
  if (facts.clocksAreRight && !facts.purged.has(id))
    assert.equal(
      valueIn(final[id]),
      writes.at(-1).value,
      `The ${field} of ${id} is not the newest`,
    );

  const reports = [...facts.reported.values()].filter(({ recordId }) => recordId === id);
  for (const { value, time } of writes) {
    const wasSeenToGo = writes.some(({ replaced }) => replaced === value);
    const wasReported = reports.some(
      (report) => report.itemId === itemId && report.values[field] === value,
    );
    const wentWithItsRecord =
      facts.purged.has(id) &&
      (facts.deletes.some(({ record }) => record.id === id && valueIn(record) === value) ||
        reports.some(({ values }) => values.deleted === false) ||
        // The server lost it, and a tombstone can't say whether its delete had seen it.
        time <= facts.serverRestoredAt);
    assert.ok(
      valueIn(final[id]) === value || wasSeenToGo || wasReported || wentWithItsRecord,
      `The ${field} ${value} of ${id} was overruled and not reported`,
    );
  }
}

export async function check(facts, devices, { allPurged }) {
  const held = await Promise.all(
    devices.map(async ({ planner }) =>
      Object.fromEntries((await planner.everything()).map((record) => [record.id, record])),
    ),
  );
  const hasOldDevice = devices.some(({ isOld }) => isOld);
  checkEqual(facts, held, allPurged && !hasOldDevice);
  checkNothingLost(facts, devices[0].studio, hasOldDevice);
  checkInvoices(facts, devices[0].studio);
  for (const { price, deposit } of devices[0].studio.shoot.rows())
    assert.ok(deposit <= price, "A deposit is above its price");
  // An edit on version 1.0 counts as a change to every field.
  if (hasOldDevice) return;
  checkNothingRevived(facts, held[0]);
  const byField = groupBy(facts.writes, ({ id, itemId, field }) => [id, itemId, field].join());
  for (const writes of byField.values()) checkField(facts, writes, held[0]);
}
