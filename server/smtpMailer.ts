import { createTransport } from "nodemailer";
import type { Logger } from "pino";

import { HttpError } from "./httpError";
import { CODE_MINUTES } from "./signIn";
import type { Mailer } from "./store";

interface MailFailure extends Error {
  code?: string;
  command?: string;
  response?: string;
}

const THIS_MACHINE = ["localhost", "127.0.0.1", "[::1]"];

/** RFC 3463's codes for a bad destination, and the words of relays that give no such code. */
const NO_SUCH_MAILBOX =
  /^5\d\d[ -](5\.1\.(1|2|3|6|10)\b|.*(no such (user|mailbox)|unknown (user|recipient)|user unknown))/i;

/** Relays also wait until RCPT TO to refuse the sender, a missing login or relaying itself. */
const isAddressAtFault = ({ command, response = "" }: MailFailure): boolean =>
  command === "RCPT TO" && NO_SUCH_MAILBOX.test(response) && !/\ssender\b/i.test(response);

export function createSmtpMailer(url: string, from: string, log: Logger): Mailer {
  const { username, password, hostname } = new URL(url);
  const requireTLS = Boolean(username || password) && !THIS_MACHINE.includes(hostname);
  const transport = createTransport({ url, requireTLS });

  function causeOf({ command, message }: MailFailure, deadline: AbortSignal): string {
    if (deadline.aborted) return "The relay took too long.";
    return requireTLS && command === "STARTTLS"
      ? `The password is only sent over TLS, which the relay did not start. ${message}`
      : message;
  }

  return {
    async sendCode(address, code, deadline) {
      await transport
        .sendMail({
          from,
          to: { name: "", address },
          subject: "Your Shutterday code",
          text:
            `Your Shutterday code is ${code}\n\n` +
            `It works once, within ${CODE_MINUTES} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
          signal: deadline,
        })
        .catch((failure: MailFailure) => {
          log.error(
            { code: failure.code, command: failure.command, cause: causeOf(failure, deadline) },
            "A mail could not be sent",
          );
          throw isAddressAtFault(failure)
            ? new HttpError(400, "Mail can't be sent to that address.")
            : new HttpError(503, "The sync server can't send mail right now. Try again later.");
        });
    },
  };
}
