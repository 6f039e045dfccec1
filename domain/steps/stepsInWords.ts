import { capitalised, counted, dotted, excerpt, spoken } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import { dueDaysInWords } from "../followUp/terms";
import type { Formats } from "../formats";
import { isThisYear } from "../messages/details";
import type { ChecklistItem } from "../records";
import type { Studio } from "../studio";
import type { Now } from "../time";
import { inWholeWeeks } from "./stepForm";
import { isOverdue, type Step } from "./steps";

const LONGEST_MENTION = 48;

/** `2 weeks before`, `On the day`, `3 days after`. */
export function timingInWords(dueDays: number): string {
  const weeks = inWholeWeeks(dueDays);
  return weeks
    ? `${counted(weeks, "week")} ${dueDays < 0 ? "before" : "after"}`
    : capitalised(dueDaysInWords(dueDays));
}

/** `today`, `5 June`, `5 June 2028`. */
export function dueDayInWords({ dueOn }: Step, { today }: Now, formats: Formats): string {
  if (dueOn === today) return "today";
  return isThisYear(dueOn, today) ? formats.dayAndMonth(dueOn) : formats.dayWithYear(dueOn);
}

/** `Final details call, 5 June`. */
export const stepInBrief = (step: Step, now: Now, formats: Formats): string =>
  spoken(excerpt(step.item.text, LONGEST_MENTION), dueDayInWords(step, now, formats));

/** What stands under an item in its list. Only a step that is still to be done has a date. */
export function itemDayInWords(
  { dueDays }: ChecklistItem,
  step: Step | undefined,
  now: Now,
  formats: Formats,
): string {
  return dotted(
    step && capitalised(dueDayInWords(step, now, formats)),
    step && isOverdue(step, now) && "Overdue",
    typeof dueDays === "number" &&
      (step && step.dueOn === step.item.putOffUntil ? "Put off" : timingInWords(dueDays)),
  );
}

/** `Mara Lind`, or `20 clients`. */
export function whoseSteps(studio: Studio, steps: [Step, ...Step[]]): string {
  const { size } = new Set(steps.map(({ shoot }) => shoot.clientId));
  return size > 1 ? counted(size, "client") : clientNameOf(studio, steps[0].shoot);
}
