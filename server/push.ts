import type { Envelope } from "@/domain/records";
import { conflictsInMerge } from "@/domain/sync/conflicts";
import { returnsFromPurge } from "@/domain/sync/deletes";
import { merge } from "@/domain/sync/merge";
import type { Rejection } from "@/domain/sync/protocol";
import { sameJson } from "@/utils/json";

import { appending } from "./append";
import { notSignedIn } from "./httpError";
import type { DeviceSession, Snapshot, Store, Write } from "./store";
import { isTooLarge, type Serialised, serialised } from "./syncRequest";

export interface Pushed extends Write {
  /** What the server holds where that is not what the device sent. */
  corrections: { id: string; body: string; cursor: number }[];
  rejected: Rejection[];
  /** The conflicts that this push gave rise to. They are among the corrections. */
  conflictIds: Set<string>;
}

function mergeInto(snapshot: Snapshot, arriving: Serialised[], now: number): Pushed {
  const held = new Map<string, { record: Envelope; cursor: number }>();
  for (const { body, cursor } of snapshot.records) {
    const record: Envelope = JSON.parse(body);
    held.set(record.id, { record, cursor });
  }

  const changed = new Map<string, Serialised>();
  const differing = new Map<string, string>();
  const rejected: Rejection[] = [];
  const conflictIds = new Set<string>();
  let resetsDevices = false;
  for (const sent of arriving) {
    const { id } = sent.record;
    const before = (changed.get(id) ?? held.get(id))?.record;
    const record = merge(before, sent.record);
    const merged = record === sent.record ? sent : serialised(record);
    if (isTooLarge(merged)) {
      rejected.push({ id, reason: "Merged with the stored record, this would be over 1 MB." });
      continue;
    }
    if (sameJson(record, sent.record)) differing.delete(id);
    else differing.set(id, merged.body);
    if (record !== before) changed.set(id, merged);
    resetsDevices ||= returnsFromPurge(before, record);
    for (const conflict of conflictsInMerge(before, sent.record, record)) {
      const made = serialised(conflict);
      if (held.has(conflict.id) || changed.has(conflict.id) || isTooLarge(made)) continue;
      changed.set(conflict.id, made);
      differing.set(conflict.id, made.body);
      conflictIds.add(conflict.id);
    }
  }

  const write = appending(changed.values(), snapshot.head, now);
  const corrections = Array.from(differing, ([id, body]) => ({
    id,
    body,
    cursor: changed.has(id) ? write.head : (held.get(id)?.cursor ?? write.head),
  }));
  return { ...write, allNew: held.size === 0, resetsDevices, corrections, rejected, conflictIds };
}

/** Merges without holding the account's lock, and again if another write got in first. */
export async function push(
  store: Store,
  session: DeviceSession,
  arriving: Serialised[],
  { now, notesHead }: { now: number; notesHead: boolean },
): Promise<Pushed> {
  if (arriving.length === 0) return mergeInto({ head: session.head, records: [] }, [], now);
  const ids = new Set(arriving.map(({ record }) => record.id));
  for (;;) {
    const snapshot = await store.read(session.accountId, [...ids]);
    if (!snapshot) throw notSignedIn();
    const merged = mergeInto(snapshot, arriving, now);
    // A conflict may have been stored, and looked at, before.
    const { size } = ids;
    merged.conflictIds.forEach((id) => ids.add(id));
    if (ids.size > size) continue;
    if (merged.records.length === 0) return merged;
    const pushed = { ...merged, pushedBy: notesHead ? session : undefined };
    if (await store.write(session.accountId, pushed)) return pushed;
  }
}
