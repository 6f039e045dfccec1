import { formatsOfInvoice, invoiceAsDocument } from "@/domain/documents/invoice";
import { paperFor } from "@/domain/documents/paper";
import { coverLetter } from "@/domain/invoices/coverLetter";
import { fullNumber, invoiceName } from "@/domain/invoices/invoices";
import type { Invoice } from "@/domain/records";
import { sharePdf } from "@/services/files/sharePdf";
import { mailPdf } from "@/services/sending/mailPdf";

import { orToast } from "./errors";
import { currentStudio } from "./planner";
import { showToast } from "./toasts";

export const CAN_MAIL_INVOICES = mailPdf !== undefined;

async function pdfOf(invoice: Invoice): Promise<Parameters<typeof sharePdf>> {
  const { layOut } = await import("@/domain/documents/layOut");
  const [content, paper] = [
    invoiceAsDocument(invoice, fullNumber(invoice)),
    paperFor(invoice.region),
  ];
  // A number may hold a slash.
  const fileName = invoiceName(invoice).replace(/[^\p{L}\d]+/gu, "-");
  return [fileName, layOut(content, formatsOfInvoice(invoice), paper), paper];
}

export const shareInvoice = (invoice: Invoice): Promise<void> =>
  orToast("export", async () => sharePdf(...(await pdfOf(invoice))));

export function mailInvoice(invoice: Invoice): Promise<void> {
  return orToast("share", async () => {
    const { email, ...mail } = coverLetter(currentStudio(), invoice);
    const outcome = await mailPdf?.(email, mail, await pdfOf(invoice));
    if (outcome === "sent") showToast(`${invoiceName(invoice)} sent`);
  });
}
