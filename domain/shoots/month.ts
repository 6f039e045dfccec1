import { groupBy, sortedBy } from "@/utils/collections";

import { clientNameOf } from "../clients/clientList";
import { daysOffOn, hoursOf } from "../daysOff";
import { openEnquiriesOn } from "../enquiries/enquiries";
import { miniDayOf, miniDaysIn } from "../miniDays/miniDays";
import type { Enquiry, MiniDay, Shoot } from "../records";
import type { Studio } from "../studio";
import { type Day, daysOfMonth, type Month, type Now } from "../time";
import { isPast } from "./running";
import { activeSlotsByDay } from "./schedule";
import { firstStart, shootsIn } from "./shootList";
import { isActive } from "./status";

/** What a day's cell shows. */
export interface DayMarks {
  slots: number;
  enquiries: number;
  hasMinis: boolean;
  off: "all day" | "some hours" | undefined;
  /** Its bookings in time order, then its time off, then those who have asked for it. */
  names: { text: string; of: "booking" | "timeOff" | "enquiry" }[];
}

export type MonthEntry = Shoot | MiniDay | (Enquiry & { date: Day });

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

/** A mini-session day stands for its waiting list too. */
const namedEnquiriesOn = (studio: Studio, day: Day): Enquiry[] =>
  openEnquiriesOn(studio, day).filter(({ miniDayId }) => !studio.miniDay.get(miniDayId));

/** A shoot that runs past midnight is not earlier until it ends. */
export const isEarlier = (entry: MonthEntry, now: Now): boolean =>
  entry.kind === "shoot" ? isPast(entry, now) : entry.date < now.today;

/** The month's bookings and open enquiries, with what is still to come first. */
export function agendaOfMonth(studio: Studio, month: Month, now: Now): MonthEntry[] {
  const enquiries = daysOfMonth(month).flatMap((date) =>
    namedEnquiriesOn(studio, date).map((enquiry) => ({ ...enquiry, date })),
  );
  return sortedBy<MonthEntry>(
    [...bookingsOfMonth(studio, month), ...enquiries],
    (entry) => `${Number(isEarlier(entry, now))} ${entry.date}`,
  );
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
      enquiries: openEnquiriesOn(studio, day).length,
      hasMinis: bookings.some(({ kind }) => kind === "miniDay"),
      off: daysOff[0] && (daysOff.every(hoursOf) ? "some hours" : "all day"),
      names: [
        ...bookings.map((booking) => ({
          text: booking.kind === "miniDay" ? booking.title : clientNameOf(studio, booking),
          of: "booking" as const,
        })),
        ...daysOff.map(({ reason }) => ({ text: reason || "Time off", of: "timeOff" as const })),
        ...namedEnquiriesOn(studio, day).map((enquiry) => ({
          text: `${clientNameOf(studio, enquiry)}?`,
          of: "enquiry" as const,
        })),
      ],
    };
  };
}
