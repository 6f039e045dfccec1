import { messageParts } from "@/domain/sync/message";
import { SYNC_LIMITS, type SyncReply } from "@/domain/sync/protocol";
import { DAY_IN_MS } from "@/domain/time";

import { BATCH } from "./append";
import { push } from "./push";
import type { DeviceSession, Page, Store } from "./store";
import { readSyncRequest } from "./syncRequest";

const EMPTY_PAGE: Page = { bodies: [], nextCursor: null };

const iso = (time: number): string => new Date(time).toISOString();

function reply(fields: Omit<SyncReply, "changes">, bodies: string[]): Buffer {
  return Buffer.concat(messageParts(fields, bodies).map((part) => Buffer.from(part)));
}

/** Answers one sync call, from JSON to JSON. */
export async function exchange(
  store: Store,
  session: DeviceSession,
  request: string,
  now: number,
): Promise<Buffer> {
  const { since, seen, pageBytes, accepted, rejected } = readSyncRequest(request, now);
  // The device knows of more than this server told it, so the server was restored from a backup.
  // Its issued cursor then stays where it is, since the reply may be lost.
  const restored = Math.max(since, seen) > Math.max(session.issuedCursor, 0);
  const pushed = await push(store, session, accepted, { now, notesHead: !restored });
  const { headBefore, head, corrections } = pushed;
  const common = {
    now: iso(now),
    rejected: [...rejected, ...pushed.rejected],
    overruled: corrections.map(({ id }) => id).filter((id) => !pushed.conflictIds.has(id)),
  };

  if (restored || pushed.resetsDevices) {
    return reply({ ...common, serverTime: iso(0), reset: true, more: true }, []);
  }

  // The page stops short of what was just pushed, and leaves room for the batch that it ends on.
  const page = {
    since,
    head: headBefore,
    records: SYNC_LIMITS.records - BATCH.count + 1,
    bytes: Math.max(pageBytes - BATCH.size, 1),
  };
  const issuedCursor = pushed.pushedBy ? head : session.issuedCursor;
  const [{ bodies, nextCursor }] = await Promise.all([
    since < headBefore ? store.readPage(session.accountId, page) : EMPTY_PAGE,
    (head > issuedCursor || now - session.usedAt > DAY_IN_MS) && store.noteUse(session, head, now),
  ]);

  const more = nextCursor !== null;
  const canWait =
    more && corrections.reduce((size, { body }) => size + body.length, 0) > BATCH.size;
  const due = corrections.filter(
    ({ cursor }) => cursor <= since || (cursor > (nextCursor ?? headBefore) && !canWait),
  );
  const ahead = more && (await store.endOfPage(session.accountId, { ...page, since: nextCursor }));
  const cursors = {
    serverTime: iso(nextCursor ?? head),
    ahead: ahead ? iso(ahead) : undefined,
    head: iso(head),
  };
  return reply({ ...common, ...cursors, more }, [...bodies, ...due.map(({ body }) => body)]);
}
