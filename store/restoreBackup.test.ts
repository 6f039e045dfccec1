import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { sampleStudio } from "@/dev/sampleStudio";
import { anyStudio } from "@/dev/testing/arbitraries";
import { deviceWith } from "@/dev/testing/device";
import { fileOf } from "@/dev/testing/importing";
import { client, NOW, payment, record, SEEDED, shoot, TODAY } from "@/dev/testing/records";
import { deleteClient } from "@/domain/clients/clientEdits";
import { remove, update } from "@/domain/edits";
import { planRestore } from "@/domain/importing/restore";
import { openSource } from "@/domain/importing/source";
import { paymentsIn } from "@/domain/statistics/cash";
import { tombstoneOf } from "@/domain/sync/deletes";
import { bringBackValue, earlierVersionsOf } from "@/domain/sync/earlierVersions";
import { writeBackup } from "@/domain/transfer/backup";
import { recentlyDeleted, restoreDeleted } from "@/domain/trash";

import { purgeDevice } from "./purge";
import { restoreBackup } from "./restoreBackup";

const names = (device) =>
  device
    .studio()
    .client.rows()
    .map(({ name }) => name)
    .sort();

test("export, delete all and restore gives back the same records", async () => {
  const unknown = fc
    .tuple(fc.string({ unit: "binary" }), fc.jsonValue())
    .map(([text, more]) => record("drone", { text, more }));
  await fc.assert(
    fc.asyncProperty(anyStudio, unknown, async (records, other) => {
      const device = await deviceWith([...sampleStudio(TODAY), ...records, other]);
      const before = await device.everything();
      const file = fileOf((await writeBackup(before, NOW)).join(""));
      await device.write((writing) => writing.clear());
      const plan = await planRestore(
        (await openSource(file)).records,
        await device.everything(),
        Date.parse(NOW),
      );
      await restoreBackup(device, plan.arriving, []);
      assert.deepEqual(await device.everything(), before);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test("what was deleted or changed since a backup returns only when asked for", async () => {
  const [gone, renamed, same] = ["Gone", "Old name", "Same"].map((name) => client(name));
  const device = await deviceWith([gone, renamed, same]);
  await device.apply(() => [remove(gone), update(renamed, { name: "New name" })]);
  const plan = await planRestore(
    [gone, renamed, same, client("Added"), { id: 5 }],
    await device.everything(),
    Date.parse(NOW),
  );
  assert.deepEqual(
    [plan.added.length, plan.same, plan.outdated.length, plan.leftOut.length],
    [1, 1, 2, 1],
  );
  await restoreBackup(device, plan.arriving, []);
  assert.deepEqual(names(device), ["Added", "New name", "Same"]);
  await restoreBackup(device, plan.arriving, plan.outdated);
  assert.deepEqual(names(device), ["Added", "Gone", "Old name", "Same"]);
});

test("a restore that fails part-way stores nothing", async () => {
  const device = await deviceWith();
  const many = Array.from({ length: 1500 }, () => client("Many"));
  await assert.rejects(restoreBackup(device, many, [], (share) => assert.equal(share, 0)));
  assert.deepEqual([await device.everything(), names(device)], [[], []]);
});

test("a restored client brings back the shoots deleted with them, and no other", async () => {
  const mara = client("Mara Lind");
  const [earlier, along] = [shoot(mara), shoot(mara)];
  const device = await deviceWith([mara, { ...earlier, deleted: true }, along]);
  await device.apply(deleteClient(mara, { withShoots: true }));
  assert.deepEqual(
    recentlyDeleted(device.studio()).map(({ id }) => id),
    [mara.id, earlier.id],
  );
  await device.apply(restoreDeleted(mara));
  assert.deepEqual(
    device
      .studio()
      .shoot.rows()
      .map(({ id }) => id),
    [along.id],
  );
});

test("a backup from a clock that is still ahead adds what is missing, and replaces nothing unasked", async () => {
  const [mara, eva] = ["Old name", "Eva"].map((name) =>
    client(name, { updatedAt: "2028-06-01T00:00:00.000Z" }),
  );
  const device = await deviceWith([{ ...mara, name: "New name", updatedAt: NOW }]);
  const plan = await planRestore([mara, eva], await device.everything(), Date.parse(NOW));
  await restoreBackup(device, plan.arriving, []);
  assert.deepEqual([names(device), plan.outdated], [["Eva", "New name"], [mara]]);
  assert.equal(device.studio().client.get(eva.id).updatedAt, NOW);
});

test("what a backup with later stamps replaces can be had back", async () => {
  const mara = client("New name");
  const device = await deviceWith([mara]);
  await restoreBackup(device, [{ ...mara, name: "Old name", updatedAt: NOW }], []);
  assert.deepEqual(names(device), ["Old name"]);
  await device.apply(bringBackValue(earlierVersionsOf(device.studio())[0]));
  assert.deepEqual(names(device), ["New name"]);
});

test("a shoot that a backup has purged can be restored with its payments", async () => {
  const booked = shoot(client("Mara Lind"));
  const device = await deviceWith([booked, payment(booked, 200)]);
  await restoreBackup(device, [tombstoneOf({ ...booked, updatedAt: NOW })], []);
  await purgeDevice(device);
  await device.apply(restoreDeleted(recentlyDeleted(device.studio())[0]));
  assert.equal(paymentsIn(device.studio(), {}).length, 1);
});
