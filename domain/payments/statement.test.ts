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

import { statementOf } from "./statement";

const mara = client("Mara <img src=x> & Co");
const howToPay = record("settings", { id: "settings-howToPay", howToPay: "</p>Account 12" });

function statement(status, paid) {
  const booked = shoot(mara, {
    price: 800,
    dueDays: -14,
    status,
    notes: "Secret",
    slots: [{ ...slots("10:00-11:00")[0], label: "Secret" }],
  });
  return statementOf(
    studioOf(mara, howToPay, booked, payment(booked, paid, { note: "Secret", method: "<b>" })),
    booked,
    at("12:00"),
    formats,
  );
}

test("a statement asks for the balance, keeps text as text, and holds nothing private", () => {
  const { page } = statement("confirmed", 200);
  assert.match(
    page,
    /Mara &lt;img src=x&gt; &amp; Co.*Payment · &lt;b&gt;.*Was due on Saturday 29 May 2027.*£600.*&lt;\/p&gt;Account 12/s,
  );
  assert.doesNotMatch(page, /<img|Secret/);
});

test("paid in full it is a receipt, and neither that nor a cancelled one asks for more", () => {
  const [paid, cancelled] = [statement("completed", 800), statement("cancelled", 200)];
  assert.deepEqual([paid.title, cancelled.title], ["Receipt", "Statement"]);
  assert.doesNotMatch(paid.page + cancelled.page, /Balance to pay|Account 12|£600/);
});
