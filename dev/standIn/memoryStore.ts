import { EventEmitter } from "node:events";

import { RateLimiterMemory } from "rate-limiter-flexible";

import {
  type AccountStore,
  type DeviceSession,
  type SignInStore,
  type Size,
  type Snapshot,
  SNAPSHOT_BYTES,
  type Store,
  type StoredCode,
  type StoredRecord,
} from "@/server/store";
import { sortedBy } from "@/utils/collections";

const NO_SIZE: Size = { live: 0, total: 0 };

interface Account {
  head: number;
  size?: Size;
  records: Map<string, StoredRecord>;
}

/** Plain data, so that `structuredClone` makes a backup of it. An account's id is its address. */
export interface Tables {
  accounts: Map<string, Account>;
  sessions: Map<string, Omit<DeviceSession, "email" | "head">>;
  codes: Map<string, StoredCode>;
  counters: Map<string, { count: number; endsAt: number }>;
}

export const emptyTables = (): Tables => ({
  accounts: new Map(),
  sessions: new Map(),
  codes: new Map(),
  counters: new Map(),
});

function dropWhere<Value>(map: Map<string, Value>, matches: (value: Value) => boolean): void {
  map.forEach((value, key) => matches(value) && map.delete(key));
}

const keyOfCode = ({ email, asker }: StoredCode): string => `${email} ${asker}`;

function signInStore(
  { accounts, sessions, codes, counters }: Tables,
  news: EventEmitter,
): SignInStore {
  return {
    async count(key, now, endsAt) {
      const running = counters.get(key);
      const counter = running && running.endsAt > now ? running : { count: 0, endsAt };
      counters.set(key, counter);
      return ++counter.count;
    },
    async uncount(key) {
      const counter = counters.get(key);
      if (counter) counter.count--;
    },
    hasCount: async (key, now) => (counters.get(key)?.endsAt ?? now) > now,
    saveCode: async (code) => void codes.set(keyOfCode(code), code),
    liveCodes: async (email, now) =>
      sortedBy(
        [...codes.values()].filter((code) => code.email === email && code.expiresAt > now),
        ({ expiresAt }) => -expiresAt,
      ),
    async redeemCode(code, tokenHash, now) {
      const { email, codeHash } = code;
      if (codes.get(keyOfCode(code))?.codeHash !== codeHash) return false;
      codes.delete(keyOfCode(code));
      if (!accounts.has(email)) accounts.set(email, { head: 0, records: new Map() });
      sessions.set(tokenHash, { tokenHash, accountId: email, issuedCursor: 0, usedAt: now });
      return true;
    },
    async findSession(tokenHash) {
      const session = sessions.get(tokenHash);
      return (
        session && {
          ...session,
          email: session.accountId,
          head: accounts.get(session.accountId)?.head ?? 0,
        }
      );
    },
    async noteUse(read, issuedCursor, usedAt) {
      const session = sessions.get(read.tokenHash);
      if (session && session.issuedCursor >= read.issuedCursor)
        Object.assign(session, {
          issuedCursor: Math.max(session.issuedCursor, issuedCursor),
          usedAt,
        });
    },
    async endSession({ accountId, tokenHash }) {
      sessions.delete(tokenHash);
      news.emit(accountId);
    },
    async endOtherSessions(own) {
      dropWhere(
        sessions,
        ({ accountId, tokenHash }) => accountId === own.accountId && tokenHash !== own.tokenHash,
      );
      news.emit(own.accountId);
    },
    async dropExpired(now, sessionsUnusedSince) {
      dropWhere(codes, ({ expiresAt }) => expiresAt <= now);
      dropWhere(counters, ({ endsAt }) => endsAt <= now);
      dropWhere(sessions, ({ usedAt }) => usedAt < sessionsUnusedSince);
    },
  };
}

const deletedBefore =
  (time: number) =>
  ({ deletedAt }: StoredRecord) =>
    deletedAt !== null && deletedAt < time;
const ownedByTombstone =
  ({ records }: Account) =>
  ({ ownerId }: StoredRecord) =>
    ownerId !== null && records.get(ownerId)?.purged === true;

function accountStore({ accounts, sessions }: Tables, news: EventEmitter): AccountStore {
  const recordsOf = (accountId: string): StoredRecord[] => [
    ...(accounts.get(accountId)?.records.values() ?? []),
  ];

  function snapshotOf(accountId: string, found: StoredRecord[]): Snapshot | undefined {
    const account = accounts.get(accountId);
    let room = SNAPSHOT_BYTES;
    const records = found.map(({ id, cursor, body }) => {
      const fits = room > 0;
      room -= Buffer.byteLength(body);
      return { id, cursor, body: fits ? body : null };
    });
    return account && { head: account.head, size: account.size ?? NO_SIZE, records };
  }

  const readPage: AccountStore["readPage"] = async (accountId, { since, head, records, bytes }) => {
    const wanted = recordsOf(accountId).filter(({ cursor }) => cursor > since && cursor <= head);
    const bodies: string[] = [];
    let [size, last] = [0, since];
    for (const { body, cursor } of sortedBy(wanted, (record) => record.cursor)) {
      if (cursor > last && (bodies.length >= records || size >= bytes))
        return { bodies, nextCursor: last };
      bodies.push(body);
      size += Buffer.byteLength(body);
      last = cursor;
    }
    return { bodies, nextCursor: null };
  };

  return {
    read: async (accountId, ids) =>
      snapshotOf(
        accountId,
        ids.flatMap((id) => accounts.get(accountId)?.records.get(id) ?? []),
      ),
    readDeletedBefore: async (accountId, time) =>
      snapshotOf(accountId, recordsOf(accountId).filter(deletedBefore(time))),
    async write(accountId, { headBefore, head, records, size, resetsDevices, pushedBy }) {
      const account = accounts.get(accountId);
      if (account?.head !== headBefore) return false;
      Object.assign(account, { head, size });
      for (const record of records) account.records.set(record.id, record);
      for (const session of sessions.values()) {
        if (session.accountId !== accountId) continue;
        if (resetsDevices) session.issuedCursor = Math.min(session.issuedCursor, 0) - 1;
        else if (
          session.tokenHash === pushedBy?.tokenHash &&
          session.issuedCursor >= pushedBy.issuedCursor
        )
          session.issuedCursor = head;
      }
      news.emit(accountId);
      return true;
    },
    async dropWhatTombstonesOwn(accountId) {
      const account = accounts.get(accountId);
      if (!account) return;
      account.head++;
      for (const { id, body } of recordsOf(accountId).filter(ownedByTombstone(account))) {
        const [{ live, total }, freed] = [account.size ?? NO_SIZE, Buffer.byteLength(body)];
        account.size = { live: live - freed, total: total - freed };
        account.records.delete(id);
      }
      news.emit(accountId);
    },
    readPage,
    endOfPage: async (accountId, request) => (await readPage(accountId, request)).nextCursor,
    accountsToPurge: async (time) =>
      [...accounts]
        .filter(([id, account]) =>
          [deletedBefore(time), ownedByTombstone(account)].some((isDue) =>
            recordsOf(id).some(isDue),
          ),
        )
        .map(([id]) => id),
    async deleteAccount(id) {
      accounts.delete(id);
      dropWhere(sessions, ({ accountId }) => accountId === id);
      news.emit(id);
    },
  };
}

export function createMemoryStore(tables = emptyTables()): Store {
  const news = new EventEmitter().setMaxListeners(0);
  return {
    ...signInStore(tables, news),
    ...accountStore(tables, news),
    news,
    rateLimiter: (options) => new RateLimiterMemory(options),
    ping: async () => undefined,
  };
}
