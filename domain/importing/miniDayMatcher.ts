import { groupBy, sortedBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";

import { MOST_SLOTS, slotProblems } from "../shoots/slots";
import type { Studio } from "../studio";
import { miniDayNames } from "../transfer/miniDayNames";
import type { Found, FoundMiniDay, FoundShoot } from "./reading";
import { miniDayLike } from "./shootRow";

/** A day that has no row of its own is made with the slots that were booked. */
function dayAround(shoots: FoundShoot[]): FoundMiniDay {
  const first = shoots[0] as FoundShoot;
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
  entries: Found[],
  studio: Studio,
  add: (day: FoundMiniDay) => string,
): Promise<Map<Found, string>> {
  const days = groupBy(
    entries.filter((entry) => entry.found === "shoot" || entry.found === "miniDay"),
    ({ date, miniDayName }) => (miniDayName ? date + miniDayName : undefined),
  );
  const idOfKnown = ({ date, miniDayName }: FoundShoot): string | undefined =>
    [...miniDayNames(studio, date)].find(([, name]) => name === miniDayName)?.[0].id;

  const ids = new Map<Found, string>();
  await mapInSlices([...days.values()], (rows) => {
    const shoots = rows.filter((row) => row.found === "shoot");
    const [added] = rows.filter((row) => row.found === "miniDay").map(add);
    const id = added ?? idOfKnown(shoots[0] as FoundShoot) ?? add(dayAround(shoots));
    for (const shoot of shoots) ids.set(shoot, id);
  });
  return ids;
}
