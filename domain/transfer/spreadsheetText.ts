/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_KEPT_AS_TEXT = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r]|[\d(.][\d\s().,:/%e+-]*$)/i;

/** A leading apostrophe is the mark by which spreadsheets know text. */
export function asText(text: string | undefined): string | undefined {
  if (!text) return undefined;
  return NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text;
}

const PHONE = /^[+(\d][\d ()+./-]*$/;
const LEFT_TO_RIGHT_MARK = "\u200E";

/**
 * Excel shows the apostrophe of a CSV's cell. A mark that is not drawn keeps a number text as well,
 * and is only trusted with characters that could do no harm as a formula.
 */
export const asPhone = (phone: string | undefined): string | undefined =>
  phone && PHONE.test(phone) ? LEFT_TO_RIGHT_MARK + phone : asText(phone);

/** For an item of a cell that lists one a line. */
export const onOneLine = (text: string): string => text.replace(/[\r\n]+/g, " ").trim();

/** Takes off either mark, or the `="…"` that other programs use to the same end. */
export function withoutTextMark(cell: string): string {
  if (cell.startsWith(LEFT_TO_RIGHT_MARK) && PHONE.test(cell.slice(1))) return cell.slice(1);
  if (cell.startsWith("'") && NOT_KEPT_AS_TEXT.test(cell)) return cell.slice(1);
  return cell.startsWith('="') ? (/^="([^"]*)"$/.exec(cell)?.[1] ?? cell) : cell;
}
