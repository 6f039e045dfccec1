import { groupBy, oncePer } from "@/utils/collections";
import { ordering } from "@/utils/indexes";
import { matches, searchable, termsOf } from "@/utils/search";

import { type Hundredths, NO_MONEY, toHundredths, total } from "../money";
import { balanceOf } from "../payments/balance";
import { unpaidIn } from "../payments/unpaid";
import type { Invoice } from "../records";
import type { DayRange } from "../shoots/shootList";
import { isActive } from "../shoots/status";
import { derivedFrom, type Studio } from "../studio";
import type { Now } from "../time";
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

/** All others are paid. They are nearly all of a long list, so their payment plans are never worked out. */
export const possiblyUnpaid = derivedFrom(["shoot", "extra", "payment", "invoice"], (studio) => {
  const owing = new Set(unpaidIn(studio).map(({ id }) => id));
  const byShoot = groupBy(studio.invoice.rows(), ({ shootId }) => shootId);
  return Array.from(byShoot).flatMap(([shootId, invoices]) => {
    const shoot = studio.shoot.get(shootId);
    if (
      !shoot ||
      !isActive(shoot) ||
      owing.has(shootId) ||
      invoices.some((each) => each.total <= 0)
    )
      return invoices;
    const billed = total(invoices, (each) => toHundredths(each.total));
    return billed > balanceOf(studio, shoot).total ? invoices : [];
  });
});

/** Kept from one filter or keystroke to the next. */
const standingsIn = oncePer((studio: Studio) =>
  oncePer(
    (now: Now) =>
      new Map(possiblyUnpaid(studio).map((each) => [each, invoiceStanding(studio, each, now)])),
  ),
);

/** Newest first. Open includes overdue, and only "all" has credit notes. */
export function findInvoices(studio: Studio, search: InvoiceSearch, now: Now): Invoice[] {
  const { filter, query } = search;
  const found = invoicesMatching(invoicesIn(studio, search).reverse(), query);
  if (filter === "all") return found;
  const standings = standingsIn(studio)(now);
  return found.filter((each) => STATES[filter].includes(standings.get(each)?.state ?? "paid"));
}

/** One for each currency, since an invoice keeps the one that it was issued in. */
export function invoiceTotals(studio: Studio, invoices: Invoice[], now: Now): InvoiceTotals[] {
  const standings = standingsIn(studio)(now);
  return Array.from(
    groupBy(invoices, ({ currency }) => currency),
    ([currency, inCurrency]) => ({
      currency,
      total: total(inCurrency, (each) => toHundredths(each.total)),
      remaining: total(inCurrency, (each) => standings.get(each)?.remaining ?? NO_MONEY),
      overdue: total(inCurrency, (each) => standings.get(each)?.overdue ?? NO_MONEY),
    }),
  );
}
