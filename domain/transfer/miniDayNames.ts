import { sortedBy } from "@/utils/collections";

import { miniDaysOn } from "../miniDays/miniDays";
import type { MiniDay } from "../records";
import { firstStart } from "../shoots/shootList";
import type { Studio } from "../studio";
import type { Day } from "../time";

/** The status of a row that is a whole day with all its slots, and no shoot. */
export const MINI_DAY_STATUS = "Mini-session day";

/** What a date's mini-session days are called in a table. A second "Minis" is "Minis (2)". */
export function miniDayNames(studio: Studio, date: Day): Map<MiniDay, string> {
  const names = new Map<MiniDay, string>();
  for (const day of sortedBy(
    miniDaysOn(studio, date),
    (each) => firstStart(each) + each.location,
  )) {
    let name = day.title;
    for (let number = 2; [...names.values()].includes(name); number++)
      name = `${day.title} (${number})`;
    names.set(day, name);
  }
  return names;
}
