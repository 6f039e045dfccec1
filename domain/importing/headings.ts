import { MOST_COLUMNS, recognise } from "./columns";
import { MERGED } from "./mergedCells";

const LONGEST_HEADING = 80;

/** An e-mail address, a phone number or a date. */
const isValue = (cell: string): boolean => /\w@\w|^\W*(\d\W*){6,}$/.test(cell);

export const asHeadings = (row: string[]): string[] =>
  row.slice(0, MOST_COLUMNS).map((cell) => (cell === MERGED ? "" : cell.slice(0, LONGEST_HEADING)));

/** One word such as "Client" or "Instagram" among values does not make a row the header. */
export function knownHeadings(row: string[]): number {
  const cells = asHeadings(row);
  const { size } = new Set(cells.flatMap((cell) => recognise(cell) ?? []));
  return size === 1 && cells.some(isValue) ? 0 : size;
}

/** One header from two rows, as where "Deposit" stands over "Amount" and "Paid". Undefined if they aren't one. */
export function stacked(upperRow: string[], lowerRow: string[]): string[] | undefined {
  const [upper, lower] = [asHeadings(upperRow), asHeadings(lowerRow)];
  const joined = (at: number): string => `${upper[at] ?? ""} ${lower[at] ?? ""}`.trim();
  const qualifies = (cell: string, at: number): boolean =>
    recognise(cell) !== null && ![null, recognise(cell)].includes(recognise(joined(at)));
  if ([...upper, ...lower].some((cell) => /\d\d/.test(cell)) || !lower.some(qualifies))
    return undefined;
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) =>
    recognise(joined(at)) ? joined(at) : lower[at] || joined(at),
  );
}

/** Whether a row heads a further table on the same sheet. The cheap test comes first. */
export function headsAnotherTable(row: string[], header: ReadonlySet<string>): boolean {
  const filled = row.filter(Boolean);
  return (
    filled.filter((cell) => header.has(cell.toLowerCase())).length > 1 &&
    !asHeadings(filled).some(isValue) &&
    knownHeadings(filled) > Math.max(2, filled.length / 2)
  );
}

/** Where each of a further table's columns goes. One that the header lacks goes after its end. */
export function placesUnder(header: string[], headings: string[]): number[] {
  const places: number[] = [];
  const [ours, theirs] = [header.map(recognise), headings.map(recognise)];
  const free = new Set(header.keys());
  function pairOff(fits: (at: number, place: number) => boolean): void {
    for (const at of headings.keys()) {
      const place = places[at] ?? [...free].find((each) => fits(at, each));
      if (place === undefined) continue;
      places[at] = place;
      free.delete(place);
    }
  }
  pairOff((at, place) => Boolean(headings[at]) && headings[at] === header[place]);
  pairOff((at, place) => Boolean(theirs[at]) && theirs[at] === ours[place]);
  pairOff((at, place) => !headings[at] && at === place);
  let end = header.length;
  return headings.map((_, at) => places[at] ?? end++);
}
