import { sortedBy } from "@/utils/collections";

import type { Enquiry, Outcome } from "../records";
import { derivedFrom, type Studio } from "../studio";

/** None while it is open. */
export const outcomeOf = (_studio: Studio, enquiry: Enquiry): Outcome | undefined =>
  enquiry.outcome ?? undefined;

/** A deleted client's go out of sight, and return with them. */
const isInSight = (studio: Studio, { clientId }: Enquiry): boolean =>
  !studio.trash.get(clientId) && !studio.purgedOwners.get(clientId);

/** Open and closed, in no particular order. */
export const allEnquiries = (studio: Studio): Enquiry[] =>
  studio.enquiry.rows().filter((enquiry) => isInSight(studio, enquiry));

/** In the order in which they are to be followed up. */
export const openEnquiries = derivedFrom(
  ["enquiry", "client", "shoot"],
  (studio): readonly Enquiry[] =>
    sortedBy(
      allEnquiries(studio).filter((enquiry) => !outcomeOf(studio, enquiry)),
      ({ followUpOn, createdAt = "", id }) => followUpOn + createdAt + id,
    ),
);
