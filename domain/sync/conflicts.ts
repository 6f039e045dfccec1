import { derivedId } from "@/utils/derivedId";
import { fieldOf, sameJson } from "@/utils/json";

import { isChecklist, stampedItems } from "../checklists/items";
import type { FieldDescription } from "../kinds/fields";
import { fieldsOf, groupOf, isInternal, isLongText } from "../kinds/kinds";
import { ITEM_FIELDS } from "../kinds/workspace";
import type { Conflict, EditStamp, Envelope, Version } from "../records";
import { DELETE_REASONS, isTombstone } from "./deletes";
import { AUTOMATIC, fieldNames, historyOf, knowsOf, stampsIn, timeOf } from "./history";

/** A record under `undefined`, and each of its items under its id. */
type Parts = Map<string | undefined, Version>;

/** For a record or an item, tells which of its values the other side had never seen. */
type Unseen = (part: Version, itemId?: string) => (name: string, stamp: EditStamp) => boolean;

function partsOf(record: Envelope): Parts {
  if (!isChecklist(record)) return new Map([[undefined, record]]);
  const { items: _items, ...list } = record;
  const parts: Parts = new Map(stampedItems(record).map((item) => [item.id, item]));
  return parts.set(undefined, list);
}

const differ = (a: object, b: object, name: string): boolean =>
  !sameJson(fieldOf(a, name) ?? null, fieldOf(b, name) ?? null);

/** Whoever notices it makes the very same record, so it is reported once. */
function conflictOver(
  record: Envelope,
  part: Version,
  names: string[],
  stamp: EditStamp,
): Conflict {
  const itemId = "kind" in part ? undefined : (fieldOf(part, "id") as string);
  const values = Object.fromEntries(names.map((name) => [name, fieldOf(part, name) ?? null]));
  const enteredAt = new Date(stamp[0]).toISOString();
  return {
    kind: "conflict",
    id: derivedId(record.id, itemId, names, stamp),
    updatedAt: enteredAt,
    deleted: false,
    recordKind: record.kind,
    recordId: record.id,
    ...(itemId !== undefined && { itemId }),
    ...(itemId === undefined && values.deleted === false && { version: record }),
    values,
    enteredAt,
  };
}

/** A field that only a newer app knows is reported, and that app shows it. */
function isReported(name: string, value: unknown, described?: FieldDescription): boolean {
  if (name === "deleted") return true;
  if (DELETE_REASONS.includes(name)) return false;
  return !described || (described.label !== null && described.check(value));
}

function overruledIn(version: Envelope, outcome: Envelope, unseen: Unseen): Conflict[] {
  if (version === outcome || isTombstone(version) || isInternal(version.kind)) return [];
  const outcomes = partsOf(outcome);
  const conflicts = new Map<string, Conflict>();
  for (const [itemId, part] of partsOf(version)) {
    const kept = outcomes.get(itemId);
    if (!kept || sameJson(part, kept)) continue;
    const described = itemId === undefined ? fieldsOf(version.kind) : ITEM_FIELDS;
    const [stampOf, wasUnseen] = [stampsIn(historyOf(part)), unseen(part, itemId)];
    for (const name of fieldNames(part, kept)) {
      if (!differ(part, kept, name) || !wasUnseen(name, stampOf(name))) continue;
      if (!isReported(name, fieldOf(part, name), fieldOf(described, name) as FieldDescription))
        continue;
      const group = itemId === undefined ? groupOf(version.kind, name) : [name];
      const conflict = conflictOver(version, part, group, stampOf(name));
      conflicts.set(conflict.id, conflict);
    }
  }
  return [...conflicts.values()];
}

/** The values that a merge dropped, where the side that won had never seen them. */
export function conflictsInMerge(
  a: Envelope | undefined,
  b: Envelope,
  merged: Envelope,
): Conflict[] {
  // A tombstone can't say what it had seen.
  if (!a || isTombstone(merged) || a.kind !== b.kind) return [];
  const lostTo = (rival: Envelope, version: Envelope): Conflict[] => {
    let rivals: Parts | undefined;
    return overruledIn(version, merged, (part, itemId) => {
      const knows = knowsOf(historyOf((rivals ??= partsOf(rival)).get(itemId) ?? part));
      const isUnseen = (stamp: EditStamp): boolean => stamp[1] !== AUTOMATIC[1] && !knows(stamp);
      // A delete overrules every edit before it, and not only the last.
      const edits = part.deleted ? [] : historyOf(part).seen;
      return (name, stamp) => isUnseen(stamp) || (name === "deleted" && edits.some(isUnseen));
    });
  };
  return [...lostTo(b, a), ...lostTo(a, b)];
}

/** The values that came while an editor was open, and that its Save replaces. */
export function conflictsInSave(opened: Envelope, stored: Envelope, saved: Envelope): Conflict[] {
  const shown = partsOf(opened);
  return overruledIn(
    stored,
    saved,
    (part, itemId) => (name) =>
      !isLongText(saved.kind, name) && differ(part, shown.get(itemId) ?? {}, name),
  );
}

/** All that a version had and the outcome lacks, for when it is known that nobody had seen it. */
export function conflictsInReplacing(version: Envelope, outcome: Envelope): Conflict[] {
  if (!isTombstone(outcome)) return overruledIn(version, outcome, () => () => true);
  if (version.deleted || isInternal(version.kind)) return [];
  return [conflictOver(version, version, ["deleted"], [timeOf(version), ""])];
}

/** The same for an edit that no server had, where the stamps alone would take it for seen. */
export function conflictsOfUnsent(own: Envelope, merged: Envelope): Conflict[] {
  const isUntraceable = isTombstone(merged) || historyOf(own).fields.size === 0;
  return isUntraceable && historyOf(merged).rest > timeOf(own)
    ? conflictsInReplacing(own, merged)
    : [];
}

/** Kept for 30 days from now, with no notice on Today. */
export const asLookedAt = (conflict: Conflict, now: number): Conflict => ({
  ...conflict,
  deleted: true,
  updatedAt: new Date(Math.max(now, timeOf(conflict))).toISOString(),
});
