import { printPdf } from "../files/printPdf";
import type { Mail, SendResult } from "./byLink";
import { sendMail } from "./sendMail";

type PdfMailer = (
  email: string,
  mail: Mail,
  pdf: Parameters<typeof printPdf>,
) => Promise<SendResult>;

/** Undefined where no file can be attached. */
export const mailPdf: PdfMailer | undefined = async (email, mail, pdf) =>
  sendMail(email, { ...mail, attachments: [await printPdf(...pdf)] });
