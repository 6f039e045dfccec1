import { shareAsync } from "expo-sharing";

import type { Paper } from "@/domain/documents/paper";

import { printPdf } from "./printPdf";

export async function sharePdf(name: string, html: string, paper: Paper): Promise<void> {
  const file = await printPdf(name, html, paper);
  await shareAsync(file, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
