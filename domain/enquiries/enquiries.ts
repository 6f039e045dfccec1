import { groupBy, sortedBy } from "@/utils/collections";

import { pointingBy } from "../kinds/pointers";
import type { Enquiry, MiniDay, Outcome, Shoot } from "../records";
import { isActive } from "../shoots/status";
import { derivedFrom, type Studio } from "../studio";
import { type Day, daysAfter, laterDay } from "../time";

const DAYS_TO_FOLLOW_UP = 3;

export type Stage = "due" | "waiting" | Outcome;

const forClient = pointingBy("enquiry", "clientId");
const forShoot = pointingBy("enquiry", "shootId");
const shootsFor = pointingBy("shoot", "clientId");

export const usualFollowUp = (today: Day): Day => daysAfter(today, DAYS_TO_FOLLOW_UP);

/** The client's shoots on the very day that they ask for. */
export function shootsOnDayAskedFor(
  studio: Studio,
  enquiry: Pick<Enquiry, "clientId" | "miniDayId" | "date">,
): Shoot[] {
  const day = dayAskedFor(studio, enquiry);
  return shootsFor(studio, enquiry.clientId).filter(
    (shoot) => shoot.date === day && isActive(shoot),
  );
}

/** To store when a day is asked for, so that what they had booked by then doesn't answer it. */
export function otherShootIdsOf(
  ...asked: Parameters<typeof shootsOnDayAskedFor>
): string[] | undefined {
  const ids = shootsOnDayAskedFor(...asked).map(({ id }) => id);
  return ids.length > 0 ? ids : undefined;
}

/** The one that it names, or else one that came onto its day by a move, a sync or an import. */
export function shootOfEnquiry(studio: Studio, enquiry: Enquiry): Shoot | undefined {
  if (enquiry.shootId || enquiry.outcome) return studio.shoot.get(enquiry.shootId);
  return shootsOnDayAskedFor(studio, enquiry).find(
    ({ id }) => !enquiry.otherShootIds?.includes(id) && forShoot(studio, id).length === 0,
  );
}

/** None while it is open. A shoot that is on has answered it, a postponed one included. */
export function outcomeOf(studio: Studio, enquiry: Enquiry): Outcome | undefined {
  const shoot = shootOfEnquiry(studio, enquiry);
  return shoot && isActive(shoot) ? "booked" : (enquiry.outcome ?? undefined);
}

/** Once it is booked, its shoot says what and when. */
export const shootBookedFrom = (studio: Studio, enquiry: Enquiry): Shoot | undefined =>
  outcomeOf(studio, enquiry) === "booked" ? shootOfEnquiry(studio, enquiry) : undefined;

/** Someone on a waiting list is left in peace until their day is over. */
function followUpDayOf(studio: Studio, { followUpOn, miniDayId }: Enquiry): Day {
  const minis = studio.miniDay.get(miniDayId);
  return minis ? laterDay(followUpOn, daysAfter(minis.date, 1)) : followUpOn;
}

/** The mini-session day that they are waiting for, while that is still to come. */
export function dayWaitedFor(
  studio: Studio,
  { miniDayId }: Pick<Enquiry, "miniDayId">,
  today: Day,
): MiniDay | undefined {
  const minis = studio.miniDay.get(miniDayId);
  return minis && minis.date >= today ? minis : undefined;
}

export const stageOf = (studio: Studio, enquiry: Enquiry, today: Day): Stage =>
  outcomeOf(studio, enquiry) ?? (followUpDayOf(studio, enquiry) <= today ? "due" : "waiting");

/** A waiting list moves with its mini-session day. */
export const dayAskedFor = (
  studio: Studio,
  { miniDayId, date }: Pick<Enquiry, "miniDayId" | "date">,
): Day | undefined => studio.miniDay.get(miniDayId)?.date ?? date ?? undefined;

/** It goes out of sight with its client, or the shoot that it postpones, and returns with them. */
export const isInSight = (studio: Studio, { clientId, shootId, postponedAs }: Enquiry): boolean =>
  !studio.trash.get(clientId) &&
  !studio.purgedOwners.get(clientId) &&
  !(postponedAs && !studio.shoot.get(shootId));

/** Open and closed, in no particular order. */
export const allEnquiries = (studio: Studio): Enquiry[] =>
  studio.enquiry.rows().filter((enquiry) => isInSight(studio, enquiry));

/** In the order in which they are to be followed up. */
export const openEnquiries = derivedFrom(
  ["enquiry", "client", "shoot", "miniDay"],
  (studio): readonly Enquiry[] =>
    sortedBy(
      allEnquiries(studio).filter((enquiry) => !outcomeOf(studio, enquiry)),
      (enquiry) => followUpDayOf(studio, enquiry) + (enquiry.createdAt ?? "") + enquiry.id,
    ),
);

export const dueEnquiries = (studio: Studio, today: Day): Enquiry[] =>
  openEnquiries(studio).filter((enquiry) => stageOf(studio, enquiry, today) === "due");

const openByDay = derivedFrom(["enquiry", "client", "shoot", "miniDay"], (studio) =>
  groupBy(openEnquiries(studio), (enquiry) => dayAskedFor(studio, enquiry)),
);

export const openEnquiriesOn = (studio: Studio, day: Day): readonly Enquiry[] =>
  openByDay(studio).get(day) ?? [];

const newestFirst = (enquiries: readonly Enquiry[]): Enquiry[] =>
  sortedBy(enquiries, ({ createdAt, updatedAt, id }) => (createdAt ?? updatedAt) + id).reverse();

export const enquiriesOfClient = (studio: Studio, clientId: string): Enquiry[] =>
  newestFirst(forClient(studio, clientId));

export const openEnquiriesOfClient = (studio: Studio, clientId: string): Enquiry[] =>
  enquiriesOfClient(studio, clientId).filter((enquiry) => !outcomeOf(studio, enquiry));

/** The open ones, then those that booked, then those that didn't. */
export const listedEnquiries = derivedFrom(
  ["enquiry", "client", "shoot", "miniDay"],
  (studio): Enquiry[] => {
    const closed = groupBy(newestFirst(allEnquiries(studio)), (each) => outcomeOf(studio, each));
    return openEnquiries(studio).concat(closed.get("booked") ?? [], closed.get("lost") ?? []);
  },
);
