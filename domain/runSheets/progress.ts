import { fold } from "@/utils/text";

import { liveItems } from "../checklists/items";
import type { Destination } from "../clients/contactLinks";
import { clockOf } from "../places/clocks";
import type { ChecklistItem, Shoot, ShootChecklist } from "../records";
import { endMinute, wholeSpan } from "../shoots/slots";
import { isStillToDo } from "../shoots/status";
import type { Studio } from "../studio";
import type { Now } from "../time";
import { inTimeOrder, momentsOf, runSheetsOf } from "./rows";

/** A last row goes on until its shoot ends, within these bounds. */
const LAST_ROW_MINUTES = { least: 30, most: 180 };

/** Where a run sheet stands on its day. */
export interface SheetProgress {
  list: ShootChecklist;
  hasBegun: boolean;
  /** The row that began last, until it is ticked. */
  current?: ChecklistItem;
  next?: ChecklistItem;
  /** Where Directions lead. Unset for the shoot's own location. */
  place?: string;
  /** Whether a row that is still to come names it. */
  placeIsAhead?: boolean;
}

export const minuteAtShoot = (shoot: Shoot, now: Now): number =>
  clockOf(shoot.coordinates, shoot.date).minuteAt(now.instant);

/** "Lakeside Manor" is also the location "Lakeside Manor, Bath". */
const isLocationOf = ({ location }: Destination, place: string): boolean =>
  `${fold(location ?? "")},`.startsWith(`${fold(place)},`);

/** The shoot knows its own location best, since it may have a full address or coordinates. */
export const destinationAt = (shoot: Destination, place: string | undefined): Destination =>
  !place || isLocationOf(shoot, place) ? shoot : { location: place };

function nextPlace(
  shoot: Shoot,
  { list, current, next }: SheetProgress,
): Pick<SheetProgress, "place" | "placeIsAhead"> {
  const rows = inTimeOrder(liveItems(list), shoot);
  const from = current ? rows.indexOf(current) + 1 : next ? rows.indexOf(next) : rows.length;
  const ahead = rows.slice(from).find(({ place, done }) => place && !done);
  if (ahead) return { place: ahead.place, placeIsAhead: true };
  if (current?.place) return { place: current.place };
  // A timeline often names every place but the main one, which is then still to come.
  const named = rows.flatMap((row) => row.place || []);
  const namesAll = !shoot.location || named.some((place) => isLocationOf(shoot, place));
  return namesAll ? { place: named.at(-1) } : {};
}

/** Undefined before the shoot's day, and once nothing is left of the sheet. */
export function progressOn(
  list: ShootChecklist,
  shoot: Shoot,
  now: Now,
): SheetProgress | undefined {
  const moments = momentsOf(list, shoot);
  const [first, last] = [moments[0], moments.at(-1)];
  if (!first || !last || !isStillToDo(shoot)) return undefined;
  const present = minuteAtShoot(shoot, now);
  const { least, most } = LAST_ROW_MINUTES;
  const booked = endMinute(wholeSpan(shoot.slots)) - last.minute;
  const end = last.minute + Math.min(Math.max(booked, least), most);
  const isEarly = now.today < shoot.date && present < Math.min(first.minute, 0);
  if (isEarly || present >= end) return undefined;

  const began = moments.filter(({ minute }) => minute <= present).at(-1)?.minute;
  const open = moments.filter(({ item, minute }) => !item.done && minute >= (began ?? minute));
  const [soonest, following] = open;
  if (!soonest) return undefined;
  const [current, next] = soonest.minute === began ? [soonest, following] : [undefined, soonest];
  const progress = {
    list,
    hasBegun: began !== undefined,
    current: current?.item,
    next: next?.item,
  };
  return { ...progress, ...nextPlace(shoot, progress) };
}

/** Of several sheets, the first that has rows to come. */
export function progressOfShoot(studio: Studio, shoot: Shoot, now: Now): SheetProgress | undefined {
  const all = runSheetsOf(studio, shoot).flatMap((list) => progressOn(list, shoot, now) ?? []);
  return all.find(({ next }) => next) ?? all[0];
}
