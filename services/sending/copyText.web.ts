import type { Outcome } from "./outcome";

export async function copyText(text: string): Promise<Outcome> {
  await navigator.clipboard.writeText(text);
  return "copied";
}
