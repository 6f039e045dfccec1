/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_KEPT_AS_TEXT = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r]|[\d(.][\d\s().,:/%e+-]*$)/i;

/** A leading apostrophe is the mark by which spreadsheets know text. */
export function asText(text: string | undefined): string | undefined {
  if (!text) return undefined;
  return NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text;
}

/** For an item of a cell that lists one a line. */
export const onOneLine = (text: string): string => text.replace(/[\r\n]+/g, " ").trim();

/** Takes off that mark, or the `="…"` that other programs use to the same end. */
export function withoutTextMark(cell: string): string {
  if (cell.startsWith("'") && NOT_KEPT_AS_TEXT.test(cell)) return cell.slice(1);
  return cell.startsWith('="') ? (/^="([^"]*)"$/.exec(cell)?.[1] ?? cell) : cell;
}
