import { inSlices } from "@/utils/slices";
import { Table } from "@/utils/table";

import { BUILT_INS } from "./builtIns";
import type { Envelope, Kind, KnownRecord, RecordOf } from "./records";
import { isKnownKind, isReadable, KINDS } from "./recordShapes";
import { isTombstone } from "./sync/deletes";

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

const bareShelves = Object.fromEntries(SHELVES.map((shelf) => [shelf, new Table()])) as Shelves;

function shelfFor(record: Envelope): Shelf | undefined {
  if (isTombstone(record)) return record.kind === "shoot" ? "purgedShoots" : undefined;
  if (isReadable(record)) return record.deleted ? "trash" : record.kind;
  return isKnownKind(record.kind) && !record.deleted ? "damaged" : undefined;
}

interface Shelving {
  add(record: Envelope): void;
  finish(): Studio;
}

function shelvingIn(studio: Studio): Shelving {
  const changes = Object.fromEntries(SHELVES.map((shelf) => [shelf, new Map()])) as Record<
    Shelf,
    Map<string, Envelope | undefined>
  >;
  const backShelvesInUse = BACK_SHELVES.some((shelf) => studio[shelf] !== bareShelves[shelf]);
  const putAtBack = new Set<string>();
  function takeOff(shelf: Shelf, id: string): void {
    if (studio[shelf].get(id) || changes[shelf].has(id)) changes[shelf].set(id, undefined);
  }

  return {
    add(record) {
      const home = shelfFor(record);
      if (home !== record.kind && isKnownKind(record.kind)) takeOff(record.kind, record.id);
      if (backShelvesInUse || putAtBack.has(record.id)) {
        for (const shelf of BACK_SHELVES) if (shelf !== home) takeOff(shelf, record.id);
      }
      if (home !== record.kind) putAtBack.add(record.id);
      if (home) changes[home].set(record.id, record);
    },
    finish() {
      const touched = SHELVES.filter((shelf) => changes[shelf].size > 0);
      const next = { ...studio } as Shelves;
      for (const shelf of touched) next[shelf] = next[shelf].with(changes[shelf]);
      return touched.length > 0 ? (next as Studio) : studio;
    },
  };
}

/** The studio with these versions in place of any that it held. Untouched tables stay the same. */
export function withRecords(studio: Studio, records: Iterable<Envelope>): Studio {
  const { add, finish } = shelvingIn(studio);
  for (const record of records) add(record);
  return finish();
}

/** The same for what may be a whole backup, while a screen is on show. */
export async function withRecordsInSlices(studio: Studio, records: Envelope[]): Promise<Studio> {
  const { add, finish } = shelvingIn(studio);
  await inSlices(records, (run) => run.forEach(add));
  return finish();
}

/** For work on every record of some kinds: its last answer stands until one of them changes. */
export function derivedFrom<Answer>(
  kinds: Kind[],
  work: (studio: Studio) => Answer,
): (studio: Studio) => Answer {
  let last: { studio: Studio; answer: Answer } | undefined;
  return (studio) => {
    if (!last || kinds.some((kind) => studio[kind] !== last?.studio[kind]))
      last = { studio, answer: work(studio) };
    return last.answer;
  };
}

/** Just these records, without the built-in ones that a device starts with. */
export const studioOfOnly = (records: Iterable<Envelope>): Studio =>
  withRecords(bareShelves as Studio, records);

export const NEW_STUDIO = studioOfOnly(BUILT_INS.values());
