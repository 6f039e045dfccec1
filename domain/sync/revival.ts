import { derivedId } from "@/utils/derivedId";
import { fieldOf } from "@/utils/json";

import { adopt, type Change, create, update } from "../edits";
import { handOver, heirOf } from "../kinds/heirs";
import { hasDependents, idIn, isDepending, pointersFrom, sourcesOf } from "../kinds/pointers";
import type { Conflict, DeleteReceipt, Envelope, KnownRecord } from "../records";
import type { Revision } from "../revise";
import type { Studio } from "../studio";
import { conflictsInReplacing } from "./conflicts";
import { KEPT_FOR, ownerIdOf } from "./deletes";
import { historyOf, lastEditOf, timeOf, wasEdited } from "./history";
import { importedPayments, paymentsEditedAt } from "./twins/importedPayments";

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
    const known = sourcesOf(studio, after, isDepending)
      .filter((source) => pointsTo(revised.get(source.id) ?? source, after))
      .map((source) => [source.id, lastEditOf(source)]);
    return create("deleteReceipt", receiptIdOf(after), { dependents: Object.fromEntries(known) });
  });
}

/** A deleted record, or this device's last copy of one that has been purged. */
export interface Deletion {
  record: KnownRecord;
  purgedAt?: number;
  /** Set in the sync that brought the delete: its time, and the ids that only this device had then. */
  news?: { at: number; unsent: ReadonlySet<string> };
}

function receiptOf(studio: Studio, record: Envelope): DeleteReceipt | undefined {
  // An app that writes no stamps writes no receipts, so any receipt is of an earlier delete.
  const isUnstamped = record.deleted && historyOf(record).fields.size === 0;
  return isUnstamped ? undefined : studio.deleteReceipt.get(receiptIdOf(record));
}

function madeAt(record: KnownRecord): number {
  const createdAt = "createdAt" in record && Date.parse(record.createdAt ?? "");
  return Math.min(createdAt || Infinity, historyOf(record).rest);
}

/** Whether whoever deleted can't have known this dependent or, if it is hidden too, its last edit. */
export function wasUnknown(
  studio: Studio,
  { record, purgedAt, news }: Deletion,
  dependent: KnownRecord,
): boolean {
  const isOwned = ownerIdOf(dependent) === record.id;
  const receipt = receiptOf(studio, record);
  if (receipt) {
    const knownUntil = fieldOf(receipt.dependents, dependent.id);
    return typeof knownUntil !== "number" || (isOwned && lastEditOf(dependent) > knownUntil);
  }
  if (madeAt(dependent) > (purgedAt ?? timeOf(record))) return true;
  if (!news) return false;
  // So young a tombstone is an Undo's, and that would have removed what it knew of.
  const wasUndone = purgedAt !== undefined && purgedAt > news.at - KEPT_FOR;
  return wasUndone || (news.unsent.has(dependent.id) && (isOwned || !wasEdited(dependent)));
}

/** Tells the user that the record is, or is not, `deleted` as they may have wanted. */
function notice(record: Envelope, deleted: boolean, neededBy: string | undefined): Change[] {
  return conflictsInReplacing({ ...record, deleted }, { ...record, deleted: !deleted }).map(
    (conflict) => adopt({ ...conflict, neededBy } as Conflict),
  );
}

/** Whether a payment that went out of sight with a merged twin has been changed elsewhere. */
function hidesAnEdit(studio: Studio, deletion: Deletion): boolean {
  const { record } = deletion;
  if (!paymentsEditedAt(studio, record)) return false;
  // Only the user merges such twins, and that leaves a receipt.
  return (
    !receiptOf(studio, record) ||
    importedPayments(studio, record).some((payment) => wasUnknown(studio, deletion, payment))
  );
}

function overturn(studio: Studio, deletion: Deletion): Change[] {
  const { record } = deletion;
  const heir = heirOf(studio, record);
  if (heir && hidesAnEdit(studio, deletion)) return [update(record, { deleted: false })];
  if (heir) return handOver(studio, record, heir);
  const copies: KnownRecord[] = "mergedInto" in record ? importedPayments(studio, record) : [];
  const dependents = sourcesOf(studio, record, isDepending).filter(
    (each) => !copies.includes(each),
  );
  const unknown = dependents.find((dependent) => wasUnknown(studio, deletion, dependent));
  if (unknown || (record.undone && wasEdited(record)))
    return [update(record, { deleted: false }), ...notice(record, true, unknown?.kind)];
  const mayHideMoney =
    deletion.news &&
    record.deleted &&
    !receiptOf(studio, record) &&
    dependents.some(({ kind }) => kind === "payment");
  return mayHideMoney ? notice(record, false, "payment") : [];
}

/** Brings back what was deleted or undone by someone who could not see what had been built on it. */
export const revivals = (studio: Studio, deletions: Deletion[]): Change[] =>
  deletions.flatMap((deletion) => overturn(studio, deletion));
