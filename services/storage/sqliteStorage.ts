import { parseJson } from "@/utils/json";
import { createQueue } from "@/utils/queue";
import { untilItWorks } from "@/utils/retryable";

import {
  NewerFormatError,
  type RecordStorage,
  type Row,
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
  CREATE TABLE records (id TEXT PRIMARY KEY, body TEXT NOT NULL, changed INTEGER NOT NULL, ownEdit TEXT);
  CREATE TABLE memos (key TEXT PRIMARY KEY, value TEXT);
  CREATE INDEX records_changed ON records (id) WHERE changed;
  PRAGMA user_version = ${STORAGE_FORMAT};`;

/** Android backs up nothing of an app whose files pass 25 MB, and SQLite never shrinks its log unasked. */
const MOST_LOG_BYTES = 4_000_000;
/** A transaction that is handed this much text may outgrow that. */
const BULK_LENGTH = 1_000_000;

const LISTED = "(SELECT listed.value FROM json_each(?) AS listed)";
const STARTS_WITH = "key >= ? AND key < ? || char(1114111)";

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
  await database.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA journal_size_limit = ${MOST_LOG_BYTES}`,
  );
  if (format === 0) await atomically(database, () => database.execAsync(SCHEMA));
  return database;
}

const NEXT_RUN = "SELECT rowid, body FROM records WHERE rowid > ? ORDER BY rowid LIMIT 2000";

/** Bodies come out a run at a time, as lines of one text, which is faster than a result row each. */
async function readBodies(database: SqliteDatabase): Promise<string[]> {
  const bodies: string[] = [];
  for (let after = 0; ;) {
    const [run] = await database.getAllAsync<{ text: string; count: number; last: number }>(
      `SELECT group_concat(body, char(10)) AS text, count(*) AS count, max(rowid) AS last FROM (${NEXT_RUN})`,
      [after],
    );
    if (!run?.count) return bodies;
    const lines = run.text.split("\n");
    // Only a garbled row can hold a line break or NUL, and it must not take its neighbours along.
    if (lines.length === run.count) bodies.push(...lines);
    else
      for (const { body } of await database.getAllAsync<Row>(NEXT_RUN, [after])) bodies.push(body);
    after = run.last;
  }
}

/** What a transaction leaves to be tidied. */
interface Footprint {
  cleared: boolean;
  length: number;
}

// Rows go in as one JSON parameter: a statement a row is several times as slow.
function transactionOn(database: SqliteDatabase, footprint: Footprint): Transaction {
  async function run(sql: string, list: unknown[]): Promise<void> {
    const text = JSON.stringify(list);
    footprint.length += text.length;
    await database.runAsync(sql, [text]);
  }
  return {
    async read(ids) {
      const rows = await database.getAllAsync<Row>(`SELECT * FROM records WHERE id IN ${LISTED}`, [
        JSON.stringify(ids.map(keyOf)),
      ]);
      return rows.map((row) => ({ ...row, id: JSON.parse(row.id), changed: Boolean(row.changed) }));
    },
    write: (rows) =>
      run(
        `INSERT OR REPLACE INTO records (id, body, changed, ownEdit)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
        rows.map(({ id, body, changed, ownEdit }) => [keyOf(id), body, changed, ownEdit]),
      ),
    drop: (ids) => run(`DELETE FROM records WHERE id IN ${LISTED}`, ids.map(keyOf)),
    async clear() {
      footprint.cleared = true;
      await database.execAsync("DELETE FROM records; DELETE FROM memos");
    },
    async changedIds() {
      const [all] = await database.getAllAsync<{ ids: string | null }>(
        "SELECT group_concat(id) AS ids FROM records WHERE changed",
        [],
      );
      return JSON.parse(`[${all?.ids ?? ""}]`);
    },
    async flagAll() {
      footprint.length = Infinity;
      await database.execAsync("UPDATE records SET changed = 1 WHERE NOT changed");
    },
    async readMetadata(prefix) {
      const rows = await database.getAllAsync<{ value: string }>(
        `SELECT value FROM memos WHERE ${STARTS_WITH}`,
        [prefix, prefix],
      );
      return rows.map(({ value }) => parseJson(value));
    },
    async dropMetadata(prefix) {
      await database.runAsync(`DELETE FROM memos WHERE ${STARTS_WITH}`, [prefix, prefix]);
    },
    async writeMetadata(metadata) {
      await run(`DELETE FROM memos WHERE key IN ${LISTED}`, Object.keys(metadata));
      await run(
        "INSERT INTO memos SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE value ->> 1 NOT NULL",
        Object.entries(metadata).map(([key, value]) => [key, JSON.stringify(value)]),
      );
    },
  };
}

/** Deleted rows stay readable in free pages and in the log, and so in the phone's own backups. */
async function removeTraces(database: SqliteDatabase): Promise<void> {
  // The rows are gone already, so a failure here must not be reported as a failed delete.
  await database.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)").catch(() => undefined);
}

export function createSqliteStorage(open: () => Promise<SqliteDatabase>): RecordStorage {
  const connect = untilItWorks(async () => prepare(await open()));
  // The connection is shared, so a statement outside the queue would join another's transaction.
  const inTurn = createQueue();
  /** The size limit acts only at a later write. Nobody waits for this, and a failure loses nothing. */
  function trimLogNext(database: SqliteDatabase): void {
    inTurn(() => database.execAsync("PRAGMA wal_checkpoint(TRUNCATE)")).catch(() => undefined);
  }
  return {
    readBodies: () =>
      inTurn(async () => {
        const database = await connect();
        trimLogNext(database);
        return readBodies(database);
      }),
    transact: (work) =>
      inTurn(async () => {
        const database = await connect();
        const footprint = { cleared: false, length: 0 };
        try {
          const result = await atomically(database, () => work(transactionOn(database, footprint)));
          if (footprint.cleared) await removeTraces(database);
          return result;
        } finally {
          if (footprint.length > BULK_LENGTH) trimLogNext(database);
        }
      }),
  };
}
