import { onLines, unlessBlank } from "@/utils/text";

import type { Formats } from "../formats";
import { soldLines } from "../invoices/lines";
import { minus, negated, toHundredths } from "../money";
import { type Bill, lineTotal, taxLabel } from "../payments/bill";
import type { Client, Party, Shoot, Tax } from "../records";
import { settingsOf } from "../settings";
import { wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import type { ClientDocument, Line, Passage, Sum } from "./document";

// What documents have in common. They go to clients, so they hold no notes and no slot labels.

export function sellerOf(studio: Studio): Party {
  const { studioName, studioAddress, taxNumber, studioDetails } = settingsOf(studio);
  return {
    name: studioName,
    address: unlessBlank(studioAddress),
    taxNumber: unlessBlank(taxNumber),
    contact: unlessBlank(studioDetails),
  };
}

/** One that starts with its own name, such as ABN, needs no other. */
const labelled = (taxNumber: string): string =>
  /^[A-Za-z]{3}[^0-9]*[ :]/.test(taxNumber) ? taxNumber : `Tax number: ${taxNumber}`;

/** The lines under a name. */
export const partyInWords = ({ address, contact, taxNumber }: Party): string =>
  onLines(address, contact, taxNumber && labelled(taxNumber));

export function senderOf(studio: Studio): ClientDocument["sender"] {
  const seller = sellerOf(studio);
  return { name: seller.name, details: partyInWords(seller) };
}

export function aboutClient({ name, email, phone }: Client): Passage {
  return { heading: "For", lead: name, text: onLines(email, phone) };
}

export function aboutBooking({ date, slots, location }: Shoot, formats: Formats): Passage {
  return {
    heading: "Booking",
    lead: formats.fullDay(date),
    text: onLines(formats.timeSpan(wholeSpan(slots)), location),
  };
}

export function linesOf(studio: Studio, shoot: Shoot): Line[] {
  return soldLines(studio, shoot).map(({ title, description, quantity, amount }) => ({
    label: title,
    description,
    units: quantity === 1 ? undefined : { quantity, price: toHundredths(amount) },
    amount: lineTotal({ quantity, amount }),
  }));
}

/** The steps from the lines to the total, and then its tax, unless a step has shown just that. */
export function sumsOf(bill: Bill, tax: Tax | undefined, formats: Formats): Sum[] {
  const sums: Sum[] = [];
  if (tax?.added)
    sums.push({ label: taxLabel(tax, formats), amount: minus(bill.beforeRefunds, bill.sum) });
  if (bill.takenOff > 0) sums.push({ label: "Less refunds", amount: negated(bill.takenOff) });
  if (sums.length > 0) sums.unshift({ label: "Subtotal", amount: bill.sum });
  sums.push({ label: "Total", amount: bill.total, isTotal: true });
  if (tax && (!tax.added || bill.takenOff > 0)) {
    sums.push(
      { label: `Includes ${taxLabel(tax, formats)}`, amount: bill.tax },
      { label: `Without ${tax.name}`, amount: minus(bill.total, bill.tax) },
    );
  }
  return sums;
}
