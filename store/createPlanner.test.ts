import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, shoot } from "@/dev/testing/records";
import { update } from "@/domain/edits";
import { setSetting } from "@/domain/settings";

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
