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
import type { SheetRow } from "./sheetRow";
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

/** How a table is to be read. It is guessed, and the user can correct it. */
export interface Layout {
  subject: Subject;
  mapping: Mapping;
  leftoversToNotes: boolean;
}

export function guessLayout({ header, rows }: Table): Layout {
  let mapping = guessMapping(header);
  function reconsider(said: Column, meant: Column, holds: (cell: string) => boolean): void {
    const position = mapping.indexOf(said);
    if (position < 0 || mapping.includes(meant)) return;
    if (holds(rows.find(({ cells }) => cells[position])?.cells[position] ?? ""))
      mapping = withMeaning(mapping, position, meant);
  }
  // Booking services write the day and the time together, under "Start time".
  reconsider("start", "date", holdsDate);
  reconsider("duration", "start", (cell) => TIME_OF_DAY.test(cell));
  return { subject: guessSubject(mapping), mapping, leftoversToNotes: false };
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

  const isFreeText = meanings.map((column) => FREE_TEXT.includes(column));

  return ({ number, cells: typed }) => {
    const cells = typed.map((cell, at) => (!cell || isFreeText[at] ? cell : withPlainDigits(cell)));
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
