import { object, type ObjectSchema } from "yup";

import { sortedBy } from "@/utils/collections";
import { grouping } from "@/utils/indexes";
import { counted, dotted } from "@/utils/text";

import { webLink } from "../clients/contactLinks";
import type { Surroundings } from "../describe";
import { type Edit, saveFields, update } from "../edits";
import type { Formats } from "../formats";
import { dayRule, lengthProblem, textRule } from "../inputRules";
import type { Shoot, ShootType } from "../records";
import { typeOf } from "../shoots/shootTypes";
import { derivedFrom, type Studio } from "../studio";
import { type Day, daysAfter, daysBetween } from "../time";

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

/**
 * A type's turnaround passes over work that was already done with when the turnaround was set, or
 * when the shoot was entered or imported. A shoot's own always holds.
 */
export function deadlineOf(studio: Studio, shoot: Shoot): Day | undefined {
  if (typeof shoot.turnaroundDays === "number") return daysAfter(shoot.date, shoot.turnaroundDays);
  const { turnaroundDays, turnaroundSince } = typeOf(studio, shoot);
  if (typeof turnaroundDays !== "number") return undefined;
  const deadline = daysAfter(shoot.date, turnaroundDays);
  return [turnaroundSince, shoot.createdAt].some((start) => start && deadline < start.slice(0, 10))
    ? undefined
    : deadline;
}

/** A longer turnaround moves its start along, or work that was passed over would return as late. */
export function turnaroundStart(
  { turnaroundDays, turnaroundSince }: Partial<ShootType>,
  newDays: number,
  today: Day,
): Day {
  if (typeof turnaroundDays !== "number" || !turnaroundSince) return today;
  const moved = daysAfter(turnaroundSince, Math.max(newDays - turnaroundDays, 0));
  return moved < today ? moved : today;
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

export const deliveryFormSchema: ObjectSchema<DeliveryForm> = object({
  deliveredOn: dayRule,
  galleryUrl: textRule(
    (text) =>
      lengthProblem(text, LONGEST_LINK) ??
      (text !== "" && !webLink(text) && "Enter a web address, such as gallery.example.com/mara."),
  ),
});

export function markDelivered(opened: Shoot, form: DeliveryForm): Edit {
  const { deliveredOn, galleryUrl } = opened;
  const after = { ...form, galleryUrl: webLink(form.galleryUrl) };
  return () => [saveFields(opened, { deliveredOn, galleryUrl }, after)];
}

export const markUndelivered =
  (shoot: Shoot): Edit =>
  () => [update(shoot, { deliveredOn: undefined })];
