import { array, mixed, type ObjectSchema, string } from "yup";

import { unlessBlank } from "@/utils/text";

import { type Attachment, checklistsOf, copyOf } from "../checklists/attachments";
import type { Formats } from "../formats";
import { dayRule, moneyRule, optionalText, TEXT_LIMITS, textRule } from "../inputRules";
import { miniDayOf } from "../miniDays/miniDays";
import { balanceOf } from "../payments/balance";
import {
  type Booking,
  type Content,
  type Saved,
  type Shoot,
  SHOOT_STATUSES,
  type ShootStatus,
} from "../records";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { type BookingForm, bookingFormSchema, bookingFromForm, bookingToForm } from "./bookingForm";
import { moneyToField } from "./priceForm";

export interface ClientChoice {
  clientId: string;
  /** Set when the client is to be made, under `clientId`, as the shoot is saved. */
  newClientName: string;
  newClientPhone?: string;
}

export interface ShootForm extends BookingForm, ClientChoice {
  newClientPhone: string;
  miniDayId: string;
  paidAmount: string;
  /** The day of what is added to the amount paid. Empty unless the user chose one. */
  paidOn: Day;
  status: ShootStatus;
  notes: string;
  checklists: Attachment[];
  /** Those of its type's checklists that a new booking is not to get. */
  declinedTemplateIds: string[];
}

export const clientChoiceRules = {
  clientId: string().required("Choose a client."),
  newClientName: optionalText(TEXT_LIMITS.name),
  newClientPhone: optionalText(TEXT_LIMITS.name),
};

export const moveProblem = (stored: Shoot | undefined, day: Day): string | false =>
  day !== stored?.date &&
  day > (stored?.deliveredOn ?? day) &&
  "A shoot can't be after its delivery. Change the delivery's date first.";

export function shootFormSchema(
  currency: string,
  today: Day,
  stored?: Shoot,
): ObjectSchema<ShootForm> {
  return bookingFormSchema(currency).shape({
    date: dayRule.concat(textRule((day) => moveProblem(stored, day))),
    ...clientChoiceRules,
    miniDayId: string().defined(),
    paidAmount: moneyRule(currency),
    paidOn: textRule((day) => day > today && "A payment can't be dated in the future."),
    status: string().oneOf(SHOOT_STATUSES).defined(),
    notes: optionalText(TEXT_LIMITS.notes),
    checklists: mixed<Attachment[]>().defined(),
    declinedTemplateIds: array(string().defined()).defined(),
  });
}

/** Planned, with nothing paid. */
export function newShootForm(booking: Booking, clientId: string, formats: Formats): ShootForm {
  return {
    ...bookingToForm(booking, formats),
    clientId,
    newClientName: "",
    newClientPhone: "",
    miniDayId: "",
    paidAmount: "",
    paidOn: "",
    status: "planned",
    notes: "",
    checklists: [],
    declinedTemplateIds: [],
  };
}

export function shootToForm(studio: Studio, shoot: Shoot, formats: Formats): ShootForm {
  return {
    ...newShootForm(shoot, shoot.clientId, formats),
    miniDayId: shoot.miniDayId ?? "",
    paidAmount: moneyToField(balanceOf(studio, shoot).paidAmount, formats),
    status: shoot.status,
    notes: shoot.notes ?? "",
    checklists: checklistsOf(studio, shoot.id).map((list) => copyOf(list, list.id)),
  };
}

export function copyToForm(
  studio: Studio,
  shoot: Shoot,
  formats: Formats,
  newId: () => string,
): ShootForm {
  const { slots, checklists, notes } = shootToForm(studio, shoot, formats);
  return {
    ...newShootForm(shoot, studio.client.get(shoot.clientId)?.id ?? "", formats),
    miniDayId: miniDayOf(studio, shoot)?.id ?? "",
    slots: slots.map((slot) => ({ ...slot, id: newId() })),
    checklists: checklists.map((list) => ({ ...list, id: newId() })),
    notes,
  };
}

/** The fields that become records of their own. */
type OtherRecords =
  | "newClientName"
  | "newClientPhone"
  | "newTypeName"
  | "paidAmount"
  | "paidOn"
  | "checklists"
  | "declinedTemplateIds";

export function shootFromForm(
  form: ShootForm,
  currency: string,
): Saved<Content<Shoot>, ShootForm, OtherRecords> {
  return {
    clientId: form.clientId,
    ...bookingFromForm(form, currency),
    miniDayId: unlessBlank(form.miniDayId),
    status: form.status,
    notes: unlessBlank(form.notes),
  };
}
