import { excerpt, fold } from "@/utils/text";

import { readMinutes } from "../inputRules";
import { durationInWords, MINUTES_IN_DAY } from "../time";
import type { GivenAnswers, ImportQuestion } from "./parsedFile";

const NUMBER = /^(\d+|\d*[.,]\d+)[\s-]*(h|hrs?|hours?|std|tim(?:me|mar)?)?\.?$/i;
/** `1.30` is how many write an hour and a half. */
const LIKE_A_CLOCK = /^(\d+)[.,](15|[1-4]0|45)$/;
/** The only numbers that are as likely to be a shoot's minutes as its hours. */
const EITHER_UNIT = [10, 15, 20];

type Unit = "hours" | "minutes";

/** Undefined for a cell that is no length of a day or less. */
export type DurationReader = (cell: string) => number | undefined;

function unitOfSize(number: number): Unit | undefined {
  if (!number || EITHER_UNIT.includes(number)) return undefined;
  return number > 24 ? "minutes" : "hours";
}

const numberIn = (text: string): number => Number(text.replace(",", "."));

function unitInHeading(heading: string): Unit | undefined {
  if (/min/.test(fold(heading))) return "minutes";
  return /hour|hrs?\b|\bh\b/.test(fold(heading)) ? "hours" : undefined;
}

/** The lengths, in minutes, that a cell can mean. */
function lengthsIn(cell: string, unitOf: (number: number) => Unit | undefined): number[] {
  const [, digits, saysHours] = NUMBER.exec(cell) ?? [];
  if (!digits)
    return [readMinutes(cell.replace(/^(\d+:\d\d):00$/, "$1").replace(/,| and /, " ")) ?? 0];
  const number = numberIn(digits);
  const unit = saysHours ? "hours" : unitOf(number);
  if (unit === "minutes") return [Math.round(number)];
  if (!unit) return [number, number * 60];
  const [, hours, minutes] = LIKE_A_CLOCK.exec(digits) ?? [];
  return [...(minutes ? [Number(hours) * 60 + Number(minutes)] : []), Math.round(number * 60)];
}

/** Not the bare number, since an object would sort such keys, and the likeliest must come first. */
const asAnswer = (minutes: number): string => `minutes:${minutes}`;

/** A bare number's unit is told by the heading, by its size, or by the rest of its column. */
export function settleDurations(
  heading: string,
  column: string[],
  answers: GivenAnswers,
): { minutesIn: DurationReader; asked: ImportQuestion[] } {
  const cells = [...new Set(column)];
  const stated = unitInHeading(heading);
  const [usual, other] = new Set(cells.flatMap((cell) => unitOfSize(numberIn(cell)) ?? []));
  const unitOf = (number: number): Unit | undefined =>
    stated ?? unitOfSize(number) ?? (other ? undefined : usual);

  const asked: ImportQuestion[] = [];
  const settled = new Map<string, number | undefined>();
  for (const cell of cells) {
    const lengths = lengthsIn(cell, unitOf).filter(
      (length) => length > 0 && length <= MINUTES_IN_DAY,
    );
    const id = `duration:${cell}`;
    settled.set(cell, lengths.find((length) => asAnswer(length) === answers[id]) ?? lengths[0]);
    if (lengths.length > 1)
      asked.push({
        id,
        question: `How long is “${excerpt(cell, 40)}”?`,
        answers: Object.fromEntries(
          lengths.map((length) => [asAnswer(length), durationInWords(length)]),
        ),
      });
  }
  return { minutesIn: (cell) => settled.get(cell), asked };
}
