import { capitalised } from "@/utils/text";

import type { Formats } from "../formats";
import { isCreditNote, natureOf } from "../invoices/invoices";
import { invoiceStanding } from "../invoices/invoiceState";
import { shownNumber } from "../invoices/numbers";
import type { Invoice } from "../records";
import type { Studio } from "../studio";
import type { Now } from "../time";
import { writeCsv } from "./csv";
import { asText } from "./spreadsheetText";

/** A credit note is negative, so each column of amounts adds up as the list does. */
export function invoicesCsv(
  studio: Studio,
  invoices: Invoice[],
  now: Now,
  formats: Formats,
): Promise<string[]> {
  const { editableMoney, decimal } = formats;
  return writeCsv(
    invoices,
    (invoice) => ({ invoice, ...invoiceStanding(studio, invoice, now) }),
    {
      Number: ({ invoice }) => asText(shownNumber(invoice)),
      Kind: ({ invoice }) => natureOf(invoice),
      "Invoice date": ({ invoice }) => invoice.issuedOn,
      "Due date": ({ dueOn }) => dueOn,
      "Billed to": ({ invoice }) => asText(invoice.buyer.name),
      "Before tax": ({ beforeTax }) => editableMoney(beforeTax),
      "Tax name": ({ invoice }) => asText(invoice.tax?.name),
      "Tax rate": ({ invoice }) => invoice.tax && decimal(invoice.tax.rate),
      Tax: ({ tax }) => editableMoney(tax),
      Total: ({ total }) => editableMoney(total),
      Paid: ({ paid }) => editableMoney(paid),
      "Still owed": ({ remaining }) => editableMoney(remaining),
      Currency: ({ invoice }) => asText(invoice.currency),
      Status: ({ invoice, state }) => (isCreditNote(invoice) ? undefined : capitalised(state)),
      "Credits invoice": ({ invoice }) => asText(invoice.credits?.number),
      "Date of supply": ({ invoice }) => invoice.shootDate,
      "Their reference": ({ invoice }) => asText(invoice.reference),
      "Their tax number": ({ invoice }) => asText(invoice.buyer.taxNumber),
      "Their address": ({ invoice }) => asText(invoice.buyer.address),
    },
    formats,
  );
}
