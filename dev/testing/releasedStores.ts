// Lays records out as released versions stored them, so that today's code can open them.
import "fake-indexeddb/auto";

import { createHash, randomUUID } from "node:crypto";

import { openDB } from "idb";
import { runner as migrate } from "node-pg-migrate";
import { escapeLiteral } from "pg";
import { pino } from "pino";

import { planRestore } from "@/domain/importing/restore";
import { openSource } from "@/domain/importing/source";
import { createApp } from "@/server/createApp";
import { openPostgresStore } from "@/server/postgres/postgresStore";
import { createIndexedDbStorage } from "@/services/storage/indexedDbStorage";
import { createSqliteStorage } from "@/services/storage/sqliteStorage";
import { restoreBackup } from "@/store/restoreBackup";

import { deviceWith } from "./device";
import { clientOf, listen } from "./http";
import { fileOf } from "./importing";
import { createTestDatabase, runSql } from "./postgres";
import { NOW } from "./records";
import { openSqlite } from "./sqlite";

export const link = { id: "link", email: "studio@example.com", since: NOW, seen: NOW };
const isUnsent = ({ id }) => id === "refund";

export async function restoredFrom(backup) {
  const device = await deviceWith();
  const plan = await planRestore((await openSource(fileOf(backup))).records, [], Date.parse(NOW));
  await restoreBackup(device, plan.arriving, []);
  return device;
}

export async function phoneOfFormat1(records) {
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
  return createSqliteStorage(async () => database);
}

export async function browserOfFormat1(records) {
  const name = randomUUID();
  const database = await openDB(name, 1, {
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
  return createIndexedDbStorage(name, { postMessage() {}, addEventListener() {} });
}

/** Today's server, on a database that was filled after `count` migrations. "token" is signed in. */
export async function serverAtMigration(context, count, records, moreSql) {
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
    count,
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
     INSERT INTO records (account_id, stamp, purged, key, body) VALUES ${rows};
     ${moreSql}`,
  );

  const store = await openPostgresStore(url, dir, log);
  const server = await listen(createApp({ store, clock: () => time, secret: "secret", log }));
  context.after(async () => {
    server.close();
    await store.close();
    await drop();
  });
  return clientOf(server.url, new Map());
}
