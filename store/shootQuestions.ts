// The questions that every way of booking or changing a shoot shares.
import { type Edit, Refusal, together } from "@/domain/edits";
import { type Hundredths, toHundredths } from "@/domain/money";
import { balanceOf } from "@/domain/payments/balance";
import { countOnce, perhapsRefunded } from "@/domain/payments/sameMoney";
import type { Shoot, ShootStatus } from "@/domain/records";
import type { LoweredPayment } from "@/domain/shoots/amountPaid";
import type { BookingForm } from "@/domain/shoots/bookingForm";
import { completesEarly, remindersToMove, settleCancellation } from "@/domain/shoots/consequences";
import { openInstalmentsOf, shiftInstalments } from "@/domain/shoots/movedInstalments";
import type { ShootForm } from "@/domain/shoots/shootForm";
import { seemsAfterMidnight } from "@/domain/shoots/slots";
import { isActive, isStillToDo } from "@/domain/shoots/status";
import { cashWarning } from "@/domain/statistics/cash";
import { dayAt } from "@/domain/time";
import { shiftReminders } from "@/domain/workspace/reminders";
import { counted } from "@/utils/text";

import { currentFormats } from "./formats";
import { currentStudio } from "./planner";
import { ask, askToConfirm } from "./questions";

const NOTHING_MORE = together();

/** What has to go with cancelling a shoot. Undefined if the user backs out. */
export async function askAboutPayments(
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

/**
 * What has to go with cutting a shoot's price or extras by this much, before any added tax, or
 * with another tax. Undefined if the user backs out.
 */
export async function askIfSameMoney(
  shoot: Shoot,
  cut: Hundredths,
  taxed?: Pick<Shoot, "tax">,
): Promise<Edit | undefined> {
  const studio = currentStudio();
  const same = perhapsRefunded(studio, shoot, cut, taxed);
  if (same === 0) return NOTHING_MORE;
  const { takenOff } = balanceOf(studio, shoot);
  return ask({
    title: "Is this the money that you refunded?",
    message: `Refunds have already taken ${currentFormats().money(takenOff)} off the total.`,
    answers: [
      { value: countOnce(shoot.id, same), label: "Yes, count it once" },
      { value: NOTHING_MORE, label: "No, take this off too" },
    ],
  });
}

/**
 * Before a shoot with money on it gets another client: whether the money goes along, or stays with
 * the first client's shoot, which is then cancelled. Undefined if the user backs out.
 */
export async function askWhoseMoney(
  shoot: Shoot,
  form: ShootForm,
): Promise<"goes" | "stays" | undefined> {
  const studio = currentStudio();
  const [payer, { paidAmount }] = [studio.client.get(shoot.clientId), balanceOf(studio, shoot)];
  if (!payer || payer.id === form.clientId || paidAmount === 0) return "goes";
  const heir = studio.client.get(form.clientId)?.name ?? form.newClientName.trim();
  const canStay = isStillToDo(shoot) && isActive(form);
  return ask({
    title: `Whose is the ${currentFormats().money(paidAmount)} paid?`,
    message: canStay
      ? `If ${payer.name} paid it, their shoot is cancelled and ${heir} gets a new one. If you picked the wrong client, the money moves to ${heir}.`
      : `It would move from ${payer.name} to ${heir}, along with the shoot.`,
    answers: [
      ...(canStay ? [{ value: "stays" as const, label: "Book a new shoot" }] : []),
      { value: "goes", label: "Move the money too" },
    ],
    decline: "Keep editing",
  });
}

/** Says which payments a lower "Amount paid" changes. */
export async function confirmLowering(lowered: LoweredPayment[]): Promise<boolean> {
  if (lowered.length === 0) return true;
  const formats = currentFormats();
  const deleted = lowered.flatMap(({ payment, rest }) => (rest === 0 ? payment : []));
  const verb = deleted.length === lowered.length ? "Delete" : "Change";
  const sentences = lowered.map(({ payment: { amount, date }, rest }) => {
    const fate = rest > 0 ? `becomes ${formats.money(rest)}` : "is deleted";
    return `The ${formats.money(toHundredths(amount))} of ${formats.shortDay(date)} ${fate}.`;
  });
  return askToConfirm({
    title: `${verb} ${counted(lowered.length, "payment")}?`,
    message: `You lowered the amount paid. ${sentences.join(" ")}${cashWarning(deleted, formats)}`,
    label: verb,
    destroys: deleted.length > 0,
  });
}

/** What has to go with moving these shoots by some days. */
export async function askAboutMove(shoots: Shoot[], days: number): Promise<Edit> {
  if (days === 0) return NOTHING_MORE;
  async function offer(thing: string, count: number, move: Edit): Promise<Edit> {
    if (count === 0) return NOTHING_MORE;
    const agreed = await askToConfirm({
      title: `Move ${counted(count, thing)} too?`,
      message: `The new date is ${counted(Math.abs(days), "day")} ${days > 0 ? "later" : "earlier"}.`,
      label: `Move ${thing}s`,
      decline: "Leave them",
    });
    return agreed ? move : NOTHING_MORE;
  }
  const studio = currentStudio();
  const instalments = shoots.flatMap((shoot) => openInstalmentsOf(studio, shoot));
  const reminders = remindersToMove(studio, shoots, days);
  return together(
    await offer("instalment", instalments.length, shiftInstalments(shoots, days)),
    await offer("reminder", reminders.length, shiftReminders(reminders, days)),
  );
}

/** Asks only before a shoot that is still to come is completed. */
export async function confirmStatus(
  shoot: Pick<Shoot, "date">,
  status: ShootStatus,
): Promise<boolean> {
  if (!completesEarly(shoot, status, dayAt(new Date()))) return true;
  return askToConfirm({
    title: "Complete this shoot already?",
    message: `It is not until ${currentFormats().fullDay(shoot.date)}, and a completed shoot can't be cancelled.`,
    label: "Mark completed",
    decline: "Not yet",
  });
}

/** The editor's warnings, if there are any, for a step that opens no editor. */
export async function confirmDespite(warnings: string[], verb: string): Promise<boolean> {
  if (warnings.length === 0) return true;
  return askToConfirm({
    title: `${verb} all the same?`,
    message: warnings.join("\n"),
    label: `${verb} anyway`,
    decline: "Not now",
  });
}

/** Refuses a slot that seems meant for the night after, unless the user says that it isn't. */
export async function insistOnRightDay({ date, slots }: BookingForm): Promise<void> {
  const doubted = slots.find(seemsAfterMidnight);
  if (!doubted) return;
  const formats = currentFormats();
  const meant = await askToConfirm({
    title: `Is ${formats.time(doubted.start)} on the morning of ${formats.shortDay(date)}?`,
    message:
      "That puts it before the slots above it. For the night after, let the evening's slot end the next day.",
    label: "Yes, that morning",
    decline: "Keep editing",
  });
  if (!meant)
    throw new Refusal(`Nothing was saved. Check the slot at ${formats.time(doubted.start)}.`);
}
