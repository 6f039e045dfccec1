import { object, type ObjectSchema } from "yup";

import { ordering } from "@/utils/indexes";
import { unlessBlank } from "@/utils/text";

import { create, type Edit, saveFields } from "./edits";
import { dayRule, optionalText, TEXT_LIMITS } from "./inputRules";
import type { Content, DayOff } from "./records";
import type { Studio } from "./studio";
import type { Day } from "./time";

export type DayOffForm = Required<Content<DayOff>>;

const byEnd = ordering<DayOff>(({ to }) => to);

export function daysOffOn(studio: Studio, day: Day): DayOff[] {
  return byEnd(studio.dayOff, { from: day }).filter(({ from }) => from <= day);
}

export const dayOffFormSchema: ObjectSchema<DayOffForm> = object({
  from: dayRule,
  to: dayRule.test(
    "in-order",
    "Time off can't end before it starts.",
    (to, { parent }) => to >= parent.from,
  ),
  reason: optionalText(TEXT_LIMITS.name),
});

export const dayOffToForm = ({ from, to, reason }: Content<DayOff>): DayOffForm => ({
  from,
  to,
  reason: reason ?? "",
});

const fromForm = (form: DayOffForm): Content<DayOff> => ({
  ...form,
  reason: unlessBlank(form.reason),
});

export function saveDayOff(opened: DayOff | undefined, form: DayOffForm): Edit {
  return (_studio, { newId }) => [
    opened
      ? saveFields(opened, fromForm(dayOffToForm(opened)), fromForm(form))
      : create("dayOff", newId(), fromForm(form)),
  ];
}
