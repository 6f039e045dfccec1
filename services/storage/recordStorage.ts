/** The layout of the device's database. Raise it together with a tested migration. */
export const STORAGE_FORMAT = 1;

export interface Row {
  id: string;
  /** The record as JSON. */
  body: string;
  /** Whether sync has yet to send this version. */
  changed: boolean;
  /** Set if this version was edited here: whether a server has ever had it. */
  ownEdit: "unsent" | "sent" | null;
}

/** Bookkeeping that has to change together with the records, such as sync's cursor. */
export type Metadata = Record<string, unknown>;

export interface Transaction {
  read(ids: string[]): Promise<Row[]>;
  write(rows: Row[]): Promise<void>;
  /** Like `clear`, it leaves no trace for sync to send. */
  drop(ids: string[]): Promise<void>;
  clear(): Promise<void>;
  changedIds(): Promise<string[]>;
  flagAll(): Promise<void>;
  /** The values whose keys start with this. Any may be garbled, so check them. */
  readMetadata(prefix: string): Promise<unknown[]>;
  dropMetadata(prefix: string): Promise<void>;
  /** An undefined value removes its key. */
  writeMetadata(metadata: Metadata): Promise<void>;
}

export interface Written {
  ids: string[];
  dropped: boolean;
}

/** The device's records: SQLite on phones, IndexedDB in the browser. */
export interface RecordStorage {
  readBodies(): Promise<string[]>;
  /**
   * Resolves once all of the work is on disk, and stores none of it if it throws. The work may
   * await only the transaction's own calls, since IndexedDB commits as soon as it falls idle.
   */
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Reports what another browser tab has written. */
  watch?(onWritten: (written: Written) => void): void;
}

export class NewerFormatError extends Error {
  constructor() {
    super("Your data was saved by a newer Shutterday. Update the app to open it.");
  }
}
