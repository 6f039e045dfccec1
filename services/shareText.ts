import { Share } from "react-native";

import type { Outcome } from "./sending/outcome";

/** Only iOS tells that its sheet was dismissed, and neither system what the chosen app did. */
export async function shareText(message: string): Promise<Outcome> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? "cancelled" : "unknown";
}
