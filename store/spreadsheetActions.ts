// Apart from the other exports, so that a browser's first screen does not need the CSV writers.
import type { Invoice } from "@/domain/records";
import type { Period } from "@/domain/statistics/period";
import { nowAt } from "@/domain/time";
import {
  cashCsv,
  clientsCsv,
  invoicesCsv,
  paymentsCsv,
  shootsCsv,
} from "@/domain/transfer/spreadsheets";
import { shareFile } from "@/services/files/shareFile";

import { orToast } from "./errors";
import { exportFile } from "./exportActions";
import { currentFormats } from "./formats";
import { currentStudio } from "./planner";

const WRITERS = { clients: clientsCsv, shoots: shootsCsv, payments: paymentsCsv };

export function exportSpreadsheet(subject: keyof typeof WRITERS): Promise<void> {
  return exportFile(subject, "csv", async (studio) => WRITERS[subject](studio, currentFormats()));
}

export function exportInvoices(invoices: Invoice[]): Promise<void> {
  return exportFile("invoices", "csv", async (studio) =>
    invoicesCsv(studio, invoices, nowAt(new Date()), currentFormats()),
  );
}

export function exportCash(period: Period): Promise<void> {
  return orToast("export", async () => {
    const text = await cashCsv(currentStudio(), period, currentFormats());
    await shareFile({ name: `shutterday-cash-${period.from}-to-${period.to}`, type: "csv", text });
  });
}
