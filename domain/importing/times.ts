import { TEXT_LIMITS } from "../inputRules";
import {
  MOST_SLOTS,
  movedTo,
  slotProblems,
  type Span,
  spanFrom,
  USUAL_SLOT_MINUTES,
} from "../shoots/slots";
import { clockAtMinute, type ClockTime, isClockTime, minuteOfDay, readClockTime } from "../time";
import { type ParsedShoot, Unreadable } from "./parsedFile";
import { within } from "./person";

const RANGE_MARK = /\s*(?:[-–—]|\bto\b)\s*/i;
const SLOT_LINE = /^(\S+)[-–](\S+)\s*(.*)$/;

function timeIn(text: string): ClockTime {
  const time = readClockTime(text.replace(/^24([:.]00)$/, "00$1"));
  if (!time) throw new Unreadable(`“${text}” is not a time.`);
  return time;
}

/** The afternoon reading of a time such as "5:30" that says nothing of its half of the day. */
function afternoonOf(text: string): ClockTime | undefined {
  const time = timeIn(text);
  return /^(0|24)|[ap]/i.test(text) || time >= "12:00"
    ? undefined
    : clockAtMinute(minuteOfDay(time) + 12 * 60);
}

/** `startText` may hold both ends, as in `4-5pm`. `minutes` counts where there is no end. */
export function readSpan(startText: string, endText: string, minutes?: number): Span {
  const [from = "", to = endText] = startText.split(RANGE_MARK);
  let start = timeIn(from);
  if (!to || timeIn(to) === start)
    return minutes ? movedTo(start, minutes) : spanFrom(start, USUAL_SLOT_MINUTES);
  const end = timeIn(to);
  // In "02:00-02:30 PM", the leading zero is no sign of a 24-hour clock.
  const bare = from === startText ? from : from.replace(/^0(?=[1-9]\b)/, "");
  const [laterStart, laterEnd] = [afternoonOf(bare), afternoonOf(to)];
  if (laterStart && laterStart < end && /p/i.test(to)) start = laterStart;
  if (end > start) return { start, end };
  if (/^12(?!.*[ap])/i.test(to)) return { start, end: `00${end.slice(2)}`, endsNextDay: true };
  // "11:00 to 1:00" ends after lunch, but "20:00 to 1:00" in the night.
  return laterEnd && laterEnd > start
    ? { start, end: laterEnd }
    : { start, end, endsNextDay: true };
}

/** One slot a line, as the app's own export writes them. */
export function readSlots(text: string): ParsedShoot["slots"] {
  const slots = text.split("\n").map((line) => {
    const [, start = line, end = "", label = ""] = SLOT_LINE.exec(line.trim()) ?? [];
    const pastMidnight = isClockTime(start) && isClockTime(end) && end <= start;
    return {
      ...(pastMidnight ? { start, end, endsNextDay: true } : readSpan(start, end)),
      label: within(TEXT_LIMITS.name, "participant", label) || undefined,
    };
  });
  const problem =
    slots.length > MOST_SLOTS
      ? `A shoot can have at most ${MOST_SLOTS} slots.`
      : slotProblems(slots).find(Boolean);
  if (problem) throw new Unreadable(problem);
  return slots;
}
