import { groupBy, sortedBy } from "@/utils/collections";
import { fold } from "@/utils/text";

import { create, type Edit } from "../edits";
import { excess, type Hundredths, minus, plus, toAmount, toHundredths } from "../money";
import type { Content, Extra, Shoot } from "../records";
import { derivedFrom, type Studio } from "../studio";
import { balanceOf } from "./balance";
import { extrasFor, keepTotalInBounds, taxIn, withTax } from "./bill";

const MOST_OFFERED = 4;

export const isDiscount = ({ amount }: Pick<Extra, "amount">): boolean => amount < 0;

const latestOfEachTitle = derivedFrom(["extra"], (studio) => {
  const newestFirst = sortedBy(
    studio.extra.rows(),
    (extra) => extra.createdAt ?? extra.updatedAt,
  ).reverse();
  const alike = groupBy(newestFirst, (extra) => `${isDiscount(extra)} ${fold(extra.title)}`);
  return [...alike.values()].flatMap((extras) => extras.slice(0, 1));
});

/** The last few that were sold or given, with this text in their title. */
export function earlierExtras(studio: Studio, typed: string, discounts = false): Extra[] {
  const wanted = fold(typed.trim());
  return latestOfEachTitle(studio)
    .filter((extra) => isDiscount(extra) === discounts && fold(extra.title).includes(wanted))
    .slice(0, MOST_OFFERED);
}

export function addExtra(extra: Content<Extra>): Edit {
  return (_studio, { newId, now }) => [create("extra", newId(), { ...extra, createdAt: now })];
}

/** The price of an extra that raises the total by this much. Added tax skips some totals, and then it is a hundredth less. */
export function priceAdding(studio: Studio, shoot: Shoot, rise: Hundredths): Hundredths {
  if (!shoot.tax?.added) return rise;
  const { sum, beforeRefunds } = balanceOf(studio, shoot);
  const wanted = plus(beforeRefunds, rise);
  const nearest = minus(wanted, taxIn(wanted, shoot.tax));
  const within =
    withTax(nearest, shoot.tax) > wanted ? minus(nearest, toHundredths(0.01)) : nearest;
  return excess(within, sum);
}

/** An extra for what was paid above the balance. */
export function recordSale(shoot: Shoot, title: string, paid: Hundredths): Edit {
  return (studio, context) => {
    const amount = toAmount(priceAdding(studio, shoot, paid));
    keepTotalInBounds(studio, shoot, [...extrasFor(studio, shoot.id), { amount }]);
    return addExtra({ shootId: shoot.id, title, amount })(studio, context);
  };
}
