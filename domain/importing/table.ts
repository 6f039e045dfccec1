import { parse } from "papaparse";

import { sortedBy } from "@/utils/collections";
import { withCommas } from "@/utils/text";

import { Refusal } from "../edits";
import { withoutTextMark } from "../transfer/spreadsheetText";
import { MOST_COLUMNS } from "./columns";
import { asHeadings, headsAnotherTable, knownHeadings, placesUnder, stacked } from "./headings";
import { MERGED } from "./mergedCells";
import { NEVER_CLOSED, withQuotesMended } from "./quotes";

const MOST_ROWS = 100_000;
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

/** Empty, or a line that is drawn across the table. */
const isRule = (cell: string): boolean => cell === MERGED || /^([-=_*`]{3,})?$/.test(cell);

interface Candidate {
  cells: string[];
  position: number;
}

/** The header is the row in which most headings are known. */
const likeliestHeader = <Row extends Candidate>(rows: Row[]): Row | undefined =>
  sortedBy(
    rows,
    ({ cells }) => -(knownHeadings(cells) * LOOK_AHEAD.characters + cells.filter(isFilled).length),
  )[0];

/** `feed` hands over the rows one by one, so that too many are refused before all are read. */
function gather(
  likeliest: Candidate | undefined,
  feed: (add: (typed: string[], damage?: string) => void) => void,
): Table {
  const headerNumber = likeliest && knownHeadings(likeliest.cells) > 0 ? likeliest.position + 1 : 0;
  let header: string[] = [];
  const rows: TableRow[] = [];
  const aboveHeader: number[] = [];
  let names = new Set<string>();
  let places: number[] | undefined;
  let number = 0;

  function startAnotherTable(headings: string[]): void {
    places = placesUnder(header, headings);
    for (const [at, place] of places.entries()) header[place] ??= headings[at] ?? "";
  }
  function inPlace(cells: string[]): string[] {
    if (!places) return cells;
    const placed = header.map(() => "");
    for (const [at, place] of places.entries()) placed[place] = cells[at] ?? "";
    return [...placed, ...cells.slice(places.length)];
  }

  feed((typed, damage) => {
    number++;
    if (header.length > MOST_COLUMNS || typed.slice(MOST_COLUMNS).some(isFilled))
      throw new Refusal(`A table can have at most ${MOST_COLUMNS} columns.`);
    const cells = typed.slice(0, MOST_COLUMNS).map((cell) => withoutTextMark(cell.trim()));
    if (number < headerNumber && cells.filter(isFilled).length > 1) aboveHeader.push(number);
    const both = [headerNumber, headerNumber + 1].includes(number) && stacked(header, cells);
    if (both && aboveHeader.at(-1) === number - 1) aboveHeader.pop();
    if (both || number <= headerNumber) {
      header = both || asHeadings(cells);
      names = new Set(header.map((heading) => heading.toLowerCase()));
    } else if (cells.every(isRule)) return;
    else if (cells.every((cell, at) => cell === header[at])) places = undefined;
    else if (headsAnotherTable(cells, names)) startAnotherTable(asHeadings(cells));
    else rows.push({ number, cells: inPlace(cells), damage });
    if (rows.length > MOST_ROWS)
      throw new Refusal(`A table can have at most ${withCommas(MOST_ROWS)} rows. Split this one.`);
  });
  if (headerNumber === 0)
    header = Array(rows.reduce((most, { cells }) => Math.max(most, cells.length), 0)).fill("");
  return { header, rows, aboveHeader };
}

/** From a sheet of a workbook. */
export function tableOf(rows: string[][]): Table {
  const first = rows.slice(0, LOOK_AHEAD.rows).map((cells, position) => ({ cells, position }));
  return gather(likeliestHeader(first), (add) => rows.forEach((cells) => add(cells)));
}

/** From CSV, under whichever separator gives the likeliest header. */
export function readTable(text: string): Table {
  const header = likeliestHeader(
    SEPARATORS.flatMap((delimiter) =>
      parse<string[]>(withQuotesMended(text.slice(0, LOOK_AHEAD.characters), delimiter), {
        delimiter,
        newline: "\n",
        preview: LOOK_AHEAD.rows,
      }).data.map((cells, position) => ({ delimiter, cells, position })),
    ),
  );
  const delimiter = header?.delimiter ?? ",";
  const table = gather(header, (add) => {
    let number = 0;
    parse<string[]>(withQuotesMended(text, delimiter, header?.cells.length), {
      delimiter,
      newline: "\n",
      step({ data, errors }) {
        number++;
        const swallowsRows = errors.length > 0 && data.some((cell) => cell.includes("\n"));
        if (swallowsRows || errors.some(({ code }) => code === "MissingQuotes"))
          throw new Refusal(
            `A quotation mark in row ${number} is never closed, so the file is cut off or damaged.`,
          );
        if (!data.some((cell) => cell.startsWith(NEVER_CLOSED))) return add(data);
        add(
          data.slice(0, MOST_COLUMNS).map((cell) => cell.replace(NEVER_CLOSED, '"')),
          "A quotation mark in it is never closed.",
        );
      },
    });
  });
  const firstShort = table.rows.find(({ cells }) => cells.length < table.header.length);
  if (firstShort && firstShort === table.rows.at(-1) && !text.endsWith("\n"))
    firstShort.damage = "The file is cut off in this row.";
  return table;
}
