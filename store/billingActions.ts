import { together } from "@/domain/edits";
import { billingOf, replacedInvoices } from "@/domain/invoices/billing";
import { nextCredit, wholeCredit } from "@/domain/invoices/creditNotes";
import { draftInvoice, type InvoiceTask } from "@/domain/invoices/drafting";
import { type Drafter, keepBillingDetails, storeInvoice } from "@/domain/invoices/invoiceEdits";
import type { InvoiceForm } from "@/domain/invoices/invoiceForm";
import { billedBy, invoiceName } from "@/domain/invoices/invoices";
import type { Invoice, Shoot } from "@/domain/records";
import { isActive } from "@/domain/shoots/status";
import { dayAt } from "@/domain/time";
import { newId } from "@/services/ids";

import { orToast } from "./errors";
import { currentFormats, formatsFor } from "./formats";
import { issue } from "./invoiceActions";
import { currentStudio } from "./planner";
import { askToConfirm } from "./questions";
import { showToast } from "./toasts";

const draftNow = (drafter: Drafter): ReturnType<Drafter> =>
  drafter(currentStudio(), dayAt(new Date()));

function issueCredit(drafter: Drafter): Promise<void> {
  const seen = draftNow(drafter)?.total;
  return issue((numbering) => storeInvoice(newId(), numbering, drafter, seen));
}

const inFull =
  (invoice: Invoice): Drafter =>
  (studio, today) =>
    wholeCredit(studio, invoice, today);

/** For the form: credits what it replaces, then issues it. Throws if either fails. */
export async function issueInvoice(
  id: string,
  task: InvoiceTask,
  opened: InvoiceForm,
  form: InvoiceForm,
): Promise<void> {
  const drafter: Drafter = (studio, today) => draftInvoice(studio, task, form, today);
  const seen = draftNow(drafter)?.total;
  const shoot = currentStudio().shoot.get(task.shootId);
  const replaced = shoot && seen ? replacedInvoices(currentStudio(), shoot, task.reissuedId) : [];
  for (const invoice of replaced) await issueCredit(inFull(invoice));
  const details = keepBillingDetails(task.shootId, opened, form);
  await issue(
    (numbering) => together(storeInvoice(id, numbering, drafter, seen), details),
    form.firstNumber,
  );
}

function confirmCredit(title: string, reason: string): Promise<boolean> {
  const message = `${reason} A credit note takes the next number, and can't be undone.`;
  return askToConfirm({ title, message, label: "Issue credit note", decline: "Not now" });
}

export async function askAndCancelInvoice(invoice: Invoice): Promise<void> {
  const amount = formatsFor(invoice.currency).money(billedBy(currentStudio(), invoice).total);
  if (!(await confirmCredit(`Credit ${amount}?`, `${invoiceName(invoice)} is then cancelled.`)))
    return;
  await orToast("save", async () => {
    await issueCredit(inFull(invoice));
    showToast("Credit note issued");
  });
}

/** Offers to credit what the shoot was billed beyond what it comes to, if there is any. */
export async function offerCredit(shootId: string): Promise<void> {
  const shoot = currentStudio().shoot.get(shootId);
  const drafter: Drafter = (studio, today) => nextCredit(studio, shootId, today);
  if (!shoot || !draftNow(drafter)) return;
  const amount = currentFormats().money(billingOf(currentStudio(), shoot).overbilled);
  const reason = isActive(shoot)
    ? "That much was invoiced beyond the total."
    : "The shoot is cancelled, and that much was invoiced beyond what you keep.";
  if (!(await confirmCredit(`Credit ${amount}?`, reason))) return;
  await orToast("save", async () => {
    do await issueCredit(drafter);
    while (draftNow(drafter));
    showToast("Credit note issued");
  });
}

/** After a shoot was changed from `before`. Resolves with the invoice that the user wants reissued. */
export async function askAboutInvoices(before: Shoot): Promise<Invoice | undefined> {
  const shoot = currentStudio().shoot.get(before.id);
  if (!shoot) return undefined;
  if (isActive(before) && !isActive(shoot)) await offerCredit(shoot.id);
  const [outdated] = billingOf(currentStudio(), shoot).moved;
  if (!outdated || shoot.date === before.date) return undefined;
  const agreed = await askToConfirm({
    title: "Reissue the invoice?",
    message: `The shoot has moved. ${invoiceName(outdated)} still says ${currentFormats().shortDay(outdated.shootDate)}, and keeps its due dates.`,
    label: "Reissue",
    decline: "Leave it",
  });
  return agreed ? outdated : undefined;
}
