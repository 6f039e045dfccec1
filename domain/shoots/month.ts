import { groupBy, sortedBy } from "@/utils/collections";

import { clientNameOf } from "../clients/clientList";
import { daysOffOn, hoursOf } from "../daysOff";
import { miniDayOf, miniDaysIn } from "../miniDays/miniDays";
import type { MiniDay, Shoot } from "../records";
import type { Studio } from "../studio";
import type { Day, Month, Now } from "../time";
import { isPast } from "./running";
import { activeSlotsByDay } from "./schedule";
import { firstStart, shootsIn } from "./shootList";
import { isActive } from "./status";

/** What a day's cell shows. */
export interface DayMarks {
  slots: number;
  hasMinis: boolean;
  off: "all day" | "some hours" | undefined;
  /** Its bookings in time order, then its time off. */
  names: { text: string; isOff: boolean }[];
}

/** In time order, cancelled shoots included. A mini-session day stands for its shoots on that date. */
function bookingsOfMonth(studio: Studio, month: Month): (Shoot | MiniDay)[] {
  const range = { from: month, to: month };
  const shoots = shootsIn(studio, range).filter(
    (shoot) => miniDayOf(studio, shoot)?.date !== shoot.date,
  );
  return sortedBy(
    [...miniDaysIn(studio, range), ...shoots],
    (booking) => booking.date + firstStart(booking),
  );
}

/** A shoot that runs past midnight is not earlier until it ends. */
export const isEarlier = (booking: Shoot | MiniDay, now: Now): boolean =>
  booking.kind === "shoot" ? isPast(booking, now) : booking.date < now.today;

/** The month's bookings, with what is still to come first. */
export function agendaOfMonth(studio: Studio, month: Month, now: Now): (Shoot | MiniDay)[] {
  return sortedBy(bookingsOfMonth(studio, month), (booking) => Number(isEarlier(booking, now)));
}

export function marksOfMonth(studio: Studio, month: Month): (day: Day) => DayMarks {
  const slots = activeSlotsByDay(studio, month);
  const byDay = groupBy(bookingsOfMonth(studio, month), (booking) =>
    booking.kind === "miniDay" || isActive(booking) ? booking.date : undefined,
  );
  return (day) => {
    const [bookings, daysOff] = [byDay.get(day) ?? [], daysOffOn(studio, day)];
    return {
      slots: slots.get(day) ?? 0,
      hasMinis: bookings.some(({ kind }) => kind === "miniDay"),
      off: daysOff[0] && (daysOff.every(hoursOf) ? "some hours" : "all day"),
      names: [
        ...bookings.map((booking) => ({
          text: booking.kind === "miniDay" ? booking.title : clientNameOf(studio, booking),
          isOff: false,
        })),
        ...daysOff.map(({ reason }) => ({ text: reason || "Time off", isOff: true })),
      ],
    };
  };
}
