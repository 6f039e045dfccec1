import { object, type ObjectSchema, string } from "yup";

import { sortedBy } from "@/utils/collections";
import { ordering } from "@/utils/indexes";
import { fold, unlessBlank } from "@/utils/text";

import { create, type Edit, saveFields } from "./edits";
import type { Formats } from "./formats";
import {
  dayRule,
  optionalText,
  positiveMoneyRule,
  requiredText,
  TEXT_LIMITS,
  typedMoney,
} from "./inputRules";
import { pointingBy } from "./kinds/pointers";
import { type Hundredths, minus, toAmount, toHundredths } from "./money";
import { balanceOf, sumOfAmounts } from "./payments/balance";
import { taxIn } from "./payments/bill";
import type { Expense, Saved, Shoot } from "./records";
import { pinCurrency } from "./settings";
import type { DayRange } from "./shoots/shootList";
import type { Studio } from "./studio";
import type { Day } from "./time";

const USUAL_CATEGORIES = ["Travel", "Gear", "Assistant", "Prints", "Software"];

export interface ExpenseForm {
  amount: string;
  date: Day;
  category: string;
  shootId: string;
  note: string;
}

const byDate = ordering<Expense>(({ date }) => date);
const forShoot = pointingBy("expense", "shootId");

export const expensesIn = (studio: Studio, range: DayRange): Expense[] =>
  byDate(studio.expense, range);

export function expensesOf(studio: Studio, shootId: string): Expense[] {
  return sortedBy(forShoot(studio, shootId), ({ date }) => date);
}

/** What has been paid for a shoot so far, less its tax and what it cost. */
export function earnedBy(studio: Studio, shoot: Shoot): Hundredths {
  const { paidAmount, received } = balanceOf(studio, shoot);
  const kept = minus(paidAmount, taxIn(received, shoot.tax));
  return minus(kept, sumOfAmounts(expensesOf(studio, shoot.id)));
}

/** The last used first. */
export function categoriesOf(studio: Studio): string[] {
  return [
    ...new Set([
      ...byDate(studio.expense)
        .reverse()
        .map(({ category }) => category),
      ...USUAL_CATEGORIES,
    ]),
  ];
}

export function expenseFormSchema(currency: string): ObjectSchema<ExpenseForm> {
  return object({
    amount: positiveMoneyRule(currency),
    date: dayRule,
    category: requiredText(TEXT_LIMITS.name, "Choose or type a category."),
    shootId: string().defined(),
    note: optionalText(TEXT_LIMITS.line),
  });
}

export function expenseToForm(
  { amount, date, category, shootId, note }: Partial<Expense> & { date: Day },
  formats: Formats,
): ExpenseForm {
  return {
    amount: amount ? formats.editableMoney(toHundredths(amount)) : "",
    date,
    category: category ?? "",
    shootId: shootId ?? "",
    note: note ?? "",
  };
}

export function saveExpense(
  opened: Expense | undefined,
  form: ExpenseForm,
  formats: Formats,
): Edit {
  return (studio, { newId }) => {
    const fromForm = ({
      amount,
      date,
      category,
      shootId,
      note,
    }: ExpenseForm): Saved<Expense, ExpenseForm> => ({
      date,
      amount: toAmount(typedMoney(amount, formats.currency)),
      category:
        categoriesOf(studio).find((known) => fold(known) === fold(category.trim())) ??
        category.trim(),
      shootId: unlessBlank(shootId),
      note: unlessBlank(note),
    });
    return [
      ...pinCurrency(studio, formats.currency),
      opened
        ? saveFields(opened, fromForm(expenseToForm(opened, formats)), fromForm(form))
        : create("expense", newId(), fromForm(form)),
    ];
  };
}
