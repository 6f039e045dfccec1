import { excess, type Hundredths, lesser, NO_MONEY, toAmount } from "../money";
import { netPaid } from "../payments/balance";
import type { ShootStatus } from "../records";
import type { Day } from "../time";
import { type PaymentLine, readPaymentLines } from "../transfer/paymentLines";
import type { Column } from "./columns";
import { mayLackDigits } from "./figures";
import {
  cellSaying,
  type MoneyCell,
  type MoneyConventions,
  paymentDay,
  readMoneyCell,
} from "./moneyCell";
import {
  atLeast,
  type Claim,
  claimOnParts,
  claimOnWhole,
  type Dispute,
  paidOf,
  type Terms,
  weigh,
} from "./paidClaims";
import type { Unread } from "./parsedFile";
import { discountIn, refundIn } from "./reductions";
import { asNote, type SheetRow } from "./sheetRow";

export const AMOUNT_COLUMNS: Column[] = [
  "price",
  "discount",
  "deposit",
  "depositPaid",
  "balancePaid",
  "paid",
  "balance",
  "refunded",
  "slotPrice",
  "slotDeposit",
];

export const PAYMENT_DAY_COLUMNS: Column[] = ["paidOn", "depositPaidOn", "balancePaidOn"];

const ON_WHOLE = ["paid", "paymentStatus", "status"] as const;
const ON_PAYING = [...ON_WHOLE, "depositPaid", "balancePaid", "balance"] as const;

const ABOUT_MONEY = /paid|payment|deposit|retainer|refund/i;

type Cells = Record<(typeof ON_PAYING)[number], MoneyCell>;

export interface PaidConventions extends MoneyConventions {
  /** The column that the user has said to believe. Until then the dispute is asked about. */
  trusted(dispute: Dispute, row: SheetRow): string | undefined;
}

export interface RowMoney extends Terms {
  /** Undefined where the row does not say. */
  paid: Hundredths | undefined;
  depositPaid?: Hundredths;
  payments?: PaymentLine[];
  /** The cells that could not be read. */
  rough: Column[];
  unread: Unread[];
  notes: string[];
  remarks: (string | false)[];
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
    rough: [],
    unread: ["price"],
    notes: [`Amounts in ${currency}`, ...told.map((column) => asNote(row, column))],
    remarks: [`Its amounts are in ${currency}, and go to its notes.`],
  };
}

function cellsIn(row: SheetRow, price: Hundredths, conventions: MoneyConventions): Cells {
  const read = (column: Column): MoneyCell => readMoneyCell(row.one(column), price, conventions);
  function part(column: Column): MoneyCell {
    const cell = read(column);
    return price > 0 && cell.amount > price ? cellSaying("rough") : cell;
  }
  /** Outside the app's own files, a 1 is more likely a tick than a sum. */
  const tick = (column: Column, cell: MoneyCell): MoneyCell =>
    row.one(column) === "1" && !row.has("payments") ? cellSaying("rough") : cell;
  return {
    paid: tick("paid", read("paid")),
    paymentStatus: tick("paymentStatus", read("paymentStatus")),
    status: ABOUT_MONEY.test(row.one("status")) ? read("status") : cellSaying("blank"),
    depositPaid: tick("depositPaid", part("depositPaid")),
    balancePaid: tick("balancePaid", part("balancePaid")),
    balance: part("balance"),
  };
}

/** What the row says was paid, then what its balance implies. */
function claimsIn(row: SheetRow, cells: Cells, terms: Terms, status?: ShootStatus): Claim[] {
  const { price, deposit } = terms;
  const said = [
    ...ON_WHOLE.map((column) => claimOnWhole(column, cells[column], terms)),
    claimOnParts(cells.depositPaid, cells.balancePaid, terms),
  ].filter((claim) => claim !== undefined);
  const { says, amount: owed } = cells.balance;
  const isFigure = says === "amount" || says === "none" || /^paid/i.test(row.one("balance"));
  const words = ON_WHOLE.map((column) => cells[column].says);
  // A shoot that is cancelled or "written off" owes nothing, whatever was paid for it.
  const isClosed = owed === 0 && (status === "cancelled" || words.includes("rough"));
  if (!isFigure || says === "rough" || price === 0 || isClosed) return said;

  // Many a balance is only the price less the deposit, and stays so whatever is paid.
  const isStatic = owed === excess(price, deposit);
  const isPartlyPaid = words.includes("some") || words.includes("deposit");
  const wouldSay = row.has("paid") || row.has("paymentStatus") || cells.status.says !== "blank";
  const isTold =
    row.has("depositPaid") ||
    said.some(({ least }) => least > 0) ||
    (!isPartlyPaid && (wouldSay || status === "planned"));
  if (isStatic && isTold) return said;
  const paid = excess(price, owed);
  return [...said, atLeast("balance", paid, owed > 0 ? paid : Infinity)];
}

/** The deposit and the rest, each as a payment of its own if the row has its day. */
function datedPayments(
  row: SheetRow,
  cells: Cells,
  { paid, deposit }: { paid: Hundredths; deposit: Hundredths },
  conventions: MoneyConventions,
): PaymentLine[] | undefined {
  const dayIn = (column: Column): Day | undefined =>
    row.one(column) ? paymentDay(row.one(column), conventions) : undefined;
  const first = cells.depositPaid.day ?? dayIn("depositPaidOn");
  const ofBalance = cells.balancePaid.day ?? dayIn("balancePaidOn");
  const last = ofBalance ?? cells.paid.day ?? cells.paymentStatus.day ?? dayIn("paidOn");
  const apart = paidOf(deposit, cells.depositPaid) || (first || ofBalance ? deposit : NO_MONEY);
  const down = lesser(apart, paid);
  const dated = (date: Day | undefined, sum: Hundredths): PaymentLine[] =>
    date && sum > 0 ? [{ date, amount: toAmount(sum) }] : [];
  const payments = [
    ...dated(first ?? (down === paid ? last : undefined), down),
    ...dated(last, excess(paid, down)),
  ];
  return payments.length > 0 ? payments : undefined;
}

const isSum = ({ says }: MoneyCell): boolean => ["amount", "blank", "none"].includes(says);

const tellsOfMoney = (cell: MoneyCell): boolean => cell.amount > 0 || !isSum(cell);

/** "Partial" needs a sum from elsewhere in the row, and so does a tick. */
function unclearAmong(cells: Cells, lacksSum: boolean): Column[] {
  const unclear = lacksSum ? ["rough", "some", "deposit", "yes"] : ["rough"];
  return ON_PAYING.filter((column) => unclear.includes(cells[column].says));
}

export function moneyIn(
  row: SheetRow,
  conventions: PaidConventions,
  status: ShootStatus | undefined,
): RowMoney {
  const priceColumn = row.one("price") ? "price" : "slotPrice";
  const depositColumn = row.one("deposit") ? "deposit" : "slotDeposit";
  const priced = readMoneyCell(row.one(priceColumn), NO_MONEY, conventions);
  const discount = discountIn(row, priced.amount, conventions);
  const price = excess(priced.amount, discount ?? NO_MONEY);
  const agreed = readMoneyCell(row.one(depositColumn), price, conventions);
  const cells = cellsIn(row, price, conventions);
  const deposit = agreed.says === "amount" ? agreed.amount : cells.depositPaid.amount;
  const terms = { price, deposit: price > 0 && deposit > price ? NO_MONEY : deposit };

  const history = row.one("payments") ? readPaymentLines(row.one("payments")) : undefined;
  const told = claimsIn(row, cells, terms, status);
  // In the app's own file, the balance is not worked out again when Paid is changed.
  const claims = history
    ? [atLeast("payments", netPaid(history)), ...told.filter(({ column }) => column !== "balance")]
    : told;
  const { paid, isExact, overruled } = weigh(claims, (dispute) =>
    conventions.trusted(dispute, row),
  );

  const isFree = price === 0 && (priced.says === "amount" || priced.says === "none");
  const doubtful = unclearAmong(cells, paid === 0 && !isFree);
  if (row.one("payments") && !history) doubtful.push("payments");
  const lacksPrice =
    priced.says === "blank" && [agreed, ...Object.values(cells)].some(tellsOfMoney);
  const unread: Unread[] = lacksPrice || !isSum(priced) ? ["price"] : [];
  const refund = refundIn(row, paid, conventions);
  const left = excess(paid, refund ?? NO_MONEY);
  if ((doubtful.length > 0 && !isExact) || refund === undefined) unread.push("paid");
  const isTracked =
    row.has("paid") ||
    row.has("balancePaid") ||
    history ||
    refund !== 0 ||
    cells.depositPaid.says === "no" ||
    ON_PAYING.some((column) => column !== "depositPaid" && cells[column].says !== "blank");

  const rough: Column[] = isSum(priced) ? [] : [priceColumn];
  if ((!isSum(agreed) && agreed.says !== "no") || deposit !== terms.deposit)
    rough.push(depositColumn);
  if (discount === undefined) rough.push("discount");
  if (refund === undefined && row.one("refunded")) rough.push("refunded");
  // No deposit can be stored without a price.
  const kept: Column[] = price === 0 && agreed.amount > 0 ? [depositColumn] : [];
  if (discount) kept.push("discount");
  if (refund && row.one("refunded")) kept.push("refunded");
  return {
    price,
    deposit: lesser(terms.deposit, price),
    paid: isTracked ? left : undefined,
    depositPaid: paidOf(terms.deposit, cells.depositPaid) || undefined,
    payments:
      history && !overruled.includes("payments")
        ? history
        : datedPayments(row, cells, { ...terms, paid: left }, conventions),
    rough: [...rough, ...doubtful],
    unread,
    notes: [...kept, ...overruled].map((column) => asNote(row, column)),
    remarks: [
      lacksPrice && "It has no price.",
      Boolean(discount) && "Its discount is taken off its price.",
      left < paid && "Its refund is taken off what was paid.",
      !history && price > 0 && paid > price && "More than its price is paid.",
    ],
  };
}
