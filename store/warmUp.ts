import { accountOf } from "@/domain/clients/clientHistory";
import { clientsMatching, findClients } from "@/domain/clients/clientList";
import { enquiriesOfClient, listedEnquiries } from "@/domain/enquiries/enquiries";
import { enquiriesMatching } from "@/domain/enquiries/enquirySearch";
import { ATTENTION_KINDS } from "@/domain/followUp/attentionKinds";
import { editingQueue } from "@/domain/followUp/delivery";
import { invoicesIn, invoicesMatching, possiblyUnpaid } from "@/domain/invoices/invoiceList";
import { repeatedInvoices } from "@/domain/invoices/numbers";
import { pointersTo } from "@/domain/kinds/pointers";
import { partsOf } from "@/domain/payments/due";
import { earlierExtras } from "@/domain/payments/extras";
import { unpaidIn } from "@/domain/payments/unpaid";
import { startingTypeId } from "@/domain/shoots/proposals";
import { shootsIn } from "@/domain/shoots/shootList";
import { shootsMatching } from "@/domain/shoots/shootSearch";
import { movementsIn } from "@/domain/statistics/cash";
import { byDayReached, byDaysReached, reachOf } from "@/domain/steps/steps";
import type { Studio } from "@/domain/studio";
import { nowAt } from "@/domain/time";
import { findNotes, notesMatching } from "@/domain/workspace/notes";
import { findReminders } from "@/domain/workspace/reminders";
import { dueTodos } from "@/domain/workspace/todos";
import { giveWay, inSlices, mapInSlices } from "@/utils/slices";

const PAUSE = 150;
const ANY_WORD = "a";
const RECORDS_AT_ONCE = 20;
const FIRST_STANDINGS = 200;

/** A question whose answer nobody needs. Asking builds the index behind it. */
type Rehearsal = (studio: Studio) => unknown;

const FOR_TODAY: Rehearsal[] = [
  shootsIn,
  editingQueue,
  // Today and the launch cache follow all of these.
  ...["shoot", "invoice"].flatMap(pointersTo).map(
    ({ sources }): Rehearsal =>
      (studio) =>
        sources(studio, ""),
  ),
  unpaidIn,
  // The first time, these rules take several times as long.
  (studio) =>
    inSlices(
      unpaidIn(studio).slice(0, FIRST_STANDINGS),
      (run) => run.map((shoot) => partsOf(studio, shoot)),
      RECORDS_AT_ONCE,
    ),
  ...Object.values(ATTENTION_KINDS).map(
    ({ find }): Rehearsal =>
      (studio) =>
        find(studio, nowAt(new Date())),
  ),
  (studio) => findReminders(studio, "open"),
  (studio) => mapInSlices(studio.shootChecklist.rows(), reachOf),
  (studio) => byDaysReached(studio.shootChecklist),
  (studio) => byDayReached(studio.shootChecklist),
  (studio) => dueTodos(studio, nowAt(new Date())),
];

/** Notes can be long, so a search's text is prepared a few records at a time. */
const readThrough = <Row>(rows: Row[], search: (run: Row[]) => unknown): Promise<unknown> =>
  inSlices(rows, search, RECORDS_AT_ONCE);

const FOR_LATER: Rehearsal[] = [
  (studio) => findClients(studio, ""),
  (studio) => accountOf(studio, ""),
  (studio) => movementsIn(studio, { to: "0" }),
  invoicesIn,
  possiblyUnpaid,
  repeatedInvoices,
  listedEnquiries,
  (studio) => enquiriesOfClient(studio, ""),
  (studio) => findNotes(studio, ""),
  (studio) => earlierExtras(studio, ""),
  (studio) => startingTypeId(studio),
  (studio) => readThrough(studio.client.rows(), (run) => clientsMatching(run, ANY_WORD)),
  (studio) => readThrough(studio.shoot.rows(), (run) => shootsMatching(studio, run, ANY_WORD)),
  (studio) => readThrough(studio.note.rows(), (run) => notesMatching(studio, run, ANY_WORD)),
  (studio) => readThrough(studio.invoice.rows(), (run) => invoicesMatching(run, ANY_WORD)),
  (studio) => readThrough(studio.enquiry.rows(), (run) => enquiriesMatching(studio, run, ANY_WORD)),
];

/** Otherwise Today would build them all in one go, while it is being scrolled. */
export async function prepareToday(studio: Studio): Promise<void> {
  for (const rehearse of FOR_TODAY) {
    await giveWay();
    await rehearse(studio);
  }
  await giveWay();
}

/** Spares the other screens and a first search their wait. One step at a time, so that taps get in between. */
export async function warmUp(currentStudio: () => Studio): Promise<void> {
  for (const rehearse of FOR_LATER) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE));
    await rehearse(currentStudio());
  }
}
