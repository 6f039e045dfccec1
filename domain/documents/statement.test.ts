import assert from "node:assert/strict";
import { test } from "node:test";

import {
  at,
  client,
  formats,
  payment,
  record,
  shoot,
  slots,
  studioOf,
} from "@/dev/testing/records";

import { seriesOf } from "../shoots/slotSeries";
import { layOut } from "./layOut";
import { paperFor } from "./paper";
import { statementOf } from "./statement";

const mara = client("Mara <img src=x> & Co");
const howToPay = record("settings", { id: "settings-howToPay", howToPay: "<img>Account 12" });
const VAT = { name: "VAT", rate: 20, added: false };
const paid = (amount, fields) => payment({ id: "booked" }, amount, fields);
const extra = (title, amount, fields) =>
  record("extra", { id: title, shootId: "booked", title, amount, ...fields });

function pageOf(fields, ...records) {
  const booked = shoot(mara, { id: "booked", price: 800, status: "confirmed", ...fields });
  const studio = studioOf(mara, howToPay, booked, ...records);
  return layOut(statementOf(studio, booked, at("12:00"), formats), formats, paperFor("GB"));
}

const wordsOf = (...booking) =>
  pageOf(...booking)
    .replace(/<head>.*<\/head>|<.*?>/gs, " ")
    .replace(/\s+/g, " ");

function assertSays(words, ...passages) {
  for (const passage of passages) assert.ok(words.includes(passage), `"${passage}" in: ${words}`);
}

test("a statement lists the package, each extra, the tax, the plan and the payments", () => {
  const wedding = {
    typeId: "type-wedding",
    date: "2027-09-04",
    package: { name: "Full day", includes: "Ten hours\nA gallery" },
    price: 3200,
    deposit: 800,
    confirmedOn: "2027-01-07",
    tax: VAT,
    instalments: [{ id: "second", amount: 1200, dueOn: "2027-03-01" }],
  };
  assertSays(
    wordsOf(
      wedding,
      extra("Album", 300, { quantity: 2 }),
      extra("Booked early", -200),
      paid(900, { date: "2027-01-08", method: "Card" }),
    ),
    "Balance to pay £1,100.00 was due on Monday 1 March 2027. £2,700.00",
    "Wedding photography · Full day Ten hours A gallery 1 £3,200.00 £3,200.00",
    "Album 2 £300.00 £600.00 Booked early 1 −£200.00 −£200.00",
    "Total £3,600.00 Includes VAT 20% £600.00 Without VAT £3,000.00",
    "Deposit Due 14 Jan 2027 · Paid £800.00",
    "Instalment Due 1 Mar 2027 · £1,100.00 left £1,200.00 Balance Due 4 Sep 2027 £1,600.00",
    "Payment 8 Jan 2027 · Card £900.00 How to pay",
  );
});

test("a plain booking's statement has no tax, quantity, plan or payments", () => {
  assertSays(
    wordsOf({}),
    "£800.00 is due on Saturday 12 June 2027.",
    "Item Amount Portrait photography £800.00 Total £800.00 How to pay",
  );
});

test("added tax and refunds are steps to the total, and the tax falls with a refund", () => {
  const taxed = { tax: { ...VAT, added: true } };
  assertSays(wordsOf(taxed), "Subtotal £800.00 VAT 20% £160.00 Total £960.00 How to pay");
  assertSays(
    wordsOf(taxed, paid(960), paid(-120, { takesOff: 120 })),
    "VAT 20% £160.00 Less refunds −£120.00 Total £840.00 Includes VAT 20% £140.00",
    "Refund 12 Jun 2027 −£120.00 Paid in all £840.00",
  );
});

for (const [fields, expected] of [
  [{ confirmedOn: "2027-06-10" }, "£200.00 for the deposit is due on Thursday 17 June 2027."],
  [{ confirmedOn: "2027-06-01" }, "£200.00 for the deposit was due on Tuesday 8 June 2027."],
  [{ status: "planned" }, "£200.00 for the deposit is due once the booking is confirmed."],
  [{ status: "planned", depositDueOn: "2027-07-01" }, "is due on Thursday 1 July 2027."],
  [{ date: "2027-06-01" }, "£800.00 is overdue."],
]) {
  test(`with the deposit missing, a statement says "${expected}"`, () => {
    assertSays(wordsOf({ date: "2028-05-20", deposit: 200, ...fields }), expected);
  });
}

test("twenty slots are one span, in any order", () => {
  const twenty = seriesOf({ start: "09:00", minutes: "15", pause: "5", count: "20" });
  assertSays(wordsOf({ slots: twenty.reverse() }), "12 June 2027 09:00–15:35 Balance");
});

test("a statement keeps text as text, and holds nothing private", () => {
  const page = pageOf(
    {
      notes: "Secret",
      slots: [{ ...slots("10:00-11:00")[0], label: "Secret" }],
      package: { name: "<img>", includes: "<img>" },
      tax: { ...VAT, name: "<img>" },
    },
    extra("<img>", 5, { dueOn: "2027-07-01" }),
    paid(200, { note: "Secret", method: "<img>" }),
  );
  assert.match(page, /Mara &lt;img src=x&gt; &amp; Co.*&lt;img&gt;Account 12/s);
  assert.doesNotMatch(page, /<img|Secret/);
});

test("paid in full it is a receipt, and neither that nor a cancelled one asks for more", () => {
  const receipt = wordsOf({ status: "completed" }, paid(800));
  const cancelled = wordsOf({ status: "cancelled", deposit: 200 }, paid(200));
  assertSays(receipt, "Receipt", "Paid in full Thank you. £800.00");
  assertSays(cancelled, "Statement", "nothing more is due. £200.00");
  assert.doesNotMatch(receipt + cancelled, /Balance|Account 12|£600/);
});

test("paper is Letter where that is usual, and otherwise A4", () => {
  assert.deepEqual(
    ["US", "CA", "PH", "GB", "SE", undefined].map((region) => paperFor(region).name),
    ["letter", "letter", "letter", "A4", "A4", "A4"],
  );
});
