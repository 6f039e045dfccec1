import { groupBy } from "@/utils/collections";
import { counted, listed } from "@/utils/text";

import { kindName } from "../describe";

/** `2 clients, 3 shoots and 1 payment`. Empty for none. */
export const tally = (kinds: string[]): string =>
  listed(Array.from(groupBy(kinds, kindName), ([name, group]) => counted(group.length, name)));
