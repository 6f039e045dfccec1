import { isChecklist, stampedItems, withItems } from "../checklists/items";
import type { Envelope, Stamp, Version } from "../records";
import { MINUTE_IN_MS } from "../time";
import { historyOf, noLaterThan, timeOf, withHistory } from "./history";

const CLOCK_TOLERANCE = 5 * MINUTE_IN_MS;

/** The record's own stamp, or that of an item if one is newer, in milliseconds. */
export function newestStamp(record: Envelope): number {
  let newest = timeOf(record);
  for (const { updatedAt } of isChecklist(record) ? record.items : []) {
    if (updatedAt) newest = Math.max(newest, Date.parse(updatedAt));
  }
  return newest;
}

/** One wrong clock must not win for ever, so the server turns such a record down. */
export const isFromTheFuture = (record: Envelope, now: number): boolean =>
  newestStamp(record) > now + CLOCK_TOLERANCE;

type Restamp = <Part extends Version>(part: Part) => Part;

const withItsItems = (record: Envelope, restamp: Restamp): Envelope =>
  restamp(isChecklist(record) ? withItems(record, stampedItems(record).map(restamp)) : record);

export function stampedNoLaterThan(record: Envelope, now: Stamp): Envelope {
  const limit = Date.parse(now);
  return withItsItems(record, (part) => {
    if (timeOf(part) <= limit) return part;
    return part.stamps
      ? withHistory(part, noLaterThan(historyOf(part), limit), limit)
      : { ...part, updatedAt: now };
  });
}

/** As if it had been made at that moment, in ignorance of every other version. */
export function asIfMadeAt(record: Envelope, updatedAt: Stamp): Envelope {
  return withItsItems(record, ({ stamps: _stamps, ...part }) => ({ ...part, updatedAt }) as never);
}
