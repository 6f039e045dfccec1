import { isTombstone, ownerIdOf } from "@/domain/sync/deletes";
import { PAGE_BYTES, SYNC_LIMITS } from "@/domain/sync/protocol";
import { inBatches } from "@/utils/collections";

import type { Write } from "./store";
import type { Serialised } from "./syncRequest";

/** A page can end only between cursors, so a large push is stored under several. */
export const BATCH = { count: SYNC_LIMITS.records / 4, size: PAGE_BYTES / 4 };

type Appended = Pick<Write, "headBefore" | "head" | "records">;

/** The write that stores these records under new, strictly increasing cursors. */
export function appending(
  records: Iterable<Serialised>,
  headBefore: number,
  now: number,
): Appended {
  const write: Appended = { headBefore, head: headBefore, records: [] };
  for (const batch of inBatches(records, BATCH, ({ bytes }) => bytes)) {
    write.head = Math.max(now, write.head + 1);
    for (const { record, body } of batch) {
      write.records.push({
        id: record.id,
        body,
        cursor: write.head,
        deletedAt: record.deleted && !isTombstone(record) ? now : null,
        ownerId: ownerIdOf(record) ?? null,
        purged: isTombstone(record),
      });
    }
  }
  return write;
}
