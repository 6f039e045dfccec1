import ICAL from "ical.js";

import { sortedBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";

import { blocksIn } from "./blocks";
import { orLeftOut, type ParsedEntry, type ParsedFile, Unreadable } from "./parsedFile";
import { clientFrom } from "./person";
import { withoutRepeats } from "./repeats";

/** Photos and all else are dropped before parsing. */
const WANTED_LINE =
  /^(?:[\w-]+\.)?(FN|N|ORG|TEL|EMAIL|NOTE|ADR|X-SOCIALPROFILE)((?:;(?:"[^"]*"|[^:;"])*)*):(.*)$/is;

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

function unfoldedLines(card: string): string[] {
  const lines: string[] = [];
  for (const line of card.split("\n")) {
    const last = lines.at(-1) ?? "";
    if (last.endsWith("=") && /^[^:]*QUOTED-PRINTABLE/i.test(last))
      lines.splice(-1, 1, last.slice(0, -1) + line);
    else if (!/^[ \t]/.test(line)) lines.push(line);
    else if (!/^PHOTO/i.test(last)) lines.splice(-1, 1, last + line.slice(1));
  }
  return lines;
}

/** The parser knows neither the bare parameters nor the quoted-printable text of vCard 2.1. */
function asVersion3(card: string): { text: string; incomplete: boolean } {
  let incomplete = false;
  const lines = unfoldedLines(card).flatMap((line) => {
    const [, name, parameters = "", value = ""] = WANTED_LINE.exec(line) ?? [];
    if (!name) return [];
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
      if (/^F?N$/i.test(name)) throw new Unreadable("Its name is not written in UTF-8.");
      incomplete = true;
      return [];
    }
  });
  return { text: ["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD"].join("\n"), incomplete };
}

function readCard(block: string, place: string): ParsedEntry {
  const { text, incomplete } = asVersion3(block);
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
  const all = (name: string): string[] =>
    card.getAllProperties(name).map((property) => partsOf(property).filter(Boolean).join(", "));

  const [family, given, middle, prefix, suffix] = partsOf(card.getFirstProperty("n"));
  const phones = sortedBy(card.getAllProperties("tel"), (tel) =>
    PHONE_ORDER.indexOf(String(tel.getParameter("type"))),
  );
  const client = clientFrom({
    names: [...all("fn"), [prefix, given, middle, family, suffix].join(" ")],
    company: partsOf(card.getFirstProperty("org"))[0] ?? "",
    phones: phones.map((tel) => partsOf(tel).join().replace(/^tel:/i, "")),
    emails: all("email"),
    socials: all("x-socialprofile").map((profile) => profile.replace(/^x-apple:/, "")),
    notes: [...all("note"), ...all("adr").map((address) => address && `Address: ${address}`)],
  });
  return {
    kind: "client",
    place,
    client,
    remark: incomplete ? "One damaged detail is left out." : undefined,
  };
}

export async function readContacts(text: string): Promise<ParsedFile> {
  const entries = await mapInSlices(blocksIn(text, "VCARD"), (block, position) => {
    const place = `Card ${position + 1}`;
    return orLeftOut(place, () => readCard(block, place));
  });
  return withoutRepeats({ entries, remarks: [], questions: [] });
}
