import { isCancelledForGood } from "../enquiries/postponed";
import { type Hundredths, minus, negated, toAmount, total } from "../money";
import { balanceOf } from "../payments/balance";
import { taxIn } from "../payments/bill";
import { partsOf } from "../payments/due";
import type { Invoice, InvoiceLine, Shoot } from "../records";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { billingOf } from "./billing";
import { type Billed, billedBy, billedFor, fullNumber, type InvoiceDraft } from "./invoices";
import { paidOf } from "./invoiceState";
import {
  billedLines,
  firmestFirst,
  linesBetween,
  linesLeft,
  PRICE_LINE,
  sumOfLines,
} from "./lines";

/** By how much an invoice is lowered. */
interface Credit {
  total: Hundredths;
  tax: Hundredths;
  lines: InvoiceLine[];
}

/** It names the parties, the tax and the currency as its invoice did, whatever they are now. */
function creditNote(invoice: Invoice, credit: Credit, today: Day): InvoiceDraft {
  const { shootId, seller, buyer, reference, shootDate, location, tax } = invoice;
  const { currency, languageTag, region } = invoice;
  return {
    ...{ shootId, seller, buyer, reference, shootDate, location, tax },
    ...{ currency, languageTag, region },
    issuedOn: today,
    credits: { invoiceId: invoice.id, number: fullNumber(invoice), issuedOn: invoice.issuedOn },
    lines: credit.lines,
    taxAmount: toAmount(negated(credit.tax)),
    total: toAmount(negated(credit.total)),
    prepaid: 0,
    parts: [],
  };
}

const inFull = (billed: Billed): Credit => ({
  total: billed.total,
  tax: billed.tax,
  lines: linesBetween(billedLines([billed]), []),
});

/** For all that is left of an invoice. Undefined where nothing is. */
export function wholeCredit(
  studio: Studio,
  invoice: Invoice,
  today: Day,
): InvoiceDraft | undefined {
  const billed = billedBy(studio, invoice);
  return billed.total > 0 ? creditNote(invoice, inFull(billed), today) : undefined;
}

function allBut(kept: Hundredths, billed: Billed): Credit {
  if (kept === 0) return inFull(billed);
  const { tax } = billed.invoice;
  const credit = { total: minus(billed.total, kept), tax: minus(billed.tax, taxIn(kept, tax)) };
  const line = {
    sourceId: PRICE_LINE,
    title: "Cancelled booking",
    description: "What was invoiced, less the payments that are kept",
    quantity: 1,
    amount: toAmount(negated(sumOfLines(credit, tax))),
  };
  return { ...credit, lines: [line] };
}

function cancellationCredit(studio: Studio, shoot: Shoot, today: Day): InvoiceDraft | undefined {
  const parts = partsOf(studio, shoot);
  for (const billed of billedFor(studio, shoot.id)) {
    const kept = paidOf(parts.filter(({ invoiceId }) => invoiceId === billed.invoice.id));
    if (kept < billed.total) return creditNote(billed.invoice, allBut(kept, billed), today);
  }
  return undefined;
}

function loweringCredit(
  studio: Studio,
  shoot: Shoot,
  overbilled: Hundredths,
  today: Day,
): InvoiceDraft | undefined {
  const [standing, balance] = [billedFor(studio, shoot.id), balanceOf(studio, shoot)];
  const lines = linesLeft(studio, shoot, standing);
  const lowered = firmestFirst(studio, shoot, standing, overbilled).at(-1);
  if (!lowered) return undefined;
  const tax = minus(
    total(standing, (each) => each.tax),
    balance.tax,
  );
  const credit = overbilled < lowered.total ? { total: overbilled, tax, lines } : inFull(lowered);
  return creditNote(lowered.invoice, credit, today);
}

/** The next one that brings what was billed down to what is owed. Each lowers one invoice. */
export function nextCredit(studio: Studio, shootId: string, today: Day): InvoiceDraft | undefined {
  const shoot = studio.shoot.get(shootId);
  if (!shoot) return undefined;
  const { overbilled, retaxed } = billingOf(studio, shoot);
  if (overbilled === 0 || retaxed.length > 0) return undefined;
  return isCancelledForGood(studio, shoot)
    ? cancellationCredit(studio, shoot, today)
    : loweringCredit(studio, shoot, overbilled, today);
}
