import { sortedBy } from "@/utils/collections";

import type { Hundredths } from "../money";
import { totalsOf } from "../payments/balance";
import type { Shoot, Slot } from "../records";
import type { Studio } from "../studio";
import {
  clockAtMinute,
  type ClockTime,
  type Day,
  daysAfter,
  minuteOfDay,
  MINUTES_IN_DAY,
  type Month,
  type Now,
} from "../time";
import { periodOfSlot } from "./running";
import { shootsIn, shootsOn } from "./shootList";
import { endMinute, overlap, type Span, spanFrom, USUAL_SLOT_MINUTES } from "./slots";
import { isActive } from "./status";
import { tripsOn } from "./trips";

const BUSY_FROM_SLOTS = 3;
const USUAL_START = minuteOfDay("10:00");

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

export const isStillToDo = (shoot: Shoot): boolean =>
  isActive(shoot) && shoot.status !== "completed";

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

/** The first free hour from ten o'clock, or from `notBefore` if that is later. */
export function firstFreeHour(studio: Studio, day: Day, notBefore: ClockTime = "00:00"): Span {
  const taken = tripsOn(studio, day).flatMap(({ tripSlots }) => tripSlots.map(({ span }) => span));
  const lastStart = MINUTES_IN_DAY - 2 * USUAL_SLOT_MINUTES;
  const earliest = Math.max(USUAL_START, Math.ceil(minuteOfDay(notBefore) / 60) * 60);
  for (let start = earliest; start <= lastStart; start += 30) {
    const span = spanFrom(clockAtMinute(start), USUAL_SLOT_MINUTES);
    if (!taken.some((slot) => overlap(slot, span))) return span;
  }
  return spanFrom(clockAtMinute(USUAL_START), USUAL_SLOT_MINUTES);
}
