import type { Envelope } from "../records";
import { DAY_IN_MS } from "../time";

export const KEPT_DAYS = 30;

/** How long the content of a deleted record, and a replaced version, can be brought back. */
export const KEPT_FOR = KEPT_DAYS * DAY_IN_MS;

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

export const isPurgedShoot = (record: Envelope): boolean =>
  record.kind === "shoot" && isTombstone(record);

/** The shoot that this record is hidden with, and purged with. A delete of its own must outlast that. */
export function owningShoot(record: Envelope & { shootId?: unknown }): string | undefined {
  const owned = record.kind === "payment" || record.kind === "shootChecklist";
  return owned && !record.deleted && typeof record.shootId === "string"
    ? record.shootId
    : undefined;
}

/** Then the shoot's payments are gone from here, and must be fetched from whoever still has them. */
export function returnsFromPurge(held: Envelope | undefined, merged: Envelope): boolean {
  return held !== undefined && isPurgedShoot(held) && !isTombstone(merged);
}
