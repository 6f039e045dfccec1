import { groupBy, sortedBy } from "@/utils/collections";
import { withCommas } from "@/utils/text";

import { allEnquiries, outcomeOf, shootOfEnquiry } from "../enquiries/enquiries";
import { totalsOf } from "../payments/balance";
import type { Enquiry } from "../records";
import { typeKey } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { dayAt } from "../time";
import type { Share } from "./breakdowns";
import type { Period } from "./period";

/** Its sum is what the shoots that were booked come to now. */
export interface SourceShare extends Share {
  booked: number;
}

const askedAt = ({ createdAt, updatedAt }: Enquiry): string => createdAt ?? updatedAt;

/** Of the enquiries that came in during the period. A postponed shoot is no new one. */
export function sharesBySource(studio: Studio, { from, to }: Period): SourceShare[] {
  const received = allEnquiries(studio).filter((enquiry) => {
    const day = dayAt(new Date(askedAt(enquiry)));
    return !enquiry.postponedAs && from <= day && day <= to;
  });
  const bySource = groupBy(sortedBy(received, askedAt), ({ source }) => typeKey(source ?? ""));
  const shares = Array.from(bySource.values(), (group): SourceShare => {
    const booked = group.filter((enquiry) => outcomeOf(studio, enquiry) === "booked");
    const shoots = new Set(booked.flatMap((enquiry) => shootOfEnquiry(studio, enquiry) ?? []));
    return {
      name: group[0]?.source?.trim() || "No source",
      count: group.length,
      booked: booked.length,
      sum: totalsOf(studio, [...shoots]).booked,
    };
  });
  return shares.sort((a, b) => b.sum - a.sum || b.count - a.count);
}

/** `3 of 8 booked`. */
export function bookedOf(...shares: SourceShare[]): string {
  const sum = (figure: "booked" | "count"): string =>
    withCommas(shares.reduce((all, share) => all + share[figure], 0));
  return `${sum("booked")} of ${sum("count")} booked`;
}
