import type { Pool } from "pg";

import { BETWEEN_RECORDS } from "@/domain/sync/message";
import { SYNC_LIMITS } from "@/domain/sync/protocol";

import {
  type AccountStore,
  type Page,
  type PageRequest,
  type Size,
  type Snapshot,
  SNAPSHOT_BYTES,
} from "../store";
import { inTransaction, queryOn } from "./database";
import { announce } from "./news";

const keyOf = (accountId: string, id: string): string => accountId + JSON.stringify(id);
const idOf = (accountId: string, key: string): string => JSON.parse(key.slice(accountId.length));

/** JSON holds no raw line break, so a column travels as lines, with nothing to escape. */
const lines = <Item>(
  items: Item[],
  cell: (item: Item) => string | number | boolean | null,
): string => items.map(cell).join("\n");
const column = (position: number, type: string): string =>
  `string_to_table($${position}, E'\\n', '')::${type}`;

/** One statement, so that the head and the records are of the same moment. */
const snapshotOf = (records: string): string => `
  SELECT head::float8, live_bytes::float8 AS live, total_bytes::float8 AS total,
    key, stamp::float8 AS cursor,
    CASE WHEN sum(octet_length(body)) OVER so_far - octet_length(body) < ${SNAPSHOT_BYTES}
      THEN body END AS body
  FROM accounts LEFT JOIN (${records}) AS held ON true WHERE accounts.id = $1
  WINDOW so_far AS (ORDER BY place ROWS UNBOUNDED PRECEDING)`;

type SnapshotRow = Size & { head: number; key: string; cursor: number; body: string | null };

// One look-up a key, whatever the planner believes of a table that is just filling up.
const READ = snapshotOf(`
  SELECT found.*, place FROM string_to_table($2, E'\\n') WITH ORDINALITY AS wanted (key, place),
  LATERAL (SELECT * FROM records WHERE key = wanted.key LIMIT 1) AS found`);

const READ_DELETED = snapshotOf(`
  SELECT *, stamp AS place FROM records WHERE account_id = $1 AND deleted_at < $2
  LIMIT ${SYNC_LIMITS.records}`);

// Every part hangs on "moved", which takes the lock.
const writeWith = (onConflict: string): string => `
  WITH moved AS (
    UPDATE accounts SET head = $3, live_bytes = $13, total_bytes = $14
    WHERE id = $1 AND head = $2 RETURNING head),
  stored AS (
    INSERT INTO records (account_id, key, body, stamp, deleted_at, owning_shoot, purged)
    SELECT $1, ${column(4, "text")}, ${column(5, "text")}, ${column(6, "bigint")},
      ${column(7, "bigint")}, ${column(8, "text")}, ${column(9, "boolean")}
    FROM moved ${onConflict}),
  marked AS (
    UPDATE sessions SET mark = CASE WHEN $10 THEN least(mark, 0) - 1 ELSE head END FROM moved
    WHERE account_id = $1 AND ($10 OR token_hash = $11 AND mark >= $12))
  SELECT ${announce("$1")} FROM moved`;

const ADD = writeWith("");
const ADD_OR_REPLACE = writeWith(`
  ON CONFLICT (key) DO UPDATE SET (body, stamp, deleted_at, owning_shoot, purged) =
    (excluded.body, excluded.stamp, excluded.deleted_at, excluded.owning_shoot, excluded.purged)`);

type Batch = Pick<Page, "nextCursor"> & { bodies: string };

const NEXT_STAMP = `
  SELECT stamp FROM records WHERE account_id = $1 AND stamp > page.last AND stamp <= $3
  ORDER BY stamp LIMIT 1`;

// Walks from batch to batch. Asked for a whole page in order, the planner would sort all the rest
// of an account that it believes to be small.
const pageOf = (bodies: string): string => `
  WITH RECURSIVE page (last, bodies, count, bytes) AS (
    SELECT $2::bigint, NULL::text, 0::bigint, 0::bigint
    UNION ALL
    SELECT next.stamp, batch.bodies, page.count + batch.count, page.bytes + batch.bytes
    FROM page, LATERAL (${NEXT_STAMP}) AS next, LATERAL (
      SELECT ${bodies} AS bodies, count(*), sum(octet_length(body)) AS bytes
      FROM records WHERE account_id = $1 AND stamp = next.stamp) AS batch
    WHERE page.count < $4 AND page.bytes < $5)
  SELECT bodies, (SELECT last::float8 FROM (${NEXT_STAMP}) AS next) AS "nextCursor"
  FROM page WHERE count > 0 ORDER BY last`;

const READ_PAGE = pageOf(`string_agg(body, '${BETWEEN_RECORDS}')`);
const MEASURE_PAGE = pageOf("''");

const OWNED_BY_TOMBSTONE = "owner.key = owned.owning_shoot AND owner.purged";

// Only a live record has an owner.
const DROP_OWNED = `
  WITH dropped AS (
    DELETE FROM records owned USING records owner
    WHERE owned.account_id = $1 AND ${OWNED_BY_TOMBSTONE} RETURNING octet_length(owned.body) AS bytes)
  UPDATE accounts SET live_bytes = live_bytes - freed, total_bytes = total_bytes - freed
  FROM (SELECT coalesce(sum(bytes), 0) AS freed FROM dropped) AS sums WHERE id = $1`;

export function accountQueries(pool: Pool): AccountStore {
  async function readSnapshot(
    text: string,
    accountId: string,
    wanted: string | number,
  ): Promise<Snapshot | undefined> {
    const rows = await queryOn(pool)<SnapshotRow>(text, accountId, wanted);
    if (!rows[0]) return undefined;
    const { head, live, total } = rows[0];
    const found = rows[0].key ? rows : [];
    const records = found.map(({ key, cursor, body }) => ({
      id: idOf(accountId, key),
      cursor,
      body,
    }));
    return { head, size: { live, total }, records };
  }

  async function readPage(text: string, accountId: string, request: PageRequest): Promise<Page> {
    const values = [accountId, request.since, request.head, request.records, request.bytes];
    const batches = await queryOn(pool)<Batch>(text, ...values);
    return {
      bodies: batches.map(({ bodies }) => bodies),
      nextCursor: batches.at(-1)?.nextCursor ?? null,
    };
  }

  return {
    read: (accountId, ids) =>
      readSnapshot(
        READ,
        accountId,
        lines(ids, (id) => keyOf(accountId, id)),
      ),
    readDeletedBefore: (accountId, time) => readSnapshot(READ_DELETED, accountId, time),

    async write(
      accountId,
      { headBefore, head, records, size, allNew, resetsDevices = false, pushedBy },
    ) {
      const moved = await queryOn(pool)(
        allNew ? ADD : ADD_OR_REPLACE,
        accountId,
        headBefore,
        head,
        lines(records, ({ id }) => keyOf(accountId, id)),
        lines(records, ({ body }) => body),
        lines(records, ({ cursor }) => cursor),
        lines(records, ({ deletedAt }) => deletedAt),
        lines(records, ({ ownerId }) => ownerId && keyOf(accountId, ownerId)),
        lines(records, ({ purged }) => purged),
        resetsDevices,
        pushedBy?.tokenHash,
        pushedBy?.issuedCursor,
        size.live,
        size.total,
      );
      return moved.length > 0;
    },

    readPage: (accountId, request) => readPage(READ_PAGE, accountId, request),
    endOfPage: async (accountId, request) =>
      (await readPage(MEASURE_PAGE, accountId, request)).nextCursor,

    async accountsToPurge(deletedBefore) {
      const rows = await queryOn(pool)<{ account_id: string }>(
        `SELECT account_id FROM records WHERE deleted_at < $1
         UNION SELECT owned.account_id FROM records owned, records owner WHERE ${OWNED_BY_TOMBSTONE}`,
        deletedBefore,
      );
      return rows.map((row) => row.account_id);
    },

    dropWhatTombstonesOwn: (accountId) =>
      inTransaction(pool, async (query) => {
        await query(
          `UPDATE accounts SET head = head + 1 WHERE id = $1 RETURNING ${announce("id")}`,
          accountId,
        );
        await query(DROP_OWNED, accountId);
      }),

    deleteAccount: (accountId) =>
      inTransaction(pool, async (query) => {
        await query(`DELETE FROM accounts WHERE id = $1 RETURNING ${announce("id")}`, accountId);
        await query("DELETE FROM records WHERE account_id = $1", accountId);
      }),
  };
}
