import { type DBSchema, type IDBPDatabase, type IDBPTransaction, openDB, unwrap } from "idb";

import { untilItWorks } from "@/utils/retryable";

import {
  NewerFormatError,
  type RecordStorage,
  STORAGE_FORMAT,
  type Transaction,
  type Written,
} from "./recordStorage";

/** Bodies are stored as text, apart from their flags: that loads far faster than objects do. */
interface Schema extends DBSchema {
  records: { key: string; value: string };
  changed: { key: string; value: true };
}

const STORES = ["records", "changed"] as const;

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

function transactionOn(stores: Stores, written: Written): Transaction {
  const records = stores.objectStore("records");
  const changed = stores.objectStore("changed");
  return {
    async read(ids) {
      const rows = await Promise.all(
        ids.map(async (id) => {
          const body = await records.get(id);
          return body === undefined ? [] : { id, body, changed: (await changed.get(id)) === true };
        }),
      );
      return rows.flat();
    },
    // A failed request aborts the transaction, so none needs a promise of its own.
    async write(rows) {
      for (const row of rows) {
        unwrap(records).put(row.body, row.id);
        if (row.changed) unwrap(changed).put(true, row.id);
        else unwrap(changed).delete(row.id);
        written.ids.push(row.id);
      }
    },
    async clear() {
      await Promise.all(STORES.map((store) => stores.objectStore(store).clear()));
      written.cleared = true;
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
      const written: Written = { ids: [], cleared: false };
      const working = work(transactionOn(stores, written)).catch((error: unknown) => {
        if (!stores.error) stores.abort();
        throw error;
      });
      const [result] = await Promise.all([working, stores.done]);
      if (written.cleared || written.ids.length > 0) otherTabs.postMessage(written);
      return result;
    },
    watch: (onWritten) => otherTabs.addEventListener("message", ({ data }) => onWritten(data)),
  };
}
