// What the editor of a new booking opens with.
import { sortedBy } from "@/utils/collections";

import { PORTRAIT_TYPE } from "../builtIns";
import { historyOf } from "../clients/clientHistory";
import type { Formats } from "../formats";
import type { Booking, Shoot } from "../records";
import { settingsOf } from "../settings";
import type { Studio } from "../studio";
import { clockAt, clockAtMinute, type Day, dayAt, daysAfter } from "../time";
import { clashWarnings } from "./clashes";
import { firstStart } from "./shootList";
import { offeredTypes, shootsOfType, typeOf } from "./shootTypes";
import { movedTo, USUAL_SLOT_MINUTES } from "./slots";
import { isActive } from "./status";

/** Each half hour from ten o'clock to midnight. */
const STARTS = Array.from({ length: 28 }, (_, step) => clockAtMinute(10 * 60 + step * 30));
const DAYS_TO_TRY = 28;

export interface Occasion {
  studio: Studio;
  formats: Formats;
  now: Date;
}

/** The type of this client's last shoot, or else the one used most outside mini-session days. Never a hidden one. */
export function startingTypeId(studio: Studio, clientId = ""): string {
  const last = historyOf(studio, clientId).find(isActive);
  if (last && !typeOf(studio, last).hidden) return typeOf(studio, last).id;
  const uses = (id: string): number =>
    shootsOfType(studio, id).filter((shoot) => isActive(shoot) && !shoot.miniDayId).length;
  const portraitFirst = sortedBy(offeredTypes(studio), ({ id }) => Number(id !== PORTRAIT_TYPE.id));
  const [most = PORTRAIT_TYPE] = sortedBy(portraitFirst, ({ id }) => -uses(id));
  return most.id;
}

/** The first that the editor would not warn of, or else the one that it warns of least. */
function freest({ studio, formats }: Occasion, bookings: Booking[]): Booking | undefined {
  let best: { booking: Booking; warnings: number } | undefined;
  for (const booking of bookings) {
    const draft = { ...booking, id: "proposed", miniDayId: undefined };
    const warnings = clashWarnings(studio, draft, formats).length;
    if (warnings === 0) return booking;
    if (!best || warnings < best.warnings) best = { booking, warnings };
  }
  return best?.booking;
}

/** An hour on this date that has not passed, and is free if any is. */
export function proposedBooking(
  occasion: Occasion,
  { date, slotId, clientId }: { date: Day; slotId: string; clientId?: string },
): Booking {
  const { studio, now } = occasion;
  const typeId = startingTypeId(studio, clientId);
  const startingAt = (start: string): Booking => ({
    typeId,
    date,
    slots: [{ id: slotId, order: 0, ...movedTo(start, USUAL_SLOT_MINUTES) }],
    travelMinutes: settingsOf(studio).defaultTravelMinutes,
    price: 0,
    deposit: 0,
  });
  const starts = STARTS.filter((start) => date !== dayAt(now) || start >= clockAt(now));
  return freest(occasion, starts.map(startingAt)) ?? startingAt(clockAt(now));
}

/** A copy keeps its times, on the first later day where they are free and to come. */
export function dayForCopy(occasion: Occasion, original: Shoot): Day {
  const { now } = occasion;
  const soonest = daysAfter(dayAt(now), firstStart(original) < clockAt(now) ? 1 : 0);
  const first = original.date < soonest ? soonest : daysAfter(original.date, 1);
  const copies = Array.from({ length: DAYS_TO_TRY }, (_, days) => ({
    ...original,
    date: daysAfter(first, days),
  }));
  return freest(occasion, copies)?.date ?? first;
}
