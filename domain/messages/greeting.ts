import { object } from "yup";

import { listed, unlessBlank } from "@/utils/text";

import { type Edit, update } from "../edits";
import { optionalText, TEXT_LIMITS } from "../inputRules";
import type { Client } from "../records";

const TITLE = /^(mrs?|ms|mx|miss|dr|prof|rev|sir)\.? /i;
const INITIAL = /^(\p{Lu}\.)*\p{Lu}\.?$/u;
const SUFFIX = /,? (jr|sr|ph\.?d|md|esq)\.?$/i;
const SURNAME_FIRST = /^((van|von|de[lnr]?|d[aiu]|l[ae]|a[fl]) )*[^\s,]+, (?=[^\s,]+$)/i;
const BETWEEN_PEOPLE = /\s*[,&+/]\s*| (?:and|och|og|und|et) /i;
const GROUP_WORDS = new Set(
  `ab academy agency architects association bakery bank bar boutique brewery cafe café center centre
  church clinic club co college company consulting corp council creative dental design events family
  festival fitness foundation gallery gmbh group hospital hotel inc institute limited llc llp ltd
  magazine marketing media museum oy partners photography plc productions properties realty
  restaurant salon school services shop society solutions sons store studio studios team the theater
  theatre university`.split(/\s+/),
);

const isGroup = (name: string): boolean =>
  /\d/.test(name) ||
  name
    .toLowerCase()
    .split(/[\s.,]+/)
    .some((word) => GROUP_WORDS.has(word));

/** First names for people, and the whole name for a business, a family or anyone with a title. */
export function greetingFor(clientName: string): string {
  // What stands in brackets is the photographer's own remark.
  const name =
    clientName
      .replace(/\([^)]*\)/g, " ")
      .replace(/\s+/g, " ")
      .trim() || clientName;
  if (TITLE.test(name) || isGroup(name)) return name.replace(/^the /i, "");
  const people = name.replace(SUFFIX, "").replace(SURNAME_FIRST, "").split(BETWEEN_PEOPLE);
  const firstNames = people.map((person) => person.split(" ")[0] ?? "");
  return firstNames.some((first) => !first || INITIAL.test(first)) ? name : listed(firstNames);
}

export const greetingOf = ({ name, greeting }: Client): string => greeting || greetingFor(name);

export const greetingFormSchema = object({ greeting: optionalText(TEXT_LIMITS.name) });

/** Only a correction is stored, so that the usual greeting goes on following the name. */
export function changeGreeting(client: Client, typed: string): Edit {
  const greeting = typed.trim() === greetingFor(client.name) ? undefined : unlessBlank(typed);
  return () => [update(client, { greeting })];
}
