import { object, type ObjectSchema, string } from "yup";

import { minutesProblem, minutesRule, readMinutes, textRule } from "../inputRules";
import { clockAtMinute, type ClockTime, minuteOfDay, MINUTES_IN_DAY } from "../time";
import { type SlotForm, slotToForm } from "./bookingForm";
import { MOST_SLOTS, type Span } from "./slots";

export interface SeriesForm {
  start: ClockTime;
  minutes: string;
  pause: string;
  count: string;
}

function minutesOf({ start, minutes, pause, count }: SeriesForm): { from: number; to: number }[] {
  const [lasting, between] = [readMinutes(minutes) ?? 0, readMinutes(pause) ?? 0];
  return Array.from({ length: Math.min(Number(count), MOST_SLOTS) }, (_, position) => {
    const from = minuteOfDay(start) + position * (lasting + between);
    return { from, to: from + lasting };
  });
}

export const seriesFormSchema: ObjectSchema<SeriesForm> = object({
  start: string().defined(),
  minutes: textRule(
    (text) => minutesProblem(text) ?? (!readMinutes(text) && "A slot must last at least a minute."),
  ),
  pause: minutesRule,
  count: textRule(
    (text) =>
      !(/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MOST_SLOTS) &&
      `Enter a count from 1 to ${MOST_SLOTS}.`,
  ).test(
    "within-day",
    "That many slots would run past midnight.",
    (count, { parent }) =>
      Number(count) > MOST_SLOTS || minutesOf(parent).every(({ to }) => to < MINUTES_IN_DAY),
  ),
});

export const seriesOf = (form: SeriesForm): Span[] =>
  minutesOf(form).map(({ from, to }) => ({ start: clockAtMinute(from), end: clockAtMinute(to) }));

/** New slots take over the old ones' ids, by start and then in order, so that bookings follow. */
export function inPlaceOf(old: SlotForm[], spans: Span[], newId: () => string): SlotForm[] {
  const unmatched = old.filter((slot) => !spans.some(({ start }) => start === slot.start));
  return spans.map((span) => {
    const heir = old.find(({ start }) => start === span.start) ?? unmatched.shift();
    return slotToForm({ id: heir?.id ?? newId(), label: heir?.label, ...span });
  });
}
