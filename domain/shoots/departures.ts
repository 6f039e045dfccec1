import { sortedBy } from "@/utils/collections";

import type { Formats } from "../formats";
import { clockOf } from "../places/clocks";
import { zoneInWords } from "../places/zones";
import type { Shoot } from "../records";
import type { Studio } from "../studio";
import { clockAtMinute, type Day, daysAfter, MINUTE_IN_MS, MINUTES_IN_DAY } from "../time";
import { type Appointment, appointmentsOf } from "./schedule";
import { shootsOn } from "./shootList";
import { startMinute } from "./slots";
import { isStillToDo } from "./status";
import { tripsOn } from "./trips";

/** The instant to set out, unless one is already there from the slot before. */
export function leaveBy(studio: Studio, { shoot, slot }: Appointment): number | undefined {
  const stops = sortedBy(
    tripsOn(studio, shoot.date).flatMap((trip) =>
      trip.tripSlots.flatMap(({ booked, span }) => (booked ? { trip, span } : [])),
    ),
    ({ span }) => span.start,
  );
  const position = stops.findIndex(({ span }) => span === slot);
  const trip = stops[position]?.trip;
  if (!trip?.travelMinutes || stops[position - 1]?.trip === trip) return undefined;
  const start = clockOf(shoot.coordinates, shoot.date).instantOf(startMinute(slot));
  return start - trip.travelMinutes * MINUTE_IN_MS;
}

/** Tomorrow's slots whose journey starts before the device's midnight. */
export function leavingTonight(studio: Studio, today: Day): (Appointment & { leave: number })[] {
  const midnight = clockOf(undefined, today).instantOf(MINUTES_IN_DAY);
  return appointmentsOf(shootsOn(studio, daysAfter(today, 1)).filter(isStillToDo)).flatMap(
    (appointment) => {
      const leave = leaveBy(studio, appointment) ?? Infinity;
      return leave < midnight ? { ...appointment, leave } : [];
    },
  );
}

/** On the shoot's clock, like its other times, and also on the device's where that differs. */
export function departureInWords(
  leave: number,
  shoot: Shoot,
  today: Day,
  formats: Formats,
): { headline: string; onDevice?: string } {
  const clock = clockOf(shoot.coordinates, today);
  const [there, here] = [clock, clockOf(undefined, today)].map(({ minuteAt }) => {
    const minute = minuteAt(leave);
    const time = formats.time(clockAtMinute(minute));
    if (minute < 0) return `${time} yesterday`;
    return minute < MINUTES_IN_DAY ? time : `${time} tomorrow`;
  });
  return {
    headline: `Leave by ${there}`,
    onDevice:
      clock.zone && here !== there
        ? `${zoneInWords(clock.zone)}, ${here} on your clock`
        : undefined,
  };
}
