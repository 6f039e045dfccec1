import { clientNameOf } from "@/domain/clients/clientList";
import { type Edit, Refusal, remove, together, update } from "@/domain/edits";
import { endingPostponement } from "@/domain/enquiries/postponing";
import { billedFor } from "@/domain/invoices/invoices";
import { bookMiniSlot } from "@/domain/miniDays/miniDayEdits";
import { paymentsOf } from "@/domain/payments/balance";
import type { KnownRecord, MiniDay, Shoot, ShootStatus, Slot } from "@/domain/records";
import { clashWarnings } from "@/domain/shoots/clashes";
import {
  daysRestoredWith,
  miniSlotWarnings,
  paymentsLoweredByForm,
  priceCutByForm,
  refundableByForm,
  refundableByStatus,
  restoreWarnings,
} from "@/domain/shoots/consequences";
import { knowingly } from "@/domain/shoots/overlaps";
import {
  bookInPlaceOf,
  bookShoot,
  changeShoot,
  moveToStatus,
  type OpenedShoot,
} from "@/domain/shoots/shootEdits";
import type { ClientChoice, ShootForm } from "@/domain/shoots/shootForm";
import { isActive } from "@/domain/shoots/status";
import { cashWarning } from "@/domain/statistics/cash";
import { daysBetween } from "@/domain/time";
import { restoreDeleted } from "@/domain/trash";

import { offerCredit } from "./billingActions";
import { currentFormats } from "./formats";
import { perform } from "./perform";
import { busyTimesAround } from "./phoneCalendar/otherCalendars";
import { currentStudio } from "./planner";
import { confirmDelete } from "./questions";
import { askAboutRunSheet } from "./runSheetQuestions";
import {
  askAboutMove,
  askAboutPayments,
  askIfSameMoney,
  askWhoseMoney,
  confirmDespite,
  confirmLowering,
  confirmStatus,
  insistOnRightDay,
} from "./shootQuestions";
import { showToast } from "./toasts";

const CHECK_THE_CLIENT = "Nothing was saved. Check the client.";
const INVOICES_STAY = " What you have invoiced stays under Invoices, and is no longer owed.";

/** Asks about what looks like a slip in the editor, and refuses the save if it was one. */
async function ruleOutSlips(form: ShootForm, statusBefore?: ShootStatus): Promise<void> {
  await insistOnRightDay(form);
  if (form.status !== statusBefore && !(await confirmStatus(form, form.status)))
    throw new Refusal("Nothing was saved. Choose another status or date.");
}

export async function askAndBookShoot(
  id: string,
  form: ShootForm,
  currency: string,
  enquiryId?: string,
): Promise<Edit> {
  await ruleOutSlips(form);
  return bookShoot(id, form, currency, enquiryId);
}

/** For a shoot that was just booked as completed. Undo takes back the status and keeps the booking. */
export function offerToUndoCompletion(id: string): void {
  const shoot = currentStudio().shoot.get(id);
  if (shoot?.status !== "completed") return;
  showToast("Shoot saved as completed", {
    label: "Undo",
    run: () => void perform(() => [update(shoot, { status: "planned" })]),
    undoes: true,
  });
}

/** Cancels the first client's shoot, as on its own page, and books the new client in its place. */
async function askAndRebook(opened: OpenedShoot, form: ShootForm, id: string): Promise<Edit> {
  const { shoot } = opened;
  const refund = await askAboutPayments(
    shoot.id,
    refundableByStatus(currentStudio(), shoot, "cancelled"),
  );
  if (!refund) throw new Refusal(CHECK_THE_CLIENT);
  return together(
    moveToStatus(shoot, "cancelled"),
    refund,
    bookInPlaceOf(opened, id, form, currentFormats()),
  );
}

/** The editor's edit, with whatever the user wants done about money and reminders. */
export async function askAndChangeShoot(
  opened: OpenedShoot,
  form: ShootForm,
  currency: string,
  heirId: string,
): Promise<Edit> {
  const { shoot } = opened;
  await ruleOutSlips(form, shoot.status);
  const money = await askWhoseMoney(shoot, form);
  if (!money) throw new Refusal(CHECK_THE_CLIENT);
  if (money === "stays") return askAndRebook(opened, form, heirId);
  if (!(await confirmLowering(paymentsLoweredByForm(opened, form, currency))))
    throw new Refusal("Nothing was saved. Check the amount paid.");
  const current = currentStudio().shoot.get(shoot.id) ?? shoot;
  const cut = await askIfSameMoney(
    current,
    priceCutByForm(currentStudio(), opened, form, currency),
  );
  if (!cut) throw new Refusal("Nothing was saved. Check the price.");
  const refundable = refundableByForm(currentStudio(), opened, form, currency);
  const refund = await askAboutPayments(shoot.id, refundable);
  if (!refund)
    throw new Refusal(
      "Nothing was saved. Choose another status, or save again to cancel the shoot.",
    );
  const moved = await askAboutMove(
    [{ ...current, status: form.status }],
    daysBetween(shoot.date, form.date),
  );
  const rows = await askAboutRunSheet(opened, form);
  const edit = together(changeShoot(opened, form, currency), cut, refund, moved, rows);
  return endingPostponement(shoot, form.status, edit);
}

const underWay = new Set<string>();

/** A write can wait for the launch or a sync, and a second tap meanwhile must not refund twice. */
async function unlessUnderWay(key: string, act: () => Promise<boolean>): Promise<boolean> {
  if (underWay.has(key)) return false;
  underWay.add(key);
  return act().finally(() => underWay.delete(key));
}

export async function changeStatus(
  shoot: Shoot,
  status: ShootStatus,
  confirmation: string,
): Promise<void> {
  await unlessUnderWay(`${status} ${shoot.id}`, async () => {
    const restores = !isActive(shoot) && isActive({ status });
    const warnings = restores
      ? clashWarnings(currentStudio(), shoot, currentFormats(), await busyTimesAround([shoot.date]))
      : [];
    if (!(await confirmDespite(warnings, "Restore")) || !(await confirmStatus(shoot, status)))
      return false;
    const along = await askAboutPayments(
      shoot.id,
      refundableByStatus(currentStudio(), shoot, status),
    );
    const move = endingPostponement(shoot, status, moveToStatus(shoot, status));
    if (!along || !(await perform(together(move, along), confirmation))) return false;
    if (!isActive({ status })) await offerCredit(shoot.id);
    return true;
  });
}

/** Resolves with whether this call deleted the shoot. */
export function askAndDeleteShoot(shoot: Shoot): Promise<boolean> {
  return unlessUnderWay(`delete ${shoot.id}`, async () => {
    const [studio, formats] = [currentStudio(), currentFormats()];
    const which = `${clientNameOf(studio, shoot)}, ${formats.fullDay(shoot.date)}.`;
    const invoices = billedFor(studio, shoot.id).length > 0 ? INVOICES_STAY : "";
    const agreed = await confirmDelete(
      "Delete this shoot?",
      which + cashWarning(paymentsOf(studio, shoot.id), formats) + invoices,
    );
    return agreed && perform(() => [remove(shoot)], "Shoot deleted");
  });
}

export async function askAndRestore(record: KnownRecord, confirmation: string): Promise<void> {
  const busyTimes = await busyTimesAround(daysRestoredWith(currentStudio(), record));
  const warnings = restoreWarnings(currentStudio(), record, currentFormats(), busyTimes);
  if (await confirmDespite(warnings, "Restore"))
    await perform(knowingly(restoreDeleted(record)), confirmation);
}

/** Resolves with whether this call booked it. */
export function askAndBookMiniSlot(
  day: MiniDay,
  slot: Slot,
  client: ClientChoice,
): Promise<boolean> {
  return unlessUnderWay(`book ${day.id} ${slot.id}`, async () => {
    const formats = currentFormats();
    const busyTimes = await busyTimesAround([day.date]);
    const agreed = await confirmDespite(
      miniSlotWarnings(currentStudio(), day, slot, formats, client.clientId, busyTimes),
      "Book",
    );
    return (
      agreed &&
      perform(bookMiniSlot(day, slot, client, formats), `${formats.time(slot.start)} is booked`)
    );
  });
}
