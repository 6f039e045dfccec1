import { groupBy, sortedBy } from "@/utils/collections";
import { grouping } from "@/utils/indexes";
import { canonicalJson, fieldOf, sameJson } from "@/utils/json";

import { isChecklist, stampedItems, withItems } from "../checklists/items";
import { type Edit, Refusal, remove } from "../edits";
import { isKnownKind } from "../kinds/kinds";
import type { Conflict, Envelope, KnownRecord } from "../records";
import { isReadable } from "../recordShapes";
import type { Studio } from "../studio";
import { isTombstone } from "./deletes";

const lookedAt = grouping<KnownRecord>(({ kind }) => (kind === "conflict" ? kind : undefined));

/** The record as it is now, live or deleted. Undefined once it is purged. */
export function subjectOf(
  studio: Studio,
  { recordKind, recordId }: Conflict,
): KnownRecord | undefined {
  return isKnownKind(recordKind)
    ? (studio[recordKind].get(recordId) ?? studio.trash.get(recordId))
    : undefined;
}

/** The record or the item that has the values which won. */
export function rivalOf(studio: Studio, conflict: Conflict): object | undefined {
  const record = subjectOf(studio, conflict);
  return conflict.itemId !== undefined && record && isChecklist(record)
    ? stampedItems(record).find(({ id }) => id === conflict.itemId)
    : record;
}

/** The record as it would be with the values that lost, if it can be read. */
export function withLostValues(
  current: Envelope | undefined,
  conflict: Conflict,
): KnownRecord | undefined {
  const { recordKind: kind, recordId: id, itemId, version } = conflict;
  const values = Object.fromEntries(
    Object.entries(conflict.values).map(([name, value]) => [name, value ?? undefined]),
  );
  const record = current && !isTombstone(current) ? current : version;
  if (!record) return undefined;
  if (itemId === undefined)
    return [{ ...record, ...values, kind, id }].find(isReadable) as KnownRecord | undefined;
  if (!isChecklist(record)) return undefined;
  const items = stampedItems(record).map((item) =>
    item.id === itemId ? { ...item, ...values } : item,
  );
  return [withItems(record, items)].find(isReadable);
}

function stillDiffers(studio: Studio, conflict: Conflict): boolean {
  const rival = rivalOf(studio, conflict) ?? {};
  return (
    withLostValues(subjectOf(studio, conflict), conflict) !== undefined &&
    Object.entries(conflict.values).some(
      ([name, lost]) => !sameJson(lost, fieldOf(rival, name) ?? null),
    )
  );
}

function worthShowing(studio: Studio, conflicts: Conflict[]): Conflict[] {
  const distinct = groupBy(conflicts, ({ recordId, itemId, values }) =>
    canonicalJson([recordId, itemId, values]),
  );
  const differing = [...distinct.values()].flatMap(([first]) =>
    first && stillDiffers(studio, first) ? first : [],
  );
  return sortedBy(differing, ({ enteredAt }) => -Date.parse(enteredAt));
}

/** Those that the user has yet to look at, the newest first. */
export const newConflicts = (studio: Studio): Conflict[] =>
  worthShowing(studio, studio.conflict.rows());

const isAbout = (recordId: string | undefined) => (conflict: Conflict) =>
  recordId === undefined || conflict.recordId === recordId;

/** Ends Today's notice on every device. They are then kept as long as any deleted record. */
export function markLookedAt(recordId?: string): Edit {
  return (studio) => studio.conflict.rows().filter(isAbout(recordId)).map(remove);
}

/** Of one record, or of all. */
export function earlierVersionsOf(studio: Studio, recordId?: string): Conflict[] {
  const all = [...studio.conflict.rows(), ...(lookedAt(studio.trash, "conflict") as Conflict[])];
  return worthShowing(studio, all.filter(isAbout(recordId)));
}

/** Gives that one field the value that lost, and leaves the rest of the record as it is. */
export function bringBackValue(conflict: Conflict): Edit {
  function apply(stored: Envelope | undefined): Envelope {
    const record = withLostValues(stored, conflict);
    if (!record) throw new Refusal("This has been deleted for good, so it can't be changed.");
    return record;
  }
  return () => [{ id: conflict.recordId, apply }];
}
