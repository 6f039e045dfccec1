import { SYNC_LIMITS } from "@/domain/sync/protocol";
import type { RecordStorage, Row } from "@/services/storage/recordStorage";
import { inBatches } from "@/utils/collections";

/** Gives the rows with these ids a page at a time, and then empty pages. It uses up the list. */
export function outboxOf(
  storage: RecordStorage,
  ids: string[],
  pageSize: number,
): () => Promise<Row[]> {
  let pages: Row[][] = [];
  return async () => {
    while (pages.length === 0 && ids.length > 0) {
      const next = ids.splice(0, SYNC_LIMITS.records);
      const rows = await storage.transact((transaction) => transaction.read(next));
      pages = inBatches(
        rows.filter(({ changed }) => changed),
        { count: SYNC_LIMITS.records, size: pageSize },
        ({ body }) => body.length,
      );
    }
    return pages.shift() ?? [];
  };
}
