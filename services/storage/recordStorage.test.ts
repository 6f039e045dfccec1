import "fake-indexeddb/auto";

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, test } from "node:test";

import { openDB } from "idb";

import { recordStorageInMemory } from "@/dev/memoryStorage";
import { openSqlite } from "@/dev/testing/sqlite";

import { createIndexedDbStorage } from "./indexedDbStorage";
import { NewerFormatError, STORAGE_FORMAT } from "./recordStorage";
import { createSqliteStorage } from "./sqliteStorage";

const noOtherTabs = { postMessage() {} };
const row = (id, changed = true) => ({
  id,
  body: JSON.stringify({ id }),
  changed,
  ownEdit: changed ? "unsent" : null,
});

for (const [name, create] of Object.entries({
  SQLite: () => createSqliteStorage(openSqlite),
  "The stand-in in memory": recordStorageInMemory,
  IndexedDB: () => createIndexedDbStorage(randomUUID(), noOtherTabs),
})) {
  describe(name, () => {
    test("rows come back as they were written, whatever their ids hold", async () => {
      const storage = create();
      const rows = [
        row("plain"),
        row("'; DROP TABLE records; --", false),
        row("nul\0"),
        row("half \ud83d"),
        row("007"),
      ];
      await storage.transact((transaction) => transaction.write(rows));
      for (const written of rows) {
        assert.deepEqual(
          await storage.transact((transaction) => transaction.read([written.id, "absent"])),
          [written],
        );
      }
    });

    test("thousands of bodies are all read, also beside garbled ones", async () => {
      const storage = create();
      const rows = Array.from({ length: 4500 }, (_, id) => row(String(id)));
      rows[2100].body = "two\nlines";
      await storage.transact((transaction) => transaction.write(rows));
      assert.deepEqual(
        await storage.readBodies(),
        rows.map(({ body }) => body),
      );
    });

    test("rows are flagged, dropped and cleared", () =>
      create().transact(async (transaction) => {
        await transaction.write([row("a"), row("b", false), row("c", false)]);
        assert.deepEqual(await transaction.changedIds(), ["a"]);
        await transaction.flagAll();
        await transaction.drop(["c"]);
        assert.deepEqual(await transaction.changedIds(), ["a", "b"]);
        await transaction.clear();
        assert.deepEqual([await transaction.changedIds(), await transaction.read(["a"])], [[], []]);
      }));

    test("metadata is found by the start of its key", () =>
      create().transact(async (transaction) => {
        await transaction.writeMetadata({
          "version 1": { number: 1 },
          "version 2": { number: 2 },
          link: {},
        });
        await transaction.writeMetadata({ "version 1": undefined, "version 2": { number: 3 } });
        assert.deepEqual(await transaction.readMetadata("version "), [{ number: 3 }]);
        await transaction.clear();
        assert.deepEqual(await transaction.readMetadata("link"), []);
      }));

    test("a failed transaction stores nothing, and takes no other with it", async () => {
      const storage = create();
      const failing = storage.transact(async (transaction) => {
        await transaction.write([row("lost")]);
        throw new Error("Full");
      });
      const other = storage.transact((transaction) => transaction.write([row("kept")]));
      await assert.rejects(failing, /Full/);
      await other;
      assert.deepEqual(await storage.readBodies(), [row("kept").body]);
    });
  });
}

test("3 MB of notes are all there when the SQLite file is opened again", async (context) => {
  const folder = mkdtempSync(join(tmpdir(), "shutterday-"));
  context.after(() => rmSync(folder, { recursive: true }));
  const rows = Array.from({ length: 30 }, (_, id) => ({
    ...row(String(id)),
    body: JSON.stringify("åb📷\n".repeat(20_000)),
  }));
  const first = await openSqlite(join(folder, "records.db"));
  await createSqliteStorage(async () => first).transact((transaction) => transaction.write(rows));
  first.close();
  const bodies = await createSqliteStorage(() =>
    openSqlite(join(folder, "records.db")),
  ).readBodies();
  assert.deepEqual(
    bodies,
    rows.map(({ body }) => body),
  );
});

test("clearing leaves nothing to read in SQLite's files", async (context) => {
  const folder = mkdtempSync(join(tmpdir(), "shutterday-"));
  context.after(() => rmSync(folder, { recursive: true }));
  const database = await openSqlite(join(folder, "records.db"));
  const storage = createSqliteStorage(async () => database);
  const rows = Array.from({ length: 500 }, (_, number) => row(`Mara Lind ${number}`));
  await storage.transact((transaction) => transaction.write(rows));
  await storage.transact((transaction) => transaction.clear());
  const telling = ["records.db", "records.db-wal"].filter((name) =>
    readFileSync(join(folder, name)).includes("Mara Lind"),
  );
  database.close();
  assert.deepEqual(telling, []);
});

test("SQLite's log is trimmed after a large write, at launch, and as small writes go on", async (context) => {
  const folder = mkdtempSync(join(tmpdir(), "shutterday-"));
  const database = await openSqlite(join(folder, "records.db"));
  context.after(() => {
    database.close();
    rmSync(folder, { recursive: true });
  });
  const storage = createSqliteStorage(async () => database);
  const logSize = () => storage.transact(async () => statSync(join(folder, "records.db-wal")).size);
  const body = JSON.stringify("a".repeat(2000));
  const rows = Array.from({ length: 3000 }, (_, id) => ({ ...row(String(id), false), body }));
  await storage.transact((transaction) => transaction.write(rows));
  assert.equal(await logSize(), 0);
  await storage.transact((transaction) => transaction.flagAll());
  assert.equal(await logSize(), 0);

  for (const goOn of [
    () => storage.readBodies(),
    () => storage.transact((transaction) => transaction.write([row("small")])),
  ]) {
    await database.execAsync("UPDATE records SET changed = NOT changed");
    assert.ok((await logSize()) > 6e6);
    await goOn();
    assert.ok((await logSize()) <= 4e6);
  }
  assert.equal((await storage.readBodies()).length, 3001);
});

test("a database of a newer format is refused", async () => {
  const sqlite = await openSqlite();
  await sqlite.execAsync(`PRAGMA user_version = ${STORAGE_FORMAT + 1}`);
  await assert.rejects(createSqliteStorage(async () => sqlite).readBodies(), NewerFormatError);
  (await openDB("newer", STORAGE_FORMAT + 1)).close();
  await assert.rejects(createIndexedDbStorage("newer", noOtherTabs).readBodies(), NewerFormatError);
});
