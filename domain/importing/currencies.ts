import { groupBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";
import { counted, excerpt } from "@/utils/text";

import {
  byCurrency,
  canBeTheSame,
  marksInAmount,
  marksInCurrencyCell,
  marksInHeading,
} from "./currencyMarks";
import type { GivenAnswers, ImportQuestion } from "./parsedFile";
import { AMOUNT_COLUMNS } from "./rowMoney";
import type { HeadingOver, SheetRow } from "./sheetRow";

const AS_OWN = "own";

export interface Currencies {
  /** The currency of a row whose amounts are to go to its notes, as they do if it has two. */
  setAside(row: SheetRow): string | undefined;
  asked: ImportQuestion[];
  warnings: string[];
}

const nameOf = ([mark = ""]: string[]): string => excerpt(mark, 20);

/** The app has one currency. A file in another is pointed out, and one in several is asked about. */
export async function settleCurrencies(
  rows: SheetRow[],
  headingOver: HeadingOver,
  own: string,
  answers: GivenAnswers,
): Promise<Currencies> {
  const inHeadings = new Map(
    AMOUNT_COLUMNS.map((column) => [column, marksInHeading(headingOver(column), own)]),
  );
  /** For each row with amounts, its most telling mark. Empty for one that has none. */
  const markOf = new Map<SheetRow, string>();
  const inSeveral = new Map<SheetRow, string[]>();
  await mapInSlices(rows, (row) => {
    const priced = AMOUNT_COLUMNS.filter((column) => /[1-9]/.test(row.one(column)));
    const stated = marksInCurrencyCell(row.one("currency"));
    const marks = priced.flatMap((column) => {
      const inRow = [...stated, ...marksInAmount(row.one(column), own)];
      return inRow.length > 0 ? inRow : (inHeadings.get(column) ?? []);
    });
    const names = (new Set(marks).size > 1 ? byCurrency(marks) : [marks]).map(nameOf);
    if (names.length > 1) inSeveral.set(row, names);
    else if (priced.length > 0) markOf.set(row, names.join());
  });

  const aside = new Set<string | undefined>();
  function setAside(row: SheetRow): string | undefined {
    return aside.has(markOf.get(row)) ? markOf.get(row) : inSeveral.get(row)?.join(" and ");
  }

  const uses = groupBy(markOf.values(), (mark) => mark || undefined);
  const rowsIn = (marks: string[]): number =>
    marks.reduce((sum, mark) => sum + (uses.get(mark)?.length ?? 0), 0);
  const named = [...uses.keys()];
  // Where few rows name a currency, they do so because it is not that of the rest.
  const currencies = byCurrency(rowsIn(named) * 2 > markOf.size ? named : [...named, own]);
  const likeOwn = currencies.filter((marks) => marks.every((mark) => canBeTheSame(mark, own)));
  const home = likeOwn.length > 1 ? likeOwn.find((marks) => marks.includes(own)) : likeOwn[0];
  const foreign = currencies.filter((marks) => marks !== home);
  if (currencies.length === 1) {
    return {
      setAside,
      asked: [],
      warnings: foreign.map(
        (marks) =>
          `This file's amounts are in ${nameOf(marks)}, but your currency is ${own}. Nothing is converted: the same numbers will count as ${own}. You can change your currency in Settings.`,
      ),
    };
  }

  const asked = foreign.map((marks) => {
    const id = `currency:${marks[0]}`;
    if (answers[id] !== AS_OWN) for (const mark of marks) aside.add(mark);
    return {
      id,
      question: `${counted(rowsIn(marks), "row has", "rows have")} amounts in ${nameOf(marks)}. What should happen to those amounts?`,
      answers: { notes: "Put them in the notes", [AS_OWN]: `Count them as ${own}` },
    };
  });
  return {
    setAside,
    asked,
    warnings: [
      `This file mixes currencies. Shutterday counts in ${own} only, and converts nothing.`,
    ],
  };
}
