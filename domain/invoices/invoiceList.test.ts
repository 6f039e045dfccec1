import assert from "node:assert/strict";
import { test } from "node:test";

import { parse } from "papaparse";

import { at, client, formats, invoiceFor, payment, shoot, studioOf } from "@/dev/testing/records";

import { openSource } from "../importing/source";
import { toHundredths, total } from "../money";
import { withRecords } from "../studio";
import { invoicesCsv } from "../transfer/invoicesCsv";
import { findInvoices, invoiceTotals } from "./invoiceList";
import { invoiceStanding } from "./invoiceState";
import { repeatsInWords } from "./numbers";

const now = at("08:00");
const mara = client("Mara Lind");
const job = (date, price, fields) => shoot(mara, { date, price, status: "completed", ...fields });
const [settled, late, open] = [
  job("2026-12-30", 100),
  job("2027-05-01", 173.4),
  job("2027-06-12", 300),
];
const [credited, kept] = [job("2027-02-01", 40), job("2027-03-01", 50, { status: "cancelled" })];
const [cancelled, deleted] = [
  job("2027-04-01", 60, { status: "cancelled" }),
  job("2027-04-01", 70),
];
const studio = studioOf(
  ...[mara, settled, late, open, credited, kept, cancelled],
  ...[payment(settled, 100), payment(late, 73.4), payment(credited, 40), payment(kept, 50)],
  invoiceFor(settled, "A-6"),
  invoiceFor(credited, "A-7", { id: "credited" }),
  invoiceFor(kept, "A-8"),
  invoiceFor(cancelled, "A-9", { mark: "K7QM", pending: true }),
  invoiceFor(deleted, "A-10", { buyer: { name: "=HYPERLINK(1)" }, reference: "007" }),
  invoiceFor(late, "A-11", { taxAmount: 28.9, tax: { name: "VAT", rate: 20, added: true } }),
  invoiceFor(credited, "A-12", {
    issuedOn: "2027-06-01",
    total: -40,
    parts: [],
    credits: { invoiceId: "credited", number: "A-7", issuedOn: credited.date },
  }),
  invoiceFor(open, "2027-001", { buyer: { name: "O’Brien" } }),
);

const found = (search, within = studio) =>
  findInvoices(within, { filter: "all", query: "", ...search }, now);
const numbers = (search) =>
  found(search)
    .map(({ number }) => number)
    .join(" ");

test("the list is newest first, and its filters agree with each invoice's own state", () => {
  assert.equal(numbers(), "2027-001 A-12 A-11 A-10 A-9 A-8 A-7 A-6");
  assert.equal(numbers({ filter: "open" }), "2027-001 A-11");
  assert.equal(numbers({ filter: "overdue" }), "A-11");
  assert.equal(numbers({ filter: "paid" }), "A-8 A-6");
  assert.deepEqual(
    found({ filter: "paid" }),
    found().filter((invoice) => invoiceStanding(studio, invoice, now).state === "paid"),
  );
});

test("it is narrowed by dates and by words, but not by a number that isn't final", () => {
  assert.equal(numbers({ from: "2027-02-01", to: "2027-03-01" }), "A-8 A-7");
  assert.equal(numbers({ query: "obrien" }), "2027-001");
  assert.equal(numbers({ query: "a-11" }), "A-11");
  assert.equal(numbers({ query: "a-9" }), "");
});

test("the CSV adds up to the list's totals, with credit notes negative and text as text", async () => {
  const text = (await invoicesCsv(studio, found(), now, formats)).join("");
  const rows = parse(text, { header: true, skipEmptyLines: true }).data;
  const sum = (column) => total(rows, (row) => toHundredths(Number(row[column])));
  assert.deepEqual(invoiceTotals(studio, found(), now), [
    { currency: "£", total: 75_340, remaining: 40_000, overdue: 10_000 },
  ]);
  assert.deepEqual(
    ["Before tax", "Tax", "Total", "Still owed"].map(sum),
    [72_450, 2890, 75_340, 40_000],
  );
  const [newest, creditNote, , formula, pending] = rows;
  assert.deepEqual(
    [creditNote.Kind, creditNote.Total, creditNote["Credits invoice"]],
    ["Credit note", "-40", "A-7"],
  );
  assert.deepEqual(
    [newest.Number, formula["Billed to"], formula["Their reference"], pending.Number],
    ["'2027-001", "'=HYPERLINK(1)", "'007", "Number to come"],
  );
});

test("the CSV is not taken for a list of shoots", async () => {
  const text = (await invoicesCsv(studio, found(), now, formats)).join("");
  const file = { name: "invoices.csv", size: 1, bytes: async () => new TextEncoder().encode(text) };
  await assert.rejects(openSource(file, studio), /list of invoices/);
});

test("currencies are never added together", () => {
  const mixed = withRecords(studio, [invoiceFor(deleted, "A-1", { currency: "€" })]);
  const totals = invoiceTotals(mixed, found({}, mixed), now);
  assert.deepEqual(
    totals.map((each) => [each.currency, each.total]),
    [
      ["£", 75_340],
      ["€", 7000],
    ],
  );
});

test("repeated numbers are named, and a mark makes another number", () => {
  const adding = (...invoices) => repeatsInWords(withRecords(studio, invoices));
  assert.equal(adding(invoiceFor(open, "A-6", { mark: "K7QM" })), undefined);
  assert.match(adding(invoiceFor(open, "A-6")), /^A-6 was given out more than once/);
  assert.match(
    adding(invoiceFor(open, "A-10"), invoiceFor(open, "A-8")),
    /^A-8 and 1 other number were/,
  );
});
