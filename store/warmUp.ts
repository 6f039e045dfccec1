import { accountOf } from "@/domain/clients/clientHistory";
import { findClients } from "@/domain/clients/clientList";
import { movementsIn } from "@/domain/statistics/cash";
import type { Studio } from "@/domain/studio";

const PAUSE = 150;

/** Questions whose answers nobody needs. Asking builds the indexes behind them. */
const REHEARSALS: ((studio: Studio) => unknown)[] = [
  (studio) => findClients(studio, ""),
  (studio) => accountOf(studio, ""),
  (studio) => findClients(studio, "?"),
  (studio) => movementsIn(studio, { to: "0" }),
];

/** Spares the first visit to Clients or Cash its wait. One step at a time, so that taps get in between. */
export async function warmUp(currentStudio: () => Studio): Promise<void> {
  for (const rehearse of REHEARSALS) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE));
    rehearse(currentStudio());
  }
}
