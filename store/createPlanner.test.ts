import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, NOW, shoot, TODAY } from "@/dev/testing/records";
import { openSqlite } from "@/dev/testing/sqlite";
import { create, update } from "@/domain/edits";
import { setSetting } from "@/domain/settings";
import { createSqliteStorage } from "@/services/storage/sqliteStorage";

import { readLaunchCache } from "./launchCache";

const mara = client("Mara Lind");
const booked = shoot(mara);

test("an edit flags the records that it changed, and no others", async () => {
  const device = await deviceWith([mara, booked]);
  await device.apply(() => [
    update(mara, { name: "Mara Berg" }),
    update(booked, { price: booked.price }),
  ]);
  const rows = await device.services.storage.transact((transaction) =>
    transaction.read([mara.id, booked.id]),
  );
  assert.deepEqual(
    rows.filter(({ changed }) => changed).map(({ id }) => id),
    [mara.id],
  );
});

test("an edit is stamped after the version that it replaces, however slow the clock", async () => {
  const device = await deviceWith([mara], { now: () => 0 });
  await device.apply(() => [update(mara, { name: "Mara Berg" })]);
  assert.equal(device.studio().client.get(mara.id).updatedAt, "2027-01-07T10:00:00.001Z");
});

test("Undo takes back its own change and keeps a later one", async () => {
  const device = await deviceWith([booked]);
  const undo = await device.apply(() => [
    update(booked, { status: "completed", price: 5, notes: "Sunny" }),
  ]);
  await device.apply(() => [update(booked, { price: 9 })]);
  await device.apply(undo);
  const { status, price, notes } = device.studio().shoot.get(booked.id);
  assert.deepEqual([status, price, notes], ["planned", 9, undefined]);
});

test("after a failed read nothing can be written, and a second try opens everything", async (context) => {
  const { services } = await deviceWith([mara]);
  context.mock.method(services.storage, "readBodies", () => Promise.reject(new Error("Busy")), {
    times: 1,
  });
  const device = await deviceWith([], services);
  assert.equal(device.state.getState().phase, "failed");
  await assert.rejects(
    device.apply(() => [update(mara, { name: "Lost" })]),
    /not open/,
  );
  await device.open();
  assert.equal(device.studio().client.get(mara.id).name, "Mara Lind");
});

test("what failed to be stored is not shown", async (context) => {
  const device = await deviceWith([mara]);
  context.mock.method(device.services.storage, "transact", () => Promise.reject(new Error("Full")));
  await assert.rejects(
    device.apply(() => [update(mara, { name: "Lost" })]),
    /Full/,
  );
  assert.equal(device.studio().client.get(mara.id).name, "Mara Lind");
});

test("the settings are known even when the records can't be opened", async (context) => {
  const device = await deviceWith();
  await device.apply(() => [setSetting("appearance", "dark")]);
  context.mock.method(device.services.storage, "readBodies", () =>
    Promise.reject(new Error("Busy")),
  );
  assert.equal((await device.restart()).state.getState().settings.appearance, "dark");
});

test("a new record is stamped after the last sync, however slow the clock", async () => {
  const device = await deviceWith([], { now: () => 0 });
  await device.flags.set({ lastSyncAt: NOW });
  await device.apply(() => [create("note", "note", { title: "Ferry", body: "" })]);
  assert.equal(device.studio().note.get("note").updatedAt, "2027-06-12T06:00:00.001Z");
});

test("with all of its bookkeeping garbled a device still saves, caches and erases", async () => {
  const database = await openSqlite();
  const first = await deviceWith([mara, booked], {
    storage: createSqliteStorage(async () => database),
  });
  await first.apply(() => [update(mara, { notes: "Twins" })]);
  await first.renewLaunchCache();
  await database.execAsync(`UPDATE memos SET value = '{"cut'`);
  const device = await first.restart();
  await device.apply(() => [update(mara, { name: "Mara Berg" })]);
  await device.renewLaunchCache();
  const { records } = await readLaunchCache(device.services.storage, TODAY);
  assert.equal(records.get(mara.id).name, "Mara Berg");
  await device.write((writing) => writing.clear());
  assert.deepEqual(await device.everything(), []);
});

for (const [deed, doIt] of Object.entries({
  export: (device) => device.everything(),
  edit: (device) => device.apply(() => [update(mara, { notes: "Twins" })]),
})) {
  test(`after the database is wiped under the app, an ${deed} stores everything again`, async () => {
    const device = await deviceWith([mara, booked]);
    await device.apply(() => [update(booked, { price: 900 })]);
    await device.services.storage.transact((transaction) => transaction.clear());
    await doIt(device);
    const { client, shoot } = (await device.restart()).studio();
    assert.deepEqual([client.get(mara.id).name, shoot.get(booked.id).price], ["Mara Lind", 900]);
  });
}

test("what another tab has erased on purpose is not stored again", async () => {
  const device = await deviceWith([mara, booked]);
  await (await device.restart()).write((writing) => writing.clear());
  assert.deepEqual(await device.everything(), []);
});
