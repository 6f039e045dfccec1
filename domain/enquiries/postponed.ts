// A shoot is postponed while it is cancelled and an open enquiry waits for its new date.
import { pointingBy } from "../kinds/pointers";
import type { Enquiry, Shoot, ShootStatus } from "../records";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { isInSight } from "./enquiries";

export type ShownStatus = ShootStatus | "postponed";

const enquiriesAbout = pointingBy("enquiry", "shootId");

/** The enquiry that postponing opened, until it is given an outcome. */
export const postponementOf = (studio: Studio, { id }: Shoot): Enquiry | undefined =>
  enquiriesAbout(studio, id).find(({ postponedAs, outcome }) => postponedAs && !outcome);

/** Not while its enquiry has gone with a deleted client, since nothing would bring it up again. */
export function isPostponed(studio: Studio, shoot: Shoot): boolean {
  const enquiry = isActive(shoot) ? undefined : postponementOf(studio, shoot);
  return enquiry !== undefined && isInSight(studio, enquiry);
}

export const isCancelledForGood = (studio: Studio, shoot: Shoot): boolean =>
  !isActive(shoot) && !isPostponed(studio, shoot);

export const shownStatusOf = (studio: Studio, shoot: Shoot): ShownStatus =>
  isPostponed(studio, shoot) ? "postponed" : shoot.status;
