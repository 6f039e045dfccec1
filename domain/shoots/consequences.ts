// What a change to a shoot brings with it, and that the user is asked about first.
import { phoneWarning } from "../clients/phones";
import { dayOffWarnings } from "../daysOff";
import { type Edit, together } from "../edits";
import type { Formats } from "../formats";
import { typedMoney } from "../inputRules";
import { excess, type Hundredths, minus, NO_MONEY, plus, toHundredths } from "../money";
import { balanceOf, netPaid } from "../payments/balance";
import { refundOf } from "../payments/paymentEdits";
import type { BusyTime } from "../phoneCalendar/busyTimes";
import type { KnownRecord, MiniDay, Reminder, Shoot, ShootStatus, Slot } from "../records";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { shootsDeletedWith } from "../trash";
import { remindersOf } from "../workspace/reminders";
import { type LoweredPayment, loweredTo } from "./amountPaid";
import { clashWarnings } from "./clashes";
import type { OpenedShoot } from "./shootEdits";
import type { ShootForm } from "./shootForm";
import { isActive } from "./status";

/** What has to be kept or refunded if the shoot takes this status. Nothing, unless that cancels it. */
export function refundableByStatus(
  studio: Studio,
  shoot: Shoot,
  status: ShootStatus,
  paidAlongWithIt: Hundredths = NO_MONEY,
): Hundredths {
  if (status !== "cancelled" || shoot.status === "cancelled") return NO_MONEY;
  return excess(plus(balanceOf(studio, shoot).paidAmount, paidAlongWithIt), NO_MONEY);
}

/** The same for the editor. It counts what was typed there, and what arrived while it was open. */
export function refundableByForm(
  studio: Studio,
  { shoot, payments }: OpenedShoot,
  form: ShootForm,
  currency: string,
): Hundredths {
  const added = minus(typedMoney(form.paidAmount, currency), netPaid(payments));
  return refundableByStatus(studio, shoot, form.status, added);
}

/** Money that is kept stays as it was recorded, and so still counts as money in. */
export function settleCancellation(
  shootId: string,
  refundable: Hundredths,
  choice: "keep" | "refund",
): Edit {
  return choice === "refund" ? refundOf(shootId, refundable) : together();
}

/** Those that a lower "Amount paid" cuts, or leaves nothing of. */
export function paymentsLoweredByForm(
  { payments }: OpenedShoot,
  form: ShootForm,
  currency: string,
): LoweredPayment[] {
  return loweredTo(payments, typedMoney(form.paidAmount, currency));
}

/** From the price as it is now, which may have been lowered elsewhere while the editor was open. */
export function priceCutByForm(
  studio: Studio,
  { shoot }: OpenedShoot,
  form: ShootForm,
  currency: string,
): Hundredths {
  const typed = typedMoney(form.price, currency);
  if (typed === toHundredths(shoot.price)) return NO_MONEY;
  return excess(toHundredths((studio.shoot.get(shoot.id) ?? shoot).price), typed);
}

/** Those that could go along when these shoots move by some days. */
export function remindersToMove(studio: Studio, shoots: Shoot[], days: number): Reminder[] {
  if (days === 0) return [];
  return shoots.flatMap(({ id }) => remindersOf(studio, id)).filter(({ done }) => !done);
}

/** Completed is final, so a slip on a shoot that is still to come must not go through. */
export const completesEarly = (
  { date }: Pick<Shoot, "date">,
  status: ShootStatus,
  today: Day,
): boolean => status === "completed" && date > today;

/** The days on which restoring this record books something. */
export function daysRestoredWith(studio: Studio, record: KnownRecord): Day[] {
  const returning = record.kind === "client" ? shootsDeletedWith(studio, record.id) : [record];
  return returning.flatMap((each) => ("slots" in each ? each.date : []));
}

/** What its editor would warn of, were this deleted record entered anew. */
export function restoreWarnings(
  studio: Studio,
  record: KnownRecord,
  formats: Formats,
  busyTimes?: BusyTime[],
): string[] {
  switch (record.kind) {
    case "shoot":
      return isActive(record) ? clashWarnings(studio, record, formats, busyTimes) : [];
    case "miniDay":
      return clashWarnings(studio, { ...record, miniDayId: record.id }, formats, busyTimes);
    case "dayOff":
      return dayOffWarnings(studio, record);
    case "client": {
      const clashes = shootsDeletedWith(studio, record.id).flatMap((shoot) =>
        restoreWarnings(studio, shoot, formats, busyTimes).map(
          (sentence) => `${formats.shortDay((shoot as Shoot).date)}: ${sentence}`,
        ),
      );
      const shared = phoneWarning(studio, record.phone ?? "", record.id);
      return shared ? [shared.sentence, ...clashes] : clashes;
    }
    default:
      return [];
  }
}

/** What the editor would warn of for a shoot in this open slot. */
export function miniSlotWarnings(
  studio: Studio,
  day: MiniDay,
  slot: Slot,
  formats: Formats,
  clientId?: string,
  busyTimes?: BusyTime[],
): string[] {
  const draft = { ...day, id: slot.id, miniDayId: day.id, slots: [slot], clientId };
  return clashWarnings(studio, draft, formats, busyTimes);
}
