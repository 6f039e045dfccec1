import { KEPT_FOR, tombstoneOf } from "@/domain/sync/deletes";

import { appending } from "./append";
import { SESSION_LAPSES_AFTER } from "./signIn";
import type { Store } from "./store";
import { serialised } from "./syncRequest";

async function emptyOldDeletes(store: Store, accountId: string, now: number): Promise<void> {
  for (;;) {
    const due = await store.readDeletedBefore(accountId, now - KEPT_FOR);
    if (!due?.records.length) return;
    const envelopes = due.records.map(({ body }) => serialised(tombstoneOf(JSON.parse(body))));
    const write = appending(envelopes, due.head, now);
    if (await store.write(accountId, write)) return;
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
