import type { ObjectSchema } from "yup";

import { differences } from "@/utils/json";

import { create, type Edit, Refusal, saveFields } from "../edits";
import { waitingListOf } from "../enquiries/waitingList";
import type { Formats } from "../formats";
import { lengthProblem, requiredText, TEXT_LIMITS } from "../inputRules";
import { balanceOf } from "../payments/balance";
import { recordPayment } from "../payments/paymentEdits";
import type { Content, MiniDay, Saved, Shoot, Slot } from "../records";
import {
  type BookingForm,
  bookingFormSchema,
  bookingFromForm,
  bookingToForm,
  companionsOf,
} from "../shoots/bookingForm";
import { knowingly } from "../shoots/overlaps";
import { bookShoot } from "../shoots/shootEdits";
import { type ClientChoice, newShootForm } from "../shoots/shootForm";
import { lineUpOf } from "./lineUp";
import { carryAlong } from "./moves";

export interface MiniDayForm extends BookingForm {
  title: string;
}

export function miniDayFormSchema(currency: string): ObjectSchema<MiniDayForm> {
  return bookingFormSchema(currency).shape({
    title: requiredText(TEXT_LIMITS.name, "Give the day a title."),
  });
}

export function miniDayToForm(day: Content<MiniDay>, formats: Formats): MiniDayForm {
  return { ...bookingToForm(day, formats), title: day.title };
}

export function saveMiniDay(
  id: string,
  opened: MiniDay | undefined,
  form: MiniDayForm,
  formats: Formats,
): Edit {
  const fromForm = (values: MiniDayForm): Saved<MiniDay, MiniDayForm, "newTypeName"> => ({
    title: values.title.trim(),
    ...bookingFromForm(values, formats.currency),
  });
  return knowingly((studio, context) => {
    const { typeId, changes } = companionsOf(studio, form, formats.currency, context);
    const after = { ...fromForm(form), typeId };
    if (!opened) return [...changes, create("miniDay", id, after)];
    const before = fromForm(miniDayToForm(opened, formats));
    const current = studio.miniDay.get(id) ?? opened;
    return [
      ...changes,
      saveFields(opened, before, after),
      ...carryAlong(studio, current, { ...current, ...differences(before, after) }, context.today),
    ];
  });
}

export function bookMiniSlot(
  seen: MiniDay,
  { id }: Slot,
  client: ClientChoice,
  formats: Formats,
): Edit {
  return (studio, context) => {
    const day = studio.miniDay.get(seen.id) ?? seen;
    const slot = lineUpOf(studio, day).rows.find(
      (row) => !("shoot" in row) && row.slot.id === id,
    )?.slot;
    if (!slot) throw new Refusal("That slot has just been booked.");
    const problem =
      lengthProblem(client.newClientName, TEXT_LIMITS.name) ||
      lengthProblem(client.newClientPhone ?? "", TEXT_LIMITS.name);
    if (problem) throw new Refusal(problem);
    const form = newShootForm(
      { ...day, slots: [{ ...slot, id: context.newId() }] },
      client.clientId,
      formats,
    );
    const waited = waitingListOf(studio, day).find(({ clientId }) => clientId === client.clientId);
    return bookShoot(
      context.newId(),
      { ...form, ...client, miniDayId: day.id, status: "confirmed", notes: waited?.notes ?? "" },
      formats.currency,
      waited?.id,
    )(studio, context);
  };
}

/** Records all that is left to pay, as paid today. */
export function payInFull(shoot: Shoot): Edit {
  return (studio, context) => {
    const { remaining } = balanceOf(studio, studio.shoot.get(shoot.id) ?? shoot);
    if (remaining === 0) throw new Refusal("That shoot is paid already.");
    return recordPayment(context.newId(), shoot.id, remaining)(studio, context);
  };
}
