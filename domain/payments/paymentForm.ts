import { object, type ObjectSchema } from "yup";

import { unlessBlank } from "@/utils/text";

import type { Edit } from "../edits";
import type { Formats } from "../formats";
import { dayRule, optionalText, positiveMoneyRule, TEXT_LIMITS, typedMoney } from "../inputRules";
import { negated, toHundredths } from "../money";
import type { Payment } from "../records";
import type { Day } from "../time";
import { netPaid } from "./balance";
import { correctPayment, recordPayment } from "./paymentEdits";

/** A refund is typed without a sign. */
export interface PaymentForm {
  amount: string;
  date: Day;
  method: string;
  note: string;
}

/** What a payment's sheet is opened for. */
export interface PaymentTask {
  isRefund: boolean;
  opened?: Payment;
}

/** For a refund, `covering` is the shoot's other payments, oldest first. */
export function paymentFormSchema(
  { currency, money }: Formats,
  covering?: Payment[],
): ObjectSchema<PaymentForm> {
  const refundable = covering && netPaid(covering);
  return object({
    amount: positiveMoneyRule(currency).test(
      (text, { createError }) =>
        refundable === undefined ||
        typedMoney(text, currency) <= refundable ||
        createError({
          message: `A refund can't be more than the ${money(refundable)} that was paid.`,
        }),
    ),
    date: dayRule.test(
      "after-payment",
      "A refund can't be dated before the first payment.",
      (date) => date >= (covering?.[0]?.date ?? ""),
    ),
    method: optionalText(TEXT_LIMITS.name),
    note: optionalText(TEXT_LIMITS.line),
  });
}

export function paymentToForm(
  { amount, date, method, note }: Partial<Payment> & { date: Day },
  formats: Formats,
): PaymentForm {
  return {
    amount: amount ? formats.editableMoney(toHundredths(Math.abs(amount))) : "",
    date,
    method: method ?? "",
    note: note ?? "",
  };
}

export function savePayment(
  shootId: string,
  { opened, isRefund }: PaymentTask,
  form: PaymentForm,
  currency: string,
): Edit {
  const typed = typedMoney(form.amount, currency);
  const value = isRefund ? negated(typed) : typed;
  const particulars = {
    date: form.date,
    method: unlessBlank(form.method),
    note: unlessBlank(form.note),
  };
  if (opened) return correctPayment(opened, value, particulars);
  return (studio, context) =>
    recordPayment(context.newId(), shootId, value, particulars)(studio, context);
}
