import { sortedBy } from "@/utils/collections";

import type { Hundredths } from "../money";
import { totalsOf } from "../payments/balance";
import type { Shoot, Slot } from "../records";
import type { Studio } from "../studio";
import { type Day, daysAfter, MINUTES_IN_DAY, type Month, type Now } from "../time";
import { periodOfSlot } from "./running";
import { firstStart, shootsIn, shootsOn } from "./shootList";
import { endMinute } from "./slots";
import { isActive, isStillToDo } from "./status";
import { tripIdOf, tripsOn } from "./trips";

const BUSY_FROM_SLOTS = 3;

export interface Appointment {
  shoot: Shoot;
  slot: Slot;
}

export interface DayPlan {
  /** In time order. Those of cancelled shoots stay, but count in none of the figures. */
  appointments: Appointment[];
  activeSlots: number;
  earnings: Hundredths;
  travelMinutes: number;
}

export const isBusy = (activeSlots: number): boolean => activeSlots >= BUSY_FROM_SLOTS;

export function appointmentsOf(shoots: readonly Shoot[]): Appointment[] {
  const all = shoots.flatMap((shoot) => shoot.slots.map((slot) => ({ shoot, slot })));
  return sortedBy(all, ({ slot }) => slot.start);
}

export function planOf(studio: Studio, day: Day): DayPlan {
  const shoots = shootsOn(studio, day);
  const active = shoots.filter(isActive);
  return {
    appointments: appointmentsOf(shoots),
    activeSlots: active.reduce((count, shoot) => count + shoot.slots.length, 0),
    earnings: totalsOf(studio, shoots).booked,
    travelMinutes: tripsOn(studio, day).reduce((minutes, trip) => minutes + trip.travelMinutes, 0),
  };
}

/** The slots of the day before that end on this one. They count in none of its figures. */
export function runningInto(studio: Studio, day: Day): Appointment[] {
  return appointmentsOf(shootsOn(studio, daysAfter(day, -1)).filter(isActive)).filter(
    ({ slot }) => endMinute(slot) > MINUTES_IN_DAY,
  );
}

/** The minutes of the journey that leads to this slot. Only a trip's first has any. */
export function travelTo(studio: Studio, { shoot, slot }: Appointment): number {
  if (slot.start !== firstStart(shoot)) return 0;
  const trip = tripIdOf(studio, shoot);
  if (trip === shoot.id) return shoot.travelMinutes;
  const first = shootsOn(studio, shoot.date).find(
    (other) => isActive(other) && tripIdOf(studio, other) === trip,
  );
  return first?.id === shoot.id ? shoot.travelMinutes : 0;
}

/** The slot that is under way, or else the next. */
export function nextAppointment(appointments: Appointment[], now: Now): Appointment | undefined {
  const ahead = appointments.filter(
    ({ shoot, slot }) => isStillToDo(shoot) && periodOfSlot(shoot, slot).to > now.instant,
  );
  return sortedBy(ahead, ({ shoot, slot }) => periodOfSlot(shoot, slot).from)[0];
}

export function activeSlotsByDay(studio: Studio, month: Month): Map<Day, number> {
  const counts = new Map<Day, number>();
  for (const { date, slots } of shootsIn(studio, { from: month, to: month }).filter(isActive)) {
    counts.set(date, (counts.get(date) ?? 0) + slots.length);
  }
  return counts;
}
