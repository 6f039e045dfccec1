import { groupBy, sortedBy } from "@/utils/collections";
import { dotted } from "@/utils/text";

import { type Hundredths, minus, toAmount, total } from "../money";
import { balanceOf } from "../payments/balance";
import { type Bill, extrasOf, lineTotal } from "../payments/bill";
import type { InvoiceLine, Shoot, Tax } from "../records";
import { shootTitle } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import type { Billed } from "./invoices";

export const PRICE_LINE = "price";

/** What the lines of a bill come to: they hold the tax, unless that is added. */
export const sumOfLines = (bill: Pick<Bill, "total" | "tax">, tax: Tax | undefined): Hundredths =>
  tax?.added ? minus(bill.total, bill.tax) : bill.total;

/** The price, then the extras and discounts. */
export function soldLines(studio: Studio, shoot: Shoot): InvoiceLine[] {
  return [
    {
      sourceId: PRICE_LINE,
      title: dotted(shootTitle(studio, shoot), shoot.package?.name),
      description: shoot.package?.includes,
      quantity: 1,
      amount: shoot.price,
    },
    ...extrasOf(studio, shoot.id).map(({ id, title, quantity, amount }) => ({
      sourceId: id,
      title,
      quantity: quantity ?? 1,
      amount,
    })),
  ];
}

function refundLine(bill: Bill, tax: Tax | undefined): InvoiceLine {
  const amount = toAmount(minus(sumOfLines(bill, tax), bill.sum));
  return { sourceId: "refunds", title: "Refunded", quantity: 1, amount };
}

export const billedLines = (billed: Billed[]): InvoiceLine[] =>
  billed
    .flatMap(({ invoice, creditNotes }) => [invoice, ...creditNotes])
    .flatMap(({ lines }) => lines);

/** As so many more or fewer at the line's own price, if that comes out exactly, or else as one sum. */
function lineFor(change: Hundredths, line: InvoiceLine, more: number): InvoiceLine {
  const quantity = Number(Math.abs(more).toFixed(4));
  const counted = { ...line, quantity, amount: Math.sign(more) * line.amount };
  return lineTotal(counted) === change
    ? counted
    : { ...line, quantity: 1, amount: toAmount(change) };
}

/** The lines that turn what was billed into what is wanted. */
export function linesBetween(billed: InvoiceLine[], wanted: InvoiceLine[]): InvoiceLine[] {
  const bySource = groupBy([...wanted, ...billed], ({ sourceId }) => sourceId);
  return [...bySource.values()].flatMap(([line, ...others]) => {
    if (!line) return [];
    const [now, before] = wanted.includes(line) ? [[line], others] : [[], [line, ...others]];
    const change = minus(total(now, lineTotal), total(before, lineTotal));
    if (change === 0) return [];
    const countOf = (lines: InvoiceLine[]): number =>
      lines.reduce(
        (sum, { quantity, amount }) => sum + quantity * Math.sign(amount * line.amount),
        0,
      );
    const isAltered = now.length > 0 && before.length > 0;
    const description = isAltered ? "Change from what was invoiced before" : line.description;
    return lineFor(change, { ...line, description }, countOf(now) - countOf(before));
  });
}

/** The lines that turn what these invoices bill into what the shoot now comes to. */
export function linesLeft(studio: Studio, shoot: Shoot, standing: Billed[]): InvoiceLine[] {
  const wanted = [...soldLines(studio, shoot), refundLine(balanceOf(studio, shoot), shoot.tax)];
  return linesBetween(billedLines(standing), wanted);
}

/**
 * What is overbilled comes off the last of these: one that billed what has fallen, then one that is
 * large enough to take it all, then the newest.
 */
export function firmestFirst(
  studio: Studio,
  shoot: Shoot,
  standing: Billed[],
  overbilled: Hundredths,
): Billed[] {
  if (overbilled === 0) return standing;
  const fallen = linesLeft(studio, shoot, standing).flatMap(({ sourceId, amount }) =>
    amount < 0 ? sourceId : [],
  );
  const hasFallen = ({ invoice }: Billed): boolean =>
    invoice.lines.some(({ sourceId }) => fallen.includes(sourceId));
  return sortedBy(
    standing,
    (each) => 2 * Number(hasFallen(each)) + Number(each.total >= overbilled),
  );
}
