import { derivedId } from "@/utils/derivedId";

import { type Edit, together } from "../edits";
import type { Checklist, ChecklistTemplate, ShootType } from "../records";
import { typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { type ChecklistForm, type ItemLine, saveChecklist } from "./checklistForm";
import { type ItemContent, liveItems } from "./items";
import { SUGGESTED_ITEMS } from "./suggestedItems";
import { markUsual } from "./usualChecklists";

/** One of the checklists that come, empty, with the built-in types. */
export interface Starter {
  template: ChecklistTemplate;
  type: ShootType;
  suggested: ItemContent[];
  isEmpty: boolean;
  /** Whether each new booking of its type gets it. */
  isUsual: boolean;
}

export function starterOf(studio: Studio, templateId: string | undefined): Starter | undefined {
  const template = studio.checklistTemplate.get(templateId);
  const suggestion = template && SUGGESTED_ITEMS.get(template.id);
  if (!suggestion) return undefined;
  const type = typeOf(studio, suggestion);
  return {
    template,
    type,
    suggested: suggestion.items,
    isEmpty: liveItems(template).length === 0,
    isUsual: type.checklistIds?.includes(template.id) ?? false,
  };
}

/** With the same ids everywhere, so that two devices which both take them have them once. */
export const suggestedLines = ({ suggested }: Starter): ItemLine[] =>
  suggested.map((item) => ({ ...item, id: derivedId("suggested", item.text) }));

/** For the starter itself, or a shoot's empty copy of it. */
export const fillWithSuggested = (list: Checklist, starter: Starter): Edit =>
  saveChecklist(list, { title: list.title, items: suggestedLines(starter) });

export const adoptStarter = (starter: Starter): Edit =>
  together(
    fillWithSuggested(starter.template, starter),
    markUsual(starter.type, starter.template.id, true),
  );

export function saveStarter(opened: Starter, form: ChecklistForm): Edit {
  const { template, type } = opened;
  const { isUsual = opened.isUsual } = form;
  const save = saveChecklist(template, form);
  return isUsual === opened.isUsual ? save : together(save, markUsual(type, template.id, isUsual));
}
