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
  return texts.filter(
    (text, position) =>
      text && texts.findIndex((other) => other && keyOf(other) === keyOf(text)) === position,
  );
}

/** A client has one phone, address and handle. Any others go to the notes. */
export function clientFrom({ names, company, notes, ...details }: PersonDetails): ClientForm {
  const [phone = "", ...otherPhones] = distinct(details.phones, normalizePhone);
  const [social = "", ...otherSocials] = distinct(details.socials, String);
  const emails = distinct(details.emails, (address) => address.toLowerCase());
  const email = emails.find(isRoughlyAnAddress) ?? "";
  const name = [...names, company, email, phone]
    .find((text) => text.trim())
    ?.replace(/\s+/g, " ")
    .trim();
  if (!name) throw new Unreadable("It has no name.");
  return {
    name: within(TEXT_LIMITS.name, "name", name),
    phone: within(TEXT_LIMITS.name, "phone number", phone),
    email: within(TEXT_LIMITS.line, "e-mail address", email),
    social: within(TEXT_LIMITS.line, "social handle", social),
    notes: joinNotes([
      ...notes,
      company && company !== name ? `Company: ${company}` : "",
      ...otherPhones.map((other) => `Other phone: ${other}`),
      ...emails.filter((other) => other !== email).map((other) => `Other e-mail: ${other}`),
      ...otherSocials.map((other) => `Other handle: ${other}`),
    ]),
  };
}
