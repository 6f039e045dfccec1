/** The same at every export, so that a calendar updates the event instead of doubling it. */
export const eventUid = (shootId: string, slotId: string): string =>
  `${shootId}/${slotId}@shutterday`;

export const shootIdInUid = (uid = ""): string | undefined =>
  /^(.+)\/[^/]*@shutterday$/.exec(uid)?.[1];

/** Stands in place of a slot's id, for time off and for a mini-session day as a whole. */
export const NO_SHOOT = "day";

export const isNoShoot = (uid: string): boolean => uid.endsWith(eventUid("", NO_SHOOT));

/** The property of an event that names the zone whose clock its booking keeps. */
export const BOOKED_ZONE = "x-shutterday-zone";
