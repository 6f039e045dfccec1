import { clockOf, type Period, periodOf } from "../places/clocks";
import type { Shoot, Slot } from "../records";
import type { Day, Now } from "../time";
import { isActive } from "./status";

export const periodOfSlot = (shoot: Shoot, slot: Slot): Period =>
  periodOf(slot, clockOf(shoot.coordinates, shoot.date));

/** Whether it is yesterday's, and has not ended yet. */
export function isStillRunning(shoot: Shoot, { yesterday, instant }: Now): boolean {
  return (
    shoot.date === yesterday &&
    isActive(shoot) &&
    shoot.slots.some((slot) => periodOfSlot(shoot, slot).to > instant)
  );
}

/** The day to judge a shoot by. Its own lasts until it ends, so midnight makes nothing late. */
export const todayFor = (shoot: Shoot, now: Now): Day =>
  isStillRunning(shoot, now) ? shoot.date : now.today;

export const isPast = (shoot: Shoot, now: Now): boolean => shoot.date < todayFor(shoot, now);
