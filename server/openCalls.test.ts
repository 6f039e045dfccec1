import assert from "node:assert/strict";
import { EventEmitter } from "node:events";
import { beforeEach, test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";

import { PAGE_BYTES, SYNC_LIMITS } from "@/domain/sync/protocol";

import { limitOpenCalls } from "./openCalls";

const LONGEST = { "content-length": SYNC_LIMITS.requestBytes };

let admit;

function open(headers, accountId = "1") {
  const response = Object.assign(new EventEmitter(), { locals: { session: { accountId } } });
  admit({ headers }, response, () => undefined);
  return response;
}

beforeEach(() => void (admit = limitOpenCalls()(SYNC_LIMITS.requestBytes)));

for (const [headers, most] of [
  [{}, 100],
  [{ "content-length": PAGE_BYTES }, 50],
  [LONGEST, 3],
  [{ "content-length": 1e9 }, 3],
  [{ "content-length": 100, "content-encoding": "gzip" }, 3],
  [{ "transfer-encoding": "chunked" }, 3],
]) {
  test(`each account may have ${most} open calls with ${JSON.stringify(headers)}`, () => {
    for (let count = 0; count < most; count++) open(headers);
    assert.throws(() => open(headers), { status: 429 });
    assert.doesNotThrow(() => open(headers, "2"));
  });
}

test("two calls are at work at a time, and hanging up makes no room until the work is done", async () => {
  const started = [];
  for (const call of [open(LONGEST), open(LONGEST), open(LONGEST)]) {
    call.locals.inTurn(() => new Promise((finish) => started.push(finish)));
    call.emit("close");
  }
  await settle();
  assert.equal(started.length, 2);
  assert.throws(() => open(LONGEST), { status: 429 });
  started[0]();
  await settle();
  assert.equal(started.length, 3);
  assert.doesNotThrow(() => open(LONGEST));
});
