import { groupBy } from "@/utils/collections";
import { fieldOf, sameJson } from "@/utils/json";
import { counted, dotted, spoken } from "@/utils/text";

import { kindName, type Surroundings, valueInWords } from "../../describe";
import { fieldsOf, groupOf, isLongText } from "../../kinds/kinds";
import { toHundredths } from "../../money";
import { differencesOf, PAYMENTS, type Side, type Twin, type TwinPair } from "./differences";
import { importedPayments } from "./importedPayments";

export interface TwinChoice extends Record<Side, string> {
  about: string;
  label: string;
  likelier: Side;
}

function paymentsInWords(record: Twin, { studio, formats }: Surroundings): string {
  return dotted(
    ...importedPayments(studio, record).map(({ amount, date, method, note }) =>
      spoken(`${formats.money(toHundredths(amount))} on ${formats.shortDay(date)}`, method, note),
    ),
  );
}

/** What the user can choose between. Notes are not among it, since those of both are kept. */
export function choicesFor(pair: TwinPair, around: Surroundings): TwinChoice[] {
  const { kind } = pair.kept;
  return differencesOf(around.studio, pair).flatMap(({ about, likelier, isPlain }) => {
    const fields = Object.entries(fieldsOf(kind)).filter(
      ([name, { label }]) =>
        label &&
        groupOf(kind, about).includes(name) &&
        !sameJson(fieldOf(pair.kept, name), fieldOf(pair.other, name)),
    );
    const wordsFor = (record: Twin): string =>
      (about === PAYMENTS
        ? paymentsInWords(record, around)
        : dotted(...fields.map((field) => valueInWords(record, field, around)))) || "None";
    const [kept, other] = [wordsFor(pair.kept), wordsFor(pair.other)];
    if (isPlain || isLongText(kind, about) || kept === other) return [];
    const label =
      about === PAYMENTS ? "Imported payments" : dotted(...fields.map(([, field]) => field.label));
    return { about, label, likelier, kept, other };
  });
}

/** `1 client and 2 shoots imported twice`. */
export function twinsInWords(pairs: TwinPair[]): string {
  const counts = Array.from(
    groupBy(pairs, ({ kept }) => kept.kind),
    ([kind, { length }]) => counted(length, kindName(kind)),
  );
  return `${counts.join(" and ")} imported twice`;
}
