import assert from "node:assert/strict";
import { test } from "node:test";

import { client, formats, record, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { clashesOn, clashWarnings } from "./clashes";
import { planOf } from "./schedule";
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

test("a warning cuts a long name short", () => {
  const studio = studioOf({ ...mara, name: "M".repeat(100) }, reception);
  const [warning] = clashWarnings(studio, shoot(zoe, { slots: slots("20:00-21:00") }), formats);
  assert.match(warning, /^Clashes with M{30}… \(/);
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

const haparanda = { latitude: 65.83, longitude: 24.12, zone: "Europe/Stockholm" };
const oulu = { latitude: 65.01, longitude: 25.47 };
const newYork = { latitude: 40.78, longitude: -73.97 };
const home = record("settings", { id: "settings-home", home: haparanda });

/** Mara's shoot, then Zoë's with two hours' travel. */
function clashesOf([first, from], [second, to], { date = TODAY, more = [] } = {}) {
  const studio = studioOf(
    mara,
    zoe,
    shoot(mara, { date, slots: slots(first), coordinates: from }),
    shoot(zoe, { date, slots: slots(second), coordinates: to, travelMinutes: 120 }),
    ...more,
  );
  return clashesOn(studio, date, formats).join();
}

test("across a zone border, gaps and overlaps are in real time, wherever the device is", () => {
  for (const device of ["Europe/Stockholm", "Europe/Helsinki", "Pacific/Auckland"]) {
    process.env.TZ = device;
    assert.equal(
      clashesOf(["10:00-11:00", haparanda], ["13:30-14:00", oulu]),
      "30 minutes short: Mara ends at 11:00 Stockholm time, and Zoë starts at 13:30 Helsinki time after 120 min of travel.",
    );
    assert.equal(clashesOf(["10:00-11:00", oulu], ["12:00-13:00", haparanda]), "");
    assert.equal(
      clashesOf(["10:00-11:00", haparanda], ["11:30-12:00", oulu]),
      "Zoë clashes with Mara (Portrait), 10:00–11:00 Stockholm time.",
    );
  }
});

test("a shoot with no coordinates keeps the device's clock, wherever home is", () => {
  for (const more of [[], [home]]) {
    process.env.TZ = "Europe/Stockholm";
    assert.match(clashesOf(["10:00-11:00"], ["13:30-14:00", oulu], { more }), /^30 minutes short/);
    process.env.TZ = "Europe/Helsinki";
    assert.equal(clashesOf(["10:00-11:00"], ["13:30-14:00", oulu], { more }), "");
  }
});

test("a clock change takes an hour from a gap in spring, and adds one in autumn", () => {
  process.env.TZ = "Europe/Stockholm";
  for (const [place, spring] of [
    [undefined, "2027-03-28"],
    [newYork, "2027-03-14"],
  ]) {
    assert.equal(
      clashesOf(["00:00-01:30", place], ["04:00-05:00", place], { date: spring }),
      "30 minutes short: Mara ends at 01:30, and Zoë starts at 04:00 after 120 min of travel and a clock change.",
    );
  }
  assert.equal(clashesOf(["00:00-01:45"], ["03:00-05:00"], { date: "2027-10-31" }), "");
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
