import { sortedBy } from "@/utils/collections";

import { isCancelledForGood } from "../enquiries/postponed";
import { type Billed, billedFor } from "../invoices/invoices";
import { firmestFirst } from "../invoices/lines";
import {
  excess,
  type Hundredths,
  lesser,
  minus,
  NO_MONEY,
  plus,
  toHundredths,
  total,
  upTo,
} from "../money";
import type { Invoice, Payment, Shoot } from "../records";
import type { Studio } from "../studio";
import { type Balance, paymentsOf } from "./balance";
import { extrasFor } from "./bill";
import type { AgreedPart, Part } from "./due";

type BilledPart = AgreedPart & { partId: string };

const sumOf = (parts: AgreedPart[]): Hundredths => total(parts, ({ amount }) => amount);
const inDateOrder = (parts: AgreedPart[]): AgreedPart[] => sortedBy(parts, ({ dueOn }) => dueOn);

function natureOfPart({ lines }: Invoice, partId: string): Part["what"] {
  if (partId === "deposit" || partId === "balance") return partId;
  return lines.some(({ sourceId }) => sourceId === partId) ? "extra" : "instalment";
}

/** Nobody is asked for a refund back: what it took off a part of the plan passes to the last part. */
function withRefundsLast(parts: BilledPart[], plan: Part[], refunded: Hundredths): BilledPart[] {
  let passed = NO_MONEY;
  return parts.map((part) => {
    if (part === parts.at(-1)) return { ...part, amount: plus(part.amount, passed) };
    const planned = sumOf(plan.filter(({ id }) => id === part.partId));
    const share = lesser(excess(part.amount, planned), minus(refunded, passed));
    passed = plus(passed, share);
    return { ...part, amount: minus(part.amount, share) };
  });
}

/** A credit note comes off the last ones. */
function billedParts(
  { invoice, total: left }: Billed,
  plan: Part[],
  refunded: Hundredths,
): BilledPart[] {
  const parts = invoice.parts.map((part): BilledPart => ({
    ...part,
    what: natureOfPart(invoice, part.partId),
    id: `${invoice.id} ${part.partId}`,
    invoiceId: invoice.id,
    amount: toHundredths(part.amount),
  }));
  return upTo(left, withRefundsLast(parts, plan, refunded));
}

/** What the plan's parts hold beyond what was billed for them. Where that is too much, the latest count. */
function unbilledParts(plan: Part[], billed: BilledPart[]): AgreedPart[] {
  const beyond = plan.map((part) => ({
    ...part,
    amount: excess(part.amount, sumOf(billed.filter(({ partId }) => partId === part.id))),
  }));
  return upTo(excess(sumOf(plan), sumOf(billed)), beyond.reverse()).reverse();
}

/** Each payment fills, in date order, what was owed when it came. So a later sale leaves a paid invoice paid. */
function paidOff(agreed: AgreedPart[], payments: Payment[], received: Hundredths): Part[] {
  const parts = agreed.map((part) => ({ ...part, unpaid: part.amount }));
  const incoming = payments.flatMap(({ amount, createdAt, updatedAt }) =>
    amount > 0 ? { amount: toHundredths(amount), at: createdAt ?? updatedAt } : [],
  );
  for (const { amount, at } of upTo(received, incoming)) {
    let unspent = amount;
    for (const part of sortedBy(parts, ({ addedAt = "" }) => (addedAt > at ? addedAt : ""))) {
      const share = lesser(part.unpaid, unspent);
      part.unpaid = minus(part.unpaid, share);
      unspent = minus(unspent, share);
    }
  }
  return parts;
}

/** What is invoiced falls due as its invoice says, and only the rest by the shoot's plan. */
export function asInvoiced(studio: Studio, shoot: Shoot, plan: Part[], balance: Balance): Part[] {
  const invoices = billedFor(studio, shoot.id);
  if (invoices.length === 0) return plan;
  const overbilled = excess(
    total(invoices, (each) => each.total),
    balance.total,
  );
  const payments = paymentsOf(studio, shoot.id);
  const refunded = total(payments, ({ amount }) => excess(NO_MONEY, toHundredths(amount)));
  const billed = upTo(
    balance.total,
    firmestFirst(studio, shoot, invoices, overbilled).flatMap((each) =>
      billedParts(each, plan, refunded),
    ),
  );
  const lastAddedAt = [...invoices.map(({ invoice }) => invoice), ...extrasFor(studio, shoot.id)]
    .map(({ createdAt = "" }) => createdAt)
    .sort()
    .at(-1);
  const rest = unbilledParts(plan, billed).map((part) => ({
    ...part,
    addedAt: studio.extra.get(part.id)?.createdAt ?? lastAddedAt,
  }));
  // Nothing more falls due after a cancellation, so what is kept goes to the invoices first.
  const parts = isCancelledForGood(studio, shoot)
    ? [...inDateOrder(billed), ...rest.map((part) => ({ ...part, addedAt: lastAddedAt }))]
    : inDateOrder([...billed, ...rest]);
  return paidOff(parts, payments, balance.received);
}
