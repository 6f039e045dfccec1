import { isPartOfDelete, KEPT_DAYS } from "@/domain/sync/deletes";
import { MEGABYTE } from "@/domain/sync/protocol";

import type { Size } from "./store";
import type { Serialised } from "./syncRequest";

/** The most that an account's live records may take: about 250,000 shoots. */
export const ACCOUNT_BYTES = 500 * MEGABYTE;

/** With what is deleted. New work stops first, which leaves room to delete all that is live. */
const TOTAL_BYTES = { forNewWork: 2 * ACCOUNT_BYTES, forDeletes: 3 * ACCOUNT_BYTES };

const FULL =
  "Your account is full. New work stays on this device until you delete some old shoots or notes.";
const FULL_OF_DELETED = `Your account is full. New work stays on this device until what you deleted is cleared, within ${KEPT_DAYS} days.`;

/** An account's size once this record is stored, in place of the one before it. */
export function sizeWith(size: Size, stored: Serialised, replaced?: Serialised): Size {
  return {
    live: size.live + liveBytes(stored) - (replaced ? liveBytes(replaced) : 0),
    total: size.total + stored.bytes - (replaced?.bytes ?? 0),
  };
}

function liveBytes({ record, bytes }: Serialised): number {
  return isPartOfDelete(record) ? 0 : bytes;
}

/** Why an account may not go from one size to the other for this record, if it may not. */
export function lackOfRoom(before: Size, after: Size, { record }: Serialised): string | undefined {
  const outgrows = (part: keyof Size, most: number): boolean =>
    after[part] > Math.max(before[part], most);
  if (isPartOfDelete(record))
    return outgrows("total", TOTAL_BYTES.forDeletes) ? FULL_OF_DELETED : undefined;
  if (outgrows("total", TOTAL_BYTES.forNewWork)) return FULL_OF_DELETED;
  return outgrows("live", ACCOUNT_BYTES) ? FULL : undefined;
}
