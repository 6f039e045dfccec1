import { grouping } from "@/utils/indexes";
import { withoutInvisibleMarks } from "@/utils/invisibleMarks";

import type { Client } from "../records";
import type { Studio } from "../studio";

/** Fewer shared digits than this are a coincidence. */
const SHORTEST_NATIONAL_NUMBER = 7;
const LONGEST_COUNTRY_CODE = 3;
const TELLING_DIGITS = 8;
const PHONE_LIKE = /^[\d\s+().\-/]+$/;

/** Digits, and a "+" that comes before them. */
export function normalizePhone(phone: string): string {
  const digits = phone.replace(/\D/g, "");
  return digits && /^\D*\+/.test(phone) ? `+${digits}` : digits;
}

/** The digits without what only says how to dial: "+", "00", "011" and a trunk "0". */
function significantDigits(phone: string): string {
  return phone
    .replace("(0)", "")
    .replace(/\D/g, "")
    .replace(/^(011(?=\d{10})|0+)/, "");
}

/** What all forms of one number have in common. */
export const phoneKey = (phone = ""): string => significantDigits(phone).slice(-TELLING_DIGITS);

/** Finds `+46 70 111` from `070-111`, and the other way round once the number is whole. */
export function phoneSearch(query: string, fewestDigits = 1): (phone?: string) => boolean {
  const digits = PHONE_LIKE.test(withoutInvisibleMarks(query)) ? query.replace(/\D/g, "") : "";
  const typed = significantDigits(query);
  return (phone) => {
    if (!phone || digits.length < fewestDigits) return false;
    if (phone.replace(/\D/g, "").includes(digits)) return true;
    const own = significantDigits(phone);
    if (typed.length >= 2 && own.includes(typed)) return true;
    return own.length >= SHORTEST_NATIONAL_NUMBER && typed.endsWith(own);
  };
}

const ending = (phone: string): string => phone.replace(/\D/g, "").slice(-SHORTEST_NATIONAL_NUMBER);

const withEnding = grouping<Client>(({ phone }) => (phone && ending(phone)) || undefined);

function differOnlyByCountryCode(a: string, b: string): boolean {
  const [first, second] = [significantDigits(a), significantDigits(b)];
  const [short, long] = first.length <= second.length ? [first, second] : [second, first];
  return (
    short.length >= SHORTEST_NATIONAL_NUMBER &&
    long.length - short.length <= LONGEST_COUNTRY_CODE &&
    long.endsWith(short)
  );
}

/** The warning for a number that another client has, or seems to have. It never blocks a save. */
export function phoneWarning(
  studio: Studio,
  phone: string,
  ownId: string,
): { sentence: string; other: Client } | undefined {
  const others = withEnding(studio.client, ending(phone)).filter(({ id }) => id !== ownId);
  const same = others.find((other) => normalizePhone(other.phone ?? "") === normalizePhone(phone));
  if (same) return { sentence: `Another client uses this number: ${same.name}`, other: same };
  const similar = others.find((other) => differOnlyByCountryCode(other.phone ?? "", phone));
  return (
    similar && { sentence: `This may be the same number as ${similar.name}'s`, other: similar }
  );
}
