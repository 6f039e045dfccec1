import { isObject, type JsonObject, parseJson } from "@/utils/json";

import { SYNC_LIMITS } from "./protocol";

// A request or reply is plain JSON with each record on a line of its own, so that both sides can
// store and pass on a record's text without serialising it again.
const OPENING = ',"changes":[\n';
const CLOSING = "\n]}";
export const BETWEEN_RECORDS = ",\n";

export interface SyncMessage {
  /** Undefined if the text is not JSON. */
  content: unknown;
  /** The JSON of each of its changes, if they came one to a line. */
  bodies?: string[];
}

/** The message in pieces, so that its half a megabyte is copied only once. */
export function messageParts(fields: object, bodies: string[]): string[] {
  const parts = [JSON.stringify(fields).slice(0, -1) + OPENING];
  for (const body of bodies) {
    if (parts.length > 1) parts.push(BETWEEN_RECORDS);
    parts.push(body);
  }
  return [...parts, CLOSING];
}

export const messageText = (fields: object, bodies: string[]): string =>
  messageParts(fields, bodies).join("");

/** The message with no changes, read from its first line. Undefined for another layout. */
export function readOutline(text: string): JsonObject | undefined {
  const firstLine = text.slice(0, text.indexOf("\n") + 1);
  const fits = firstLine.endsWith(OPENING) && text.endsWith(CLOSING);
  const outline = fits && parseJson(firstLine + CLOSING);
  return isObject(outline) ? outline : undefined;
}

function readByLine(text: string): SyncMessage | undefined {
  const outline = readOutline(text);
  if (!outline) return undefined;
  const list = text.slice(text.indexOf("\n") + 1, -CLOSING.length);
  const bodies = list ? list.split(BETWEEN_RECORDS, SYNC_LIMITS.records + 1) : [];
  if (bodies.length > SYNC_LIMITS.records) return undefined;

  const changes: unknown[] = [];
  for (const body of bodies) {
    const change = parseJson(body);
    if (change === undefined || body.includes("\n")) return undefined;
    changes.push(change);
  }
  return { content: { ...outline, changes }, bodies };
}

/** Reads JSON of any layout. */
export const readMessage = (text: string): SyncMessage =>
  readByLine(text) ?? { content: parseJson(text) };
