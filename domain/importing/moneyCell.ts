import { moneyProblem, readShare, typedMoney } from "../inputRules";
import { type Hundredths, NO_MONEY } from "../money";
import type { Day } from "../time";
import { type DateOrder, holdsDate, readDate, splitMoment } from "./dates";
import type { FigureRounder } from "./figures";

const TICK = "(yes|[✓✔✅☑]\\uFE0F?|true|(fully )?paid|in full|received|settled|ja)";
const METHOD = "((by|in|via) )?(cash|card|bank|(bank )?transfer|bacs|che(que|ck)|paypal|venmo)";
const WORDS = {
  blank: /^(n\/?a)?$/i,
  none: /^(\W? ?[-–—] ?\W?|none|nil|free|no charge)$/i,
  no: /^(no?|nej|nein|false|[☐✗✘❌]\uFE0F?|not yet( paid)?|(un|not )paid( yet)?|pending|outstanding|(over|balance )?due)$/i,
  yes: new RegExp(`^(x|y|(${TICK}[ .,!(–-]*){1,3}(${METHOD}\\)?)?)$`, "i"),
  deposit: /^(deposit|retainer)( paid| received| only)?$/i,
  some: /^part(ial|ially|ly)?([ -]paid)?$/i,
};
type Word = keyof typeof WORDS;

/** "Due 1 May 2027" is not the day of a payment, so no word but a weekday or a month may stand by it. */
const ONLY_A_DAY =
  /^((paid|yes|on|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)\W+)*(\d+[\W年]+\d+[\W月]+\d+[.日]?|\d+[a-z]{0,2}\W*\p{L}+\W*\d+|\p{L}+\W*\d+[a-z]{0,2}\W+\d+)$/iu;

const isCross = (cell: string): boolean => /^x$/i.test(cell);

/** Where a table has other ticks, an x may well mean no. */
export const ticksWithCrosses = (cells: string[]): boolean =>
  cells.every((cell) => isCross(cell) || !WORDS.yes.test(cell));

export interface MoneyConventions {
  crossIsTick: boolean;
  currency: string;
  round: FigureRounder;
  dateOrder: DateOrder;
  today: Day;
}

export interface MoneyCell {
  says: Word | "amount" | "rough";
  /** 0 unless it says an amount. */
  amount: Hundredths;
  /** Many note the day of a payment in place of a tick. */
  day?: Day;
}

export const cellSaying = (says: MoneyCell["says"]): MoneyCell => ({ says, amount: NO_MONEY });

/** Undefined for a day still to come, which tells when the money is expected. */
export function paymentDay(cell: string, { dateOrder, today }: MoneyConventions): Day | undefined {
  const day = readDate(splitMoment(cell).date, dateOrder);
  return day && day <= today ? day : undefined;
}

/** A figure, a share of the price, a word or a day. */
export function readMoneyCell(
  typed: string,
  price: Hundredths,
  conventions: MoneyConventions,
): MoneyCell {
  const { currency, round } = conventions;
  if (isCross(typed) && !conventions.crossIsTick) return cellSaying("rough");
  const word = (Object.keys(WORDS) as Word[]).find((each) => WORDS[each].test(typed));
  if (word) return cellSaying(word);
  const cell = round(typed);
  const share = price > 0 ? readShare(cell, price) : null;
  if (share !== null || !moneyProblem(cell, currency))
    return { says: "amount", amount: share ?? typedMoney(cell, currency) };
  const isDay = holdsDate(cell) && ONLY_A_DAY.test(splitMoment(cell).date);
  const day = isDay ? paymentDay(cell, conventions) : undefined;
  return day ? { ...cellSaying("yes"), day } : cellSaying("rough");
}
