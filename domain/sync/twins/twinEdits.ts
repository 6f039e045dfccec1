import { fieldOf } from "@/utils/json";
import { mergeLines } from "@/utils/mergeLines";
import { unlessBlank } from "@/utils/text";

import { type Change, type Edit, Refusal, remove, update } from "../../edits";
import { handOver } from "../../kinds/heirs";
import { groupOf, isLongText } from "../../kinds/kinds";
import type { Studio } from "../../studio";
import {
  differencesOf,
  PAYMENTS,
  type Side,
  type Twin,
  type TwinDifference,
  type TwinPair,
} from "./differences";
import { importedPayments } from "./importedPayments";
import { TWIN_KINDS, twinPairsIn, waitingPairOf } from "./pairs";

/** Whose value the user wants, by what the difference is about. */
export type Picks = Readonly<Record<string, Side>>;

function othersValues({ kept, other }: TwinPair, about: string): [string, unknown][] {
  if (!isLongText(kept.kind, about))
    return groupOf(kept.kind, about).map((name) => [name, fieldOf(other, name)]);
  const textIn = (record: Twin): string => String(fieldOf(record, about) ?? "");
  return [[about, unlessBlank(mergeLines("", textIn(kept), textIn(other)))]];
}

const othersPayments = (studio: Studio, { kept, other }: TwinPair): Change[] => [
  ...importedPayments(studio, kept).map(remove),
  ...importedPayments(studio, other).map((payment) =>
    update(payment, { shootId: kept.id, imported: true }),
  ),
];

/** The other's copies of the payments stay with it, out of sight, and return if it does. */
function fold(
  studio: Studio,
  pair: TwinPair,
  differences: TwinDifference[],
  picks: Picks = {},
): Change[] {
  const { kept, other } = pair;
  const taken = differences.flatMap(({ about, likelier }) =>
    isLongText(kept.kind, about) || (picks[about] ?? likelier) === "other" ? about : [],
  );
  const values = taken.flatMap((about) => (about === PAYMENTS ? [] : othersValues(pair, about)));
  if (other.importKey && !kept.importKey) values.push(["importKey", other.importKey]);
  return [
    ...(values.length > 0 ? [update(kept, Object.fromEntries(values))] : []),
    ...(taken.includes(PAYMENTS) ? othersPayments(studio, pair) : []),
    ...handOver(studio, other, kept),
    update(other, { deleted: true, mergedInto: kept.id }),
  ];
}

/** A third copy has to be compared with what the first two come to, so it waits its turn. */
function oneAtATime(): (pair: TwinPair) => boolean {
  const busy = new Set<string>();
  return ({ kept, other }) =>
    !busy.has(kept.id) && !busy.has(other.id) && Boolean(busy.add(kept.id).add(other.id));
}

/**
 * The next step in making one of what was imported twice. Twins that differ in something the user
 * has to settle are marked instead. Empty once nothing is left to do.
 */
export function twinFolds(studio: Studio): Change[] {
  const pairs = twinPairsIn(studio);
  for (const kind of TWIN_KINDS) {
    const takesTurn = oneAtATime();
    const changes = pairs[kind].flatMap((pair) => {
      const differences = differencesOf(studio, pair);
      const isPlain = differences.every((each) => each.isPlain);
      if ((!isPlain && waitingPairOf(studio, pair.other)) || !takesTurn(pair)) return [];
      return isPlain
        ? fold(studio, pair, differences)
        : update(pair.other, { twinOf: pair.kept.id });
    });
    if (changes.length > 0) return changes;
  }
  return [];
}

/** `picks` are by the id of each pair's `other`. */
export function mergeTwins(pairs: TwinPair[], picks: Record<string, Picks> = {}): Edit {
  return (studio) => {
    const current = pairs.flatMap(({ other }) => {
      const record = studio[other.kind].get(other.id);
      return (record && waitingPairOf(studio, record)) ?? [];
    });
    if (current.length === 0) throw new Refusal("One of the two has just been deleted or merged.");
    return current
      .filter(oneAtATime())
      .flatMap((pair) => fold(studio, pair, differencesOf(studio, pair), picks[pair.other.id]));
  };
}

export const keepApart =
  ({ other }: TwinPair): Edit =>
  () => [update(other, { twinOf: undefined, keptApart: true })];
