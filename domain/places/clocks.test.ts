import assert from "node:assert/strict";
import { test } from "node:test";

import { daysAfter, MINUTE_IN_MS, MINUTES_IN_DAY } from "../time";
import { clockOf, periodOf } from "./clocks";

const CHANGES = {
  "Europe/Stockholm": ["2027-03-28", "2027-10-31"],
  "America/Santiago": ["2027-04-04", "2027-09-05"],
  "America/Adak": ["2027-03-14", "2027-11-07"],
  "Australia/Lord_Howe": ["2027-04-04", "2027-10-03"],
  "Pacific/Chatham": ["2027-04-04", "2027-09-26"],
};

const clockIn = (zone, day) => clockOf({ latitude: 0, longitude: 0, zone }, day);

test("around a clock change, a place's clock reads every time as a device there would", () => {
  for (const [zone, changes] of Object.entries(CHANGES)) {
    process.env.TZ = zone;
    for (const day of changes.flatMap((change) =>
      [-2, -1, 0, 1].map((n) => daysAfter(change, n)),
    )) {
      const [year, month, date] = day.split("-").map(Number);
      for (const clock of [clockIn(zone, day), clockOf(undefined, day)]) {
        for (let minute = 0; minute < 2 * MINUTES_IN_DAY; minute += 15) {
          const expected = new Date(year, month - 1, date, 0, minute).getTime();
          assert.equal(clock.instantOf(minute), expected, `${zone} ${day} ${minute}`);
        }
      }
    }
  }
});

test("a slot in the hour that spring skips keeps its length", () => {
  const clock = clockIn("Europe/Stockholm", "2027-03-28");
  const { from, to } = periodOf({ start: "02:30", end: "03:15" }, clock);
  assert.equal(to - from, 45 * MINUTE_IN_MS);
});
