import { unparse } from "papaparse";

import { inSlices } from "@/utils/slices";

import type { Formats } from "../formats";
import { toHundredths } from "../money";

/** Each heading with how a row fills it. Anything that a user typed goes through `asText`. */
export type CsvColumns<Item> = Record<string, (item: Item) => string | number | undefined>;

/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

export async function writeCsv<Item>(
  items: readonly Item[],
  columns: CsvColumns<Item>,
  formats: Formats,
): Promise<string> {
  // Where the comma is the decimal mark, Excel expects semicolons.
  const delimiter = formats.editableMoney(toHundredths(0.5)).includes(",") ? ";" : ",";
  const cells = Object.values(columns);
  const lines = (rows: unknown[][]): string =>
    `${unparse(rows, { delimiter, quotes: (cell) => /[,;\t]/.test(cell) })}\r\n`;
  const runs = await inSlices(items, (run) =>
    lines(run.map((item) => cells.map((cell) => cell(item)))),
  );
  return BYTE_ORDER_MARK + lines([Object.keys(columns)]) + runs.join("");
}
