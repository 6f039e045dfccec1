import { dotted, onLines } from "@/utils/text";

import type { Formats } from "../formats";
import { minus, negated, toHundredths } from "../money";
import { type Bill, extrasOf, lineTotal, taxLabel } from "../payments/bill";
import type { Client, Extra, Shoot, Tax } from "../records";
import { settingsOf } from "../settings";
import { shootTitle } from "../shoots/shootTypes";
import { wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import type { ClientDocument, Line, Passage, Sum } from "./document";

// What documents have in common. They go to clients, so they hold no notes and no slot labels.

export function senderOf(studio: Studio): ClientDocument["sender"] {
  const { studioName, studioDetails } = settingsOf(studio);
  return { name: studioName, details: studioDetails };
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

function extraLine(extra: Extra): Line {
  const quantity = extra.quantity ?? 1;
  return {
    label: extra.title,
    units: quantity === 1 ? undefined : { quantity, price: toHundredths(extra.amount) },
    amount: lineTotal(extra),
  };
}

export function linesOf(studio: Studio, shoot: Shoot): Line[] {
  return [
    {
      label: dotted(shootTitle(studio, shoot), shoot.package?.name),
      description: shoot.package?.includes,
      amount: toHundredths(shoot.price),
    },
    ...extrasOf(studio, shoot.id).map(extraLine),
  ];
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
