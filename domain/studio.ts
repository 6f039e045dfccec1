import { Table } from "@/utils/table";

import { BUILT_INS } from "./builtIns";
import type { Envelope, Kind, KnownRecord, RecordOf } from "./records";
import { isKnownKind, isReadable, KINDS } from "./recordShapes";
import { isBare } from "./sync/deletes";

/** Everything that the photographer has, as one immutable value: a table of live records a kind. */
export type Studio = { readonly [K in Kind]: Table<RecordOf<K>> } & {
  /** Deleted records that still have their content. */
  readonly trash: Table<KnownRecord>;
  /** Shoots of which only the envelope is left. */
  readonly purgedShoots: Table<Envelope>;
  /** Records of a known kind whose fields make no sense. */
  readonly damaged: Table<Envelope>;
};

type Shelf = keyof Studio;
type Shelves = Record<Shelf, Table<Envelope>>;

const BACK_SHELVES: Shelf[] = ["trash", "purgedShoots", "damaged"];
const SHELVES = [...KINDS, ...BACK_SHELVES];

function shelfFor(record: Envelope): Shelf | undefined {
  if (isBare(record)) return record.kind === "shoot" ? "purgedShoots" : undefined;
  if (isReadable(record)) return record.deleted ? "trash" : record.kind;
  return isKnownKind(record.kind) && !record.deleted ? "damaged" : undefined;
}

/** The studio with these versions in place of any that it held. Untouched tables stay the same. */
export function withRecords(studio: Studio, records: Iterable<Envelope>): Studio {
  const changes = new Map<Shelf, Map<string, Envelope | undefined>>();
  function put(shelf: Shelf, id: string, record: Envelope | undefined): void {
    const rows = changes.get(shelf);
    if (rows) rows.set(id, record);
    else changes.set(shelf, new Map([[id, record]]));
  }
  function takeOff(shelf: Shelf, id: string): void {
    if (studio[shelf].get(id) || changes.get(shelf)?.has(id)) put(shelf, id, undefined);
  }

  for (const record of records) {
    const home = shelfFor(record);
    if (home !== record.kind && isKnownKind(record.kind)) takeOff(record.kind, record.id);
    for (const shelf of BACK_SHELVES) if (shelf !== home) takeOff(shelf, record.id);
    if (home) put(home, record.id, record);
  }

  const next = { ...studio } as Shelves;
  changes.forEach((rows, shelf) => (next[shelf] = next[shelf].with(rows)));
  return changes.size > 0 ? (next as Studio) : studio;
}

const bareShelves = Object.fromEntries(SHELVES.map((shelf) => [shelf, new Table()])) as Shelves;

export const NEW_STUDIO = withRecords(bareShelves as Studio, BUILT_INS.values());
