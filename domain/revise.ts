import { groupBy } from "@/utils/collections";
import { fieldOf, sameJson } from "@/utils/json";

import { BUILT_INS } from "./builtIns";
import { isChecklist, type StampedItem, stampedItems, withItems } from "./checklists/items";
import type { Change } from "./edits";
import { asPermitted, isPermanent } from "./invoices/permanence";
import { groupOf } from "./kinds/kinds";
import type { Checklist, Conflict, EditStamp, Envelope, Version } from "./records";
import { correctsCompletedFamily } from "./sync/completedFamilies";
import { conflictsInSave } from "./sync/conflicts";
import { DELETE_REASONS, isTombstone } from "./sync/deletes";
import { afterEdit, fieldNames, historyOf, withHistory } from "./sync/history";
import { newestStamp } from "./sync/stamps";

export interface Revision {
  /** Undefined for a record that is new. */
  before: Envelope | undefined;
  after: Envelope;
  /** What it replaced that its editor never showed. */
  conflicts?: Conflict[];
  /** Set where no Undo applies. */
  lasts?: boolean;
}

const changedNames = (before: object, after: object): string[] =>
  fieldNames(before, after).filter(
    (name) => !sameJson(fieldOf(before, name), fieldOf(after, name)),
  );

function edited<V extends Version>(before: V, after: V, names: string[], stamp: EditStamp): V {
  // Any field's stamp also says whether the record is deleted.
  const named = names.filter((name) => name !== "deleted" && !DELETE_REASONS.includes(name));
  const history = afterEdit(historyOf(before), named.length > 0 ? named : ["deleted"], stamp);
  return withHistory(after, history, stamp[0]);
}

function madeAt<V extends Version>({ stamps: _stamps, ...version }: V, [time]: EditStamp): V {
  return { ...version, updatedAt: new Date(time).toISOString() } as V;
}

function reviseItem(
  before: StampedItem | undefined,
  after: StampedItem,
  stamp: EditStamp,
): StampedItem {
  if (!before) return madeAt(after, stamp);
  const names = changedNames(before, after);
  return names.length > 0 ? edited(before, after, names, stamp) : before;
}

/** Each item is stamped by itself. The list's own stamp for its items says who last arranged them. */
function reviseList(before: Checklist, after: Checklist, stamp: EditStamp): Envelope {
  const earlier = new Map(stampedItems(before).map((item) => [item.id, item]));
  const listed = new Map(stampedItems(after).map((item) => [item.id, item]));
  // An item that is left out has to be marked, or the next merge would put it back.
  for (const item of earlier.values())
    if (!listed.has(item.id)) listed.set(item.id, { ...item, deleted: true });
  const items = Array.from(listed.values(), (item) =>
    reviseItem(earlier.get(item.id), item, stamp),
  );
  const isRearranged = [...earlier.keys()].some((id, position) => items[position]?.id !== id);
  const names = changedNames(before, after).filter((name) => name !== "items" || isRearranged);
  const isChanged = names.length > 0 || items.some((item) => item !== earlier.get(item.id));
  return isChanged ? edited(before, withItems(after, items), names, stamp) : before;
}

/** The new version with its changes stamped, or `before` itself if there are none. */
function stampChanges(before: Envelope, after: Envelope, stamp: EditStamp): Envelope {
  if (isChecklist(before) && isChecklist(after)) return reviseList(before, after, stamp);
  const names = changedNames(before, after).flatMap((name) => groupOf(after.kind, name));
  if (correctsCompletedFamily(before, after)) names.push(...groupOf(after.kind, "status"));
  return names.length > 0 ? edited(before, after, names, stamp) : before;
}

function withoutStaleReasons<R extends Envelope | undefined>(record: R): R {
  if (!record || record.deleted || !DELETE_REASONS.some((name) => name in record)) return record;
  const kept = Object.entries(record).filter(([name]) => !DELETE_REASONS.includes(name));
  return Object.fromEntries(kept) as R;
}

function reviseRecord(
  changes: Change[],
  stored: Envelope | undefined,
  [earliest, device]: EditStamp,
): Revision | undefined {
  const start = withoutStaleReasons(stored);
  const next = changes.reduce(
    (current, { apply }) => withoutStaleReasons(apply(current)) ?? current,
    start,
  );
  if (!next || next === start || isTombstone(next)) return undefined;
  if (changes.every(({ keepsStamp }) => keepsStamp))
    return { before: undefined, after: next, lasts: true };

  const seen = changes.find((change) => change.seen)?.seen;
  const before =
    stored && !isTombstone(stored) ? stored : seen && { ...seen, deleted: stored !== undefined };
  // Never earlier than the version that it replaces, however slow the clock is.
  const last = Math.max(stored ? newestStamp(stored) : 0, before ? newestStamp(before) : 0);
  const stamp: EditStamp = [Math.max(earliest, last + 1), device];
  if (!before) return { before, after: madeAt(next, stamp), lasts: isPermanent(next.kind) };

  const after = stampChanges(before, asPermitted(before, next), stamp);
  if (after === before) return undefined;
  const opened = changes.find(({ fromEditor }) => fromEditor)?.seen;
  return { before, after, conflicts: opened && conflictsInSave(opened, before, after) };
}

/** Applies and stamps changes. Those that leave their record as it was are dropped. */
export function revise(
  changes: Change[],
  stored: (id: string) => Envelope | undefined,
  earliest: EditStamp,
): Revision[] {
  return Array.from(
    groupBy(changes, ({ id }) => id),
    ([id, ofRecord]) => reviseRecord(ofRecord, stored(id) ?? BUILT_INS.get(id), earliest),
  ).filter((revision) => revision !== undefined);
}
