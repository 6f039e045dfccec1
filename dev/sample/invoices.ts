import type { Content, Envelope, Invoice } from "@/domain/records";

import { NORTHWIND } from "./clients";
import { idOf, type SampleKit } from "./kit";
import { PAYING, STUDIO, TAX } from "./settings";

const HEADING = { seller: STUDIO, buyer: NORTHWIND, ...PAYING, languageTag: "en-US", region: "US" };

const eventFor = (amount: number): Pick<Invoice, "lines" | "total"> => ({
  lines: [{ sourceId: "price", title: "Corporate event", quantity: 1, amount }],
  total: amount,
});

/** One is overdue. Another lacked its order number, so it was credited, issued again and paid. */
export function sampleInvoices({ all, day, at }: SampleKit): Envelope[] {
  const issued = (
    number: string,
    daysAway: number,
  ): Pick<Invoice, "number" | "issuedOn" | "createdAt"> => ({
    number,
    issuedOn: day(daysAway),
    createdAt: at(daysAway, "22:00"),
  });
  const credited: Content<Invoice> = {
    ...HEADING,
    ...issued("INV-0042", -12),
    ...eventFor(1200),
    shootId: idOf("shoot", 1),
    shootDate: day(0),
    location: "Pier 4",
    tax: TAX,
    taxAmount: 109.09,
    prepaid: 300,
    parts: [
      { partId: "deposit", title: "Deposit", amount: 300, dueOn: day(-13) },
      { partId: "balance", title: "Balance", amount: 900, dueOn: day(0) },
    ],
  };
  return all("invoice", [
    {
      ...HEADING,
      ...issued("INV-0041", -41),
      ...eventFor(1500),
      shootId: idOf("shoot", 12),
      reference: "PO 7731",
      shootDate: day(-41),
      location: "Grand Hotel",
      taxAmount: 0,
      prepaid: 400,
      parts: [
        { partId: "deposit", title: "Deposit", amount: 400, dueOn: day(-54) },
        { partId: "balance", title: "Balance", amount: 1100, dueOn: day(-41) },
      ],
    },
    credited,
    {
      ...credited,
      ...issued("INV-0043", -11),
      ...eventFor(-credited.total),
      credits: {
        invoiceId: idOf("invoice", 1),
        number: credited.number,
        issuedOn: credited.issuedOn,
      },
      taxAmount: -credited.taxAmount,
      prepaid: 0,
      parts: [],
      howToPay: undefined,
    },
    { ...credited, ...issued("INV-0044", -10), reference: "PO 7802" },
  ]);
}
