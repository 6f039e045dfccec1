import type { Shoot } from "../records";
import { type DayRange, shootsIn } from "../shoots/shootList";
import { isActive } from "../shoots/status";
import { derivedFrom, type Studio } from "../studio";
import { type Day, daysAfter } from "../time";
import { balanceOf } from "./balance";

const allUnpaid = derivedFrom(["shoot", "extra", "payment"], (studio) =>
  shootsIn(studio).filter((shoot) => isActive(shoot) && balanceOf(studio, shoot).status !== "paid"),
);

/** Oldest first. */
export function unpaidIn(studio: Studio, { from = "", to }: DayRange = {}): Shoot[] {
  return allUnpaid(studio).filter(({ date }) => date >= from && date <= (to ?? date));
}

export const unpaidBefore = (studio: Studio, day: Day): Shoot[] =>
  unpaidIn(studio, { to: daysAfter(day, -1) });
