/** Times are milliseconds since 1970, by the clock that the server was handed. */
export interface Session {
  tokenHash: string;
  accountId: string;
  /** The stamp of the account's newest batch. */
  head: number;
  /** The newest head that this token was told of. */
  mark: number;
  usedAt: number;
}

export interface StoredRecord {
  id: string;
  body: string;
  stamp: number;
  /** When the server learned of a delete whose content it still holds. */
  deletedAt: number | null;
  owningShoot: string | null;
  purged: boolean;
}

export interface PageRequest {
  after: number;
  upTo: number;
  /** No further batch is begun once either is reached. A batch is never split. */
  records: number;
  bytes: number;
}

export interface Page {
  /** The bodies joined by commas, ready to go into a reply unparsed. */
  bodies: string;
  /** The page's last stamp, if more records follow it. */
  stoppedAt: number | null;
}

/** An account's records, while no one else can write them. */
export interface Ledger {
  head: number;
  read(ids: string[]): Promise<Pick<StoredRecord, "body" | "stamp">[]>;
  /** Also moves the head to the last record's stamp. */
  write(records: StoredRecord[]): Promise<void>;
  readDeletedBefore(time: number): Promise<string[]>;
  dropWhatPurgedShootsOwn(): Promise<void>;
  /** Makes every device that has synced start over. */
  forgetMarks(): Promise<void>;
}

export interface SignInStore {
  /** Counts one more under a key and gives the count. A new count runs until `endsAt`. */
  count(key: string, now: number, endsAt: number): Promise<number>;
  uncount(key: string): Promise<void>;
  saveCode(email: string, codeHash: string, expiresAt: number): Promise<void>;
  /** Spends a try on the address's live code, and gives its hash if a try was left. */
  takeTry(email: string, now: number, mostTries: number): Promise<string | undefined>;
  /** Uses the code up and starts a session, making the account if need be. False if it is gone. */
  redeemCode(email: string, codeHash: string, tokenHash: string, now: number): Promise<boolean>;

  findSession(tokenHash: string): Promise<Session | undefined>;
  /** Raises the mark, unless it was forgotten since the session was read. */
  noteUse(session: Session, mark: number, now: number): Promise<void>;
  endSession(session: Session): Promise<void>;
  endOtherSessions(session: Session): Promise<void>;
  dropExpired(now: number, sessionsUnusedSince: number): Promise<void>;
}

export interface AccountStore {
  /** One transaction under the account's lock. Undefined if the account is gone. */
  withLedger<Result>(
    accountId: string,
    work: (ledger: Ledger) => Promise<Result>,
  ): Promise<Result | undefined>;
  readPage(accountId: string, request: PageRequest): Promise<Page>;

  accountsToPurge(deletedBefore: number): Promise<string[]>;
  deleteAccount(accountId: string): Promise<void>;
}

/** Everything that the server keeps. Each call is atomic, also across processes. */
export interface Store extends SignInStore, AccountStore {
  ping(): Promise<void>;
}

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

export type Clock = () => number;
