import assert from "node:assert/strict";
import { test } from "node:test";

import { billedJob } from "@/dev/testing/billing";
import { deviceWith } from "@/dev/testing/device";
import { client, payment, shoot, studioOf } from "@/dev/testing/records";

import { rehearse } from "../rehearsal";
import { balanceOf } from "./balance";
import { partsOf } from "./due";
import { countOnce, perhapsRefunded } from "./sameMoney";

const booked = shoot(client("Mara"), { price: 800, tax: { name: "VAT", rate: 25, added: true } });
const paid = payment(booked, 1000);
const refunds = [100, 50].map((amount) => payment(booked, -amount, { takesOff: amount }));

test("only a cut after a refund that took something off can be the same money", () => {
  const studio = studioOf(booked, paid, ...refunds);
  assert.deepEqual(
    [-10000, 0, 10000, 50000].map((cut) => perhapsRefunded(studio, booked, cut)),
    [0, 0, 12500, 15000],
  );
  assert.equal(perhapsRefunded(studioOf(booked, paid, payment(booked, -100)), booked, 10000), 0);
});

test("the same money comes off the total once", async () => {
  const device = await deviceWith([booked, paid, ...refunds]);
  await device.apply(countOnce(booked.id, 12500));
  const { total, remaining, overpaid } = balanceOf(device.studio(), { ...booked, price: 700 });
  assert.deepEqual([total, remaining, overpaid], [85000, 0, 0]);
});

for (const [part, paidSoFar, expected] of [
  ["deposit", 800, ["0 of 700", "1200 of 1200", "1000 of 1000"]],
  ["instalment", 2000, ["0 of 800", "0 of 1100", "1000 of 1000"]],
]) {
  for (const isInvoiced of [false, true]) {
    test(`a refund of the ${part} is never asked for back, ${isInvoiced ? "with" : "without"} an invoice`, () => {
      const instalments = [{ id: "second", amount: 1200, dueOn: "2027-07-01" }];
      const job = billedJob({ date: "2027-08-14", price: 3000, deposit: 800, instalments });
      const unpaid = () =>
        partsOf(job.studio, job.shoot).map(
          (each) => `${each.unpaid / 100} of ${each.amount / 100}`,
        );
      if (isInvoiced) job.invoice();
      job.pay(paidSoFar);
      job.pay(-100, { takesOff: 100 });
      assert.deepEqual(unpaid(), expected);
      job.credit();
      assert.deepEqual(unpaid(), expected);
      job.studio = rehearse(job.studio, countOnce(job.shoot.id, 10000)(job.studio));
      job.change({ price: 2900 });
      assert.deepEqual(unpaid(), expected);
    });
  }
}
