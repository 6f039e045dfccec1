import { lengthProblem, TEXT_LIMITS } from "../inputRules";
import {
  MOST_SLOTS,
  movedTo,
  slotProblems,
  type Span,
  spanFrom,
  USUAL_SLOT_MINUTES,
} from "../shoots/slots";
import {
  clockAtMinute,
  type ClockTime,
  isClockTime,
  minuteOfDay,
  MINUTES_IN_DAY,
  readClockTime,
} from "../time";
import type { ParsedShoot } from "./parsedFile";

const RANGE_MARK = /[-–—]|\b(?:to|till?|until|bis)\b/i;
const SLOT_LINE = /^(\S+)[-–](\S+)\s*(.*)$/s;
/** Words that only say that this is a time. */
const CLOCK_WORDS = /^(at|from|kl\.?|um|ab|@)|(uhr|uur|o['’]?clock|(?<=\d[:.]?\d\d ?)h(rs)?)$/gi;
/** How a spreadsheet keeps a time: 0.5 is noon. But 0.30 is half past midnight. */
const SHARE_OF_DAY = /^0[.,](\d|25|75|\d{3,})$/;

function timeIn(text: string): ClockTime | null {
  if (!SHARE_OF_DAY.test(text)) return readClockTime(text.replace(/^24([:.]00)$/, "00$1"));
  const minute = Math.round(Number(text.replace(",", ".")) * MINUTES_IN_DAY);
  return clockAtMinute(minute % MINUTES_IN_DAY);
}

/** One text for a time, and two for a range. */
export function endsOf(cell: string): string[] {
  const [from = "", ...rest] = cell.split(RANGE_MARK);
  const ends = rest.length > 0 ? [from, rest.join("-")] : [from];
  return ends.map((end) => end.trim().replace(CLOCK_WORDS, "").trim());
}

/** The afternoon reading of a time such as "5:30" that says nothing of its half of the day. */
function afternoonOf(text: string): ClockTime | undefined {
  const time = timeIn(text);
  return !time || /^(0|24)|[ap]/i.test(text) || time >= "12:00"
    ? undefined
    : clockAtMinute(minuteOfDay(time) + 12 * 60);
}

export const lasting = (start: ClockTime, minutes?: number): Span =>
  minutes ? movedTo(start, minutes) : spanFrom(start, USUAL_SLOT_MINUTES);

/** `startText` may hold both ends, as in `4-5pm`. `minutes` counts where there is no end. */
export function readSpan(startText: string, endText: string, minutes?: number): Span | undefined {
  const [from = "", inRange] = endsOf(startText);
  const to = inRange || endsOf(endText).join("-");
  let start = timeIn(from);
  const end = to ? timeIn(to) : start;
  if (!start || !end) return undefined;
  if (end === start) return lasting(start, minutes);
  // In "02:00-02:30 PM", the leading zero is no sign of a 24-hour clock.
  const bare = inRange === undefined ? from : from.replace(/^0(?=[1-9]\b)/, "");
  const [laterStart, laterEnd] = [afternoonOf(bare), afternoonOf(to)];
  if (laterStart && laterStart < end && /p/i.test(to)) start = laterStart;
  if (end > start) return { start, end };
  if (/^12(?!.*[ap])/i.test(to)) return { start, end: `00${end.slice(2)}`, endsNextDay: true };
  // "11:00 to 1:00" ends after lunch, but "20:00 to 1:00" in the night.
  return laterEnd && laterEnd > start
    ? { start, end: laterEnd }
    : { start, end, endsNextDay: true };
}

function readSlot(line: string): ParsedShoot["slots"][number] | undefined {
  const [, start = line, end = "", label = ""] = SLOT_LINE.exec(line.trim()) ?? [];
  const pastMidnight = isClockTime(start) && isClockTime(end) && end <= start;
  const span = pastMidnight ? { start, end, endsNextDay: true } : readSpan(start, end);
  if (!span || lengthProblem(label, TEXT_LIMITS.name)) return undefined;
  return { ...span, label: label || undefined };
}

/** One slot a line, as the app's own export writes them. Undefined unless a shoot can have them all. */
export function readSlots(text: string): ParsedShoot["slots"] | undefined {
  const lines = text.split("\n");
  if (lines.length > MOST_SLOTS) return undefined;
  const slots = lines.flatMap((line) => readSlot(line) ?? []);
  return slots.length < lines.length || slotProblems(slots).some(Boolean) ? undefined : slots;
}
