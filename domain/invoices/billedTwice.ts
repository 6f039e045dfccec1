import { groupBy, sortedBy } from "@/utils/collections";

import type { Hundredths } from "../money";
import type { Shoot } from "../records";
import { isActive } from "../shoots/status";
import { derivedFrom, type Studio } from "../studio";
import { billingOf } from "./billing";
import { billedFor } from "./invoices";

export interface BilledTwice {
  shoot: Shoot;
  /** Beyond the total. */
  amount: Hundredths;
}

function hasRepeatedLine(studio: Studio, shoot: Shoot): boolean {
  const sources = billedFor(studio, shoot.id).flatMap(({ invoice }) =>
    invoice.lines.flatMap(({ sourceId, amount }) => (amount > 0 ? sourceId : [])),
  );
  return new Set(sources).size < sources.length;
}

/** Two devices that are offline can each invoice the same lines. Earliest first. */
export const shootsBilledTwice = derivedFrom(
  ["invoice", "shoot", "extra", "payment"],
  (studio): BilledTwice[] => {
    const byShoot = groupBy(studio.invoice.rows(), ({ shootId }) => shootId);
    const found = Array.from(byShoot).flatMap(([shootId, { length }]) => {
      const shoot = length > 1 && studio.shoot.get(shootId);
      if (!shoot || !isActive(shoot) || !hasRepeatedLine(studio, shoot)) return [];
      const { overbilled } = billingOf(studio, shoot);
      return overbilled > 0 ? { shoot, amount: overbilled } : [];
    });
    return sortedBy(found, ({ shoot }) => shoot.date + shoot.id);
  },
);
