import { object, type ObjectSchema, string } from "yup";

import { sortedBy } from "@/utils/collections";

import { minutesProblem, minutesRule, readMinutes, textRule } from "../inputRules";
import { clockAtMinute, type ClockTime, minuteOfDay, MINUTES_IN_DAY } from "../time";
import { type SlotForm, slotToForm } from "./bookingForm";
import { endMinute, MOST_SLOTS, seemsAfterMidnight, type Span, spanAfter } from "./slots";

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

/**
 * New slots take over the old ones' ids in order, so that bookings follow. If they only add to the
 * old ones, everyone keeps their start.
 */
export function inPlaceOf(old: SlotForm[], spans: Span[], newId: () => string): SlotForm[] {
  const inOrder = sortedBy(old, ({ start }) => start);
  const onlyAdds = old.every((slot) => spans.some(({ start }) => start === slot.start));
  return spans.map((span, position) => {
    const heir = onlyAdds ? old.find(({ start }) => start === span.start) : inOrder[position];
    return slotToForm({ id: heir?.id ?? newId(), label: heir?.label, ...span });
  });
}

/**
 * Gives the slot at `position` the first name, and each unnamed slot after it the next. Slots are
 * added for as long as the day and the shoot have room.
 */
export function withNames(
  old: SlotForm[],
  position: number,
  names: string[],
  newId: () => string,
): { slots: SlotForm[]; leftOver: string[] } {
  const leftOver = [...names];
  const slots = old.map((slot, at) =>
    at === position || (at > position && !slot.label.trim())
      ? { ...slot, label: leftOver.shift() ?? "" }
      : slot,
  );
  let last = slots.at(-1);
  while (last && !last.endsNextDay && leftOver.length > 0 && slots.length < MOST_SLOTS) {
    last = slotToForm({ id: newId(), label: leftOver.shift(), ...spanAfter(last) });
    slots.push(last);
  }
  return { slots, leftOver };
}

/** For a slot that was meant for after midnight: the evening's slot above it runs on to its end. */
export function joinedToEvening(slots: SlotForm[], position: number): SlotForm[] | undefined {
  const [evening, night] = [slots[position - 1], slots[position]];
  if (!evening || !night || !seemsAfterMidnight(night, 1, [evening])) return undefined;
  const label = [evening.label, night.label].filter(Boolean).join(", ");
  const joined = { ...evening, end: night.end, endsNextDay: true, label };
  if (endMinute(joined) < endMinute(evening)) return undefined;
  return slots.filter((slot) => slot !== night).map((slot) => (slot === evening ? joined : slot));
}
