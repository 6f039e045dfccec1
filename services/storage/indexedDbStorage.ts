import { type IDBPDatabase, openDB } from "idb";

import { inRuns } from "@/utils/collections";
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

/** The screen can answer while IndexedDB works on one run of them. */
const ENTRIES_AT_ONCE = 100;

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

/** Asked for only when needed: reading the directory would hold up the metadata at launch. */
type OpenRows = () => Promise<PackedRows>;

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function transactionOn(stores: Stores, openRows: OpenRows, written: Written): Transaction {
  const metadata = stores.objectStore("memos");
  return {
    read: async (ids) => (await openRows()).read(ids),
    async write(versions) {
      for (const { id } of versions) written.ids.push(id);
      await (await openRows()).write(versions);
    },
    async drop(ids) {
      written.dropped = true;
      await (await openRows()).drop(ids);
    },
    async clear() {
      written.dropped = true;
      await Promise.all([(await openRows()).clear(), metadata.clear()]);
    },
    changedIds: async () => (await openRows()).directory.idsWhere(({ changed }) => changed),
    async flagAll() {
      const rows = await openRows();
      const unflagged = await rows.read(rows.directory.idsWhere(({ changed }) => !changed));
      await rows.write(unflagged.map((row) => ({ ...row, changed: true })));
      await rows.tidy();
    },
    readMetadata: (prefix) => metadata.getAll(startingWith(prefix)),
    dropMetadata: (prefix) => metadata.delete(startingWith(prefix)),
    async writeMetadata(entries) {
      for (const run of inRuns(Object.entries(entries), ENTRIES_AT_ONCE))
        await Promise.all(
          run.map(([key, value]) =>
            value === undefined ? metadata.delete(key) : metadata.put(value, key),
          ),
        );
    },
  };
}

function rollBack(stores: Stores): void {
  try {
    stores.abort();
  } catch {
    // The browser has ended it already, and the first error is the one to report.
  }
}

export function createIndexedDbStorage(name: string, otherTabs: BroadcastChannel): RecordStorage {
  const connection = (): (() => Promise<IDBPDatabase<Schema>>) =>
    untilItWorks(() => open(name, () => (connect = connection())));
  let connect = connection();
  const directories = new WeakMap<IDBPDatabase<Schema>, PackDirectory>();
  const inTurn = createQueue();

  function atomically<Result>(
    work: (openRows: OpenRows, stores: Stores) => Promise<Result>,
  ): Promise<Result> {
    return inTurn(async () => {
      const database = await connect();
      const stores = database.transaction(STORES, "readwrite", { durability: "strict" });
      let opening: Promise<PackedRows> | undefined;
      function openRows(): Promise<PackedRows> {
        opening ??= PackedRows.open(stores, directories.get(database));
        // It is taken back only after a commit, since a failure leaves it listing what was not stored.
        directories.delete(database);
        return opening;
      }
      const working = work(openRows, stores).catch((error: unknown) => {
        rollBack(stores);
        throw error;
      });
      const [result] = await Promise.all([working, stores.done]).catch((error: unknown) =>
        // A full disk aborts the transaction, and its requests then report only that.
        Promise.reject(stores.error ?? error),
      );
      if (opening) directories.set(database, (await opening).directory);
      return result;
    });
  }

  return {
    async readBodies() {
      const bodies = await atomically(async (openRows) => (await openRows()).readBodies());
      // On a full disk this fails and changes nothing, and the records must open all the same.
      atomically(async (openRows) => (await openRows()).tidy()).catch(() => undefined);
      return bodies;
    },
    async transact(work) {
      const written: Written = { ids: [], dropped: false };
      const result = await atomically(async (openRows, stores) =>
        work(transactionOn(stores, openRows, written)),
      );
      if (written.dropped || written.ids.length > 0) otherTabs.postMessage(written);
      return result;
    },
    watch: (onWritten) => otherTabs.addEventListener("message", ({ data }) => onWritten(data)),
  };
}
