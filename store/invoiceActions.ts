import type { Invoice } from "@/domain/records";

import { orToast } from "./errors";
import { withdrawUndo } from "./perform";
import { issuer } from "./planner";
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
