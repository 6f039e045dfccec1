import { returnsFromPurge } from "@/domain/sync/deletes";
import { merge } from "@/domain/sync/merge";
import type { Cursor, SyncReply } from "@/domain/sync/protocol";
import { isFromTheFuture, stampedNoLaterThan } from "@/domain/sync/stamps";
import { type EarlierVersion, losesContent } from "@/domain/sync/versions";
import type { Row } from "@/services/storage/recordStorage";
import type { Answer, ReceivedReply } from "@/services/sync/syncApi";
import { sameJson } from "@/utils/json";

import type { Entry, Writing } from "../writing";
import { keepVersions } from "./keptVersions";
import { type Link, readLink, startOver, writeLink } from "./link";

export interface Outcome {
  /** Whether the cursor in the reply is void, and sync has to begin again from what is stored. */
  interrupted: boolean;
  /** Records that the server will not take as they are, with its reasons. */
  refused: ReadonlyMap<string, string>;
  keptVersions: number;
  /** Edits that were replaced before any server had them. */
  lostEdits: number;
}

const UNEVENTFUL: Outcome = {
  interrupted: false,
  refused: new Map(),
  keptVersions: 0,
  lostEdits: 0,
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
  { rejected = [], now }: SyncReply,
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

async function takeChanges(
  writing: Writing,
  { changes, bodies, now }: ReceivedReply,
): Promise<Omit<Outcome, "refused">> {
  const held = await writing.get(changes.map(({ id }) => id));
  const entries: Entry[] = [];
  const versions: EarlierVersion[] = [];
  let [lostEdits, interrupted] = [0, false];

  for (const [position, arriving] of changes.entries()) {
    const own = held.get(arriving.id);
    const record = merge(own?.record, arriving);
    const changed = !sameJson(record, arriving);
    if (record === own?.record && changed === own.changed) continue;
    entries.push(
      record === arriving
        ? { record, body: bodies?.[position], changed, ownEdit: null }
        : { record, changed, ownEdit: own?.ownEdit ?? null },
    );
    interrupted ||= returnsFromPurge(own?.record, record);
    if (own?.ownEdit && losesContent(own.record, record)) {
      versions.push({ record: own.record, replacedAt: now });
      if (own.ownEdit === "unsent") lostEdits++;
    }
  }

  await writing.put(entries);
  if (versions.length > 0) await keepVersions(writing, versions);
  return { interrupted, lostEdits, keptVersions: versions.length };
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
  const taken = reply.changes.length > 0 ? await takeChanges(writing, reply) : UNEVENTFUL;
  const interrupted = taken.interrupted || reply.reset === true;
  const moved = { ...link, ...cursorAfter(reply) };
  if (interrupted) await startOver(writing, link);
  else if (!sameJson(moved, stored)) await writeLink(writing, moved);
  return { ...taken, interrupted, refused };
}
