import { groupBy, sortedBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";

import { MOST_SLOTS, slotProblems } from "../shoots/slots";
import type { Studio } from "../studio";
import { miniDayNames } from "../transfer/miniDayNames";
import type { ParsedEntry, ParsedMiniDay, ParsedShoot } from "./parsedFile";
import { miniDayLike } from "./shootRow";

/** A day that has no row of its own is made with the slots that were booked. */
function dayAround(shoots: ParsedShoot[]): ParsedMiniDay {
  const first = shoots[0] as ParsedShoot;
  const spans = sortedBy(
    shoots.flatMap(({ slots }) => slots),
    ({ start }) => start,
  ).slice(0, MOST_SLOTS);
  const problems = slotProblems(spans);
  return {
    ...miniDayLike(first, first.miniDayName ?? ""),
    slots: spans.filter((_, at) => !problems[at]).map((span) => ({ ...span, label: undefined })),
  };
}

/** The id of each entry's mini-session day. `add` is called once for each that is not here yet. */
export async function matchMiniDays(
  entries: ParsedEntry[],
  studio: Studio,
  add: (day: ParsedMiniDay) => string,
): Promise<Map<ParsedEntry, string>> {
  const days = groupBy(
    entries.filter((entry) => entry.kind === "shoot" || entry.kind === "miniDay"),
    ({ date, miniDayName }) => (miniDayName ? date + miniDayName : undefined),
  );
  const idOfKnown = ({ date, miniDayName }: ParsedShoot): string | undefined =>
    [...miniDayNames(studio, date)].find(([, name]) => name === miniDayName)?.[0].id;

  const ids = new Map<ParsedEntry, string>();
  await mapInSlices([...days.values()], (rows) => {
    const shoots = rows.filter((row) => row.kind === "shoot");
    const [added] = rows.filter((row) => row.kind === "miniDay").map(add);
    const id = added ?? idOfKnown(shoots[0] as ParsedShoot) ?? add(dayAround(shoots));
    for (const shoot of shoots) ids.set(shoot, id);
  });
  return ids;
}
