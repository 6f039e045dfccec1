import { unparse } from "papaparse";

import type { Formats } from "../formats";
import { toHundredths } from "../money";

/** Each heading with how a row fills it. Anything that a user typed goes through `asText`. */
export type CsvColumns<Item> = Record<string, (item: Item) => string | number | undefined>;

/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

export function writeCsv<Item>(
  items: readonly Item[],
  columns: CsvColumns<Item>,
  formats: Formats,
): string {
  // Where the comma is the decimal mark, Excel expects semicolons.
  const delimiter = formats.editableMoney(toHundredths(0.5)).includes(",") ? ";" : ",";
  const cells = Object.values(columns);
  const rows = [Object.keys(columns), ...items.map((item) => cells.map((cell) => cell(item)))];
  return `${BYTE_ORDER_MARK}${unparse(rows, { delimiter, quotes: (cell) => /[,;\t]/.test(cell) })}\r\n`;
}
