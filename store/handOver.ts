import { Linking, Platform } from "react-native";

import { type Destination, directionsLink } from "@/domain/clients/contactLinks";
import { Refusal } from "@/domain/edits";
import { shareText } from "@/services/shareText";

import { logAndExplain, orToast } from "./errors";
import { showToast } from "./toasts";

/** A press handler that opens a link in another app, or none where there is no link. */
export function opener(link: string | undefined): (() => void) | undefined {
  return link ? () => void orToast("openLink", () => Linking.openURL(link)) : undefined;
}

export function directionsOpener(destination: Destination): ReturnType<typeof opener> {
  return opener(directionsLink(destination, Platform.OS === "android" ? "android" : "apple"));
}

export async function shareMessage(message: string): Promise<void> {
  const outcome = await shareText(message).catch((error: unknown) =>
    Promise.reject(new Refusal(logAndExplain("share", error))),
  );
  if (outcome === "copied") showToast("Copied, ready to paste");
}
