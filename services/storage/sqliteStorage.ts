import { createQueue } from "@/utils/queue";
import { untilItWorks } from "@/utils/retryable";

import {
  NewerFormatError,
  type RecordStorage,
  STORAGE_FORMAT,
  type Transaction,
} from "./recordStorage";

type Parameters = (string | number)[];

/** The part of expo-sqlite's database that is used, so that tests can hand in another SQLite. */
export interface SqliteDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: Parameters): Promise<unknown>;
  getAllAsync<Result>(sql: string, parameters: Parameters): Promise<Result[]>;
}

const SCHEMA = `
  CREATE TABLE records (id TEXT PRIMARY KEY, body TEXT NOT NULL, changed INTEGER NOT NULL);
  CREATE INDEX records_changed ON records (id) WHERE changed;
  PRAGMA user_version = ${STORAGE_FORMAT};`;

/** An id may hold NUL or half an emoji, which survive the trip into SQLite only when escaped. */
const keyOf = (id: string): string => JSON.stringify(id);

async function atomically<Result>(
  database: SqliteDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  await database.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await database.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one to report.
    await database.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function prepare(database: SqliteDatabase): Promise<SqliteDatabase> {
  const [stored] = await database.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const format = stored?.user_version ?? 0;
  if (format > STORAGE_FORMAT) throw new NewerFormatError();
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
  if (format === 0) await atomically(database, () => database.execAsync(SCHEMA));
  return database;
}

// Rows go in as one JSON parameter: a statement a row is several times as slow.
function transactionOn(database: SqliteDatabase): Transaction {
  return {
    async read(ids) {
      const rows = await database.getAllAsync<{ id: string; body: string; changed: number }>(
        "SELECT id, body, changed FROM records WHERE id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(ids.map(keyOf))],
      );
      return rows.map((row) => ({ ...row, id: JSON.parse(row.id), changed: row.changed === 1 }));
    },
    clear: () => database.execAsync("DELETE FROM records"),
    async write(rows) {
      await database.runAsync(
        `INSERT OR REPLACE INTO records (id, body, changed)
         SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
        [JSON.stringify(rows.map(({ id, body, changed }) => [keyOf(id), body, changed]))],
      );
    },
  };
}

export function createSqliteStorage(open: () => Promise<SqliteDatabase>): RecordStorage {
  const connect = untilItWorks(async () => prepare(await open()));
  // The connection is shared, so a statement outside the queue would join another's transaction.
  const inTurn = createQueue();
  return {
    readBodies: () =>
      inTurn(async () => {
        const database = await connect();
        const rows = await database.getAllAsync<{ body: string }>("SELECT body FROM records", []);
        return rows.map(({ body }) => body);
      }),
    transact: (work) =>
      inTurn(async () => {
        const database = await connect();
        return atomically(database, () => work(transactionOn(database)));
      }),
  };
}
