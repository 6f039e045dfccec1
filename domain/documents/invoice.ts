import { onLines, spoken } from "@/utils/text";

import { createFormats, type Formats } from "../formats";
import { type InvoiceDraft, isCreditNote, natureOf } from "../invoices/invoices";
import { type Hundredths, minus, negated, NO_MONEY, toHundredths, total, upTo } from "../money";
import { lineTotal, taxLabel } from "../payments/bill";
import type { InvoicePart } from "../records";
import type { ClientDocument, Sum } from "./document";
import { partyInWords } from "./parts";

// All of it comes from the invoice's own copy, and nothing from the studio or the device.

type OpenPart = Omit<InvoicePart, "amount"> & { amount: Hundredths };

/** Language, script and region. `Intl` throws at a tag that is malformed. */
const PLAIN_TAG = /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?/;

const bySpelling = new Map<string, Formats>();

export function formatsOfInvoice(invoice: InvoiceDraft): Formats {
  const languageTag = PLAIN_TAG.exec(invoice.languageTag)?.[0] ?? "en";
  const key = `${languageTag} ${invoice.currency}`;
  const formats =
    bySpelling.get(key) ??
    createFormats({
      languageTag,
      currencySymbol: invoice.currency,
      firstWeekday: 1,
      uses24Hours: true,
    });
  bySpelling.set(key, formats);
  return formats;
}

const leftToPay = (invoice: InvoiceDraft): Hundredths =>
  minus(toHundredths(invoice.total), toHundredths(invoice.prepaid));

/** What had been paid came off the first ones. */
function openParts(invoice: InvoiceDraft): OpenPart[] {
  const parts = invoice.parts.map((part) => ({ ...part, amount: toHundredths(part.amount) }));
  return upTo(leftToPay(invoice), parts.reverse()).reverse();
}

const isSpread = (parts: OpenPart[]): boolean => parts[0]?.dueOn !== parts.at(-1)?.dueOn;

function headline(
  invoice: InvoiceDraft,
  { dayWithYear, exactMoney }: Formats,
): ClientDocument["balance"] {
  const [{ credits }, open, whole] = [invoice, openParts(invoice), toHundredths(invoice.total)];
  if (credits) {
    const detail = `Against invoice ${credits.number} of ${dayWithYear(credits.issuedOn)}.`;
    return { label: "Credited", detail, amount: whole };
  }
  if (!open[0]) return { label: "Paid in full", detail: "Thank you.", amount: whole };
  const { dueOn } = open[0];
  const first = total(open, (part) => (part.dueOn === dueOn ? part.amount : NO_MONEY));
  const what = isSpread(open) ? `The first ${exactMoney(first)} is due` : "Due";
  return {
    label: "To pay",
    detail: `${what} on ${dayWithYear(dueOn)}.`,
    amount: leftToPay(invoice),
  };
}

/** They add up from top to bottom, whether the tax is included or added. */
function sumsOfInvoice(invoice: InvoiceDraft, formats: Formats): Sum[] {
  const [{ tax }, whole, taxed] = [
    invoice,
    toHundredths(invoice.total),
    toHundredths(invoice.taxAmount),
  ];
  const sums: Sum[] = [{ label: "Total", amount: whole, isTotal: true }];
  if (tax) {
    sums.unshift(
      { label: `Without ${tax.name}`, amount: minus(whole, taxed) },
      { label: spoken(taxLabel(tax, formats), !tax.added && "in the prices"), amount: taxed },
    );
  }
  if (invoice.prepaid === 0) return sums;
  return [
    ...sums,
    { label: "Already paid", amount: negated(toHundredths(invoice.prepaid)) },
    { label: "Left to pay", amount: leftToPay(invoice), isTotal: true },
  ];
}

/** An invoice or a credit note. A preview has no number. */
export function invoiceAsDocument(invoice: InvoiceDraft, number?: string): ClientDocument {
  const { seller, buyer, reference } = invoice;
  const [formats, open] = [formatsOfInvoice(invoice), openParts(invoice)];
  const plan = open.map(({ title, dueOn, amount }) => ({
    label: title,
    when: `Due ${formats.shortDay(dueOn)}`,
    amount,
  }));
  return {
    title: invoice.tax && !isCreditNote(invoice) ? "Tax invoice" : natureOf(invoice),
    references: [
      ...(number ? [`No. ${number}`] : []),
      `Issued ${formats.shortDay(invoice.issuedOn)}`,
    ],
    sender: { name: seller.name, details: partyInWords(seller) },
    recipient: { heading: "For", lead: buyer.name, text: partyInWords(buyer) },
    subject: {
      heading: "Shoot",
      lead: formats.fullDay(invoice.shootDate),
      text: onLines(invoice.location, reference && `Your reference: ${reference}`),
    },
    balance: headline(invoice, formats),
    lines: invoice.lines.map((line) => ({
      label: line.title,
      description: line.description,
      units: { quantity: line.quantity, price: toHundredths(line.amount) },
      amount: lineTotal(line),
    })),
    sums: sumsOfInvoice(invoice, formats),
    ledgers: isSpread(open) ? [{ heading: "When to pay", entries: plan }] : [],
    closing: [
      { heading: "How to pay", text: open.length > 0 ? invoice.howToPay : undefined },
      { heading: "Note", text: invoice.note },
    ],
  };
}
