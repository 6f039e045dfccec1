import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { SEEDED, slots } from "@/dev/testing/records";

import { clockAtMinute } from "../time";
import { lengthOf, slotProblems, spanAfter } from "./slots";

const spanOf = ([start, length]) => ({
  start: clockAtMinute(start * 30),
  end: clockAtMinute((start + length) * 30),
});

test("slots that only touch do not overlap", () => {
  assert.deepEqual(slotProblems(slots("10:00-11:00", "11:00-12:00")), [undefined, undefined]);
});

test("slots are accepted exactly when each has a length and no moment is taken twice", () => {
  const halfHours = fc.tuple(fc.integer({ min: 1, max: 20 }), fc.integer({ min: -1, max: 6 }));
  fc.assert(
    fc.property(fc.array(halfHours, { maxLength: 4 }), (drawn) => {
      const taken = drawn.flatMap(([start, length]) =>
        Array.from({ length }, (_, step) => start + step),
      );
      const fine = drawn.every(([, length]) => length > 0) && new Set(taken).size === taken.length;
      assert.equal(!slotProblems(drawn.map(spanOf)).some(Boolean), fine);
    }),
    SEEDED,
  );
});

test("an added slot follows the last, is as long, and stays within the day", () => {
  fc.assert(
    fc.property(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 7 })).map(spanOf), (last) => {
      const next = spanAfter(last);
      assert.equal(next.start, last.end);
      assert.ok(lengthOf(next) === lengthOf(last) || next.end === "23:59");
      assert.deepEqual(slotProblems([last, next]), [undefined, undefined]);
    }),
    SEEDED,
  );
});
