import assert from "node:assert/strict";
import { test } from "node:test";

import { at, client, formats, payment, shoot, slots, studioOf } from "@/dev/testing/records";

import { confirmationOf, paymentNudgeOf } from "./messages";

const wedding = shoot(client("Mara"), {
  date: "2027-06-19",
  price: 3000,
  deposit: 800,
  status: "confirmed",
  confirmedOn: "2027-01-08",
  instalments: [{ id: "march", amount: 1200, dueOn: "2027-03-01" }],
});

const written = (write, day, paid, booked = wedding) =>
  write(studioOf(payment(booked, paid)), booked, at("12:00", day), formats);

test("a reminder names only what is due by now", () => {
  for (const [day, paid, expected] of [
    ["2027-01-20", 0, /the deposit of £800 for .* was due on Friday 15 January 2027\./],
    ["2027-01-20", 500, /£300 of the deposit for/],
    ["2027-03-01", 800, /the instalment of £1,200 for .* is due today\./],
    ["2027-03-02", 0, /£2,000 is now due .*\nDeposit: £800, .*\nInstalment: £1,200, .*\n\n/],
    ["2027-06-20", 2000, /the balance of £1,000 for .* was due that day\./],
  ]) {
    assert.match(written(paymentNudgeOf, day, paid), expected);
  }
});

test("a confirmation asks for what is due by now, or else the next part", () => {
  const asked = (...given) => written(confirmationOf, ...given).match(/.*to pay.*/gi);
  assert.deepEqual(asked("2027-01-08", 0), ["Deposit to pay: £800, by Friday 15 January 2027"]);
  assert.deepEqual(asked("2027-01-08", 0, { ...wedding, status: "planned" }), [
    "Deposit to pay: £800",
  ]);
  assert.deepEqual(asked("2027-01-08", 800), ["Instalment to pay: £1,200, by Monday 1 March 2027"]);
  assert.deepEqual(asked("2027-03-02", 0), ["To pay now: £2,000"]);
  assert.equal(asked("2027-03-02", 3000), null);
});

test("a confirmation names the package, lists a few times, and gives many as one span", () => {
  const times = ["09:00-09:30", "10:00-10:30", "11:00-11:30", "12:00-12:30"];
  const confirmed = (count) =>
    written(confirmationOf, "2027-01-08", 0, {
      ...wedding,
      package: { name: "Full day" },
      slots: slots(...times.slice(0, count)),
    });
  assert.match(confirmed(2), /Full day\n.*\n09:00–09:30, 10:00–10:30\n/);
  assert.match(confirmed(4), /\n09:00–12:30\n/);
});
