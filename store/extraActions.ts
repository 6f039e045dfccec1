import { type Edit, Refusal, remove, together } from "@/domain/edits";
import type { Hundredths } from "@/domain/money";
import { lineTotal } from "@/domain/payments/bill";
import { cutBy, type ExtraForm, type ExtraTask, saveExtra } from "@/domain/payments/extraForm";
import { isDiscount } from "@/domain/payments/extras";
import type { Extra, Shoot } from "@/domain/records";
import { capitalised } from "@/utils/text";

import { commit } from "./perform";
import { askIfSameMoney } from "./shootQuestions";

async function commitCut(
  shoot: Shoot,
  cut: Hundredths,
  edit: Edit,
  confirmation: string,
): Promise<void> {
  const along = await askIfSameMoney(shoot, cut);
  if (!along) throw new Refusal("Nothing was changed.");
  await commit(together(edit, along), confirmation);
}

export function askAndSaveExtra(task: ExtraTask, form: ExtraForm, currency: string): Promise<void> {
  const confirmation = `${capitalised(form.nature)} ${task.opened ? "saved" : "added"}`;
  return commitCut(
    task.shoot,
    cutBy(task, form, currency),
    saveExtra(task, form, currency),
    confirmation,
  );
}

export function askAndRemoveExtra(shoot: Shoot, extra: Extra): Promise<void> {
  const confirmation = `${isDiscount(extra) ? "Discount" : "Extra"} deleted`;
  return commitCut(shoot, lineTotal(extra), () => [remove(extra)], confirmation);
}
