import type { Change } from "@/domain/edits";
import type { Conflict } from "@/domain/records";
import { keepAsShot } from "@/domain/sync/completedFamilies";
import { conflictsInMerge, conflictsOfUnsent } from "@/domain/sync/conflicts";
import { isTombstone, returnsFromPurge } from "@/domain/sync/deletes";
import { AUTOMATIC } from "@/domain/sync/history";
import { withKind } from "@/domain/sync/kindless";
import { merge } from "@/domain/sync/merge";
import type { Cursor, SyncReply } from "@/domain/sync/protocol";
import { isFromTheFuture, stampedNoLaterThan } from "@/domain/sync/stamps";
import { mended } from "@/domain/sync/versions";
import type { Row } from "@/services/storage/recordStorage";
import type { Answer, ReceivedReply } from "@/services/sync/syncApi";
import { sameJson } from "@/utils/json";

import { type Entry, storeChanges, storeNew, type Writing } from "../writing";
import { type Link, noteReset, readLink, startOver, writeLink } from "./link";
import { keepLastCopies } from "./revive";

export interface Outcome {
  /** Whether the cursor in the reply is void, and sync has to begin again from what is stored. */
  interrupted: boolean;
  /** Records that the server will not take as they are, with its reasons. */
  refused: ReadonlyMap<string, string>;
  /** Whether the clock turned out to have been fast. */
  restamped: boolean;
}

const UNEVENTFUL: Outcome = {
  interrupted: false,
  refused: new Map(),
  restamped: false,
};

export const cursorAfter = ({ serverTime, head }: Answer["outline"]): Cursor => ({
  since: serverTime,
  seen: head,
});

/** A record that was edited again in flight keeps its flag. */
async function unflagDelivered(
  writing: Writing,
  sent: Row[],
  { rejected = [], overruled }: SyncReply,
): Promise<void> {
  const delivered = new Map<string | null, string>(sent.map(({ id, body }) => [id, body]));
  for (const { id } of rejected) delivered.delete(id);
  const notTaken = new Set(overruled);
  const rows = await writing.read(sent.map(({ id }) => id));
  await writing.write(
    rows
      .filter(({ id, body }) => delivered.get(id) === body)
      .map(({ id, body, ownEdit }) => ({
        id,
        body,
        changed: false,
        ownEdit: notTaken.has(id) ? ownEdit : ownEdit && "sent",
      })),
  );
}

/** Restamps what a fast clock got rejected, and gives back the rest. */
async function mendRejected(
  writing: Writing,
  { rejected = [], serverTime, now = serverTime }: SyncReply,
): Promise<Outcome["refused"]> {
  const refused = new Map(rejected.map(({ id, reason }) => [id ?? "", reason]));
  const entries = [...(await writing.get([...refused.keys()])).values()];
  const early = entries.filter(({ record }) => isFromTheFuture(record, Date.parse(now)));
  await writing.put(
    early.map((entry) => ({ ...entry, record: stampedNoLaterThan(entry.record, now) })),
  );
  for (const { record } of early) refused.delete(record.id);
  return refused;
}

/** Resolves with whether sync has to start over. */
async function takeChanges(writing: Writing, { changes, bodies }: ReceivedReply): Promise<boolean> {
  const held = await writing.get(changes.map(({ id }) => id));
  const entries: Entry[] = [];
  const conflicts: Conflict[] = [];
  const purged: Parameters<typeof keepLastCopies>[1] = [];
  const corrections: Change[] = [];
  let startsOver = false;

  for (const [position, change] of changes.entries()) {
    const entry = held.get(change.id);
    const arriving = withKind(change, entry?.record);
    const body = arriving === change ? bodies?.[position] : undefined;
    const own = entry && mended(entry.record, arriving);
    const record = merge(own, arriving);
    const changed = !sameJson(record, arriving);
    conflicts.push(...conflictsInMerge(own, arriving, record));
    if (record === entry?.record && changed === entry.changed) continue;
    entries.push(
      record === arriving
        ? { record, body, changed, ownEdit: null }
        : { record, changed, ownEdit: entry?.ownEdit ?? null },
    );
    if (!own) continue;
    startsOver ||= returnsFromPurge(own, record);
    if (entry.ownEdit === "unsent") conflicts.push(...conflictsOfUnsent(own, record));
    if (isTombstone(record)) purged.push({ copy: own, tombstone: record });
    corrections.push(...keepAsShot(own, record));
  }

  await writing.put(entries);
  await storeNew(writing, conflicts);
  await keepLastCopies(writing, purged);
  if (corrections.length > 0) await storeChanges(writing, corrections, AUTOMATIC);
  return startsOver;
}

/** Stores a reply's records and its cursor, which must share one transaction. */
export async function storeReply(
  writing: Writing,
  link: Link,
  sent: Row[],
  reply: ReceivedReply,
): Promise<Outcome> {
  const stored = await readLink(writing);
  // A late reply to an earlier sign-in.
  if (stored?.id !== link.id) return { ...UNEVENTFUL, interrupted: true };

  // Most replies have little to store, and on a phone each call is a trip to SQLite's thread.
  if (sent.length > 0) await unflagDelivered(writing, sent, reply);
  const refused = reply.rejected?.length ? await mendRejected(writing, reply) : UNEVENTFUL.refused;
  const startsOver = reply.changes.length > 0 && (await takeChanges(writing, reply));
  const interrupted = startsOver || reply.reset === true;
  const moved = { ...link, ...cursorAfter(reply) };
  if (reply.reset && reply.now) await noteReset(writing, reply.now);
  if (interrupted) await startOver(writing, link);
  else if (!sameJson(moved, stored)) await writeLink(writing, moved);
  return { interrupted, refused, restamped: refused.size < (reply.rejected?.length ?? 0) };
}
