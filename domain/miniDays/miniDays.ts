import { ordering } from "@/utils/indexes";

import type { MiniDay, Shoot, Slot } from "../records";
import { type DayRange, shootsOn } from "../shoots/shootList";
import { overlap } from "../shoots/slots";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import type { Day } from "../time";

/** A slot with whoever has it: nobody while it is open, and several if two devices filled it. */
export interface MiniSlot {
  slot: Slot;
  shoots: Shoot[];
}

const byDate = ordering<MiniDay>(({ date }) => date);

export const miniDaysIn = (studio: Studio, range: DayRange): MiniDay[] =>
  byDate(studio.miniDay, range);
export const miniDaysOn = (studio: Studio, day: Day): MiniDay[] =>
  miniDaysIn(studio, { from: day, to: day });

/** A shoot that was moved to another date has left its day. */
export function miniDayOf(
  studio: Studio,
  shoot: Pick<Shoot, "miniDayId" | "date">,
): MiniDay | undefined {
  const day = studio.miniDay.get(shoot.miniDayId);
  return day?.date === shoot.date ? day : undefined;
}

/** Cancelled ones included. */
export function shootsOfMiniDay(studio: Studio, day: MiniDay): Shoot[] {
  return shootsOn(studio, day.date).filter(({ miniDayId }) => miniDayId === day.id);
}

/** A slot is taken by time, so moving or cancelling a shoot frees it with no further step. */
export function miniSlotsOf(studio: Studio, day: MiniDay): MiniSlot[] {
  const active = shootsOfMiniDay(studio, day).filter(isActive);
  return day.slots.map((slot) => ({
    slot,
    shoots: active.filter(({ slots }) => slots.some((own) => overlap(own, slot))),
  }));
}

export function openSlotsOf(studio: Studio, day: MiniDay): Slot[] {
  return miniSlotsOf(studio, day).flatMap(({ slot, shoots }) => (shoots.length === 0 ? slot : []));
}

export function bookedInWords(studio: Studio, day: MiniDay): string {
  return `${day.slots.length - openSlotsOf(studio, day).length} of ${day.slots.length}`;
}
