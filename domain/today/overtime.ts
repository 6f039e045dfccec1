import { progressOfShoot } from "../runSheets/progress";
import { leaveBy } from "../shoots/departures";
import { periodOfSlot } from "../shoots/running";
import { type Appointment, appointmentsOf } from "../shoots/schedule";
import { shootsOn } from "../shoots/shootList";
import type { Studio } from "../studio";
import { HOUR_IN_MS, type Now } from "../time";

/**
 * The last slot of a shoot whose hours are over while its run sheet goes on. It gives way an hour
 * before one has to set out for the slot that follows.
 */
export function slotInOvertime(
  studio: Studio,
  following: Appointment | undefined,
  now: Now,
): Appointment | undefined {
  const due =
    following && (leaveBy(studio, following) ?? periodOfSlot(following.shoot, following.slot).from);
  if (due !== undefined && due - HOUR_IN_MS <= now.instant) return undefined;
  const overrunning = [...shootsOn(studio, now.yesterday), ...shootsOn(studio, now.today)].filter(
    (shoot) =>
      progressOfShoot(studio, shoot, now) &&
      shoot.slots.every((slot) => periodOfSlot(shoot, slot).to <= now.instant),
  );
  return appointmentsOf(overrunning).at(-1);
}
