import type { StringSchema } from "yup";

import { groupBy, oncePer, sortedBy } from "@/utils/collections";
import { derivedId } from "@/utils/derivedId";
import { withoutInvisibleMarks } from "@/utils/invisibleMarks";
import { fieldOf } from "@/utils/json";
import { counted, sortKey, withPlainDigits } from "@/utils/text";

import { Refusal } from "../edits";
import { lengthProblem, textRule } from "../inputRules";
import type { Invoice, Numbering } from "../records";
import { derivedFrom, type Studio } from "../studio";
import { fullNumber } from "./invoices";

export const FIRST_NUMBER = "INV-0001";

const LONGEST_NUMBER = 24;
/** As many as `sortKey` puts in order. */
const MOST_DIGITS = 12;
const LAST_DIGITS = /\d+(?=\D*$)/;

/** No vowels, so that a mark spells nothing, and nothing to mistake for 0 or 1. */
const MARK_SIGNS = "BCDFGHJKMNPQRSTVWXZ23456789";

/** The number as it is printed. It is never blank, and gives nothing away until it is final. */
export const shownNumber = (numbering: Numbering): string =>
  numbering.pending ? "Number to come" : fullNumber(numbering);

/** New for each invoice: a device's own mark would come twice once a backup of it was restored. */
export function markFrom(id: string): string {
  const drawn = parseInt(derivedId(id).slice(-12), 16);
  const { length } = MARK_SIGNS;
  return [0, 1, 2, 3]
    .map((place) => MARK_SIGNS[Math.floor(drawn / length ** place) % length])
    .join("");
}

/** Its last digits count up, and keep their width. */
export const numberAfter = (number: string): string =>
  number.replace(LAST_DIGITS, (digits) =>
    String(BigInt(digits) + BigInt(1)).padStart(digits.length, "0"),
  );

/** A damaged invoice was given out too. */
const holdersOfNumbers = oncePer((studio: Studio) =>
  groupBy(
    [...studio.invoice.rows(), ...studio.damaged.rows().filter(({ kind }) => kind === "invoice")],
    (invoice) => String(fieldOf(invoice, "number")).toUpperCase(),
  ),
);

/** How many invoices and credit notes have it, with a mark or without. */
export const timesUsed = (studio: Studio, number: string): number =>
  holdersOfNumbers(studio).get(number.toUpperCase())?.length ?? 0;

/** Sorts as the numbers run. No clock has a say in it. */
export const placeInSeries = oncePer(({ series = 0, number, mark = "" }: Numbering) =>
  sortKey(`${series} ${number} ${mark}`),
);

/** The highest number of the newest series. */
export const lastNumbered = derivedFrom(["invoice"], ({ invoice }) =>
  invoice
    .rows()
    .reduce<Numbering | undefined>(
      (last, each) => (last && placeInSeries(last) >= placeInSeries(each) ? last : each),
      undefined,
    ),
);

export const typedNumber = (text: string): string =>
  withPlainDigits(withoutInvisibleMarks(text)).trim().replace(/\s+/g, " ");

/** Nothing is wrong with an empty field, which lets the numbers run on. */
export function firstNumberProblem(studio: Studio, text: string): string | undefined {
  const number = typedNumber(text);
  if (!number) return undefined;
  const digits = LAST_DIGITS.exec(number)?.[0];
  if (!digits) return "Include digits to count on from, as in INV-0042.";
  if (digits.length >= MOST_DIGITS) return `Use fewer than ${MOST_DIGITS} digits in a row.`;
  if (timesUsed(studio, number) > 0) return `${number} has been used. Choose another number.`;
  return lengthProblem(number, LONGEST_NUMBER);
}

export const firstNumberRule = (studio: Studio): StringSchema<string> =>
  textRule((text) => firstNumberProblem(studio, text));

/** The number after the last one, or the one typed as the `first` of a new series. */
export function nextNumbering(studio: Studio, first = ""): Numbering {
  const problem = firstNumberProblem(studio, first);
  if (problem) throw new Refusal(problem);
  const last = lastNumbered(studio);
  if (typedNumber(first)) return { number: typedNumber(first), series: (last?.series ?? 0) + 1 };
  let number = last && LAST_DIGITS.test(last.number) ? last.number : FIRST_NUMBER;
  while (timesUsed(studio, number) > 0) number = numberAfter(number);
  return last?.series ? { number, series: last.series } : { number };
}

/** Those that show the same number as another, as after two studios were merged. */
export const repeatedInvoices = derivedFrom(["invoice"], ({ invoice }): ReadonlySet<Invoice> => {
  const alike = groupBy(invoice.rows(), (each) =>
    each.pending ? undefined : shownNumber(each).toUpperCase(),
  );
  return new Set([...alike.values()].filter(({ length }) => length > 1).flat());
});

export const isRepeated = (studio: Studio, invoice: Invoice): boolean =>
  repeatedInvoices(studio).has(invoice);

export function repeatsInWords(studio: Studio): string | undefined {
  const numbers = new Set(Array.from(repeatedInvoices(studio), shownNumber));
  const [first, ...others] = sortedBy(numbers, sortKey);
  if (!first) return undefined;
  const subject =
    others.length > 0
      ? `${first} and ${counted(others.length, "other number")} were`
      : `${first} was`;
  return `${subject} given out more than once, as happens when two studios are merged. Tell your accountant, or credit one invoice and issue it again.`;
}
