// A refund that came off the total, and a price lowered to match it, would take it off twice.
import { type Change, type Edit, update } from "../edits";
import {
  type Amount,
  excess,
  type Hundredths,
  lesser,
  minus,
  NO_MONEY,
  toAmount,
  toHundredths,
} from "../money";
import type { Shoot } from "../records";
import { rehearse } from "../rehearsal";
import type { Studio } from "../studio";
import { balanceOf, paymentsOf } from "./balance";
import { withTax } from "./bill";
import { type Part, plannedParts } from "./due";

/** How much of a cut in the price, the extras or the tax may be what refunds took off, tax included. */
export function perhapsRefunded(
  studio: Studio,
  shoot: Shoot,
  cut: Hundredths,
  { tax }: Pick<Shoot, "tax"> = shoot,
): Hundredths {
  const { sum, beforeRefunds, takenOff } = balanceOf(studio, shoot);
  return lesser(excess(beforeRefunds, withTax(excess(sum, cut), tax)), takenOff);
}

/** The refunds, newest first, stop taking this much off. */
function refundsLessened(studio: Studio, shootId: string, same: Hundredths): Change[] {
  let left = same;
  return paymentsOf(studio, shootId)
    .reverse()
    .flatMap((refund) => {
      const takesOff = toHundredths(refund.takesOff ?? 0);
      const shared = lesser(left, takesOff);
      if (shared === 0) return [];
      left = minus(left, shared);
      return update(refund, { takesOff: toAmount(minus(takesOff, shared)) });
    });
}

/** A cut comes off the balance, so a deposit or an instalment that was refunded would be asked for again. */
function keepPlan(shoot: Shoot, before: Part[], after: Part[]): Change {
  function kept(partId: string, amount: Amount): Amount {
    const amountIn = (parts: Part[]): Hundredths =>
      parts.find(({ id }) => id === partId)?.amount ?? NO_MONEY;
    const wouldGrow =
      amountIn(after) > amountIn(before) && amountIn(after) === toHundredths(amount);
    return wouldGrow ? toAmount(amountIn(before)) : amount;
  }
  return update(shoot, ({ deposit, instalments }) => ({
    deposit: kept("deposit", deposit),
    instalments: instalments
      ?.map((each) => ({ ...each, amount: kept(each.id, each.amount) }))
      .filter(({ amount }) => amount > 0),
  }));
}

/** The cut takes this much off in place of the refunds, and what is due when stays as it was. */
export function countOnce(shootId: string, same: Hundredths): Edit {
  return (studio) => {
    const [shoot, changes] = [studio.shoot.get(shootId), refundsLessened(studio, shootId, same)];
    if (!shoot) return changes;
    const after = plannedParts(rehearse(studio, changes), shoot);
    return [...changes, keepPlan(shoot, plannedParts(studio, shoot), after)];
  };
}
