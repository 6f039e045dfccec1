import { inSlices } from "@/utils/slices";
import { Table } from "@/utils/table";

import { BUILT_INS } from "./builtIns";
import { isKnownKind, KINDS } from "./kinds/kinds";
import { ownsOthers } from "./kinds/pointers";
import type { Envelope, Kind, KnownRecord, RecordOf } from "./records";
import { isReadable } from "./recordShapes";
import { isTombstone } from "./sync/deletes";

/** Everything that the photographer has, as one immutable value: a table of live records a kind. */
export type Studio = { readonly [K in Kind]: Table<RecordOf<K>> } & {
  /** Deleted records that still have their content. */
  readonly trash: Table<KnownRecord>;
  /** Tombstones of records that may have owned others. */
  readonly purgedOwners: Table<Envelope>;
  /** Records of a known kind whose fields make no sense. */
  readonly damaged: Table<Envelope>;
};

type TableName = keyof Studio;
type Tables = Record<TableName, Table<Envelope>>;

const OTHER_TABLES: TableName[] = ["trash", "purgedOwners", "damaged"];
const TABLES = [...KINDS, ...OTHER_TABLES];

const emptyTables = Object.fromEntries(TABLES.map((table) => [table, new Table()])) as Tables;

function tableFor(record: Envelope): TableName | undefined {
  if (isTombstone(record)) return ownsOthers(record.kind) ? "purgedOwners" : undefined;
  if (isReadable(record)) return record.deleted ? "trash" : record.kind;
  return isKnownKind(record.kind) && !record.deleted ? "damaged" : undefined;
}

interface StudioBuilder {
  add(record: Envelope): void;
  finish(): Studio;
}

function builderFrom(studio: Studio): StudioBuilder {
  const changes = Object.fromEntries(TABLES.map((table) => [table, new Map()])) as Record<
    TableName,
    Map<string, Envelope | undefined>
  >;
  const otherTablesInUse = OTHER_TABLES.some((table) => studio[table] !== emptyTables[table]);
  const putInOtherTable = new Set<string>();
  function takeOff(table: TableName, id: string): void {
    if (studio[table].get(id) || changes[table].has(id)) changes[table].set(id, undefined);
  }

  return {
    add(record) {
      const home = tableFor(record);
      if (home !== record.kind && isKnownKind(record.kind)) takeOff(record.kind, record.id);
      if (otherTablesInUse || putInOtherTable.has(record.id)) {
        for (const table of OTHER_TABLES) if (table !== home) takeOff(table, record.id);
      }
      if (home !== record.kind) putInOtherTable.add(record.id);
      if (home) changes[home].set(record.id, record);
    },
    finish() {
      const touched = TABLES.filter((table) => changes[table].size > 0);
      const next = { ...studio } as Tables;
      for (const table of touched) next[table] = next[table].with(changes[table]);
      return touched.length > 0 ? (next as Studio) : studio;
    },
  };
}

/** The studio with these versions in place of any that it held. Untouched tables stay the same. */
export function withRecords(studio: Studio, records: Iterable<Envelope>): Studio {
  const { add, finish } = builderFrom(studio);
  for (const record of records) add(record);
  return finish();
}

/** The same for what may be a whole backup, while a screen is on show. */
export async function withRecordsInSlices(studio: Studio, records: Envelope[]): Promise<Studio> {
  const { add, finish } = builderFrom(studio);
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
  withRecords(emptyTables as Studio, records);

export const NEW_STUDIO = studioOfOnly(BUILT_INS.values());

/** All that it holds, but for untouched built-in records. */
export const recordsOf = (studio: Studio): Envelope[] =>
  TABLES.flatMap((table): Envelope[] => studio[table].rows()).filter(
    (record) => record !== BUILT_INS.get(record.id),
  );
