import assert from "node:assert/strict";
import { test } from "node:test";

import {
  daysAfter,
  daysOfMonth,
  endAfterNewStart,
  isDay,
  readClockTime,
  weeksOfMonth,
} from "./time";

test("a time is read as people type it", () => {
  const typed = [
    "9",
    "14",
    "930",
    "0930",
    "9.30",
    "21h05",
    "9:30 pm",
    "12am",
    "12 P.M.",
    "09:30:00",
  ];
  assert.deepEqual(typed.map(readClockTime), [
    "09:00",
    "14:00",
    "09:30",
    "09:30",
    "09:30",
    "21:05",
    "21:30",
    "00:00",
    "12:00",
    "09:30",
  ]);
  for (const bad of ["", "24:00", "9:60", "13pm", "noon", "9:3"])
    assert.equal(readClockTime(bad), null);
});

test("only real days are days", () => {
  assert.deepEqual(["2028-02-29", "2027-02-29", "2027-04-31", "2027-6-1"].map(isDay), [
    true,
    false,
    false,
    false,
  ]);
});

test("the grid starts on the device's first weekday", () => {
  assert.equal(weeksOfMonth("2027-08", 0)[0][0], "2027-08-01");
  assert.equal(weeksOfMonth("2027-08", 1)[0][6], "2027-08-01");
  assert.equal(weeksOfMonth("2027-08", 1).length, 6);
});

test("no day is lost or doubled where the clocks change, even at midnight", () => {
  for (const zone of [
    "Europe/Stockholm",
    "America/Santiago",
    "America/Los_Angeles",
    "Pacific/Auckland",
  ]) {
    process.env.TZ = zone;
    const year = Array.from(
      { length: 12 },
      (_, month) => `2027-${String(month + 1).padStart(2, "0")}`,
    ).flatMap(daysOfMonth);
    assert.deepEqual(
      year,
      Array.from({ length: 365 }, (_, count) => daysAfter("2027-01-01", count)),
    );
    assert.equal(new Set(year).size, 365);
  }
});

test("a range keeps its end until the start passes it, and then its length", () => {
  const range = { from: "2027-07-05", to: "2027-07-07" };
  assert.equal(endAfterNewStart(range, "2027-07-01"), "2027-07-07");
  assert.equal(endAfterNewStart(range, "2027-07-07"), "2027-07-07");
  assert.equal(endAfterNewStart(range, "2027-07-30"), "2027-08-01");
  assert.equal(endAfterNewStart({ ...range, to: "2027-07-01" }, "2027-07-30"), "2027-07-30");
});
