import { Linking } from "react-native";

import { filledMailLink, filledTextLink } from "@/domain/clients/contactLinks";
import { Refusal } from "@/domain/edits";

/** What the system says of a text that it was handed. Mostly it can't tell whether that went. */
export type SendResult = "sent" | "cancelled" | "unknown" | "copied";

export interface Mail {
  subject: string;
  body: string;
  /** The addresses of files on the device. */
  attachments?: string[];
}

export async function textByLink(phone: string, body: string): Promise<SendResult> {
  await Linking.openURL(filledTextLink(phone, body));
  return "unknown";
}

export async function mailByLink(
  email: string,
  { subject, body, attachments }: Mail,
): Promise<SendResult> {
  if (attachments?.length)
    throw new Refusal("No mail app here can be handed a file. Share the file instead.");
  await Linking.openURL(filledMailLink(email, subject, body));
  return "unknown";
}
