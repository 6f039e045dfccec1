import { sortedBy } from "@/utils/collections";

import type { Hundredths } from "../money";
import { totalsOf } from "../payments/balance";
import type { Shoot } from "../records";
import { shootsOfClient, startKey } from "../shoots/shootList";
import type { Studio } from "../studio";

export interface ClientAccount {
  shootCount: number;
  booked: Hundredths;
  owed: Hundredths;
}

export function accountOf(studio: Studio, clientId: string): ClientAccount {
  const shoots = shootsOfClient(studio, clientId);
  const { booked, remaining } = totalsOf(studio, shoots);
  return { shootCount: shoots.length, booked, owed: remaining };
}

/** Newest first. */
export function historyOf(studio: Studio, clientId: string): Shoot[] {
  return sortedBy(shootsOfClient(studio, clientId), startKey).reverse();
}
