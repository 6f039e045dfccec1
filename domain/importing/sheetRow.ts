import { excerpt, withPlainDigits } from "@/utils/text";

import { type ClientForm, isRoughlyAnAddress } from "../clients/clientForm";
import { TEXT_LIMITS } from "../inputRules";
import { isOwnKey } from "../transfer/rowKeys";
import { onOneLine } from "../transfer/spreadsheetText";
import { type Column, COLUMNS } from "./columns";
import { Unreadable } from "./parsedFile";
import { clientFrom, within } from "./person";

/** A table's row, seen through the meanings of its columns. */
export interface SheetRow {
  place: string;
  one(column: Column): string;
  /** With its digits in whichever script they were typed. */
  asTyped(column: Column): string;
  all(column: Column): string[];
  has(column: Column): boolean;
  /** What goes to the notes, leftover columns included. */
  notes(): string[];
}

/** The heading of the column that has this meaning. Empty if none has. */
export type HeadingOver = (column: Column) => string;

export const asNote = (row: SheetRow, column: Column): string =>
  `${COLUMNS[column].label}: ${row.one(column)}`;

export function refuseCell(row: SheetRow, column: Column, problem: string | undefined): void {
  if (problem)
    throw new Unreadable(
      `${COLUMNS[column].label} is “${excerpt(row.one(column), 40)}”. ${problem}`,
    );
}

/** Google puts several values in one cell. */
const valuesIn = (cells: string[]): string[] =>
  cells.flatMap((cell) => cell.split(/\s*(?::::|\n)\s*/));

const phonesIn = (row: SheetRow): string[] => [...row.all("mobile"), ...row.all("phone")];

/** Excel saves a long number as `4.67011E+11`, without its last digits. */
const isRounded = (phone: string): boolean => /^\d([.,]\d+)?E\+\d+$/i.test(phone);

export const phoneRemark = (row: SheetRow): string | undefined =>
  phonesIn(row).some(isRounded)
    ? "The spreadsheet has rounded a phone number, so it is left out."
    : undefined;

const addressesIn = (cell: string): string[] =>
  isRoughlyAnAddress(cell) && !/[;,]$/.test(cell) ? [cell] : cell.split(/\s*[;,]\s*/);

const hasWords = (name: string, part: string): boolean =>
  !part || ` ${name} `.replace(/,/g, " ").includes(` ${part} `.replace(/,/g, " "));

export function clientIn(row: SheetRow, notes: string[]): ClientForm {
  const [name, lastName] = [row.one("name"), row.one("lastName")];
  // Beside a column of surnames, "Name" may hold only the first.
  const firstName = row.one("firstName") || name;
  const isWhole =
    (hasWords(name, lastName) && hasWords(name, firstName)) || name === lastName + firstName;
  const client = clientFrom({
    names: [isWhole ? name : "", [firstName, row.one("middleName"), lastName || name].join(" ")],
    company: row.one("company"),
    phones: valuesIn(phonesIn(row)).filter((phone) => !isRounded(phone)),
    emails: valuesIn(row.all("email")).flatMap(addressesIn),
    socials: row.all("social"),
    notes,
  });
  if (!name || !isOwnKey(row.one("clientKey"))) return client;
  // What was typed into the app is not tidied.
  const phone = row.asTyped("phone");
  return {
    ...client,
    name: within(TEXT_LIMITS.name, "name", onOneLine(name)),
    phone: withPlainDigits(phone) === client.phone ? phone : client.phone,
  };
}
