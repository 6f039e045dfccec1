import { mapInSlices } from "@/utils/slices";

import { readMoney, toAmount, toHundredths } from "../money";
import type { GivenAnswers, ImportQuestion } from "./parsedFile";

const SCIENTIFIC = /^-?\d([.,]\d+)?E[+-]\d\d?$/i;
const MANY_DECIMALS = /^-?\d+[.,]\d{3,}$/;
/** Its mark could group thousands, with or without a slip of the finger. */
const LIKE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3,4}$/;
const THOUSANDS = "thousands";

/** Gives a cell as an amount would be typed, if it is a figure that a spreadsheet worked out. */
export type FigureRounder = (cell: string) => string;

/** Such as `1.23E+03`, which is also how 1234 is saved. */
export const mayLackDigits = (cell: string): boolean => SCIENTIFIC.test(cell) && cell.includes("+");

const rounded = (cell: string): string =>
  String(toAmount(toHundredths(Number(cell.replace(",", ".")))));

const lastMark = (cell: string): string | undefined => /([.,])\d+\D*$/.exec(cell)?.[1];

const hasDecimals = (cell: string): boolean =>
  MANY_DECIMALS.test(cell) || (/[.,]\d\d?\D*$/.test(cell) && readMoney(cell) !== null);

/** `312.375` is in the thousands, unless other amounts have decimals after that mark. Then it is asked. */
export async function settleFigures(
  cells: string[],
  answers: GivenAnswers,
): Promise<{ round: FigureRounder; asked: ImportQuestion[] }> {
  const decimalMarks = new Set<string | undefined>();
  const doubtful = new Map<string | undefined, string>();
  await mapInSlices(cells, (cell) => {
    if (LIKE_THOUSANDS.test(cell)) doubtful.set(lastMark(cell), cell);
    else if (hasDecimals(cell)) decimalMarks.add(lastMark(cell));
  });

  const asked: ImportQuestion[] = [];
  for (const [mark, cell] of doubtful) {
    if (!decimalMarks.has(mark)) continue;
    const id = `figure:${cell}`;
    asked.push({
      id,
      question: `How much is ${cell}?`,
      answers: { decimals: rounded(cell), [THOUSANDS]: cell.replace(/\D/, "") },
    });
    if (answers[id] === THOUSANDS) decimalMarks.delete(mark);
  }

  const isWorkedOut = (cell: string): boolean =>
    LIKE_THOUSANDS.test(cell)
      ? decimalMarks.has(lastMark(cell))
      : MANY_DECIMALS.test(cell) || SCIENTIFIC.test(cell);
  return { round: (cell) => (isWorkedOut(cell) ? rounded(cell) : cell), asked };
}
