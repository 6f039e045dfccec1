import { sortedBy } from "@/utils/collections";

import type { Formats } from "../formats";
import type { Checklist, ChecklistItem, Envelope, Version } from "../records";
import { isReadable } from "../recordShapes";

export type StampedItem = Omit<ChecklistItem, "order"> & Version;

const NEVER_COPIED = [
  "id",
  "order",
  "done",
  "datedOn",
  "putOffUntil",
  "updatedAt",
  "deleted",
  "stamps",
] as const;

/** What an item says. Copies and editors carry all of it, also the fields that they don't know. */
export type ItemContent = Omit<ChecklistItem, (typeof NEVER_COPIED)[number]>;

export function contentOf(item: ChecklistItem): ItemContent {
  const fields = Object.entries(item).filter(
    ([name, value]) => value !== null && !NEVER_COPIED.some((own) => own === name),
  );
  return Object.fromEntries(fields) as ItemContent;
}

/** `13:30 Ceremony @ St Mary's`, which can be pasted into a run sheet again. */
export const itemInWords = ({ time, text, place }: ItemContent, formats: Formats): string =>
  [time && formats.time(time), text, place && `@ ${place}`].filter(Boolean).join(" ");

export function isChecklist(record: Envelope): record is Checklist {
  return (
    (record.kind === "checklistTemplate" || record.kind === "shootChecklist") && isReadable(record)
  );
}

/** Every item in order, each with its own stamp, so that stamping the list changes none of them. */
export function stampedItems(list: Checklist): StampedItem[] {
  return sortedBy(list.items, ({ order }) => order).map(({ order: _order, ...item }) => ({
    ...item,
    updatedAt: item.updatedAt ?? list.updatedAt,
    deleted: item.deleted ?? false,
  }));
}

/** The list with these items, in this order. */
export function withItems<List extends Checklist>(
  list: List,
  items: Omit<ChecklistItem, "order">[],
): List {
  return { ...list, items: items.map((item, order) => ({ ...item, order })) };
}

export function liveItems(list: Pick<Checklist, "items">): ChecklistItem[] {
  return sortedBy(
    list.items.filter(({ deleted }) => !deleted),
    ({ order }) => order,
  );
}

export interface TickCount {
  done: number;
  all: number;
}

/** Without the steps that come after the shoot. */
export const preparationsIn = (list: Checklist): ChecklistItem[] =>
  liveItems(list).filter(({ dueDays }) => (dueDays ?? 0) <= 0);

export const isAllForAfterwards = (list: Checklist): boolean =>
  liveItems(list).length > 0 && preparationsIn(list).length === 0;

export function progressOf(
  lists: readonly Checklist[],
  countedIn: (list: Checklist) => ChecklistItem[] = liveItems,
): TickCount {
  const items = lists.flatMap(countedIn);
  return { done: items.filter(({ done }) => done).length, all: items.length };
}

export const progressInWords = ({ done, all }: TickCount): string =>
  all > 0 ? `${done}/${all} done` : "No items yet";

export const LIST_MARK = /^\s*[-*•◦▪·–☐]\s+(?:\[[ x]\]\s+)?/i;

/** One item for each line that has something on it, without the bullets of a pasted list. */
export function itemsInText(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.replace(LIST_MARK, "").trim())
    .filter(Boolean);
}
