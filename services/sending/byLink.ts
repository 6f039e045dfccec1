import { Linking } from "react-native";

import { filledMailLink, filledTextLink } from "@/domain/clients/contactLinks";
import { Refusal } from "@/domain/edits";

import type { Outcome } from "./outcome";

export interface Mail {
  subject: string;
  body: string;
  /** The addresses of files on the device. */
  attachments?: string[];
}

export async function textByLink(phone: string, body: string): Promise<Outcome> {
  await Linking.openURL(filledTextLink(phone, body));
  return "unknown";
}

export async function mailByLink(
  email: string,
  { subject, body, attachments }: Mail,
): Promise<Outcome> {
  if (attachments?.length)
    throw new Refusal("No mail app here can be handed a file. Share the file instead.");
  await Linking.openURL(filledMailLink(email, subject, body));
  return "unknown";
}
