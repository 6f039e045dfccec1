import { type Hundredths, minus, NO_MONEY, toHundredths, total } from "../money";
import { type Part, partsOf, standingOf, unpaidOf } from "../payments/due";
import type { Invoice } from "../records";
import { todayFor } from "../shoots/running";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import type { Day, Now } from "../time";
import { billedBy, isCreditNote } from "./invoices";

/** One is void if it is no longer owed, though neither paid nor credited. A credit note is "credited". */
export type InvoiceState = "open" | "partly paid" | "overdue" | "paid" | "credited" | "void";

export interface InvoiceStanding {
  state: InvoiceState;
  /** These three are as it was issued, and negative for a credit note. */
  beforeTax: Hundredths;
  tax: Hundredths;
  total: Hundredths;
  credited: Hundredths;
  paid: Hundredths;
  /** What is still owed. */
  remaining: Hundredths;
  overdue: Hundredths;
  /** Of the first part that is owed, or else of the last. None for a credit note. */
  dueOn?: Day;
}

export const paidOf = (parts: Part[]): Hundredths =>
  total(parts, ({ amount, unpaid }) => minus(amount, unpaid));

/** It is read off the shoot's own plan, so that Today and an invoice can't disagree. */
export function invoiceStanding(studio: Studio, invoice: Invoice, now: Now): InvoiceStanding {
  const [whole, tax] = [toHundredths(invoice.total), toHundredths(invoice.taxAmount)];
  const left = billedBy(studio, invoice).total;
  const settled = {
    beforeTax: minus(whole, tax),
    tax,
    total: whole,
    credited: isCreditNote(invoice) ? NO_MONEY : minus(whole, left),
    paid: NO_MONEY,
    remaining: NO_MONEY,
    overdue: NO_MONEY,
    dueOn: invoice.parts.at(-1)?.dueOn,
  };
  const shoot = studio.shoot.get(invoice.shootId);
  if (left === 0) return { ...settled, state: "credited" };
  if (!shoot) return { ...settled, state: "void" };

  const parts = partsOf(studio, shoot).filter(({ invoiceId }) => invoiceId === invoice.id);
  const [paid, open] = [paidOf(parts), parts.filter(({ unpaid }) => unpaid > 0)];
  if (!open[0]) return { ...settled, paid, state: paid > 0 ? "paid" : "void" };
  if (!isActive(shoot)) return { ...settled, paid, state: "void" };

  const owed = { ...settled, paid, remaining: unpaidOf(open), dueOn: open[0].dueOn };
  const late = unpaidOf(open.filter(({ dueOn }) => dueOn < todayFor(shoot, now)));
  if (late > 0 && standingOf(studio, shoot, now).overdue > 0)
    return { ...owed, overdue: late, state: "overdue" };
  return { ...owed, state: paid > 0 ? "partly paid" : "open" };
}
