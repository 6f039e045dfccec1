import { withoutInvisibleMarks } from "@/utils/invisibleMarks";
import { withPlainDigits } from "@/utils/text";

/** Money as records hold it: a decimal with at most two places. Never do sums on it. */
export type Amount = number;

/** Money as it is counted. The brand keeps an `Amount` from being mistaken for it. */
export type Hundredths = number & { readonly unit: "hundredths" };

export const NO_MONEY = 0 as Hundredths;
export const LARGEST_AMOUNT: Amount = 10_000_000;

export const toHundredths = (amount: Amount): Hundredths => Math.round(amount * 100) as Hundredths;
export const toAmount = (value: Hundredths): Amount => value / 100;

export const plus = (a: Hundredths, b: Hundredths): Hundredths => (a + b) as Hundredths;
export const minus = (a: Hundredths, b: Hundredths): Hundredths => (a - b) as Hundredths;
export const negated = (value: Hundredths): Hundredths => minus(NO_MONEY, value);
export const lesser = (a: Hundredths, b: Hundredths): Hundredths => (a < b ? a : b);

/** By how much `a` exceeds `b`, or nothing. */
export const excess = (a: Hundredths, b: Hundredths): Hundredths =>
  a > b ? minus(a, b) : NO_MONEY;

export function total<Item>(items: Iterable<Item>, of: (item: Item) => Hundredths): Hundredths {
  let sum = NO_MONEY;
  for (const item of items) sum = plus(sum, of(item));
  return sum;
}

/** The items as far as `most` reaches: the last ones shrink, and those with nothing left go. */
export function upTo<Item extends { amount: Hundredths }>(
  most: Hundredths,
  items: readonly Item[],
): Item[] {
  let left = most;
  return items.flatMap((item) => {
    const amount = lesser(item.amount, left);
    left = minus(left, amount);
    return amount > 0 ? { ...item, amount } : [];
  });
}

/** Quantities and rates count to four decimals. */
const exactly = (factor: number): bigint => BigInt(Math.round(factor * 10_000));

/** `value × times ÷ per`, with no error of floating point. Halves round away from zero. */
export function scaled(value: Hundredths, times: number, per = 1): Hundredths {
  const [product, divisor] = [BigInt(Math.abs(value)) * exactly(times), exactly(per)];
  const size = Number((2n * product + divisor) / (2n * divisor)) as Hundredths;
  return value < 0 ? negated(size) : size;
}

/** Equal shares that come to the whole. The first ones take the odd hundredths. */
export function sharesOf(value: Hundredths, count: number): Hundredths[] {
  const [even, odd] = [Math.floor(value / count), value % count];
  return Array.from({ length: count }, (_, place) => (even + (place < odd ? 1 : 0)) as Hundredths);
}

// Letters count as a currency only when known to be one, or `12abc` and `5k` would pass.
const CURRENCY_WORDS = new Set(
  (
    "kr zł kč ft lei fr rs rp rm r лв руб грн 円 元 usd eur gbp sek nok dkk isk chf cad aud nzd " +
    "jpy cny inr pln czk huf ron zar brl mxn sgd hkd aed"
  ).split(" "),
);
const CURRENCY_SIGN = /^[a-z]{0,3}\p{Sc}$/u;
/** In characters. On a far longer text, the patterns below would be slow. */
const LONGEST_SPELLING = 100;
const AROUND_DIGITS =
  /^((?:[^\d.,]+\.(?<=\p{L}\.)\s*)|[^\d.,]*)([\d.,](?:[\d.,'’\s]*[\d.,])?)(\D*)$/u;
const WITH_DECIMALS = /^(.*?)(?:([.,])(\d{0,2}))?$/s;
/** Threes, or India's twos before the last three, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function isCurrency(text: string, ownSymbol: string): boolean {
  const bare = (symbol: string): string => symbol.trim().toLowerCase().replace(/\.$/, "");
  const word = bare(text);
  return !word || word === bare(ownSymbol) || CURRENCY_WORDS.has(word) || CURRENCY_SIGN.test(word);
}

/**
 * Reads an amount in any country's spelling, or gives null. No amount has three decimals, so a
 * mark before three digits groups thousands, and the locale is never needed.
 */
export function readMoney(typed: string, ownSymbol = ""): Hundredths | null {
  const text = withPlainDigits(withoutInvisibleMarks(typed))
    .trim()
    .replace(/\s/g, " ")
    .replace(/[.,:][-–]$/, "");
  if (text.length > LONGEST_SPELLING) return null;
  const [, before = "", digits = "", after = ""] = AROUND_DIGITS.exec(text) ?? [];
  if (!/\d/.test(digits) || !isCurrency(before, ownSymbol) || !isCurrency(after, ownSymbol)) {
    return null;
  }
  const [, whole = "", decimalMark, decimals = ""] = WITH_DECIMALS.exec(digits) ?? [];
  if (/\D/.test(whole)) {
    const separator = GROUPED.exec(whole)?.[1];
    if (!separator || separator === decimalMark) return null;
  }
  return Number(whole.replace(/\D/g, "") + decimals.padEnd(2, "0")) as Hundredths;
}
