import { object, type ObjectSchema } from "yup";

import { create, type Edit, Refusal, remove, saveFields } from "../edits";
import { lengthProblem, TEXT_LIMITS, textRule } from "../inputRules";
import type { Content, ShootType } from "../records";
import type { Studio } from "../studio";
import { shootsOfType, twinsOf, typeKey, typeNamed } from "./shootTypes";

export interface TypeForm {
  name: string;
}

export function typeFormSchema(studio: Studio, opened?: ShootType): ObjectSchema<TypeForm> {
  return object({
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
  return { name: type?.name ?? "" };
}

function typeFromForm(form: TypeForm): Content<ShootType> {
  return { name: form.name.trim() };
}

export function saveType(opened: ShootType | undefined, form: TypeForm): Edit {
  return (studio, { newId }) => {
    if (!opened) return [create("shootType", newId(), { ...typeFromForm(form), builtIn: false })];
    const others = twinsOf(studio, opened.id).filter(({ id }) => id !== opened.id);
    return [opened, ...others].map((twin) =>
      saveFields(twin, typeFromForm(typeToForm(opened)), typeFromForm(form)),
    );
  };
}

export const canRemoveType = (studio: Studio, type: ShootType): boolean =>
  !type.builtIn && shootsOfType(studio, type.id).length === 0;

export function removeType(type: ShootType): Edit {
  return (studio) => {
    if (!canRemoveType(studio, type)) throw new Refusal("A type that is in use can't be removed.");
    return twinsOf(studio, type.id).map(remove);
  };
}
