import { createTransport } from "nodemailer";

import { HttpError } from "./httpError";
import { CODE_MINUTES } from "./signIn";
import type { Mailer } from "./store";

/** Within the app's own timeout, so that it hears why no code came. */
const PATIENCE = 8000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return {
    async sendCode(address, code) {
      await transport
        .sendMail({
          from,
          to: { name: "", address },
          subject: "Your Shutterday code",
          text:
            `Your Shutterday code is ${code}\n\n` +
            `It works once, within ${CODE_MINUTES} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
        })
        .catch((error: { command?: string; responseCode?: number }) => {
          const unknownRecipient = error.command === "RCPT TO" && (error.responseCode ?? 0) >= 500;
          throw unknownRecipient
            ? new HttpError(400, "Mail can't be sent to that address.")
            : error;
        });
    },
  };
}
