import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { Paper } from "@/domain/documents/paper";

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const MARGINS = { top: 50, right: 50, bottom: 50, left: 50 };

/** Gives the address of the file on the phone. */
export async function printPdf(
  name: string,
  html: string,
  { width, height }: Paper,
): Promise<string> {
  const { base64 } = await printToFileAsync({
    html,
    width,
    height,
    margins: MARGINS,
    base64: true,
  });
  if (!base64) throw new Error("The printer gave no PDF.");
  // Written anew: the printer's own file has a random name, and Expo Go may not move it.
  const named = new File(Paths.cache, `${name}.pdf`);
  named.create({ overwrite: true });
  await named.write(base64, { encoding: "base64" });
  return named.uri;
}
