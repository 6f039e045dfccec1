import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { client, payment, SEEDED, shoot, studioOf } from "@/dev/testing/records";

import { accountOf } from "../clients/clientHistory";
import { balanceOf } from "./balance";

const mara = client("Mara Lind");

function balanceAfter(price, deposit, amounts) {
  const booked = shoot(mara, { price, deposit });
  return balanceOf(studioOf(booked, ...amounts.map((amount) => payment(booked, amount))), booked);
}

for (const [price, deposit, amounts, status, remaining] of [
  [800, 200, [], "unpaid", 80000],
  [800, 0, [], "unpaid", 80000],
  [800, 200, [199.99], "partly paid", 60001],
  [800, 200, [200], "deposit paid", 60000],
  [800, 200, [900], "paid", 0],
  [0, 0, [], "paid", 0],
  [300.3, 0, [100.1, 200.2], "paid", 0],
  [800, 200, [200, -200, -200], "unpaid", 80000],
]) {
  test(`${price} with a deposit of ${deposit} and [${amounts}] paid is ${status}`, () => {
    const balance = balanceAfter(price, deposit, amounts);
    assert.deepEqual([balance.status, balance.remaining], [status, remaining]);
  });
}

test("no hundredth is lost between price, payments and balance", () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.array(fc.nat(3e8)), (price, parts) => {
      const { paidAmount, received, remaining, overpaid } = balanceAfter(
        price / 100,
        0,
        parts.map((part) => part / 100),
      );
      assert.equal(
        paidAmount,
        parts.reduce((sum, part) => sum + part, 0),
      );
      assert.equal(received + remaining, price);
      assert.equal(received + overpaid, paidAmount);
    }),
    SEEDED,
  );
});

test("a client's totals leave out cancelled shoots, and an overpayment settles no other", () => {
  const overpaid = shoot(mara, { price: 100 });
  const studio = studioOf(
    overpaid,
    payment(overpaid, 150),
    shoot(mara, { price: 300 }),
    shoot(mara, { price: 900, status: "cancelled" }),
  );
  assert.deepEqual(accountOf(studio, mara.id), { shootCount: 3, booked: 40000, owed: 30000 });
});
