import { counted } from "@/utils/text";

import { type Birthday, type Day, dayMonthsAfter, daysBetween, isDay } from "../time";

const LONGEST_PREGNANCY_DAYS = 42 * 7;
/** The ages, in months, at which people stop counting in weeks, in months, and at all. */
const UNTIL = { weeks: 3, months: 24, years: 18 * 12 };

const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

function wholeMonthsBetween(from: Day, to: Day): number {
  const months = monthNumber(to) - monthNumber(from);
  return dayMonthsAfter(from, months) > to ? months - 1 : months;
}

const daysOrWeeks = (days: number): string =>
  days < 14 ? counted(days, "day") : counted(Math.floor(days / 7), "week");

/** `10 days old`, `turns 1`, `due in 5 weeks`. Nothing for an adult, or without a year of birth. */
export function ageInWords(birthday: Birthday | undefined, day: Day): string | undefined {
  if (!isDay(birthday)) return undefined;
  const days = daysBetween(birthday, day);
  if (days < -LONGEST_PREGNANCY_DAYS) return "not yet born";
  if (days < 0) return `due in ${daysOrWeeks(-days)}`;
  if (days === 0) return "newborn";
  const months = wholeMonthsBetween(birthday, day);
  const years = Math.floor(months / 12);
  if (months >= UNTIL.years) return undefined;
  if (dayMonthsAfter(birthday, years * 12) === day) return `turns ${years}`;
  if (months < UNTIL.weeks) return `${daysOrWeeks(days)} old`;
  return `${months < UNTIL.months ? counted(months, "month") : counted(years, "year")} old`;
}
