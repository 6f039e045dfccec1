import { withoutInvisibleMarks } from "@/utils/invisibleMarks";
import { withPlainDigits } from "@/utils/text";

import type { Formats } from "../formats";
import { readDate } from "../importing/dates";
import { textRule } from "../inputRules";
import { type Birthday, inLeapYear, LEAP_YEAR } from "../time";

const LONGEST_BIRTHDAY = 40;
/** Address books write a missing year as "--", as 0000 or, Apple's, as 1604. */
const NO_YEAR = /^(?:--|0000-?|1604-?)(\d\d)-?(\d\d)$/;

/** Two where the day and the month could be either way round. */
function readingsOf(typed: string): Birthday[] {
  const text = withPlainDigits(withoutInvisibleMarks(typed)).trim();
  if (!text || text.length > LONGEST_BIRTHDAY) return [];
  const date = text.replace(/T\d.*/, "");
  const hasYear = /\d{4}/.test(date) && !NO_YEAR.test(date);
  // Any other number would be a year of no known century.
  const numbersDue = (/\p{L}/u.test(date) ? 1 : 2) + Number(/\d{4}/.test(date));
  if ((date.match(/\d+/g) ?? []).length > numbersDue || /^\d{5}$/.test(date)) return [];
  const whole = NO_YEAR.test(date)
    ? date.replace(NO_YEAR, `${LEAP_YEAR}-$1-$2`)
    : `${date}${hasYear ? "" : ` ${LEAP_YEAR}`}`;
  const days = new Set([readDate(whole, "dmy"), readDate(whole, "mdy")]);
  return [...days].flatMap((day) => (!day ? [] : hasYear ? day : `-${day.slice(4)}`));
}

/** Reads `20 December 1990`, `Dec 20`, `20/12` or what is stored. It never guesses at `3/4`. */
export function readBirthday(text: string): Birthday | undefined {
  const [birthday, rival] = readingsOf(text);
  return rival ? undefined : birthday;
}

export const birthdayRule = textRule((text) => {
  const { length } = readingsOf(text);
  if (length > 1) return "Write the month as a word, such as 4 March.";
  return Boolean(text) && length === 0 && "Enter a day such as 4 March, or 4 March 1990.";
});

/** `20 December 1990`, or `20 December`. Also what its field starts with. */
export function birthdayInWords(birthday: Birthday | undefined, formats: Formats): string {
  if (!birthday) return "";
  const day = inLeapYear(birthday);
  return day === birthday ? formats.dayWithYear(day) : formats.dayAndMonth(day);
}
