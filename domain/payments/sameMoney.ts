// A refund that came off the total, and a price lowered to match it, would take it off twice.
import { type Edit, update } from "../edits";
import { excess, type Hundredths, lesser, minus, toAmount, toHundredths } from "../money";
import type { Shoot } from "../records";
import type { Studio } from "../studio";
import { balanceOf, paymentsOf } from "./balance";
import { withTax } from "./bill";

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

/** The refunds, newest first, stop taking this much off, since the cut now does. */
export function countOnce(shootId: string, same: Hundredths): Edit {
  return (studio) => {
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
  };
}
