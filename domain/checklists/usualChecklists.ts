import { type Edit, update } from "../edits";
import type { ChecklistTemplate, ShootType } from "../records";
import type { ShootForm } from "../shoots/shootForm";
import { twinsOf, typeNamed } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { type Attachment, copyOf } from "./attachments";
import { listTemplates } from "./templates";

/** What each new booking of a type gets. A deleted template drops out, and returns if restored. */
export const usualChecklists = (studio: Studio, type: ShootType | undefined): ChecklistTemplate[] =>
  listTemplates(studio).filter(({ id }) => type?.checklistIds?.includes(id));

/** Its type's lists, unless it is past work or has them already, and then those of its own. */
export function checklistsOfNewBooking(
  studio: Studio,
  form: Pick<
    ShootForm,
    "typeId" | "newTypeName" | "date" | "status" | "checklists" | "declinedTemplateIds"
  >,
  today: Day,
): Attachment[] {
  const { checklists, newTypeName } = form;
  if (form.date < today || form.status === "completed") return checklists;
  const type = newTypeName.trim()
    ? typeNamed(studio, newTypeName)
    : twinsOf(studio, form.typeId)[0];
  const settled = [...form.declinedTemplateIds, ...checklists.map(({ templateId }) => templateId)];
  const usual = usualChecklists(studio, type).filter(({ id }) => !settled.includes(id));
  return [...usual.map((template) => copyOf(template, template.id)), ...checklists];
}

export function markUsual(type: ShootType, templateId: string, isUsual: boolean): Edit {
  return (studio) =>
    twinsOf(studio, type.id).map((twin) =>
      update(twin, ({ checklistIds }) => {
        const others = (checklistIds ?? []).filter((id) => id !== templateId);
        return { checklistIds: isUsual ? [...others, templateId] : others };
      }),
    );
}
