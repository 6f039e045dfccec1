import type { Slot } from "../records";

/** The same at every export, so that a calendar updates the event instead of doubling it. */
export const eventUid = (shootId: string, slotId: string): string =>
  `${shootId}/${slotId}@shutterday`;

/** A shoot's event is known by its first slot's id, so that id passes to whichever slot is first. */
export function keepingEventId(before: Slot[], after: Slot[]): Slot[] {
  const [known, first] = [before[0]?.id, after[0]?.id];
  if (!known || !first) return after;
  return after.map((slot, position) => {
    if (position === 0) return { ...slot, id: known };
    return slot.id === known ? { ...slot, id: first } : slot;
  });
}

export const shootIdInUid = (uid = ""): string | undefined =>
  /^(.+)\/[^/]*@shutterday$/.exec(uid)?.[1];

/** Stands in place of a slot's id, for time off and for a mini-session day as a whole. */
export const NO_SHOOT = "day";

export const isNoShoot = (uid: string): boolean => uid.endsWith(eventUid("", NO_SHOOT));

/** The property of an event that names the zone whose clock its booking keeps. */
export const BOOKED_ZONE = "x-shutterday-zone";
