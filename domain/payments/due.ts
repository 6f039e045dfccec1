import { sortedBy } from "@/utils/collections";

import { excess, type Hundredths, lesser, minus, NO_MONEY, toHundredths, total } from "../money";
import type { Extra, Shoot, Stamp } from "../records";
import { todayFor } from "../shoots/running";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { type Day, dayAt, daysAfter, earlierDay, laterDay, madeOn, type Now } from "../time";
import { type Balance, balanceOf } from "./balance";
import { extrasOf, lineTotal, withTax } from "./bill";
import { asInvoiced } from "./invoicedParts";

export const DAYS_FOR_DEPOSIT = 7;

/** A share of a shoot's total that falls due on one day. */
export interface Part {
  what: "deposit" | "instalment" | "extra" | "balance";
  /** Until it is invoiced: the instalment's or the extra's, or else the same as `what`. */
  id: string;
  title: string;
  dueOn: Day;
  /** An extra's. */
  soldOn?: Day;
  /** A deposit that has no day of its own yet, so `dueOn` is only the latest that it can be. */
  awaitsConfirming?: boolean;
  /** The invoice that has fixed its day. */
  invoiceId?: string;
  /** When it came on top of an earlier invoice. */
  addedAt?: Stamp;
  amount: Hundredths;
  unpaid: Hundredths;
}

export type AgreedPart = Omit<Part, "unpaid">;

/** How a shoot's payments stand against its plan. */
export interface Standing {
  /** The earliest that is not paid. None for a cancelled shoot. */
  next?: Part;
  /** All that is unpaid of the parts due on its day. */
  dueNext: Hundredths;
  overdue: Hundredths;
  /** A late deposit, while nothing after it is late. */
  lateDeposit: Hundredths;
  /** What may be asked for: the unpaid parts that are due today or before, and their sum. */
  partsDue: Part[];
  dueByNow: Hundredths;
}

/** Kept as a distance, so that it moves with the shoot. Past work was agreed by its own day. */
export function balanceDueOn(shoot: Shoot): Day {
  const { date, dueDays } = shoot;
  if (!dueDays) return date;
  const agreedOn = laterDay(shoot.dueNotBefore ?? madeOn(shoot) ?? "", shoot.confirmedOn ?? "");
  return laterDay(daysAfter(date, dueDays), earlierDay(agreedOn, date));
}

/** A shoot that is only planned has not begun its week. */
function depositDueOn(shoot: Shoot): Day | undefined {
  if (shoot.depositDueOn || shoot.status === "planned") return shoot.depositDueOn;
  const confirmedOn = shoot.confirmedOn ?? madeOn(shoot) ?? dayAt(new Date(shoot.updatedAt));
  return daysAfter(confirmedOn, DAYS_FOR_DEPOSIT);
}

/** What to store along with a change, so that it makes nothing late from before today. */
export function agreedToday(before: Shoot, change: Partial<Shoot>, today: Day): Partial<Shoot> {
  const { date, dueDays, deposit, status } = { ...before, ...change };
  const days: Partial<Shoot> = {};
  if (date !== before.date || dueDays !== before.dueDays)
    days.dueNotBefore = earlierDay(balanceDueOn(before), today);
  if (date < before.date) days.movedEarlierOn = today;
  if (before.status === "planned" && status === "confirmed") days.confirmedOn = today;
  if (status === "confirmed" && deposit > before.deposit && (depositDueOn(before) ?? today) < today)
    days.depositDueOn = daysAfter(today, DAYS_FOR_DEPOSIT);
  return days;
}

export const soldOn = (extra: Extra): Day => madeOn(extra) ?? dayAt(new Date(extra.updatedAt));

/** Undefined where it is part of the balance, which one sold after that fell due can't be. */
export function extraDueOn(extra: Extra, balanceDay: Day): Day | undefined {
  if (extra.amount <= 0) return undefined;
  return extra.dueOn ?? (soldOn(extra) > balanceDay ? soldOn(extra) : undefined);
}

/** In date order. The balance is among them even if the others leave nothing for it. */
function agreedParts(studio: Studio, shoot: Shoot, balance: Balance): AgreedPart[] {
  const balanceDay = balanceDueOn(shoot);
  const instalments = (shoot.instalments ?? []).map(({ id, amount, dueOn }): AgreedPart => ({
    what: "instalment",
    id,
    title: "Instalment",
    dueOn,
    amount: toHundredths(amount),
  }));
  const extras = extrasOf(studio, shoot.id).flatMap((extra): AgreedPart[] => {
    const [dueOn, amount] = [extraDueOn(extra, balanceDay), withTax(lineTotal(extra), shoot.tax)];
    const { id, title } = extra;
    return dueOn ? [{ what: "extra", id, title, dueOn, soldOn: soldOn(extra), amount }] : [];
  });
  const dated = [...instalments, ...extras];
  const rest = excess(
    minus(balance.beforeRefunds, balance.deposit),
    total(dated, ({ amount }) => amount),
  );
  const later = sortedBy<AgreedPart>(
    [
      ...dated,
      { what: "balance", id: "balance", title: "Balance", dueOn: balanceDay, amount: rest },
    ],
    ({ dueOn }) => dueOn,
  );
  const latest = later[0]?.dueOn ?? balanceDay;
  const depositDay = depositDueOn(shoot);
  return [
    {
      what: "deposit",
      id: "deposit",
      title: "Deposit",
      dueOn: earlierDay(depositDay ?? latest, latest),
      awaitsConfirming: !depositDay,
      amount: balance.deposit,
    },
    ...later,
  ];
}

/**
 * Payments fill the parts in date order. If they come to more than the total, the last ones shrink,
 * and an extra that is sold after their day does not make them grow back. A refund comes off just
 * the parts that it would leave unpaid, so nobody is asked for it back.
 */
function filled(parts: AgreedPart[], balance: Balance): Part[] {
  let { beforeRefunds: unshared, received: unspent, takenOff } = balance;
  return parts.flatMap((part) => {
    const soldLater = total(parts, (other) =>
      other.dueOn > part.dueOn && (other.soldOn ?? "") > part.dueOn ? other.amount : NO_MONEY,
    );
    const share = lesser(part.amount, excess(unshared, soldLater));
    const refunded = lesser(excess(share, unspent), takenOff);
    const amount = minus(share, refunded);
    const unpaid = excess(amount, unspent);
    unshared = minus(unshared, share);
    unspent = excess(unspent, share);
    takenOff = minus(takenOff, refunded);
    return amount > 0 ? { ...part, amount, unpaid } : [];
  });
}

/** The shoot's payment plan, in date order. Its amounts come to the total. */
export function partsOf(studio: Studio, shoot: Shoot): Part[] {
  const balance = balanceOf(studio, shoot);
  return asInvoiced(studio, shoot, filled(agreedParts(studio, shoot, balance), balance), balance);
}

/** The same, as it would be without any invoice. */
export function plannedParts(studio: Studio, shoot: Shoot): Part[] {
  const balance = balanceOf(studio, shoot);
  return filled(agreedParts(studio, shoot, balance), balance);
}

/** The day of the part that follows the deposit. */
export function latestDepositDay(studio: Studio, shoot: Shoot): Day {
  const [, following] = agreedParts(studio, shoot, balanceOf(studio, shoot));
  return following?.dueOn ?? balanceDueOn(shoot);
}

export const unpaidOf = (parts: Part[]): Hundredths => total(parts, ({ unpaid }) => unpaid);

/** One that is the whole of its invoice has no later part to wait for. */
const isOpeningDeposit = (part: Part, parts: Part[]): boolean =>
  part.what === "deposit" &&
  parts.some((other) => other !== part && other.invoiceId === part.invoiceId);

export function standingOf(studio: Studio, shoot: Shoot, now: Now): Standing {
  const [balance, today] = [balanceOf(studio, shoot), todayFor(shoot, now)];
  const agreed = isActive(shoot) ? agreedParts(studio, shoot, balance) : [];
  const parts = isActive(shoot) ? asInvoiced(studio, shoot, filled(agreed, balance), balance) : [];
  const isInvoiced = parts.some(({ invoiceId }) => invoiceId);
  const isPencilledIn = shoot.status === "planned" && balance.paidAmount === 0 && !isInvoiced;
  const open = parts.filter(({ unpaid }) => unpaid > 0);
  const partsDue = isPencilledIn ? [] : open.filter(({ dueOn }) => dueOn <= today);
  const late = unpaidOf(partsDue.filter(({ dueOn }) => dueOn < today));
  const isBeyondDeposit = isInvoiced
    ? parts.some((part) => part.dueOn < today && !isOpeningDeposit(part, parts))
    : agreed.some(({ what, dueOn }) => what !== "deposit" && dueOn < today);
  return {
    next: open[0],
    dueNext: unpaidOf(open.filter(({ dueOn }) => dueOn === open[0]?.dueOn)),
    overdue: isBeyondDeposit ? late : NO_MONEY,
    lateDeposit: isBeyondDeposit ? NO_MONEY : late,
    partsDue,
    dueByNow: unpaidOf(partsDue),
  };
}
