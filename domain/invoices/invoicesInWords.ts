import { dotted, listed, onLines } from "@/utils/text";

import type { Formats } from "../formats";
import { lacksPrice } from "../payments/balance";
import type { Invoice, Shoot } from "../records";
import { isActive } from "../shoots/status";
import type { Billing } from "./billing";
import { invoiceName } from "./invoices";
import type { InvoiceStanding } from "./invoiceState";

/** Empty while a shoot has no invoice, or agrees with those that it has. */
export function mismatchInWords(
  { billed, unbilled, overbilled, moved: [moved], retaxed: [retaxed] }: Billing,
  shoot: Shoot,
  { money, shortDay }: Formats,
): string {
  if (billed === 0) return "";
  if (retaxed) return `${invoiceName(retaxed)} was issued before the shoot's tax changed.`;
  return onLines(
    unbilled > 0 && `${money(unbilled)} of the total has not been invoiced.`,
    overbilled > 0 &&
      `You have invoiced ${money(overbilled)} more than ${isActive(shoot) ? "the total" : "you keep"}.`,
    moved && `${invoiceName(moved)} has the shoot on ${shortDay(moved.shootDate)}.`,
  );
}

/** The line beside an invoice's state. */
export function progressInWords(
  { state, total, credited, paid, remaining, overdue, dueOn }: InvoiceStanding,
  { money, shortDay }: Formats,
): string {
  return dotted(
    remaining > 0 && dueOn && `${overdue > 0 ? "Was due" : "Due"} ${shortDay(dueOn)}`,
    paid > 0 && paid < total && `${money(paid)} paid`,
    credited > 0 && credited < total && `${money(credited)} credited`,
    state === "void" && "Not owed, as its shoot is postponed, cancelled or deleted",
  );
}

export const replacementInWords = (replaced: Invoice[]): string =>
  `${listed(replaced.map(invoiceName))} will be cancelled by ${replaced.length > 1 ? "credit notes" : "a credit note"} when you issue this one.`;

export function whyNothingToInvoice(shoot: Shoot): string {
  if (lacksPrice(shoot)) return "Enter the shoot's price first.";
  return isActive(shoot)
    ? "Add a price or an extra to the shoot first."
    : "The shoot is cancelled.";
}
