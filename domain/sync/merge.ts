import { canonicalJson, sameJson } from "@/utils/json";

import { isChecklist, type StampedItem, stampedItems } from "../checklists/items";
import type { Checklist, Envelope } from "../records";
import { isTombstone } from "./deletes";

type Version = Pick<Envelope, "updatedAt" | "deleted">;

/** Whether `a` beats `b`. Equal versions beat neither each other. */
function beats(a: Version, b: Version): boolean {
  const lead =
    Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
    Number(a.deleted) - Number(b.deleted) ||
    Number(isTombstone(a)) - Number(isTombstone(b));
  return lead ? lead > 0 : !sameJson(a, b) && canonicalJson(a) > canonicalJson(b);
}

function withItemsOf(winner: Checklist, loser: Checklist): Checklist {
  const items = new Map(stampedItems(winner).map((item) => [item.id, item]));
  const gains = (item: StampedItem): boolean => {
    const rival = items.get(item.id);
    return !rival || beats({ ...item, order: rival.order } as StampedItem, rival);
  };
  const gained = stampedItems(loser).filter(gains);
  if (gained.length === 0) return winner;
  for (const item of gained) items.set(item.id, item);
  return { ...winner, items: Array.from(items.values(), (item, order) => ({ ...item, order })) };
}

/**
 * What two versions of a record come to, the same on every device and on the server. It gives back
 * one of the two objects themselves, `held` if they are equal, unless checklists had to be mixed.
 */
export function merge(held: Envelope | undefined, arriving: Envelope): Envelope {
  if (!held) return arriving;
  const [winner, loser] = beats(arriving, held) ? [arriving, held] : [held, arriving];
  return isChecklist(winner) && isChecklist(loser) ? withItemsOf(winner, loser) : winner;
}
