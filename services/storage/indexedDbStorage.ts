import { type DBSchema, type IDBPDatabase, type IDBPTransaction, openDB, unwrap } from "idb";

import { untilItWorks } from "@/utils/retryable";

import {
  NewerFormatError,
  type RecordStorage,
  type Row,
  STORAGE_FORMAT,
  type Transaction,
  type Written,
} from "./recordStorage";

/** Bodies are stored as text, apart from their flags: that loads far faster than objects do. */
interface Schema extends DBSchema {
  records: { key: string; value: string };
  changed: { key: string; value: true };
  ownEdits: { key: string; value: Row["ownEdit"] };
  memos: { key: string; value: unknown };
}

const STORES = ["records", "changed", "ownEdits", "memos"] as const;

type Stores = IDBPTransaction<Schema, typeof STORES, "readwrite">;

async function open(name: string, onClosed: () => void): Promise<IDBPDatabase<Schema>> {
  try {
    const database = await openDB<Schema>(name, STORAGE_FORMAT, {
      upgrade: (created) => STORES.forEach((store) => created.createObjectStore(store)),
      // A newer version of the app in another tab is waiting to migrate.
      blocking() {
        database.close();
        onClosed();
      },
      terminated: onClosed,
    });
    return database;
  } catch (error) {
    throw (error as Error).name === "VersionError" ? new NewerFormatError() : error;
  }
}

// A failed write aborts the transaction, so none needs a promise of its own.
function putOrDelete(store: IDBObjectStore, key: string, value: unknown): void {
  if (value) store.put(value, key);
  else store.delete(key);
}

function transactionOn(stores: Stores, written: Written): Transaction {
  const records = stores.objectStore("records");
  const changed = stores.objectStore("changed");
  const ownEdits = stores.objectStore("ownEdits");
  const memos = stores.objectStore("memos");

  async function readRow(id: string): Promise<Row | []> {
    const body = await records.get(id);
    if (body === undefined) return [];
    const [flag, ownEdit = null] = await Promise.all([changed.get(id), ownEdits.get(id)]);
    return { id, body, changed: flag === true, ownEdit };
  }

  return {
    read: async (ids) => (await Promise.all(ids.map(readRow))).flat(),
    async write(rows) {
      for (const row of rows) {
        unwrap(records).put(row.body, row.id);
        putOrDelete(unwrap(changed), row.id, row.changed);
        putOrDelete(unwrap(ownEdits), row.id, row.ownEdit);
        written.ids.push(row.id);
      }
    },
    async drop(ids) {
      await Promise.all(
        [records, changed, ownEdits].flatMap((store) => ids.map((id) => store.delete(id))),
      );
      written.dropped = true;
    },
    async clear() {
      await Promise.all(STORES.map((store) => stores.objectStore(store).clear()));
      written.dropped = true;
    },
    changedIds: () => changed.getAllKeys(),
    async flagAll() {
      for (const id of await records.getAllKeys()) unwrap(changed).put(true, id);
    },
    readMemos: <Value>(prefix: string) =>
      memos.getAll(IDBKeyRange.bound(prefix, `${prefix}\uffff`)) as Promise<Value[]>,
    async writeMemos(entries) {
      for (const [key, value] of Object.entries(entries)) putOrDelete(unwrap(memos), key, value);
    },
  };
}

export function createIndexedDbStorage(name: string, otherTabs: BroadcastChannel): RecordStorage {
  const connection = (): (() => Promise<IDBPDatabase<Schema>>) =>
    untilItWorks(() => open(name, () => (connect = connection())));
  let connect = connection();

  return {
    readBodies: async () => (await connect()).getAll("records"),
    async transact(work) {
      const stores = (await connect()).transaction(STORES, "readwrite", { durability: "strict" });
      const written: Written = { ids: [], dropped: false };
      const working = work(transactionOn(stores, written)).catch((error: unknown) => {
        if (!stores.error) stores.abort();
        throw error;
      });
      const [result] = await Promise.all([working, stores.done]);
      if (written.dropped || written.ids.length > 0) otherTabs.postMessage(written);
      return result;
    },
    watch: (onWritten) => otherTabs.addEventListener("message", ({ data }) => onWritten(data)),
  };
}
