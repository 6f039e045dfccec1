import { type Edit, Refusal, together } from "@/domain/edits";
import { NO_MONEY } from "@/domain/money";
import { lineTotal } from "@/domain/payments/bill";
import {
  cutBy,
  type ExtraForm,
  type ExtraTask,
  removeExtra,
  saveExtra,
} from "@/domain/payments/extraForm";
import { isDiscount } from "@/domain/payments/extras";
import { changeTax } from "@/domain/payments/taxForm";
import type { Extra, Shoot, Tax } from "@/domain/records";
import { capitalised } from "@/utils/text";

import { commit } from "./perform";
import { askIfSameMoney } from "./shootQuestions";

async function commitWith(
  answer: Edit | undefined,
  edit: Edit,
  confirmation: string,
): Promise<void> {
  if (!answer) throw new Refusal("Nothing was changed.");
  await commit(together(edit, answer), confirmation);
}

export async function askAndSaveExtra(
  task: ExtraTask,
  form: ExtraForm,
  currency: string,
): Promise<void> {
  await commitWith(
    await askIfSameMoney(task.shoot, cutBy(task, form, currency)),
    saveExtra(task, form, currency),
    `${capitalised(form.nature)} ${task.opened ? "saved" : "added"}`,
  );
}

export async function askAndRemoveExtra(shoot: Shoot, opened: Extra): Promise<void> {
  await commitWith(
    await askIfSameMoney(shoot, lineTotal(opened)),
    removeExtra({ shoot, opened }),
    `${isDiscount(opened) ? "Discount" : "Extra"} deleted`,
  );
}

export async function askAndChangeTax(shoot: Shoot, tax: Tax | undefined): Promise<void> {
  await commitWith(
    await askIfSameMoney(shoot, NO_MONEY, { tax }),
    changeTax(shoot, tax),
    tax ? "Tax saved" : "Tax removed",
  );
}
