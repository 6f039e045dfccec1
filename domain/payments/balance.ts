import { sortedBy } from "@/utils/collections";

import { pointingBy } from "../kinds/pointers";
import { excess, type Hundredths, lesser, NO_MONEY, toHundredths, total } from "../money";
import type { Payment, Shoot } from "../records";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { type Bill, billOf, extrasFor } from "./bill";

export type PaymentStatus = "unpaid" | "partly paid" | "deposit paid" | "paid" | "price?";

/** Every figure about one shoot's money. Screens, totals and documents all start from here. */
export interface Balance extends Bill {
  deposit: Hundredths;
  paidAmount: Hundredths;
  /** What was paid, up to the total. */
  received: Hundredths;
  remaining: Hundredths;
  overpaid: Hundredths;
  status: PaymentStatus;
}

export interface Totals {
  count: number;
  booked: Hundredths;
  deposits: Hundredths;
  received: Hundredths;
  remaining: Hundredths;
}

const forShoot = pointingBy("payment", "shootId");

export const sumOfAmounts = (entries: Iterable<{ amount: number }>): Hundredths =>
  total(entries, ({ amount }) => toHundredths(amount));

/** Never below zero, though two offline devices can each refund the same payment. */
export const netPaid = (payments: readonly Pick<Payment, "amount">[]): Hundredths =>
  excess(sumOfAmounts(payments), NO_MONEY);

/** Oldest first. */
export function paymentsOf(studio: Studio, shootId: string): Payment[] {
  return sortedBy(
    forShoot(studio, shootId),
    ({ date, createdAt, updatedAt, id }) => date + (createdAt ?? updatedAt) + id,
  );
}

/** Its price is 0 only because an import could not read it. */
export const lacksPrice = ({ price, unread }: Shoot): boolean =>
  price === 0 && unread?.includes("price") === true;

function paymentStatus(bill: Bill, deposit: Hundredths, paidAmount: Hundredths): PaymentStatus {
  if (paidAmount >= bill.total) return "paid";
  if (paidAmount === 0) return "unpaid";
  return paidAmount >= deposit ? "deposit paid" : "partly paid";
}

export function balanceOf(studio: Studio, shoot: Shoot): Balance {
  const payments = forShoot(studio, shoot.id);
  const bill = billOf(shoot, extrasFor(studio, shoot.id), payments);
  const deposit = lesser(toHundredths(shoot.deposit), bill.total);
  const paidAmount = netPaid(payments);
  return Object.assign(bill, {
    deposit,
    paidAmount,
    received: lesser(paidAmount, bill.total),
    remaining: excess(bill.total, paidAmount),
    overpaid: lacksPrice(shoot) ? NO_MONEY : excess(paidAmount, bill.total),
    status: lacksPrice(shoot) ? "price?" : paymentStatus(bill, deposit, paidAmount),
  });
}

/** Cancelled shoots count in no total. */
export function totalsOf(studio: Studio, shoots: readonly Shoot[]): Totals {
  const balances = shoots.filter(isActive).map((shoot) => balanceOf(studio, shoot));
  return {
    count: balances.length,
    booked: total(balances, (balance) => balance.total),
    deposits: total(balances, ({ deposit }) => deposit),
    received: total(balances, ({ received }) => received),
    remaining: total(balances, ({ remaining }) => remaining),
  };
}
