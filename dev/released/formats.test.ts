// What version 1.0.0 stored. Users have such data, so it is never edited to suit new code.
import "fake-indexeddb/auto";

import assert from "node:assert/strict";
import { createHash, createHmac } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { openDB } from "idb";
import { runner as migrate } from "node-pg-migrate";
import { escapeLiteral } from "pg";
import { pino } from "pino";

import { planRestore } from "@/domain/importing/restore";
import { openSource } from "@/domain/importing/source";
import { balanceOf } from "@/domain/payments/balance";
import { bringBackValue, earlierVersionsOf } from "@/domain/sync/earlierVersions";
import { createApp } from "@/server/createApp";
import { openPostgresStore } from "@/server/postgres/postgresStore";
import { createIndexedDbStorage } from "@/services/storage/indexedDbStorage";
import { createSqliteStorage } from "@/services/storage/sqliteStorage";
import { restoreBackup } from "@/store/restoreBackup";
import { readLink } from "@/store/sync/link";
import { migrateEarlierVersions } from "@/store/sync/migrateEarlierVersions";

import { deviceWith } from "../testing/device";
import { clientOf, listen } from "../testing/http";
import { fileOf } from "../testing/importing";
import { createTestDatabase, runSql } from "../testing/postgres";
import { NOW } from "../testing/records";
import { openSqlite } from "../testing/sqlite";

const backup = readFileSync("dev/released/backup1.json", "utf8");
const { records } = JSON.parse(backup);
const link = { id: "link", email: "studio@example.com", since: NOW, seen: NOW };
const isUnsent = ({ id }) => id === "refund";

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
  const device = await deviceWith();
  const plan = await planRestore((await openSource(fileOf(backup))).records, [], Date.parse(NOW));
  await restoreBackup(device, plan.arriving, []);
  await assertWhole(device);
});

test("a phone's database of format 1 opens whole", async () => {
  const database = await openSqlite();
  await database.execAsync(`
    CREATE TABLE records (id TEXT PRIMARY KEY, body TEXT NOT NULL, changed INTEGER NOT NULL, ownEdit TEXT);
    CREATE TABLE memos (key TEXT PRIMARY KEY, value TEXT);
    CREATE INDEX records_changed ON records (id) WHERE changed;
    INSERT INTO memos VALUES ('link', '${JSON.stringify(link)}');
    PRAGMA user_version = 1`);
  for (const record of records) {
    await database.runAsync("INSERT INTO records VALUES (?, ?, ?, ?)", [
      JSON.stringify(record.id),
      JSON.stringify(record),
      ...(isUnsent(record) ? [1, "unsent"] : [0, null]),
    ]);
  }
  await assertOpens(createSqliteStorage(async () => database));
});

test("a browser's database of format 1 opens whole", async () => {
  const database = await openDB("released", 1, {
    upgrade(created) {
      const bodies = records.map((record) => JSON.stringify(record));
      created.createObjectStore("labels", { keyPath: "pack", autoIncrement: true }).put({
        characters: bodies.join("").length,
        ids: records.map(({ id }) => id),
        changed: records.map(isUnsent),
        ownEdits: records.map((record) => (isUnsent(record) ? "unsent" : null)),
      });
      created.createObjectStore("packs").put(bodies, 1);
      created.createObjectStore("memos").put(link, "link");
    },
  });
  database.close();
  await assertOpens(
    createIndexedDbStorage("released", { postMessage() {}, addEventListener() {} }),
  );
});

test("a server's database at migration 0001 serves a signed-in device everything", async (context) => {
  const [{ url, drop }, time, dir] = [
    await createTestDatabase(),
    Date.parse(NOW),
    "server/migrations",
  ];
  const log = pino({ enabled: false });
  await migrate({
    databaseUrl: url,
    dir,
    direction: "up",
    count: 1,
    migrationsTable: "migrations",
    log() {},
  });
  const rows = records.map(
    (record) =>
      `(1, ${time}, ${record.id === "purged"}, '1"${record.id}"', ${escapeLiteral(JSON.stringify(record))})`,
  );
  await runSql(
    url,
    `INSERT INTO accounts (email, head) VALUES ('${link.email}', ${time});
     INSERT INTO sessions VALUES ('${createHash("sha256").update("token").digest("hex")}', 1, 0, ${time});
     INSERT INTO codes VALUES ('${link.email}', '${createHmac("sha256", "secret").update(`${link.email}\n123456`).digest("hex")}', 0, ${time + 1});
     INSERT INTO records (account_id, stamp, purged, key, body) VALUES ${rows}`,
  );

  const store = await openPostgresStore(url, dir, log);
  const server = await listen(createApp({ store, clock: () => time, secret: "secret", log }));
  context.after(async () => {
    server.close();
    await store.close();
    await drop();
  });
  const { call, sync } = clientOf(server.url, new Map());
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
