import assert from "node:assert/strict";
import { test } from "node:test";

import { client, formats, record, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { clashesOn, clashWarnings } from "./clashes";
import { leaveBy, planOf } from "./schedule";
import { slotProblems } from "./slots";

const [mara, zoe] = [client("Mara"), client("Zoë")];
const morning = shoot(mara, { travelMinutes: 45, slots: slots("09:30-10:00", "10:00-11:00") });
const reception = shoot(mara, { slots: [{ ...slots("20:00-01:00")[0], endsNextDay: true }] });

test("a gap that is shorter than the travel warns on the day, and in the editor of either shoot", () => {
  const next = shoot(zoe, { travelMinutes: 30, slots: slots("11:15-12:00") });
  const studio = studioOf(mara, zoe, morning, next);
  assert.deepEqual(clashesOn(studio, TODAY, formats), [
    "15 minutes short: Mara ends at 11:00, and Zoë starts at 11:15 after 30 min of travel.",
  ]);
  for (const own of [morning, next])
    assert.match(clashWarnings(studio, own, formats).join(), /^15 minutes short.*this booking/);
  assert.deepEqual(clashWarnings(studio, { ...next, travelMinutes: 15 }, formats), []);
});

test("the way back to a later slot takes the travel too", () => {
  const studio = studioOf(
    mara,
    zoe,
    { ...morning, slots: slots("09:00-10:00", "14:00-15:00") },
    shoot(zoe, { slots: slots("13:00-13:55") }),
  );
  assert.match(clashesOn(studio, TODAY, formats).join(), /^40 minutes short/);
});

test("one leaves for a shoot's first slot only", () => {
  const studio = studioOf(morning);
  assert.deepEqual(
    planOf(studio, TODAY).appointments.map((each) => leaveBy(studio, each)),
    ["08:45", undefined],
  );
});

test("the time to leave allows for a clock change on the way", () => {
  process.env.TZ = "Europe/Stockholm";
  const date = "2027-03-28";
  const studio = studioOf(shoot(mara, { date, travelMinutes: 180, slots: slots("05:30-07:00") }));
  assert.equal(leaveBy(studio, planOf(studio, date).appointments[0]), "01:30");
});

test("a slot may end before it starts only when marked, and then clashes on both days but counts on one", () => {
  assert.deepEqual(
    [reception.slots, slots("20:00-01:00")].map((spans) => slotProblems(spans).some(Boolean)),
    [false, true],
  );
  const night = shoot(zoe, { date: "2027-06-13", slots: slots("00:30-02:00") });
  const studio = studioOf(mara, zoe, reception, night);
  assert.deepEqual(clashWarnings(studio, night, formats), [
    "Clashes with Mara (Portrait), 20:00–01:00 next day.",
  ]);
  assert.deepEqual(clashWarnings(studio, reception, formats), [
    "Clashes with Zoë (Portrait), 00:30–02:00.",
  ]);
  assert.equal(planOf(studio, night.date).activeSlots, 1);
});

test("booking into time off warns, from its first day to its last, and from the night before", () => {
  const studio = studioOf(
    record("dayOff", { from: "2027-06-13", to: "2027-06-15", reason: "Rest" }),
  );
  const warns = (draft) => clashWarnings(studio, draft, formats).length;
  assert.deepEqual(
    [12, 13, 15, 16].map((day) => warns({ ...morning, date: `2027-06-${day}` })),
    [0, 1, 1, 0],
  );
  assert.deepEqual(clashWarnings(studio, reception, formats), [
    "You have time off (Rest), 13 Jun 2027 – 15 Jun 2027.",
  ]);
});
