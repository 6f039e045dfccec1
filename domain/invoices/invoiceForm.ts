import { object, type ObjectSchema, string } from "yup";

import { withPlainDigits } from "@/utils/text";

import { formTest, optionalText, requiredText, TEXT_LIMITS } from "../inputRules";
import type { Shoot } from "../records";
import type { Studio } from "../studio";
import { invoicesOf, isCreditNote } from "./invoices";
import { firstNumberRule } from "./numbers";

const [USUAL_DAYS, MOST_DAYS] = [30, 365];

export const TERMS = ["plan", "days"] as const;

export interface InvoiceForm {
  name: string;
  address: string;
  taxNumber: string;
  reference: string;
  terms: (typeof TERMS)[number];
  days: string;
  note: string;
  firstNumber: string;
}

/** Undefined by the shoot's plan, and for text that is no number of days. */
export function daysToPayIn({ terms, days }: InvoiceForm): number | undefined {
  const digits = withPlainDigits(days).trim();
  return terms === "days" && /^\d+$/.test(digits) && Number(digits) <= MOST_DAYS
    ? Number(digits)
    : undefined;
}

export function invoiceFormSchema(studio: Studio): ObjectSchema<InvoiceForm> {
  return object({
    name: requiredText(TEXT_LIMITS.name, "Enter whom the invoice is for."),
    address: optionalText(TEXT_LIMITS.line),
    taxNumber: optionalText(TEXT_LIMITS.name),
    reference: optionalText(TEXT_LIMITS.name),
    terms: string().oneOf(TERMS).defined(),
    days: string()
      .defined()
      .test(
        formTest<InvoiceForm>(
          (form) =>
            form.terms === "days" &&
            daysToPayIn(form) === undefined &&
            `Enter whole days, from 0 to ${MOST_DAYS}.`,
        ),
      ),
    note: optionalText(TEXT_LIMITS.paragraph),
    firstNumber: firstNumberRule(studio),
  });
}

/** A shoot's later invoice starts with the name, the reference and the terms of the one before. */
export function invoiceToForm(studio: Studio, shoot: Shoot, reissuedId?: string): InvoiceForm {
  const client = studio.client.get(shoot.clientId);
  const earlier = invoicesOf(studio, shoot.id).filter((invoice) => !isCreditNote(invoice));
  const reissued = earlier.find(({ id }) => id === reissuedId);
  const model = reissued ?? earlier.at(-1);
  const buyer = client ?? model?.buyer;
  const isSameClient = model?.clientName === client?.name;
  return {
    name: (isSameClient ? model?.buyer : buyer)?.name ?? "",
    address: buyer?.address ?? "",
    taxNumber: buyer?.taxNumber ?? "",
    reference: model?.reference ?? "",
    terms: typeof model?.daysToPay === "number" ? "days" : "plan",
    days: String(model?.daysToPay ?? USUAL_DAYS),
    note: reissued?.note ?? "",
    firstNumber: "",
  };
}
