// What a row takes off its price, and off what was paid.
import { excess, type Hundredths, NO_MONEY, plus } from "../money";
import type { Column } from "./columns";
import { type MoneyCell, type MoneyConventions, readMoneyCell } from "./moneyCell";
import type { SheetRow } from "./sheetRow";

const ALL_REFUNDED = /^(cancell?ed\W+(and )?)?(fully )?refunded( in full)?\W*$/i;

/** Undefined if it can't be read. */
export function discountIn(
  row: SheetRow,
  price: Hundredths,
  conventions: MoneyConventions,
): Hundredths | undefined {
  const read = (column: Column): MoneyCell => readMoneyCell(row.one(column), price, conventions);
  const { says, amount } = read("discount");
  if (!["amount", "blank", "none", "no"].includes(says) || amount > price) return undefined;
  const isTakenOffAlready =
    amount > 0 && plus(read("paid").amount, read("balance").amount) > excess(price, amount);
  return isTakenOffAlready ? NO_MONEY : amount;
}

/** Undefined if it can't be read. */
export function refundIn(
  row: SheetRow,
  paid: Hundredths,
  conventions: MoneyConventions,
): Hundredths | undefined {
  const { says, amount } = readMoneyCell(row.one("refunded"), paid, conventions);
  if (says === "yes") return paid;
  if (says !== "blank") return ["amount", "none", "no"].includes(says) ? amount : undefined;
  const status = [row.one("paymentStatus"), row.one("status")].find((cell) => /refund/i.test(cell));
  if (!status) return NO_MONEY;
  return ALL_REFUNDED.test(status) ? paid : undefined;
}
