import { object, type ObjectSchema } from "yup";

import { sortedBy } from "@/utils/collections";
import { grouping } from "@/utils/indexes";
import { counted, dotted } from "@/utils/text";

import { webLink } from "../clients/contactLinks";
import type { Surroundings } from "../describe";
import { type Edit, saveFields, update } from "../edits";
import type { Formats } from "../formats";
import { dayRule, lengthProblem, textRule } from "../inputRules";
import type { Shoot, ShootType, Turnaround } from "../records";
import { typeOf } from "../shoots/shootTypes";
import { derivedFrom, type Studio } from "../studio";
import { type Day, daysAfter, daysBetween, laterDay, madeOn } from "../time";

const LONGEST_LINK = 2000;

export interface Delivery {
  shoot: Shoot;
  deadline: Day;
}

export interface DeliveryForm {
  deliveredOn: Day;
  galleryUrl: string;
}

const undelivered = grouping<Shoot>(({ status, deliveredOn }) =>
  deliveredOn ? undefined : status,
);

/** Whether, while this turnaround held, the shoot was here with its deadline still to come. */
function cameUnder({ days, from, to }: Turnaround, shoot: Shoot): boolean {
  const firstDay = laterDay(from ?? "", madeOn(shoot) ?? "");
  return firstDay <= daysAfter(shoot.date, days) && firstDay <= (to ?? firstDay);
}

/**
 * A type's turnaround passes over work that was already done with when the turnaround was set, or
 * when the shoot was entered or imported. A shoot's own always holds.
 */
export function deadlineOf(studio: Studio, shoot: Shoot): Day | undefined {
  if (typeof shoot.turnaroundDays === "number") return daysAfter(shoot.date, shoot.turnaroundDays);
  const { turnaroundDays: days, turnaroundSince: from, earlierTurnarounds } = typeOf(studio, shoot);
  if (typeof days !== "number") return undefined;
  return [{ days, from }, ...(earlierTurnarounds ?? [])].some((each) => cameUnder(each, shoot))
    ? daysAfter(shoot.date, days)
    : undefined;
}

/** What to store with a new turnaround, so that no work leaves the queue and none returns late. */
export function turnaroundHistory(
  { turnaroundDays: days, turnaroundSince: from, earlierTurnarounds }: Partial<ShootType>,
  newDays: number | undefined,
  today: Day,
): Partial<ShootType> {
  if (newDays === undefined || newDays === days) return {};
  return {
    turnaroundSince: today,
    earlierTurnarounds:
      typeof days === "number" ? [...(earlierTurnarounds ?? []), { days, from, to: today }] : [],
  };
}

/** Nearest deadline first. */
export const editingQueue = derivedFrom(["shoot", "shootType"], (studio): readonly Delivery[] => {
  const waiting = undelivered(studio.shoot, "completed").flatMap((shoot) => {
    const deadline = deadlineOf(studio, shoot);
    return deadline ? { shoot, deadline } : [];
  });
  return sortedBy(waiting, ({ deadline, shoot }) => deadline + shoot.id);
});

export function urgencyOf(deadline: Day, today: Day): "late" | "thisWeek" | "later" {
  if (deadline < today) return "late";
  return deadline < daysAfter(today, 7) ? "thisWeek" : "later";
}

export function deadlineInWords(deadline: Day, today: Day, formats: Formats): string {
  if (deadline < today) return `Delivery is ${counted(daysBetween(deadline, today), "day")} late`;
  return deadline === today ? "Deliver today" : `Deliver by ${formats.shortDay(deadline)}`;
}

export function deliveryInWords(
  { shoot, deadline }: Delivery,
  { studio, formats, today }: Surroundings,
): string {
  return dotted(deadlineInWords(deadline, today, formats), typeOf(studio, shoot).name);
}

export function deliveryFormSchema(
  { date }: Shoot,
  today: Day,
  { shortDay }: Formats,
): ObjectSchema<DeliveryForm> {
  return object({
    deliveredOn: dayRule.concat(
      textRule((day) => {
        if (day < date) return `A delivery can't be before its shoot, on ${shortDay(date)}.`;
        return day > today && "A delivery can't be in the future.";
      }),
    ),
    galleryUrl: textRule(
      (text) =>
        lengthProblem(text, LONGEST_LINK) ??
        (text !== "" && !webLink(text) && "Enter a web address, such as gallery.example.com/mara."),
    ),
  });
}

export function markDelivered(opened: Shoot, form: DeliveryForm): Edit {
  const { deliveredOn, galleryUrl } = opened;
  const after = { ...form, galleryUrl: webLink(form.galleryUrl) };
  return () => [saveFields(opened, { deliveredOn, galleryUrl }, after)];
}

export const markUndelivered =
  (shoot: Shoot): Edit =>
  () => [update(shoot, { deliveredOn: undefined })];
