import { oncePer } from "@/utils/collections";

import { excess, type Hundredths, lesser, minus, NO_MONEY, plus, toHundredths } from "../money";
import { balanceOf, paymentsOf } from "../payments/balance";
import { taxIn } from "../payments/bill";
import type { Expense, Payment, Shoot, Tax } from "../records";
import { derivedFrom, type Studio } from "../studio";

/**
 * By payment, how much it changed the tax in what had been received. So the shares add up with no
 * error of rounding, an overpayment has none, and a refund leaves earlier months alone.
 */
function taxShares(studio: Studio, shoot: Shoot): Map<string, Hundredths> {
  let [owed, paid, tax] = [balanceOf(studio, shoot).beforeRefunds, NO_MONEY, NO_MONEY];
  return new Map(
    paymentsOf(studio, shoot.id).map(({ id, amount, takesOff }) => {
      const before = tax;
      owed = excess(owed, toHundredths(takesOff ?? 0));
      paid = plus(paid, toHundredths(amount));
      tax = taxIn(lesser(excess(paid, NO_MONEY), owed), shoot.tax);
      return [id, minus(tax, before)];
    }),
  );
}

const sharesIn = derivedFrom(["shoot", "extra", "payment"], (studio) =>
  oncePer((shoot: Shoot) => taxShares(studio, shoot)),
);

/** Expenses are entered whole, with no tax of their own. */
export const taxOn = (studio: Studio, { kind, shootId }: Payment | Expense): Tax | undefined =>
  kind === "payment" ? studio.shoot.get(shootId)?.tax : undefined;

/** Negative for a refund. */
export function taxShareOf(studio: Studio, { id, shootId }: Payment | Expense): Hundredths {
  const shoot = studio.shoot.get(shootId);
  return (shoot?.tax && sharesIn(studio)(shoot).get(id)) ?? NO_MONEY;
}

/** What to call the tax on these together. Undefined where none of them is taxed. */
export function taxNameFor(studio: Studio, movements: (Payment | Expense)[]): string | undefined {
  const names = new Set(movements.flatMap((movement) => taxOn(studio, movement)?.name ?? []));
  return names.size > 1 ? "tax" : [...names][0];
}
