import type { ObjectSchema } from "yup";

import { differences } from "@/utils/json";

import { type Change, create, type Edit, Refusal, saveFields, update } from "../edits";
import type { Formats } from "../formats";
import { lengthProblem, requiredText, TEXT_LIMITS } from "../inputRules";
import { withDate } from "../payments/due";
import type { Booking, Content, MiniDay, Saved, Shoot, Slot } from "../records";
import {
  type BookingForm,
  bookingFormSchema,
  bookingFromForm,
  bookingToForm,
  companionsOf,
} from "../shoots/bookingForm";
import { bookShoot } from "../shoots/shootEdits";
import { type ClientChoice, newShootForm } from "../shoots/shootForm";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { openSlotsOf, shootsOfMiniDay } from "./miniDays";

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

const dayAndPlace = ({ date, location, coordinates, travelMinutes }: Booking): Partial<Shoot> => ({
  date,
  location,
  coordinates,
  travelMinutes,
});

export const shootsToCome = (studio: Studio, day: MiniDay): Shoot[] =>
  shootsOfMiniDay(studio, day).filter(({ status }) => status !== "completed");

/** Shoots still to come follow the day's date, place and slot times. Their prices were agreed, and stay. */
function carryShootsAlong(studio: Studio, before: MiniDay, after: MiniDay, today: Day): Change[] {
  function followed(own: Slot): Slot {
    const was = before.slots.find(({ start, end }) => start === own.start && end === own.end);
    const { start, end, endsNextDay } = after.slots.find(({ id }) => id === was?.id) ?? own;
    return { ...own, start, end, endsNextDay };
  }
  const moved = differences(dayAndPlace(before), dayAndPlace(after));
  return shootsToCome(studio, before).map((shoot) =>
    update(shoot, ({ slots }) => ({
      ...moved,
      ...withDate(shoot, after.date, today),
      slots: slots.length === 1 ? slots.map(followed) : slots,
    })),
  );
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
  return (studio, context) => {
    const { typeId, changes } = companionsOf(studio, form, formats.currency, context);
    const after = { ...fromForm(form), typeId };
    if (!opened) return [...changes, create("miniDay", id, after)];
    const before = fromForm(miniDayToForm(opened, formats));
    const current = studio.miniDay.get(id) ?? opened;
    return [
      ...changes,
      saveFields(opened, before, after),
      ...carryShootsAlong(
        studio,
        current,
        { ...current, ...differences(before, after) },
        context.today,
      ),
    ];
  };
}

export function bookMiniSlot(
  day: MiniDay,
  slot: Slot,
  client: ClientChoice,
  formats: Formats,
): Edit {
  return (studio, context) => {
    const problem = openSlotsOf(studio, day).some(({ id }) => id === slot.id)
      ? lengthProblem(client.newClientName, TEXT_LIMITS.name) ||
        lengthProblem(client.newClientPhone ?? "", TEXT_LIMITS.name)
      : "That slot has just been booked.";
    if (problem) throw new Refusal(problem);
    const form = newShootForm(
      { ...day, slots: [{ ...slot, id: context.newId() }] },
      client.clientId,
      formats,
    );
    return bookShoot(
      context.newId(),
      { ...form, ...client, miniDayId: day.id, status: "confirmed" },
      formats.currency,
    )(studio, context);
  };
}
