import { differences, fieldOf } from "@/utils/json";
import { mergeLines } from "@/utils/mergeLines";

import { isLongText } from "./kinds/kinds";
import type { Content, Envelope, Kind, KnownRecord, RecordOf, Stamp } from "./records";
import { isReadable } from "./recordShapes";
import type { Studio } from "./studio";
import type { Day } from "./time";

/** A change to one record. It works on the stored version, which may be newer than the screen's. */
export interface Change {
  id: string;
  apply(stored: Envelope | undefined): Envelope | undefined;
  /** The screen's version. It is what was changed if the stored one is missing or purged. */
  seen?: Envelope;
  /** Whether that version may have been open for long, so that replacing a newer value is reported. */
  fromEditor?: boolean;
  /** Whether the record keeps the stamp that it comes with. No Undo takes that back. */
  keepsStamp?: boolean;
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

/** An edit that the rules refuse. Its message is a sentence for the user. */
export class Refusal extends Error {}

export const together =
  (...edits: Edit[]): Edit =>
  (studio, context) =>
    edits.flatMap((edit) => edit(studio, context));

export function create<K extends Kind>(kind: K, id: string, content: Content<RecordOf<K>>): Change {
  return {
    id,
    apply: (stored) => ({ ...stored, kind, id, updatedAt: "", deleted: false, ...content }),
  };
}

/** Stores a record as it is, unless there has been one with its id. */
export function adopt(record: Envelope): Change {
  return { id: record.id, apply: (stored) => (stored ? undefined : record), keepsStamp: true };
}

export function update<R extends KnownRecord>(
  seen: R,
  patch: Partial<R> | ((current: R) => Partial<R>),
): Change {
  return {
    id: seen.id,
    seen,
    apply(stored) {
      // A purge leaves only a tombstone, and then the screen's copy is all there is.
      const current = stored?.kind === seen.kind && isReadable(stored) ? (stored as R) : seen;
      const fields = typeof patch === "function" ? patch(current) : patch;
      if (Object.keys(fields).length === 0) return undefined;
      return { ...current, deleted: stored?.deleted ?? false, ...fields };
    },
  };
}

/** Long texts that were also changed elsewhere meanwhile, with the lines of both. */
function mergedTexts(opened: Envelope, current: Envelope, changed: object): object {
  const texts = Object.keys(changed).flatMap((name) => {
    const textIn = (version: object): string => String(fieldOf(version, name) ?? "");
    return isLongText(opened.kind, name) && textIn(opened) !== textIn(current)
      ? [[name, mergeLines(textIn(opened), textIn(current), textIn(changed))]]
      : [];
  });
  return Object.fromEntries(texts);
}

/** An editor's changes. Saving them revives a record that was deleted while it was open. */
export function saveChanges<R extends KnownRecord>(
  opened: R,
  changesTo: (current: R) => Partial<R>,
): Change {
  const change = update(opened, (current) => {
    const changed = changesTo(current);
    return { ...changed, ...mergedTexts(opened, current, changed), deleted: false };
  });
  return { ...change, fromEditor: true };
}

/** Stores only the fields that the user changed, so that it can't undo what came meanwhile. */
export function saveFields<R extends KnownRecord>(
  opened: R,
  before: Partial<R>,
  after: Partial<R>,
): Change {
  const changed = differences(before, after);
  return Object.keys(changed).length > 0
    ? saveChanges<R>(opened, () => changed)
    : update(opened, {});
}

export function remove({ id }: { id: string }): Change {
  return { id, apply: (stored) => stored && { ...stored, deleted: true } };
}
