import { webLink } from "../clients/contactLinks";
import { daysProblem } from "../followUp/terms";
import { readCoordinates } from "../places/coordinates";
import { type Day, daysAfter, daysBetween } from "../time";
import type { Column } from "./columns";
import { type DateOrder, readDate } from "./dates";
import type { ParsedShoot } from "./parsedFile";
import { asNote, type SheetRow } from "./sheetRow";

/** What few tables but the app's own have. A cell that can't be read goes to the notes. */
export function extrasIn(
  row: SheetRow,
  date: Day,
  dateOrder: DateOrder,
): { fields: ParsedShoot["fields"]; notes: string[] } {
  const notes: string[] = [];
  function read<Value>(
    column: Column,
    reader: (cell: string) => Value | null | undefined,
  ): Value | undefined {
    const cell = row.one(column);
    const value = (cell ? reader(cell) : undefined) ?? undefined;
    if (cell && value === undefined) notes.push(asNote(row, column));
    return value;
  }
  function daysUntil(cell: string): number | undefined {
    const days = daysBetween(date, readDate(cell, dateOrder) ?? "");
    return daysProblem(String(Math.abs(days))) ? undefined : days;
  }
  const dueDays = read("dueDate", daysUntil);
  const fields = {
    coordinates: read("coordinates", readCoordinates),
    dueDays,
    // A day that the file gives was agreed before the import, so it may have passed.
    dueNotBefore: dueDays && dueDays < 0 ? daysAfter(date, dueDays) : undefined,
    turnaroundDays: read("turnaround", (cell) => (daysProblem(cell) ? undefined : Number(cell))),
    deliveredOn: read("delivered", (cell) => readDate(cell, dateOrder)),
    galleryUrl: read("gallery", webLink),
  };
  return { fields, notes };
}
