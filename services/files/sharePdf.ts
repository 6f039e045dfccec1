import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const MARGINS = { top: 50, right: 50, bottom: 50, left: 50 };

export async function sharePdf(name: string, html: string): Promise<void> {
  const printed = await printToFileAsync({ html, margins: MARGINS });
  // The client sees the file's name, and the printer's is a random one.
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
