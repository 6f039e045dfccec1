import { groupBy, oncePer } from "@/utils/collections";
import { ordering } from "@/utils/indexes";
import { matches, searchable, termsOf } from "@/utils/search";

import { type Hundredths, toHundredths, total } from "../money";
import { unpaidIn } from "../payments/unpaid";
import type { Invoice } from "../records";
import type { DayRange } from "../shoots/shootList";
import { isActive } from "../shoots/status";
import { derivedFrom, type Studio } from "../studio";
import type { Now } from "../time";
import { isCreditNote } from "./invoices";
import { invoiceStanding, type InvoiceState } from "./invoiceState";
import { placeInSeries, shownNumber } from "./numbers";

export type InvoiceFilter = "all" | "open" | "overdue" | "paid";

export interface InvoiceSearch extends DayRange {
  filter: InvoiceFilter;
  query: string;
}

/** Credit notes count against the total. */
export interface InvoiceTotals {
  currency: string;
  total: Hundredths;
  remaining: Hundredths;
  overdue: Hundredths;
}

const STATES: Record<Exclude<InvoiceFilter, "all">, InvoiceState[]> = {
  open: ["open", "partly paid", "overdue"],
  overdue: ["overdue"],
  paid: ["paid"],
};

export const hasInvoices = (studio: Studio): boolean => studio.invoice.rows().length > 0;

const byDay = ordering<Invoice>((invoice) => invoice.issuedOn + placeInSeries(invoice));

/** Credit notes too, oldest first. */
export const invoicesIn = (studio: Studio, range?: DayRange): Invoice[] =>
  byDay(studio.invoice, range);

const textOf = oncePer((invoice: Invoice) =>
  searchable([shownNumber(invoice), invoice.buyer.name, invoice.reference]),
);

export function invoicesMatching(invoices: Invoice[], query: string): Invoice[] {
  const terms = termsOf(query);
  return terms.length > 0 ? invoices.filter((each) => matches(terms, textOf(each))) : invoices;
}

const shootsOwingOrCredited = derivedFrom(
  ["shoot", "extra", "payment", "invoice"],
  (studio) =>
    new Set([
      ...unpaidIn(studio).map(({ id }) => id),
      ...studio.invoice
        .rows()
        .filter(isCreditNote)
        .map(({ shootId }) => shootId),
    ]),
);

/** True of nearly all of a long list, and quick to tell without the shoot's payment plan. */
function isPlainlyPaid(studio: Studio, invoice: Invoice): boolean {
  const shoot = studio.shoot.get(invoice.shootId);
  if (!shoot || !isActive(shoot)) return false;
  return invoice.total > 0 && !shootsOwingOrCredited(studio).has(shoot.id);
}

/** Newest first. Open includes overdue, and only "all" has credit notes. */
export function findInvoices(studio: Studio, search: InvoiceSearch, now: Now): Invoice[] {
  const { filter, query } = search;
  const found = invoicesMatching(invoicesIn(studio, search).reverse(), query);
  if (filter === "all") return found;
  return found.filter((invoice) =>
    STATES[filter].includes(
      isPlainlyPaid(studio, invoice) ? "paid" : invoiceStanding(studio, invoice, now).state,
    ),
  );
}

/** One for each currency, since an invoice keeps the one that it was issued in. */
export function invoiceTotals(studio: Studio, invoices: Invoice[], now: Now): InvoiceTotals[] {
  return Array.from(
    groupBy(invoices, ({ currency }) => currency),
    ([currency, inCurrency]) => {
      const standings = inCurrency
        .filter((invoice) => !isPlainlyPaid(studio, invoice))
        .map((invoice) => invoiceStanding(studio, invoice, now));
      return {
        currency,
        total: total(inCurrency, (invoice) => toHundredths(invoice.total)),
        remaining: total(standings, ({ remaining }) => remaining),
        overdue: total(standings, ({ overdue }) => overdue),
      };
    },
  );
}
