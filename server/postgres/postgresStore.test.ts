import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";

import { runner as migrate } from "node-pg-migrate";
import { pino } from "pino";

import { listen } from "@/dev/testing/http";
import { createTestDatabase, runSql } from "@/dev/testing/postgres";
import { record } from "@/dev/testing/records";
import { tombstoneOf } from "@/domain/sync/deletes";

import { createApp } from "../createApp";
import { exchange } from "../exchange";
import { openPostgresStore } from "./postgresStore";

const MIGRATIONS = "server/migrations";
const log = pino({ enabled: false });

let database, store;

beforeEach(async () => void (database = await createTestDatabase()));
afterEach(async () => {
  await store.close();
  await database.drop();
});

test("a database of version 1.0 keeps its records and tokens, and learns each account's size", async () => {
  await migrate({
    databaseUrl: database.url,
    dir: MIGRATIONS,
    direction: "up",
    count: 1,
    migrationsTable: "migrations",
    log: () => undefined,
  });
  const records = [
    record("note", { title: "Åre" }),
    record("note", { title: "Gone", deleted: true }),
    tombstoneOf(record("note")),
  ];
  const [live, deleted, purged] = records.map((each) => JSON.stringify(each));
  await runSql(
    database.url,
    `INSERT INTO accounts (email, head) VALUES ('a@example.com', 3), ('empty@example.com', 0);
     INSERT INTO sessions VALUES ('hash', 1, 3, 0);
     INSERT INTO records (account_id, stamp, deleted_at, purged, body, key)
     SELECT 1, *, '1' || (body::json -> 'id')::text
     FROM (VALUES (1, NULL, false, '${live}'), (2, 2, false, '${deleted}'), (3, NULL, true, '${purged}'))
       AS old (stamp, deleted_at, purged, body)`,
  );

  store = await openPostgresStore(database.url, MIGRATIONS, log);
  const reply = await exchange(store, await store.findSession("hash"), '{"changes":[]}', 4);
  assert.deepEqual(JSON.parse(reply).changes, records);
  assert.deepEqual((await store.read("1", [])).size, {
    live: Buffer.byteLength(live),
    total: Buffer.byteLength(live + deleted + purged),
  });
  assert.deepEqual((await store.read("2", [])).size, { live: 0, total: 0 });
});

test("a server whose database has become read-only is not healthy", async (context) => {
  store = await openPostgresStore(database.url, MIGRATIONS, log);
  const { url, close } = await listen(createApp({ store, log, clock: Date.now, secret: "secret" }));
  context.after(close);
  const name = new URL(database.url).pathname.slice(1);
  await runSql(database.url, `ALTER DATABASE ${name} SET default_transaction_read_only = on`);
  assert.equal(await store.findSession("it can still be read"), undefined);
  assert.equal((await fetch(`${url}/health`)).status, 503);
});
