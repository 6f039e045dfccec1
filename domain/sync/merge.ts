import { canonicalJson, fieldOf, sameJson } from "@/utils/json";
import { isText } from "@/utils/shape";

import { isChecklist, type StampedItem, stampedItems, withItems } from "../checklists/items";
import { firmerOf } from "../invoices/permanence";
import type { Checklist, Envelope, Version } from "../records";
import { isDamaged } from "../recordShapes";
import { isTombstone } from "./deletes";
import {
  compareStamps,
  fieldNames,
  historyOf,
  joined,
  knowsOf,
  stampsIn,
  timeOf,
  withHistory,
} from "./history";

/** The one that wins as a whole comes first, and `held` if they are equal. */
function ranked<V extends Version>(held: V, arriving: V): [V, V] {
  const lead =
    timeOf(arriving) - timeOf(held) ||
    Number(arriving.deleted) - Number(held.deleted) ||
    Number(isTombstone(arriving)) - Number(isTombstone(held)) ||
    Number(canonicalJson(arriving) > canonicalJson(held));
  return lead > 0 ? [arriving, held] : [held, arriving];
}

/** Tells whose value a field gets. */
function chooser<V extends Version>(onTie: V, other: V): (name: string) => V {
  const [ours, theirs] = [stampsIn(historyOf(onTie)), stampsIn(historyOf(other))];
  return (name) => (compareStamps(theirs(name), ours(name)) > 0 ? other : onTie);
}

/**
 * The winner with these values. If that is anything but the winner itself, it is a millisecond
 * newer, so that an app or a server that compares whole records takes it too.
 */
function mixed<V extends Version>(winner: V, loser: V, valueOf: (name: string) => unknown): V {
  const values = fieldNames(winner, loser).map((name) => [name, valueOf(name)] as const);
  const gains = values.filter(([name, value]) => !sameJson(value, fieldOf(winner, name)));
  const [ours, theirs] = [historyOf(winner), historyOf(loser)];
  const learns =
    ours.fields.size > 0 && (theirs.rest > ours.rest || !theirs.seen.every(knowsOf(ours)));
  if (gains.length === 0 && !learns) return winner;
  const entries = Object.entries({ ...winner, ...Object.fromEntries(gains) });
  const content: object = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
  return withHistory(content as V, joined(ours, theirs), timeOf(winner) + 1);
}

function mergeItem(held: StampedItem | undefined, arriving: StampedItem): StampedItem {
  if (!held || sameJson(held, arriving)) return arriving;
  const [winner, loser] = ranked(held, arriving);
  const sourceOf = chooser(winner, loser);
  return mixed(winner, loser, (name) => fieldOf(sourceOf(name), name));
}

/** Items merge by id, in the order of the list that was last arranged. */
function mergeItems(winner: Checklist, loser: Checklist, arranged: Envelope): Checklist["items"] {
  const items = new Map<string, StampedItem>();
  for (const list of arranged === winner ? [winner, loser] : [loser, winner]) {
    for (const item of stampedItems(list)) items.set(item.id, mergeItem(items.get(item.id), item));
  }
  const merged = [...items.values()];
  return (sameJson(merged, stampedItems(winner)) ? winner : withItems(winner, merged)).items;
}

/** An invoice still follows a shoot that was merged meanwhile. */
function asIssued(issued: Envelope, winner: Envelope, loser: Envelope): Envelope {
  const shootId = fieldOf(chooser(winner, loser)("shootId"), "shootId");
  return mixed(winner, loser, (name) =>
    name === "shootId" && isText(shootId) ? shootId : fieldOf(issued, name),
  );
}

/**
 * What two versions of a record come to, the same on every device and on the server: each field has
 * its newer value. It gives back one of the two objects themselves unless they had to be mixed.
 */
export function merge(held: Envelope | undefined, arriving: Envelope): Envelope {
  if (!held) return arriving;
  if (sameJson(held, arriving)) return held;
  const [winner, loser] = ranked(held, arriving);
  const issued = firmerOf(winner, loser);
  if (issued) return asIssued(issued, winner, loser);
  if (isTombstone(winner) || isTombstone(loser) || winner.kind !== loser.kind) return winner;
  const sourceOf =
    isDamaged(winner) && !isDamaged(loser) ? chooser(loser, winner) : chooser(winner, loser);
  return mixed(winner, loser, (name) =>
    name === "items" && isChecklist(winner) && isChecklist(loser)
      ? mergeItems(winner, loser, sourceOf(name))
      : fieldOf(sourceOf(name), name),
  );
}
