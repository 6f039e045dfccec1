import { groupBy } from "@/utils/collections";
import { listed } from "@/utils/text";

import { countedKind, kindName } from "../describe";

/** `2 clients, 3 shoots and 1 payment`. Empty for none. */
export const tally = (kinds: string[]): string =>
  listed(
    Array.from(groupBy(kinds, kindName).values(), (group) =>
      countedKind(group.length, group[0] ?? ""),
    ),
  );
