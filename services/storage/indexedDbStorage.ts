import { type IDBPDatabase, openDB } from "idb";

import { createQueue } from "@/utils/queue";
import { untilItWorks } from "@/utils/retryable";

import type { PackDirectory } from "./packDirectory";
import { PackedRows, type Schema, STORES, type Stores } from "./packedRows";
import {
  NewerFormatError,
  type RecordStorage,
  STORAGE_FORMAT,
  type Transaction,
  type Written,
} from "./recordStorage";

async function open(name: string, onClosed: () => void): Promise<IDBPDatabase<Schema>> {
  try {
    const database = await openDB<Schema>(name, STORAGE_FORMAT, {
      upgrade(created) {
        created.createObjectStore("labels", { keyPath: "pack", autoIncrement: true });
        created.createObjectStore("packs");
        created.createObjectStore("memos");
      },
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

function transactionOn(stores: Stores, rows: PackedRows, written: Written): Transaction {
  const memos = stores.objectStore("memos");
  return {
    read: (ids) => rows.read(ids),
    write(versions) {
      for (const { id } of versions) written.ids.push(id);
      return rows.write(versions);
    },
    drop(ids) {
      written.dropped = true;
      return rows.drop(ids);
    },
    async clear() {
      written.dropped = true;
      await Promise.all([rows.clear(), memos.clear()]);
    },
    changedIds: async () => rows.directory.idsWhere(({ changed }) => changed),
    async flagAll() {
      const unflagged = await rows.read(rows.directory.idsWhere(({ changed }) => !changed));
      await rows.write(unflagged.map((row) => ({ ...row, changed: true })));
      await rows.tidy();
    },
    readMemos: <Value>(prefix: string) =>
      memos.getAll(IDBKeyRange.bound(prefix, `${prefix}\uffff`)) as Promise<Value[]>,
    async writeMemos(entries) {
      await Promise.all(
        Object.entries(entries).map(([key, value]) =>
          value === undefined ? memos.delete(key) : memos.put(value, key),
        ),
      );
    },
  };
}

export function createIndexedDbStorage(name: string, otherTabs: BroadcastChannel): RecordStorage {
  const connection = (): (() => Promise<IDBPDatabase<Schema>>) =>
    untilItWorks(() => open(name, () => (connect = connection())));
  let connect = connection();
  const directories = new WeakMap<IDBPDatabase<Schema>, PackDirectory>();
  const inTurn = createQueue();

  function atomically<Result>(
    work: (rows: PackedRows, stores: Stores) => Promise<Result>,
  ): Promise<Result> {
    return inTurn(async () => {
      const database = await connect();
      const stores = database.transaction(STORES, "readwrite", { durability: "strict" });
      const opening = PackedRows.open(stores, directories.get(database));
      // It is taken back only after a commit, since a failure leaves it listing what was not stored.
      directories.delete(database);
      const working = opening
        .then((rows) => work(rows, stores))
        .catch((error: unknown) => {
          if (!stores.error) stores.abort();
          throw error;
        });
      const [result] = await Promise.all([working, stores.done]);
      directories.set(database, (await opening).directory);
      return result;
    });
  }

  return {
    async readBodies() {
      const bodies = await atomically((rows) => rows.readBodies());
      // On a full disk this fails and changes nothing, and the records must open all the same.
      atomically((rows) => rows.tidy()).catch(() => undefined);
      return bodies;
    },
    async transact(work) {
      const written: Written = { ids: [], dropped: false };
      const result = await atomically((rows, stores) => work(transactionOn(stores, rows, written)));
      if (written.dropped || written.ids.length > 0) otherTabs.postMessage(written);
      return result;
    },
    watch: (onWritten) => otherTabs.addEventListener("message", ({ data }) => onWritten(data)),
  };
}
