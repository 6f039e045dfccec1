// Reads a planner's timeline, as it is pasted from a mail, a PDF or a spreadsheet.
import { withoutStrayMarks } from "@/utils/invisibleMarks";
import { dotted } from "@/utils/text";

import { type ItemContent, LIST_MARK } from "../checklists/items";
import { type ClockTime, durationInWords } from "../time";
import { settleTimes, type TimelineSetting } from "./halvesOfDay";
import { timeIn, type WrittenTime } from "./writtenTimes";

const PLACE_WORD = "(?:location|venue|address|place|where)";
const PLACE_HEADING = new RegExp(`^${PLACE_WORD}$`, "i");
/** An "@" inside a word is an e-mail address's, and one before a small letter a handle's. */
const PLACE_MARKS = [/(?:^|\s)@(?![a-z_])|📍/, new RegExp(`(?:^|[-–—,.·] )${PLACE_WORD}:`, "i")];
const NO_PLACE = /^(?:tb[acd]|n\/a|same(?: as above)?|as above)$/i;
/** A table that is copied from a PDF can lose the space after its times. */
const GLUED_TIME = /^(\d\d?[:.]\d\d(?: ?(?:[ap]m|[AP]M))?)(?=[A-Z][a-z]{2})(?!Uhr)/;
const NUMBERING = /^\d{1,3}[.)] +/;
const CELL_BREAK = /[\t|]/;
const LENGTH_CELL = /^[\d.,]+ ?(?:m|mins?|minutes|h|hrs?|hours?)$/i;

interface Line {
  /** As it was pasted, without its bullet. */
  written: string;
  text: string;
  place?: string;
  time?: WrittenTime;
  opensParagraph: boolean;
}

const tidied = (text: string): string =>
  text.replace(/\s+/g, " ").replace(/^[-–—→:,.· ]+|[-–—:,· ]+$/g, "");

const cellsOf = (line: string): string[] => line.split(CELL_BREAK).map((cell) => cell.trim());

/** The line without its time, and without the brackets, stars or dash that set the time off. */
function around({ before, after }: WrittenTime): string {
  const isEnclosed = /[([*]$/.test(before) && /^[)\]*]/.test(after);
  const [head, tail] = isEnclosed
    ? [before.replace(/[([*]{1,2}$/, ""), after.replace(/^[)\]*]{1,2}/, "")]
    : [before, after];
  return `${head.replace(/ ?[-–—:,]? ?$/, "")}${tail}`;
}

/** Without headings, a timed row's second cell of words is taken for its place. */
function wordsOf(
  written: string,
  time: WrittenTime | undefined,
  placeColumn: number | undefined,
): Pick<Line, "text" | "place"> {
  const cells = time ? cellsOf(around(time)).map(tidied) : cellsOf(written);
  const worded = cells.filter((cell) => /\p{L}/u.test(cell) && !LENGTH_CELL.test(cell));
  const candidate = time && (placeColumn === undefined ? worded[1] : cells[placeColumn]);
  const placeCell = NO_PLACE.test(candidate ?? "") ? undefined : candidate;
  const rest = [...worded, ...cells.filter((cell) => !worded.includes(cell))];
  const text = dotted(...rest.filter((cell) => cell !== placeCell));
  if (placeCell) return { text, place: placeCell.replace(/^@ ?/, "") };

  const mark = PLACE_MARKS.map((pattern) => pattern.exec(text)).find(Boolean);
  const place = mark && tidied(text.slice(mark.index + mark[0].length));
  return place ? { text: tidied(text.slice(0, mark.index)), place } : { text };
}

/** For a row of headings, which says that there is no such column with -1. */
function placeColumnIn(written: string): number | undefined {
  const cells = cellsOf(written);
  const column = cells.findIndex((cell) => PLACE_HEADING.test(cell));
  const areHeadings = column >= 0 || cells.filter((cell) => /\p{L}/u.test(cell)).length > 2;
  return cells.length > 1 && areHeadings ? column : undefined;
}

function linesIn(pasted: string): Line[] {
  const lines: Line[] = [];
  let timedDepth = Infinity;
  let placeColumn: number | undefined;
  let followsTwelveHours = false;
  const raws = withoutStrayMarks(pasted).split(/\r\n|[\r\n\u2028\u2029]/);
  for (const [position, raw] of raws.entries()) {
    if (!raw.trim()) continue;
    const unmarked = raw.replace(LIST_MARK, "");
    const depth = raw.length - unmarked.trimStart().length;
    const written = unmarked
      .replace(/[^\S\t]+/g, " ")
      .replace(/^ /, "")
      .replace(NUMBERING, "")
      .replace(GLUED_TIME, "$1 ");
    // A line that is set in under a row may mention a time without having one.
    const time = timeIn(written, { onlyLeading: depth > timedDepth, followsTwelveHours });
    if (time) [timedDepth, followsTwelveHours] = [depth, time.readings.length > 1];
    else if (timedDepth === Infinity) placeColumn = placeColumnIn(written) ?? placeColumn;
    lines.push({
      written: written.trim() || raw.trim(),
      time,
      opensParagraph: !raws[position - 1]?.trim(),
      ...wordsOf(written, time, placeColumn),
    });
  }
  return lines;
}

const isTimeAlone = (line: Line | undefined): boolean => Boolean(line?.time && !line.text);

/** Where each paragraph has its title above its time, the two change places. */
function withTimesFirst(lines: Line[]): Line[] {
  const above = lines.flatMap((line, position) => (isTimeAlone(line) ? [lines[position - 1]] : []));
  const areTitles = above.length > 1 && above.every((line) => line?.opensParagraph && !line.time);
  if (!areTitles || lines.some((line) => isTimeAlone(line) && line.opensParagraph)) return lines;
  return lines.flatMap((line, position) => {
    if (above.includes(line)) return lines.slice(position, position + 2).reverse();
    return isTimeAlone(line) ? [] : line;
  });
}

/** Some planners give the time, what happens and where it does a line each. */
function joined(lines: Line[]): Line[] {
  const rows: Line[] = [];
  for (const line of lines) {
    const last = rows.at(-1);
    const completes =
      last?.time && !line.time && !(last.text && line.text) && !(last.place && line.place);
    if (!completes) rows.push(line);
    else
      rows[rows.length - 1] = {
        ...last,
        text: last.text || line.text,
        place: last.place ?? line.place,
      };
  }
  return rows;
}

/** A range's end is kept as a length, which stays true when the day runs late. */
function rowOf(
  { written, text, place, time: given }: Line,
  time: ClockTime | undefined,
): ItemContent {
  const length = text && given?.minutes ? ` (${durationInWords(given.minutes)})` : "";
  return {
    text: (text || place || written) + length,
    ...(time && { time }),
    ...(place && { place }),
  };
}

/** In the order that they were written. Whatever is not understood stays, as text. */
export function readTimeline(pasted: string, setting: TimelineSetting): ItemContent[] {
  const lines = joined(withTimesFirst(linesIn(pasted)));
  const times = settleTimes(
    lines.flatMap(({ time }) => (time ? [time.readings] : [])),
    setting,
  );
  return lines.map((line) => rowOf(line, line.time && times.shift()));
}
