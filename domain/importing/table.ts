import { parse } from "papaparse";

import { sortedBy } from "@/utils/collections";
import { withCommas } from "@/utils/text";

import { Refusal } from "../edits";
import { withoutTextMark } from "../transfer/spreadsheetText";
import { recognise } from "./columns";
import { NEVER_CLOSED, withQuotesMended } from "./quotes";

const MOST_ROWS = 100_000;
const MOST_COLUMNS = 300;
const SEPARATORS = [",", ";", "\t", "|"];
const LOOK_AHEAD = { rows: 30, characters: 50_000 };

export interface TableRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** Why its cells can't be trusted, if they can't. */
  damage?: string;
}

export interface Table {
  /** Empty texts where no row could be told to be the header. */
  header: string[];
  rows: TableRow[];
  /** The numbers of the rows above the header that hold more than a title. */
  aboveHeader: number[];
}

const isFilled = (cell: string): boolean => cell.trim() !== "";

/** An e-mail address, a phone number or a date. */
const isValue = (cell: string): boolean => /\w@\w|^\W*(\d\W*){6,}$/.test(cell);

/** One word such as "Client" or "Instagram" among values does not make a row the header. */
function knownHeadings(row: string[]): number {
  const cells = row.slice(0, MOST_COLUMNS).map((cell) => cell.slice(0, 80));
  const { size } = new Set(cells.flatMap((cell) => recognise(cell) ?? []));
  return size === 1 && cells.some(isValue) ? 0 : size;
}

/** The header is the row, under whichever separator, in which most headings are known. */
function findHeader(text: string): {
  delimiter: string;
  position: number;
  known: number;
  columns?: number;
} {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    parse<string[]>(withQuotesMended(text.slice(0, LOOK_AHEAD.characters), delimiter), {
      delimiter,
      newline: "\n",
      preview: LOOK_AHEAD.rows,
    }).data.map((cells, position) => ({
      delimiter,
      position,
      known: knownHeadings(cells),
      columns: cells.length,
      width: cells.filter(isFilled).length,
    })),
  );
  const [best] = sortedBy(
    candidates,
    ({ known, width }) => -(known * LOOK_AHEAD.characters + width),
  );
  return best ?? { delimiter: ",", position: 0, known: 0 };
}

export function readTable(text: string): Table {
  const { delimiter, position, known, columns } = findHeader(text);
  let header: string[] = [];
  const rows: TableRow[] = [];
  const aboveHeader: number[] = [];
  let number = 0;
  parse<string[]>(withQuotesMended(text, delimiter, columns), {
    delimiter,
    newline: "\n",
    step({ data, errors }) {
      number++;
      if (
        errors.some(
          ({ code }) => code === "MissingQuotes" || data.some((cell) => cell.includes("\n")),
        )
      ) {
        throw new Refusal(
          `A quotation mark in row ${number} is never closed, so the file is cut off or damaged.`,
        );
      }
      if (data.slice(MOST_COLUMNS).some(isFilled))
        throw new Refusal(`A table can have at most ${MOST_COLUMNS} columns.`);
      const cells = data
        .slice(0, MOST_COLUMNS)
        .map((cell) => withoutTextMark(cell.replace(NEVER_CLOSED, '"').trim()));
      const damage = data.some((cell) => cell.startsWith(NEVER_CLOSED))
        ? "A quotation mark in it is never closed."
        : undefined;
      if (known > 0 && number <= position && cells.filter(isFilled).length > 1)
        aboveHeader.push(number);
      if (known > 0 && number <= position + 1) header = cells;
      else if (cells.some(isFilled) && !cells.every((cell, at) => cell === header[at]))
        rows.push({ number, cells, damage });
      if (rows.length > MOST_ROWS)
        throw new Refusal(
          `A table can have at most ${withCommas(MOST_ROWS)} rows. Split this one.`,
        );
    },
  });

  if (known === 0)
    header = Array(rows.reduce((most, { cells }) => Math.max(most, cells.length), 0)).fill("");
  const firstShort = rows.find(({ cells }) => cells.length < header.length);
  if (firstShort && firstShort === rows.at(-1) && !text.endsWith("\n"))
    firstShort.damage = "The file is cut off in this row.";
  return { header, rows, aboveHeader };
}
