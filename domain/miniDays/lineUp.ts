import { sortedBy } from "@/utils/collections";

import type { MiniDay, Shoot, Slot } from "../records";
import { shootsDuring } from "../shoots/overlaps";
import { type Appointment, appointmentsOf } from "../shoots/schedule";
import { isActive, isStillToDo } from "../shoots/status";
import type { Studio } from "../studio";
import { isInTimeOff, shootsOfMiniDay } from "./miniDays";

/** A slot that none of the day's families has. Another shoot or time off may still fill it. */
export interface UnbookedSlot {
  slot: Slot;
  takenBy?: Shoot;
  isOff: boolean;
}

/** All that a day's page lists. Each family is in just one part. */
export interface LineUp {
  /** In time order. A family stands at its shoot's own times, so the two can't differ. */
  rows: (Appointment | UnbookedSlot)[];
  /** Still to come, on a date that the day has left. */
  leftBehind: Shoot[];
  doneOnOtherDates: Shoot[];
  cancelled: Shoot[];
}

/** Those on the day's date that are neither completed nor cancelled. */
export const familiesToCome = (studio: Studio, day: MiniDay): Shoot[] =>
  shootsOfMiniDay(studio, day).filter((shoot) => shoot.date === day.date && isStillToDo(shoot));

export function lineUpOf(studio: Studio, day: MiniDay): LineUp {
  const families = shootsOfMiniDay(studio, day);
  const here = families.filter((shoot) => isActive(shoot) && shoot.date === day.date);
  const elsewhere = families.filter(({ date }) => date !== day.date);
  const takers = shootsDuring(studio, day);
  const unbooked = day.slots.flatMap((slot, position) => {
    const shoots = takers[position] ?? [];
    if (shoots.some((shoot) => here.includes(shoot))) return [];
    return { slot, takenBy: shoots[0], isOff: isInTimeOff(studio, day, slot) };
  });
  return {
    rows: sortedBy([...appointmentsOf(here), ...unbooked], ({ slot }) => slot.start),
    leftBehind: elsewhere.filter(isStillToDo),
    doneOnOtherDates: elsewhere.filter(({ status }) => status === "completed"),
    cancelled: families.filter((shoot) => !isActive(shoot)),
  };
}
