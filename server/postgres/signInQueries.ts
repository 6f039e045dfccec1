import type { DeviceSession, SignInStore, StoredCode } from "../store";
import type { Query } from "./database";
import { announce } from "./news";

const endSessions = (which: string): string =>
  `DELETE FROM sessions WHERE ${which} RETURNING ${announce("account_id")}`;

export function signInQueries(query: Query): SignInStore {
  return {
    async count(key, now, endsAt) {
      const [counter] = await query<{ count: number }>(
        `INSERT INTO counters AS counter (key, count, ends_at) VALUES ($1, 1, $3)
         ON CONFLICT (key) DO UPDATE SET
           count = CASE WHEN counter.ends_at > $2 THEN counter.count + 1 ELSE 1 END,
           ends_at = CASE WHEN counter.ends_at > $2 THEN counter.ends_at ELSE $3 END
         RETURNING count`,
        key,
        now,
        endsAt,
      );
      return counter?.count ?? Infinity;
    },

    async uncount(key) {
      await query("UPDATE counters SET count = count - 1 WHERE key = $1", key);
    },

    async hasCount(key, now) {
      const found = await query("SELECT FROM counters WHERE key = $1 AND ends_at > $2", key, now);
      return found.length > 0;
    },

    async saveCode({ email, asker, askerOnly, codeHash, expiresAt }) {
      await query(
        `INSERT INTO codes (email, asker, asker_only, code_hash, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (email, asker) DO UPDATE SET asker_only = $3, code_hash = $4, expires_at = $5`,
        email,
        asker,
        askerOnly,
        codeHash,
        expiresAt,
      );
    },

    liveCodes: (email, now) =>
      query<StoredCode>(
        `SELECT email, asker, asker_only AS "askerOnly", code_hash AS "codeHash",
           expires_at::float8 AS "expiresAt"
         FROM codes WHERE email = $1 AND expires_at > $2 ORDER BY expires_at DESC`,
        email,
        now,
      ),

    async redeemCode({ email, asker, codeHash }, tokenHash, now) {
      const sessions = await query(
        `WITH used AS (
           DELETE FROM codes WHERE email = $1 AND asker = $2 AND code_hash = $3 RETURNING email),
         account AS (
           INSERT INTO accounts (email) SELECT email FROM used
           ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id)
         INSERT INTO sessions (token_hash, account_id, used_at) SELECT $4, id, $5 FROM account
         RETURNING account_id`,
        email,
        asker,
        codeHash,
        tokenHash,
        now,
      );
      return sessions.length > 0;
    },

    async findSession(tokenHash) {
      const [session] = await query<DeviceSession>(
        `SELECT token_hash AS "tokenHash", account_id AS "accountId", email,
           head::float8, mark::float8 AS "issuedCursor", used_at::float8 AS "usedAt"
         FROM sessions JOIN accounts ON accounts.id = account_id WHERE token_hash = $1`,
        tokenHash,
      );
      return session;
    },

    async noteUse(session, issuedCursor, now) {
      await query(
        "UPDATE sessions SET mark = greatest(mark, $3), used_at = $4 WHERE token_hash = $1 AND mark >= $2",
        session.tokenHash,
        session.issuedCursor,
        issuedCursor,
        now,
      );
    },

    async endSession({ tokenHash }) {
      await query(endSessions("token_hash = $1"), tokenHash);
    },

    async endOtherSessions({ accountId, tokenHash }) {
      await query(endSessions("account_id = $1 AND token_hash <> $2"), accountId, tokenHash);
    },

    async dropExpired(now, sessionsUnusedSince) {
      await query("DELETE FROM codes WHERE expires_at <= $1", now);
      await query("DELETE FROM counters WHERE ends_at <= $1", now);
      await query("DELETE FROM sessions WHERE used_at < $1", sessionsUnusedSince);
    },
  };
}
