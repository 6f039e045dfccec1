import type { Pool } from "pg";

import type { AccountStore, Ledger, Page } from "../store";
import { inTransaction, type Query, queryOn } from "./database";

const keyOf = (id: string): string => JSON.stringify(id);

/** JSON holds no raw line break, so a column travels as lines, with nothing to escape. */
const lines = <Item>(
  items: Item[],
  cell: (item: Item) => string | number | boolean | null,
): string => items.map(cell).join("\n");
const column = (position: number, type: string): string =>
  `string_to_array($${position} || E'\\n', E'\\n', '')::${type}[]`;

const WRITE = `
  WITH moved AS (UPDATE accounts SET head = $2 WHERE id = $1)
  INSERT INTO records (account_id, id, body, stamp, deleted_at, owning_shoot, purged)
  SELECT $1, * FROM unnest(
    ${column(3, "text")}, ${column(4, "text")}, ${column(5, "bigint")},
    ${column(6, "bigint")}, ${column(7, "text")}, ${column(8, "boolean")}) AS arriving (id)
  WHERE id IS NOT NULL
  ON CONFLICT (id, account_id) DO UPDATE SET
    (body, stamp, deleted_at, owning_shoot, purged) =
    (excluded.body, excluded.stamp, excluded.deleted_at, excluded.owning_shoot, excluded.purged)`;

const READ_PAGE = `
  WITH ahead AS (
    SELECT stamp, sum(octet_length(body)) OVER earlier AS bytes_before
    FROM records WHERE account_id = $1 AND stamp > $2 AND stamp <= $3
    WINDOW earlier AS (ORDER BY stamp ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
    ORDER BY stamp LIMIT $4),
  page AS (SELECT max(stamp) AS last FROM ahead WHERE coalesce(bytes_before, 0) < $5)
  SELECT
    (SELECT coalesce(string_agg(body, ','), '') FROM records
     WHERE account_id = $1 AND stamp > $2 AND stamp <= last) AS bodies,
    (SELECT last::float8 FROM records
     WHERE account_id = $1 AND stamp > last AND stamp <= $3 ORDER BY stamp LIMIT 1) AS "stoppedAt"
  FROM page`;

const OWNED_BY_PURGED_SHOOT =
  "shoot.account_id = owned.account_id AND shoot.id = owned.owning_shoot AND shoot.purged";

function ledgerOf(query: Query, accountId: string, head: number): Ledger {
  return {
    head,
    // One look-up an id, whatever the planner believes of an account that is just filling up.
    read: (ids) =>
      query(
        `SELECT body, stamp::float8 FROM unnest(${column(2, "text")}) AS wanted (id),
         LATERAL (SELECT * FROM records WHERE id = wanted.id AND account_id = $1 LIMIT 1) AS found`,
        accountId,
        lines(ids, keyOf),
      ),
    async write(records) {
      await query(
        WRITE,
        accountId,
        records.at(-1)?.stamp,
        lines(records, ({ id }) => keyOf(id)),
        lines(records, ({ body }) => body),
        lines(records, ({ stamp }) => stamp),
        lines(records, ({ deletedAt }) => deletedAt),
        lines(records, ({ owningShoot }) => owningShoot && keyOf(owningShoot)),
        lines(records, ({ purged }) => purged),
      );
    },
    async readDeletedBefore(time) {
      const rows = await query<{ body: string }>(
        "SELECT body FROM records WHERE account_id = $1 AND deleted_at < $2",
        accountId,
        time,
      );
      return rows.map(({ body }) => body);
    },
    async dropWhatPurgedShootsOwn() {
      await query(
        `DELETE FROM records owned USING records shoot WHERE owned.account_id = $1 AND ${OWNED_BY_PURGED_SHOOT}`,
        accountId,
      );
    },
    async forgetMarks() {
      await query("UPDATE sessions SET mark = least(mark, 0) - 1 WHERE account_id = $1", accountId);
    },
  };
}

export function accountQueries(pool: Pool): AccountStore {
  return {
    withLedger: (accountId, work) =>
      inTransaction(pool, async (query) => {
        const [account] = await query<{ head: number }>(
          "SELECT head::float8 FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
          accountId,
        );
        return account && work(ledgerOf(query, accountId, account.head));
      }),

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

    deleteAccount: (accountId) =>
      inTransaction(pool, async (query) => {
        await query("DELETE FROM accounts WHERE id = $1", accountId);
        await query("DELETE FROM records WHERE account_id = $1", accountId);
      }),
  };
}
