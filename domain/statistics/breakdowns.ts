import { groupBy, sortedBy } from "@/utils/collections";

import { type Hundredths, total } from "../money";
import type { Day } from "../time";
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

export function breakdownOf<Item>(
  items: Item[],
  nameOf: (item: Item) => string,
  valueOf: (item: Item) => Hundredths,
): Share[] {
  return Array.from(groupBy(items, nameOf), ([name, group]) => ({
    name,
    count: group.length,
    sum: total(group, valueOf),
  }));
}

export const largestFirst = (shares: Share[]): Share[] => sortedBy(shares, ({ sum }) => -sum);

export function chartOf<Item extends { date: Day }>(
  items: Item[],
  period: Period,
  valueOf: (item: Item) => Hundredths,
): Chart {
  const { unit, keys } = divide(period);
  const byColumn = groupBy(items, ({ date }) => date.slice(0, keys[0]?.length));
  return {
    unit,
    columns: keys.map((key) => ({ key, sum: total(byColumn.get(key) ?? [], valueOf) })),
  };
}
