// read-excel-file gives a cell's value without its format, and nothing for an error. So 25% would be
// a deposit of 0.25, and #REF! a free shoot. Such cells are made text before it reads them.
import { inSlices } from "@/utils/slices";

import { marksInHeading } from "./currencyMarks";
import type { CellAddress } from "./mergedCells";

type Spelling = (value: number) => string;

const CELL =
  /<((?:\w+:)?)c(\s[^<>]*)(?<!\/)>\s*(<\1f\b[^<>]*>(?:([^<]*)<\/\1f>)?\s*)?(?:<\1v>([^<]+)<\/\1v>)?/g;
const ROW_START = /(?=<(?:\w+:)?row\b)/;
const ROWS_AT_ONCE = 50;
const BUILT_IN_FORMATS = [
  ["9", "0%"],
  ["10", "0.00%"],
] as const;

const tagsIn = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\b[^<>]*>`, "g")) ?? [];

function attribute(tag: string, name: string): string {
  const start = tag.indexOf(` ${name}=`);
  return start < 0 ? "" : (/(["'])(.*?)\1/.exec(tag.slice(start))?.[2] ?? "");
}

/** Rounds as a spreadsheet does, which counts in 15 digits. */
const withTwoDecimals: Spelling = (value) =>
  (Math.round(Number((value * 100).toPrecision(15))) / 100).toFixed(2);

/** A third decimal would make an amount look like thousands. A fraction may be a time of day. */
export const plainNumber: Spelling = (value) =>
  Number.isInteger(value) || (value > 0.01 && value < 1) ? String(value) : withTwoDecimals(value);

/** For the formats that change what a number means: a share, a phone's zeros, a currency. */
function spellingOf(format: string): Spelling | undefined {
  const [code = ""] = format.replace(/&quot;|\\|[_*]./g, "").split(";");
  if (code.endsWith("%")) return (value) => `${Number((value * 100).toFixed(4))}%`;
  if (/^00[0 -]+$/.test(code))
    return (value) => plainNumber(value).padStart(code.replace(/\D/g, "").length, "0");
  const [currency] = marksInHeading(code.replace(/\[\$|-\w*\]|[#.?-]/g, " "));
  return currency ? (value) => `${withTwoDecimals(value)} ${currency}` : undefined;
}

/** By the number of a cell's style. */
export function spellingsIn(styles: string): (Spelling | undefined)[] {
  const own = tagsIn(styles, "numFmt").map(
    (tag) => [attribute(tag, "numFmtId"), attribute(tag, "formatCode")] as const,
  );
  // Conditional formats come last, and can reuse an id.
  const byId = new Map(
    [...BUILT_IN_FORMATS, ...own.reverse()].map(([id, format]) => [
      id,
      spellingOf(format.replace(/&#(\w+);/g, (_, code) => String.fromCharCode(Number(`0${code}`)))),
    ]),
  );
  return tagsIn(styles.split("cellXfs")[1] ?? "", "xf").map((tag) =>
    byId.get(attribute(tag, "numFmtId")),
  );
}

function withRowsSpelled(rows: string, spellings: (Spelling | undefined)[]): string {
  return rows.replace(CELL, (cell, prefix, tag, hasFormula, formula = "", value) => {
    const type = attribute(tag, "t") || "n";
    let text: string | undefined;
    // The library would also take a date of type "d" to be in the device's zone.
    if (type === "e" || type === "d") text = value?.replace(/^1899.*T|(\.\d{1,20})?Z?$/g, "");
    else if (type === "n" && value) text = spellings[Number(attribute(tag, "s"))]?.(Number(value));
    else if (type === "n" && hasFormula) text = `=${formula}`;
    return text
      ? `<${prefix}c r="${attribute(tag, "r")}" t="str"><${prefix}v>${text}</${prefix}v>`
      : cell;
  });
}

const aFewRowsAtATime = <Result>(
  sheet: string,
  work: (rows: string) => Result,
): Promise<Result[]> => inSlices(sheet.split(ROW_START), (run) => work(run.join("")), ROWS_AT_ONCE);

export async function withCellsSpelled(
  sheet: string,
  spellings: (Spelling | undefined)[],
): Promise<string> {
  return (await aFewRowsAtATime(sheet, (rows) => withRowsSpelled(rows, spellings))).join("");
}

function addressOf(name: string): CellAddress {
  const [letters = "", row] = name.split(/(\d+)/);
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(row) || 0, column };
}

export const mergedRanges = (sheet: string): [CellAddress, CellAddress][] =>
  tagsIn(sheet, "mergeCell").map((tag) => {
    const [first = "", last = first] = attribute(tag, "ref").split(":");
    return [addressOf(first), addressOf(last)];
  });

/** How many cells the library makes for a sheet: all up to the furthest, however few are filled. */
export async function areaOf(sheet: string): Promise<number> {
  let [rows, columns] = [0, 1];
  await aFewRowsAtATime(sheet, (part) => {
    for (const [, , tag = ""] of part.matchAll(CELL)) {
      const { row, column } = addressOf(attribute(tag, "r"));
      [rows, columns] = [Math.max(rows, row), Math.max(columns, column)];
    }
  });
  return tagsIn(sheet, "row").reduce(
    (most, tag) => Math.max(most, Number(attribute(tag, "r")) || 0),
    rows * columns,
  );
}

/** In order. `files` are the workbook's, by their paths. */
export function sheetsIn(files: Record<string, string>): { hidden: boolean; xml: string }[] {
  const paths = new Map(
    tagsIn(files["xl/_rels/workbook.xml.rels"] ?? "", "Relationship").map((tag) => [
      attribute(tag, "Id"),
      `xl/${attribute(tag, "Target").replace("/xl/", "")}`,
    ]),
  );
  return tagsIn(files["xl/workbook.xml"] ?? "", "sheet").map((tag) => ({
    hidden: /hidden/i.test(attribute(tag, "state")),
    xml: files[paths.get(attribute(tag, "r:id")) ?? ""] ?? "",
  }));
}
