import { repeatedInvoices, repeatsInWords } from "@/domain/invoices/numbers";
import type { Invoice } from "@/domain/records";
import { appNavigator } from "@/navigation/routes";

import { orToast } from "./errors";
import { withdrawUndo } from "./perform";
import { issuer, planner } from "./planner";
import { askToConfirm } from "./questions";
import type { Issuer } from "./sync/createIssuer";

/** For forms, as `commit` is, but with no Undo. */
export const issue: Issuer["issue"] = (editFor, first) => {
  // It might take back what is about to be billed.
  withdrawUndo();
  return issuer.issue(editFor, first);
};

export async function numberHere(invoice: Invoice): Promise<void> {
  const isSure = await askToConfirm({
    title: "Number it here?",
    message:
      "Do this only if the device that issued it is lost. If it was sent from there, that copy may lack the last four characters of the number.",
    label: "Number it here",
  });
  if (isSure) await orToast("save", () => issuer.takeOver(invoice));
}

async function tellOfRepeats(message: string): Promise<void> {
  const wording = { title: "Repeated invoice numbers", label: "Show invoices", decline: "Later" };
  if (await askToConfirm({ ...wording, message })) appNavigator.navigate("Invoices");
}

/** Speaks up when a sync or a backup brings one. A toast would give way to theirs. */
export function watchForRepeatedNumbers(): void {
  planner.state.subscribe(({ studio }, before) => {
    if (before.phase !== "open" || studio.invoice === before.studio.invoice) return;
    const isNews = repeatedInvoices(before.studio).size < repeatedInvoices(studio).size;
    const message = isNews && repeatsInWords(studio);
    if (message) void tellOfRepeats(message);
  });
}
