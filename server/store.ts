import type { EventEmitter } from "node:events";

import type { IRateLimiterOptions, RateLimiterAbstract } from "rate-limiter-flexible";

import { MEGABYTE } from "@/domain/sync/protocol";

/** Times are milliseconds since 1970, by the clock that the server was handed. */
export interface DeviceSession {
  tokenHash: string;
  accountId: string;
  email: string;
  /** The cursor of the account's newest batch. */
  head: number;
  /** The newest head that this token was told of. */
  issuedCursor: number;
  usedAt: number;
}

export interface StoredRecord {
  id: string;
  body: string;
  cursor: number;
  /** When the server learned of a delete whose content it still holds. */
  deletedAt: number | null;
  ownerId: string | null;
  purged: boolean;
}

export interface PageRequest {
  since: number;
  head: number;
  /** No further batch is begun once either is reached. A batch is never split. */
  records: number;
  bytes: number;
}

export interface Page {
  /** Ready to go into a reply unparsed. Several may come as one, joined by `BETWEEN_RECORDS`. */
  bodies: string[];
  /** The page's last cursor, if more records follow it. */
  nextCursor: number | null;
}

/** An account's bytes. Deleted records and their receipts count only towards the total. */
export interface Size {
  live: number;
  total: number;
}

/** No further body goes into a snapshot that holds this much. */
export const SNAPSHOT_BYTES = 2 * MEGABYTE;

/** Some of an account's records, and its head and size at that same moment. */
export interface Snapshot {
  head: number;
  size: Size;
  /** Those that were asked for first have their bodies, and the rest null. */
  records: { id: string; cursor: number; body: string | null }[];
}

export interface Write {
  /** The head of the snapshot that this was worked out from. */
  headBefore: number;
  head: number;
  records: StoredRecord[];
  /** The account's size with them. */
  size: Size;
  /** None of them replaces a stored record, which spares the store looking for one. */
  allNew?: boolean;
  /** Makes every device that has synced start over. */
  resetsDevices?: boolean;
  /** Otherwise this session's issued cursor is raised to the new head, as by `noteUse`. */
  pushedBy?: DeviceSession;
}

export interface StoredCode {
  email: string;
  /** A hash that stands for whoever asked for it. */
  asker: string;
  /** False if the asker is known only by a network, which a phone may leave. */
  askerOnly: boolean;
  codeHash: string;
  expiresAt: number;
}

export interface SignInStore {
  /** Counts one more under a key and gives the count. A new count runs until `endsAt`. */
  count(key: string, now: number, endsAt: number): Promise<number>;
  uncount(key: string): Promise<void>;
  hasCount(key: string, now: number): Promise<boolean>;

  /** Replaces the code that this asker had for the address. */
  saveCode(code: StoredCode): Promise<void>;
  /** The newest first. */
  liveCodes(email: string, now: number): Promise<StoredCode[]>;
  /** Uses the code up and starts a session, making the account if need be. False if it is gone. */
  redeemCode(code: StoredCode, tokenHash: string, now: number): Promise<boolean>;

  findSession(tokenHash: string): Promise<DeviceSession | undefined>;
  /** Raises the issued cursor, unless it was reset since the session was read. */
  noteUse(session: DeviceSession, issuedCursor: number, now: number): Promise<void>;
  endSession(session: DeviceSession): Promise<void>;
  endOtherSessions(session: DeviceSession): Promise<void>;
  dropExpired(now: number, sessionsUnusedSince: number): Promise<void>;
}

export interface AccountStore {
  /** Undefined if the account is gone. */
  read(accountId: string, ids: string[]): Promise<Snapshot | undefined>;
  /** Under the account's lock. False, with nothing stored, if the head has moved meanwhile. */
  write(accountId: string, write: Write): Promise<boolean>;
  readPage(accountId: string, request: PageRequest): Promise<Page>;
  /** That page's `nextCursor`, without reading its bodies. */
  endOfPage(accountId: string, request: PageRequest): Promise<number | null>;

  accountsToPurge(deletedBefore: number): Promise<string[]>;
  readDeletedBefore(accountId: string, time: number): Promise<Snapshot | undefined>;
  /** Moves the head too, as every change to the records must. */
  dropWhatTombstonesOwn(accountId: string): Promise<void>;
  deleteAccount(accountId: string): Promise<void>;
}

/** Everything that the server keeps. Each call is atomic, also across processes. */
export interface Store extends SignInStore, AccountStore {
  /** Emits an account's id when any process may have moved its head or ended one of its tokens. */
  news: EventEmitter;
  /** Makes a limiter whose counts all processes share. */
  rateLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  /** Rejects unless the store can be written to. */
  ping(): Promise<void>;
}

export interface Mailer {
  /** Logs the cause of a failure itself, and rejects with what the user may be told. */
  sendCode(email: string, code: string, deadline: AbortSignal): Promise<void>;
}

export type Clock = () => number;
