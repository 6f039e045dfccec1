import { type Edit, update } from "../edits";
import type { Enquiry, Shoot } from "../records";
import { typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { type Day, laterDay } from "../time";
import {
  dayAskedFor,
  openEnquiriesOfClient,
  otherShootIdsOf,
  outcomeOf,
  usualFollowUp,
} from "./enquiries";

export function followUpLater(enquiry: Enquiry, followUpOn: Day): Edit {
  return () => [update(enquiry, { followUpOn })];
}

export function closeAsLost(enquiry: Enquiry): Edit {
  return () => [update(enquiry, { outcome: "lost" })];
}

export function closeAsBooked(enquiry: Enquiry, shootId: string): Edit {
  return () => [update(enquiry, { outcome: "booked", shootId })];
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
  const fitsType = ({ typeId }: Enquiry): boolean =>
    !typeId || typeOf(studio, { typeId }) === typeOf(studio, shoot);
  const forItsDay = open.filter((enquiry) => dayAskedFor(studio, enquiry) === shoot.date);
  const undated = open.filter((enquiry) => !dayAskedFor(studio, enquiry) && shoot.date >= today);
  return forItsDay.find(fitsType) ?? forItsDay[0] ?? undated.find(fitsType);
}
