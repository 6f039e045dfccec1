import { isObject } from "@/utils/json";

import { Refusal } from "../edits";
import type { Studio } from "../studio";
import { BACKUP_FORMAT, parseBackup } from "../transfer/backup";
import { readCalendar } from "./calendar";
import { readContacts } from "./contacts";
import type { ParsedFile } from "./parsedFile";
import { readTable, type Table } from "./table";

const MOST_MEGABYTES = { backup: 400, other: 100 };

type PartContent =
  { format: "contacts" | "calendar"; parsed: ParsedFile } | { format: "spreadsheet"; table: Table };

/** A sheet of a workbook, a file in a zip, or all of a plain file. */
export type Part = PartContent & {
  /** No two parts of a file share it. */
  name: string;
  /** Whether it starts ticked. Not so a sheet that seems to hold neither shoots nor clients. */
  suggested: boolean;
};

export type Source =
  | { format: "backup"; records: unknown[] }
  /** It has at least one part. `remarks` name what else was in the file, and could not be read. */
  | { format: "parts"; parts: Part[]; remarks: string[] };

export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

const wrongFile = (): Refusal =>
  new Refusal(
    "This is not a file that can be imported. Choose a Shutterday backup, contacts (.vcf), a spreadsheet (.csv) or a calendar (.ics).",
  );

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      'This file is not UTF-8 text, so names could come out garbled. If it is a spreadsheet, save it as "CSV UTF-8" and choose it again.',
    );
  }
}

async function readBackup(text: string): Promise<Source> {
  const backup = await parseBackup(text);
  if (backup === undefined && /"app"\s*:\s*"shutterday"/.test(text))
    throw new Refusal("This backup is cut off or damaged.");
  if (!isObject(backup) || backup.app !== "shutterday" || typeof backup.format !== "number")
    throw wrongFile();
  if (backup.format > BACKUP_FORMAT)
    throw new Refusal(
      "This backup was made by a newer Shutterday. Update the app, then import it.",
    );
  if (!Array.isArray(backup.records)) throw wrongFile();
  return { format: "backup", records: backup.records };
}

function readSheet(name: string, text: string): PartContent {
  const table = readTable(text);
  const headings = table.header.filter(Boolean);
  if (headings.length === 0 && !/\.[ct]sv$/i.test(name)) throw wrongFile();
  if (/^payment date$/i.test(headings[0] ?? "")) {
    throw new Refusal(
      "This is a list of payments. They are imported with their shoots, or from a backup.",
    );
  }
  return { format: "spreadsheet", table };
}

/** Tells the format by what the file holds. Throws a refusal for one that can't be used at all. */
export async function openSource(
  { name, size, bytes }: ChosenFile,
  studio: Studio,
): Promise<Source> {
  const limit = /\.json$/i.test(name) ? MOST_MEGABYTES.backup : MOST_MEGABYTES.other;
  if (size > limit * 1e6) throw new Refusal(`This file is too large. The limit is ${limit} MB.`);
  const raw = decode(await bytes());
  if (!/\S/.test(raw)) throw new Refusal("This file is empty.");
  if (/^\s*(\{|\[\s*[{[\]])/.test(raw)) return readBackup(raw);
  const part = { ...(await readText(name, raw, studio)), name, suggested: true };
  return { format: "parts", parts: [part], remarks: [] };
}

async function readText(name: string, raw: string, studio: Studio): Promise<PartContent> {
  if (/^\s*(<|%PDF)|\0/.test(raw)) throw wrongFile();
  const text = raw.replace(/\r+\n?/g, "\n");
  if (/^\s*BEGIN:VCARD/i.test(text))
    return { format: "contacts", parsed: await readContacts(text.trim()) };
  if (/^\s*BEGIN:VCALENDAR/i.test(text))
    return { format: "calendar", parsed: await readCalendar(text.trim(), studio) };
  return readSheet(name, text);
}
