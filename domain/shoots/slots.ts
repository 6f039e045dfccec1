import { clockAtMinute, type ClockTime, minuteOfDay, MINUTES_IN_DAY } from "../time";

export const MOST_SLOTS = 20;
export const USUAL_SLOT_MINUTES = 60;

const LAST_MINUTE = MINUTES_IN_DAY - 1;
const NOON = MINUTES_IN_DAY / 2;
const MORNING_FROM: ClockTime = "08:00";

export interface Span {
  start: ClockTime;
  end: ClockTime;
  endsNextDay?: boolean;
}

export const startMinute = (span: Span): number => minuteOfDay(span.start);
export const endMinute = (span: Span): number =>
  minuteOfDay(span.end) + (span.endsNextDay ? MINUTES_IN_DAY : 0);
export const lengthOf = (span: Span): number => endMinute(span) - startMinute(span);

/** Spans that only touch do not overlap. */
export function overlap(a: Span, b: Span): boolean {
  return startMinute(a) < endMinute(b) && startMinute(b) < endMinute(a);
}

const timesOf = (spans: readonly Span[]): string =>
  spans
    .map((span) => `${startMinute(span)}-${endMinute(span)}`)
    .sort()
    .join();

export const sameTimes = (a: readonly Span[], b: readonly Span[]): boolean =>
  timesOf(a) === timesOf(b);

/** The slot with other times, in minutes from its day's 00:00. */
export const retimed = <S extends Span>(slot: S, from: number, to: number): S => ({
  ...slot,
  start: clockAtMinute(from),
  end: clockAtMinute(to),
  endsNextDay: to >= MINUTES_IN_DAY || undefined,
});

/** From the first start to the last end. */
export const wholeSpan = (spans: readonly Span[]): Span =>
  spans.reduce((whole, span) => {
    const { end, endsNextDay } = endMinute(span) > endMinute(whole) ? span : whole;
    return { start: span.start < whole.start ? span.start : whole.start, end, endsNextDay };
  });

/** Stops at the end of the day. */
export function spanFrom(start: ClockTime, minutes: number): Span {
  return { start, end: clockAtMinute(Math.min(minuteOfDay(start) + minutes, LAST_MINUTE)) };
}

/** Runs on past midnight where its length asks for that. */
export function movedTo(start: ClockTime, minutes: number): Span {
  const end = minuteOfDay(start) + (minutes > 0 ? minutes : USUAL_SLOT_MINUTES);
  return { start, end: clockAtMinute(end), ...(end >= MINUTES_IN_DAY && { endsNextDay: true }) };
}

/** What "Add slot" offers: it starts where the last one ends, and is as long. */
export function spanAfter(last: Span): Span {
  // Nothing can start after midnight, so the hour before is offered.
  if (last.endsNextDay)
    return spanFrom(
      clockAtMinute(Math.max(startMinute(last) - USUAL_SLOT_MINUTES, 0)),
      USUAL_SLOT_MINUTES,
    );
  return movedTo(last.end, lengthOf(last));
}

/**
 * Whether a slot is early in the morning but listed after the day's later ones. It was probably
 * meant for the night after, yet every slot starts on its shoot's date.
 */
export function seemsAfterMidnight(span: Span, position: number, spans: readonly Span[]): boolean {
  return (
    span.start < MORNING_FROM &&
    spans.slice(0, position).some((above) => above.start > span.start && endMinute(above) > NOON)
  );
}

/** For each slot of a shoot, what is wrong with it, if anything. */
export function slotProblems(spans: readonly Span[]): (string | undefined)[] {
  return spans.map((span, position) => {
    if (lengthOf(span) <= 0) return "The end must be after the start.";
    if (lengthOf(span) > MINUTES_IN_DAY) return "A slot can last at most 24 hours.";
    const other = spans
      .slice(0, position)
      .findIndex((earlier) => lengthOf(earlier) > 0 && overlap(earlier, span));
    return other < 0 ? undefined : `Slots can't overlap: this one overlaps slot ${other + 1}.`;
  });
}
