import { clientNameOf } from "@/domain/clients/clientList";
import { type ShownStatus, shownStatusOf } from "@/domain/enquiries/postponed";
import { type Balance, balanceOf } from "@/domain/payments/balance";
import type { Shoot } from "@/domain/records";
import { typeOf } from "@/domain/shoots/shootTypes";

import { useStudio } from "./usePlanner";

interface ShootFacts {
  clientName: string;
  typeName: string;
  status: ShownStatus;
  balance: Balance;
}

/** What other records say about a shoot. */
export function useShootFacts(shoot: Shoot): ShootFacts {
  const studio = useStudio();
  return {
    clientName: clientNameOf(studio, shoot),
    typeName: typeOf(studio, shoot).name,
    status: shownStatusOf(studio, shoot),
    balance: balanceOf(studio, shoot),
  };
}
