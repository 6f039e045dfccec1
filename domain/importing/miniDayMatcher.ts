import { groupBy, sortedBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";

import type { Shoot } from "../records";
import { MOST_SLOTS, slotProblems } from "../shoots/slots";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { miniDayNames, readMiniDayCell } from "../transfer/miniDayNames";
import type { ParsedEntry, ParsedMiniDay, ParsedShoot } from "./parsedFile";
import { miniDayLike } from "./shootRow";

type Link = Pick<Shoot, "miniDayId" | "miniDate">;

const dayNamedBy = (entry: ParsedShoot | ParsedMiniDay): { name: string; date: Day } =>
  readMiniDayCell(entry.miniDayName ?? "", entry.date);

/** A day that has no row of its own is made with the slots that were booked. */
function dayAround(shoots: ParsedShoot[]): ParsedMiniDay {
  const first = shoots[0] as ParsedShoot;
  const spans = sortedBy(
    shoots.flatMap(({ slots }) => slots),
    ({ start }) => start,
  ).slice(0, MOST_SLOTS);
  const problems = slotProblems(spans);
  const { name, date } = dayNamedBy(first);
  return {
    ...miniDayLike({ ...first, date, miniDayName: name }, name),
    slots: spans.filter((_, at) => !problems[at]).map((span) => ({ ...span, label: undefined })),
  };
}

/** Each entry's link to its mini-session day. `add` is called once for each that is not here yet. */
export async function matchMiniDays(
  entries: ParsedEntry[],
  studio: Studio,
  add: (day: ParsedMiniDay) => string,
): Promise<Map<ParsedEntry, Link>> {
  const days = groupBy(
    entries.filter((entry) => entry.kind === "shoot" || entry.kind === "miniDay"),
    (entry) => (entry.miniDayName ? JSON.stringify(dayNamedBy(entry)) : undefined),
  );
  function idOfKnown(shoot: ParsedShoot): string | undefined {
    const { name, date } = dayNamedBy(shoot);
    return [...miniDayNames(studio, date)].find(([, known]) => known === name)?.[0].id;
  }

  const links = new Map<ParsedEntry, Link>();
  await mapInSlices([...days.values()], (rows) => {
    const shoots = rows.filter((row) => row.kind === "shoot");
    const [added] = rows.filter((row) => row.kind === "miniDay").map(add);
    const id = added ?? idOfKnown(shoots[0] as ParsedShoot) ?? add(dayAround(shoots));
    for (const shoot of shoots) {
      const stayed = shoot.date !== dayNamedBy(shoot).date;
      links.set(shoot, { miniDayId: id, ...(stayed && { miniDate: shoot.date }) });
    }
  });
  return links;
}
