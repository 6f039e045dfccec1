import { bookkeeping, type Described, linkedShoot, owningShoot } from "./description";
import {
  count,
  creditedInvoice,
  day,
  flag,
  invoiceLines,
  invoiceParts,
  longText,
  maybe,
  money,
  party,
  pointer,
  signedMoney,
  tax,
  text,
} from "./fields";

export const PACKAGE: Described<"package"> = {
  name: "package",
  fields: {
    typeId: pointer("Shoot type", "shootType", "owner"),
    name: text("Name"),
    price: money("Price"),
    deposit: money("Deposit"),
    minutes: maybe(count("Length in minutes")),
    includes: maybe(longText("Includes")),
  },
  together: [["price", "deposit"]],
  onToday: "none",
};

export const EXTRA: Described<"extra"> = {
  name: "extra",
  fields: {
    shootId: owningShoot,
    title: text("Title"),
    amount: signedMoney("Amount"),
    quantity: maybe(count("Quantity")),
    dueOn: maybe(day("Due")),
    createdAt: bookkeeping,
  },
  onToday: "none",
};

export const PAYMENT: Described<"payment"> = {
  name: "payment",
  fields: {
    shootId: owningShoot,
    amount: signedMoney("Amount"),
    date: day("Date"),
    takesOff: maybe(money("Taken off the total")),
    method: maybe(text("Method")),
    note: maybe(text("Note")),
    createdAt: bookkeeping,
    number: maybe(count(null)),
    imported: maybe(flag(null)),
  },
  together: [["amount", "takesOff", "number"]],
  onToday: "none",
};

export const INVOICE: Described<"invoice"> = {
  name: "invoice",
  fields: {
    shootId: pointer(null, "shoot", "mentioned"),
    number: text(null),
    series: maybe(count(null)),
    mark: bookkeeping,
    pending: maybe(flag(null)),
    issuedOn: day(null),
    createdAt: bookkeeping,
    credits: maybe(creditedInvoice(null)),
    seller: party(null),
    buyer: party(null),
    clientName: bookkeeping,
    reference: bookkeeping,
    shootDate: day(null),
    location: bookkeeping,
    lines: invoiceLines(null),
    tax: maybe(tax(null)),
    taxAmount: signedMoney(null),
    total: signedMoney(null),
    prepaid: money(null),
    parts: invoiceParts(null),
    daysToPay: maybe(count(null)),
    howToPay: bookkeeping,
    note: bookkeeping,
    currency: text(null),
    languageTag: text(null),
    region: bookkeeping,
  },
  onToday: "none",
};

export const EXPENSE: Described<"expense"> = {
  name: "expense",
  fields: {
    date: day("Date"),
    amount: money("Amount"),
    category: text("Category"),
    shootId: linkedShoot,
    note: maybe(text("Note")),
  },
  onToday: "none",
};
