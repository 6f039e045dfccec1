import { isAvailableAsync, sendSMSAsync } from "expo-sms";

import { dialled } from "@/domain/clients/contactLinks";

import { type SendResult, textByLink } from "./byLink";

/** Only iOS tells how it ended. A tablet without a SIM may still have an app that takes the link. */
export async function sendText(phone: string, body: string): Promise<SendResult> {
  if (!(await isAvailableAsync())) return textByLink(phone, body);
  const { result } = await sendSMSAsync(dialled(phone), body);
  return result;
}
