import { sortedBy } from "@/utils/collections";

import { miniDaysOn } from "../miniDays/miniDays";
import { type Hundredths, plus } from "../money";
import { totalsOf } from "../payments/balance";
import type { Booking } from "../records";
import { periodOfSlot } from "../shoots/running";
import { type Appointment, appointmentsOf, nextAppointment, planOf } from "../shoots/schedule";
import { shootsStillRunning } from "../shoots/shootList";
import { isActive, isStillToDo } from "../shoots/status";
import type { Studio } from "../studio";
import type { Now } from "../time";
import { slotInOvertime } from "./overtime";

const FOLDS_FROM_SLOTS = 2;

export interface TodayPlan {
  earnings: Hundredths;
  travelMinutes: number;
  /** The slots before the current one. */
  earlier: Appointment[];
  foldsEarlier: boolean;
  /** The slot that is running, or else the next. */
  current?: Appointment;
  /** The slots after it, or all of them once the day's work is done. */
  rest: Appointment[];
  /** Whose light is wanted, the first choice first: where one is or goes next, or else was last. */
  whereabouts: Booking[];
}

export function todayPlanOf(studio: Studio, now: Now): TodayPlan {
  const plan = planOf(studio, now.today);
  const overnight = shootsStillRunning(studio, now);
  const booked = sortedBy(
    [
      ...appointmentsOf(overnight).filter(
        ({ shoot, slot }) => periodOfSlot(shoot, slot).to > now.instant,
      ),
      ...plan.appointments,
    ],
    ({ shoot, slot }) => periodOfSlot(shoot, slot).from,
  );
  const next = nextAppointment(booked, now);
  const overtime = slotInOvertime(studio, next, now);
  const current = overtime ? (booked.find(({ slot }) => slot === overtime.slot) ?? overtime) : next;
  // Last night's overtime is listed, but counts in none of today's figures.
  const appointments = current && !booked.includes(current) ? [current, ...booked] : booked;
  const earlier = current ? appointments.slice(0, appointments.indexOf(current)) : [];
  const shoots = appointments.slice(earlier.length).map(({ shoot }) => shoot);
  return {
    earnings: plus(plan.earnings, totalsOf(studio, overnight).booked),
    travelMinutes: overnight.reduce((sum, shoot) => sum + shoot.travelMinutes, plan.travelMinutes),
    earlier,
    foldsEarlier: earlier.length >= FOLDS_FROM_SLOTS,
    current,
    rest: current ? appointments.slice(earlier.length + 1) : appointments,
    whereabouts: current
      ? shoots.filter(isStillToDo)
      : [...shoots.filter(isActive).slice(-1), ...miniDaysOn(studio, now.today)],
  };
}
