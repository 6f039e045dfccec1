import { SYNC_LIMITS, type SyncReply } from "@/domain/sync/protocol";
import { DAY_IN_MS } from "@/domain/time";

import { notSignedIn } from "./httpError";
import { BATCH, push, type Pushed } from "./push";
import type { Page, Session, Store } from "./store";
import { readSyncRequest, type Serialised } from "./syncRequest";

const EMPTY_PAGE: Page = { bodies: "", stoppedAt: null };

const iso = (time: number): string => new Date(time).toISOString();

/** Stored bodies go out as they are, without being parsed. */
function replyText(fields: Omit<SyncReply, "changes">, bodies: string[]): string {
  return `${JSON.stringify(fields).slice(0, -1)},"changes":[${bodies.filter(Boolean).join(",")}]}`;
}

async function pushIfAny(
  store: Store,
  { accountId, head }: Session,
  records: Serialised[],
  now: number,
): Promise<Pushed> {
  if (records.length === 0)
    return { headBefore: head, head, corrections: [], rejected: [], everyoneStartsOver: false };
  const pushed = await store.withLedger(accountId, (ledger) => push(ledger, records, now));
  if (!pushed) throw notSignedIn();
  return pushed;
}

/** Answers one sync call, with the reply as JSON. */
export async function exchange(
  store: Store,
  session: Session,
  request: unknown,
  now: number,
): Promise<string> {
  const { since, seen, pageBytes, accepted, rejected } = readSyncRequest(request, now);
  const pushed = await pushIfAny(store, session, accepted, now);
  const { headBefore, head, corrections } = pushed;
  const common = {
    now: iso(now),
    rejected: [...rejected, ...pushed.rejected],
    overruled: corrections.map(({ id }) => id),
  };

  // The device knows of more than this server told it, so the server was restored from a backup.
  // The mark stays where it is, since this reply may be lost.
  if (Math.max(since, seen) > Math.max(session.mark, 0) || pushed.everyoneStartsOver) {
    return replyText({ ...common, serverTime: iso(0), reset: true, more: true }, []);
  }

  // The page stops short of what was just pushed, and leaves room for the batch that it ends on.
  const page = {
    after: since,
    upTo: headBefore,
    records: SYNC_LIMITS.records - BATCH.count + 1,
    bytes: Math.max(pageBytes - BATCH.size, 1),
  };
  const [{ bodies, stoppedAt }] = await Promise.all([
    since < headBefore ? store.readPage(session.accountId, page) : EMPTY_PAGE,
    (head > session.mark || now - session.usedAt > DAY_IN_MS) && store.noteUse(session, head, now),
  ]);

  const more = stoppedAt !== null;
  const canWait =
    more && corrections.reduce((size, { body }) => size + body.length, 0) > BATCH.size;
  const due = corrections.filter(
    ({ stamp }) => stamp <= since || (stamp > (stoppedAt ?? headBefore) && !canWait),
  );
  return replyText({ ...common, serverTime: iso(stoppedAt ?? head), head: iso(head), more }, [
    bodies,
    ...due.map(({ body }) => body),
  ]);
}
