import { differences, type JsonObject, sameJson } from "@/utils/json";

import { BUILT_INS } from "./builtIns";
import type { Content, Envelope, Kind, KnownRecord, RecordOf, Stamp } from "./records";
import { isReadable } from "./recordShapes";
import type { Studio } from "./studio";
import { tombstoneOf } from "./sync/deletes";
import { newestStamp } from "./sync/stamps";
import type { Day } from "./time";

/** A change to one record. It works on the stored version, which may be newer than the screen's. */
export interface Change {
  id: string;
  apply(stored: Envelope | undefined, stamp: Stamp): Envelope | undefined;
}

export interface EditContext {
  today: Day;
  now: Stamp;
  newId(): string;
}

/** One action of the user's. Its changes are stored together or not at all. */
export type Edit = (studio: Studio, context: EditContext) => Change[];

/** One that may take so long to work out that the screen has to answer meanwhile. */
export type LongEdit = (studio: Studio, context: EditContext) => Promise<Change[]>;

export interface Revision {
  before: Envelope | undefined;
  after: Envelope;
}

/** An edit that the rules refuse. Its message is a sentence for the user. */
export class Refusal extends Error {}

export const together =
  (...edits: Edit[]): Edit =>
  (studio, context) =>
    edits.flatMap((edit) => edit(studio, context));

export function create<K extends Kind>(kind: K, id: string, content: Content<RecordOf<K>>): Change {
  return {
    id,
    apply: (stored, updatedAt) => ({ ...stored, kind, id, updatedAt, deleted: false, ...content }),
  };
}

export function update<R extends KnownRecord>(
  seen: R,
  patch: Partial<R> | ((current: R, stamp: Stamp) => Partial<R>),
): Change {
  return {
    id: seen.id,
    apply(stored, stamp) {
      // A purge leaves only the envelope, and then the screen's copy is all there is.
      const current = stored?.kind === seen.kind && isReadable(stored) ? (stored as R) : seen;
      const fields = typeof patch === "function" ? patch(current, stamp) : patch;
      if (Object.keys(fields).length === 0) return undefined;
      return { ...current, deleted: stored?.deleted ?? false, ...fields };
    },
  };
}

/**
 * What an editor stores: only the fields that the user changed, so that it can't undo what came
 * from elsewhere meanwhile. Saving a change revives a record that was deleted in that time.
 */
export function saveFields<R extends KnownRecord>(
  opened: R,
  before: Partial<R>,
  after: Partial<R>,
): Change {
  const changed = differences(before, after);
  return update(opened, Object.keys(changed).length > 0 ? { ...changed, deleted: false } : {});
}

export function remove({ id }: { id: string }): Change {
  return { id, apply: (stored) => stored && { ...stored, deleted: true } };
}

/** Never earlier than the version that it replaces, however slow the clock is. */
function stampAfter(record: Envelope | undefined, earliest: number): Stamp {
  const last = record ? newestStamp(record) : 0;
  return new Date(Math.max(earliest, last + 1)).toISOString();
}

/** Applies and stamps changes. Those that leave their record as it was are dropped. */
export function revise(
  changes: Change[],
  stored: (id: string) => Envelope | undefined,
  earliestStamp: number,
): Revision[] {
  const revisions = new Map<string, Revision>();
  for (const { id, apply } of changes) {
    const before = stored(id) ?? BUILT_INS.get(id);
    const current = revisions.get(id)?.after ?? before;
    const updatedAt = stampAfter(before, earliestStamp);
    const next = apply(current, updatedAt);
    if (!next || (current && sameJson(current, { ...next, updatedAt: current.updatedAt })))
      continue;
    revisions.set(id, { before, after: { ...next, updatedAt } });
  }
  return [...revisions.values()];
}

function takeBack({ before, after }: Revision): Change {
  // What is undone untouched was never meant to be, so it leaves nothing in Recently deleted.
  if (!before) {
    return {
      id: after.id,
      apply: (stored) =>
        stored && (sameJson(stored, after) ? tombstoneOf(stored) : { ...stored, deleted: true }),
    };
  }
  return {
    id: after.id,
    apply(stored) {
      const changedSince: JsonObject = differences(after, stored ?? after);
      const earlier = Object.entries(differences(after, before));
      const stillOurs = earlier.filter(([name]) => !(name in changedSince));
      return stored && { ...stored, ...Object.fromEntries(stillOurs) };
    },
  };
}

/** The edit that undoes these revisions, and leaves alone whatever has changed since. */
export function undoOf(revisions: Revision[]): Edit {
  return () => revisions.map(takeBack);
}
