import { array, boolean, object, type ObjectSchema, string, ValidationError } from "yup";

import { sortedBy } from "@/utils/collections";
import { unlessBlank } from "@/utils/text";

import { type Change, create, type EditContext } from "../edits";
import type { Formats } from "../formats";
import {
  dayRule,
  minutesRule,
  optionalText,
  readMinutes,
  TEXT_LIMITS,
  typedMoney,
} from "../inputRules";
import { coordinatesInWords, coordinatesRule, readCoordinates } from "../places/coordinates";
import type { BookedPackage, Booking, Saved, Slot } from "../records";
import { pinCurrency } from "../settings";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { type PriceForm, priceFormSchema, priceFromForm, priceToForm } from "./priceForm";
import { typeNamed } from "./shootTypes";
import { MOST_SLOTS, slotProblems, type Span } from "./slots";

export interface SlotForm extends Span {
  id: string;
  label: string;
}

/** The fields that the editors of a shoot and of a mini-session day share. */
export interface BookingForm extends PriceForm {
  typeId: string;
  /** When set, it stands in place of `typeId`. */
  newTypeName: string;
  date: Day;
  slots: SlotForm[];
  location: string;
  coordinates: string;
  travelMinutes: string;
  /** With no name, there is none. */
  package: Required<BookedPackage>;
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

export const bookedPackageRule = object({ name: string().defined(), includes: string().defined() });

export function bookingFormSchema(currency: string): ObjectSchema<BookingForm> {
  return priceFormSchema(currency).shape({
    typeId: string().defined(),
    newTypeName: optionalText(TEXT_LIMITS.name),
    date: dayRule,
    slots: slotsRule,
    location: optionalText(TEXT_LIMITS.line),
    coordinates: coordinatesRule,
    travelMinutes: minutesRule,
    package: bookedPackageRule,
  });
}

export function bookedPackageToForm(booked?: BookedPackage): BookingForm["package"] {
  return { name: booked?.name ?? "", includes: booked?.includes ?? "" };
}

export function bookedPackageFromForm({
  name,
  includes,
}: BookingForm["package"]): BookedPackage | undefined {
  return name ? { name, includes: unlessBlank(includes) } : undefined;
}

export function slotToForm(slot: Omit<Slot, "order">): SlotForm {
  return { ...slot, endsNextDay: slot.endsNextDay ?? false, label: slot.label ?? "" };
}

export function bookingToForm(booking: Booking, formats: Formats): BookingForm {
  return {
    typeId: booking.typeId,
    newTypeName: "",
    date: booking.date,
    slots: booking.slots.map(slotToForm),
    location: booking.location ?? "",
    coordinates: coordinatesInWords(booking.coordinates),
    travelMinutes: String(booking.travelMinutes || ""),
    package: bookedPackageToForm(booking.package),
    ...priceToForm(booking, formats),
  };
}

export function bookingFromForm(
  form: BookingForm,
  currency: string,
): Saved<Booking, BookingForm, "newTypeName"> {
  return {
    typeId: form.typeId,
    date: form.date,
    slots: sortedBy(form.slots, ({ start }) => start).map((slot, order) => ({
      ...slot,
      endsNextDay: slot.endsNextDay || undefined,
      label: unlessBlank(slot.label),
      order,
    })),
    location: unlessBlank(form.location),
    coordinates: readCoordinates(form.coordinates),
    travelMinutes: readMinutes(form.travelMinutes) ?? 0,
    package: bookedPackageFromForm(form.package),
    ...priceFromForm(form, currency),
  };
}

/** The booking's type, and what has to be stored along with it: a new type, and a first currency. */
export function companionsOf(
  studio: Studio,
  form: BookingForm,
  currency: string,
  { newId }: EditContext,
): { typeId: string; changes: Change[] } {
  const changes = typedMoney(form.price, currency) > 0 ? pinCurrency(studio, currency) : [];
  const name = form.newTypeName.trim();
  const knownId = name ? typeNamed(studio, name)?.id : form.typeId;
  const typeId = knownId ?? newId();
  return {
    typeId,
    changes:
      knownId === undefined
        ? [...changes, create("shootType", typeId, { name, builtIn: false })]
        : changes,
  };
}
