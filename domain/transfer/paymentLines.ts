import type { Formats } from "../formats";
import { lengthProblem, moneyProblem, TEXT_LIMITS, typedMoney } from "../inputRules";
import { negated, toAmount, toHundredths } from "../money";
import type { Payment } from "../records";
import { isDay } from "../time";
import { onOneLine } from "./spreadsheetText";

export type PaymentLine = Pick<Payment, "date" | "amount" | "method" | "note">;

const LINE = /^(\S+)\s+(paid|refunded)\s+([\d.,]+)(?:\s+by\s((?:[^:]|::)+))?(?::\s(.+))?$/is;

/** `2027-03-01 paid 300 by Card: a note`. A colon in the method is doubled. */
export function writePaymentLines(payments: PaymentLine[], formats: Formats): string {
  return payments
    .map(({ date, amount, method, note }) => {
      const sum = formats.editableMoney(toHundredths(Math.abs(amount)));
      const how = method ? ` by ${method.replaceAll(":", "::")}` : "";
      return onOneLine(
        `${date} ${amount < 0 ? "refunded" : "paid"} ${sum}${how}${note ? `: ${note}` : ""}`,
      );
    })
    .join("\n");
}

function readLine(line: string): PaymentLine | undefined {
  const [, date, kind = "", sum = "", method, note] = LINE.exec(line.trim()) ?? [];
  const problem =
    moneyProblem(sum, "") ??
    lengthProblem(method ?? "", TEXT_LIMITS.name) ??
    lengthProblem(note ?? "", TEXT_LIMITS.line);
  if (!isDay(date) || problem) return undefined;
  const value = typedMoney(sum, "");
  return {
    date,
    amount: toAmount(/^paid/i.test(kind) ? value : negated(value)),
    method: method?.replaceAll("::", ":"),
    note,
  };
}

/** Undefined unless every line is a payment. */
export function readPaymentLines(cell: string): PaymentLine[] | undefined {
  const payments = cell.split(/\n+/).map(readLine);
  return payments.every((payment) => payment !== undefined) ? payments : undefined;
}
