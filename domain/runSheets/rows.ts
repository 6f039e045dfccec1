import { sortedBy } from "@/utils/collections";
import { counted, dotted, fold } from "@/utils/text";

import { checklistsOf } from "../checklists/attachments";
import { type ItemContent, liveItems, progressInWords, progressOf } from "../checklists/items";
import type { Checklist, ChecklistItem, Shoot, ShootChecklist } from "../records";
import { endMinute, type Span, startMinute, wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import { clockAtMinute, type ClockTime, minuteOfDay, MINUTES_IN_DAY } from "../time";

const DAWN = 5 * 60;
/** In minutes: how far outside its shoot's hours a row can be and still count as near them. */
const LEAD_IN = 4 * 60;
const OVERRUN = 3 * 60;

/** A list with the shoot whose day and clock its times are on. */
export interface RunSheet {
  list: ShootChecklist;
  shoot: Shoot;
}

/** A row that has a time, with the rows that stay under it. */
export interface Moment<Item = ChecklistItem> {
  item: Item;
  /** From 00:00 on the shoot's day and clock, so the night after counts on from 1,440. */
  minute: number;
  under: Item[];
}

export const isRunSheet = ({ items }: Checklist): boolean =>
  items.some(({ time, deleted }) => time && !deleted);

export const runSheetsOf = (studio: Studio, shoot: Shoot): ShootChecklist[] =>
  checklistsOf(studio, shoot.id).filter(isRunSheet);

/** Where the 24 hours begin that a sheet covers: at dawn, unless its shoot is near that. */
export function firstMinuteOf(hours: Span): number {
  const start = startMinute(hours);
  const morning = Math.min(DAWN, start - LEAD_IN);
  return Math.min(start, Math.max(morning, endMinute(hours) + OVERRUN - MINUTES_IN_DAY));
}

/** It goes by the shoot's hours and not by the rows around it, so no merge changes a row's day. */
export function minuteOnSheet(time: ClockTime, hours: Span): number {
  const first = firstMinuteOf(hours);
  return first + minuteOfDay(clockAtMinute(minuteOfDay(time) - first));
}

function momentsIn<Item extends ItemContent>(items: Item[], shoot: Shoot): Moment<Item>[] {
  const hours = wholeSpan(shoot.slots);
  const moments: Moment<Item>[] = [];
  for (const item of items) {
    if (item.time) moments.push({ item, minute: minuteOnSheet(item.time, hours), under: [] });
    else moments.at(-1)?.under.push(item);
  }
  return sortedBy(moments, ({ minute }) => minute);
}

export const momentsOf = (list: ShootChecklist, shoot: Shoot): Moment[] =>
  momentsIn(liveItems(list), shoot);

/** Rows above the first time stay on top. Any other without a time follows the row before it. */
export function inTimeOrder<Item extends ItemContent>(items: Item[], shoot: Shoot): Item[] {
  const timed = momentsIn(items, shoot).flatMap(({ item, under }) => [item, ...under]);
  return [...items.slice(0, items.length - timed.length), ...timed];
}

export function placesInWords(items: ItemContent[]): string | undefined {
  const { size } = new Set(items.flatMap(({ place }) => (place ? fold(place) : [])));
  return size > 0 ? counted(size, "place") : undefined;
}

/** `2/14 done · 3 places`. */
export const listInBrief = (list: ShootChecklist): string =>
  dotted(progressInWords(progressOf([list])), placesInWords(liveItems(list)));
