import { checklistsOf } from "@/domain/checklists/attachments";
import { accountOf } from "@/domain/clients/clientHistory";
import { findClients } from "@/domain/clients/clientList";
import { editingQueue } from "@/domain/followUp/delivery";
import { paymentsOf } from "@/domain/payments/balance";
import { unpaidIn } from "@/domain/payments/unpaid";
import { findShoots, shootsIn } from "@/domain/shoots/shootList";
import { movementsIn } from "@/domain/statistics/cash";
import type { Studio } from "@/domain/studio";
import { findNotes } from "@/domain/workspace/notes";
import { findReminders } from "@/domain/workspace/reminders";
import { inSlices } from "@/utils/slices";

const PAUSE = 150;

/** A question whose answer nobody needs. Asking builds the index behind it. */
type Rehearsal = (studio: Studio) => unknown;

const FOR_TODAY: Rehearsal[] = [
  shootsIn,
  editingQueue,
  (studio) => paymentsOf(studio, ""),
  unpaidIn,
  (studio) => checklistsOf(studio, ""),
  (studio) => findReminders(studio, "open"),
];

const FOR_LATER: Rehearsal[] = [
  (studio) => findClients(studio, ""),
  (studio) => accountOf(studio, ""),
  (studio) => findClients(studio, "?"),
  (studio) => findShoots(studio, "all", "?", ""),
  (studio) => findNotes(studio, "?"),
  (studio) => movementsIn(studio, { to: "0" }),
];

/** Otherwise Today would build them all in one go, while it is being scrolled. */
export async function prepareToday(studio: Studio): Promise<void> {
  await inSlices(FOR_TODAY, ([rehearse]) => rehearse?.(studio), 1);
}

/** Spares Clients, Cash and a first search their wait. One step at a time, so that taps get in between. */
export async function warmUp(currentStudio: () => Studio): Promise<void> {
  for (const rehearse of FOR_LATER) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE));
    rehearse(currentStudio());
  }
}
