// Two rules. A family belongs to the day that it was booked into, until it is itself given another
// date. A slot is taken by whatever shoot has any of its time, be that a family of the day or not.
import { sortedBy } from "@/utils/collections";
import { ordering } from "@/utils/indexes";
import { unlessBlank } from "@/utils/text";

import { daysOffMetBy } from "../daysOff";
import { pointingBy } from "../kinds/pointers";
import type { MiniDay, Shoot, Slot } from "../records";
import { shootsDuring } from "../shoots/overlaps";
import { type DayRange, startKey } from "../shoots/shootList";
import { overlap, sameTimes, type Span } from "../shoots/slots";
import { isStillToDo } from "../shoots/status";
import { derivedFrom, type Studio } from "../studio";
import type { Day } from "../time";

/** What tells whether a shoot, stored or being typed, belongs to a day. */
export type Member = Pick<Shoot, "date"> &
  Partial<Pick<Shoot, "miniDayId" | "miniDate" | "status" | "location">>;

const byDate = ordering<MiniDay>(({ date }) => date);

/** With those that 1.0 or an import has moved away. */
export const shootsPointingTo = pointingBy("shoot", "miniDayId");

export const miniDaysIn = (studio: Studio, range: DayRange): MiniDay[] =>
  byDate(studio.miniDay, range);
export const miniDaysOn = (studio: Studio, day: Day): MiniDay[] =>
  miniDaysIn(studio, { from: day, to: day });

export function belongsTo(day: MiniDay, { date, miniDate, status, location }: Member): boolean {
  if (date === day.date) return true;
  if (miniDate) return date === miniDate;
  // 1.0 noted no date. What it completed at the day's place was shot before the day moved on.
  return status === "completed" && date < day.date && location === day.location;
}

export function miniDayOf(studio: Studio, shoot: Member): MiniDay | undefined {
  const day = studio.miniDay.get(shoot.miniDayId);
  return day && belongsTo(day, shoot) ? day : undefined;
}

/** Earliest first, with those that are cancelled or on another date. */
export function shootsOfMiniDay(studio: Studio, day: MiniDay): Shoot[] {
  const families = shootsPointingTo(studio, day.id).filter((shoot) => belongsTo(day, shoot));
  return sortedBy(families, (shoot) => startKey(shoot) + shoot.id);
}

/** Whether the slot, or the journey to it, falls in time off. */
export const isInTimeOff = (studio: Studio, day: MiniDay, slot: Slot): boolean =>
  daysOffMetBy(studio, { ...day, slots: [slot] }).length > 0;

export function openSlotsOf(studio: Studio, day: MiniDay): Slot[] {
  const takers = shootsDuring(studio, day);
  return day.slots.filter(
    (slot, position) => takers[position]?.length === 0 && !isInTimeOff(studio, day, slot),
  );
}

export function bookedInWords(studio: Studio, day: MiniDay): string {
  const taken = shootsDuring(studio, day).filter(({ length }) => length > 0);
  return `${taken.length} of ${day.slots.length}`;
}

/** Whether the day got another date or place without it, as when another device booked it meanwhile. */
export const isLeftBehind = (day: MiniDay, shoot: Shoot): boolean =>
  isStillToDo(shoot) &&
  (shoot.date !== day.date ||
    (shoot.location !== day.location && (shoot.location ?? "") === shoot.miniPlace));

export const familiesLeftBehind = derivedFrom(["shoot", "miniDay"], (studio) =>
  miniDaysIn(studio, {}).flatMap((day) =>
    shootsOfMiniDay(studio, day).flatMap((shoot) =>
      isLeftBehind(day, shoot) ? { shoot, day } : [],
    ),
  ),
);

export const joining = (day: MiniDay): Partial<Shoot> => ({
  miniDayId: day.id,
  miniDate: day.date,
  miniPlace: day.location ?? "",
  date: day.date,
  location: day.location,
  coordinates: day.coordinates,
  travelMinutes: day.travelMinutes,
});

export const LEAVING: Partial<Shoot> = {
  miniDayId: undefined,
  miniDate: undefined,
  miniPlace: undefined,
};

/**
 * What to store along with a mini-session from the shoot editor. Given a new time, it joins the day
 * that has a slot then, or else stays with its own on that date, or else becomes a private shoot.
 * A place that was typed for it stays, and makes it private unless it is in a slot.
 */
export function membershipAfter(
  studio: Studio,
  stored: Shoot | undefined,
  typed: Member & { slots: readonly Span[] },
): Partial<Shoot> {
  const { miniDayId, date, slots } = typed;
  const keepsDate = date === stored?.date;
  if (!miniDayId || (keepsDate && sameTimes(slots, stored.slots))) return {};
  const hasOwnPlace = [studio.miniDay.get(miniDayId), ...shootsPointingTo(studio, miniDayId)].every(
    (booking) => booking?.location !== unlessBlank(typed.location ?? ""),
  );
  const days = sortedBy(miniDaysOn(studio, date), ({ id }) => Number(id !== miniDayId));
  const day =
    days.find((each) => each.slots.some((slot) => slots.some((own) => overlap(own, slot)))) ??
    days.find(({ id }) => id === miniDayId && !hasOwnPlace);
  if (!day) return keepsDate && !hasOwnPlace ? {} : LEAVING;
  if (keepsDate && day.id === miniDayId) return {};
  return hasOwnPlace ? { miniDayId: day.id, miniDate: date } : joining(day);
}
