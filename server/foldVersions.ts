import { namesItsKind } from "@/domain/sync/kindless";
import { merge } from "@/domain/sync/merge";
import { groupBy } from "@/utils/collections";
import { sameJson } from "@/utils/json";

import { isTooLarge, type Serialised, serialised } from "./syncRequest";

export interface Sent extends Serialised {
  /** It came in several versions, and is not the last of them. */
  isFolded?: boolean;
}

/** Serialises only what had to be mixed. */
export function mergeSerialised(held: Serialised | undefined, arriving: Serialised): Serialised {
  const record = merge(held?.record, arriving.record);
  if (record === arriving.record) return arriving;
  return record === held?.record ? held : serialised(record);
}

/** Half with half. One by one, each version would cost as much as all those before it. */
function mergeAll(versions: Serialised[]): Serialised {
  if (versions.length === 1) return versions[0] as Serialised;
  const middle = Math.floor(versions.length / 2);
  const halves = [versions.slice(0, middle), versions.slice(middle)].map(mergeAll);
  return halves.find(isTooLarge) ?? halves.reduce(mergeSerialised);
}

/** Makes one of each record's versions. Those with no kind stay apart, as they edit what is stored. */
export function foldVersions(pushed: Serialised[]): Sent[] {
  const groups = groupBy(pushed, ({ record }) => `${namesItsKind(record)} ${record.id}`);
  return Array.from(groups.values(), (versions) => {
    const merged = mergeAll(versions);
    return sameJson(merged.record, versions.at(-1)?.record)
      ? merged
      : { ...merged, isFolded: true };
  });
}
