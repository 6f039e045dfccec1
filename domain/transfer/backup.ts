import { isObject, parseJson } from "@/utils/json";
import { mapInSlices } from "@/utils/slices";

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

/** Gives what `parseJson` would. Text in any other layout is parsed in one go. */
export async function parseBackup(text: string): Promise<unknown> {
  const start = text.indexOf(OPENING);
  const heading =
    start > 0 && text.endsWith(CLOSING) && parseJson(text.slice(0, start) + OPENING + CLOSING);
  if (!isObject(heading)) return parseJson(text);
  const lines = text.slice(start + OPENING.length, -CLOSING.length).split(BETWEEN);
  const records = await mapInSlices(lines, parseJson);
  return records.includes(undefined) ? parseJson(text) : { ...heading, records };
}
