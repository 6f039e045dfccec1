import { setStringAsync } from "expo-clipboard";

import type { Outcome } from "./outcome";

export async function copyText(text: string): Promise<Outcome> {
  if (!(await setStringAsync(text))) throw new Error("The clipboard took nothing.");
  return "copied";
}
