import { type Change, update } from "../edits";
import type { Envelope, KnownRecord } from "../records";
import type { Studio } from "../studio";
import { importedPayments } from "../sync/twins/importedPayments";
import { idIn, pointersTo } from "./pointers";

/** The live record that a deleted one was merged into, through any number of merges. */
export function heirOf(studio: Studio, merged: KnownRecord): KnownRecord | undefined {
  const chain = new Set([merged]);
  // The loop also visits what it adds, and ends at a circle.
  for (const record of chain) {
    const id = idIn(record, { name: "mergedInto" });
    const next = studio[merged.kind].get(id) ?? studio.trash.get(id);
    if (!next?.deleted) return next;
    chain.add(next);
  }
  return undefined;
}

/** Points all that points to one record to another, but for the payments that both were imported with. */
export function handOver(studio: Studio, from: KnownRecord, heir: Envelope): Change[] {
  const copies: KnownRecord[] = importedPayments(studio, from);
  return pointersTo(from.kind).flatMap(({ name, sources }) =>
    sources(studio, from.id)
      .filter((source) => !copies.includes(source))
      .map((source) => update(source, { [name]: heir.id })),
  );
}
