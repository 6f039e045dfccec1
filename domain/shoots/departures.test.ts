import assert from "node:assert/strict";
import { test } from "node:test";

import { client, formats, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { departureInWords, leaveBy, leavingTonight } from "./departures";
import { planOf } from "./schedule";

process.env.TZ = "Europe/Stockholm";

const mara = client("Mara");
const inWords = (leave, booked, today) =>
  Object.values(departureInWords(leave, booked, today, formats))
    .filter(Boolean)
    .join(". ");

function departures(...bookings) {
  const studio = studioOf(...bookings.map((fields) => shoot(mara, fields)));
  const { date = TODAY } = bookings[0];
  return planOf(studio, date).appointments.map((appointment) => {
    const leave = leaveBy(studio, appointment);
    return leave && inWords(leave, appointment.shoot, date);
  });
}

test("one leaves for a shoot's first slot, and again after being somewhere else", () => {
  const twice = { travelMinutes: 45, slots: slots("09:30-10:00", "14:00-15:00") };
  assert.deepEqual(departures(twice), ["Leave by 08:45", undefined]);
  assert.deepEqual(departures(twice, { slots: slots("11:00-12:00") }), [
    "Leave by 08:45",
    undefined,
    "Leave by 13:15",
  ]);
});

test("the time to leave allows for a clock change on the way", () => {
  assert.deepEqual(
    departures({ date: "2027-03-28", travelMinutes: 180, slots: slots("05:30-07:00") }),
    ["Leave by 01:30"],
  );
});

test("for a shoot in another zone, the time to leave is given on both clocks", () => {
  const at = (latitude, longitude) => ({
    travelMinutes: 120,
    coordinates: { latitude, longitude },
  });
  assert.deepEqual(departures(at(65.01, 25.47)), [
    "Leave by 08:00. Helsinki time, 07:00 on your clock",
  ]);
  assert.deepEqual(departures(at(59.91, 10.75)), ["Leave by 08:00"]);
});

test("a journey that starts the evening before shows on that evening, and is marked afterwards", () => {
  const dawn = { travelMinutes: 240, slots: slots("03:30-05:00") };
  assert.deepEqual(departures(dawn), ["Leave by 23:30 yesterday"]);
  const eve = "2027-06-11";
  const tonight = (fields) =>
    leavingTonight(studioOf(shoot(mara, { ...dawn, ...fields })), eve).map((each) =>
      inWords(each.leave, each.shoot, eve),
    );
  assert.deepEqual([{}, { travelMinutes: 210 }, { status: "cancelled" }].map(tonight), [
    ["Leave by 23:30"],
    [],
    [],
  ]);
});
