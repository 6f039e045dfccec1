import type { DBSchema, IDBPTransaction } from "idb";

import { inBatches, inRuns } from "@/utils/collections";

import { PackDirectory, type PackLabel } from "./packDirectory";
import type { Row } from "./recordStorage";

export interface Schema extends DBSchema {
  labels: { key: number; value: PackLabel };
  packs: { key: number; value: string[] };
  memos: { key: string; value: unknown };
}

export const STORES = ["labels", "packs", "memos"] as const;

export type Stores = IDBPTransaction<Schema, typeof STORES, "readwrite">;

/** In characters. Chromium moves a value of over 64 kB to a file of its own. */
const PACK_LIMITS = { count: 500, size: 30_000 };
const NEARLY_EMPTY = PACK_LIMITS.size / 8;
const PACKS_A_READ = 100;

/**
 * The rows, within one transaction. IndexedDB takes long over each entry, so rows that are written
 * together share one: a pack. A write only adds packs, and a row's newest version counts.
 */
export class PackedRows {
  private constructor(
    private readonly stores: Stores,
    public directory: PackDirectory,
  ) {}

  /** Brings the last transaction's directory up to date with what other tabs have done since. */
  static async open(stores: Stores, directory = new PackDirectory()): Promise<PackedRows> {
    const labels = stores.objectStore("labels");
    async function addNewLabels(): Promise<void> {
      const unread = IDBKeyRange.lowerBound(directory.lastPack, true);
      const added = await labels.getAll(unread, PACKS_A_READ);
      for (const label of added) directory.add(label);
      if (added.length === PACKS_A_READ) await addNewLabels();
    }
    const [count] = await Promise.all([labels.count(), addNewLabels()]);
    const someWereRemoved = count < directory.labels.size;
    return someWereRemoved ? PackedRows.open(stores) : new PackedRows(stores, directory);
  }

  async read(ids: string[]): Promise<Row[]> {
    const places = ids.flatMap((id) => this.directory.places.get(id) ?? []);
    const bodies = new Map<number, string[] | undefined>();
    await Promise.all(
      Array.from(new Set(places.map(({ pack }) => pack)), async (pack) =>
        bodies.set(pack, await this.stores.objectStore("packs").get(pack)),
      ),
    );
    return places.map(({ pack, position, ...row }) => ({
      ...row,
      body: bodies.get(pack)?.[position] ?? "",
    }));
  }

  async readBodies(): Promise<string[]> {
    const bodies = new Map<number, string[] | undefined>();
    const runs = inRuns([...this.directory.labels.keys()], PACKS_A_READ);
    await Promise.all(
      runs.map(async (run) => {
        const found = await this.stores
          .objectStore("packs")
          .getAll(IDBKeyRange.bound(run[0], run.at(-1)));
        run.forEach((pack, position) => bodies.set(pack, found[position]));
      }),
    );
    return Array.from(
      this.directory.places.values(),
      ({ pack, position }) => bodies.get(pack)?.[position] ?? "",
    );
  }

  async write(rows: Row[]): Promise<void> {
    const packs = inBatches(rows, PACK_LIMITS, ({ body }) => body.length);
    await Promise.all(packs.map((pack) => this.addPack(pack)));
  }

  async drop(ids: string[]): Promise<void> {
    for (const id of ids) this.directory.places.delete(id);
    await this.tidy();
  }

  async clear(): Promise<void> {
    this.directory = new PackDirectory();
    await this.removePacks(IDBKeyRange.lowerBound(0));
  }

  /** Removes the versions that no longer count, and joins the small packs that edits leave. */
  async tidy(): Promise<void> {
    const { directory } = this;
    const small = [...directory.labels.values()].filter(
      ({ characters }) => characters < NEARLY_EMPTY,
    );
    const untidy = new Set(
      [...directory.outdatedLabels(), ...(small.length > 1 ? small : [])].map(({ pack }) => pack),
    );
    await this.write(await this.read(directory.idsWhere(({ pack }) => untidy.has(pack))));
    await Promise.all(Array.from(untidy, (pack) => this.removePacks(pack)));
    for (const pack of untidy) directory.labels.delete(pack);
  }

  private async addPack(rows: Row[]): Promise<void> {
    const contents: Omit<PackLabel, "pack"> = {
      characters: rows.reduce((sum, { body }) => sum + body.length, 0),
      ids: rows.map(({ id }) => id),
      changed: rows.map(({ changed }) => changed),
      ownEdits: rows.map(({ ownEdit }) => ownEdit),
    };
    // The store fills in the number.
    const pack = await this.stores.objectStore("labels").put(contents as PackLabel);
    this.directory.add({ ...contents, pack });
    await this.stores.objectStore("packs").put(
      rows.map(({ body }) => body),
      pack,
    );
  }

  private async removePacks(which: number | IDBKeyRange): Promise<void> {
    await Promise.all([
      this.stores.objectStore("labels").delete(which),
      this.stores.objectStore("packs").delete(which),
    ]);
  }
}
