import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { billedJob } from "@/dev/testing/billing";
import { at, formats, record, SEEDED, TODAY } from "@/dev/testing/records";

import { formatsOfInvoice, invoiceAsDocument } from "../documents/invoice";
import { layOut } from "../documents/layOut";
import { paperFor } from "../documents/paper";
import { create, remove, update } from "../edits";
import { toHundredths, total } from "../money";
import { balanceOf } from "../payments/balance";
import { lineTotal } from "../payments/bill";
import { partsOf, standingOf } from "../payments/due";
import { rehearse } from "../rehearsal";
import { revise } from "../revise";
import { setSetting } from "../settings";
import { withRecords } from "../studio";
import { AUTOMATIC } from "../sync/history";
import { bringBack } from "../sync/versions";
import { daysAfter } from "../time";
import { undoOf } from "../undo";
import { storeInvoice } from "./invoiceEdits";
import { findInvoices } from "./invoiceList";
import { invoicesOf } from "./invoices";
import { mismatchInWords } from "./invoicesInWords";

const vat = (rate, added = true) => ({ name: "VAT", rate, added });
const inDays = (days) => ({ terms: "days", days: String(days) });
const linesIn = ({ lines }) =>
  lines.map(({ title, quantity, amount }) => [title, quantity, amount]);
const sumsIn = (invoice) =>
  invoiceAsDocument(invoice).sums.map(({ label, amount }) => [label, amount]);
const printed = (invoice) =>
  layOut(
    invoiceAsDocument(invoice, invoice.number),
    formatsOfInvoice(invoice),
    paperFor(invoice.region),
  );
const mismatchOf = ({ studio, shoot }) => mismatchInWords(studio, shoot, formats);

test("tax is worked out once, on the sum", () => {
  for (const [price, extra, quantity, rate, expected] of [
    [55.55, 11.11, 1, 23, [6666, 1533, 8199]],
    [8500, -7500, 1, 19, [100_000, 19_000, 119_000]],
    [0, 64.22, 2.25, 20, [14_450, 2890, 17_340]],
  ]) {
    const job = billedJob({ price, tax: vat(rate) });
    job.sell("More", extra, { quantity });
    assert.deepEqual(
      sumsIn(job.invoice()).map(([, amount]) => amount),
      expected,
    );
  }
});

test("included tax shows with the amount before it, and no tax shows none", () => {
  const taxed = billedJob({ price: 3999, tax: vat(25, false) }).invoice();
  assert.deepEqual(sumsIn(taxed), [
    ["Without VAT", 319_920],
    ["VAT 25%, in the prices", 79_980],
    ["Total", 399_900],
  ]);
  assert.equal(invoiceAsDocument(taxed).title, "Tax invoice");
  assert.doesNotMatch(printed(billedJob({ price: 3999 }).invoice()), /tax|VAT/i);
});

test("what is free, cancelled unpaid or not yet priced can't be invoiced", () => {
  const free = billedJob({});
  free.sell("Hours", 64.22, { quantity: 2.25 });
  free.sell("On the house", -144.5);
  const unpriced = billedJob({ unread: ["price"] });
  unpriced.sell("Album", 300);
  for (const job of [free, unpriced, billedJob({ price: 800, status: "cancelled" })])
    assert.equal(job.draft(), undefined);
});

test("a second invoice bills only what is new, with the tax that is left", () => {
  const job = billedJob({ price: 55.55, tax: vat(23) });
  assert.equal(job.invoice().taxAmount, 12.78);
  assert.equal(job.draft(), undefined);
  const prints = job.sell("Prints", 11.11);
  assert.equal(mismatchOf(job), "£13.66 of the total has not been invoiced.");
  const second = job.invoice();
  assert.deepEqual([linesIn(second), second.taxAmount], [[["Prints", 1, 11.11]], 2.55]);
  job.change({ quantity: 4 }, prints);
  assert.deepEqual(linesIn(job.invoice()), [["Prints", 3, 11.11]]);
  assert.equal(mismatchOf(job), "");
});

test("payments fill invoices in order of due date", () => {
  const job = billedJob({ price: 1000 });
  const first = job.invoice(inDays(30));
  job.sell("Album", 300);
  const second = job.invoice(inDays(7));
  job.pay(400);
  assert.deepEqual(job.states(first, second), ["partly paid", "paid"]);
  assert.equal(job.standing(first).remaining, 90_000);
});

test("a later sale takes nothing from an invoice that was paid early", () => {
  const job = billedJob({ price: 1000 });
  const first = job.invoice(inDays(30));
  job.pay(1000);
  job.sell("Album", 300);
  assert.deepEqual(job.states(first), ["paid"]);
  const second = job.invoice(inDays(7));
  assert.deepEqual([second.prepaid, ...job.states(first, second)], [0, "paid", "open"]);
});

test("an invoice's days hold on its shoot, also when that is only planned, or moves", () => {
  const job = billedJob({ price: 800, deposit: 200, status: "planned" });
  const invoice = job.invoice(inDays(30));
  job.change({ date: "2027-09-01" });
  const after = (days) => [
    job.standing(invoice, daysAfter(TODAY, days)).state,
    standingOf(job.studio, job.shoot, at("12:00", daysAfter(TODAY, days))).overdue,
  ];
  assert.deepEqual(
    [after(30), after(31)],
    [
      ["open", 0],
      ["overdue", 80_000],
    ],
  );
  assert.equal(mismatchOf(job), "Invoice INV-1 has the shoot on 12 Jun 2027.");

  const again = job.invoice({ terms: "plan" }, invoice.id);
  assert.deepEqual(
    again.parts.map(({ amount, dueOn }) => [amount, dueOn]),
    [
      [200, "2027-06-19"],
      [600, "2027-09-01"],
    ],
  );
  assert.deepEqual([mismatchOf(job), ...job.states(invoice, again)], ["", "credited", "open"]);
});

test("a late deposit makes an invoice overdue only if it is the whole of it", () => {
  const stateWith = (deposit) => {
    const job = billedJob({ price: 800, deposit, date: "2027-09-01" });
    return job.standing(job.invoice(), "2027-07-01").state;
  };
  assert.deepEqual([stateWith(200), stateWith(800)], ["open", "overdue"]);
});

test("no invoice is due before its own date, or asks for what is paid", () => {
  const job = billedJob({ price: 800, deposit: 200, date: "2027-05-01" });
  job.pay(300);
  assert.deepEqual(invoiceAsDocument(job.invoice()).balance, {
    label: "To pay",
    detail: "Due on 12 June 2027.",
    amount: 50_000,
  });
});

test("a lowered total is credited on the invoice that billed it", () => {
  const job = billedJob({ price: 1000, tax: vat(20) });
  const first = job.invoice();
  job.sell("Album", 300);
  job.invoice();
  job.change({ price: 900 });
  assert.equal(mismatchOf(job), "You have invoiced £120 more than the total.");
  const note = job.credit();
  assert.deepEqual(
    [note.credits.number, note.total, note.taxAmount, linesIn(note)],
    [first.number, -120, -20, [["Portrait photography", 1, -100]]],
  );
  assert.equal(job.credit(), undefined);
});

test("a cancellation is credited but for what is kept, and nothing of it is owed", () => {
  const job = billedJob({ price: 1000, tax: vat(20) });
  const invoice = job.invoice();
  job.pay(240);
  job.change({ status: "cancelled" });
  assert.equal(job.standing(invoice, "2028-01-01").state, "void");
  const note = job.credit();
  assert.deepEqual([note.total, note.taxAmount, ...job.states(invoice)], [-960, -160, "paid"]);
  job.change({ status: "planned" });
  assert.deepEqual(linesIn(job.invoice()), [["Portrait photography", 1, 800]]);
  job.change({ deleted: true });
  assert.deepEqual(job.states(invoice), ["void"]);
});

test("a deposit that is kept after a cancellation can be invoiced, and the rest if it is on again", () => {
  const job = billedJob({ price: 1000, deposit: 240, tax: vat(20), date: "2027-05-01" });
  job.pay(300);
  job.change({ status: "cancelled" });
  const kept = job.invoice(inDays(30));
  assert.deepEqual(
    [linesIn(kept), kept.taxAmount, kept.total, invoiceAsDocument(kept).balance.label],
    [[["Cancelled booking", 1, 250]], 50, 300, "Paid in full"],
  );
  assert.deepEqual([mismatchOf(job), job.draft(), ...job.states(kept)], ["", undefined, "paid"]);
  job.change({ status: "planned" });
  const rest = job.invoice();
  assert.deepEqual(
    [rest.total, rest.taxAmount, ...job.states(kept, rest)],
    [900, 150, "paid", "open"],
  );
});

test("a postponed shoot whose price falls is credited the difference, not as a cancellation", () => {
  const job = billedJob({ price: 1000 });
  job.invoice();
  job.change({ status: "cancelled", price: 900 });
  job.add("enquiry", { clientId: job.buyer.id, postponedAs: "confirmed", followUpOn: TODAY });
  assert.equal(mismatchOf(job), "You have invoiced £100 more than the total.");
  assert.deepEqual(linesIn(job.credit()), [["Portrait photography", 1, -100]]);
});

test("what is no longer sold comes off its own invoice, also before it is credited", () => {
  const job = billedJob({ price: 1000 });
  const first = job.invoice(inDays(30));
  const album = job.sell("Album", 300);
  const second = job.invoice(inDays(7));
  job.change({ deleted: true }, album);
  assert.deepEqual([job.standing(first).remaining, ...job.states(second)], [100_000, "void"]);
});

test("a discount is one credit note if any invoice is large enough for it", () => {
  const job = billedJob({ price: 1000 });
  job.invoice();
  job.sell("Album", 300);
  job.invoice();
  job.sell("Goodwill", -400);
  assert.deepEqual([linesIn(job.credit()), job.credit()], [[["Goodwill", 1, -400]], undefined]);
});

test("a reissue goes to whoever was billed, until the client has another name", () => {
  const job = billedJob({ price: 1000 });
  const { id } = job.invoice({ name: "Northwind Holdings" });
  assert.equal(job.draft({}, id).buyer.name, "Northwind Holdings");
  job.change({ name: "Southwind Ltd" }, job.buyer);
  assert.equal(job.draft({}, id).buyer.name, "Southwind Ltd");
});

test("what two offline devices both billed is owed once, and credited once", () => {
  const job = billedJob({ price: 500 });
  const [here, there] = [job.draft(), job.draft()].map(job.store);
  assert.deepEqual(
    [mismatchOf(job), ...job.states(here, there)],
    ["You have invoiced £500 more than the total.", "open", "void"],
  );
  job.credit();
  assert.deepEqual([mismatchOf(job), ...job.states(here, there)], ["", "open", "credited"]);
});

test("one payment lists only one of two such invoices as paid", () => {
  const job = billedJob({ price: 500 });
  const [here] = [job.draft(), job.draft()].map(job.store);
  job.pay(500);
  assert.deepEqual(findInvoices(job.studio, { filter: "paid", query: "" }, at("12:00")), [here]);
});

test("an issued invoice stays as it is, whatever is done to it or around it", () => {
  const job = billedJob({ price: 500, tax: vat(20) });
  const invoice = job.invoice();
  const before = printed(invoice);
  for (const change of [
    update(job.shoot, { tax: vat(25), deleted: true }),
    update(job.buyer, { address: "Elsewhere" }),
    setSetting("currency", "€"),
    update(invoice, { total: 1, number: "1" }),
    bringBack({ ...invoice, mark: "K7", pending: true }),
    remove(invoice),
  ]) {
    job.studio = rehearse(job.studio, [change]);
    assert.equal(job.studio.invoice.get(invoice.id), invoice);
  }
  assert.match(before, /Pier 4[^]*VAT 20%[^]*£600\.00/);

  const issuing = revise(
    [create("invoice", "new", { ...invoice, id: "new" })],
    () => undefined,
    AUTOMATIC,
  );
  assert.deepEqual(undoOf(issuing)(withRecords(job.studio, [issuing[0].after])), []);
});

test("an invoice is refused if its total is no longer the one that was previewed", () => {
  const job = billedJob({ price: 500 });
  const edit = storeInvoice("new", { number: "1" }, () => job.draft(), job.draft().total);
  job.sell("Album", 300);
  assert.throws(() => edit(job.studio, { today: TODAY }), /has just changed/);
});

test("all that the user typed stays text", () => {
  const typed = "<img src=x>";
  const settings = ["studioName", "studioAddress", "taxNumber", "howToPay"].map((name) =>
    record("settings", { id: `settings-${name}`, [name]: typed }),
  );
  const job = billedJob(
    { price: 1, location: typed, tax: { ...vat(5), name: typed } },
    ...settings,
  );
  job.sell(typed, 1);
  const page = printed(
    job.invoice({ name: typed, address: typed, taxNumber: typed, reference: typed, note: typed }),
  );
  assert.doesNotMatch(page, /<img/);
  assert.match(page, /Your reference: &lt;img/);
});

test("through any history, every document adds up, and Today agrees with the invoices", () => {
  const amount = fc.integer({ min: 100, max: 90_000 }).map((hundredths) => hundredths / 100);
  const steps = [
    (job, value) => job.sell("Prints", value, { quantity: 2.25 }),
    (job, value, days) => job.sell("Album", value, { dueOn: daysAfter(TODAY, days) }),
    (job, value) => job.sell("Discount", -value),
    (job, value) => job.pay(value),
    (job, value) => job.pay(-value, { takesOff: value }),
    (job, price) => job.change({ price }),
    (job, _, days) => job.change({ tax: vat(days % 25, days % 2 === 0) }),
    (job, value, days) =>
      job.change({
        instalments: [{ id: `i${days}`, amount: value, dueOn: daysAfter(TODAY, days) }],
      }),
    (job) => job.change({ status: job.shoot.status === "cancelled" ? "planned" : "cancelled" }),
    (job) => job.invoice({ terms: "plan" }),
    (job, _, days) => job.invoice(inDays(days)),
    (job) => job.credit(),
    (job) => invoicesOf(job.studio, job.shoot.id).slice(0, 1).forEach(job.cancel),
  ];
  const history = fc.array(fc.tuple(fc.nat(steps.length - 1), amount, fc.nat(60)), {
    minLength: 6,
    maxLength: 20,
  });
  fc.assert(
    fc.property(history, (turns) => {
      const job = billedJob({ price: 999.99, deposit: 200, date: "2027-07-01", tax: vat(23) });
      for (const [step, value, days] of turns) steps[step](job, value, days);
      job.change({ status: "confirmed" });
      while (job.credit());
      job.invoice();

      const [issued, balance] = [
        invoicesOf(job.studio, job.shoot.id),
        balanceOf(job.studio, job.shoot),
      ];
      const standings = issued.map((invoice) => job.standing(invoice, "2027-07-10"));
      const sum = (figure) => total(standings, (standing) => standing[figure]);
      assert.deepEqual(
        [sum("total"), sum("tax"), sum("paid"), sum("remaining"), sum("overdue")],
        [
          balance.total,
          balance.tax,
          balance.received,
          balance.remaining,
          standingOf(job.studio, job.shoot, at("12:00", "2027-07-10")).overdue,
        ],
      );
      assert.equal(
        total(partsOf(job.studio, job.shoot), (part) => part.amount),
        balance.total,
      );
      issued.forEach(({ lines, parts, tax, credits }, position) => {
        const { beforeTax, total: whole } = standings[position];
        assert.equal(total(lines, lineTotal), tax.added ? beforeTax : whole);
        assert.equal(
          total(parts, (part) => toHundredths(part.amount)),
          credits ? 0 : whole,
        );
      });
    }),
    SEEDED,
  );
});
