import { bare, KEPT_FOR } from "@/domain/sync/deletes";

import { append } from "./push";
import { SESSION_LAPSES_AFTER } from "./signIn";
import type { Store } from "./store";

/** Removes what has had its time. Several processes may run it at once. */
export async function purge(store: Store, now: number): Promise<void> {
  await store.dropExpired(now, now - SESSION_LAPSES_AFTER);
  for (const accountId of await store.accountsToPurge(now - KEPT_FOR)) {
    await store.withLedger(accountId, async (ledger) => {
      const envelopes = (await ledger.readDeletedBefore(now - KEPT_FOR)).map((body) =>
        bare(JSON.parse(body)),
      );
      await append(
        ledger,
        envelopes.map((record) => ({ record, body: JSON.stringify(record) })),
        now,
      );
      await ledger.dropWhatPurgedShootsOwn();
    });
  }
}
