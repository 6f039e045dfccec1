import { messageParts } from "@/domain/sync/message";
import { SYNC_LIMITS, type SyncReply } from "@/domain/sync/protocol";
import { DAY_IN_MS } from "@/domain/time";

import { BATCH } from "./append";
import { push, type Pushed } from "./push";
import type { DeviceSession, Page, PageRequest, Store } from "./store";
import { readSyncRequest } from "./syncRequest";

const EMPTY_PAGE: Page = { bodies: [], nextCursor: null };

const iso = (time: number): string => new Date(time).toISOString();

/** Stops short of what was just pushed, but widens to take in corrections that need pages. */
function spanToRead(since: number, pushed: Pushed): Pick<PageRequest, "since" | "head"> {
  const span = { since, head: pushed.headBefore };
  for (const cursor of pushed.corrections ? [] : pushed.correctedAt) {
    span.since = Math.min(span.since, cursor - 1);
    span.head = Math.max(span.head, cursor);
  }
  return span;
}

/** Answers one sync call, from JSON to JSON. It counts what it receives, merges with and sends. */
export async function exchange(
  store: Store,
  session: DeviceSession,
  request: string,
  now: number,
  countBytes: (count: number) => void = () => undefined,
): Promise<Buffer> {
  function reply(fields: Omit<SyncReply, "changes">, bodies: string[]): Buffer {
    const message = Buffer.concat(messageParts(fields, bodies).map((part) => Buffer.from(part)));
    countBytes(message.length);
    return message;
  }

  countBytes(request.length);
  const { since, seen, pageBytes, accepted, rejected } = readSyncRequest(request, now);
  // The device knows of more than this server told it, so the server was restored from a backup.
  // Its issued cursor then stays where it is, since the reply may be lost.
  const restored = Math.max(since, seen) > Math.max(session.issuedCursor, 0);
  const pushed = await push(store, session, accepted, { now, notesHead: !restored, countBytes });
  const { head, corrections = [], overruled } = pushed;
  const common = {
    now: iso(now),
    rejected: [...rejected, ...pushed.rejected],
    overruled,
  };

  if (restored || pushed.resetsDevices) {
    return reply({ ...common, serverTime: iso(0), reset: true, more: true }, []);
  }

  // The page leaves room for the batch that it ends on.
  const page = {
    ...spanToRead(since, pushed),
    records: SYNC_LIMITS.records - BATCH.count + 1,
    bytes: Math.max(pageBytes - BATCH.size, 1),
  };
  const issuedCursor = pushed.pushedBy ? head : session.issuedCursor;
  const [{ bodies, nextCursor }] = await Promise.all([
    page.since < page.head ? store.readPage(session.accountId, page) : EMPTY_PAGE,
    (head > issuedCursor || now - session.usedAt > DAY_IN_MS) && store.noteUse(session, head, now),
  ]);

  const more = nextCursor !== null;
  const due = corrections.filter(
    ({ cursor }) => cursor <= since || cursor > (nextCursor ?? page.head),
  );
  const ahead = more && (await store.endOfPage(session.accountId, { ...page, since: nextCursor }));
  const cursors = {
    serverTime: iso(nextCursor ?? head),
    ahead: ahead ? iso(ahead) : undefined,
    head: iso(head),
  };
  return reply({ ...common, ...cursors, more }, [...bodies, ...due.map(({ body }) => body)]);
}
