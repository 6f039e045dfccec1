// What one tap on a package does to a booking's form, and how that is taken back.
import { sameJson } from "@/utils/json";

import type { Formats } from "../formats";
import type { Package } from "../records";
import type { BookingForm } from "../shoots/bookingForm";
import { priceToForm } from "../shoots/priceForm";
import { movedTo } from "../shoots/slots";

export type Filled = Pick<BookingForm, "price" | "deposit" | "slots">;

export interface Filling {
  before: Filled;
  after: Filled;
}

/** Several slots were laid out by hand, and keep their times. */
export function filledBy(
  offer: Pick<Package, "price" | "deposit" | "minutes">,
  { slots }: Filled,
  formats: Formats,
): Filled {
  const minutes = slots.length === 1 && offer.minutes;
  return {
    ...priceToForm(offer, formats),
    slots: slots.map((slot) =>
      minutes ? { ...slot, endsNextDay: false, ...movedTo(slot.start, minutes) } : slot,
    ),
  };
}

const timesOf = ({ slots }: Filled): string[] => slots.map(({ start, end }) => start + end);

/** Back to what was there before a package, but for what has been changed by hand since. */
export function unfilled(now: Filled, filling: Filling | undefined): Filled {
  const { before, after } = filling ?? { before: now, after: now };
  const { price, deposit } =
    now.price === after.price && now.deposit === after.deposit ? before : now;
  const ends = sameJson(timesOf(now), timesOf(after)) ? before.slots : now.slots;
  return {
    price,
    deposit,
    slots: now.slots.map((slot, position) => {
      const { end, endsNextDay } = ends[position] ?? slot;
      return { ...slot, end, endsNextDay };
    }),
  };
}
