import { ordering } from "@/utils/indexes";
import { capitalised, dotted } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import { shownStatusOf } from "../enquiries/postponed";
import type { Formats } from "../formats";
import { pointingBy } from "../kinds/pointers";
import type { Shoot } from "../records";
import type { Studio } from "../studio";
import { type ClockTime, type Day, daysAfter, type Now } from "../time";
import { isStillRunning } from "./running";
import { shootsMatching } from "./shootSearch";
import { isActive } from "./status";

export type ShootFilter = "upcoming" | "past" | "all";

/** Both ends are included, and a missing one is open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

const UPCOMING_ON_TODAY = 5;

export function firstStart({ slots }: { slots: readonly { start: ClockTime }[] }): ClockTime {
  return slots.reduce((first, { start }) => (start < first ? start : first), "23:59");
}

export const startKey = (shoot: Shoot): string => shoot.date + firstStart(shoot);

const chronologically = ordering(startKey);
const forClient = pointingBy("shoot", "clientId");

/** Earliest first, cancelled ones included. */
export function shootsIn(studio: Studio, range: DayRange = {}): Shoot[] {
  return chronologically(studio.shoot, range);
}

export const shootsOn = (studio: Studio, day: Day): Shoot[] =>
  shootsIn(studio, { from: day, to: day });

export const shootsStillRunning = (studio: Studio, now: Now): Shoot[] =>
  shootsOn(studio, now.yesterday).filter((shoot) => isStillRunning(shoot, now));

export function shootsOfClient(studio: Studio, clientId: string): readonly Shoot[] {
  return forClient(studio, clientId);
}

export function nextShoots(studio: Studio, today: Day): Shoot[] {
  return shootsIn(studio, { from: daysAfter(today, 1) })
    .filter(isActive)
    .slice(0, UPCOMING_ON_TODAY);
}

/** Names the shoot that another record links to, if it links to one. */
export function shootInWords(
  studio: Studio,
  id: string | undefined,
  formats: Formats,
): string | undefined {
  if (!id) return undefined;
  const shoot = studio.shoot.get(id);
  if (!shoot) return "Deleted shoot";
  const mark = isActive(shoot) ? "" : `${capitalised(shownStatusOf(studio, shoot))}: `;
  return `${mark}${clientNameOf(studio, shoot)}, ${formats.shortDay(shoot.date)}`;
}

/** For one line in a bar: the date leads, since a long name is cut off. */
export const dayAndClient = (studio: Studio, shoot: Shoot, formats: Formats): string =>
  dotted(formats.shortDay(shoot.date), clientNameOf(studio, shoot));

function shootsUnder(studio: Studio, filter: ShootFilter, now: Now): Shoot[] {
  if (filter === "all") return shootsIn(studio).reverse();
  const running = shootsStillRunning(studio, now);
  if (filter === "upcoming") return [...running, ...shootsIn(studio, { from: now.today })];
  return shootsIn(studio, { to: now.yesterday })
    .filter((shoot) => !running.includes(shoot))
    .reverse();
}

/** Upcoming shoots, today's included, run forwards; the other two lists start with the newest. */
export function findShoots(studio: Studio, filter: ShootFilter, query: string, now: Now): Shoot[] {
  const shoots = shootsUnder(studio, filter, now);
  return shootsMatching(studio, shoots, query);
}
