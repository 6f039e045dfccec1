import { groupBy } from "@/utils/collections";
import { grouping } from "@/utils/indexes";
import { fieldOf } from "@/utils/json";
import type { Table } from "@/utils/table";

import type { Envelope, Kind, KnownRecord, RecordOf } from "../records";
import type { Studio } from "../studio";
import type { Dependence } from "./fields";
import { fieldsOf, KINDS } from "./kinds";

/** A field by which records of one kind point to another. */
export interface Pointer {
  from: Kind;
  name: string;
  to: Kind;
  as: Dependence;
  /** The live records that point to this id. */
  sources(studio: Studio, id: string): readonly KnownRecord[];
}

export function idIn(record: Envelope, { name }: Pick<Pointer, "name">): string | undefined {
  const id = fieldOf(record, name);
  return typeof id === "string" ? id : undefined;
}

const POINTERS = KINDS.flatMap((from) =>
  Object.entries(fieldsOf(from)).flatMap(([name, { pointsTo }]): Pointer[] => {
    if (!pointsTo) return [];
    const index = grouping<KnownRecord>((record) => idIn(record, { name }));
    const sources: Pointer["sources"] = (studio, id) =>
      index(studio[from] as Table<KnownRecord>, id);
    return [{ from, name, to: pointsTo.kind, as: pointsTo.as, sources }];
  }),
);

const bySource = groupBy<Pointer, string>(POINTERS, ({ from }) => from);
const byTarget = groupBy<Pointer, string>(POINTERS, ({ to }) => to);

export const pointersFrom = (kind: string): Pointer[] => bySource.get(kind) ?? [];
export const pointersTo = (kind: string): Pointer[] => byTarget.get(kind) ?? [];

export const isOwning = ({ as }: Pointer): boolean => as === "owner";
export const isDepending = ({ as }: Pointer): boolean => as !== "mentioned";

/** Finds the live records of a kind that point to an id by this field, in no particular order. */
export function pointingBy<K extends Kind>(
  kind: K,
  name: keyof RecordOf<K>,
): (studio: Studio, id: string) => readonly RecordOf<K>[] {
  const pointer = pointersFrom(kind).find((each) => each.name === name);
  if (!pointer) throw new Error(`${kind}.${String(name)} is not described as a pointer`);
  return pointer.sources as ReturnType<typeof pointingBy<K>>;
}

/** The live records that point to this one. */
export function sourcesOf(
  studio: Studio,
  { kind, id }: Envelope,
  wanted: (pointer: Pointer) => boolean = () => true,
): KnownRecord[] {
  return pointersTo(kind).flatMap((pointer) =>
    wanted(pointer) ? pointer.sources(studio, id) : [],
  );
}

/** The live records that this one points to. */
export function targetsOf(studio: Studio, record: Envelope): KnownRecord[] {
  return pointersFrom(record.kind).flatMap(
    (pointer) => studio[pointer.to].get(idIn(record, pointer)) ?? [],
  );
}

export const ownsOthers = (kind: string): boolean => pointersTo(kind).some(isOwning);

/** Whether a delete of such a record can be overturned by one that depends on it. */
export const hasDependents = (kind: string): boolean => pointersTo(kind).some(isDepending);

/** Where a kind can have either of two owners, it is the pointer that this record has set. */
export const ownerPointerOf = (record: Envelope): Pointer | undefined =>
  pointersFrom(record.kind).find((each) => isOwning(each) && idIn(record, each) !== undefined);
