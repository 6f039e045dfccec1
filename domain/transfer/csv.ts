import { unparse } from "papaparse";

import { inSlices } from "@/utils/slices";

import type { Formats } from "../formats";
import { toHundredths } from "../money";

/** Each heading with how a row fills it. Anything that a user typed goes through `asText`. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | undefined>;

/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

/** The file's text, in pieces. `rowOf` looks up what several of an item's cells need. */
export async function writeCsv<Item, Row>(
  items: readonly Item[],
  rowOf: (item: Item) => Row,
  columns: CsvColumns<Row>,
  formats: Formats,
): Promise<string[]> {
  // Where the comma is the decimal mark, Excel expects semicolons.
  const delimiter = formats.editableMoney(toHundredths(0.5)).includes(",") ? ";" : ",";
  const cells = Object.values(columns);
  // Joining makes one flat string. A sum of strings would keep each cell alive until the end.
  const lines = (rows: unknown[][]): string =>
    [unparse(rows, { delimiter, quotes: (cell) => /[,;\t]/.test(cell) }), ""].join("\r\n");
  const runs = await inSlices(items, (run) =>
    lines(run.map(rowOf).map((row) => cells.map((cell) => cell(row)))),
  );
  return [BYTE_ORDER_MARK + lines([Object.keys(columns)]), ...runs];
}
