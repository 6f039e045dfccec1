import { degreesInWords, isRough } from "../places/coordinates";
import type { Booking } from "../records";
import { normalizePhone } from "./phones";

// What a user typed is reduced or escaped, so that it can add nothing to a link.

/** Half an emoji, which a cut text can end in, would make the encoder throw. */
const escaped = (text: string): string => encodeURIComponent(text.replace(/\p{Cs}/gu, ""));

/** The first number in the field, without an extension or a "(0)" that is not dialled. */
export function dialled(phone = ""): string {
  const run =
    /[+(]*\d[\d\s()./\p{Pd}\p{Cf}−]*/u.exec(phone.replace(/(\d\s*)\(0\)/, "$1"))?.[0] ?? "";
  // A slash or bracket belongs to an area code, or else comes after the whole number.
  return normalizePhone(/^(?:\D*\d){7}[^/(]*/.exec(run)?.[0] ?? run);
}

export function dialLink(scheme: "tel" | "sms", phone: string | undefined): string | undefined {
  return dialled(phone ?? "") ? `${scheme}:${dialled(phone)}` : undefined;
}

export const mailLink = (email: string): string => `mailto:${escaped(email).replace("%40", "@")}`;

/** iPhones look for the text after an ampersand, and other phones after a question mark. */
export const filledTextLink = (phone: string, body: string): string =>
  `sms:${dialled(phone)}?&body=${escaped(body)}`;

export const filledMailLink = (email: string, subject: string, body: string): string =>
  `${mailLink(email)}?subject=${escaped(subject.replace(/\s+/g, " "))}&body=${escaped(body.replace(/\r?\n/g, "\r\n"))}`;

/** Only ever a web address, with or without its "https://". */
export function webLink(text: string): string | undefined {
  const [, scheme = "https://", rest] =
    /^(https?:\/\/)?((?:[\p{L}\d-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#]\S*)?)$/iu.exec(text.trim()) ?? [];
  return rest && scheme.toLowerCase() + rest;
}

/** A bare handle is taken to be Instagram's, where photographers' clients mostly are. */
export function socialLink(handle: string): string | undefined {
  const name = /^@?([\w.]+)$/.exec(handle)?.[1];
  return name && !/^www\.|^[^@].*\.com$/i.test(handle)
    ? `https://www.instagram.com/${name}`
    : webLink(handle);
}

export type Destination = Pick<Booking, "coordinates" | "location">;

export function directionsLink(
  { coordinates, location }: Destination,
  maps: "apple" | "android",
): string | undefined {
  const byName = location && (!coordinates || isRough(coordinates));
  const destination = escaped(byName ? location : degreesInWords(coordinates).replace(" ", ""));
  if (!destination) return undefined;
  return maps === "android"
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
