import { sortedBy } from "@/utils/collections";

import { type ItemContent, liveItems } from "../checklists/items";
import type { Formats } from "../formats";
import { goldenHoursOf, type Light, lightAt, placeOf } from "../places/light";
import type { ChecklistItem, Shoot, ShootChecklist } from "../records";
import { settingsOf } from "../settings";
import { endMinute, startMinute, wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import { clockAtMinute } from "../time";
import { momentsOf } from "./rows";

/** In minutes. Light that is further from the day's work is left out. */
const WITHIN_REACH = 90;

export interface SunRow extends ItemContent {
  ofSun: true;
}

export type SheetEntry = ChecklistItem | SunRow;

function eventsOf(light: Light, formats: Formats): { minute?: number; text: string }[] {
  const { from: sunrise, to: sunset } = light.sunUp ?? {};
  const golden = light.sunHigh ? goldenHoursOf(light) : [];
  return [
    { minute: sunrise, text: "Sunrise" },
    ...golden.map(({ from, to }) => ({
      minute: from,
      text:
        to === undefined ? "Golden hour" : `Golden hour, until ${formats.time(clockAtMinute(to))}`,
    })),
    { minute: sunset, text: "Sunset" },
  ];
}

/** The sheet as it is shown and shared: its rows in order, with the sun's among them. */
export function entriesOf(
  studio: Studio,
  list: ShootChecklist,
  shoot: Shoot,
  formats: Formats,
): SheetEntry[] {
  const moments = momentsOf(list, shoot);
  const hours = wholeSpan(shoot.slots);
  const worked = [startMinute(hours), endMinute(hours), ...moments.map(({ minute }) => minute)];
  const [from, to] = [Math.min(...worked) - WITHIN_REACH, Math.max(...worked) + WITHIN_REACH];
  const place = placeOf([shoot], settingsOf(studio).home, shoot.date);
  const light = place && lightAt(place, shoot.date);
  const ofSun = (light ? eventsOf(light, formats) : []).flatMap(({ minute, text }) => {
    if (minute === undefined || minute < from || minute > to) return [];
    const item: SunRow = { ofSun: true, time: clockAtMinute(minute), text };
    return { minute, item, under: [] };
  });

  const items = liveItems(list);
  const firstTimed = items.findIndex(({ time }) => time);
  return [
    ...(firstTimed < 0 ? items : items.slice(0, firstTimed)),
    ...sortedBy([...moments, ...ofSun], ({ minute }) => minute).flatMap(({ item, under }) => [
      item,
      ...under,
    ]),
  ];
}
