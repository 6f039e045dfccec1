import type { Pool } from "pg";

import { BETWEEN_RECORDS } from "@/domain/sync/message";

import type { AccountStore, Page, Snapshot } from "../store";
import { inTransaction, queryOn } from "./database";

const keyOf = (id: string): string => JSON.stringify(id);

/** JSON holds no raw line break, so a column travels as lines, with nothing to escape. */
const lines = <Item>(
  items: Item[],
  cell: (item: Item) => string | number | boolean | null,
): string => items.map(cell).join("\n");
const column = (position: number, type: string): string =>
  `string_to_array($${position} || E'\\n', E'\\n', '')::${type}[]`;

/** One statement, so that the head and the records are of the same moment. */
const snapshotOf = (records: string): string => `
  SELECT head::float8, body, stamp::float8
  FROM accounts LEFT JOIN (${records}) AS held ON true WHERE accounts.id = $1`;

// One look-up an id, whatever the planner believes of an account that is just filling up.
const READ = snapshotOf(`
  SELECT found.* FROM unnest(${column(2, "text")}) AS wanted (id),
  LATERAL (SELECT * FROM records WHERE id = wanted.id AND account_id = $1 LIMIT 1) AS found`);

const READ_DELETED = snapshotOf("SELECT * FROM records WHERE account_id = $1 AND deleted_at < $2");

const INSERT = `
  INSERT INTO records (account_id, id, body, stamp, deleted_at, owning_shoot, purged)
  SELECT $1, id, body, stamp, deleted_at, owning_shoot, purged FROM arriving`;

// Every part hangs on "moved", which takes the lock. New rows are spared the cost of ON CONFLICT.
const WRITE = `
  WITH moved AS (UPDATE accounts SET head = $3 WHERE id = $1 AND head = $2 RETURNING head),
  arriving AS (
    SELECT * FROM moved, unnest(
      ${column(4, "text")}, ${column(5, "text")}, ${column(6, "bigint")}, ${column(7, "bigint")},
      ${column(8, "text")}, ${column(9, "boolean")}, ${column(10, "boolean")}
    ) AS sent (id, body, stamp, deleted_at, owning_shoot, purged, is_new)),
  added AS (${INSERT} WHERE is_new),
  replaced AS (${INSERT} WHERE NOT is_new
    ON CONFLICT (id, account_id) DO UPDATE SET
      (body, stamp, deleted_at, owning_shoot, purged) =
      (excluded.body, excluded.stamp, excluded.deleted_at, excluded.owning_shoot, excluded.purged)),
  marked AS (
    UPDATE sessions SET mark = CASE WHEN $11 THEN least(mark, 0) - 1 ELSE head END FROM moved
    WHERE account_id = $1 AND ($11 OR token_hash = $12 AND mark >= $13))
  SELECT head FROM moved`;

const READ_PAGE = `
  WITH ahead AS (
    SELECT stamp, sum(octet_length(body)) OVER earlier AS bytes_before
    FROM records WHERE account_id = $1 AND stamp > $2 AND stamp <= $3
    WINDOW earlier AS (ORDER BY stamp ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
    ORDER BY stamp LIMIT $4),
  page AS (SELECT max(stamp) AS last FROM ahead WHERE coalesce(bytes_before, 0) < $5)
  SELECT
    (SELECT coalesce(string_agg(body, '${BETWEEN_RECORDS}'), '') FROM records
     WHERE account_id = $1 AND stamp > $2 AND stamp <= last) AS bodies,
    (SELECT last::float8 FROM records
     WHERE account_id = $1 AND stamp > last AND stamp <= $3 ORDER BY stamp LIMIT 1) AS "stoppedAt"
  FROM page`;

const OWNED_BY_PURGED_SHOOT =
  "shoot.account_id = owned.account_id AND shoot.id = owned.owning_shoot AND shoot.purged";

export function accountQueries(pool: Pool): AccountStore {
  async function readSnapshot(text: string, ...values: unknown[]): Promise<Snapshot | undefined> {
    const rows = await queryOn(pool)<{ head: number; body: string; stamp: number }>(
      text,
      ...values,
    );
    return rows[0] && { head: rows[0].head, records: rows[0].body ? rows : [] };
  }

  return {
    read: (accountId, ids) => readSnapshot(READ, accountId, lines(ids, keyOf)),
    readDeletedBefore: (accountId, time) => readSnapshot(READ_DELETED, accountId, time),

    async write(accountId, { headBefore, head, records, forgetMarks = false, told }) {
      const moved = await queryOn(pool)(
        WRITE,
        accountId,
        headBefore,
        head,
        lines(records, ({ id }) => keyOf(id)),
        lines(records, ({ body }) => body),
        lines(records, ({ stamp }) => stamp),
        lines(records, ({ deletedAt }) => deletedAt),
        lines(records, ({ owningShoot }) => owningShoot && keyOf(owningShoot)),
        lines(records, ({ purged }) => purged),
        lines(records, ({ isNew }) => isNew),
        forgetMarks,
        told?.tokenHash,
        told?.mark,
      );
      return moved.length > 0;
    },

    async readPage(accountId, { after, upTo, records, bytes }) {
      const [page] = await queryOn(pool)<Page>(READ_PAGE, accountId, after, upTo, records, bytes);
      return page as Page;
    },

    async accountsToPurge(deletedBefore) {
      const rows = await queryOn(pool)<{ account_id: string }>(
        `SELECT account_id FROM records WHERE deleted_at < $1
         UNION SELECT owned.account_id FROM records owned, records shoot WHERE ${OWNED_BY_PURGED_SHOOT}`,
        deletedBefore,
      );
      return rows.map((row) => row.account_id);
    },

    dropWhatPurgedShootsOwn: (accountId) =>
      inTransaction(pool, async (query) => {
        await query("UPDATE accounts SET head = head + 1 WHERE id = $1", accountId);
        await query(
          `DELETE FROM records owned USING records shoot WHERE owned.account_id = $1 AND ${OWNED_BY_PURGED_SHOOT}`,
          accountId,
        );
      }),

    deleteAccount: (accountId) =>
      inTransaction(pool, async (query) => {
        await query("DELETE FROM accounts WHERE id = $1", accountId);
        await query("DELETE FROM records WHERE account_id = $1", accountId);
      }),
  };
}
