import assert from "node:assert/strict";
import { test } from "node:test";

import { miniDay } from "@/dev/testing/miniDays";
import { client, formats, record, studioOf, TODAY } from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";

import { layOut } from "../documents/layOut";
import { paperFor } from "../documents/paper";
import { quoteAsDocument } from "../documents/quote";
import { update } from "../edits";
import { daysBetween } from "../time";
import { noteQuote, offersFor, proposedLastDay, proposedOffers, quoteMessage } from "./quotes";

const lena = client("Lena <b> Voss");
const typeId = "type-wedding";
const asked = (fields) =>
  record("enquiry", {
    clientId: lena.id,
    followUpOn: TODAY,
    typeId,
    notes: "Secret",
    source: "Secret",
    ...fields,
  });
const listed = (name, price, fields) =>
  record("package", { typeId, name, price, deposit: price / 4, ...fields });
const PRICE_LIST = [
  listed("Full day", 3200, { minutes: 600, includes: "- A gallery\n\n<img> album" }),
  listed("Half day", 1800),
  listed("Ceremony", 900),
  listed("Weekend", 5000),
];
const taxed = (rate, added) =>
  record("settings", { id: "settings-tax", tax: { name: "VAT", rate, added } });

function quoted(enquiry, ...records) {
  const around = { studio: studioOf(lena, enquiry, ...records), formats, today: TODAY };
  const all = offersFor(around.studio, enquiry);
  const offers = all.filter(({ id }) => proposedOffers(all).includes(id));
  const quote = { enquiry, offers, standsUntil: proposedLastDay(enquiry, TODAY) };
  return {
    terms: offers.map(({ name, bill, deposit }) => `${name} ${bill.total / 100} ${deposit / 100}`),
    message: quoteMessage(quote, around),
    page: layOut(quoteAsDocument(quote, around), formats, paperFor("GB")),
  };
}

for (const [what, fields, expected] of [
  ["only a type", {}, ["Ceremony 900 225", "Half day 1800 450", "Full day 3200 800"]],
  ["a package", { package: { name: "half day" } }, ["half day 1800 450"]],
  [
    "a package at its own price",
    { package: { name: "Weekend" }, price: 1000 },
    ["Weekend 1000 1000"],
  ],
  ["a package that is gone", { package: { name: "Old" }, price: 700 }, ["Old 700 0"]],
  ["only a price", { price: 2000 }, ["Wedding photography 2000 0"]],
  ["a type without packages", { typeId: "type-portrait" }, []],
]) {
  test(`what a quote starts with, for an enquiry with ${what}`, () => {
    assert.deepEqual(quoted(asked(fields), ...PRICE_LIST).terms, expected);
  });
}

test("someone on a waiting list is quoted the day's deposit", () => {
  const day = miniDay("autumn", { deposit: 50 });
  const { terms } = quoted(asked({ typeId: day.typeId, miniDayId: day.id, price: 150 }), day);
  assert.deepEqual(terms, ["Portrait photography 150 50"]);
});

test("without a type, each package is named with its own", () => {
  const { terms } = quoted(asked({ typeId: undefined }), PRICE_LIST[1]);
  assert.deepEqual(terms, ["Wedding, Half day 1800 450"]);
});

test("a quote's message and PDF say the same, keep text as text, and hold nothing private", () => {
  const { message, page } = quoted(asked({ date: "2028-08-12" }), PRICE_LIST[0], taxed(20, true));
  assert.equal(
    message,
    `Hi Lena,

Thank you for asking! Here is your quote for Saturday 12 August 2028.

Full day (10 h): £3,840
£3,200 plus £640 VAT (20%)
• A gallery
• <img> album
Deposit to book: £800

This offer stands until Saturday 26 June 2027. To book, just reply here.`,
  );
  assert.match(
    page,
    /12 August 2028.*£3,840.00.*£640.00 VAT.*£800.00.*&lt;img&gt; album.*26 June 2027/s,
  );
  assert.doesNotMatch(page, /<img|Lena <b>|Secret/);
});

test("tax that is included is named, and adds nothing", () => {
  assert.match(
    quoted(asked({ price: 3999 }), taxed(25, false)).message,
    /: £3,999\nIncludes £799.80 VAT \(25%\)\n\n/,
  );
});

test("an offer does not outlast the day that was asked for", () => {
  assert.deepEqual(
    ["2027-06-15", "2027-06-01"].map((date) => proposedLastDay(asked({ date }), TODAY)),
    ["2027-06-15", "2027-06-26"],
  );
});

const [due, later] = [asked({}), asked({ followUpOn: "2027-09-01" })];

inBothOrders(
  "a quote moves the follow-up on, and undoes no other device's edit",
  [lena, due, later],
  async ({ phone, tablet, meet }) => {
    await tablet.apply(() => [update(due, { outcome: "lost" })]);
    for (const enquiry of [due, later]) await phone.apply(noteQuote(enquiry));
    await meet();
    const [first, second] = [due, later].map(({ id }) => tablet.studio.enquiry.get(id));
    assert.equal(daysBetween(first.quotedOn, first.followUpOn), 3);
    assert.deepEqual([first.outcome, second.followUpOn], ["lost", "2027-09-01"]);
  },
);
