import { groupBy } from "@/utils/collections";
import { withPlainDigits } from "@/utils/text";

import {
  type Column,
  columnsFor,
  guessMapping,
  guessSubject,
  type Mapping,
  recognise,
  type Subject,
  withMeaning,
} from "./columns";
import { holdsDate } from "./dates";
import { asValue, type SheetRow } from "./sheetRow";
import type { Table, TableRow } from "./table";

/** "Hours" may hold `10:00-12:00` or `2pm`. */
const TIME_OF_DAY = /\d\d\s*([-–—]|to)\s*\d|\d\s*[ap]\.?m/i;
/** Kept as typed, whichever digits they are written with. */
const FREE_TEXT: Mapping = [
  "name",
  "firstName",
  "middleName",
  "lastName",
  "company",
  "social",
  "address",
  "taxNumber",
  "type",
  "location",
  "slots",
  "email",
  "gallery",
  "miniDay",
  "payments",
  "clientNotes",
  "notes",
  null,
];
/** They hold digits, and may be long: several numbers, or a map's link. */
const LONG_VALUES: Mapping = ["phone", "mobile", "coordinates"];
/** Such sheets have names, dates and amounts too. */
const OTHER_BOOKS = /expens|\b(costs|gear|equipment|mileage|suppliers|vendors)\b|^payments\b/i;

/** How a table is to be read. It is guessed, and the user can correct it. */
export interface Layout {
  subject: Subject;
  mapping: Mapping;
  leftoversToNotes: boolean;
}

/** In "Deposit, Paid?, Balance, Paid?", each "Paid?" tells only of the sum before it. */
function withPaidParts(mapping: Mapping, { header, rows }: Table): Mapping {
  const said = header.map(recognise);
  function following(part: "deposit" | "balance"): [number, Column][] {
    const run: [number, Column][] = [];
    for (let at = mapping.indexOf(part) + 1; said[at] === "paid" || said[at] === "paidOn"; at++)
      run.push([at, said[at] === "paid" ? `${part}Paid` : `${part}PaidOn`]);
    return run;
  }
  if (!mapping.includes("deposit") || mapping.indexOf("balance") < mapping.indexOf("deposit"))
    return mapping;
  const [first, rest] = [following("deposit"), following("balance")];
  const isOfWhole = (cell: string): boolean => /full|\d/i.test(cell) && !holdsDate(asValue(cell));
  const cells = first.flatMap(([at]) => rows.flatMap((row) => row.cells[at] || []));
  const isRunningTotal = rest.length === 0 && (cells.length === 0 || cells.some(isOfWhole));
  return first.length === 0 || isRunningTotal
    ? mapping
    : [...first, ...rest].reduce((all, [at, column]) => withMeaning(all, at, column), mapping);
}

export function guessLayout(table: Table): Layout {
  const { header, rows } = table;
  let mapping = withPaidParts(guessMapping(header), table);
  function reconsider(said: Column, meant: Column, holds: (cell: string) => boolean): void {
    const position = mapping.indexOf(said);
    if (position < 0 || mapping.includes(meant)) return;
    if (holds(rows.find(({ cells }) => cells[position])?.cells[position] ?? ""))
      mapping = withMeaning(mapping, position, meant);
  }
  // Booking services write the day and the time together, under "Start time".
  reconsider("start", "date", holdsDate);
  reconsider("duration", "start", (cell) => TIME_OF_DAY.test(cell));
  reconsider("balance", "dueDate", holdsDate);
  // A total that comes after a discount has it taken off already.
  if (mapping.indexOf("discount") < mapping.indexOf("price"))
    mapping = withMeaning(mapping, mapping.indexOf("discount"), "notes");
  // Beside "Amount paid", "Paid?" is a status.
  const tick = header.findIndex((heading, at) => !mapping[at] && recognise(heading) === "paid");
  if (tick >= 0 && !mapping.includes("paymentStatus"))
    mapping = withMeaning(mapping, tick, "paymentStatus");
  // With no amount or tick beside it, the day of a payment is the tick.
  function alone(day: Column, meant: Column, rivals: Column[] = []): void {
    const saysPaid = /paid|received/i.test(header[mapping.indexOf(day)] ?? "");
    reconsider(day, meant, () => saysPaid && !rivals.some((rival) => mapping.includes(rival)));
  }
  alone("depositPaidOn", "depositPaid");
  alone("balancePaidOn", "balancePaid");
  alone("paidOn", "paid", ["paymentStatus", "depositPaid", "balancePaid"]);
  const subject = guessSubject(mapping);
  // A bare "Address" is a shoot's place, unless there are no shoots.
  const saysAddress = /^\W*address\W*$/i.test(header[mapping.indexOf("location")] ?? "");
  reconsider("location", "address", () => subject === "clients" && saysAddress);
  return { subject, mapping, leftoversToNotes: false };
}

export function holdsShootsOrClients(name: string, table: Table): boolean {
  const { mapping } = guessLayout(table);
  const has = (...columns: Column[]): boolean => columns.some((column) => mapping.includes(column));
  return (
    table.rows.length > 0 &&
    !OTHER_BOOKS.test(name) &&
    has("name", "firstName", "lastName", "company") &&
    has("date", "phone", "mobile", "email", "social")
  );
}

export function meaningsIn({ subject, mapping }: Layout): Mapping {
  return mapping.map((column) => (column && columnsFor(subject).includes(column) ? column : null));
}

export const headingOf = ({ header }: Table, position: number): string =>
  header[position] || `Column ${position + 1}`;

export function rowViewer(table: Table, layout: Layout): (row: TableRow) => SheetRow {
  const meanings = meaningsIn(layout);
  const positions = groupBy(
    meanings.keys(),
    (at) => meanings[at] ?? (layout.leftoversToNotes ? "notes" : undefined),
  );
  const where = (column: Column): number[] => positions.get(column) ?? [];
  const noteLeads = table.header.map((heading) =>
    !heading || recognise(heading) === "notes" ? "" : `${heading}: `,
  );

  const tidiers = meanings.map((column) => {
    if (FREE_TEXT.includes(column)) return undefined;
    return LONG_VALUES.includes(column) ? withPlainDigits : asValue;
  });

  return ({ number, cells: typed }) => {
    const cells = typed.map((cell, at) => cell && (tidiers[at]?.(cell) ?? cell));
    const filled = (wanted: number[]): string[] =>
      wanted.map((at) => cells[at] ?? "").filter(Boolean);
    const saidToBeMobile = (at: number): boolean =>
      meanings[at - 1] === "phoneKind" && /mobile|cell/i.test(cells[at - 1] ?? "");
    return {
      place: `Row ${number}`,
      one: (column) => cells[where(column)[0] ?? -1] ?? "",
      asTyped: (column) => typed[where(column)[0] ?? -1] ?? "",
      all: (column) =>
        filled(
          column === "mobile"
            ? [...where(column), ...where("phone").filter(saidToBeMobile)]
            : where(column),
        ),
      has: (column) => positions.has(column),
      notes: () =>
        where("notes").flatMap((at) => (cells[at] ? `${noteLeads[at]}${cells[at]}` : [])),
    };
  };
}
