import { excerpt, withPlainDigits } from "@/utils/text";

import { type ClientForm, isRoughlyAnAddress } from "../clients/clientForm";
import { lengthProblem, TEXT_LIMITS } from "../inputRules";
import { isOwnKey } from "../transfer/rowKeys";
import { onOneLine } from "../transfer/spreadsheetText";
import { type Column, COLUMNS } from "./columns";
import { clientFrom, within } from "./person";

/** A table's row, seen through the meanings of its columns. */
export interface SheetRow {
  place: string;
  one(column: Column): string;
  /** Whole, and with its digits in whichever script they were typed. */
  asTyped(column: Column): string;
  all(column: Column): string[];
  has(column: Column): boolean;
  /** What goes to the notes, leftover columns included. */
  notes(): string[];
}

/** The heading of the column that has this meaning. Empty if none has. */
export type HeadingOver = (column: Column) => string;

/** In characters. No date, time or amount is longer than a value. */
const LONGEST = { value: 100, note: 10_000 };

const cutTo = (length: number, text: string): string =>
  text.length > length ? `${text.slice(0, length)}…` : text;

/** A cell as the patterns for dates, times and amounts get it: too short for any of them to be slow. */
export const asValue = (cell: string): string =>
  withPlainDigits(cutTo(LONGEST.value, cell.replace(/\s+/g, " ")));

export const asNote = (row: SheetRow, column: Column): string =>
  `${COLUMNS[column].label}: ${cutTo(LONGEST.note, row.asTyped(column))}`;

/** Names the cells that could not be read. */
export function roughRemark(row: SheetRow, rough: Column[]): string | undefined {
  const cells = rough.map((column) => `${COLUMNS[column].label} “${excerpt(row.one(column), 40)}”`);
  return rough.length > 0
    ? `Not understood, and kept in its notes: ${cells.join(", ")}.`
    : undefined;
}

const trimmed = (texts: string[]): string[] => texts.map((text) => text.trim());

/** Google puts several values in one cell. */
const valuesIn = (cells: string[]): string[] =>
  cells.flatMap((cell) => trimmed(cell.split(/:::|\n/)));

const phonesIn = (row: SheetRow): string[] => [...row.all("mobile"), ...row.all("phone")];

/** Excel saves a long number as `4.67011E+11`, without its last digits. */
const isRounded = (phone: string): boolean => /^\d([.,]\d+)?E\+\d+$/i.test(phone);

export const phoneRemark = (row: SheetRow): string | undefined =>
  phonesIn(row).some(isRounded)
    ? "The spreadsheet has rounded a phone number, so it is left out."
    : undefined;

const addressesIn = (cell: string): string[] =>
  isRoughlyAnAddress(cell) && !/[;,]$/.test(cell) ? [cell] : trimmed(cell.split(/[;,]/));

const hasWords = (name: string, part: string): boolean =>
  !part || ` ${name} `.replace(/,/g, " ").includes(` ${part} `.replace(/,/g, " "));

export function clientIn(row: SheetRow, notes: string[]): ClientForm {
  const [name, lastName] = [row.one("name"), row.one("lastName")];
  // Beside a column of surnames, "Name" may hold only the first.
  const firstName = row.one("firstName") || name;
  const isWhole =
    (hasWords(name, lastName) && hasWords(name, firstName)) || name === lastName + firstName;
  const overlong: string[] = [];
  function fitting(limit: number, values: string[]): string[] {
    for (const value of values)
      if (lengthProblem(value, limit)) overlong.push(cutTo(LONGEST.note, value));
    return values.filter((value) => !lengthProblem(value, limit));
  }
  const client = clientFrom({
    names: [isWhole ? name : "", [firstName, row.one("middleName"), lastName || name].join(" ")],
    company: row.one("company"),
    phones: fitting(TEXT_LIMITS.name, valuesIn(phonesIn(row))).filter((phone) => !isRounded(phone)),
    emails: fitting(TEXT_LIMITS.line, valuesIn(row.all("email")).flatMap(addressesIn)),
    socials: fitting(TEXT_LIMITS.line, row.all("social")),
    birthday: row.one("birthday"),
    addresses: fitting(TEXT_LIMITS.line, row.all("address")),
    taxNumber: fitting(TEXT_LIMITS.name, row.all("taxNumber"))[0],
    notes: [...notes, ...overlong],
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
