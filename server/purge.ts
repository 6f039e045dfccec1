import { KEPT_FOR, tombstoneOf } from "@/domain/sync/deletes";

import { sizeWith } from "./accountSize";
import { appending } from "./append";
import { SESSION_LAPSES_AFTER } from "./signIn";
import type { Store } from "./store";
import { parsed, type Serialised, serialised } from "./syncRequest";

async function emptyOldDeletes(store: Store, accountId: string, now: number): Promise<void> {
  for (;;) {
    const due = await store.readDeletedBefore(accountId, now - KEPT_FOR);
    if (!due?.records.length) return;
    const tombstones: Serialised[] = [];
    let { size } = due;
    for (const deleted of due.records.flatMap(({ body }) => (body ? parsed(body) : []))) {
      const tombstone = serialised(tombstoneOf(deleted.record));
      tombstones.push(tombstone);
      size = sizeWith(size, tombstone, deleted);
    }
    // What didn't fit the snapshot, or lost to another write, is found by the next read.
    await store.write(accountId, { ...appending(tombstones, due.head, now), size });
  }
}

/** Removes what has had its time. Several processes may run it at once. */
export async function purge(store: Store, now: number): Promise<void> {
  await store.dropExpired(now, now - SESSION_LAPSES_AFTER);
  for (const accountId of await store.accountsToPurge(now - KEPT_FOR)) {
    await emptyOldDeletes(store, accountId, now);
    await store.dropWhatTombstonesOwn(accountId);
  }
}
