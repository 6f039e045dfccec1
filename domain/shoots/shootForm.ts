import { array, boolean, mixed, object, type ObjectSchema, string, ValidationError } from "yup";

import { sortedBy } from "@/utils/collections";
import { unlessBlank } from "@/utils/text";

import { PORTRAIT_TYPE } from "../builtIns";
import { type Attachment, checklistsOf, copyOf } from "../checklists/attachments";
import type { Formats } from "../formats";
import {
  dayRule,
  minutesRule,
  moneyProblem,
  moneyRule,
  optionalText,
  readMinutes,
  TEXT_LIMITS,
  typedMoney,
} from "../inputRules";
import { type Hundredths, toAmount, toHundredths } from "../money";
import { balanceOf } from "../payments/balance";
import { type Content, type Shoot, SHOOT_STATUSES, type ShootStatus, type Slot } from "../records";
import { settingsOf } from "../settings";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { MOST_SLOTS, slotProblems, type Span } from "./slots";

export interface SlotForm extends Span {
  id: string;
  label: string;
}

export interface ShootForm {
  clientId: string;
  /** Set when the client is to be made, under `clientId`, as the shoot is saved. */
  newClientName: string;
  typeId: string;
  /** When set, it stands in place of `typeId`. */
  newTypeName: string;
  date: Day;
  slots: SlotForm[];
  location: string;
  travelMinutes: string;
  price: string;
  deposit: string;
  paid: string;
  status: ShootStatus;
  notes: string;
  checklists: Attachment[];
}

const slotSchema: ObjectSchema<SlotForm> = object({
  id: string().defined(),
  start: string().defined(),
  end: string().defined(),
  endsNextDay: boolean(),
  label: optionalText(TEXT_LIMITS.name),
});

const slotsRule = array(slotSchema)
  .defined()
  .min(1, "A shoot needs at least one time slot.")
  .max(MOST_SLOTS, `A shoot can have at most ${MOST_SLOTS} slots.`)
  .test((slots, { path, createError }) => {
    const errors = slotProblems(slots).flatMap((message, position) =>
      message ? createError({ path: `${path}[${position}].end`, message }) : [],
    );
    return errors.length === 0 || new ValidationError(errors);
  });

export function shootFormSchema(currency: string): ObjectSchema<ShootForm> {
  return object({
    clientId: string().required("Choose a client."),
    newClientName: optionalText(TEXT_LIMITS.name),
    typeId: string().defined(),
    newTypeName: optionalText(TEXT_LIMITS.name),
    date: dayRule,
    slots: slotsRule,
    location: optionalText(TEXT_LIMITS.line),
    travelMinutes: minutesRule,
    price: moneyRule(currency),
    deposit: moneyRule(currency).test(
      "within-price",
      "The deposit can't be more than the price.",
      (deposit, { parent }) =>
        Boolean(moneyProblem(parent.price, currency)) ||
        typedMoney(deposit, currency) <= typedMoney(parent.price, currency),
    ),
    paid: moneyRule(currency),
    status: string().oneOf(SHOOT_STATUSES).defined(),
    notes: optionalText(TEXT_LIMITS.notes),
    checklists: mixed<Attachment[]>().defined(),
  });
}

export function blankShootForm(
  studio: Studio,
  known: Pick<ShootForm, "clientId" | "date" | "slots">,
): ShootForm {
  return {
    newClientName: "",
    typeId: PORTRAIT_TYPE.id,
    newTypeName: "",
    location: "",
    travelMinutes: String(settingsOf(studio).defaultTravelMinutes || ""),
    price: "",
    deposit: "",
    paid: "",
    status: "planned",
    notes: "",
    checklists: [],
    ...known,
  };
}

export function shootToForm(studio: Studio, shoot: Shoot, formats: Formats): ShootForm {
  const asText = (value: Hundredths): string => (value ? formats.editableMoney(value) : "");
  return {
    clientId: shoot.clientId,
    newClientName: "",
    typeId: shoot.typeId,
    newTypeName: "",
    date: shoot.date,
    slots: shoot.slots.map((slot) => ({ ...slot, label: slot.label ?? "" })),
    location: shoot.location ?? "",
    travelMinutes: String(shoot.travelMinutes || ""),
    price: asText(toHundredths(shoot.price)),
    deposit: asText(toHundredths(shoot.deposit)),
    paid: asText(balanceOf(studio, shoot).paid),
    status: shoot.status,
    notes: shoot.notes ?? "",
    checklists: checklistsOf(studio, shoot.id).map((list) => copyOf(list, list.id)),
  };
}

/** The form for a duplicate: planned, with nothing paid. */
export function copyToForm(
  studio: Studio,
  shoot: Shoot,
  formats: Formats,
  newId: () => string,
): ShootForm {
  const form = shootToForm(studio, shoot, formats);
  return {
    ...form,
    clientId: studio.client.get(shoot.clientId)?.id ?? "",
    slots: form.slots.map((slot) => ({ ...slot, id: newId() })),
    checklists: form.checklists.map((list) => ({ ...list, id: newId() })),
    paid: "",
    status: "planned",
  };
}

function slotsFromForm(slots: SlotForm[]): Slot[] {
  return sortedBy(slots, ({ start }) => start).map((slot, order) => ({
    ...slot,
    label: unlessBlank(slot.label),
    order,
  }));
}

export function shootFromForm(form: ShootForm, currency: string): Content<Shoot> {
  return {
    clientId: form.clientId,
    typeId: form.typeId,
    date: form.date,
    slots: slotsFromForm(form.slots),
    location: unlessBlank(form.location),
    travelMinutes: readMinutes(form.travelMinutes) ?? 0,
    price: toAmount(typedMoney(form.price, currency)),
    deposit: toAmount(typedMoney(form.deposit, currency)),
    status: form.status,
    notes: unlessBlank(form.notes),
  };
}
