import { parse } from "papaparse";

import { MOST_COLUMNS } from "./columns";

/** Stands for a quotation mark that opens a cell and is never closed. No file that is read has one. */
export const NEVER_CLOSED = "\0";

/** In characters. It bounds the work for each mark, however long its line is. */
const LOOK_AHEAD = 20_000;

const quoted = (cell: string): string => `"${cell.replaceAll('"', '""')}"`;

/**
 * Rewrites the cells whose quotation marks break CSV's rules, since the parser would let each swallow
 * the rows after it. A cell that is open because the file was cut off stays open.
 */
export function withQuotesMended(text: string, delimiter: string, columns?: number): string {
  const edge = `${delimiter}\\n`;
  const opened = new RegExp(`"(?<=(?:^|[${edge}])")([^"]*(?:""[^"]*)*)(?:"([^${edge}]*))?`, "g");
  const closing = new RegExp(`" *(?=[${edge}]|$)`);

  const lineFrom = (start: number): string =>
    text.slice(start, Math.min(endOfLine(start), start + LOOK_AHEAD));
  function endOfLine(start: number): number {
    const end = text.indexOf("\n", start);
    return end < 0 ? text.length : end;
  }
  const isRowAt = (start: number): boolean =>
    parse<string[]>(lineFrom(start), { delimiter }).data.some(({ length }) => length === columns);

  /** What is to stand in place of the text from the opening mark up to `end`. */
  function mend(match: RegExpExecArray): { cell: string; end: number } | undefined {
    const { 0: whole, 1: inside = "", 2: after, index } = match;
    if (after?.trim() === "") return undefined;
    const stray = { cell: NEVER_CLOSED, end: index + 1 };
    const rowFollows = inside.includes("\n") && isRowAt(text.indexOf("\n", index) + 1);
    if (after === undefined) {
      // With two columns, any line of a note that has one comma would pass for the last row.
      const endsWhole =
        text.endsWith("\n") || (Number(columns) > 2 && isRowAt(text.lastIndexOf("\n") + 1));
      return rowFollows && endsWhole ? stray : undefined;
    }
    const beforeSecondMark = after.startsWith(" ") ? undefined : inside.at(-1);
    if (rowFollows || beforeSecondMark === delimiter || beforeSecondMark === "\n") return stray;
    // "Golden hour" please
    if (beforeSecondMark !== " ") return { cell: quoted(whole), end: index + whole.length };
    // "Wants "golden hour", or dusk"
    const rest = index + whole.length - after.length;
    const last = closing.exec(lineFrom(rest).replace(`"${delimiter} `, "   "));
    return last
      ? { cell: quoted(text.slice(index + 1, rest + last.index)), end: rest + last.index + 1 }
      : stray;
  }

  const pieces: string[] = [];
  let copied = 0;
  let line = { end: -1, marks: 0 };
  for (let match = opened.exec(text); match; match = opened.exec(text)) {
    if (match.index > line.end) line = { end: endOfLine(match.index), marks: 0 };
    // No row opens more cells than a table has, and the parser is slow on a line that does.
    const mended =
      ++line.marks > MOST_COLUMNS ? { cell: NEVER_CLOSED, end: line.end } : mend(match);
    if (!mended) continue;
    pieces.push(text.slice(copied, match.index), mended.cell);
    copied = opened.lastIndex = mended.end;
  }
  return pieces.join("") + text.slice(copied);
}
