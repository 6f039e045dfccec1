import { isPostponed } from "../enquiries/postponed";
import type { Formats } from "../formats";
import { plus, toHundredths } from "../money";
import { type Balance, balanceOf, paymentsOf } from "../payments/balance";
import { partsOf, standingOf } from "../payments/due";
import type { Shoot } from "../records";
import { settingsOf } from "../settings";
import { isActive } from "../shoots/status";
import { natureInWords } from "../statistics/cash";
import type { Studio } from "../studio";
import type { Now } from "../time";
import type { ClientDocument, Ledger } from "./document";
import { aboutBooking, aboutClient, linesOf, senderOf, sumsOf } from "./parts";

const ONCE_CONFIRMED = "once the booking is confirmed";

type Verdict = Pick<ClientDocument, "title" | "balance">;

function dueInWords(studio: Studio, shoot: Shoot, now: Now, formats: Formats): string | undefined {
  const { next, overdue, lateDeposit } = standingOf(studio, shoot, now);
  if (!next) return undefined;
  const late = plus(overdue, lateDeposit);
  if (late > next.unpaid) return `${formats.exactMoney(late)} is overdue.`;
  const amount = formats.exactMoney(next.unpaid);
  const what = next.what === "deposit" ? `${amount} for the deposit` : amount;
  const day = `on ${formats.fullDay(next.dueOn)}`;
  if (late > 0) return `${what} was due ${day}.`;
  return `${what} is due ${next.awaitsConfirming ? ONCE_CONFIRMED : day}.`;
}

function verdictOn(
  studio: Studio,
  shoot: Shoot,
  balance: Balance,
  due: string | undefined,
  formats: Formats,
): Verdict {
  const { paidAmount: amount, remaining, overpaid } = balance;
  const title = "Statement";
  if (!isActive(shoot)) {
    const detail = isPostponed(studio, shoot)
      ? "The booking is postponed. What is paid counts towards its new date."
      : "The booking is cancelled, and nothing more is due.";
    return { title, balance: { label: "Paid, after any refunds", detail, amount } };
  }
  if (remaining > 0)
    return { title, balance: { label: "Balance to pay", detail: due, amount: remaining } };
  if (amount === 0) return { title, balance: { label: "Nothing to pay", amount } };
  const detail =
    overpaid > 0 ? `This is ${formats.exactMoney(overpaid)} more than the total.` : "Thank you.";
  return { title: "Receipt", balance: { label: "Paid in full", detail, amount } };
}

/** Empty for a plan of one part, which the balance has told. */
function planLedger(studio: Studio, shoot: Shoot, now: Now, formats: Formats): Ledger {
  const entries = partsOf(studio, shoot).map((part) => {
    const { title, amount, unpaid, dueOn } = part;
    const progress = unpaid > 0 ? `${formats.exactMoney(unpaid)} left` : "Paid";
    return {
      label: title,
      when: `Due ${part.awaitsConfirming ? ONCE_CONFIRMED : formats.shortDay(dueOn)}`,
      remark: unpaid < amount ? progress : undefined,
      amount,
    };
  });
  return { heading: "Payment plan", entries: entries.length > 1 ? entries : [] };
}

function paymentLedger(
  studio: Studio,
  shoot: Shoot,
  balance: Balance,
  { shortDay }: Formats,
): Ledger {
  return {
    heading: "Payments",
    entries: paymentsOf(studio, shoot.id).map((payment) => ({
      label: natureInWords(payment),
      when: shortDay(payment.date),
      remark: payment.method,
      amount: toHundredths(payment.amount),
    })),
    sum: { label: "Paid in all", amount: balance.paidAmount },
  };
}

/** How a shoot's money stands today. Once all is paid it is a receipt. */
export function statementOf(
  studio: Studio,
  shoot: Shoot,
  now: Now,
  formats: Formats,
): ClientDocument {
  const client = studio.client.get(shoot.clientId);
  const balance = balanceOf(studio, shoot);
  const due = dueInWords(studio, shoot, now, formats);
  const payments = paymentLedger(studio, shoot, balance, formats);
  return {
    ...verdictOn(studio, shoot, balance, due, formats),
    references: [formats.shortDay(now.today)],
    sender: senderOf(studio),
    recipient: client && aboutClient(client),
    subject: aboutBooking(shoot, formats),
    lines: linesOf(studio, shoot),
    sums: sumsOf(balance, shoot.tax, formats),
    ledgers: due ? [planLedger(studio, shoot, now, formats), payments] : [payments],
    closing: due ? [{ heading: "How to pay", text: settingsOf(studio).howToPay }] : [],
  };
}
