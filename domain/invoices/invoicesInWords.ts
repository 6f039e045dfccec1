import { dotted, listed, onLines } from "@/utils/text";

import { isCancelledForGood, isPostponed, shownStatusOf } from "../enquiries/postponed";
import type { Formats } from "../formats";
import { lacksPrice } from "../payments/balance";
import type { Invoice, Shoot } from "../records";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { billingOf } from "./billing";
import { invoiceName } from "./invoices";
import type { InvoiceStanding } from "./invoiceState";

/** Empty while a shoot has no invoice, or agrees with those that it has. */
export function mismatchInWords(
  studio: Studio,
  shoot: Shoot,
  { money, shortDay }: Formats,
): string {
  const {
    billed,
    unbilled,
    overbilled,
    moved: [moved],
    retaxed: [retaxed],
  } = billingOf(studio, shoot);
  const owed = isCancelledForGood(studio, shoot) ? "what you keep" : "the total";
  if (billed === 0) return "";
  if (retaxed) return `${invoiceName(retaxed)} was issued before the shoot's tax changed.`;
  return onLines(
    unbilled > 0 && `${money(unbilled)} of ${owed} has not been invoiced.`,
    overbilled > 0 && `You have invoiced ${money(overbilled)} more than ${owed}.`,
    moved && `${invoiceName(moved)} has the shoot on ${shortDay(moved.shootDate)}.`,
  );
}

/** The line beside an invoice's state. */
export function progressInWords(
  { total, credited, paid, remaining, overdue, dueOn }: InvoiceStanding,
  { money, shortDay }: Formats,
): string {
  return dotted(
    remaining > 0 && dueOn && `${overdue > 0 ? "Was due" : "Due"} ${shortDay(dueOn)}`,
    paid > 0 && paid < total && `${money(paid)} paid`,
    credited > 0 && credited < total && `${money(credited)} credited`,
  );
}

export function whyVoid(studio: Studio, shoot: Shoot | undefined): string {
  return shoot && isActive(shoot)
    ? "Not owed, as it goes beyond the shoot's total. Cancel it by a credit note."
    : `Not owed, as its shoot is ${shoot ? shownStatusOf(studio, shoot) : "deleted"}`;
}

export const replacementInWords = (replaced: Invoice[]): string =>
  `${listed(replaced.map(invoiceName))} will be cancelled by ${replaced.length > 1 ? "credit notes" : "a credit note"} when you issue this one.`;

export function whyNothingToInvoice(studio: Studio, shoot: Shoot): string {
  if (lacksPrice(shoot)) return "Enter the shoot's price first.";
  if (isPostponed(studio, shoot)) return "Book the shoot's new date first.";
  return isActive(shoot)
    ? "Add a price or an extra to the shoot first."
    : "A cancelled shoot is invoiced only for money that you keep.";
}
