import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { formats, SEEDED, slots } from "@/dev/testing/records";

import { clockAtMinute } from "../time";
import { slotToForm } from "./bookingForm";
import { lengthOf, movedTo, seemsAfterMidnight, slotProblems, spanAfter } from "./slots";
import { joinedToEvening, withNames } from "./slotSeries";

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

test("an added slot follows the last and is as long", () => {
  fc.assert(
    fc.property(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 7 })).map(spanOf), (last) => {
      const next = spanAfter(last);
      assert.equal(next.start, last.end);
      assert.equal(lengthOf(next), lengthOf(last));
      assert.deepEqual(slotProblems([last, next]), [undefined, undefined]);
    }),
    SEEDED,
  );
});

test("a slot that is moved keeps its length, past midnight too", () => {
  assert.deepEqual(movedTo("21:00", 240), { start: "21:00", end: "01:00", endsNextDay: true });
  fc.assert(
    fc.property(fc.nat(1439), fc.integer({ min: 1, max: 1440 }), (start, minutes) => {
      assert.equal(lengthOf(movedTo(clockAtMinute(start), minutes)), minutes);
    }),
    SEEDED,
  );
});

test("an early slot is in doubt only when it is listed after the day's later ones", () => {
  const doubted = (...spans) => slots(...spans).findIndex(seemsAfterMidnight);
  assert.equal(doubted("14:00-15:00", "19:00-23:30", "00:00-00:30"), 2);
  assert.equal(doubted("21:00-22:00", "04:30-05:30"), 1);
  assert.equal(doubted("04:30-05:30", "21:00-22:00"), -1);
  assert.equal(doubted("14:00-23:30", "10:00-11:00"), -1);
  assert.equal(doubted("07:00-08:00", "05:00-06:00"), -1);
});

/** `typed("10:00-11:00 Ada")`. */
const typed = (...lines) =>
  lines.map((line) => slotToForm({ ...slots(line.slice(0, 11))[0], label: line.slice(12) }));
const shown = (forms) => forms.map((slot) => `${formats.timeSpan(slot)} ${slot.label}`.trim());

test("a slot after midnight can become the end of the evening's", () => {
  const wedding = typed("14:00-15:00", "19:00-23:30 Party", "00:00-00:30 Sparklers");
  assert.deepEqual(shown(joinedToEvening(wedding, 2)), [
    "14:00–15:00",
    "19:00–00:30 next day Party, Sparklers",
  ]);
  assert.equal(joinedToEvening(wedding, 1), undefined);
});

test("pasted names fill a slot each, spare those that are named, and add what is missing", () => {
  const old = typed("09:00-10:00", "10:00-10:20 x", "10:20-10:40 Bo", "10:40-11:00");
  assert.deepEqual(shown(withNames(old, 1, ["Ada", "Cy", "Di"], () => "new").slots), [
    "09:00–10:00",
    "10:00–10:20 Ada",
    "10:20–10:40 Bo",
    "10:40–11:00 Cy",
    "11:00–11:20 Di",
  ]);
});

test("names are handed back once there are 20 slots, or the next would start after midnight", () => {
  const names = [..."ABCDEFGHIJKLMNOPQRSTUV"];
  const leftOver = (span) => withNames(typed(span), 0, names, () => "new").leftOver;
  assert.deepEqual(leftOver("10:00-10:10"), ["U", "V"]);
  assert.deepEqual(leftOver("22:00-23:00"), names.slice(2));
});
