import type { SendResult } from "./sending/byLink";
import { copyText } from "./sending/copyText";

/** Many browsers have no share sheet, and all have a clipboard. */
export async function shareText(text: string): Promise<SendResult> {
  if (!navigator.canShare?.({ text })) return copyText(text);
  try {
    await navigator.share({ text });
    return "unknown";
  } catch (error) {
    return error instanceof DOMException && error.name === "AbortError"
      ? "cancelled"
      : copyText(text);
  }
}
