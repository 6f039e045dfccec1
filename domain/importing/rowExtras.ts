import { webLink } from "../clients/contactLinks";
import { daysProblem } from "../followUp/terms";
import { lengthProblem, minutesProblem, readMinutes, TEXT_LIMITS } from "../inputRules";
import { readCoordinates } from "../places/coordinates";
import { type Day, daysAfter, daysBetween } from "../time";
import type { Column } from "./columns";
import { type DateOrder, readDate } from "./dates";
import type { ParsedShoot } from "./parsedFile";
import type { SheetRow } from "./sheetRow";

export interface RowExtras extends Pick<ParsedShoot, "fields" | "typeName" | "miniDayName"> {
  /** The cells that could not be read. */
  rough: Column[];
}

const upTo = (limit: number) => (cell: string) => (lengthProblem(cell, limit) ? undefined : cell);

function travelIn(cell: string): number | null {
  // A column with a number format has decimals on whole minutes too.
  const whole = cell.replace(/^(\d+)[.,]00?$/, "$1");
  return minutesProblem(whole) ? null : readMinutes(whole);
}

/** What a row has beside its client, day, times and money. */
export function extrasIn(row: SheetRow, date: Day, dateOrder: DateOrder): RowExtras {
  const rough: Column[] = [];
  function read<Value>(
    column: Column,
    reader: (cell: string) => Value | null | undefined,
  ): Value | undefined {
    const cell = row.one(column);
    const value = (cell ? reader(cell) : undefined) ?? undefined;
    if (cell && value === undefined) rough.push(column);
    return value;
  }
  function daysUntil(cell: string): number | undefined {
    const days = daysBetween(date, readDate(cell, dateOrder) ?? "");
    return daysProblem(String(Math.abs(days))) ? undefined : days;
  }
  const dueDays = read("dueDate", daysUntil);
  const fields = {
    location: read("location", upTo(TEXT_LIMITS.line)),
    travelMinutes: read("travel", travelIn) ?? 0,
    coordinates: read("coordinates", readCoordinates),
    dueDays,
    // A day that the file gives was agreed before the import, so it may have passed.
    dueNotBefore: dueDays && dueDays < 0 ? daysAfter(date, dueDays) : undefined,
    turnaroundDays: read("turnaround", (cell) => (daysProblem(cell) ? undefined : Number(cell))),
    deliveredOn: read("delivered", (cell) => readDate(cell, dateOrder)),
    galleryUrl: read("gallery", webLink),
  };
  return {
    fields,
    typeName: read("type", upTo(TEXT_LIMITS.name)) ?? "",
    miniDayName: read("miniDay", upTo(TEXT_LIMITS.line)) ?? "",
    rough,
  };
}
