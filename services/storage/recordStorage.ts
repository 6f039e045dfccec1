/** The layout of the device's database. Raise it together with a tested migration. */
export const STORAGE_FORMAT = 1;

export interface Row {
  id: string;
  /** The record as JSON. */
  body: string;
  /** Whether sync has yet to send this version. */
  changed: boolean;
}

export interface Transaction {
  read(ids: string[]): Promise<Row[]>;
  write(rows: Row[]): Promise<void>;
  /** Removes everything, and leaves no trace for sync to send. */
  clear(): Promise<void>;
}

export interface Written {
  ids: string[];
  cleared: boolean;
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
