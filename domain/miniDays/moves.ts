// The ways in which a family gets another time: with its day, by a move, a swap or a delay.
import { object, type ObjectSchema, string } from "yup";

import { sortedBy } from "@/utils/collections";
import { differences } from "@/utils/json";

import { type Change, type Edit, Refusal, update } from "../edits";
import { delayRule } from "../inputRules";
import { agreedToday } from "../payments/due";
import type { MiniDay, Shoot, Slot } from "../records";
import { knowingly, periodsOf, shootsDuring } from "../shoots/overlaps";
import {
  endMinute,
  lengthOf,
  overlap,
  retimed,
  sameTimes,
  slotProblems,
  type Span,
  startMinute,
  wholeSpan,
} from "../shoots/slots";
import { isStillToDo } from "../shoots/status";
import type { Studio } from "../studio";
import { type ClockTime, type Day, minuteOfDay, MINUTES_IN_DAY, type Now } from "../time";
import { familiesToCome } from "./lineUp";
import {
  belongsTo,
  isInTimeOff,
  isLeftBehind,
  joining,
  LEAVING,
  miniDayOf,
  miniDaysIn,
  shootsOfMiniDay,
  shootsPointingTo,
} from "./miniDays";

const CHANGED_ELSEWHERE = "The day has just been changed elsewhere, so nobody was moved.";

const move = (shoot: Shoot, fields: Partial<Shoot>, today: Day): Change =>
  update(shoot, (current) => ({ ...fields, ...agreedToday(current, fields, today) }));

const inOrder = (slots: Slot[]): Slot[] =>
  sortedBy(slots, ({ start }) => start).map((slot, order) => ({ ...slot, order }));

/** A family's time starts with the first slot that it has, and ends with the last. */
function following(own: Slot, before: Slot[], after: Slot[]): Slot {
  function shiftOf(was: Slot | undefined, edge: (span: Span) => number): number | undefined {
    const now = after.find(({ id }) => id === was?.id);
    return was && now && edge(now) - edge(was);
  }
  const held = before.filter((slot) => overlap(slot, own));
  // One that was squeezed in between or after the slots goes with its neighbour.
  const first = held[0] ?? before.find(({ start }) => start > own.start) ?? before.at(-1);
  const shift = shiftOf(first, startMinute) ?? 0;
  const from = startMinute(own) + shift;
  const to = endMinute(own) + (shiftOf(held.at(-1), endMinute) ?? shift);
  if (from < 0 || from >= MINUTES_IN_DAY) return own;
  return retimed(own, from, to > from ? to : from + lengthOf(own));
}

/** A cancelled one does too, so that it is with the day if it is restored. */
const followsDay = (day: MiniDay, { date, status }: Shoot): boolean =>
  date === day.date && status !== "completed";

/** Families follow the day's date, place and times. What was agreed or has been shot stays. */
export function carryAlong(studio: Studio, before: MiniDay, after: MiniDay, today: Day): Change[] {
  const dateAndPlace = differences(joining(before), joining(after));
  return shootsPointingTo(studio, before.id).map((shoot) => {
    // Settled now, since the day's new date or place must not change who belongs to it.
    if (!belongsTo(before, shoot)) return update(shoot, LEAVING);
    if (!followsDay(before, shoot)) return update(shoot, { miniDate: shoot.date });
    const slots = inOrder(shoot.slots.map((own) => following(own, before.slots, after.slots)));
    const times = !slotProblems(slots).some(Boolean) && { slots };
    return move(shoot, { ...dateAndPlace, ...times }, today);
  });
}

export const miniDelaySchema: ObjectSchema<{ minutes: string; from: ClockTime }> = object({
  minutes: delayRule,
  from: string().defined(),
});

/** Moves all that is not over by `from`, but for the families that are completed. */
export function delayMiniDay({ id }: MiniDay, from: ClockTime, minutes: number): Edit {
  function later(slot: Slot): Slot {
    if (startMinute(slot) + minutes >= MINUTES_IN_DAY)
      throw new Refusal("That would start a slot after midnight.");
    return retimed(slot, startMinute(slot) + minutes, endMinute(slot) + minutes);
  }
  const delayed = (slots: Slot[]): Slot[] =>
    slots.map((slot) => (endMinute(slot) > minuteOfDay(from) ? later(slot) : slot));
  return knowingly((studio) => {
    const day = studio.miniDay.get(id);
    if (!day) throw new Refusal(CHANGED_ELSEWHERE);
    const families = shootsOfMiniDay(studio, day).filter((shoot) => followsDay(day, shoot));
    return [day, ...families].map((each) => update(each, { slots: delayed(each.slots) }));
  });
}

/** How many of its day's slots a family fills. */
function sizeOf(studio: Studio, shoot: Shoot): number {
  const filled = miniDayOf(studio, shoot)?.slots.filter((slot) =>
    shoot.slots.some((own) => own.start <= slot.start && endMinute(slot) <= endMinute(own)),
  );
  return Math.max(filled?.length ?? 0, shoot.slots.length);
}

/** The family's own slots, with their names, at these times. The last takes all that are left. */
function seatedAt({ slots }: Shoot, spans: readonly Span[]): Slot[] {
  return slots.slice(0, spans.length).map((own, position, { length }) => {
    const span = wholeSpan(spans.slice(position, position < length - 1 ? position + 1 : undefined));
    return retimed(own, startMinute(span), endMinute(span));
  });
}

/** Each run of a day's slots that has room for this family, by the id of its first. */
function roomFor(studio: Studio, shoot: Shoot, day: MiniDay): Map<string, Slot[]> {
  const [size, takers] = [sizeOf(studio, shoot), shootsDuring(studio, day)];
  const runs = day.slots.flatMap(({ id }, position): [string, Slot[]][] => {
    const run = day.slots.slice(position, position + size);
    const inTheWay = takers.slice(position, position + size).flat();
    return run.length === size && inTheWay.every((each) => each.id === shoot.id) ? [[id, run]] : [];
  });
  return new Map(runs);
}

/** The slots at which a family could start instead, by day. None of them is over. */
export function placesToMoveTo(
  studio: Studio,
  shoot: Shoot,
  now: Now,
): { day: MiniDay; slots: Slot[] }[] {
  return miniDaysIn(studio, { from: now.today }).flatMap((day) => {
    const [room, periods] = [roomFor(studio, shoot, day), periodsOf(day)];
    const isWithDay = day.id === shoot.miniDayId && !isLeftBehind(day, shoot);
    const slots = day.slots.filter(({ id }, position) => {
      const run = room.get(id);
      if (!run || (periods[position]?.to ?? 0) <= now.instant) return false;
      if (run.some((slot) => isInTimeOff(studio, day, slot))) return false;
      return !(isWithDay && sameTimes(seatedAt(shoot, run), shoot.slots));
    });
    return slots.length > 0 ? { day, slots } : [];
  });
}

function stillToCome(studio: Studio, { id }: Shoot): Shoot {
  const shoot = studio.shoot.get(id);
  if (!shoot || !isStillToDo(shoot)) throw new Refusal(CHANGED_ELSEWHERE);
  return shoot;
}

/** Its price was agreed, and stays. */
export function moveFamily(family: Shoot, to: MiniDay, slot: Slot): Edit {
  return knowingly((studio, { today }) => {
    const [shoot, day] = [stillToCome(studio, family), studio.miniDay.get(to.id)];
    const run = day && roomFor(studio, shoot, day).get(slot.id);
    if (!run) throw new Refusal(CHANGED_ELSEWHERE);
    return [move(shoot, { ...joining(day), slots: seatedAt(shoot, run) }, today)];
  });
}

/** Those with as many slots, so that nobody loses time that they pay for. */
export function familiesToSwapWith(studio: Studio, day: MiniDay, shoot: Shoot): Shoot[] {
  if (shoot.date !== day.date || !isStillToDo(shoot)) return [];
  const size = sizeOf(studio, shoot);
  return familiesToCome(studio, day).filter(
    (other) => !sameTimes(other.slots, shoot.slots) && sizeOf(studio, other) === size,
  );
}

export function swapFamilies(one: Shoot, other: Shoot): Edit {
  return knowingly((studio) => {
    const [a, b] = [stillToCome(studio, one), stillToCome(studio, other)];
    if (a.date !== b.date) throw new Refusal(CHANGED_ELSEWHERE);
    // Slots that lie apart can't become one, so where the two differ in number they change hands.
    const taking = (shoot: Shoot, { slots }: Shoot): Change =>
      update(shoot, {
        slots: slots.length === shoot.slots.length ? seatedAt(shoot, slots) : slots,
      });
    return [taking(a, b), taking(b, a)];
  });
}

/** It keeps its date, time and place. */
export const makePrivate =
  (shoot: Shoot): Edit =>
  () => [update(shoot, LEAVING)];
