import { composeAsync, isAvailableAsync, type MailComposerStatus } from "expo-mail-composer";
import { Platform } from "react-native";

import { type Mail, mailByLink, type SendResult } from "./byLink";

const RESULTS: Record<`${MailComposerStatus}`, SendResult> = {
  sent: "sent",
  cancelled: "cancelled",
  // Cancelled too, but with a draft kept.
  saved: "cancelled",
  undetermined: "unknown",
};

export async function sendMail(email: string, mail: Mail): Promise<SendResult> {
  // An iPhone's composer needs an account in Apple's Mail, whereas the link opens Gmail too.
  if (!(await isAvailableAsync())) return mailByLink(email, mail);
  const { status } = await composeAsync({ recipients: email ? [email] : [], ...mail });
  // Android answers "sent" whatever the user did.
  return Platform.OS === "ios" ? RESULTS[status] : "unknown";
}
