import { clientNameOf } from "@/domain/clients/clientList";
import { type Edit, Refusal, remove, together } from "@/domain/edits";
import { typedMoney } from "@/domain/inputRules";
import { excess, type Hundredths, minus, NO_MONEY, plus } from "@/domain/money";
import { balanceOf, netPaid, paymentsOf } from "@/domain/payments/balance";
import { loweredTo, refundOf } from "@/domain/payments/paymentEdits";
import type { Shoot, ShootStatus } from "@/domain/records";
import { changeShoot, moveToStatus, type OpenedShoot } from "@/domain/shoots/shootEdits";
import type { ShootForm } from "@/domain/shoots/shootForm";
import { cashWarning } from "@/domain/statistics/cash";
import { dayAt, daysBetween } from "@/domain/time";
import { remindersOf, shiftReminders } from "@/domain/workspace/reminders";
import { counted } from "@/utils/text";

import { currentFormats } from "./formats";
import { perform } from "./perform";
import { currentStudio } from "./planner";
import { ask, confirmDelete } from "./questions";

const NOTHING_MORE = together();

/** What has to go with cancelling a shoot. Undefined if the user backs out. */
async function askAboutPayments(
  shootId: string,
  paidAmount: Hundredths,
): Promise<Edit | undefined> {
  if (paidAmount === 0) return NOTHING_MORE;
  const answer = await ask({
    title: `What happens to the ${currentFormats().money(paidAmount)} paid?`,
    message:
      "What you keep still counts as money in. To give back a part, keep it and then record a refund.",
    answers: [{ label: "Cancel, keep the money" }, { label: "Cancel and refund" }],
    decline: "Don't cancel",
  });
  return (
    answer && (answer === "Cancel, keep the money" ? NOTHING_MORE : refundOf(shootId, paidAmount))
  );
}

/** What has to go with moving these shoots by some days. */
export async function askAboutReminders(shoots: Shoot[], days: number): Promise<Edit> {
  const open = shoots
    .flatMap(({ id }) => remindersOf(currentStudio(), id))
    .filter(({ done }) => !done);
  if (days === 0 || open.length === 0) return NOTHING_MORE;
  const answer = await ask({
    title: `Move ${counted(open.length, "reminder")} too?`,
    message: `The new date is ${counted(Math.abs(days), "day")} ${days > 0 ? "later" : "earlier"}.`,
    answers: [{ label: "Move reminders" }],
    decline: "Leave them",
  });
  return answer ? shiftReminders(open, days) : NOTHING_MORE;
}

/** The editor's edit, with whatever the user wants done about payments and reminders. */
export async function askAndChangeShoot(
  opened: OpenedShoot,
  form: ShootForm,
  currency: string,
): Promise<Edit> {
  const { shoot, payments } = opened;
  const wanted = typedMoney(form.paidAmount, currency);
  const emptied = loweredTo(payments, wanted).flatMap(({ payment, rest }) =>
    rest === 0 ? payment : [],
  );
  if (
    emptied.length > 0 &&
    !(await confirmDelete(
      `Delete ${counted(emptied.length, "payment")}?`,
      `You lowered the amount paid.${cashWarning(emptied, currentFormats())}`,
    ))
  ) {
    throw new Refusal("Nothing was saved. Check the amount paid.");
  }
  const addedInEditor = minus(wanted, netPaid(payments));
  const paidAmount = excess(
    plus(balanceOf(currentStudio(), shoot).paidAmount, addedInEditor),
    NO_MONEY,
  );
  const cancels = form.status === "cancelled" && shoot.status !== "cancelled";
  const refund = cancels ? await askAboutPayments(shoot.id, paidAmount) : NOTHING_MORE;
  if (!refund)
    throw new Refusal(
      "Nothing was saved. Choose another status, or save again to cancel the shoot.",
    );
  const reminders = await askAboutReminders([shoot], daysBetween(shoot.date, form.date));
  return together(changeShoot(opened, form, currency), refund, reminders);
}

/** Completed is final, so a slip on a shoot that is still to come must not go through. */
async function confirmIfAhead({ date }: Shoot): Promise<boolean> {
  if (date <= dayAt(new Date())) return true;
  const message = `It is not until ${currentFormats().fullDay(date)}, and a completed shoot can't be cancelled.`;
  return Boolean(
    await ask({
      title: "Complete this shoot already?",
      message,
      answers: [{ label: "Mark completed" }],
      decline: "Not yet",
    }),
  );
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
    if (status === "completed" && !(await confirmIfAhead(shoot))) return false;
    const { paidAmount } = balanceOf(currentStudio(), shoot);
    const along =
      status === "cancelled" ? await askAboutPayments(shoot.id, paidAmount) : NOTHING_MORE;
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
