import ICAL from "ical.js";

import { groupBy, sortedBy } from "@/utils/collections";
import { withoutStrayMarks } from "@/utils/invisibleMarks";
import { mapInSlices } from "@/utils/slices";
import { counted } from "@/utils/text";

import { blocksIn } from "./blocks";
import { orLeftOut, type ParsedEntry, type ParsedFile, Unreadable } from "./parsedFile";
import { clientFrom } from "./person";
import { withoutRepeats } from "./repeats";

/** Photos and all else are dropped before parsing. */
const WANTED_HEAD =
  /^(?:[\w-]+\.)?(FN|N|ORG|TEL|EMAIL|NOTE|ADR|BDAY|URL|(?:X-)?SOCIALPROFILE)((?:;(?:"[^"]*"|[^:;"])*)*):/i;
const LONGEST_HEAD = 2000;
const MOST_OF_A_DETAIL = 50;

const GROUP_MARK = /^(?:X-ADDRESSBOOKSERVER-)?KIND:group\b/im;
const SOCIAL_SITE = /\b(?:instagram|facebook|tiktok)\.com\/./i;
const PHONE_ORDER = ["cell", "voice", "fax"];

function fromQuotedPrintable(value: string, charset = "utf-8"): string {
  const bytes = Array.from(value.matchAll(/=([\dA-F]{2})|./gisu)).flatMap(([letter, hex]) =>
    hex ? parseInt(hex, 16) : [...new TextEncoder().encode(letter)],
  );
  return new TextDecoder(charset, { fatal: true })
    .decode(Uint8Array.from(bytes))
    .replace(/\r\n?|\n/g, "\\n");
}

const withoutGooglesEscapes = (value: string): string => value.replace(/(\\\\)|\\([":])/g, "$1$2");

/** A long line is kept in pieces until it is whole, since joining them one by one is quadratic. */
function unfoldedLines(card: string): string[] {
  const lines: string[][] = [];
  let isEncoded = false;
  for (const line of card.split("\n")) {
    const pieces = lines.at(-1) ?? [];
    const last = pieces.at(-1) ?? "";
    if (isEncoded && last.endsWith("=")) pieces.splice(-1, 1, last.slice(0, -1), line);
    else if (/^[ \t]/.test(line)) pieces.push(line.slice(1));
    else {
      lines.push([line]);
      isEncoded = /^[^:]*QUOTED-PRINTABLE/i.test(line);
    }
  }
  return lines.map((pieces) => pieces.join(""));
}

interface Line {
  name: string;
  parameters: string;
  value: string;
}

function wantedLines(card: string): Line[] {
  return unfoldedLines(card).flatMap((line) => {
    const [head, name, parameters = ""] = WANTED_HEAD.exec(line.slice(0, LONGEST_HEAD)) ?? [];
    return head && name
      ? { name: name.toUpperCase(), parameters, value: line.slice(head.length) }
      : [];
  });
}

/**
 * The parser knows neither the bare parameters nor the quoted-printable text of vCard 2.1.
 * Undefined for a line that is damaged.
 */
function asVersion3({ name, parameters, value }: Line): string | undefined {
  const type = /cell|mobile|iphone/i.test(parameters)
    ? "cell"
    : /fax|pager/i.test(parameters)
      ? "fax"
      : "voice";
  const head = `${name};TYPE=${type}`;
  if (!/QUOTED-PRINTABLE/i.test(parameters)) return `${head}:${withoutGooglesEscapes(value)}`;
  try {
    return `${head}:${fromQuotedPrintable(value, /CHARSET=([\w-]+)/i.exec(parameters)?.[1])}`;
  } catch {
    if (/^F?N$/.test(name)) throw new Unreadable("Its name is not written in UTF-8.");
    return undefined;
  }
}

/** Instagram's first, since that is where a bare handle leads. Other web sites are no handles. */
function handlesIn(lines: Line[]): string[] {
  const profiles = lines.filter(
    ({ name, value }) =>
      name.endsWith("SOCIALPROFILE") || (name === "URL" && SOCIAL_SITE.test(value)),
  );
  return sortedBy(profiles, ({ parameters, value }) =>
    Number(!/instagram/i.test(parameters + value)),
  ).map(({ parameters, value }) => {
    const written = withoutGooglesEscapes(value)
      .trim()
      .replace(/^x-apple:(%40)?/i, "");
    const handle = written || (/x-user=([^;]*)/i.exec(parameters)?.[1] ?? "");
    return /^[\w.]+$/.test(handle) ? `@${handle}` : handle;
  });
}

function readCard(block: string, place: string): ParsedEntry {
  const byName = [...groupBy(wantedLines(block), ({ name }) => name).values()];
  const lines = byName.flatMap((alike) => alike.slice(0, MOST_OF_A_DETAIL));
  // The parser fails on a birthday that is no whole date.
  const toParse = lines.filter(({ name }) => name !== "BDAY");
  const readable = toParse.flatMap((line) => asVersion3(line) ?? []);
  const text = ["BEGIN:VCARD", "VERSION:3.0", ...readable, "END:VCARD"].join("\n");
  const card = new ICAL.Component(ICAL.parse(text));
  const partsOf = (property: ICAL.Property | null): string[] =>
    // An unescaped comma, which vCard 2.1 allows, makes the parser see several values.
    [
      property?.isMultiValue && !property.isStructuredValue
        ? property.getValues().join(",")
        : (property?.getFirstValue() ?? []),
    ]
      .flat()
      .map((part) => [part].flat().join(" ").trim());
  const all = (name: string, between = ", "): string[] =>
    card.getAllProperties(name).map((property) => partsOf(property).filter(Boolean).join(between));

  const [family, given, middle, prefix, suffix] = partsOf(card.getFirstProperty("n"));
  const phones = sortedBy(card.getAllProperties("tel"), (tel) =>
    PHONE_ORDER.indexOf(String(tel.getParameter("type"))),
  );
  const client = clientFrom({
    names: [...all("fn"), [prefix, given, middle, family, suffix].join(" ")].map(withoutStrayMarks),
    company: partsOf(card.getFirstProperty("org"))[0] ?? "",
    phones: phones.map((tel) => partsOf(tel).join().replace(/^tel:/i, "")),
    emails: all("email"),
    socials: handlesIn(lines),
    birthday: lines.find(({ name }) => name === "BDAY")?.value.trim(),
    addresses: all("adr", "\n"),
    notes: all("note"),
  });
  const remarks = [
    readable.length < toParse.length && "One damaged detail is left out.",
    byName.some(({ length }) => length > MOST_OF_A_DETAIL) &&
      `Only its first ${MOST_OF_A_DETAIL} numbers, addresses and notes are taken.`,
  ];
  return { kind: "client", place, client, remark: remarks.filter(Boolean).join(" ") || undefined };
}

export async function readContacts(text: string): Promise<ParsedFile> {
  const cards = await mapInSlices(blocksIn(text, "VCARD"), (block, position) => {
    const place = `Card ${position + 1}`;
    return GROUP_MARK.test(block) ? [] : orLeftOut(place, () => readCard(block, place));
  });
  const entries = cards.flat();
  const groups = cards.length - entries.length;
  const remarks =
    groups > 0
      ? [`Left out: ${counted(groups, "card that names", "cards that name")} a group.`]
      : [];
  return withoutRepeats({ entries, remarks, questions: [] });
}
