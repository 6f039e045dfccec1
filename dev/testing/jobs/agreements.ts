// What has to hold between screens, documents and exports, whatever was done to a studio.
import assert from "node:assert/strict";

import { parse } from "papaparse";

import { accountOf } from "@/domain/clients/clientHistory";
import { invoiceAsDocument } from "@/domain/documents/invoice";
import { layOut } from "@/domain/documents/layOut";
import { paperFor } from "@/domain/documents/paper";
import { statementOf } from "@/domain/documents/statement";
import { listedEnquiries, openEnquiries } from "@/domain/enquiries/enquiries";
import { enquiryInWords } from "@/domain/enquiries/enquiriesInWords";
import { isPostponed } from "@/domain/enquiries/postponed";
import { openingInWords, openingsToShow } from "@/domain/enquiries/waitingList";
import { attentionInWords, attentionItems, attentionSummaries } from "@/domain/followUp/attention";
import { invoicesIn, invoiceTotals } from "@/domain/invoices/invoiceList";
import { invoicesOf } from "@/domain/invoices/invoices";
import { invoiceStanding } from "@/domain/invoices/invoiceState";
import { launchRecordsOf } from "@/domain/launchRecords";
import { detailsOf } from "@/domain/messages/details";
import { fittingMessageId } from "@/domain/messages/fitting";
import { messagesFor } from "@/domain/messages/messageList";
import { fillIn } from "@/domain/messages/placeholders";
import { partsOf, standingOf } from "@/domain/payments/due";
import { isActive } from "@/domain/shoots/status";
import { bookingReport } from "@/domain/statistics/bookings";
import { cashReport } from "@/domain/statistics/cash";
import { NEW_STUDIO, withRecords } from "@/domain/studio";
import { daysAfter } from "@/domain/time";
import { briefingOf } from "@/domain/today/briefing";
import { todayPlanOf } from "@/domain/today/todayPlan";
import { cashCsv, invoicesCsv, shootsCsv } from "@/domain/transfer/spreadsheets";
import { dueTodos } from "@/domain/workspace/todos";

import { cents, reckon, sum } from "../reckon";
import { at, formats } from "../records";

const YEAR = { from: "2027-01-01", to: "2027-12-31" };

const reckoned = (studio, job) => reckon([...studio.extra.rows(), ...studio.payment.rows()], job);

async function columnSum(file, heading) {
  const { data } = parse((await file).join(""), { header: true, skipEmptyLines: true });
  return sum(data, (row) => (row.Status === "Cancelled" ? 0 : cents(Number(row[heading]))));
}

function todayOf(studio, now) {
  const plan = todayPlanOf(studio, now);
  return {
    figures: [plan.earnings, plan.travelMinutes],
    slots: [...plan.earlier, plan.current, ...plan.rest].map((each) => each?.slot.id),
    briefing: briefingOf(studio, plan, now, formats),
    attention: attentionSummaries({ studio, formats, today: now.today }, now),
    openings: openingsToShow(studio, now).map((each) => openingInWords(each, studio)),
    todos: dueTodos(studio, now).map(({ id, steps }) => [id, steps?.length]),
  };
}

export const AGREEMENTS = {
  async "Statistics, the clients' pages and the shoots CSV have the same totals"(studio) {
    const jobs = studio.shoot.rows().filter(isActive);
    const expected = ["total", "remaining"].map((name) =>
      sum(jobs, (job) => reckoned(studio, job)[name]),
    );
    const { booked, remaining } = bookingReport(studio, YEAR).totals;
    const accounts = [...new Set(jobs.map(({ clientId }) => clientId))].map((id) =>
      accountOf(studio, id),
    );
    const file = shootsCsv(studio, formats);
    assert.deepEqual([booked, remaining], expected);
    assert.deepEqual(
      [sum(accounts, (each) => each.booked), sum(accounts, ({ owed }) => owed)],
      expected,
    );
    assert.deepEqual(
      [await columnSum(file, "Total"), await columnSum(file, "Remaining")],
      expected,
    );
  },

  async "Cash and its CSV hold the payments of every shoot"(studio) {
    const payments = studio.payment.rows().filter(({ shootId }) => studio.shoot.get(shootId));
    const expected = sum(payments, ({ amount }) => cents(amount));
    assert.equal(cashReport(studio, YEAR).flow.net, expected);
    assert.equal(await columnSum(cashCsv(studio, YEAR, formats), "Amount"), expected);
  },

  "a shoot's plan comes to its total, and its invoices ask for no more"(studio, now) {
    for (const job of studio.shoot.rows()) {
      const [parts, { total, remaining }] = [partsOf(studio, job), reckoned(studio, job)];
      const invoices = invoicesOf(studio, job.id).map((each) => invoiceStanding(studio, each, now));
      assert.deepEqual(
        [sum(parts, ({ amount }) => amount), sum(parts, ({ unpaid }) => unpaid)],
        [total, remaining],
      );
      assert.ok(sum(invoices, (each) => each.remaining) <= remaining, "owed");
      assert.ok(
        sum(invoices, ({ overdue }) => overdue) <= standingOf(studio, job, now).overdue,
        "overdue",
      );
    }
  },

  async "invoices add up, in themselves, in their list and in their CSV"(studio, now) {
    const invoices = invoicesIn(studio);
    for (const { lines, tax, taxAmount, total } of invoices) {
      const sold = sum(lines, ({ amount, quantity }) => cents(amount * quantity));
      assert.equal(sold + (tax?.added ? cents(taxAmount) : 0), cents(total));
    }
    const [{ total = 0, remaining = 0 } = {}] = invoiceTotals(studio, invoices, now);
    const file = invoicesCsv(studio, invoices, now, formats);
    assert.deepEqual(
      [await columnSum(file, "Total"), await columnSum(file, "Still owed")],
      [total, remaining],
    );
  },

  "each postponed shoot has an open enquiry, and no other shoot has"(studio) {
    const postponed = studio.shoot.rows().filter((job) => isPostponed(studio, job));
    const waiting = openEnquiries(studio).filter(({ postponedAs }) => postponedAs);
    assert.deepEqual(
      waiting.map(({ shootId }) => shootId).sort(),
      postponed.map(({ id }) => id).sort(),
    );
  },

  "Today is the same from the launch cache"(studio, { today }) {
    const cached = withRecords(NEW_STUDIO, launchRecordsOf(studio, today, daysAfter(today, 13)));
    for (const now of [
      at("08:00", today),
      at("10:10", daysAfter(today, 3)),
      at("20:00", daysAfter(today, 13)),
    ])
      assert.deepEqual(todayOf(cached, now), todayOf(studio, now));
  },

  "Message opens on a text that it offers"(studio, now) {
    for (const job of studio.shoot.rows()) {
      const fitting = fittingMessageId(studio, job, now);
      assert.ok(
        messagesFor(studio, job).some(({ id }) => id === fitting),
        fitting,
      );
    }
  },

  "no sentence or document has a hole"(studio, now) {
    const around = { studio, formats, today: now.today };
    const printed = (content) =>
      layOut(content, formats, paperFor()).replace(/<style[^]*<\/style>/, "");
    const texts = [
      ...attentionItems(studio, now).map((item) => attentionInWords(item, around)),
      ...listedEnquiries(studio).map((each) => enquiryInWords(each, around)),
      ...invoicesIn(studio).map((each) => printed(invoiceAsDocument(each, each.number))),
      ...studio.shoot.rows().flatMap((job) => {
        const details = detailsOf(studio, job, now, formats);
        const messages = messagesFor(studio, job).map(({ body }) => fillIn(body, details));
        return [printed(statementOf(studio, job, now, formats)), ...messages];
      }),
    ];
    for (const text of texts) assert.doesNotMatch(text, /undefined|NaN|null|Invalid|\[object|[{}]/);
  },
};
