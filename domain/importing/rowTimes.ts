import { excerpt } from "@/utils/text";

import { holdsDate, splitMoment } from "./dates";
import type { DurationReader } from "./durations";
import type { ParsedShoot } from "./parsedFile";
import { asNote, type SheetRow } from "./sheetRow";
import { readSlots, readSpan } from "./times";

const DEFAULT_START = "10:00";
const NO_TIME = /^(tb[acd]|n\/?a|[-–—?]+|(all|full|whole)[ -]day)$/i;
const PAST_TWELVE = /(^|[-–—\s])(1[3-9]|2[0-4])([:.h]|\d\d|$)/;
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

const startIn = (row: SheetRow): string =>
  timePartOf(row.one("start")) ||
  splitMoment(row.one("date")).time ||
  timePartOf(row.one("slots").replace(/^\d+$/, ""));

export const usesTwentyFourHours = (rows: SheetRow[]): boolean =>
  rows.some(
    (row) => PAST_TWELVE.test(startIn(row)) || PAST_TWELVE.test(timePartOf(row.one("end"))),
  );

export function slotsIn(
  row: SheetRow,
  twentyFourHours: boolean,
  minutesIn: DurationReader,
): { slots: ParsedShoot["slots"]; remarks: (string | false)[]; notes: string[] } {
  const listed = row.one("slots");
  if (SLOT_LIST.test(listed)) return { slots: readSlots(listed), remarks: [], notes: [] };
  const [start, end, duration] = [startIn(row), timePartOf(row.one("end")), row.one("duration")];
  const minutes = minutesIn(duration);
  const isUnread = Boolean(duration) && !minutes;
  const isAfternoon = !twentyFourHours && BARE_SMALL_HOUR.test(start) && !/a/i.test(start + end);
  const from = isAfternoon ? start.replace(BARE_SMALL_HOUR, "$&pm") : start;
  return {
    slots: [readSpan(from || DEFAULT_START, from && end, minutes)],
    remarks: [
      !start && "It has no time, and gets a default one.",
      isAfternoon && `“${start}” is taken to be in the afternoon.`,
      isUnread &&
        `“${excerpt(duration, 40)}” is not a length of up to 24 hours, and goes to its notes.`,
    ],
    notes: [
      isUnread ? asNote(row, "duration") : "",
      listed && listed !== start ? asNote(row, "slots") : "",
    ],
  };
}
