import { isObject, type JsonObject, parseJson } from "@/utils/json";
import { inSlices, mapInSlices } from "@/utils/slices";

import type { Envelope, Stamp } from "../records";

export const BACKUP_FORMAT = 1;

// A backup is plain JSON with a record a line, so that a large one can be handled in slices.
const [OPENING, BETWEEN, CLOSING] = [',"records":[\n', ",\n", "\n]}"];

/** The file's text, in pieces. */
export async function writeBackup(records: Envelope[], exportedAt: Stamp): Promise<string[]> {
  const heading = JSON.stringify({ app: "shutterday", format: BACKUP_FORMAT, exportedAt });
  const lines = await mapInSlices(
    records,
    (record, position) => (position > 0 ? BETWEEN : "") + JSON.stringify(record),
  );
  return [heading.slice(0, -1) + OPENING, ...lines, CLOSING];
}

/** As `split` would give them from the whole text, which takes long to put together. */
async function linesIn(pieces: string[]): Promise<string[]> {
  const lines = [""];
  await inSlices(
    pieces,
    ([piece = ""]) =>
      piece
        .split("\n")
        .forEach((line, position) => lines.push(position > 0 ? line : lines.pop() + line)),
    1,
  );
  return lines;
}

/** Undefined unless the lines are sound, and laid out as `writeBackup` does it. */
async function parseLines(lines: string[]): Promise<JsonObject | undefined> {
  const [first, middle] = [`${lines[0]}\n`, lines.slice(1, -1)];
  const heading =
    first.endsWith(OPENING) && `\n${lines.at(-1)}` === CLOSING && parseJson(first + CLOSING);
  if (!isObject(heading)) return undefined;
  const records = await mapInSlices(middle, (line, position) => {
    if (position === middle.length - 1) return parseJson(line);
    return line.endsWith(",") ? parseJson(line.slice(0, -1)) : undefined;
  });
  return records.includes(undefined) ? undefined : { ...heading, records };
}

/** Gives what `parseJson` would for the pieces' text. Any other layout is parsed in one go. */
export async function parseBackup(pieces: string[]): Promise<unknown> {
  return (await parseLines(await linesIn(pieces))) ?? parseJson(pieces.join(""));
}
