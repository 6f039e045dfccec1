import type { Amount } from "../money";
import type { Day } from "../time";
import type { Envelope, Stamp } from "./envelope";

export interface Package extends Envelope {
  kind: "package";
  typeId: string;
  name: string;
  price: Amount;
  deposit: Amount;
  minutes?: number;
  includes?: string;
}

/** A booking's copy, which later changes to the price list leave alone. */
export type BookedPackage = Pick<Package, "name" | "includes">;

export interface Tax {
  name: string;
  /** In percent. */
  rate: number;
  /** Whether it comes on top of prices. Otherwise they include it. */
  added: boolean;
}

export interface Instalment {
  id: string;
  amount: Amount;
  dueOn: Day;
}

/** Something sold beside a shoot's price, or a discount on it. */
export interface Extra extends Envelope {
  kind: "extra";
  shootId: string;
  title: string;
  /** For one. Negative for a discount. */
  amount: Amount;
  quantity?: number;
  /** Otherwise it is part of the balance. */
  dueOn?: Day;
  createdAt?: Stamp;
}

export interface Payment extends Envelope {
  kind: "payment";
  shootId: string;
  /** Negative for a refund. */
  amount: Amount;
  date: Day;
  /** How much of a refund comes off the shoot's total, tax included. */
  takesOff?: Amount;
  method?: string;
  note?: string;
  createdAt?: Stamp;
  /** Counts a shoot's payments of one amount. Two with one number were entered unaware of each other. */
  number?: number;
  /** Set if it came from a file. Read it with `importedPayments`, since 1.0 did not say. */
  imported?: boolean;
}

/** The studio or its client, as an invoice names them. */
export interface Party {
  name: string;
  address?: string;
  taxNumber?: string;
  contact?: string;
}

export interface InvoiceLine {
  /** What it bills: an extra's id, "price" or "refunds". */
  sourceId: string;
  title: string;
  description?: string;
  quantity: number;
  /** For one, with tax unless that is added. */
  amount: Amount;
}

/** A share of an invoice that falls due on one day. */
export interface InvoicePart {
  /** The part of the shoot's plan whose place it takes. */
  partId: string;
  title: string;
  amount: Amount;
  dueOn: Day;
  /** When it came on top of an earlier invoice. */
  addedAt?: Stamp;
}

export interface Numbering {
  number: string;
  /** Counts the times that the user has set a first number. */
  series?: number;
  /** Follows the number, where another device may have given out the same. */
  mark?: string;
  /** Set until the number is final, and may be shown. */
  pending?: boolean;
}

/** An invoice or a credit note. It holds a copy of all that it says, so that nothing can change it. */
export interface Invoice extends Envelope, Numbering {
  kind: "invoice";
  shootId: string;
  issuedOn: Day;
  createdAt?: Stamp;
  /** Makes it a credit note, whose amounts are negative. */
  credits?: { invoiceId: string; number: string; issuedOn: Day };
  seller: Party;
  buyer: Party;
  /** What the shoot's client was called, who may not be the buyer. It is not printed. */
  clientName?: string;
  /** The client's own, such as an order number. */
  reference?: string;
  shootDate: Day;
  location?: string;
  lines: InvoiceLine[];
  tax?: Tax;
  /** The part of the total that is tax. */
  taxAmount: Amount;
  total: Amount;
  /** How much of it had been paid when it was issued. */
  prepaid: Amount;
  /** In date order. They come to the total, and a credit note has none. */
  parts: InvoicePart[];
  /** Set if it was given so many days, in place of the shoot's plan. */
  daysToPay?: number;
  howToPay?: string;
  note?: string;
  currency: string;
  /** The device's, which set the spelling of amounts and dates, and the size of the paper. */
  languageTag: string;
  region?: string;
}

export interface Expense extends Envelope {
  kind: "expense";
  date: Day;
  amount: Amount;
  category: string;
  shootId?: string;
  note?: string;
}
