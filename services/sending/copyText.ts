import { setStringAsync } from "expo-clipboard";

import type { SendResult } from "./byLink";

export async function copyText(text: string): Promise<SendResult> {
  if (!(await setStringAsync(text))) throw new Error("The clipboard took nothing.");
  return "copied";
}
