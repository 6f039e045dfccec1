import { update } from "@/domain/edits";
import { replacedInvoices } from "@/domain/invoices/billing";
import { nextCredit, wholeCredit } from "@/domain/invoices/creditNotes";
import { draftInvoice } from "@/domain/invoices/drafting";
import { invoiceToForm } from "@/domain/invoices/invoiceForm";
import { invoiceStanding } from "@/domain/invoices/invoiceState";
import { rehearse } from "@/domain/rehearsal";
import { withRecords } from "@/domain/studio";

import { at, client, NOW, record, shoot, studioOf, TODAY } from "./records";

const spelling = { currency: "£", languageTag: "en-GB", region: "GB" };

/** One shoot that is sold to, paid for, invoiced and credited, a second apart. */
export function billedJob(fields, ...others) {
  const buyer = client("Northwind Ltd", { address: "Pier 4\nBristol" });
  const booked = shoot(buyer, { status: "confirmed", createdAt: NOW, ...fields });
  let [seconds, numbers] = [0, 0];
  const job = {
    studio: studioOf(buyer, booked, ...others),
    buyer,
    get shoot() {
      return job.studio.shoot.get(booked.id);
    },
    add(kind, content) {
      const createdAt = new Date(Date.parse(NOW) + ++seconds * 1000).toISOString();
      const made = record(kind, { shootId: booked.id, createdAt, ...content });
      job.studio = withRecords(job.studio, [made]);
      return made;
    },
    change(patch, changed = job.shoot) {
      job.studio = rehearse(job.studio, [update(changed, patch)]);
    },
    sell: (title, amount, more = {}) => job.add("extra", { title, amount, ...more }),
    pay: (amount, more = {}) => job.add("payment", { amount, date: TODAY, ...more }),
    store: (draft) => draft && job.add("invoice", { ...draft, number: `INV-${++numbers}` }),
    draft: (form = {}, reissuedId = undefined) =>
      draftInvoice(
        job.studio,
        { shootId: booked.id, reissuedId, spelling },
        { ...invoiceToForm(job.studio, job.shoot, reissuedId), ...form },
        TODAY,
      ),
    invoice(form = {}, reissuedId = undefined) {
      const draft = job.draft(form, reissuedId);
      if (draft) replacedInvoices(job.studio, job.shoot, reissuedId).forEach(job.cancel);
      return job.store(draft);
    },
    cancel: (invoice) => job.store(wholeCredit(job.studio, invoice, TODAY)),
    credit: () => job.store(nextCredit(job.studio, booked.id, TODAY)),
    standing: (invoice, day = TODAY) => invoiceStanding(job.studio, invoice, at("12:00", day)),
    states: (...invoices) => invoices.map((invoice) => job.standing(invoice).state),
  };
  return job;
}
