import assert from "node:assert/strict";
import { EventEmitter } from "node:events";
import { afterEach, beforeEach, mock, test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";

import { createMemoryStore } from "@/dev/standIn/memoryStore";
import { PAGE_BYTES } from "@/domain/sync/protocol";

import { limitRate, RATES } from "./accountRate";
import { ACCOUNT_BYTES } from "./accountSize";

let withinRate;

async function makeCalls(count, bytesEach) {
  for (let made = 0; made < count; made++) {
    const response = Object.assign(new EventEmitter(), { locals: { session: { accountId: "1" } } });
    await withinRate({}, response, () => response.locals.countBytes(bytesEach));
    response.emit("close");
    await settle();
  }
}

beforeEach(() => {
  mock.timers.enable({ apis: ["Date"], now: Date.now() });
  withinRate = limitRate(createMemoryStore());
});
afterEach(() => mock.timers.reset());

test("three devices may each send, merge and fetch a full account in no time at all", async () => {
  await assert.doesNotReject(makeCalls(3 * (ACCOUNT_BYTES / PAGE_BYTES), 3 * PAGE_BYTES));
});

test("five ticks a second, with five devices that each wait and sync, are within the rate", async () => {
  for (let second = 0; second < 30; second++) {
    await assert.doesNotReject(makeCalls(5 * 5 * 2, 5000));
    mock.timers.tick(1000);
  }
});

for (const [name, count, bytesEach] of [
  ["calls", RATES.calls.most, 100],
  ["bytes", 128, RATES.bytes.most / 128],
]) {
  test(`an account that is over its ${name} is refused until the time that it is told`, async () => {
    const retryInMs = RATES[name].seconds * 1000;
    await makeCalls(count, bytesEach);
    await assert.rejects(makeCalls(1, 0), { status: 429, message: RATES[name].refusal, retryInMs });
    mock.timers.tick(retryInMs);
    await assert.doesNotReject(makeCalls(50, 0));
  });
}
