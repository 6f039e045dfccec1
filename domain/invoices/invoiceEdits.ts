import { unlessBlank } from "@/utils/text";

import { create, type Edit, Refusal, saveFields } from "../edits";
import type { Amount } from "../money";
import type { Client, Numbering } from "../records";
import type { Studio } from "../studio";
import type { Day } from "../time";
import type { InvoiceForm } from "./invoiceForm";
import type { InvoiceDraft } from "./invoices";

export type Drafter = (studio: Studio, today: Day) => InvoiceDraft | undefined;

/** It is drafted anew as it is stored, and refused if a sync has changed the total that the user saw. */
export function storeInvoice(
  id: string,
  numbering: Numbering,
  drafter: Drafter,
  seen?: Amount,
): Edit {
  return (studio, { today, now }) => {
    const draft = drafter(studio, today);
    if (!draft || draft.total !== seen)
      throw new Refusal("This shoot's money has just changed. Check the figures, and try again.");
    if (studio.invoice.get(draft.credits?.invoiceId)?.pending)
      throw new Refusal("An invoice can't be credited until it has its number.");
    return [create("invoice", id, { ...draft, ...numbering, createdAt: now })];
  };
}

const detailsIn = ({ address, taxNumber }: InvoiceForm): Partial<Client> => ({
  address: unlessBlank(address),
  taxNumber: unlessBlank(taxNumber),
});

/** Keeps the address and the tax number for the client's next invoice. */
export function keepBillingDetails(shootId: string, opened: InvoiceForm, form: InvoiceForm): Edit {
  return (studio) => {
    const client = studio.client.get(studio.shoot.get(shootId)?.clientId);
    return client ? [saveFields(client, detailsIn(opened), detailsIn(form))] : [];
  };
}
