import { idIn, ownerPointerOf, ownsOthers } from "../kinds/pointers";
import type { Envelope } from "../records";
import { DAY_IN_MS } from "../time";

export const KEPT_DAYS = 30;

/** How long the content of a deleted record can be brought back. */
export const KEPT_FOR = KEPT_DAYS * DAY_IN_MS;

/** Fields that say why a record is deleted. A live record has none of them. */
export const DELETE_REASONS = ["undone", "deletedWithClient", "mergedInto"];

const ENVELOPE_FIELDS = 4;

/** What a purge leaves. Without it, a device that was away would bring the record back. */
export const tombstoneOf = ({ kind, id, updatedAt }: Envelope): Envelope => ({
  kind,
  id,
  updatedAt,
  deleted: true,
});

export const isTombstone = (record: { deleted: boolean }): boolean =>
  record.deleted && Object.keys(record).length === ENVELOPE_FIELDS;

/** What deleting writes. A full account still takes these. */
export const isPartOfDelete = ({ kind, deleted }: Envelope): boolean =>
  deleted || kind === "deleteReceipt";

const isPurgedOwner = (record: Envelope): boolean => isTombstone(record) && ownsOthers(record.kind);

/** What this record is hidden with, and purged with. A delete of its own must outlast that. */
export function ownerIdOf(record: Envelope): string | undefined {
  const pointer = ownerPointerOf(record);
  return pointer && !record.deleted ? idIn(record, pointer) : undefined;
}

/** Then what it owned is gone from here, and must be fetched from whoever still has it. */
export function returnsFromPurge(held: Envelope | undefined, merged: Envelope): boolean {
  return held !== undefined && isPurgedOwner(held) && !isTombstone(merged);
}
