import { isBare, owningShoot } from "@/domain/sync/deletes";
import { PAGE_BYTES, SYNC_LIMITS } from "@/domain/sync/protocol";
import { inBatches } from "@/utils/collections";

import type { Write } from "./store";
import type { Serialised } from "./syncRequest";

/** A page can end only between stamps, so a large push is stored under several. */
export const BATCH = { count: SYNC_LIMITS.records / 4, size: PAGE_BYTES / 4 };

/** The write that stores these records under new, strictly increasing stamps. */
export function appending(records: Iterable<Serialised>, headBefore: number, now: number): Write {
  const write: Write = { headBefore, head: headBefore, records: [] };
  for (const batch of inBatches(records, BATCH, ({ bytes }) => bytes)) {
    write.head = Math.max(now, write.head + 1);
    for (const { record, body } of batch) {
      write.records.push({
        id: record.id,
        body,
        stamp: write.head,
        deletedAt: record.deleted && !isBare(record) ? now : null,
        owningShoot: owningShoot(record) ?? null,
        purged: isBare(record),
      });
    }
  }
  return write;
}
