// What version 1.0.0 stored. Users have such data, so it is never edited to suit new code.
import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { balanceOf } from "@/domain/payments/balance";
import { bringBackValue, earlierVersionsOf } from "@/domain/sync/earlierVersions";
import { readLink } from "@/store/sync/link";
import { migrateEarlierVersions } from "@/store/sync/migrateEarlierVersions";

import { deviceWith } from "../testing/device";
import { NOW } from "../testing/records";
import {
  browserOfFormat1,
  link,
  phoneOfFormat1,
  restoredFrom,
  serverAtMigration,
} from "../testing/releasedStores";

const backup = readFileSync("dev/released/backup1.json", "utf8");
const { records } = JSON.parse(backup);

async function assertWhole(device) {
  assert.deepEqual(new Set(await device.everything()), new Set(records));
  const { studio, settings } = device.state.getState();
  for (const { kind, id, deleted } of records) assert.equal(!studio[kind].get(id), deleted, id);
  assert.equal(studio.trash.get("binned").name, "Eva Berg");
  assert.equal(balanceOf(studio, studio.shoot.get("evening")).remaining, 60_025);
  assert.deepEqual([settings.currency, settings.home.name], ["€", "Stockholm"]);
}

async function assertOpens(storage) {
  await assertWhole(await deviceWith([], { storage }));
  assert.deepEqual(await storage.transact(readLink), link);
  assert.deepEqual(await storage.transact(({ changedIds }) => changedIds()), ["refund"]);
}

test("a backup of format 1 is restored whole", async () => {
  await assertWhole(await restoredFrom(backup));
});

test("a phone's database of format 1 opens whole", async () => {
  await assertOpens(await phoneOfFormat1(records));
});

test("a browser's database of format 1 opens whole", async () => {
  await assertOpens(await browserOfFormat1(records));
});

test("a server's database at migration 0001 serves a signed-in device everything", async (context) => {
  const codeHash = createHmac("sha256", "secret").update(`${link.email}\n123456`).digest("hex");
  const liveCode = `INSERT INTO codes VALUES ('${link.email}', '${codeHash}', 0, ${Date.parse(NOW) + 1})`;
  const { call, sync } = await serverAtMigration(context, 1, records, liveCode);
  const { changes } = await sync("token");
  await assertWhole(await deviceWith(changes));
  const { token } = await call("/auth/verify", { email: link.email, code: "123456" });
  assert.deepEqual((await sync(token)).changes, changes);
});

test("an earlier version that 1.0 kept can still be brought back", async () => {
  const device = await deviceWith(records);
  const record = { ...device.studio().shoot.get("evening"), location: "The old pier" };
  await device.services.storage.transact(({ writeMetadata }) =>
    writeMetadata({ [`version ["evening","${record.updatedAt}"]`]: { record, replacedAt: NOW } }),
  );
  await migrateEarlierVersions(device);
  await device.apply(bringBackValue(earlierVersionsOf(device.studio(), "evening")[0]));
  assert.equal(device.studio().shoot.get("evening").location, "The old pier");
});
