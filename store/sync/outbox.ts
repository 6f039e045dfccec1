import { isPartOfDelete } from "@/domain/sync/deletes";
import { SYNC_LIMITS } from "@/domain/sync/protocol";
import type { RecordStorage, Row } from "@/services/storage/recordStorage";
import { inBatches } from "@/utils/collections";

import { recordsIn } from "../writing";

export interface Outbox {
  /** Empty once all has been given. */
  nextPage(): Promise<Row[]>;
  /** Leaves all else out of later pages, since a full account would turn it down at every sync. */
  keepToDeletes(onLeftOut: (id: string) => void): void;
}

/** Gives the rows with these ids a page at a time. It uses up the list. */
export function outboxOf(storage: RecordStorage, ids: string[], pageSize: number): Outbox {
  let pages: Row[][] = [];
  let leaveOut: ((id: string) => void) | undefined;

  function isToBeSent({ id, body }: Row): boolean {
    if (!leaveOut || recordsIn([body]).some(isPartOfDelete)) return true;
    leaveOut(id);
    return false;
  }

  async function readPages(): Promise<Row[][]> {
    const next = ids.splice(0, SYNC_LIMITS.records);
    const rows = await storage.transact((transaction) => transaction.read(next));
    return inBatches(
      rows.filter(({ changed }) => changed),
      { count: SYNC_LIMITS.records, size: pageSize },
      ({ body }) => body.length,
    );
  }

  return {
    async nextPage() {
      while (pages.length + ids.length > 0) {
        if (pages.length === 0) pages = await readPages();
        const page = pages.shift()?.filter(isToBeSent);
        if (page?.length) return page;
      }
      return [];
    },
    keepToDeletes: (onLeftOut) => void (leaveOut = onLeftOut),
  };
}
