import { array, object, type ObjectSchema, string } from "yup";

import { ordering } from "@/utils/indexes";
import { sameJson } from "@/utils/json";
import { sortKey } from "@/utils/text";

import { create, type Edit, saveChanges, saveFields } from "../edits";
import { optionalText, requiredText, TEXT_LIMITS } from "../inputRules";
import type { ChecklistItem, ChecklistTemplate } from "../records";
import type { Studio } from "../studio";
import { MOST_ITEMS, TOO_MANY_ITEMS } from "./itemEdits";
import { liveItems, stampedItems } from "./items";

export interface ItemLine {
  id: string;
  text: string;
}

export interface TemplateForm {
  title: string;
  items: ItemLine[];
}

const byTitle = ordering<ChecklistTemplate>(({ title }) => sortKey(title));

export const listTemplates = (studio: Studio): ChecklistTemplate[] =>
  byTitle(studio.checklistTemplate);

export const checklistTitleRule = requiredText(TEXT_LIMITS.name, "Give the checklist a title.");

export const templateFormSchema: ObjectSchema<TemplateForm> = object({
  title: checklistTitleRule,
  items: array(object({ id: string().defined(), text: optionalText(TEXT_LIMITS.line) }))
    .defined()
    .max(MOST_ITEMS, TOO_MANY_ITEMS),
});

export function templateToForm(template: ChecklistTemplate): TemplateForm {
  return {
    title: template.title,
    items: liveItems(template).map(({ id, text }) => ({ id, text })),
  };
}

const filledIn = (lines: ItemLine[]): ItemLine[] =>
  lines.map(({ id, text }) => ({ id, text: text.trim() })).filter(({ text }) => text);

const idsOf = (lines: ItemLine[]): string[] => lines.map(({ id }) => id);

/** Touches only the items that the user added, reworded or deleted. */
function itemsAfterEdit(
  current: ChecklistTemplate,
  before: ItemLine[],
  after: ItemLine[],
): ChecklistItem[] {
  const items = new Map<string, Omit<ChecklistItem, "order">>(
    stampedItems(current).map((item) => [item.id, item]),
  );
  const textBefore = new Map(before.map(({ id, text }) => [id, text]));
  const kept = new Set(idsOf(after));
  const touch = (line: ItemLine, deleted: boolean): unknown =>
    items.set(line.id, { ...items.get(line.id), ...line, deleted });

  for (const line of before) if (!kept.has(line.id)) touch(line, true);
  for (const line of after) if (textBefore.get(line.id) !== line.text) touch(line, false);

  const arranged = sameJson(idsOf(before), idsOf(after)) ? [] : kept;
  return [...new Set([...arranged, ...items.keys()])]
    .flatMap((id) => items.get(id) ?? [])
    .map((item, order) => ({ ...item, order }));
}

export function saveTemplate(opened: ChecklistTemplate | undefined, form: TemplateForm): Edit {
  const title = form.title.trim();
  const after = filledIn(form.items);
  return (_studio, { newId }) => {
    if (!opened) {
      return [
        create("checklistTemplate", newId(), {
          title,
          items: after.map((line, order) => ({ ...line, order })),
        }),
      ];
    }
    const before = templateToForm(opened).items;
    return [
      saveFields(opened, { title: opened.title }, { title }),
      ...(sameJson(before, after)
        ? []
        : [saveChanges(opened, (current) => ({ items: itemsAfterEdit(current, before, after) }))]),
    ];
  };
}
