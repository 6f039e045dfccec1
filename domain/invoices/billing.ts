// How what a shoot was billed stands against what it now comes to.
import { sameJson } from "@/utils/json";

import { isCancelledForGood, isPostponed } from "../enquiries/postponed";
import { excess, type Hundredths, NO_MONEY, total } from "../money";
import { balanceOf, lacksPrice } from "../payments/balance";
import type { Invoice, Shoot } from "../records";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { billedFor } from "./invoices";

export interface Billing {
  billed: Hundredths;
  /** What another invoice could bill. */
  unbilled: Hundredths;
  /** Beyond the total, or beyond what a cancelled shoot keeps. */
  overbilled: Hundredths;
  /** The standing invoices that show another date than the shoot's. */
  moved: Invoice[];
  /** And those that show another tax. */
  retaxed: Invoice[];
}

/** A cancelled shoot can be, for the money that is kept. A postponed one has no date to put on it. */
export const canBeInvoiced = (studio: Studio, shoot: Shoot): boolean =>
  !isPostponed(studio, shoot) && !lacksPrice(shoot);

export function billingOf(studio: Studio, shoot: Shoot): Billing {
  const [standing, balance] = [billedFor(studio, shoot.id), balanceOf(studio, shoot)];
  const invoices = standing.map(({ invoice }) => invoice);
  const billed = total(standing, (each) => each.total);
  // A postponed shoot is expected back, so its invoices are not to be credited yet.
  const owed = isCancelledForGood(studio, shoot) ? balance.received : balance.total;
  const reissuable = canBeInvoiced(studio, shoot) && owed > 0 ? invoices : [];
  return {
    billed,
    unbilled: canBeInvoiced(studio, shoot) ? excess(owed, billed) : NO_MONEY,
    overbilled: excess(billed, owed),
    moved: reissuable.filter(({ shootDate }) => isActive(shoot) && shootDate !== shoot.date),
    retaxed: reissuable.filter(({ tax }) => !sameJson(tax ?? null, shoot.tax ?? null)),
  };
}

/**
 * Those that a new invoice takes the place of. A shoot has one rate, so any with another tax are
 * always among them. Reissuing one also takes in the others that a move has outdated.
 */
export function replacedInvoices(studio: Studio, shoot: Shoot, reissuedId?: string): Invoice[] {
  const { moved, retaxed } = billingOf(studio, shoot);
  const outdated = reissuedId ? [...moved, ...retaxed] : retaxed;
  return billedFor(studio, shoot.id)
    .map(({ invoice }) => invoice)
    .filter((invoice) => invoice.id === reissuedId || outdated.includes(invoice));
}
