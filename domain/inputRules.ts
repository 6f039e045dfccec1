import { string, type StringSchema, type TestFunction } from "yup";

import { withoutInvisibleMarks } from "@/utils/invisibleMarks";
import { withCommas, withPlainDigits } from "@/utils/text";

import {
  type Hundredths,
  LARGEST_AMOUNT,
  NO_MONEY,
  readMoney,
  scaled,
  toHundredths,
} from "./money";
import { isDay, MINUTES_IN_DAY } from "./time";

/** In characters. The longest keeps a record far below the 1 MB that sync takes. */
export const TEXT_LIMITS = { name: 100, line: 300, paragraph: 2000, notes: 100_000 } as const;

type TextRule = StringSchema<string>;

/** A rule from a function that gives the sentence to show, or nothing when the text is fine. */
export function textRule(problemWith: (text: string) => string | false | undefined): TextRule {
  return string()
    .defined()
    .test((text, { createError }) => {
      const problem = problemWith(text.trim());
      // As a function, or yup would fill in anything of the user's that looks like ${this}.
      return problem ? createError({ message: () => problem }) : true;
    });
}

/** The same for a field whose problem depends on the rest of its form. */
export function formTest<Form>(
  problemWith: (form: Form) => string | false | undefined,
): TestFunction {
  return (_value, { parent, createError }) => {
    const problem = problemWith(parent);
    return problem ? createError({ message: () => problem }) : true;
  };
}

export function lengthProblem(text: string, limit: number): string | undefined {
  const length = text.length > limit ? [...text].length : text.length;
  if (length <= limit) return undefined;
  return `Use at most ${withCommas(limit)} characters. This has ${withCommas(length)}.`;
}

export const optionalText = (limit: number): TextRule =>
  textRule((text) => lengthProblem(text, limit));

export const requiredText = (limit: number, whenEmpty: string): TextRule =>
  textRule((text) => (text ? lengthProblem(text, limit) : whenEmpty));

export const dayRule = textRule((text) => !isDay(text) && "Choose a date.");

/** An empty field means no money. So does a bad one, which `moneyProblem` keeps from being saved. */
export function typedMoney(text: string, currency: string): Hundredths {
  return readMoney(text, currency) ?? NO_MONEY;
}

export function moneyProblem(text: string, currency: string): string | undefined {
  if (!text.trim()) return undefined;
  const value = readMoney(text, currency);
  if (value === null) {
    return /^[^\d−-]*[-−]\D*\d/.test(text)
      ? "An amount can't be negative."
      : "Enter an amount in digits, with at most two decimals.";
  }
  if (value <= toHundredths(LARGEST_AMOUNT)) return undefined;
  return `An amount can be at most ${withCommas(LARGEST_AMOUNT)}.`;
}

export const moneyRule = (currency: string): TextRule =>
  textRule((text) => moneyProblem(text, currency));

export const positiveMoneyRule = (currency: string): TextRule =>
  textRule(
    (text) =>
      moneyProblem(text, currency) ?? (!typedMoney(text, currency) && "Enter an amount above 0."),
  );

const PERCENTAGE = /^%?\s*(\d+(?:[.,]\d{0,4})?|[.,]\d{1,4})\s*%?$/;

/** Reads `25`, `8.875` or `12,5 %`, from 0 to 100. */
export function readPercent(text: string): number | null {
  const digits = PERCENTAGE.exec(withPlainDigits(withoutInvisibleMarks(text)).trim())?.[1];
  const percent = Number(digits?.replace(",", "."));
  return percent <= 100 ? percent : null;
}

/** What `25%` comes to. Null for text that does not end in the sign. */
export function readShare(text: string, whole: Hundredths): Hundredths | null {
  const percent = /%\D*$/.test(text) ? readPercent(text) : null;
  return percent === null ? null : scaled(whole, percent, 100);
}

const HOURS_AND_MINUTES =
  /^(?:(\d+)\s*(?::|h(?:ours?|rs?)?))?\s*(?:(\d+)\s*(?:m(?:in(?:ute)?s?)?\.?)?)?$/i;

/** Reads `45`, `45 min`, `1 h 30` or `1:30`. An empty field is 0. */
export function readMinutes(text: string): number | null {
  const match = HOURS_AND_MINUTES.exec(text.trim());
  return match && Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0);
}

export function minutesProblem(text: string): string | undefined {
  const minutes = readMinutes(text);
  if (minutes === null) return "Enter whole minutes, 0 or more.";
  if (minutes <= MINUTES_IN_DAY) return undefined;
  return `Use at most ${withCommas(MINUTES_IN_DAY)} minutes, which is a whole day.`;
}

export const minutesRule = textRule(minutesProblem);

const LONGEST_DELAY = 6 * 60;

export const delayRule = textRule((text) => {
  const minutes = readMinutes(text);
  return (
    (!minutes || minutes > LONGEST_DELAY) && `Enter whole minutes, from 1 to ${LONGEST_DELAY}.`
  );
});
