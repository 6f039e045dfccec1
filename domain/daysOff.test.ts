import assert from "node:assert/strict";
import { test } from "node:test";

import { client, formats, record, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { dayOffFormSchema, dayOffToForm, dayOffWarnings, saveDayOff, whenOff } from "./daysOff";
import { clashWarnings } from "./shoots/clashes";
import { wholeCalendar } from "./transfer/calendarFile";

test("time off names what is booked in it, both ends included", () => {
  const mara = client("Mara Lind");
  const studio = studioOf(
    shoot(mara, { date: "2027-07-01" }),
    shoot(mara, { date: "2027-07-02", status: "cancelled" }),
    { ...shoot(mara, { date: "2027-07-03" }), kind: "miniDay", title: "Minis" },
  );
  const warnings = (from, to) => dayOffWarnings(studio, { from, to });
  assert.deepEqual(warnings("2027-07-01", "2027-07-03"), [
    "You have 1 shoot and 1 mini-session day in this time.",
  ]);
  assert.deepEqual(warnings("2027-07-02", "2027-07-02"), []);
  assert.deepEqual(warnings("2027-07-03", "2027-07-01"), []);
});

test("a shoot that runs past midnight into time off counts, and only once", () => {
  const slots = [{ id: "reception", start: "20:00", end: "02:00", endsNextDay: true, order: 0 }];
  const studio = studioOf(shoot(client("Mara Lind"), { date: "2027-07-03", slots }));
  const warnings = (from) => dayOffWarnings(studio, { from, to: "2027-07-10" });
  assert.deepEqual(warnings("2027-07-03"), ["You have 1 shoot in this time."]);
  assert.deepEqual(warnings("2027-07-04"), ["You have 1 shoot in this time."]);
  assert.deepEqual(warnings("2027-07-05"), []);
});

const hours = { start: "14:00", end: "15:00" };
const dentist = record("dayOff", { from: TODAY, to: TODAY, hours, reason: "Dentist" });

for (const [spans, travelMinutes, warns] of [
  [["13:00-14:00", "15:00-16:00"], 0, false],
  [["13:00-14:01"], 0, true],
  [["09:00-18:00"], 0, true],
  [["15:30-16:30"], 30, false],
  [["15:30-16:30"], 31, true],
]) {
  test(`${spans} after ${travelMinutes} min ${warns ? "meets" : "misses"} 14:00–15:00 off, whichever is entered first`, () => {
    const booked = shoot(client("Mara Lind"), { slots: slots(...spans), travelMinutes });
    assert.deepEqual(
      [
        ...clashWarnings(studioOf(dentist), booked, formats),
        ...dayOffWarnings(studioOf(booked), dentist),
      ],
      warns
        ? [
            "You have time off (Dentist), 12 Jun 2027, 14:00–15:00.",
            "You have 1 shoot in this time.",
          ]
        : [],
    );
  });
}

test("a journey that starts the evening before meets that evening's hours off", () => {
  const dawn = { date: "2027-06-13", slots: slots("03:00-04:00"), travelMinutes: 300 };
  const studio = studioOf(shoot(client("Mara Lind"), dawn));
  const until = (end) => dayOffWarnings(studio, { ...dentist, hours: { start: "19:00", end } });
  assert.deepEqual([until("22:00").length, until("22:30").length], [0, 1]);
});

test("hours become whole days and back, and only the fields on show are checked", () => {
  const save = (opened, typed) => {
    const form = dayOffFormSchema.validateSync({ ...dayOffToForm(opened), ...typed });
    return saveDayOff(opened, form)(studioOf(opened), {})[0].apply(opened);
  };
  const whole = save(dentist, { length: "days", end: "09:00" });
  assert.equal(whenOff(whole, formats), "12 Jun 2027");
  const moved = save(whole, { length: "hours", from: "2027-06-20", ...hours });
  assert.equal(whenOff(moved, formats), "20 Jun 2027, 14:00–15:00");
  assert.throws(() => save(dentist, { end: "14:00" }), /The end must be after the start/);

  const stretched = { ...dentist, to: "2027-06-13" };
  assert.equal(whenOff(stretched, formats), "12 Jun 2027 – 13 Jun 2027");
  assert.equal(whenOff(save(stretched, { to: TODAY }), formats), "12 Jun 2027");
});

test("hours off are exported with their times", async () => {
  process.env.TZ = "Europe/Stockholm";
  const file = (await wholeCalendar(studioOf(dentist))).join("");
  assert.match(file, /DTSTART:20270612T120000Z\r\nDTEND:20270612T130000Z\r\n/);
});
