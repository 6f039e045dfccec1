import { quoteAsDocument } from "@/domain/documents/quote";
import { noteQuote, type Quote } from "@/domain/enquiries/quotes";
import type { Enquiry } from "@/domain/records";
import { dayAt } from "@/domain/time";

import { logAndExplain, orToast } from "./errors";
import { shareDocument } from "./exportActions";
import { currentFormats } from "./formats";
import { performUndo } from "./perform";
import { currentStudio, planner } from "./planner";
import { showToast } from "./toasts";

/** It can be taken back, unless the system has said that it went. */
export function rememberQuote(enquiry: Enquiry, how: string, isConfirmed = false): Promise<void> {
  return orToast("save", async () => {
    const undo = await planner.apply(noteQuote(enquiry));
    const notSent = { label: "I didn't send it", run: () => void performUndo(undo), undoes: true };
    showToast(how, isConfirmed ? undefined : notSent);
  });
}

/** Resolves with whether its PDF was handed over. */
export async function shareQuote(quote: Quote): Promise<boolean> {
  const around = { studio: currentStudio(), formats: currentFormats(), today: dayAt(new Date()) };
  try {
    await shareDocument(`Quote-${around.today}`, quoteAsDocument(quote, around));
  } catch (error) {
    showToast(logAndExplain("export", error));
    return false;
  }
  await rememberQuote(quote.enquiry, "Opened as a PDF");
  return true;
}
