// People write once what several rows share: in a merged cell, by a ditto mark, or not at all.
import { mapInSlices } from "@/utils/slices";
import { counted } from "@/utils/text";

import type { Column, Mapping } from "./columns";
import { MERGED } from "./mergedCells";
import type { GivenAnswers, ImportQuestion } from "./parsedFile";
import { AMOUNT_COLUMNS } from "./rowMoney";
import type { TableRow } from "./table";

const SHARED_DAY = "sharedDay";
const DITTO = /^(["”〃]|-"-|ditto|(same )?as above)$/i;
const NAMES: Column[] = ["name", "firstName", "lastName", "company"];

const sharedDay = (count: number, first: number): ImportQuestion => ({
  id: SHARED_DAY,
  question: `Row ${first} has no date. Is such a row on the same day as the one above it?`,
  answers: { no: `No, leave out ${counted(count, "row")}`, yes: "Yes, the same day" },
});

export async function filledDown(
  typed: TableRow[],
  meanings: Mapping,
  answers: GivenAnswers,
): Promise<{ rows: TableRow[]; asked: ImportQuestion[] }> {
  const dateAt = meanings.indexOf("date");
  // One sum over two bookings may be each one's or both's, so it stays a cell to be looked at.
  const isSum = meanings.map((column) => column && AMOUNT_COLUMNS.includes(column));
  // The app's own files spell everything out.
  const isDitto = (cell: string): boolean => DITTO.test(cell) && !meanings.includes("clientKey");
  const undated: number[] = [];
  let last: TableRow | undefined;

  const rows = await mapInSlices(typed, (row) => {
    const above = last?.cells ?? [];
    const isAdjacent = last?.number === row.number - 1;
    const cells = row.cells.map((cell, at) =>
      (cell === MERGED ? !isSum[at] : isDitto(cell)) ? (above[at] ?? "") : cell,
    );
    const typedIn = (column: Column): string => row.cells[meanings.indexOf(column)] ?? "";
    const isOwn = (column: Column): boolean => !["", MERGED].includes(typedIn(column));
    last = { ...row, cells };
    if (row.cells.includes(MERGED) && ![...NAMES, "date" as const, "start" as const].some(isOwn))
      return { ...last, damage: "It is merged with the row above, and only that one is read." };
    const day = above[dateAt];
    if (cells[dateAt] !== "" || !day || !isAdjacent) return last;
    last = { ...row, cells: cells.map((cell, at) => (at === dateAt ? day : cell)) };
    if (NAMES.some(isOwn)) undated.push(row.number);
    return answers[SHARED_DAY] === "yes" ? last : { ...row, cells };
  });
  return { rows, asked: undated[0] ? [sharedDay(undated.length, undated[0])] : [] };
}
