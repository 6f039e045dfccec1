import { isChecklist } from "../checklists/items";
import type { Envelope, Stamp } from "../records";
import { MINUTE_IN_MS } from "../time";

const CLOCK_TOLERANCE = 5 * MINUTE_IN_MS;

/** The record's own stamp, or that of an item if one is newer, in milliseconds. */
export function newestStamp(record: Envelope): number {
  let newest = Date.parse(record.updatedAt) || 0;
  for (const { updatedAt } of isChecklist(record) ? record.items : []) {
    if (updatedAt) newest = Math.max(newest, Date.parse(updatedAt));
  }
  return newest;
}

/** One wrong clock must not win for ever, so the server turns such a record down. */
export const isFromTheFuture = (record: Envelope, now: number): boolean =>
  newestStamp(record) > now + CLOCK_TOLERANCE;

export function stampedNoLaterThan(record: Envelope, now: Stamp): Envelope {
  const held = <Part extends { updatedAt?: Stamp }>(part: Part): Part =>
    Date.parse(part.updatedAt ?? now) > Date.parse(now) ? { ...part, updatedAt: now } : part;
  return held(isChecklist(record) ? { ...record, items: record.items.map(held) } : record);
}
