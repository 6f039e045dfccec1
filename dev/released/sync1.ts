// How version 1.0.0 edits, merges and syncs. Such apps and servers are in use, so this never changes.
import { isChecklist } from "@/domain/checklists/items";
import type { Checklist, ChecklistItem, Envelope } from "@/domain/records";
import { isTombstone } from "@/domain/sync/deletes";
import { sortedBy } from "@/utils/collections";
import { canonicalJson, sameJson } from "@/utils/json";

type Whole = Pick<Envelope, "updatedAt" | "deleted">;

function beats(a: Whole, b: Whole): boolean {
  const lead =
    Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
    Number(a.deleted) - Number(b.deleted) ||
    Number(isTombstone(a)) - Number(isTombstone(b));
  return lead ? lead > 0 : !sameJson(a, b) && canonicalJson(a) > canonicalJson(b);
}

export const itemsAsIn1 = (list: Checklist): (ChecklistItem & Whole)[] =>
  sortedBy(list.items, ({ order }) => order).map((item) => ({
    ...item,
    updatedAt: item.updatedAt ?? list.updatedAt,
    deleted: item.deleted ?? false,
  }));

export function mergeAsIn1(held: Envelope | undefined, arriving: Envelope): Envelope {
  if (!held) return arriving;
  const [winner, loser] = beats(arriving, held) ? [arriving, held] : [held, arriving];
  if (!isChecklist(winner) || !isChecklist(loser)) return winner;
  const items = new Map(itemsAsIn1(winner).map((item) => [item.id, item]));
  const gained = itemsAsIn1(loser).filter((item) => {
    const rival = items.get(item.id);
    return !rival || beats({ ...item, order: rival.order } as Whole, rival);
  });
  if (gained.length === 0) return winner;
  for (const item of gained) items.set(item.id, item);
  const mixed = Array.from(items.values(), (item, order) => ({ ...item, order }));
  return { ...winner, items: mixed } as Checklist;
}
