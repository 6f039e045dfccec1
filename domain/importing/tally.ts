import { groupBy } from "@/utils/collections";
import { listed } from "@/utils/text";

import { countedKind, kindName } from "../describe";

/** `2 clients, 3 shoots and 1 payment`. Empty for none. */
export function tally(kinds: string[]): string {
  const names = new Map(Array.from(new Set(kinds), (kind) => [kind, kindName(kind)]));
  return listed(
    Array.from(groupBy(kinds, (kind) => names.get(kind)).values(), (group) =>
      countedKind(group.length, group[0] ?? ""),
    ),
  );
}
