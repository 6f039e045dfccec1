import { conflictsInMerge } from "@/domain/sync/conflicts";
import { isPartOfDelete, returnsFromPurge } from "@/domain/sync/deletes";
import { namesItsKind, withKind } from "@/domain/sync/kindless";
import type { Rejection } from "@/domain/sync/protocol";
import { sortedBy } from "@/utils/collections";
import { sameJson } from "@/utils/json";

import { lackOfRoom, sizeWith } from "./accountSize";
import { appending } from "./append";
import { mergeSerialised, type Sent } from "./foldVersions";
import type { Snapshot, Write } from "./store";
import { isTooLarge, parsed, type Serialised, serialised } from "./syncRequest";

/** What the server holds where that is not what the device sent. */
export interface Correction {
  id: string;
  body: string;
  cursor: number;
}

export interface Merged {
  write: Write;
  corrections: Correction[];
  rejected: Rejection[];
  /** The conflicts that this push gave rise to. Those that are stored are among the corrections. */
  conflictIds: Set<string>;
  /** Those whose stored versions the snapshot had no room for. */
  postponed: Sent[];
}

/** Deletes make room for the rest, and a record with no kind may be an edit of any of those. */
function turnOf({ record }: Sent): number {
  if (!namesItsKind(record)) return 2;
  return isPartOfDelete(record) ? 0 : 1;
}

/** Works out what a push changes, and stores nothing. */
export function mergeInto(snapshot: Snapshot, arriving: Sent[], now: number): Merged {
  const held = new Map(snapshot.records.map((row) => [row.id, row]));
  const changed = new Map<string, Serialised>();
  const differing = new Map<string, string>();
  const conflictIds = new Set<string>();
  const rejected: Rejection[] = [];
  const postponed: Sent[] = [];
  let { size } = snapshot;
  let resetsDevices = false;

  function take(given: Sent, before: Serialised | undefined): Rejection | undefined {
    const { id } = given.record;
    const sent = namesItsKind(given.record)
      ? given
      : serialised(withKind(given.record, before?.record));
    const merged = isTooLarge(sent) ? sent : mergeSerialised(before, sent);
    if (isTooLarge(merged))
      return { id, reason: "Merged with its other versions, this record would be over 1 MB." };

    const conflicts = new Map<string, Serialised>();
    let grown = sizeWith(size, merged, before);
    for (const conflict of conflictsInMerge(before?.record, sent.record, merged.record)) {
      const made = serialised(conflict);
      const isKnown = [held, changed, conflicts].some((known) => known.has(conflict.id));
      if (isKnown || isTooLarge(made)) continue;
      conflicts.set(conflict.id, made);
      conflictIds.add(conflict.id);
      grown = sizeWith(grown, made);
    }
    const reason = lackOfRoom(size, grown, sent);
    if (reason) return { id, reason, full: true };

    size = grown;
    resetsDevices ||= returnsFromPurge(before?.record, merged.record);
    if (merged !== before) changed.set(id, merged);
    if (given.isFolded || !sameJson(merged.record, sent.record)) differing.set(id, merged.body);
    else differing.delete(id);
    for (const [conflictId, made] of conflicts) {
      changed.set(conflictId, made);
      differing.set(conflictId, made.body);
    }
    return undefined;
  }

  for (const sent of sortedBy(arriving, turnOf)) {
    const body = held.get(sent.record.id)?.body;
    if (body === null) {
      postponed.push(sent);
      continue;
    }
    const rejection = take(sent, changed.get(sent.record.id) ?? (body ? parsed(body) : undefined));
    if (rejection) rejected.push(rejection);
  }

  const appended = appending(changed.values(), snapshot.head, now);
  const corrections = [
    ...snapshot.records.filter(({ id }) => !changed.has(id)),
    ...appended.records,
  ]
    .filter(({ id }) => differing.has(id))
    .map(({ id, cursor }) => ({ id, cursor, body: differing.get(id) as string }));
  const write = { ...appended, size, allNew: held.size === 0, resetsDevices };
  return { write, corrections, rejected, conflictIds, postponed };
}
