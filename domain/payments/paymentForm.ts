import { boolean, object, type ObjectSchema } from "yup";

import { unlessBlank } from "@/utils/text";

import type { Surroundings } from "../describe";
import type { Edit } from "../edits";
import {
  dayRule,
  formTest,
  optionalText,
  positiveMoneyRule,
  TEXT_LIMITS,
  typedMoney,
} from "../inputRules";
import {
  excess,
  type Hundredths,
  lesser,
  minus,
  negated,
  NO_MONEY,
  toAmount,
  toHundredths,
} from "../money";
import type { Payment, Shoot } from "../records";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { type Day, earlierDay, laterDay, type Now } from "../time";
import { balanceOf, netPaid, paymentsOf } from "./balance";
import { billOf, extrasFor } from "./bill";
import { standingOf } from "./due";
import { recordSale } from "./extras";
import { correctPayment, firstUncoveredDay, recordPayment } from "./paymentEdits";

/** A refund is typed without a sign. */
export interface PaymentForm {
  amount: string;
  date: Day;
  method: string;
  note: string;
  /** What a payment above the balance was for. */
  sold: string;
  /** Whether a refund leaves the total as it is. */
  stillOwed: boolean;
}

/** What a payment's sheet is opened for. */
export interface PaymentTask {
  shoot: Shoot;
  isRefund: boolean;
  opened?: Payment;
}

const otherPayments = (studio: Studio, { shoot, opened }: PaymentTask): Payment[] =>
  paymentsOf(studio, shoot.id).filter(({ id }) => id !== opened?.id);

export const refundable = (studio: Studio, task: PaymentTask): Hundredths =>
  netPaid(otherPayments(studio, task));

/** What a refund gives back beyond an overpayment, which comes off the total unless it is still owed. */
export function beyondOverpayment(
  studio: Studio,
  task: PaymentTask,
  refunded: Hundredths,
): Hundredths {
  const { shoot, opened } = task;
  const others = otherPayments(studio, task);
  const overpaid = excess(
    netPaid(others),
    billOf(shoot, extrasFor(studio, shoot.id), others).total,
  );
  // The total may have risen since, which hides the overpayment that it did give back.
  const overpaidThen =
    opened?.takesOff === undefined
      ? NO_MONEY
      : minus(toHundredths(-opened.amount), toHundredths(opened.takesOff));
  return lesser(excess(refunded, overpaid), excess(refunded, overpaidThen));
}

/** By how much a new payment is above the balance. */
export function surplusOf(
  studio: Studio,
  { shoot, isRefund, opened }: PaymentTask,
  paid: Hundredths,
): Hundredths {
  if (isRefund || opened || !isActive(shoot)) return NO_MONEY;
  return excess(paid, balanceOf(studio, shoot).remaining);
}

/** What a new payment or refund is likely to be, each amount once. */
export function usualAmounts(
  studio: Studio,
  { shoot, isRefund, opened }: PaymentTask,
  now: Now,
): { name: string; value: Hundredths }[] {
  if (opened) return [];
  const { remaining, overpaid, paidAmount } = balanceOf(studio, shoot);
  const { next, dueByNow } = standingOf(studio, shoot, now);
  const whole = isRefund
    ? { name: "All that was paid,", value: paidAmount }
    : { name: "Full balance", value: next ? remaining : NO_MONEY };
  const parts = isRefund
    ? [{ name: "Overpayment", value: overpaid }]
    : [
        next && { name: next.title, value: next.unpaid },
        next && dueByNow > next.unpaid && { name: "Due by now", value: dueByNow },
      ];
  return [...parts.flatMap((part) => (part && part.value < whole.value ? part : [])), whole].filter(
    ({ value }) => value > 0,
  );
}

/** The amount is at fault if no other date would help. */
function coverProblems(
  { studio, formats, today }: Surroundings,
  task: PaymentTask,
  form: PaymentForm,
): { amount?: string; date?: string } {
  const { shoot, opened, isRefund } = task;
  const typed = typedMoney(form.amount, formats.currency);
  const changed = {
    id: opened?.id,
    shootId: shoot.id,
    amount: toAmount(isRefund ? negated(typed) : typed),
  };
  const uncovered = typed > 0 && firstUncoveredDay(studio, { ...changed, date: form.date });
  if (!uncovered) return {};

  const days = otherPayments(studio, task).map(({ date }) => date);
  const bestDay = days.reduce(isRefund ? laterDay : earlierDay, today);
  const tooMuch = `More would be refunded than had been paid by ${formats.shortDay(uncovered)}.`;
  if (firstUncoveredDay(studio, { ...changed, date: bestDay })) {
    const paid = formats.money(refundable(studio, task));
    return {
      amount: isRefund ? `A refund can't be more than the ${paid} that was paid.` : tooMuch,
    };
  }
  const isFirst = isRefund && days.every((day) => day > form.date);
  return { date: isFirst ? "A refund can't be dated before the first payment." : tooMuch };
}

export function paymentFormSchema(
  around: Surroundings,
  task: PaymentTask,
): ObjectSchema<PaymentForm> {
  const inFuture = (date: Day): string | false =>
    // A device to the east may have dated it on a day that has not begun here.
    date > around.today &&
    date !== task.opened?.date &&
    `A ${task.isRefund ? "refund" : "payment"} can't be dated in the future.`;
  return object({
    amount: positiveMoneyRule(around.formats.currency).test(
      formTest<PaymentForm>((form) => coverProblems(around, task, form).amount),
    ),
    date: dayRule.test(
      formTest<PaymentForm>(
        (form) => inFuture(form.date) || coverProblems(around, task, form).date,
      ),
    ),
    method: optionalText(TEXT_LIMITS.name),
    note: optionalText(TEXT_LIMITS.line),
    sold: optionalText(TEXT_LIMITS.name),
    stillOwed: boolean().defined(),
  });
}

/** A cancellation's refund takes nothing off, so a shoot that is restored has its whole total. */
const leavesTotal = ({ shoot, opened }: PaymentTask): boolean =>
  opened ? opened.takesOff === undefined : !isActive(shoot);

export function paymentToForm({ formats, today }: Surroundings, task: PaymentTask): PaymentForm {
  const { amount, date = today, method = "", note = "" } = task.opened ?? {};
  return {
    amount: amount ? formats.editableMoney(toHundredths(Math.abs(amount))) : "",
    date,
    method,
    note,
    sold: "",
    stillOwed: leavesTotal(task),
  };
}

function takesOff(studio: Studio, task: PaymentTask, refunded: Hundredths): Payment["takesOff"] {
  const { opened } = task;
  const unchanged =
    opened && toHundredths(-opened.amount) === refunded ? opened.takesOff : undefined;
  return unchanged ?? toAmount(beyondOverpayment(studio, task, refunded));
}

export function savePayment(task: PaymentTask, form: PaymentForm, currency: string): Edit {
  const { shoot, opened, isRefund } = task;
  const typed = typedMoney(form.amount, currency);
  const value = isRefund ? negated(typed) : typed;
  return (studio, context) => {
    const particulars = {
      date: form.date,
      method: unlessBlank(form.method),
      note: unlessBlank(form.note),
      takesOff: isRefund && !form.stillOwed ? takesOff(studio, task, typed) : undefined,
    };
    if (opened) return correctPayment(opened, value, particulars)(studio, context);
    const [title, surplus] = [unlessBlank(form.sold), surplusOf(studio, task, typed)];
    return [
      ...recordPayment(context.newId(), shoot.id, value, particulars)(studio, context),
      ...(title && surplus > 0 ? recordSale(shoot, title, surplus)(studio, context) : []),
    ];
  };
}
