import { strFromU8, strToU8, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";

import { mapValues } from "@/utils/collections";
import { giveWay, mapInSlices } from "@/utils/slices";
import { withCommas } from "@/utils/text";

import { Refusal } from "../edits";
import { MINUTE_IN_MS } from "../time";
import { markMerged } from "./mergedCells";
import {
  areaOf,
  mergedRanges,
  plainNumber,
  sheetsIn,
  spellingsIn,
  withCellsSpelled,
} from "./workbookXml";
import type { Unpack } from "./zip";

const MOST_CELLS = 10_000_000;
const NEEDED = /^xl\/((worksheets\/)?[^/]+\.xml|_rels\/workbook\.xml\.rels)$/;
/** A time with no date lies at the start of the workbook's calendar, in 1899 or 1904. */
const FIRST_TRUE_DAY = "1905-01-01";

export interface Worksheet {
  name: string;
  hidden: boolean;
  rows: string[][];
}

/** The library gives what the cell shows as if it were in UTC, and up to a millisecond short. */
function wallClock(moment: Date): string {
  const rounded = new Date(Math.round(moment.getTime() / MINUTE_IN_MS) * MINUTE_IN_MS);
  if (Number.isNaN(rounded.getTime())) return "#####";
  const [day = "", time = ""] = rounded.toISOString().slice(0, -8).split("T");
  if (day < FIRST_TRUE_DAY) return time;
  return time === "00:00" ? day : `${day} ${time}`;
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return wallClock(cell);
  return typeof cell === "number" ? plainNumber(cell) : String(cell ?? "").replace(/\r\n?/g, "\n");
}

/** The sheets that hold anything, with each cell as text. */
export async function readWorkbook(zip: Uint8Array, unpack: Unpack): Promise<Worksheet[]> {
  const files = mapValues(unpack(zip, NEEDED), (bytes) => strFromU8(bytes));
  let area = 0;
  for (const xml of Object.values(files)) area += await areaOf(xml);
  if (area > MOST_CELLS)
    throw new Refusal(
      `This workbook spreads over more than ${withCommas(MOST_CELLS)} cells. Copy the rows that you need into a new one.`,
    );
  const spellings = spellingsIn(files["xl/styles.xml"] ?? "");
  const listed = sheetsIn(files);
  const prepared: Record<string, Uint8Array> = {};
  for (const [path, xml] of Object.entries(files)) {
    const spelled = await withCellsSpelled(xml, spellings);
    prepared[path] = strToU8(spelled.replace('date1904="true"', 'date1904="1"'));
    await giveWay();
  }
  // Packed without compression, it is read without the Worker that phones lack.
  const repacked = zipSync(prepared, { level: 0 });
  await giveWay();
  const sheets = await readXlsxFile(repacked).catch(() => {
    throw new Refusal("This workbook is damaged. Open it, save it again, and choose the new file.");
  });

  const read: Worksheet[] = [];
  for (const [position, { sheet: name, data }] of sheets.entries()) {
    // A sheet that is only a chart comes with no data.
    const rows = await mapInSlices(data ?? [], (cells) => cells.map(textOf));
    const { hidden = false, xml = "" } = listed[position] ?? {};
    markMerged(rows, mergedRanges(xml));
    if (rows.length > 0) read.push({ name, hidden, rows });
  }
  return read;
}
