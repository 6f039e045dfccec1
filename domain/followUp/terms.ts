import { object, type ObjectSchema, string } from "yup";

import { counted } from "@/utils/text";

import { type Edit, saveFields } from "../edits";
import { textRule } from "../inputRules";
import type { Shoot, Terms } from "../records";
import { twinsOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";

export const DUE_MOMENTS = ["sameDay", "before", "after"] as const;

export const MOST_DAYS = 730;

export interface TermsForm {
  due: (typeof DUE_MOMENTS)[number];
  dueDays: string;
  turnaroundDays: string;
}

export function daysProblem(text: string): string | undefined {
  return /^\d+$/.test(text) && Number(text) <= MOST_DAYS
    ? undefined
    : `Enter whole days, from 0 to ${MOST_DAYS}.`;
}

export const termsFormSchema: ObjectSchema<TermsForm> = object({
  due: string().oneOf(DUE_MOMENTS).defined(),
  dueDays: string()
    .defined()
    .when("due", ([due], unchecked) => (due === "sameDay" ? unchecked : textRule(daysProblem))),
  turnaroundDays: textRule((text) => text !== "" && daysProblem(text)),
});

export function termsToForm({ dueDays, turnaroundDays }: Terms): TermsForm {
  return {
    due: !dueDays ? "sameDay" : dueDays < 0 ? "before" : "after",
    dueDays: dueDays ? String(Math.abs(dueDays)) : "",
    turnaroundDays: String(turnaroundDays ?? ""),
  };
}

export function termsFromForm({ due, dueDays, turnaroundDays }: TermsForm): Terms {
  const direction = { sameDay: 0, before: -1, after: 1 }[due];
  return {
    dueDays: direction * Number(dueDays) || undefined,
    turnaroundDays: turnaroundDays.trim() ? Number(turnaroundDays) : undefined,
  };
}

export function changeTerms(opened: Shoot, form: TermsForm): Edit {
  return () => [saveFields<Shoot>(opened, termsFromForm(termsToForm(opened)), termsFromForm(form))];
}

export function dueDaysInWords(days: number): string {
  return days ? `${counted(Math.abs(days), "day")} ${days < 0 ? "before" : "after"}` : "on the day";
}

/** What a booking of this type copies. */
export const usualDueDays = (studio: Studio, typeId: string): number | undefined =>
  twinsOf(studio, typeId)[0]?.dueDays || undefined;
