import * as Mail from "expo-mail-composer";

import { billedJob } from "@/dev/testing/billing";

import { mailInvoice } from "./invoiceSending";
import { planner } from "./planner";

jest.mock("@/services/files/printPdf", () => ({ printPdf: async (name) => `file:///${name}.pdf` }));

test("an invoice goes to Mail, addressed and attached", async () => {
  const job = billedJob({ price: 500 });
  job.change({ email: "accounts@example.com" }, job.buyer);
  planner.state.setState({ studio: job.studio });
  Mail.isAvailableAsync.mockResolvedValue(true);
  Mail.composeAsync.mockResolvedValue({ status: "cancelled" });

  await mailInvoice({ ...job.invoice(), number: "2027/014" });
  expect(Mail.composeAsync).toHaveBeenLastCalledWith({
    recipients: ["accounts@example.com"],
    subject: "Invoice 2027/014",
    body: expect.stringContaining("for the shoot on 12 June 2027, is attached"),
    attachments: ["file:///Invoice-2027-014.pdf"],
  });
});
