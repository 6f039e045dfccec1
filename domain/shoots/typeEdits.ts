import { array, boolean, type ObjectSchema, string } from "yup";

import { create, type Edit, Refusal, remove, saveFields } from "../edits";
import { turnaroundHistory } from "../followUp/delivery";
import { type TermsForm, termsFormSchema, termsFromForm, termsToForm } from "../followUp/terms";
import { lengthProblem, TEXT_LIMITS, textRule } from "../inputRules";
import { isOwning, sourcesOf } from "../kinds/pointers";
import type { Content, ShootType } from "../records";
import type { Studio } from "../studio";
import { twinsOf, typeKey, typeNamed } from "./shootTypes";

export interface TypeForm extends TermsForm {
  name: string;
  hidden: boolean;
  checklistIds: string[];
}

export function typeFormSchema(studio: Studio, opened?: ShootType): ObjectSchema<TypeForm> {
  return termsFormSchema.shape({
    hidden: boolean().defined(),
    checklistIds: array(string().defined()).defined(),
    name: textRule((name) => {
      if (!name) return "Enter a name for the type.";
      const taken = typeKey(name) !== typeKey(opened?.name ?? "") && typeNamed(studio, name);
      return taken
        ? `You already have a type called ${taken.name}.`
        : lengthProblem(name, TEXT_LIMITS.name);
    }),
  });
}

export function typeToForm(type?: ShootType): TypeForm {
  return {
    name: type?.name ?? "",
    hidden: type?.hidden ?? false,
    checklistIds: type?.checklistIds ?? [],
    ...termsToForm(type ?? {}),
  };
}

function typeFromForm(form: TypeForm): Content<ShootType> {
  return {
    name: form.name.trim(),
    hidden: form.hidden || undefined,
    checklistIds: form.checklistIds.length > 0 ? form.checklistIds : undefined,
    ...termsFromForm(form),
  };
}

export function saveType(opened: ShootType | undefined, form: TypeForm): Edit {
  return (studio, { newId, today }) => {
    const fields = typeFromForm(form);
    Object.assign(fields, turnaroundHistory(opened ?? {}, fields.turnaroundDays, today));
    if (!opened) return [create("shootType", newId(), { ...fields, builtIn: false })];
    const others = twinsOf(studio, opened.id).filter(({ id }) => id !== opened.id);
    return [opened, ...others].map((twin) =>
      saveFields(twin, typeFromForm(typeToForm(opened)), fields),
    );
  };
}

/** Its own packages don't count as a use: they go with it, and return with it. */
export const isRemovable = (studio: Studio, type: ShootType): boolean =>
  !type.builtIn &&
  twinsOf(studio, type.id).every(
    (twin) => sourcesOf(studio, twin, (pointer) => !isOwning(pointer)).length === 0,
  );

export function removeType(type: ShootType): Edit {
  return (studio) => {
    if (!isRemovable(studio, type)) throw new Refusal("A type that is in use can't be removed.");
    return twinsOf(studio, type.id).map(remove);
  };
}
