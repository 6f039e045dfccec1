import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { anyDay, anyStudio } from "@/dev/testing/arbitraries";
import { reckon } from "@/dev/testing/reckon";
import { client, SEEDED, shoot, studioOf } from "@/dev/testing/records";

import { totalsOf } from "../payments/balance";
import { unpaidBefore, unpaidIn } from "../payments/unpaid";
import { bookingReport } from "./bookings";
import { periodAround, stepped } from "./period";

const sum = (parts, field = "sum") => parts.reduce((all, part) => all + part[field], 0);

test("received and remaining make up what is booked, and so does every breakdown", () => {
  fc.assert(
    fc.property(anyStudio, anyDay, anyDay, (records, ...ends) => {
      const [from, to] = ends.sort();
      const studio = studioOf(...records);
      const { totals, chart, byType, byStatus } = bookingReport(studio, {
        kind: "custom",
        from,
        to,
      });
      const counted = records.filter(
        ({ kind, deleted, status, date }) =>
          kind === "shoot" && !deleted && status !== "cancelled" && date >= from && date <= to,
      );
      assert.equal(
        totals.booked,
        sum(
          counted.map((each) => reckon(records, each)),
          "total",
        ),
      );
      assert.equal(totals.received + totals.remaining, totals.booked);
      for (const parts of [chart.columns, byType, byStatus])
        assert.equal(sum(parts), totals.booked);
      for (const parts of [byType, byStatus]) assert.equal(sum(parts, "count"), counted.length);
      assert.equal(totalsOf(studio, unpaidIn(studio, { from, to })).remaining, totals.remaining);
    }),
    SEEDED,
  );
});

test("a period includes both of its ends, and what is unpaid before it is apart", () => {
  const studio = studioOf(
    ...["05-31", "06-30", "06-01", "07-01"].map((day) =>
      shoot(client("Mara"), { date: `2027-${day}`, price: 1 }),
    ),
  );
  const dates = (shoots) => shoots.map(({ date }) => date);
  assert.deepEqual(dates(unpaidIn(studio, periodAround("month", "2027-06-12"))), [
    "2027-06-01",
    "2027-06-30",
  ]);
  assert.deepEqual(dates(unpaidBefore(studio, "2027-06-01")), ["2027-05-31"]);
});

for (const [from, to, steps, expected] of [
  ["2028-01-01", "2028-01-31", 1, "2028-02-01 2028-02-29"],
  ["2028-01-01", "2028-12-31", -1, "2027-01-01 2027-12-31"],
  ["2027-01-01", "2027-03-31", 1, "2027-04-01 2027-06-30"],
  ["2026-04-06", "2027-04-05", 1, "2027-04-06 2028-04-05"],
  ["2027-04-06", "2028-04-05", 1, "2028-04-06 2029-04-05"],
  ["2028-04-06", "2029-04-05", -1, "2027-04-06 2028-04-05"],
  ["2027-04-06", "2027-07-05", 3, "2028-01-06 2028-04-05"],
  ["2027-12-31", "2028-01-30", 3, "2028-03-31 2028-04-29"],
  ["2027-01-09", "2027-02-05", 2, "2027-03-06 2027-04-02"],
  ["2027-06-07", "2027-06-13", -1, "2027-05-31 2027-06-06"],
]) {
  test(`${from} to ${to} steps to ${expected}, and back`, () => {
    const walk = (start, step) => Array(Math.abs(steps)).fill(step).reduce(stepped, start);
    const next = walk({ kind: "custom", from, to }, Math.sign(steps));
    const back = walk(next, -Math.sign(steps));
    assert.equal(`${next.from} ${next.to}`, expected);
    assert.deepEqual([back.from, back.to], [from, to]);
  });
}
