import { MINUTE_IN_MS } from "@/domain/time";
import { failedAs } from "@/services/sync/syncApi";
import { pause } from "@/utils/pause";

import type { SyncServices } from "./createSync";
import { readLink, tokenFor } from "./link";

/** With the minute's sync, this keeps an idle device to three requests a minute behind any proxy. */
const BETWEEN_WAITS = 31_000;
const AFTER_NO_SUCH_CALL = 10 * MINUTE_IN_MS;

/** Syncs whenever the server says that something has changed, until the signal is aborted. */
export async function watchServer(
  { api, storage, secrets, exclusively, now }: SyncServices,
  sync: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  // A sync that is under way is about to move the cursor.
  const linkAtRest = (): ReturnType<typeof readLink> =>
    exclusively(() => storage.transact(readLink));

  /** Resolves with whether the device has moved on. */
  async function waitOnce(): Promise<boolean> {
    const link = await linkAtRest();
    const token = await tokenFor(secrets, link);
    if (!link || !token || !(await api.waitForChange(token, link.since, signal))) return false;
    const hasMoved = async (): Promise<boolean> => (await linkAtRest())?.since !== link.since;
    // The change may be this device's own.
    if (!(await hasMoved())) await sync();
    return hasMoved();
  }

  while (!signal.aborted) {
    const started = now();
    const spacing = await waitOnce().then(
      (hasMoved) => (hasMoved ? 0 : BETWEEN_WAITS),
      async (error: unknown) => {
        if (failedAs("unauthorised", error)) await sync();
        return failedAs("missing", error) ? AFTER_NO_SUCH_CALL : BETWEEN_WAITS;
      },
    );
    const left = spacing - Math.max(now() - started, 0);
    if (left > 0) await pause(left, signal);
  }
}
