import { sortedBy } from "@/utils/collections";
import { counted, listed, onLines } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import type { Surroundings } from "../describe";
import { type Edit, update } from "../edits";
import { miniDaysIn } from "../miniDays/miniDays";
import { slotsStillOpen } from "../miniDays/openTimes";
import type { Enquiry, MiniDay, Slot } from "../records";
import type { Studio } from "../studio";
import type { Day, Now } from "../time";
import { openEnquiries } from "./enquiries";
import { letterTo } from "./letter";

/** A day that has both room and someone waiting for it. */
export interface Opening {
  day: MiniDay;
  slots: Slot[];
  first: Enquiry;
  waiting: number;
}

/** In the order in which they asked. */
export const waitingListOf = (studio: Studio, { id }: MiniDay): Enquiry[] =>
  sortedBy(
    openEnquiries(studio).filter(({ miniDayId }) => miniDayId === id),
    (enquiry) => (enquiry.createdAt ?? "") + enquiry.id,
  );

/** Soonest first. Those that are put off are among them. */
function openings(studio: Studio, now: Now): Opening[] {
  return miniDaysIn(studio, { from: now.today }).flatMap((day) => {
    const list = waitingListOf(studio, day);
    if (!list[0]) return [];
    const slots = slotsStillOpen(studio, day, now.instant);
    return slots.length > 0 ? { day, slots, first: list[0], waiting: list.length } : [];
  });
}

export const openingsToShow = (studio: Studio, now: Now): Opening[] =>
  openings(studio, now).filter(({ first }) => (first.offerPutOffUntil ?? "") <= now.today);

/** It is kept with whoever is first, so the next in line comes up as soon as they have answered. */
export function putOffOpening({ first }: Opening, until: Day): Edit {
  return () => [update(first, { offerPutOffUntil: until })];
}

export function openingInWords(
  { day, slots, first, waiting }: Opening,
  studio: Studio,
): { title: string; detail: string } {
  const place = waiting > 1 ? `first of ${waiting} waiting` : "waiting";
  return {
    title: `${counted(slots.length, "slot")} open at ${day.title}`,
    detail: `${clientNameOf(studio, first)} is ${place}`,
  };
}

/** Asks someone who is waiting whether they still want to come. */
export function slotOffer(
  enquiry: Enquiry,
  day: MiniDay,
  slots: Slot[],
  { studio, formats }: Surroundings,
): string {
  const isOne = slots.length === 1;
  return letterTo(
    studio,
    enquiry,
    onLines(
      `Good news: there is room at ${day.title} on ${formats.weekdayAndDay(day.date)}.`,
      `${isOne ? "Time" : "Times"}: ${listed(slots.map(formats.timeSpan))}`,
      day.location && `Place: ${day.location}`,
    ),
    `Would you like ${isOne ? "it" : "one of them"}? Just reply here.`,
  );
}
