import { onLines, spoken } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import { daysOffOn, hoursOf, timeOffTitle } from "../daysOff";
import type { Surroundings } from "../describe";
import { miniDayOf, miniDaysOn } from "../miniDays/miniDays";
import { busyInWords, busyOn, type BusyTime } from "../phoneCalendar/busyTimes";
import type { Booking } from "../records";
import { runningInto } from "../shoots/schedule";
import { firstStart, shootsOn } from "../shoots/shootList";
import { endMinute } from "../shoots/slots";
import { isActive } from "../shoots/status";
import type { Day } from "../time";
import { openEnquiriesOn } from "./enquiries";
import { whoHasAsked } from "./enquiriesInWords";

const MOST_COMMITMENTS = 4;

export interface Availability {
  /** Nothing takes up any of the day, and nobody else has asked for it. */
  isClear: boolean;
  words: string;
}

/** All that takes up some of a day, a line each. */
function commitmentsOn(day: Day, { studio, formats }: Surroundings): string[] {
  function hours(booking: Booking): string {
    const last = booking.slots.reduce((a, b) => (endMinute(b) > endMinute(a) ? b : a));
    return formats.timeSpan({ ...last, start: firstStart(booking) });
  }
  return [
    ...daysOffOn(studio, day).map((off) => {
      const span = hoursOf(off);
      return spoken(timeOffTitle(off), span && formats.timeSpan(span));
    }),
    ...runningInto(studio, day).map(
      ({ shoot, slot }) =>
        `Booked: ${clientNameOf(studio, shoot)}, until ${formats.time(slot.end)}`,
    ),
    ...miniDaysOn(studio, day).map((minis) => `Booked: ${minis.title}, ${hours(minis)}`),
    ...shootsOn(studio, day)
      .filter((shoot) => isActive(shoot) && miniDayOf(studio, shoot)?.date !== day)
      .map((shoot) => `Booked: ${clientNameOf(studio, shoot)}, ${hours(shoot)}`),
  ];
}

/** The answer to a client who asks whether the photographer is free on a day. */
export function availabilityOn(
  day: Day,
  askerId: string,
  around: Surroundings,
  busyTimes: BusyTime[] = [],
): Availability {
  const { studio, today } = around;
  if (day < today) return { isClear: false, words: "This day has passed" };
  const taken = [
    ...commitmentsOn(day, around),
    ...busyOn(busyTimes, day).map((busy) => busyInWords(busy, day, around.formats)),
  ];
  const further = taken.splice(MOST_COMMITMENTS).length;
  const rivals = whoHasAsked(
    studio,
    openEnquiriesOn(studio, day).filter(({ clientId }) => clientId !== askerId),
  );
  if (taken.length === 0)
    return { isClear: !rivals, words: spoken("You are free", rivals && `but ${rivals} too`) };
  return {
    isClear: false,
    words: onLines(...taken, further > 0 && `And ${further} more`, rivals && `${rivals} too`),
  };
}
