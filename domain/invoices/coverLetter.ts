import { onLines } from "@/utils/text";

import { formatsOfInvoice } from "../documents/invoice";
import { greetingFor, greetingOf } from "../messages/greeting";
import type { Invoice } from "../records";
import type { Studio } from "../studio";
import { invoiceName } from "./invoices";

/** The mail that carries an invoice. It names no amount, which payments may have outdated. */
export function coverLetter(
  studio: Studio,
  invoice: Invoice,
): Record<"email" | "subject" | "body", string> {
  const client = studio.client.get(studio.shoot.get(invoice.shootId)?.clientId);
  const [name, sender] = [invoiceName(invoice), invoice.seller.name];
  const day = formatsOfInvoice(invoice).dayWithYear(invoice.shootDate);
  return {
    email: client?.email ?? "",
    subject: sender ? `${name} from ${sender}` : name,
    body: [
      `Hello ${client ? greetingOf(client) : greetingFor(invoice.buyer.name)},`,
      `${name}, for the shoot on ${day}, is attached.`,
      onLines("Thank you!", sender),
    ].join("\n\n"),
  };
}
