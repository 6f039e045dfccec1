import { sortedBy } from "@/utils/collections";
import { unlessBlank } from "@/utils/text";

import { sellerOf } from "../documents/parts";
import { isCancelledForGood } from "../enquiries/postponed";
import { type Hundredths, minus, NO_MONEY, toAmount, total, upTo } from "../money";
import { balanceOf } from "../payments/balance";
import { taxIn } from "../payments/bill";
import { DAYS_FOR_DEPOSIT, type Part, partsOf } from "../payments/due";
import type { Invoice, InvoiceLine, InvoicePart, Shoot } from "../records";
import { settingsOf } from "../settings";
import { shootTitle } from "../shoots/shootTypes";
import { type Studio, withRecords } from "../studio";
import { type Day, daysAfter, earlierDay, laterDay } from "../time";
import { billingOf, replacedInvoices } from "./billing";
import { daysToPayIn, type InvoiceForm } from "./invoiceForm";
import { billedFor, type InvoiceDraft } from "./invoices";
import { paidOf } from "./invoiceState";
import { linesLeft, PRICE_LINE, sumOfLines } from "./lines";

/** What the form is opened for. */
export interface InvoiceTask {
  shootId: string;
  /** The invoice that it takes the place of. */
  reissuedId?: string;
  spelling: Pick<Invoice, "currency" | "languageTag" | "region">;
}

/** Nothing is asked for by a day that has already passed. */
function dayByPlan({ dueOn, unpaid, awaitsConfirming }: Part, today: Day): Day {
  if (unpaid === 0) return earlierDay(dueOn, today);
  const planned = awaitsConfirming ? earlierDay(dueOn, daysAfter(today, DAYS_FOR_DEPOSIT)) : dueOn;
  return laterDay(planned, today);
}

function fixed(parts: Part[], daysToPay: number | undefined, today: Day): InvoicePart[] {
  const dated = parts.map((part) => ({
    partId: part.id,
    title: part.title,
    amount: toAmount(part.amount),
    dueOn:
      daysToPay === undefined || part.unpaid === 0
        ? dayByPlan(part, today)
        : daysAfter(today, daysToPay),
    addedAt: part.addedAt,
  }));
  return sortedBy(dated, ({ dueOn }) => dueOn);
}

/** What an unbilled amount is made up of. */
function chargeFor(
  studio: Studio,
  shoot: Shoot,
  unbilled: Hundredths,
): { lines: InvoiceLine[]; tax: Hundredths; parts: Part[] } {
  const [standing, balance] = [billedFor(studio, shoot.id), balanceOf(studio, shoot)];
  const parts = partsOf(studio, shoot).filter(({ invoiceId }) => !invoiceId);
  const billedTax = total(standing, ({ tax }) => tax);
  if (!isCancelledForGood(studio, shoot))
    return { lines: linesLeft(studio, shoot, standing), tax: minus(balance.tax, billedTax), parts };

  const tax = minus(taxIn(balance.received, shoot.tax), billedTax);
  const line = {
    sourceId: PRICE_LINE,
    title: "Cancelled booking",
    description: `${shootTitle(studio, shoot)}: the payments that are kept`,
    quantity: 1,
    amount: toAmount(sumOfLines({ total: unbilled, tax }, shoot.tax)),
  };
  const kept = upTo(unbilled, parts).map((part) => ({ ...part, unpaid: NO_MONEY }));
  return { lines: [line], tax, parts: kept };
}

/** An invoice for all that the shoot has not been billed for. Undefined where there is nothing. */
export function draftInvoice(
  present: Studio,
  { shootId, reissuedId, spelling }: InvoiceTask,
  form: InvoiceForm,
  today: Day,
): InvoiceDraft | undefined {
  const shoot = present.shoot.get(shootId);
  if (!shoot) return undefined;
  // As it will be once those that it replaces are credited.
  const studio = withRecords(
    present,
    replacedInvoices(present, shoot, reissuedId).map((invoice) => ({ ...invoice, total: 0 })),
  );
  const { unbilled } = billingOf(studio, shoot);
  if (unbilled === 0) return undefined;

  const { lines, tax, parts } = chargeFor(studio, shoot, unbilled);
  const daysToPay = daysToPayIn(form);
  return {
    ...spelling,
    shootId,
    issuedOn: today,
    seller: sellerOf(studio),
    buyer: {
      name: form.name.trim(),
      address: unlessBlank(form.address),
      taxNumber: unlessBlank(form.taxNumber),
    },
    clientName: studio.client.get(shoot.clientId)?.name,
    reference: unlessBlank(form.reference),
    shootDate: shoot.date,
    location: shoot.location,
    lines,
    tax: shoot.tax,
    taxAmount: toAmount(tax),
    total: toAmount(unbilled),
    prepaid: toAmount(paidOf(parts)),
    parts: fixed(parts, daysToPay, today),
    daysToPay,
    howToPay: unlessBlank(settingsOf(studio).howToPay),
    note: unlessBlank(form.note),
  };
}

/** What an accounts office would miss in it. */
export function gapsIn({ seller, buyer, tax }: InvoiceDraft): string[] {
  return [
    !seller.name && "your studio's name",
    !seller.address && "your address",
    tax && !seller.taxNumber && "your tax number",
    tax && !buyer.address && "the client's address",
  ].filter((gap) => typeof gap === "string");
}
