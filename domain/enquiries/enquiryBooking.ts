import { filledBy } from "../priceList/filling";
import { packageNamed } from "../priceList/packages";
import type { Enquiry } from "../records";
import { type Occasion, proposedBooking } from "../shoots/proposals";
import { newShootForm, type ShootForm } from "../shoots/shootForm";
import { typeOf } from "../shoots/shootTypes";
import type { Day } from "../time";
import { dayAskedFor } from "./enquiries";

/** The price is the one that they were told. The price list adds the deposit and the length. */
export function enquiryToShootForm(
  occasion: Occasion,
  enquiry: Enquiry,
  slotId: string,
  dayIfUndated: Day,
): ShootForm {
  const { studio, formats } = occasion;
  const clientId = studio.client.get(enquiry.clientId)?.id ?? "";
  const date = dayAskedFor(studio, enquiry) ?? dayIfUndated;
  const proposed = proposedBooking(occasion, { date, clientId, slotId });
  const type = typeOf(studio, { typeId: enquiry.typeId ?? proposed.typeId });
  const listed = enquiry.package && packageNamed(studio, type, enquiry.package.name);
  const price = enquiry.price ?? listed?.price ?? 0;
  const offer = { ...listed, price, deposit: Math.min(listed?.deposit ?? 0, price) };
  const booking = { ...proposed, typeId: type.id, package: enquiry.package };
  const form = newShootForm(booking, clientId, formats);
  return { ...form, ...filledBy(offer, form, formats), notes: enquiry.notes ?? "" };
}
