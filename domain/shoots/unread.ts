// The mark on a shoot whose price, time or amount paid an import could not read.
import { listed } from "@/utils/text";

import { type Edit, update } from "../edits";
import { lacksPrice, paymentsOf } from "../payments/balance";
import type { Shoot, Unread } from "../records";
import { derivedFrom, type Studio } from "../studio";
import { shootsIn } from "./shootList";
import { isActive } from "./status";

const NAMES: Record<Unread, string> = { price: "price", paid: "amount paid", time: "time" };

export const unreadInWords = (unread: Unread[]): string =>
  listed(unread.map((what) => NAMES[what]));

/** What has still to be looked at. */
export function unreadOf(studio: Studio, shoot: Shoot): Unread[] {
  return (shoot.unread ?? []).filter((what) => {
    if (what === "price") return lacksPrice(shoot);
    // Only a payment that was entered by hand has a number.
    if (what === "paid") return !paymentsOf(studio, shoot.id).some(({ number }) => number);
    return what === "time";
  });
}

/** Earliest first. */
export const shootsToCheck = derivedFrom(["shoot", "payment"], (studio) =>
  shootsIn(studio)
    .filter((shoot) => shoot.unread && isActive(shoot))
    .map((shoot) => ({ shoot, unread: unreadOf(studio, shoot) }))
    .filter(({ unread }) => unread.length > 0),
);

/** Takes the mark off what has now been entered. */
export function withEntered(
  { unread = [] }: Shoot,
  entered: Partial<Record<Unread, boolean>>,
): Partial<Shoot> {
  const rest = unread.filter((what) => !entered[what]);
  return rest.length === unread.length ? {} : { unread: rest.length > 0 ? rest : undefined };
}

export function acceptAsRead(shoot: Shoot): Edit {
  return () => [update(shoot, { unread: undefined })];
}
