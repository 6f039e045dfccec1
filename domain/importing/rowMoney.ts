import { moneyProblem, typedMoney } from "../inputRules";
import { excess, type Hundredths, NO_MONEY, plus } from "../money";
import { netPaid } from "../payments/balance";
import { type PaymentLine, readPaymentLines } from "../transfer/paymentLines";
import type { Column } from "./columns";
import { holdsDate } from "./dates";
import { type FigureRounder, mayLackDigits } from "./figures";
import { Unreadable } from "./parsedFile";
import { asNote, refuseCell, type SheetRow } from "./sheetRow";

const NOTHING =
  /^(|\W?\s*[-–—]\s*\W?|n\/?a|tb[acd]|none|free|no?|false|(un|not )paid|pending|(over)?due)$/i;
const YES = /^(y|yes|x|[✓✔✅]\uFE0F?|true|(fully )?paid|(paid )?in full|ja)$/i;
const SETTLED = /^(\W?\s*[-–—]\s*\W?|none|paid)$/i;
const ONLY_DEPOSIT = /^(deposit|retainer)( paid| received| only)?$/i;
const PERCENTAGE = /^(\d{1,3}(?:[.,]\d+)?)\s?%$/;

export const AMOUNT_COLUMNS: Column[] = [
  "price",
  "deposit",
  "depositPaid",
  "balancePaid",
  "paid",
  "balance",
  "slotPrice",
  "slotDeposit",
];

export interface RowMoney {
  price: Hundredths;
  deposit: Hundredths;
  /** Undefined where the row does not say. */
  paid: Hundredths | undefined;
  depositPaid: Hundredths | undefined;
  payments?: PaymentLine[];
  /** What can't be counted, such as "Payment status: Partial". */
  notes: string[];
  remark?: string;
}

export function digitsRemark(row: SheetRow): string | undefined {
  const cell = AMOUNT_COLUMNS.map(row.one).find(mayLackDigits);
  return cell && `The spreadsheet wrote “${cell}”, and may have rounded that amount.`;
}

export function moneyAsNotes(row: SheetRow, currency: string): RowMoney {
  const told = ([...AMOUNT_COLUMNS, "paymentStatus", "payments"] as const).filter((column) =>
    row.one(column),
  );
  return {
    price: NO_MONEY,
    deposit: NO_MONEY,
    paid: NO_MONEY,
    depositPaid: undefined,
    notes: [`Amounts in ${currency}`, ...told.map((column) => asNote(row, column))],
    remark: `Its amounts are in ${currency}, and go to its notes.`,
  };
}

/** What was paid is told in many ways. A figure counts before a word, and a word before a blank. */
export function moneyIn(
  row: SheetRow,
  currency: string,
  round: FigureRounder,
  isCancelled: boolean,
): RowMoney {
  function figure(column: Column, whenYes?: Hundredths): Hundredths | undefined {
    const cell = round(row.one(column));
    if (NOTHING.test(cell)) return undefined;
    const problem = moneyProblem(cell, currency);
    // Many note the day of a payment in place of a tick.
    if (problem && whenYes !== undefined && (YES.test(cell) || holdsDate(cell))) return whenYes;
    refuseCell(row, column, problem);
    return typedMoney(cell, currency);
  }

  const price = figure("price") ?? figure("slotPrice") ?? NO_MONEY;

  /** A figure, or a percentage of the price. */
  function part(column: Column, whenYes?: Hundredths): Hundredths | undefined {
    const percent = PERCENTAGE.exec(row.one(column))?.[1]?.replace(",", ".");
    return percent
      ? (Math.round((price * Number(percent)) / 100) as Hundredths)
      : figure(column, whenYes);
  }

  const agreed = YES.test(row.one("deposit"))
    ? undefined
    : (part("deposit") ?? part("slotDeposit"));
  const depositPaid = part("depositPaid", agreed ?? NO_MONEY);
  const deposit = agreed ?? depositPaid ?? NO_MONEY;
  if (deposit > price) throw new Unreadable("The deposit is more than the price.");

  function inWords(cell: string): Hundredths | undefined {
    if (ONLY_DEPOSIT.test(cell)) return deposit;
    return YES.test(cell) ? price : cell && NOTHING.test(cell) ? NO_MONEY : undefined;
  }

  function paidSoFar(): Hundredths | undefined {
    const stated = ONLY_DEPOSIT.test(row.one("paid")) ? deposit : part("paid", price);
    if (stated !== undefined) return stated;
    const rest = part("balancePaid", excess(price, deposit));
    if (rest) return plus(depositPaid ?? deposit, rest);
    const balance = SETTLED.test(row.one("balance")) ? NO_MONEY : part("balance");
    if (balance) return excess(price, balance);
    // A cancelled shoot owes nothing, whatever was paid for it.
    if (balance === 0 && !isCancelled && !row.one("paid")) return price;

    const status = row.one("status");
    const said = inWords(row.one("paymentStatus") || (/paid/i.test(status) ? status : ""));
    const isTracked = row.has("paid") || row.has("balancePaid") || row.one("paymentStatus");
    return isTracked || said !== undefined ? said || depositPaid || NO_MONEY : undefined;
  }

  const history = row.one("payments");
  const payments = history ? readPaymentLines(history) : undefined;
  if (payments) {
    const listed = netPaid(payments);
    const paid = part("paid", price) ?? listed;
    refuseCell(row, "paid", paid < listed ? "Its payment history adds up to more." : undefined);
    return { price, deposit, depositPaid, paid, payments, notes: [] };
  }

  const paid = paidSoFar();
  const told = (["paymentStatus", "paid", "depositPaid", "deposit"] as const).find((column) => {
    const cell = round(row.one(column));
    return !NOTHING.test(cell) && !PERCENTAGE.test(cell) && moneyProblem(cell, currency);
  });
  const money = { price, deposit, depositPaid, paid };
  if (history)
    return {
      ...money,
      notes: [asNote(row, "payments")],
      remark: "Its payment history can't be read, and goes to its notes.",
    };
  return told && price && !paid && !depositPaid
    ? { ...money, notes: [asNote(row, told)], remark: "It doesn't say how much was paid." }
    : { ...money, notes: [] };
}
