import { type Edit, Refusal, update } from "../edits";
import { lengthProblem, TEXT_LIMITS } from "../inputRules";
import type { ChecklistItem, ShootChecklist } from "../records";
import { liveItems, stampedItems, withItems } from "./items";

export const MOST_ITEMS = 500;
export const TOO_MANY_ITEMS = `A checklist can have at most ${MOST_ITEMS} items.`;

type ItemPatch = Pick<ChecklistItem, "done" | "datedOn" | "deleted" | "time" | "putOffUntil">;

export function changeItems(list: ShootChecklist, patchesById: Map<string, ItemPatch>): Edit {
  return () => [
    update(list, ({ items }) => ({
      items: items.map((item) => ({ ...item, ...patchesById.get(item.id) })),
    })),
  ];
}

export const changeItem = (list: ShootChecklist, itemId: string, patch: ItemPatch): Edit =>
  changeItems(list, new Map([[itemId, patch]]));

export function addItems(list: ShootChecklist, texts: string[]): Edit {
  return (_studio, { newId }) => [
    update(list, (current) => {
      const problem = texts.map((text) => lengthProblem(text, TEXT_LIMITS.line)).find(Boolean);
      if (problem) throw new Refusal(problem);
      if (liveItems(current).length + texts.length > MOST_ITEMS) throw new Refusal(TOO_MANY_ITEMS);
      const added = texts.map((text) => ({ id: newId(), text, done: false }));
      return withItems(current, [...stampedItems(current), ...added]);
    }),
  ];
}
