import { object, type ObjectSchema, string } from "yup";

import { sortedBy } from "@/utils/collections";
import { withPlainDigits } from "@/utils/text";

import type { Surroundings } from "../describe";
import { type Change, type Edit, update } from "../edits";
import { dayRule, formTest, positiveMoneyRule, typedMoney } from "../inputRules";
import { type Hundredths, minus, NO_MONEY, plus, sharesOf, toAmount, toHundredths } from "../money";
import type { Instalment, Shoot } from "../records";
import type { Studio } from "../studio";
import { type Day, dayMonthsAfter } from "../time";
import { type Part, partsOf } from "./due";

const MOST_MONTHS = 36;

export interface InstalmentForm {
  plan: "one" | "monthly";
  amount: string;
  months: string;
  /** Of the first, in a monthly plan. */
  dueOn: Day;
}

/** What an instalment's sheet is opened for. */
export interface InstalmentTask {
  shoot: Shoot;
  opened?: Instalment;
}

/** The part from which new instalments are taken. */
function balancePart(studio: Studio, shoot: Shoot): Pick<Part, "amount" | "unpaid"> {
  const part = partsOf(studio, shoot).find(
    ({ what, invoiceId }) => what === "balance" && !invoiceId,
  );
  return part ?? { amount: NO_MONEY, unpaid: NO_MONEY };
}

export const leftToPlan = (studio: Studio, shoot: Shoot): Hundredths =>
  balancePart(studio, shoot).unpaid;

function readMonths(text: string): number | undefined {
  const months = Number(withPlainDigits(text));
  return Number.isInteger(months) && months >= 2 && months <= MOST_MONTHS ? months : undefined;
}

/** What there is to pay each month. Empty while the form does not say how many. */
export function monthlyShares(
  left: Hundredths,
  { months, dueOn }: Pick<InstalmentForm, "months" | "dueOn">,
): { share: Hundredths; dueOn: Day }[] {
  return sharesOf(left, readMonths(months) ?? 0).map((share, month) => ({
    share,
    dueOn: dayMonthsAfter(dueOn, month),
  }));
}

export function instalmentFormSchema(
  { studio, formats: { currency, money } }: Surroundings,
  { shoot, opened }: InstalmentTask,
): ObjectSchema<InstalmentForm> {
  const most = plus(balancePart(studio, shoot).amount, toHundredths(opened?.amount ?? 0));
  const amountRule = positiveMoneyRule(currency).test(
    formTest<InstalmentForm>(
      ({ amount }) =>
        typedMoney(amount, currency) > most &&
        `The rest of the plan leaves at most ${money(most)}.`,
    ),
  );
  return object({
    plan: string()
      .oneOf(["one", "monthly"] as const)
      .defined(),
    amount: string()
      .defined()
      .when("plan", ([plan], unchecked) => (plan === "one" ? amountRule : unchecked)),
    months: string()
      .defined()
      .test(
        formTest<InstalmentForm>(
          ({ plan, months }) =>
            plan === "monthly" && !readMonths(months) && `Enter from 2 to ${MOST_MONTHS} months.`,
        ),
      ),
    dueOn: dayRule,
  });
}

export function instalmentToForm(
  { formats, today }: Surroundings,
  { opened }: InstalmentTask,
): InstalmentForm {
  return {
    plan: "one",
    amount: opened ? formats.editableMoney(toHundredths(opened.amount)) : "",
    months: "3",
    dueOn: opened?.dueOn ?? dayMonthsAfter(today, 1),
  };
}

/** It goes by the stored list, so one that another device added meanwhile is kept. */
function replace({ shoot, opened }: InstalmentTask, replacements: Instalment[]): Change {
  return update(shoot, ({ instalments = [] }) => {
    const all = [...instalments.filter(({ id }) => id !== opened?.id), ...replacements];
    return { instalments: all.length > 0 ? sortedBy(all, ({ dueOn }) => dueOn) : undefined };
  });
}

export function saveInstalments(
  task: InstalmentTask,
  form: InstalmentForm,
  currency: string,
): Edit {
  return (studio, { newId }) => {
    if (form.plan === "one") {
      const amount = toAmount(typedMoney(form.amount, currency));
      return [replace(task, [{ id: task.opened?.id ?? newId(), amount, dueOn: form.dueOn }])];
    }
    // Payments fill the first one first, so it also holds what is already paid of the balance.
    const { amount, unpaid } = balancePart(studio, task.shoot);
    const monthly = monthlyShares(unpaid, form).map(({ share, dueOn }, month) => ({
      id: newId(),
      amount: toAmount(month === 0 ? plus(share, minus(amount, unpaid)) : share),
      dueOn,
    }));
    return [replace(task, monthly)];
  };
}

export const removeInstalment =
  (task: InstalmentTask): Edit =>
  () => [replace(task, [])];

export const removeAllInstalments =
  (shoot: Shoot): Edit =>
  () => [update(shoot, { instalments: undefined })];
