import { clientNameOf } from "@/domain/clients/clientList";
import { type Edit, Refusal, remove, together } from "@/domain/edits";
import type { Hundredths } from "@/domain/money";
import { paymentsOf } from "@/domain/payments/balance";
import type { Shoot, ShootStatus } from "@/domain/records";
import {
  completesEarly,
  paymentsDeletedByForm,
  refundableByForm,
  refundableByStatus,
  remindersToMove,
  settleCancellation,
} from "@/domain/shoots/consequences";
import { changeShoot, moveToStatus, type OpenedShoot } from "@/domain/shoots/shootEdits";
import type { ShootForm } from "@/domain/shoots/shootForm";
import { cashWarning } from "@/domain/statistics/cash";
import { dayAt, daysBetween } from "@/domain/time";
import { shiftReminders } from "@/domain/workspace/reminders";
import { counted } from "@/utils/text";

import { currentFormats } from "./formats";
import { perform } from "./perform";
import { currentStudio } from "./planner";
import { ask, askToConfirm, confirmDelete } from "./questions";

const NOTHING_MORE = together();

/** What has to go with cancelling a shoot. Undefined if the user backs out. */
async function askAboutPayments(
  shootId: string,
  refundable: Hundredths,
): Promise<Edit | undefined> {
  if (refundable === 0) return NOTHING_MORE;
  const choice = await ask({
    title: `What happens to the ${currentFormats().money(refundable)} paid?`,
    message:
      "What you keep still counts as money in. To give back a part, keep it and then record a refund.",
    answers: [
      { value: "keep", label: "Cancel, keep the money" },
      { value: "refund", label: "Cancel and refund" },
    ],
    decline: "Don't cancel",
  });
  return choice && settleCancellation(shootId, refundable, choice);
}

/** What has to go with moving these shoots by some days. */
export async function askAboutReminders(shoots: Shoot[], days: number): Promise<Edit> {
  const reminders = remindersToMove(currentStudio(), shoots, days);
  if (reminders.length === 0) return NOTHING_MORE;
  const agreed = await askToConfirm({
    title: `Move ${counted(reminders.length, "reminder")} too?`,
    message: `The new date is ${counted(Math.abs(days), "day")} ${days > 0 ? "later" : "earlier"}.`,
    label: "Move reminders",
    decline: "Leave them",
  });
  return agreed ? shiftReminders(reminders, days) : NOTHING_MORE;
}

/** The editor's edit, with whatever the user wants done about payments and reminders. */
export async function askAndChangeShoot(
  opened: OpenedShoot,
  form: ShootForm,
  currency: string,
): Promise<Edit> {
  const { shoot } = opened;
  const deleted = paymentsDeletedByForm(opened, form, currency);
  if (
    deleted.length > 0 &&
    !(await confirmDelete(
      `Delete ${counted(deleted.length, "payment")}?`,
      `You lowered the amount paid.${cashWarning(deleted, currentFormats())}`,
    ))
  ) {
    throw new Refusal("Nothing was saved. Check the amount paid.");
  }
  const refundable = refundableByForm(currentStudio(), opened, form, currency);
  const refund = await askAboutPayments(shoot.id, refundable);
  if (!refund)
    throw new Refusal(
      "Nothing was saved. Choose another status, or save again to cancel the shoot.",
    );
  const reminders = await askAboutReminders([shoot], daysBetween(shoot.date, form.date));
  return together(changeShoot(opened, form, currency), refund, reminders);
}

function confirmEarlyCompletion({ date }: Shoot): Promise<boolean> {
  return askToConfirm({
    title: "Complete this shoot already?",
    message: `It is not until ${currentFormats().fullDay(date)}, and a completed shoot can't be cancelled.`,
    label: "Mark completed",
    decline: "Not yet",
  });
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
    if (completesEarly(shoot, status, dayAt(new Date())) && !(await confirmEarlyCompletion(shoot)))
      return false;
    const along = await askAboutPayments(
      shoot.id,
      refundableByStatus(currentStudio(), shoot, status),
    );
    return along ? perform(together(moveToStatus(shoot, status), along), confirmation) : false;
  });
}

/** Resolves with whether this call deleted the shoot. */
export function askAndDeleteShoot(shoot: Shoot): Promise<boolean> {
  return unlessUnderWay(`delete ${shoot.id}`, async () => {
    const [studio, formats] = [currentStudio(), currentFormats()];
    const which = `${clientNameOf(studio, shoot)}, ${formats.fullDay(shoot.date)}.`;
    const agreed = await confirmDelete(
      "Delete this shoot?",
      which + cashWarning(paymentsOf(studio, shoot.id), formats),
    );
    return agreed && perform(() => [remove(shoot)], "Shoot deleted");
  });
}
