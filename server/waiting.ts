import type { RequestHandler } from "express";

import { LONGEST_WAIT } from "@/domain/sync/protocol";

import { notSignedIn, TooOften } from "./httpError";
import type { DeviceSession, Store } from "./store";
import { timeIn } from "./syncRequest";

/** For one account, in one process. */
export const MOST_WAITERS = 32;

/** Holds each call until its account has changed. A waiter costs a timer, and no database connection. */
export function waitForChange(store: Store, stopping?: AbortSignal): RequestHandler {
  const dismissals = new Set<() => void>();
  stopping?.addEventListener("abort", () => dismissals.forEach((dismiss) => dismiss()));

  return (request, response, fail) => {
    const { accountId, tokenHash, head }: DeviceSession = response.locals.session;
    const since = timeIn(request.body?.since, "since");
    function answer(changed: boolean): void {
      // So that the next call goes to another process.
      if (stopping?.aborted) response.set("Connection", "close");
      response.json({ changed });
    }
    if (head !== since || stopping?.aborted || response.closed) return answer(head !== since);
    if (store.news.listenerCount(accountId) >= MOST_WAITERS)
      throw new TooOften("Too many of this account's devices are waiting.", LONGEST_WAIT);

    /** False if it has left already. */
    function leave(): boolean {
      clearTimeout(timer);
      store.news.off(accountId, look);
      return dismissals.delete(dismiss);
    }
    async function look(isLast = false): Promise<void> {
      try {
        const session = await store.findSession(tokenHash);
        if (!session) throw notSignedIn();
        if ((isLast || session.head !== since) && leave()) answer(session.head !== since);
      } catch (error) {
        if (leave()) fail(error);
      }
    }
    const dismiss = (): void => void (leave() && answer(false));

    // The last look finds what was never announced, as behind a pooler.
    const timer = setTimeout(() => look(true), LONGEST_WAIT);
    dismissals.add(dismiss);
    store.news.on(accountId, look);
    response.on("close", leave);
    // A write may have come since the token was checked.
    return look();
  };
}
