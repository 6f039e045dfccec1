import { oncePer } from "@/utils/collections";
import { matches, searchable, termsOf } from "@/utils/search";

import { detailsText } from "../clients/clientList";
import { phoneSearch } from "../clients/phones";
import { FEWEST_DIGITS } from "../people/personSearch";
import type { Enquiry } from "../records";
import { nameText } from "../shoots/shootSearch";
import { typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { shootBookedFrom } from "./enquiries";

const ownText = oncePer(({ source, notes, package: chosen }: Enquiry) =>
  searchable([source, chosen?.name], notes),
);

/** By words of the client's details, the type, the package, the source or the notes, or by number. */
export function enquiriesMatching(
  studio: Studio,
  enquiries: readonly Enquiry[],
  query: string,
): readonly Enquiry[] {
  const terms = termsOf(query);
  if (terms.length === 0) return enquiries;
  const isTypedNumber = phoneSearch(query, FEWEST_DIGITS);
  return enquiries.filter((enquiry) => {
    const client = studio.client.get(enquiry.clientId);
    const { typeId } = shootBookedFrom(studio, enquiry) ?? enquiry;
    const texts = [ownText(enquiry)];
    if (client) texts.push(detailsText(client));
    if (typeId) texts.push(nameText(typeOf(studio, { typeId })));
    return matches(terms, ...texts) || isTypedNumber(client?.phone);
  });
}
