import assert from "node:assert/strict";
import { test } from "node:test";

import { client, shoot, studioOf } from "@/dev/testing/records";

import { dayOffWarnings } from "./daysOff";

test("time off names what is booked in it, both ends included", () => {
  const mara = client("Mara Lind");
  const studio = studioOf(
    shoot(mara, { date: "2027-07-01" }),
    shoot(mara, { date: "2027-07-02", status: "cancelled" }),
    { ...shoot(mara, { date: "2027-07-03" }), kind: "miniDay", title: "Minis" },
  );
  const warnings = (from, to) => dayOffWarnings(studio, { from, to });
  assert.deepEqual(warnings("2027-07-01", "2027-07-03"), [
    "You have 1 shoot and 1 mini-session day in this time.",
  ]);
  assert.deepEqual(warnings("2027-07-02", "2027-07-02"), []);
  assert.deepEqual(warnings("2027-07-03", "2027-07-01"), []);
});

test("a shoot that runs past midnight into time off counts, and only once", () => {
  const slots = [{ id: "reception", start: "20:00", end: "02:00", endsNextDay: true, order: 0 }];
  const studio = studioOf(shoot(client("Mara Lind"), { date: "2027-07-03", slots }));
  const warnings = (from) => dayOffWarnings(studio, { from, to: "2027-07-10" });
  assert.deepEqual(warnings("2027-07-03"), ["You have 1 shoot in this time."]);
  assert.deepEqual(warnings("2027-07-04"), ["You have 1 shoot in this time."]);
  assert.deepEqual(warnings("2027-07-05"), []);
});
