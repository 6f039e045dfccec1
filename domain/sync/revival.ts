import { derivedId } from "@/utils/derivedId";

import { adopt, type Change, create, update } from "../edits";
import {
  hasDependents,
  idIn,
  isDepending,
  pointersFrom,
  pointersTo,
  sourcesOf,
} from "../kinds/pointers";
import type { Envelope, KnownRecord } from "../records";
import type { Revision } from "../revise";
import type { Studio } from "../studio";
import { conflictsInReplacing } from "./conflicts";
import { historyOf, timeOf, wasEdited } from "./history";

const receiptIdOf = ({ id }: Envelope): string => derivedId("deleteReceipt", id);

const pointsTo = (source: Envelope, { id }: Envelope): boolean =>
  !source.deleted && pointersFrom(source.kind).some((pointer) => idIn(source, pointer) === id);

/** Notes, for each record that an edit deleted, what the user could see depend on it and left be. */
export function receiptsFor(revisions: Revision[], studio: Studio): Change[] {
  const deleted = revisions.filter(
    ({ before, after }) => after.deleted && !before?.deleted && hasDependents(after.kind),
  );
  if (deleted.length === 0) return [];
  const revised = new Map(revisions.map(({ after }) => [after.id, after]));
  return deleted.map(({ after }) => {
    const dependentIds = sourcesOf(studio, after, isDepending)
      .filter((source) => pointsTo(revised.get(source.id) ?? source, after))
      .map(({ id }) => id);
    return create("deleteReceipt", receiptIdOf(after), { dependentIds: dependentIds.sort() });
  });
}

/** A deleted record. If it has been purged, it is this device's last copy under the tombstone's stamp. */
export interface Deletion {
  record: KnownRecord;
  purgedAt?: number;
  /** Ids that only this device had when it learned of the delete. */
  unsent?: ReadonlySet<string>;
}

function madeAt(record: KnownRecord): number {
  const createdAt = "createdAt" in record && Date.parse(record.createdAt ?? "");
  return Math.min(createdAt || Infinity, historyOf(record).rest);
}

/** Tells whether a dependent was unknown to whoever deleted. Without a receipt, a later one was. */
export function unknownTo(
  studio: Studio,
  { record, purgedAt, unsent }: Deletion,
): (dependent: KnownRecord) => boolean {
  // An app that writes no stamps writes no receipts, so any receipt is of an earlier delete.
  const isUnstamped = record.deleted && historyOf(record).fields.size === 0;
  const receipt = isUnstamped ? undefined : studio.deleteReceipt.get(receiptIdOf(record));
  const known = new Set(receipt?.dependentIds);
  return (dependent) =>
    receipt
      ? !known.has(dependent.id)
      : unsent?.has(dependent.id) === true || madeAt(dependent) > (purgedAt ?? timeOf(record));
}

function revive({ record }: Deletion, neededBy: string | undefined): Change[] {
  const [deleted, live] = [
    { ...record, deleted: true },
    { ...record, deleted: false },
  ];
  const notices = conflictsInReplacing(deleted, live).map((notice) => ({ ...notice, neededBy }));
  return [update(record, { deleted: false }), ...notices.map(adopt)];
}

function overturn(studio: Studio, deletion: Deletion): Change[] {
  const { record } = deletion;
  const heir = record.kind === "client" ? studio.client.get(record.mergedInto) : undefined;
  if (heir) {
    return pointersTo(record.kind).flatMap(({ name, sources }) =>
      sources(studio, record.id).map((source) => update(source, { [name]: heir.id })),
    );
  }
  const dependents = sourcesOf(studio, record, isDepending);
  const unknown = dependents.length > 0 ? dependents.find(unknownTo(studio, deletion)) : undefined;
  return unknown || (record.undone && wasEdited(record)) ? revive(deletion, unknown?.kind) : [];
}

/** Brings back what was deleted or undone by someone who could not see what had been built on it. */
export const revivals = (studio: Studio, deletions: Deletion[]): Change[] =>
  deletions.flatMap((deletion) => overturn(studio, deletion));
