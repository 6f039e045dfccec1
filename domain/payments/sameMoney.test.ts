import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, payment, shoot, studioOf } from "@/dev/testing/records";

import { balanceOf } from "./balance";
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
