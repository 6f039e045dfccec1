import { groupBy, sortedBy } from "@/utils/collections";
import { withoutStrayMarks } from "@/utils/invisibleMarks";

import { readBirthday } from "../clients/birthdays";
import { type ClientForm, isRoughlyAnAddress } from "../clients/clientForm";
import { normalizePhone } from "../clients/phones";
import { lengthProblem, TEXT_LIMITS } from "../inputRules";
import { Unreadable } from "./parsedFile";

export interface PersonDetails {
  /** In order of preference. The first that is not empty is taken. */
  names: string[];
  company: string;
  /** Mobile numbers first. */
  phones: string[];
  emails: string[];
  socials: string[];
  /** As it is written. One that can't be read goes to the notes. */
  birthday?: string;
  /** Postal ones, with their line breaks. */
  addresses?: string[];
  taxNumber?: string;
  notes: string[];
}

export function within(limit: number, what: string, text: string): string {
  const problem = lengthProblem(text, limit);
  if (problem) throw new Unreadable(`The ${what} is too long. ${problem}`);
  return text;
}

export const joinNotes = (notes: string[]): string =>
  within(TEXT_LIMITS.notes, "note", notes.filter(Boolean).join("\n"));

function distinct(texts: string[], keyOf: (text: string) => string): string[] {
  const present = texts.map((text) => withoutStrayMarks(text).trim()).filter(Boolean);
  return Array.from(groupBy(present, keyOf).values(), ([first = ""]) => first);
}

/** A client has one phone, e-mail, address and handle. Any others go to the notes. */
export function clientFrom({ names, company, notes, ...details }: PersonDetails): ClientForm {
  const [phone = "", ...otherPhones] = distinct(details.phones, normalizePhone);
  const [social = "", ...otherSocials] = distinct(details.socials, String);
  const emails = distinct(details.emails, (email) => email.toLowerCase());
  const email = emails.find(isRoughlyAnAddress) ?? "";
  const addresses = distinct(details.addresses ?? [], String);
  const address = addresses.find((text) => !lengthProblem(text, TEXT_LIMITS.line)) ?? "";
  const birthday = readBirthday(details.birthday ?? "") ?? "";
  // Some address books show an address in place of a name that they have.
  const name = [...sortedBy(names, (text) => Number(emails.includes(text))), company, email, phone]
    .find((text) => text.trim())
    ?.replace(/\s+/g, " ")
    .trim();
  if (!name) throw new Unreadable("It has no name.");
  return {
    name: within(TEXT_LIMITS.name, "name", name),
    phone: within(TEXT_LIMITS.name, "phone number", phone),
    email: within(TEXT_LIMITS.line, "e-mail address", email),
    social: within(TEXT_LIMITS.line, "social handle", social),
    birthday,
    address,
    taxNumber: withoutStrayMarks(details.taxNumber ?? ""),
    notes: joinNotes([
      ...notes,
      details.birthday && !birthday ? `Birthday: ${details.birthday}` : "",
      company && company !== name ? `Company: ${company}` : "",
      ...addresses
        .filter((other) => other !== address)
        .map((other) => `Address: ${other.replace(/\n/g, ", ")}`),
      ...otherPhones.map((other) => `Other phone: ${other}`),
      ...emails.filter((other) => other !== email).map((other) => `Other e-mail: ${other}`),
      ...otherSocials.map((other) => `Other handle: ${other}`),
    ]),
  };
}
