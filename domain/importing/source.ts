import { isObject } from "@/utils/json";
import { inSlices } from "@/utils/slices";
import { excerpt } from "@/utils/text";

import { Refusal } from "../edits";
import type { Studio } from "../studio";
import { BACKUP_FORMAT, parseBackup } from "../transfer/backup";
import { readCalendar } from "./calendar";
import { readContacts } from "./contacts";
import { holdsShootsOrClients } from "./layout";
import type { ParsedFile } from "./parsedFile";
import { readTable, type Table, tableOf } from "./table";
import { readWorkbook } from "./workbook";
import { filesIn, limitedUnpacker, type Unpack } from "./zip";

const MOST_MEGABYTES = { backup: 400, other: 100 };
const BYTES_AT_ONCE = 200_000;
const LINE_FEED = 10;
const FIRST_BYTES = { zip: [0x50, 0x4b, 3, 4], oldOffice: [0xd0, 0xcf, 0x11, 0xe0] };
/** A Mac adds a hidden twin of each file to a zip. */
const WANTED_IN_ZIP = /(^|\/)[^./][^/]*\.(ics|vcf|[ct]sv|xlsx?|numbers)$/i;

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
  /** The largest size that this device can hold as text. */
  mostReadable: number;
  bytes(): Promise<Uint8Array>;
}

/** What the files in a zip and the sheets of a workbook share while they are read. */
interface Opening {
  studio: Studio;
  unpack: Unpack;
  remarks: string[];
}

const wrongFile = (): Refusal =>
  new Refusal(
    "This is not a file that can be imported. Choose a Shutterday backup, contacts (.vcf), a spreadsheet (.xlsx or .csv), a calendar (.ics) or a zip of those three.",
  );

/** Each ends where a line does, so that no character is cut in two. */
function piecesOf(bytes: Uint8Array): Uint8Array[] {
  const pieces: Uint8Array[] = [];
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    end = bytes.indexOf(LINE_FEED, start + BYTES_AT_ONCE);
    if (end < 0) end = bytes.length;
    pieces.push(bytes.subarray(start, end));
  }
  return pieces;
}

/** The text, in pieces. */
async function decode(bytes: Uint8Array): Promise<string[]> {
  try {
    const decoder = new TextDecoder("utf-8", { fatal: true });
    return await inSlices(piecesOf(bytes), ([piece]) => decoder.decode(piece), 1);
  } catch (error) {
    // Bad bytes are a TypeError. Anything else, such as a lack of memory, is not the file's fault.
    if (!isObject(error) || error.name !== "TypeError") throw error;
    throw new Refusal(
      'This file is not UTF-8 text, so names could come out garbled. If it is a spreadsheet, save it as "CSV UTF-8" and choose it again.',
    );
  }
}

async function readBackup(pieces: string[]): Promise<Source> {
  const backup = await parseBackup(pieces);
  if (backup === undefined && /"app"\s*:\s*"shutterday"/.test(pieces.join("")))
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

function tablePart(name: string, table: Table, hidden = false): Part {
  if (/^payment date$/i.test(table.header.find(Boolean) ?? "")) {
    throw new Refusal(
      "This is a list of payments. They are imported with their shoots, or from a backup.",
    );
  }
  if (table.header.includes("Credits invoice"))
    throw new Refusal("This is a list of invoices. They come back from a backup only.");
  const suggested = !hidden && holdsShootsOrClients(name, table);
  return { format: "spreadsheet", name, suggested, table };
}

async function textPart(name: string, pieces: string[], studio: Studio): Promise<Part> {
  const raw = pieces.join("");
  if (!/\S/.test(raw)) throw new Refusal("This file is empty.");
  if (/^\s*(<|%PDF)|\0/.test(raw)) throw wrongFile();
  const text = raw.replace(/\r+\n?/g, "\n");
  if (/^\s*BEGIN:VCARD/i.test(text))
    return { format: "contacts", name, suggested: true, parsed: await readContacts(text.trim()) };
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) {
    const title = /^X-WR-CALNAME:(.*)/im.exec(text)?.[1]?.replace(/\\(.)/g, "$1");
    const parsed = await readCalendar(text.trim(), studio);
    return { format: "calendar", name: excerpt(title ?? "") || name, suggested: true, parsed };
  }
  const table = readTable(text);
  if (!table.header.some(Boolean) && !/\.[ct]sv$/i.test(name)) throw wrongFile();
  return tablePart(name, table);
}

/** Refuses the spreadsheets that can't be read, each with how to save it. */
function containerOf(bytes: Uint8Array): "workbook" | "zip" | undefined {
  const startsWith = (first: number[]): boolean => first.every((byte, at) => bytes[at] === byte);
  if (startsWith(FIRST_BYTES.oldOffice))
    throw new Refusal(
      'This looks like an older Excel file (.xls), or one with a password. In Excel, save it as "Excel Workbook (.xlsx)" with no password.',
    );
  if (!startsWith(FIRST_BYTES.zip)) return undefined;
  const files = filesIn(bytes);
  const holds = (path: RegExp): boolean => files.some(({ name }) => path.test(name));
  if (holds(/(^|\/)Index(\/Document\.iwa|\.zip)$/))
    throw new Refusal(
      "This looks like a Numbers file. In Numbers, export it to Excel, and choose that file.",
    );
  if (holds(/^(content\.xml|xl\/workbook\.bin)$/))
    throw new Refusal(
      'This looks like an .ods or .xlsb file. Save it as "Excel Workbook (.xlsx)".',
    );
  return holds(/^xl\/workbook\.xml$/) ? "workbook" : "zip";
}

/** One sheet or file that is refused holds up no other. */
async function orRemark(
  name: string,
  { remarks }: Opening,
  read: () => Part[] | Promise<Part[]>,
): Promise<Part[]> {
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    remarks.push(`“${excerpt(name)}” is left out. ${error.message}`);
    return [];
  }
}

async function workbookParts(bytes: Uint8Array, opening: Opening): Promise<Part[]> {
  const parts: Part[] = [];
  for (const { name, rows, hidden } of await readWorkbook(bytes, opening.unpack))
    parts.push(...(await orRemark(name, opening, () => [tablePart(name, tableOf(rows), hidden)])));
  return parts;
}

async function zipParts(zip: Uint8Array, opening: Opening): Promise<Part[]> {
  const files = Object.entries(opening.unpack(zip, WANTED_IN_ZIP));
  if (files.length === 0) throw wrongFile();
  const parts: Part[] = [];
  for (const [path, bytes] of files) {
    const name = path.slice(path.lastIndexOf("/") + 1);
    const read = async (): Promise<Part[]> =>
      containerOf(bytes) === "workbook"
        ? workbookParts(bytes, opening)
        : [await textPart(name, await decode(bytes), opening.studio)];
    parts.push(...(await orRemark(name, opening, read)));
  }
  return parts;
}

function sourceOf(found: Part[], remarks: string[]): Source {
  if (found.length === 0) throw new Refusal(remarks[0] ?? "This file is empty.");
  const names = new Set<string>();
  const parts = found.map((part) => {
    let { name } = part;
    for (let number = 2; names.has(name); number++) name = `${part.name} (${number})`;
    names.add(name);
    return { ...part, name, suggested: part.suggested || found.length === 1 };
  });
  return { format: "parts", parts, remarks };
}

/** Tells the format by what the file holds. Throws a refusal for one that can't be used at all. */
export async function openSource(file: ChosenFile, studio: Studio): Promise<Source> {
  const limit = /\.json$/i.test(file.name) ? MOST_MEGABYTES.backup : MOST_MEGABYTES.other;
  if (file.size > limit * 1e6)
    throw new Refusal(`This file is too large. The limit is ${limit} MB.`);
  if (file.size > file.mostReadable)
    throw new Refusal(
      `This backup is too large for a phone or tablet, which can open ${file.mostReadable / 1e6} MB. Import it in the web app on a computer.`,
    );
  const bytes = await file.bytes();
  const container = containerOf(bytes);
  if (container) {
    const opening = { studio, unpack: limitedUnpacker(), remarks: [] };
    const read = container === "workbook" ? workbookParts : zipParts;
    return sourceOf(await read(bytes, opening), opening.remarks);
  }
  const pieces = await decode(bytes);
  if (/^\s*(\{|\[\s*[{[\]])/.test(pieces[0] ?? "")) return readBackup(pieces);
  return sourceOf([await textPart(file.name, pieces, studio)], []);
}
