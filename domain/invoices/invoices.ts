import { sortedBy } from "@/utils/collections";

import { pointingBy } from "../kinds/pointers";
import { excess, type Hundredths, NO_MONEY, toHundredths, total } from "../money";
import type { Content, Invoice, Numbering } from "../records";
import type { Studio } from "../studio";

/** All that an invoice says but its number, which only issuing gives it. */
export type InvoiceDraft = Omit<Content<Invoice>, keyof Numbering>;

/** An invoice, less its credit notes. */
export interface Billed {
  invoice: Invoice;
  creditNotes: Invoice[];
  total: Hundredths;
  tax: Hundredths;
}

const forShoot = pointingBy("invoice", "shootId");

export const isCreditNote = ({ credits }: Pick<Invoice, "credits">): boolean => Boolean(credits);

export const natureOf = (invoice: Pick<Invoice, "credits">): string =>
  isCreditNote(invoice) ? "Credit note" : "Invoice";

/** `INV-0043`, or `INV-0043-K7`. */
export const fullNumber = ({ number, mark }: Numbering): string =>
  mark ? `${number}-${mark}` : number;

/** `Invoice INV-0043`. It has no number while that may still change. */
export const invoiceName = (invoice: Invoice): string =>
  invoice.pending ? natureOf(invoice) : `${natureOf(invoice)} ${fullNumber(invoice)}`;

/** Credit notes too, in the order in which they were issued. */
export const invoicesOf = (studio: Studio, shootId: string): Invoice[] =>
  sortedBy(
    forShoot(studio, shootId),
    ({ issuedOn, createdAt = "", number, id }) => issuedOn + createdAt + number + id,
  );

export function billedBy(studio: Studio, invoice: Invoice): Billed {
  const creditNotes = invoicesOf(studio, invoice.shootId).filter(
    ({ credits }) => credits?.invoiceId === invoice.id,
  );
  // Never below zero, though two offline devices can each credit it.
  const net = (figure: "total" | "taxAmount"): Hundredths =>
    excess(
      total([invoice, ...creditNotes], (each) => toHundredths(each[figure])),
      NO_MONEY,
    );
  return { invoice, creditNotes, total: net("total"), tax: net("taxAmount") };
}

/** The shoot's invoices that credit notes have left something of, oldest first. */
export function billedFor(studio: Studio, shootId: string): Billed[] {
  if (forShoot(studio, shootId).length === 0) return [];
  return invoicesOf(studio, shootId)
    .filter((invoice) => !isCreditNote(invoice))
    .map((invoice) => billedBy(studio, invoice))
    .filter((billed) => billed.total > 0);
}
