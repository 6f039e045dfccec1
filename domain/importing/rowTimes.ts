import type { Column } from "./columns";
import { holdsDate, splitMoment } from "./dates";
import type { DurationReader } from "./durations";
import type { ParsedShoot, Timing } from "./parsedFile";
import { asNote, asValue, type SheetRow } from "./sheetRow";
import { endsOf, lasting, readSlots, readSpan } from "./times";

const DEFAULT_START = "10:00";
const NO_TIME = /^(n\/?a|[-–—]*)$/i;
const MORNING = /\d ?a/i;
const PAST_TWELVE = /(^|[-–—\s])(1[3-9]|2[0-4])([:.h ]|\d\d|$)/;
/** Such as `2:30` or `2-4`: an hour from 1 to 6 with no leading zero, and no am or pm. */
const BARE_SMALL_HOUR = /^[1-6]([:.]\d\d){0,2}(?=\s*([-–—]|to\b|$))/i;
/** As the app writes its Slots column. Other tables have a count there, or a time such as `2-3pm`. */
const SLOT_LIST = /^\d\d:\d\d[-–]\d\d:\d\d(?! ?[ap]m$)|\n/i;

/** A cell of Start or End may hold a time, a date, or both. */
function timePartOf(cell: string): string {
  if (NO_TIME.test(cell)) return "";
  return holdsDate(cell)
    ? splitMoment(cell).time
    : cell.replace(/(12 )?\b(noon|midday)/i, "12:00").replace(/(12 )?midnight/i, "00:00");
}

/** The first cell that tells of the start, and what it says. */
function startIn(row: SheetRow): [Column, string] {
  const told: [Column, string][] = [
    ["start", timePartOf(row.one("start"))],
    ["date", splitMoment(row.one("date")).time],
    ["slots", timePartOf(asValue(row.one("slots")).replace(/^\d+$/, ""))],
  ];
  return told.find(([, time]) => time) ?? ["start", ""];
}

export const usesTwentyFourHours = (rows: SheetRow[]): boolean =>
  rows.some(
    (row) => PAST_TWELVE.test(startIn(row)[1]) || PAST_TWELVE.test(timePartOf(row.one("end"))),
  );

export interface RowTimes {
  slots: ParsedShoot["slots"];
  timing: Timing;
  /** The cells that could not be read. */
  rough: Column[];
  /** Whether a default stands in for one of them. */
  isGuessed: boolean;
  remarks: (string | false)[];
  notes: string[];
}

export function slotsIn(
  row: SheetRow,
  twentyFourHours: boolean,
  minutesIn: DurationReader,
): RowTimes {
  const listed = row.one("slots");
  const isList = SLOT_LIST.test(listed);
  const slots = isList ? readSlots(listed) : undefined;
  if (slots) return { slots, timing: "exact", rough: [], isGuessed: false, remarks: [], notes: [] };

  const [startColumn, start] = startIn(row);
  const end = timePartOf(row.one("end"));
  const minutes = minutesIn(row.one("duration"));
  const bare = endsOf(start).join("-");
  const isAfternoon = !twentyFourHours && BARE_SMALL_HOUR.test(bare) && !MORNING.test(bare + end);
  const from = isAfternoon ? bare.replace(BARE_SMALL_HOUR, "$&pm") : bare;
  const whole = readSpan(from, end, minutes);
  // "2pm till late" still starts at two.
  const [opening = "", closing] = endsOf(from);
  const span = whole ?? readSpan(opening, "", minutes);

  const rough = new Set<Column>(isList ? ["slots"] : []);
  if (start && !whole && (!span || closing)) rough.add(startColumn);
  if (end && !whole) rough.add("end");
  const isGuessed = rough.size > 0;
  if (row.one("duration") && !minutes) rough.add("duration");
  const hasEnd = minutes || (whole && (end || closing));
  return {
    slots: [span ?? lasting(DEFAULT_START, minutes)],
    timing: !span ? "none" : hasEnd ? "exact" : "start",
    rough: [...rough],
    isGuessed: isGuessed || (rough.has("duration") && !end && !closing),
    remarks: [
      !start && "It has no time, and gets a default one.",
      isAfternoon && `“${start}” is taken to be in the afternoon.`,
    ],
    notes: listed && !isList && startColumn !== "slots" ? [asNote(row, "slots")] : [],
  };
}
