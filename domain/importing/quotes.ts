import { parse } from "papaparse";

/** Stands for a quotation mark that opens a cell and is never closed. No file that is read has one. */
export const NEVER_CLOSED = "\0";

const quoted = (cell: string): string => `"${cell.replaceAll('"', '""')}"`;

/**
 * Rewrites the cells whose quotation marks break CSV's rules, since the parser would let each swallow
 * the rows after it. A cell that is open because the file was cut off stays open.
 */
export function withQuotesMended(text: string, delimiter: string, columns?: number): string {
  const edge = `${delimiter}\\n`;
  const opened = new RegExp(`"(?<=(?:^|[${edge}])")([^"]*(?:""[^"]*)*)(?:"([^${edge}]*))?`, "g");
  const closing = new RegExp(`" *(?=[${edge}]|$)`);

  function lineFrom(start: number): string {
    const end = text.indexOf("\n", start);
    return text.slice(start, end < 0 ? undefined : end);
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
  for (let match = opened.exec(text); match; match = opened.exec(text)) {
    const mended = mend(match);
    if (!mended) continue;
    pieces.push(text.slice(copied, match.index), mended.cell);
    copied = opened.lastIndex = mended.end;
  }
  return pieces.join("") + text.slice(copied);
}
