import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, payment, shoot } from "@/dev/testing/records";

import { restoreDeleted } from "../trash";
import { balanceOf } from "./balance";
import { correctPayment, recordPayment, removePayment } from "./paymentEdits";

test("by no route is more refunded than was paid", async () => {
  const booked = shoot(client("Mara"), { price: 800 });
  const [paid, refund, oldRefund] = [
    payment(booked, 200),
    payment(booked, -150),
    payment(booked, -60, { deleted: true }),
  ];
  const device = await deviceWith([booked, paid, refund, oldRefund]);
  for (const edit of [
    recordPayment("more", booked.id, -5001),
    correctPayment(refund, -20001, {}),
    correctPayment(paid, 14999, {}),
    removePayment(paid),
    restoreDeleted(oldRefund),
  ]) {
    await assert.rejects(device.apply(edit), /More would be refunded/);
  }
  await device.apply(correctPayment(paid, 15000, {}));
  assert.equal(balanceOf(device.studio(), booked).paidAmount, 0);
});
