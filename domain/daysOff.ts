import { object, type ObjectSchema, string } from "yup";

import { sortedBy } from "@/utils/collections";
import { ordering } from "@/utils/indexes";
import { counted, spoken, unlessBlank } from "@/utils/text";

import { create, type Edit, saveFields } from "./edits";
import type { Formats } from "./formats";
import { dayRule, optionalText, TEXT_LIMITS } from "./inputRules";
import type { Content, DayOff, Saved } from "./records";
import { shootsIn } from "./shoots/shootList";
import { endMinute, type Span, startMinute } from "./shoots/slots";
import { isActive } from "./shoots/status";
import type { TimedBooking } from "./shoots/trips";
import type { Studio } from "./studio";
import { type ClockTime, type Day, daysAfter, daysBetween, MINUTES_IN_DAY } from "./time";

type Days = Pick<DayOff, "from" | "to">;
type TimeOff = Days & Pick<DayOff, "hours">;

export interface DayOffForm extends Days {
  length: "days" | "hours";
  start: ClockTime;
  end: ClockTime;
  reason: string;
}

const USUAL_HOURS = { start: "12:00", end: "13:00" };

const byEnd = ordering<DayOff>(({ to }) => to);

/** None for whole days. An app that knows no hours may have stretched them over several. */
export const hoursOf = ({ from, to, hours }: TimeOff): Span | undefined =>
  from === to && hours ? hours : undefined;

/** `21 Jun 2027 – 23 Jun 2027`, `21 Jun 2027, 14:00–15:00`. */
export function whenOff(timeOff: TimeOff, formats: Formats): string {
  const hours = hoursOf(timeOff);
  return spoken(formats.dayRange(timeOff), hours && formats.timeSpan(hours));
}

export const timeOffTitle = ({ reason }: DayOff): string =>
  reason ? `Time off: ${reason}` : "Time off";

export const daysOffIn = (studio: Studio, days: Days): DayOff[] =>
  byEnd(studio.dayOff, { from: days.from }).filter(({ from }) => from <= days.to);

/** Whole days first, then hours in their order. */
export function daysOffOn(studio: Studio, day: Day): DayOff[] {
  return sortedBy(daysOffIn(studio, { from: day, to: day }), (off) => hoursOf(off)?.start ?? "");
}

/** A slot or a journey can cross midnight. */
const withDaysBeside = ({ from, to }: Days): Days => ({
  from: daysAfter(from, -1),
  to: daysAfter(to, 1),
});

/** Whether a slot, or the travel to it, falls in the time off. */
function meets({ date, slots, travelMinutes }: TimedBooking, timeOff: TimeOff): boolean {
  const hours = hoursOf(timeOff);
  const midnightOf = (day: Day): number => daysBetween(date, day) * MINUTES_IN_DAY;
  const begins = midnightOf(timeOff.from) + (hours ? startMinute(hours) : 0);
  const ends = midnightOf(timeOff.to) + (hours ? endMinute(hours) : MINUTES_IN_DAY);
  return (
    begins < ends &&
    slots.some((slot) => startMinute(slot) - travelMinutes < ends && begins < endMinute(slot))
  );
}

export function daysOffMetBy(studio: Studio, booking: TimedBooking): DayOff[] {
  const near = daysOffIn(studio, withDaysBeside({ from: booking.date, to: booking.date }));
  return near.filter((dayOff) => meets(booking, dayOff));
}

/** What is booked already in time that is being taken off. Never a block. */
export function dayOffWarnings(studio: Studio, timeOff: TimeOff): string[] {
  const countMet = (bookings: readonly TimedBooking[]): number =>
    bookings.filter((booking) => meets(booking, timeOff)).length;
  const shoots = countMet(shootsIn(studio, withDaysBeside(timeOff)).filter(isActive));
  const miniDays = countMet(studio.miniDay.rows());
  const booked = [
    shoots > 0 && counted(shoots, "shoot"),
    miniDays > 0 && counted(miniDays, "mini-session day"),
  ].filter(Boolean);
  return booked.length > 0 ? [`You have ${booked.join(" and ")} in this time.`] : [];
}

export const dayOffFormSchema: ObjectSchema<DayOffForm> = object({
  length: string<DayOffForm["length"]>().defined(),
  from: dayRule,
  to: dayRule.test(
    "in-order",
    "Time off can't end before it starts.",
    (to, { parent }) => parent.length === "hours" || to >= parent.from,
  ),
  start: string().defined(),
  end: string()
    .defined()
    .test(
      "in-order",
      "The end must be after the start.",
      (end, { parent }) => parent.length === "days" || end > parent.start,
    ),
  reason: optionalText(TEXT_LIMITS.name),
});

export function dayOffToForm(dayOff: Content<DayOff>): DayOffForm {
  const { from, to, reason } = dayOff;
  const hours = hoursOf(dayOff);
  const { start, end } = hours ?? USUAL_HOURS;
  return { length: hours ? "hours" : "days", from, to, start, end, reason: reason ?? "" };
}

export function timeOffIn({ length, from, to, start, end }: Omit<DayOffForm, "reason">): TimeOff {
  return length === "hours"
    ? { from, to: from, hours: { start, end } }
    : { from, to, hours: undefined };
}

const fromForm = (form: DayOffForm): Saved<DayOff, DayOffForm, "length" | "start" | "end"> => ({
  ...timeOffIn(form),
  reason: unlessBlank(form.reason),
});

export function saveDayOff(opened: DayOff | undefined, form: DayOffForm): Edit {
  return (_studio, { newId }) => [
    opened
      ? saveFields(
          opened,
          { ...fromForm(dayOffToForm(opened)), hours: opened.hours },
          fromForm(form),
        )
      : create("dayOff", newId(), fromForm(form)),
  ];
}
