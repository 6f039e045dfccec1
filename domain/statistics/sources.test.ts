import assert from "node:assert/strict";
import { test } from "node:test";

import { client, EARLIER, NOW, record, shoot, studioOf, TODAY } from "@/dev/testing/records";

import { periodAround } from "./period";
import { bookedOf, sharesBySource } from "./sources";

const lena = client("Lena");
const from = (source, fields = {}) =>
  record("enquiry", {
    clientId: lena.id,
    followUpOn: TODAY,
    createdAt: NOW,
    price: 9999,
    source,
    ...fields,
  });
const became = ({ id }) => ({ outcome: "booked", shootId: id });
const inJune = (...records) =>
  sharesBySource(studioOf(lena, ...records), periodAround("month", TODAY));

test("a source counts its enquiries, and earns what their shoots come to now", () => {
  const nextYear = shoot(lena, { date: "2028-08-12", price: 3000 });
  const [small, cancelled] = [
    shoot(lena, { price: 200 }),
    shoot(lena, { price: 500, status: "cancelled" }),
  ];
  const shares = inJune(
    ...[nextYear, small, cancelled],
    record("extra", { shootId: nextYear.id, title: "Album", amount: 300 }),
    from(undefined),
    from("A friend", became(small)),
    from("A friend", became(cancelled)),
    from("Instagram", became(nextYear)),
    from(" instagram ", { outcome: "lost" }),
    from("INSTAGRAM"),
  );
  assert.deepEqual(
    shares.map((share) => [share.name, bookedOf(share), share.sum]),
    [
      ["Instagram", "1 of 3 booked", 3300_00],
      ["A friend", "2 of 2 booked", 200_00],
      ["No source", "0 of 1 booked", 0],
    ],
  );
  assert.equal(bookedOf(...shares), "3 of 6 booked");
});

test("neither another period's enquiry nor a postponed shoot's counts", () => {
  const moved = shoot(lena, { price: 800 });
  assert.deepEqual(
    inJune(
      moved,
      from("Fair", { createdAt: EARLIER }),
      from(undefined, { ...became(moved), postponedAs: "planned" }),
    ),
    [],
  );
});
