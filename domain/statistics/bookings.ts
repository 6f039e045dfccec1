import { oncePer, sortedBy } from "@/utils/collections";
import { capitalised } from "@/utils/text";

import type { Hundredths } from "../money";
import { balanceOf, type Totals, totalsOf } from "../payments/balance";
import { type Shoot, SHOOT_STATUSES } from "../records";
import { shootsIn } from "../shoots/shootList";
import { typeOf } from "../shoots/shootTypes";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { breakdownOf, type Chart, chartOf, largestFirst, type Share } from "./breakdowns";
import type { Period } from "./period";

export interface BookingReport {
  totals: Totals;
  chart: Chart;
  byType: Share[];
  byStatus: Share[];
}

export function bookingReport(studio: Studio, period: Period): BookingReport {
  const shoots = shootsIn(studio, period).filter(isActive);
  const inStatusOrder = sortedBy(shoots, ({ status }) => SHOOT_STATUSES.indexOf(status));
  const totalOf = oncePer((shoot: Shoot): Hundredths => balanceOf(studio, shoot).total);
  return {
    totals: totalsOf(studio, shoots),
    chart: chartOf(shoots, period, totalOf),
    byType: largestFirst(breakdownOf(shoots, (shoot) => typeOf(studio, shoot).name, totalOf)),
    byStatus: breakdownOf(inStatusOrder, ({ status }) => capitalised(status), totalOf),
  };
}
