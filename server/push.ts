import type { Rejection } from "@/domain/sync/protocol";

import { BATCH } from "./append";
import { foldVersions, type Sent } from "./foldVersions";
import { notSignedIn } from "./httpError";
import { type Correction, type Merged, mergeInto } from "./pushMerge";
import type { DeviceSession, Store, Write } from "./store";
import type { Serialised } from "./syncRequest";

/** The heads are those of its last part, between which there is nothing but what was pushed. */
export interface Pushed extends Pick<Write, "headBefore" | "head" | "resetsDevices" | "pushedBy"> {
  rejected: Rejection[];
  overruled: string[];
  /** Where each correction is stored. */
  correctedAt: number[];
  /** Undefined if they are too much to add to a page. */
  corrections: Correction[] | undefined;
}

interface PushOptions {
  now: number;
  notesHead: boolean;
  countBytes(read: number): void;
}

const lengthOf = (rows: { body: string | null }[]): number =>
  rows.reduce((length, { body }) => length + (body?.length ?? 0), 0);

/** Merges without holding the account's lock, and again if another write got in first. */
async function pushPart(
  store: Store,
  session: DeviceSession,
  arriving: Sent[],
  { now, notesHead, countBytes }: PushOptions,
): Promise<Merged> {
  const ids = new Set(arriving.map(({ record }) => record.id));
  for (;;) {
    const snapshot = await store.read(session.accountId, [...ids]);
    if (!snapshot) throw notSignedIn();
    countBytes(lengthOf(snapshot.records));
    const merged = mergeInto(snapshot, arriving, now);
    // A conflict may have been stored, and looked at, before.
    const { size } = ids;
    merged.conflictIds.forEach((id) => ids.add(id));
    if (ids.size > size) continue;
    if (merged.write.records.length === 0) return merged;
    const write = { ...merged.write, pushedBy: notesHead ? session : undefined };
    if (await store.write(session.accountId, write)) return { ...merged, write };
  }
}

/** Small records can stand for long stored ones, so it goes a snapshot at a time. Most need one. */
export async function push(
  store: Store,
  session: DeviceSession,
  arriving: Serialised[],
  options: PushOptions,
): Promise<Pushed> {
  let pushed: Pushed = {
    headBefore: session.head,
    head: session.head,
    rejected: [],
    overruled: [],
    correctedAt: [],
    corrections: [],
  };
  for (let left = foldVersions(arriving); left.length > 0;) {
    const { write, ...part } = await pushPart(store, session, left, options);
    const overruled = part.corrections
      .map(({ id }) => id)
      .filter((id) => !part.conflictIds.has(id));
    const corrections = pushed.corrections?.concat(part.corrections);
    pushed = {
      headBefore: write.headBefore,
      head: write.head,
      pushedBy: write.pushedBy,
      resetsDevices: pushed.resetsDevices || write.resetsDevices,
      rejected: pushed.rejected.concat(part.rejected),
      overruled: pushed.overruled.concat(overruled),
      correctedAt: pushed.correctedAt.concat(part.corrections.map(({ cursor }) => cursor)),
      corrections: corrections && lengthOf(corrections) <= BATCH.size ? corrections : undefined,
    };
    left = part.postponed;
  }
  return pushed;
}
