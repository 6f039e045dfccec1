import {
  recordSending,
  type Sending,
  sendingInWords,
  takeBack,
} from "@/domain/messages/sentMessages";
import type { Channel, Client, Message, Shoot } from "@/domain/records";
import { newId } from "@/services/ids";
import type { Mail, SendResult } from "@/services/sending/byLink";
import { copyText } from "@/services/sending/copyText";
import { sendMail } from "@/services/sending/sendMail";
import { sendText } from "@/services/sending/sendText";
import { shareText } from "@/services/shareText";

import { logAndExplain } from "./errors";
import { perform } from "./perform";
import { showToast } from "./toasts";

/** Its subject and attachments go with an e-mail only. */
export type Outgoing = Mail & Pick<Client, "phone" | "email">;

const SENDERS: Record<Channel, (outgoing: Outgoing) => Promise<SendResult>> = {
  text: ({ phone = "", body }) => sendText(phone, body),
  email: ({ email = "", subject, body, attachments }) =>
    sendMail(email, { subject, body, attachments }),
  share: ({ body }) => shareText(body),
  copy: ({ body }) => copyText(body),
};

/** Hands a message to the system. Undefined if it was cancelled, or failed, which a toast says. */
export async function sendBy(channel: Channel, outgoing: Outgoing): Promise<Sending | undefined> {
  try {
    const outcome = await SENDERS[channel](outgoing);
    if (outcome === "cancelled") return undefined;
    return { channel: outcome === "copied" ? "copy" : channel, confirmed: outcome === "sent" };
  } catch (error) {
    showToast(logAndExplain("share", error));
    return undefined;
  }
}

export async function rememberSending(
  shoot: Shoot,
  message: Message,
  sending: Sending,
  itemIds?: string[],
): Promise<void> {
  const id = newId();
  if (!(await perform(recordSending(id, shoot, message, sending, itemIds)))) return;
  const notSent = {
    label: "I didn't send it",
    run: () => void perform(takeBack(id)),
    undoes: true,
  };
  showToast(sendingInWords(sending), sending.confirmed ? undefined : notSent);
}
