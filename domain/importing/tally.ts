import { groupBy } from "@/utils/collections";
import { counted } from "@/utils/text";

import { kindName } from "../describe";

/** `2 clients, 3 shoots and 1 payment`. Empty for none. */
export function tally(kinds: string[]): string {
  const parts = Array.from(groupBy(kinds, kindName), ([name, group]) =>
    counted(group.length, name),
  );
  const last = parts.pop() ?? "";
  return parts.length > 0 ? `${parts.join(", ")} and ${last}` : last;
}
