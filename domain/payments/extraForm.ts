import { object, type ObjectSchema, string } from "yup";

import { withPlainDigits } from "@/utils/text";

import type { Surroundings } from "../describe";
import { type Edit, remove, saveFields } from "../edits";
import {
  dayRule,
  formTest,
  optionalText,
  positiveMoneyRule,
  TEXT_LIMITS,
  textRule,
  typedMoney,
} from "../inputRules";
import { type Hundredths, minus, negated, NO_MONEY, toAmount, toHundredths } from "../money";
import type { Extra, Shoot } from "../records";
import type { Studio } from "../studio";
import { type Day, daysAfter, laterDay } from "../time";
import { balanceOf } from "./balance";
import { billOf, extrasFor, keepTotalInBounds, lineTotal, totalProblem } from "./bill";
import { balanceDueOn, extraDueOn, soldOn } from "./due";
import { addExtra, isDiscount, priceAdding } from "./extras";

const DAYS_TO_PAY = 14;
const QUANTITY = /^\d{0,4}([.,]\d{0,2})?$/;

export const EXTRA_TIMINGS = ["withBalance", "ownDay"] as const;

/** A discount is typed without a sign. */
export interface ExtraForm {
  nature: "extra" | "discount";
  title: string;
  amount: string;
  quantity: string;
  timing: (typeof EXTRA_TIMINGS)[number];
  dueOn: Day;
}

/** What an extra's sheet is opened for. */
export interface ExtraTask {
  shoot: Shoot;
  opened?: Extra;
}

/** Undefined for an empty field, and for a bad one. */
function readQuantity(text: string): number | undefined {
  const digits = withPlainDigits(text.trim());
  return (QUANTITY.test(digits) && Number(digits.replace(",", "."))) || undefined;
}

export function extraFromForm(
  { nature, title, amount, quantity, timing, dueOn }: ExtraForm,
  currency: string,
): Pick<Extra, "title" | "amount" | "quantity" | "dueOn"> {
  const typed = typedMoney(amount, currency);
  return {
    title: title.trim() || "Discount",
    amount: toAmount(nature === "discount" ? negated(typed) : typed),
    quantity: readQuantity(quantity),
    dueOn: nature === "extra" && timing === "ownDay" ? dueOn : undefined,
  };
}

const otherExtras = (studio: Studio, { shoot, opened }: ExtraTask): Extra[] =>
  extrasFor(studio, shoot.id).filter(({ id }) => id !== opened?.id);

/** The price and the other lines, which is what a discount is taken from. */
export function sumWithout(studio: Studio, task: ExtraTask): Hundredths {
  return billOf(task.shoot, otherExtras(studio, task), []).sum;
}

/** Not one that is sold after the balance fell due, or it would be overdue at once. */
export function canJoinBalance({ shoot, opened }: ExtraTask, today: Day): boolean {
  return (opened ? soldOn(opened) : today) <= balanceDueOn(shoot);
}

/** By how much saving this form lowers the shoot's sum. Negative where it raises it. */
export function cutBy({ opened }: ExtraTask, form: ExtraForm, currency: string): Hundredths {
  return minus(opened ? lineTotal(opened) : NO_MONEY, lineTotal(extraFromForm(form, currency)));
}

export function extraFormSchema(
  { studio, formats }: Surroundings,
  task: ExtraTask,
): ObjectSchema<ExtraForm> {
  const { currency, money } = formats;
  function lineProblem(form: ExtraForm): string | false {
    const [line, rest] = [extraFromForm(form, currency), sumWithout(studio, task)];
    return negated(lineTotal(line)) > rest
      ? `A discount can't be more than the ${money(rest)} that it comes off.`
      : totalProblem(studio, task.shoot, [...otherExtras(studio, task), line]);
  }
  return object({
    nature: string()
      .oneOf(["extra", "discount"] as const)
      .defined(),
    title: optionalText(TEXT_LIMITS.name).test(
      formTest<ExtraForm>(
        ({ nature, title }) => nature === "extra" && !title.trim() && "Say what you sold.",
      ),
    ),
    amount: positiveMoneyRule(currency).test(formTest(lineProblem)),
    quantity: textRule(
      (text) =>
        text !== "" && !readQuantity(text) && "Enter a quantity such as 3 or 2.25, below 10,000.",
    ),
    timing: string().oneOf(EXTRA_TIMINGS).defined(),
    dueOn: dayRule,
  });
}

/** A new one starts with what was overpaid, which is most likely what it was sold for. */
export function extraToForm({ studio, formats, today }: Surroundings, task: ExtraTask): ExtraForm {
  const { shoot, opened } = task;
  const balanceDay = balanceDueOn(shoot);
  const amount = opened
    ? toHundredths(Math.abs(opened.amount))
    : priceAdding(studio, shoot, balanceOf(studio, shoot).overpaid);
  return {
    nature: opened && isDiscount(opened) ? "discount" : "extra",
    title: opened?.title ?? "",
    amount: amount > 0 ? formats.editableMoney(amount) : "",
    quantity: opened?.quantity === undefined ? "" : formats.decimal(opened.quantity),
    timing: canJoinBalance(task, today) && !opened?.dueOn ? "withBalance" : "ownDay",
    dueOn:
      (opened && extraDueOn(opened, balanceDay)) ??
      daysAfter(laterDay(today, balanceDay), DAYS_TO_PAY),
  };
}

export function saveExtra({ shoot, opened }: ExtraTask, form: ExtraForm, currency: string): Edit {
  const fields = extraFromForm(form, currency);
  if (opened) return () => [saveFields(opened, opened, { ...opened, ...fields })];
  return addExtra({ shootId: shoot.id, ...fields });
}

export function removeExtra(task: Required<ExtraTask>): Edit {
  return (studio) => {
    keepTotalInBounds(studio, task.shoot, otherExtras(studio, task));
    return [remove(task.opened)];
  };
}
