import { sortedBy } from "@/utils/collections";

import { miniDaysOn } from "../miniDays/miniDays";
import type { MiniDay } from "../records";
import { firstStart } from "../shoots/shootList";
import type { Studio } from "../studio";
import { type Day, isDay } from "../time";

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

const MOVED = /^(.*) \(moved to (\d{4}-\d\d-\d\d)\)$/;

/** For a row of this date. A family that the day has left behind says where the day went. */
export function writeMiniDayCell(studio: Studio, day: MiniDay, date: Day): string | undefined {
  const name = miniDayNames(studio, day.date).get(day);
  return date === day.date ? name : `${name} (moved to ${day.date})`;
}

export function readMiniDayCell(cell: string, date: Day): { name: string; date: Day } {
  const [, name, movedTo] = MOVED.exec(cell) ?? [];
  return name && isDay(movedTo) ? { name, date: movedTo } : { name: cell, date };
}
