import { Refusal } from "@/domain/edits";
import { type JsonObject, parseJson } from "@/utils/json";
import { type Check, isText, listOf, shaped } from "@/utils/shape";

import { ServerFailure } from "../sync/syncApi";
import { ACTIVITIES, type Activity, chainOf, knownReason } from "./explainError";

export const MOST_ENTRIES = 50;
const MOST_FRAMES = 6;

/**
 * An error's message can quote a client, an address or the token, so it is never kept. An entry is
 * made only of the app's own fixed sentences, the error's class and code, and places in the program.
 */
export interface LogEntry {
  what: string;
  why: string;
  details: string[];
  firstAt: string;
  lastAt: string;
}

const SERVER_REASONS: Record<ServerFailure["reason"], string> = {
  slow: "The server was too slow.",
  unreachable: "The server could not be reached.",
  unauthorised: "The server did not accept the sign-in.",
  missing: "The sync server does not know that call.",
  limited: "The server was asked too often.",
  refused: "The server turned it down.",
  foreign: "Something other than the server answered.",
};

const ERROR_CLASS = /^[A-Za-z]{0,40}(Error|Exception)$/;
const LIBRARY_CODE = /^ERR_[A-Z_]{1,60}$/;
const NUMBERED_ERROR = /^Minified React error #\d{1,4}|(?:^|Caused by: )Error code \d{1,4}(?=:)/;
/** `at name (path/file.js:1:2)` in Hermes and Chromium, `name@path/file.js:1:2` in other browsers. */
const FRAME_NAME = /^\s*(?:at (?:async |new )?([\w$.]{1,60}) \(|([\w$]{1,60})@)/;
const FRAME_PLACE = /([\w.-]{1,80}\.(?:[jt]sx?|(?:js)?bundle))(?:[?/]\S*)?(:\d+:\d+)\)?$/;

const matchIn = (value: unknown, pattern: RegExp): string | undefined =>
  typeof value === "string" ? pattern.exec(value)?.[0] : undefined;

function framesOf({ stack, message }: JsonObject): string[] {
  if (typeof stack !== "string" || typeof message !== "string") return [];
  // A stack starts with the message, whose own lines could pass for frames.
  return stack
    .replace(message, "")
    .split("\n")
    .flatMap((line) => {
      const [, file, position] = FRAME_PLACE.exec(line) ?? [];
      const [, name, otherName] = FRAME_NAME.exec(line) ?? [];
      return file ? `at ${name ?? otherName ?? "?"} (${file}${position})` : [];
    })
    .slice(0, MOST_FRAMES);
}

const classOf = ({ name, code, message }: JsonObject): string =>
  [
    matchIn(name, ERROR_CLASS) ?? "Error",
    matchIn(code, LIBRARY_CODE),
    matchIn(message, NUMBERED_ERROR),
  ]
    .filter(Boolean)
    .join(", ");

function describe(error: unknown): Pick<LogEntry, "why" | "details"> {
  if (error instanceof ServerFailure) return { why: SERVER_REASONS[error.reason], details: [] };
  const chain = chainOf(error);
  const reason = knownReason(error);
  // A full disk is one fault, wherever in the program it is met.
  if (reason) return { why: reason, details: chain.map(classOf) };
  return {
    why: error instanceof Refusal ? "It was turned down." : "This was unexpected.",
    details: chain.flatMap((link) => [classOf(link), ...framesOf(link)]),
  };
}

export function entryFor(activity: Activity, error: unknown, now: number): LogEntry {
  const at = new Date(now).toISOString();
  return { what: ACTIVITIES[activity], ...describe(error), firstAt: at, lastAt: at };
}

/** The same for each time that one error happens. */
export const entryAsText = ({ what, why, details }: LogEntry): string =>
  [`${what}. ${why}`, ...details].join("\n");

const minuteOf = ({ lastAt }: LogEntry): string => lastAt.slice(0, 16);

/** Newest first. A repeat renews its entry, and within the same minute gives back the same list. */
export function withEntry(entries: LogEntry[], entry: LogEntry): LogEntry[] {
  const earlier = entries.find((other) => entryAsText(other) === entryAsText(entry));
  if (earlier && minuteOf(earlier) === minuteOf(entry)) return entries;
  return [
    { ...entry, firstAt: (earlier ?? entry).firstAt },
    ...entries.filter((other) => other !== earlier),
  ].slice(0, MOST_ENTRIES);
}

const isTime: Check = (value) => typeof value === "string" && !Number.isNaN(Date.parse(value));

const isEntry = shaped<LogEntry>({
  what: isText,
  why: isText,
  details: listOf(isText),
  firstAt: isTime,
  lastAt: isTime,
});

/** Whatever is garbled is left out. */
export function entriesIn(stored: string | null): LogEntry[] {
  const parsed = parseJson(stored ?? "");
  return Array.isArray(parsed) ? parsed.filter(isEntry) : [];
}

export function logAsText(heading: string, entries: LogEntry[]): string {
  const when = ({ firstAt, lastAt }: LogEntry): string =>
    firstAt === lastAt ? lastAt : `${lastAt}, first ${firstAt}`;
  return [heading, ...entries.map((entry) => `${when(entry)}\n${entryAsText(entry)}`)].join("\n\n");
}
