import { holdsDate, splitMoment } from "./dates";
import type { FoundShoot } from "./reading";
import type { SheetRow } from "./sheetRow";
import { readSlots, readSpan } from "./times";

const DEFAULT_START = "10:00";
const NO_TIME = /^(tb[acd]|n\/?a|[-–—?]+|(all|full|whole)[ -]day)$/i;
const PAST_TWELVE = /(^|[-–—\s])(1[3-9]|2[0-4])([:.h]|\d\d|$)/;
/** Such as `2:30` or `2-4`: an hour from 1 to 6 with no leading zero, and no am or pm. */
const BARE_SMALL_HOUR = /^[1-6]([:.]\d\d){0,2}(?=\s*([-–—]|to\b|$))/i;

/** A cell of Start or End may hold a time, a date, or both. */
function timeIn(cell: string): string {
  if (NO_TIME.test(cell)) return "";
  return holdsDate(cell) ? splitMoment(cell).time : cell;
}

const startIn = (row: SheetRow): string =>
  timeIn(row.one("start")) || splitMoment(row.one("date")).time;

export const usesTwentyFourHours = (rows: SheetRow[]): boolean =>
  rows.some((row) => PAST_TWELVE.test(startIn(row)) || PAST_TWELVE.test(timeIn(row.one("end"))));

export function slotsIn(
  row: SheetRow,
  twentyFourHours: boolean,
): Pick<FoundShoot, "slots" | "remark"> {
  if (row.one("slots")) return { slots: readSlots(row.one("slots")) };
  const [start, end] = [startIn(row), timeIn(row.one("end"))];
  if (!start)
    return {
      slots: [readSpan(DEFAULT_START, "")],
      remark: "It has no time, and gets a default one.",
    };
  if (twentyFourHours || !BARE_SMALL_HOUR.test(start) || /a/i.test(start + end))
    return { slots: [readSpan(start, end)] };
  return {
    slots: [readSpan(start.replace(BARE_SMALL_HOUR, "$&pm"), end)],
    remark: `“${start}” is taken to be in the afternoon.`,
  };
}
