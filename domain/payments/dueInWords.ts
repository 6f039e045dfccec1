import { capitalised, dotted } from "@/utils/text";

import type { Surroundings } from "../describe";
import type { Hundredths } from "../money";
import type { Part, Standing } from "./due";

/** The line under a remaining balance. It names an amount only where that is not all of it. */
export function standingInWords(
  { next, dueNext, overdue, lateDeposit }: Standing,
  remaining: Hundredths,
  { formats: { money, shortDay }, today }: Surroundings,
): string | undefined {
  if (!next) return undefined;
  const day = next.dueOn === today ? "today" : shortDay(next.dueOn);
  if (lateDeposit > 0) return `${money(lateDeposit)} of the deposit was due ${day}`;
  const [amount, when] = overdue > 0 ? [overdue, `overdue since ${day}`] : [dueNext, `due ${day}`];
  return amount === remaining ? capitalised(when) : `${money(amount)} ${when}`;
}

/** The line under a part's title. */
export function partInWords(
  { amount, unpaid, dueOn, awaitsConfirming }: Part,
  isLate: boolean,
  { formats: { money, shortDay }, today }: Surroundings,
): string {
  if (unpaid === 0) return money(amount);
  const later = awaitsConfirming ? "A week after confirming" : shortDay(dueOn);
  const when = dueOn === today ? "Today" : later;
  return dotted(
    isLate ? `Was due ${shortDay(dueOn)}` : when,
    unpaid < amount && `Left of ${money(amount)}`,
  );
}
