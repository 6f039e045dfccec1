import { Share } from "react-native";

import type { SendResult } from "./sending/byLink";

/** Only iOS tells that its sheet was dismissed, and neither system what the chosen app did. */
export async function shareText(message: string): Promise<SendResult> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? "cancelled" : "unknown";
}
