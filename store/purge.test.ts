import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, NOW, payment, shoot } from "@/dev/testing/records";
import { remove } from "@/domain/edits";
import { DAY_IN_MS } from "@/domain/time";
import { recentlyDeleted } from "@/domain/trash";

import { purgeDevice } from "./purge";

/** How many deleted shoots and payments are left after a launch on each of these days. */
async function leftAfter(...days) {
  let day = 0;
  const booked = shoot(client("Mara Lind"));
  const device = await deviceWith([booked, payment(booked, 200)], {
    now: () => Date.parse(NOW) + day * DAY_IN_MS,
  });
  await device.apply(() => [remove(booked)]);
  for (day of days) await purgeDevice(device);
  return [recentlyDeleted(device.studio()).length, device.studio().payment.rows().length];
}

for (const error of [365, -365]) {
  test(`a launch with the clock ${error} days out purges nothing, and delays nothing`, async () => {
    assert.deepEqual(await leftAfter(0, error, 0, 29), [1, 1]);
    assert.deepEqual(await leftAfter(error, 0, 29), [1, 1]);
    assert.deepEqual(await leftAfter(0, error, 0, 31), [0, 0]);
  });
}

test("31 ordinary days purge a shoot with its payments, in one step or several", async () => {
  assert.deepEqual(await leftAfter(0, 31), [0, 0]);
  assert.deepEqual(await leftAfter(0, 10, 20, 31), [0, 0]);
});
