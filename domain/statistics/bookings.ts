import { groupBy, sortedBy } from "@/utils/collections";
import { capitalised } from "@/utils/text";

import { type Hundredths, toHundredths, total } from "../money";
import { balanceOf, type Totals, totalsOf } from "../payments/balance";
import { type Shoot, SHOOT_STATUSES } from "../records";
import { type DayRange, shootsIn } from "../shoots/shootList";
import { typeOf } from "../shoots/shootTypes";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { type Day, daysAfter } from "../time";
import { divide, type Division, type Period } from "./period";

export interface Share {
  name: string;
  count: number;
  sum: Hundredths;
}

export interface Chart {
  unit: Division["unit"];
  columns: { key: string; sum: Hundredths }[];
}

export interface BookingReport {
  totals: Totals;
  chart: Chart;
  byType: Share[];
  byStatus: Share[];
}

const bookedOf = (shoots: Shoot[] = []): Hundredths =>
  total(shoots, ({ price }) => toHundredths(price));

function sharesOf(shoots: Shoot[], nameOf: (shoot: Shoot) => string): Share[] {
  return Array.from(groupBy(shoots, nameOf), ([name, group]) => ({
    name,
    count: group.length,
    sum: bookedOf(group),
  }));
}

export function bookingReport(studio: Studio, period: Period): BookingReport {
  const shoots = shootsIn(studio, period).filter(isActive);
  const { unit, keys } = divide(period);
  const byColumn = groupBy(shoots, ({ date }) => date.slice(0, keys[0]?.length));
  const inStatusOrder = sortedBy(shoots, ({ status }) => SHOOT_STATUSES.indexOf(status));
  return {
    totals: totalsOf(studio, shoots),
    chart: { unit, columns: keys.map((key) => ({ key, sum: bookedOf(byColumn.get(key)) })) },
    byType: sortedBy(
      sharesOf(shoots, (shoot) => typeOf(studio, shoot).name),
      ({ sum }) => -sum,
    ),
    byStatus: sharesOf(inStatusOrder, ({ status }) => capitalised(status)),
  };
}

/** Oldest first. */
export function unpaidIn(studio: Studio, range: DayRange): Shoot[] {
  return shootsIn(studio, range).filter(
    (shoot) => isActive(shoot) && balanceOf(studio, shoot).status !== "paid",
  );
}

export const unpaidBefore = (studio: Studio, day: Day): Shoot[] =>
  unpaidIn(studio, { to: daysAfter(day, -1) });
