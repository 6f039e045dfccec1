import { type Change, type Edit, update } from "../edits";
import type { Enquiry, Shoot } from "../records";
import { typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { type Day, laterDay } from "../time";
import {
  dayAskedFor,
  enquiriesOfClient,
  openEnquiriesOfClient,
  otherShootIdsOf,
  outcomeOf,
  shootOfEnquiry,
  usualFollowUp,
} from "./enquiries";

const asksForTypeOf = (
  studio: Studio,
  { typeId }: Enquiry,
  shoot: Pick<Shoot, "typeId">,
): boolean => !typeId || typeOf(studio, { typeId }) === typeOf(studio, shoot);

export function followUpLater(enquiry: Enquiry, followUpOn: Day): Edit {
  return () => [update(enquiry, { followUpOn })];
}

export function closeAsLost(enquiry: Enquiry): Edit {
  return () => [update(enquiry, { outcome: "lost" })];
}

export function closeAsBooked(enquiry: Enquiry, shootId: string): Edit {
  return () => [update(enquiry, { outcome: "booked", shootId })];
}

/**
 * What to store along with a change to a shoot. An enquiry that it answered just by being on that day
 * stays booked when it leaves, and its postponement goes with it to another client.
 */
export function enquiriesFollowing(studio: Studio, before: Shoot, after: Shoot): Change[] {
  const { id, clientId, date, status } = after;
  const leavesDay = date !== before.date || status === "cancelled";
  return enquiriesOfClient(studio, before.clientId).flatMap((enquiry) => {
    if (shootOfEnquiry(studio, enquiry) !== before) return [];
    if (clientId !== before.clientId)
      return enquiry.postponedAs ? update(enquiry, { clientId }) : [];
    return leavesDay && !enquiry.shootId && asksForTypeOf(studio, enquiry, before)
      ? update(enquiry, { outcome: "booked", shootId: id })
      : [];
  });
}

/** It lets go of the shoot that it became, but not of one that is still postponed. */
export function reopen(enquiry: Enquiry): Edit {
  return (studio, { today }) => [
    update(enquiry, {
      outcome: undefined,
      shootId: outcomeOf(studio, enquiry) === "booked" ? undefined : enquiry.shootId,
      otherShootIds: otherShootIdsOf(studio, enquiry),
      followUpOn: laterDay(enquiry.followUpOn, usualFollowUp(today)),
    }),
  ];
}

/**
 * The client's open enquiry that a new shoot answers, though it was not booked from there: the one
 * for its day, or else one with no date that asks for no other type.
 */
export function enquiryAnsweredBy(
  studio: Studio,
  shoot: Pick<Shoot, "clientId" | "date" | "typeId">,
  today: Day,
): Enquiry | undefined {
  // A postponed shoot holds the money, so only that shoot answers its enquiry.
  const open = openEnquiriesOfClient(studio, shoot.clientId).filter(({ shootId }) => !shootId);
  const fitsType = (enquiry: Enquiry): boolean => asksForTypeOf(studio, enquiry, shoot);
  const forItsDay = open.filter((enquiry) => dayAskedFor(studio, enquiry) === shoot.date);
  const undated = open.filter((enquiry) => !dayAskedFor(studio, enquiry) && shoot.date >= today);
  return forItsDay.find(fitsType) ?? forItsDay[0] ?? undated.find(fitsType);
}
