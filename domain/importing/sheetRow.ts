import type { ClientForm } from "../clients/clientForm";
import type { Column } from "./columns";
import { clientFrom } from "./person";

/** A table's row, seen through the meanings of its columns. */
export interface SheetRow {
  place: string;
  one(column: Column): string;
  all(column: Column): string[];
  has(column: Column): boolean;
  /** What goes to the notes, leftover columns included. */
  notes(): string[];
}

/** Google puts several values in one cell. */
const valuesIn = (cells: string[]): string[] =>
  cells.flatMap((cell) => cell.split(/\s*(?::::|\n)\s*/));

export function clientIn(row: SheetRow, notes: string[]): ClientForm {
  const [name, lastName] = [row.one("name"), row.one("lastName")];
  // Beside a column of surnames, "Name" may hold only the first.
  const firstName = row.one("firstName") || name;
  const isWhole = name.includes(lastName) && name.includes(firstName);
  return clientFrom({
    names: [isWhole ? name : "", [firstName, row.one("middleName"), lastName || name].join(" ")],
    company: row.one("company"),
    phones: valuesIn([...row.all("mobile"), ...row.all("phone")]),
    emails: valuesIn(row.all("email")).flatMap((cell) => cell.split(/\s*[;,]\s*/)),
    socials: row.all("social"),
    notes,
  });
}
