import assert from "node:assert/strict";
import { test } from "node:test";

import { client, formats, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { availabilityOn } from "../enquiries/availability";
import { clashWarnings } from "../shoots/clashes";
import { daysRestoredWith, restoreWarnings } from "../shoots/consequences";
import { busyOn, busyTimesAmong, hoursBusy } from "./busyTimes";

const mara = client("Mara Lind");
const studio = studioOf(mara);
const instant = (time) => new Date(`2027-06-${time}`).getTime();
const event = (title, from, to, fields) => ({
  title,
  notes: "",
  when: { from: instant(from), to: instant(to) },
  ...fields,
});
const dentist = event("Dentist", "12T09:00", "12T10:00");
const warnings = (fields, ...events) =>
  clashWarnings(studio, shoot(mara, fields), formats, busyTimesAmong(events));

test("free time, a copy of a shoot and a second copy of an event are not busy times", () => {
  const events = [
    dentist,
    { ...dentist },
    event("Lunch", "12T12:00", "12T13:00", { leavesFree: true }),
    event("Portrait", "12T10:00", "12T11:00", { notes: "shutterday://shoots/1" }),
    event("Bins", "12T08:00", "12T08:00"),
    event(" ", "12T07:00", "12T08:00"),
  ];
  assert.deepEqual(
    busyTimesAmong(events).map(({ title }) => title),
    ["Busy", "Dentist"],
  );
});

test("each day shows its own part of a long event", () => {
  const busyTimes = busyTimesAmong([
    event("Trip", "12T22:00", "14T09:00"),
    { title: "Fair", notes: "", when: { firstDay: "2027-06-15", lastDay: "2027-06-15" } },
  ]);
  const hoursOn = (day) =>
    busyOn(busyTimes, day)
      .map((busy) => hoursBusy(busy, day, formats))
      .join();
  assert.deepEqual(
    [11, 12, 13, 14, 15, 16].map((day) => hoursOn(`2027-06-${day}`)),
    ["", "from 22:00", "all day", "until 09:00", "all day", ""],
  );
});

test("a slot or its travel in a busy time is warned of, also past midnight", () => {
  assert.deepEqual(warnings({}, dentist), []);
  assert.deepEqual(warnings({ travelMinutes: 5 }, dentist), [
    "In your calendar: Dentist, 09:00–10:00.",
  ]);
  const late = [{ ...slots("22:00-02:00")[0], endsNextDay: true }];
  assert.deepEqual(warnings({ slots: late }, dentist, event("Ferry", "13T01:00", "13T05:00")), [
    "In your calendar: Ferry, 01:00–05:00, 13 Jun.",
  ]);
});

test("restoring a shoot warns as the editor does", () => {
  const deleted = shoot(mara, { travelMinutes: 5, deleted: true });
  assert.deepEqual(daysRestoredWith(studio, deleted), [TODAY]);
  assert.deepEqual(
    restoreWarnings(studio, deleted, formats, busyTimesAmong([dentist])),
    warnings(deleted, dentist),
  );
});

test("a day with a busy time is not free, and the next one is", () => {
  const on = (day) =>
    availabilityOn(day, mara.id, { studio, formats, today: TODAY }, busyTimesAmong([dentist]));
  assert.deepEqual(on(TODAY), { isClear: false, words: "In your calendar: Dentist, 09:00–10:00" });
  assert.deepEqual(on("2027-06-13"), { isClear: true, words: "You are free" });
});
