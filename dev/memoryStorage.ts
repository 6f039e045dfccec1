import type { RecordStorage, Row, Transaction } from "@/services/storage/recordStorage";
import type { SmallStorage } from "@/services/storage/smallStorage";
import { createQueue } from "@/utils/queue";

export function smallStorageInMemory(): SmallStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function place(map: Map<string, unknown>, key: string, value: unknown): void {
  if (value === undefined) map.delete(key);
  else map.set(key, value);
}

/** A device's records in memory, for the simulation and the benchmark. */
export function recordStorageInMemory(): RecordStorage {
  const rows = new Map<string, Row>();
  const changed = new Map<string, true>();
  const metadata = new Map<string, string>();
  const inTurn = createQueue();
  let undoLog: Parameters<typeof place>[] = [];

  function set<Value>(map: Map<string, Value>, key: string, value: Value | undefined): void {
    const before = map.get(key);
    if (before === value) return;
    undoLog.push([map, key, before]);
    place(map, key, value);
  }

  function setRow(id: string, row: Row | undefined): void {
    set(rows, id, row);
    set(changed, id, row?.changed || undefined);
  }

  const transaction: Transaction = {
    read: async (ids) => ids.map((id) => rows.get(id)).filter((row) => row !== undefined),
    write: async (written) => written.forEach((row) => setRow(row.id, row)),
    drop: async (ids) => ids.forEach((id) => setRow(id, undefined)),
    async clear() {
      rows.forEach(({ id }) => setRow(id, undefined));
      metadata.forEach((_value, key) => set(metadata, key, undefined));
    },
    changedIds: async () => [...changed.keys()],
    flagAll: async () => rows.forEach((row) => setRow(row.id, { ...row, changed: true })),
    readMetadata: async (prefix) =>
      [...metadata].filter(([key]) => key.startsWith(prefix)).map(([, value]) => JSON.parse(value)),
    dropMetadata: async (prefix) =>
      metadata.forEach((_value, key) => key.startsWith(prefix) && set(metadata, key, undefined)),
    writeMetadata: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => set(metadata, key, JSON.stringify(value))),
  };

  return {
    readBodies: () => inTurn(async () => Array.from(rows.values(), ({ body }) => body)),
    transact: (work) =>
      inTurn(() => {
        undoLog = [];
        return work(transaction).catch((error: unknown) => {
          undoLog.reverse().forEach((before) => place(...before));
          throw error;
        });
      }),
  };
}
