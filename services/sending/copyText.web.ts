import type { SendResult } from "./byLink";

export async function copyText(text: string): Promise<SendResult> {
  await navigator.clipboard.writeText(text);
  return "copied";
}
