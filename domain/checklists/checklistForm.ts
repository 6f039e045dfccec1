import { array, boolean, number, object, type ObjectSchema, string } from "yup";

import { differences, sameJson } from "@/utils/json";
import { unlessBlank } from "@/utils/text";

import { create, type Edit, saveChanges, saveFields } from "../edits";
import { formTest, lengthProblem, requiredText, TEXT_LIMITS } from "../inputRules";
import type { Checklist, ChecklistItem } from "../records";
import type { Day } from "../time";
import { MOST_ITEMS, TOO_MANY_ITEMS } from "./itemEdits";
import { contentOf, type ItemContent, liveItems, stampedItems } from "./items";

export interface ItemLine extends ItemContent {
  id: string;
}

export interface ChecklistForm {
  title: string;
  items: ItemLine[];
  /** For a starter: whether each new booking of its type gets it. */
  isUsual?: boolean;
}

export const checklistTitleRule = requiredText(TEXT_LIMITS.name, "Give the checklist a title.");

/** An item that is wholly empty has none, since Save drops it. */
export function itemProblem({ text, time, place = "" }: ItemContent): string | undefined {
  if (!text.trim() && (time || place.trim())) return "Say what happens, or delete the row.";
  return (
    lengthProblem(text.trim(), TEXT_LIMITS.line) ?? lengthProblem(place.trim(), TEXT_LIMITS.line)
  );
}

const lineRule = object({
  id: string().defined(),
  text: string().defined().test(formTest(itemProblem)),
  time: string(),
  place: string(),
  dueDays: number(),
  messageId: string(),
});

export const checklistFormSchema: ObjectSchema<ChecklistForm> = object({
  title: checklistTitleRule,
  items: array(lineRule).defined().max(MOST_ITEMS, TOO_MANY_ITEMS),
  isUsual: boolean(),
});

const lineOf = (item: ChecklistItem): ItemLine => ({ id: item.id, ...contentOf(item) });

export function checklistToForm(list: Checklist): ChecklistForm {
  return { title: list.title, items: liveItems(list).map(lineOf) };
}

const filledIn = (lines: ItemLine[]): ItemLine[] =>
  lines
    .map((line) => ({ ...line, text: line.text.trim(), place: unlessBlank(line.place ?? "") }))
    .filter(({ text }) => text);

const idsOf = (lines: ItemLine[]): string[] => lines.map(({ id }) => id);

/** Touches only the items that the user added or deleted, and the fields that they changed. */
function itemsAfterEdit(
  current: Checklist,
  before: ItemLine[],
  after: ItemLine[],
  today: Day,
): ChecklistItem[] {
  const items = new Map<string, Omit<ChecklistItem, "order">>(
    stampedItems(current).map((item) => [item.id, item]),
  );
  const opened = new Map(before.map((line) => [line.id, line]));
  const kept = new Set(idsOf(after));
  const isOfShoot = current.kind === "shootChecklist";
  const unticked = isOfShoot && { done: false };
  const redated = isOfShoot && { datedOn: today, putOffUntil: undefined };
  const touch = (line: ItemLine, changes: Partial<ChecklistItem>): unknown =>
    items.set(line.id, { ...(items.get(line.id) ?? { ...line, ...unticked }), ...changes });

  for (const line of before) if (!kept.has(line.id)) touch(line, { deleted: true });
  for (const line of after) {
    const changes = differences<Partial<ItemLine>>(opened.get(line.id) ?? {}, line);
    if (Object.keys(changes).length === 0) continue;
    touch(line, {
      ...changes,
      ...(!opened.has(line.id) && unticked),
      ...("dueDays" in changes && redated),
      deleted: false,
    });
  }

  const arranged = sameJson(idsOf(before), idsOf(after)) ? [] : kept;
  return [...new Set([...arranged, ...items.keys()])]
    .flatMap((id) => items.get(id) ?? [])
    .map((item, order) => ({ ...item, order }));
}

/** With no list opened, it makes a template. */
export function saveChecklist(opened: Checklist | undefined, form: ChecklistForm): Edit {
  const title = form.title.trim();
  const after = filledIn(form.items);
  return (_studio, { newId, today }) => {
    if (!opened) {
      return [
        create("checklistTemplate", newId(), {
          title,
          items: after.map((line, order) => ({ ...line, order })),
        }),
      ];
    }
    const before = checklistToForm(opened).items;
    return [
      saveFields(opened, { title: opened.title }, { title }),
      ...(sameJson(before, after)
        ? []
        : [
            saveChanges(opened, (current) => ({
              items: itemsAfterEdit(current, before, after, today),
            })),
          ]),
    ];
  };
}
