import { object, type ObjectSchema, string } from "yup";

import { unlessBlank, withPlainDigits } from "@/utils/text";

import type { ItemContent } from "../checklists/items";
import { DUE_MOMENTS, MOST_DAYS } from "../followUp/terms";
import { formTest } from "../inputRules";

export const STEP_UNITS = ["days", "weeks"] as const;

const DAYS_IN = { days: 1, weeks: 7 };

export type StepDetails = Pick<ItemContent, "dueDays" | "messageId">;

export interface StepForm {
  due: (typeof DUE_MOMENTS)[number];
  count: string;
  unit: (typeof STEP_UNITS)[number];
  messageId: string;
}

/** 0 where the days make no whole weeks. */
export const inWholeWeeks = (days: number): number =>
  days % DAYS_IN.weeks === 0 ? Math.abs(days) / DAYS_IN.weeks : 0;

function typedDays({ count, unit }: StepForm): number {
  const digits = withPlainDigits(count).trim();
  return /^\d+$/.test(digits) ? Number(digits) * DAYS_IN[unit] : NaN;
}

function countProblem(form: StepForm): string | undefined {
  if (form.due === "sameDay" || typedDays(form) <= MOST_DAYS) return undefined;
  return `Enter whole ${form.unit}, up to ${Math.floor(MOST_DAYS / DAYS_IN[form.unit])}.`;
}

export const stepFormSchema: ObjectSchema<StepForm> = object({
  due: string().oneOf(DUE_MOMENTS).defined(),
  count: string().defined().test(formTest(countProblem)),
  unit: string().oneOf(STEP_UNITS).defined(),
  messageId: string().defined(),
});

/** An item that has no day yet is offered the one before the shoot. */
export function stepToForm({ dueDays = -1, messageId = "" }: StepDetails): StepForm {
  const weeks = inWholeWeeks(dueDays);
  return {
    due: dueDays === 0 ? "sameDay" : dueDays < 0 ? "before" : "after",
    count: String(weeks || Math.abs(dueDays) || 1),
    unit: weeks ? "weeks" : "days",
    messageId,
  };
}

export function stepFromForm(form: StepForm): StepDetails {
  const days = form.due === "sameDay" ? 0 : typedDays(form);
  return {
    dueDays: form.due === "before" && days > 0 ? -days : days,
    messageId: unlessBlank(form.messageId),
  };
}
