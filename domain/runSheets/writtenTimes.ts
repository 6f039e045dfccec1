import { clockAtMinute, type ClockTime, minuteOfDay, readClockTime } from "../time";

const HALF_A_DAY = 12 * 60;

const HALF = String.raw`(?: ?[ap]\.?m\b\.?|[ap]\b)`;
const UNIT = String.raw`(?: ?(?:hrs|uhr|o['’]clock)|h)`;
const WORD = String.raw`(?:12(?:[:.]00)? ?)?(?:noon|midday|midnight)`;
const VAGUE = String.raw`(?:[- ]?ish| onwards?)`;
const TIME = String.raw`(?:${WORD}|\d{1,2}(?:[:.h]?\d\d(?::\d\d)?)?(?:${HALF}|${UNIT})?)${VAGUE}?`;
const EMOJI = String.raw`\u2300-\u27BF\uFE0F\u{1F300}-\u{1FAFF}`;
const RANGE_MARK = String.raw`(?: *[-–—\t|] *| (?:to|until|till) )`;
const LEAD_WORD = String.raw`(?:(?:at|from|around|about|approx\.?|ca?\.|kl\.?) |[@~] ?)`;
const TIMES = new RegExp(
  String.raw`(?<=^|[\s(\[|*–—${EMOJI}])${LEAD_WORD}?(${TIME})(?:${RANGE_MARK}(${TIME}))?(?![\p{L}\d/%]|[.:]\d)`,
  "giu",
);

const NO_WORDS = /^[^\p{L}]*$/u;
const ENDS_IN_MARK = /[-–—:,|\t([] *$/;
const STARTS_WITH_MARK = /^ *(?:$|[-–—:,.|\t()\]@*]|(?:at|in) )/i;
const STREET =
  /^ (?:[A-Z]\S* ){1,3}(?:St|Street|Rd|Road|Ave|Avenue|Blvd|Dr|Drive|Lane|Way)\.?(?:,|$)/;

/** A time as a line gives it. */
export interface WrittenTime {
  /** Two, where it says nothing of its half of the day. */
  readings: ClockTime[];
  /** The length of a range. */
  minutes?: number;
  /** The rest of its line. */
  before: string;
  after: string;
}

/** What the lines above say about how to read this one. */
interface LineSetting {
  onlyLeading: boolean;
  /** After a "12:00" that could be either, "01:30" may be on a 12-hour clock too. */
  followsTwelveHours: boolean;
}

function readingsOf(given: string, { followsTwelveHours }: LineSetting): ClockTime[] {
  const written = given.replace(new RegExp(`${VAGUE}$`, "i"), "");
  if (/midnight/i.test(written)) return ["00:00"];
  if (/noon|midday/i.test(written)) return ["12:00"];
  const bare = written.replace(new RegExp(`${UNIT}$`, "i"), "").replace(/^24/, "00");
  const time = readClockTime(bare);
  if (!time) return [];
  const isPlain =
    /^\d{4}|[ap]/i.test(bare) ||
    /h/i.test(written) ||
    time >= "13:00" ||
    (bare.startsWith("0") && (time < "01:00" || !followsTwelveHours));
  return isPlain ? [time] : [time, clockAtMinute(minuteOfDay(time) + HALF_A_DAY)];
}

/** A bare number is a count or a house's, unless it looks like 1430 and leads its line. */
const looksLikeTime = (written: string, leads: boolean, after: string): boolean =>
  /\D/.test(written) || (leads && /^\d{3}[05]$/.test(written) && !STREET.test(after));

/** As in "Cake at 8", and not in "Meet at 8 Mill Lane" or among other numbers. */
const isBareHour = (whole: string, before: string, after: string): boolean =>
  /^at \d\d?$/i.test(whole) && !/\d/.test(before) && STARTS_WITH_MARK.test(after);

/** After other words, "John 3:16", "Portraits (1h30)" and "leaves at 4pm sharp" give no row's time. */
function standsApart(whole: string, start: string, before: string, after: string): boolean {
  if (!STARTS_WITH_MARK.test(after) || /^\d ?h/i.test(start)) return false;
  return ENDS_IN_MARK.test(before) || /[a-z@]/i.test(whole) || /[05]$/.test(start);
}

/** Of all the ways to read a range, the shortest: "11:30–1 pm" starts in the morning. */
function asRange(
  starts: ClockTime[],
  ends: ClockTime[],
): Pick<WrittenTime, "readings" | "minutes"> {
  const lengthFrom = (start: ClockTime): number =>
    Math.min(
      ...ends.map((end) => minuteOfDay(clockAtMinute(minuteOfDay(end) - minuteOfDay(start)))),
    );
  const minutes = Math.min(...starts.map(lengthFrom));
  return { readings: starts.filter((start) => lengthFrom(start) === minutes), minutes };
}

/** The time that a line is about, if any. */
export function timeIn(line: string, setting: LineSetting): WrittenTime | undefined {
  const search = new RegExp(TIMES);
  for (let match = search.exec(line); match; match = search.exec(line)) {
    const [whole, start = "", end = ""] = match;
    const before = line.slice(0, match.index);
    const leads = NO_WORDS.test(before);
    const afterRange = line.slice(search.lastIndex);
    // What follows a false start may be the time itself, as after a row's number.
    search.lastIndex = match.index + whole.indexOf(start) + start.length;

    const [starts, ends] = [readingsOf(start, setting), readingsOf(end, setting)];
    const [startIsSure, endIsSure] = [start, end].map((each) =>
      looksLikeTime(each, leads, afterRange),
    );
    // "4-5pm" and "4:30-5" are ranges, and "2:30 - 4 bridesmaids" is none.
    const isRange =
      ends.length > 0 &&
      (endIsSure ? startIsSure || !/[\t|]/.test(whole) : startIsSure && /\S[-–—]\d+$/.test(whole));
    const after = isRange ? afterRange : line.slice(search.lastIndex);
    if (starts.length === 0 || !(startIsSure || isRange || isBareHour(whole, before, after)))
      continue;
    if (!leads && (setting.onlyLeading || !standsApart(whole, start, before, after))) continue;
    // A range over two cells leaves both of them in place, empty.
    const cellBreak = (isRange && /[\t|]/.exec(whole)?.[0]) || "";
    return {
      before,
      after: cellBreak + after,
      ...(isRange ? asRange(starts, ends) : { readings: starts }),
    };
  }
  return undefined;
}
