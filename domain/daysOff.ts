import { object, type ObjectSchema } from "yup";

import { ordering } from "@/utils/indexes";
import { counted, unlessBlank } from "@/utils/text";

import { create, type Edit, saveFields } from "./edits";
import { dayRule, optionalText, TEXT_LIMITS } from "./inputRules";
import { miniDaysIn } from "./miniDays/miniDays";
import type { Content, DayOff, Saved } from "./records";
import { runningInto } from "./shoots/schedule";
import { shootsIn } from "./shoots/shootList";
import { isActive } from "./shoots/status";
import type { Studio } from "./studio";
import type { Day } from "./time";

export type DayOffForm = Required<Content<DayOff>>;

const byEnd = ordering<DayOff>(({ to }) => to);

export function daysOffOn(studio: Studio, day: Day): DayOff[] {
  return byEnd(studio.dayOff, { from: day }).filter(({ from }) => from <= day);
}

/** What is booked already in time that is being taken off. Never a block. */
export function dayOffWarnings(studio: Studio, days: Pick<DayOff, "from" | "to">): string[] {
  const shoots =
    shootsIn(studio, days).filter(isActive).length + runningInto(studio, days.from).length;
  const miniDays = miniDaysIn(studio, days).length;
  const booked = [
    shoots > 0 && counted(shoots, "shoot"),
    miniDays > 0 && counted(miniDays, "mini-session day"),
  ].filter(Boolean);
  return booked.length > 0 ? [`You have ${booked.join(" and ")} in this time.`] : [];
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

const fromForm = (form: DayOffForm): Saved<DayOff, DayOffForm> => ({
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
