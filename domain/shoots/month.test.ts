import assert from "node:assert/strict";
import { test } from "node:test";

import { at, client, record, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { agendaOfMonth, marksOfMonth } from "./month";

const [mara, zoe] = [client("Mara Lind"), client("Zoë Hart")];
const earlier = shoot(mara, { date: "2027-06-01" });
const [evening, morning] = [shoot(mara, { slots: slots("19:00-20:00") }), shoot(zoe)];
const cancelled = shoot(zoe, { slots: slots("21:00-22:00"), status: "cancelled" });
const minis = { ...shoot(mara, { date: "2027-06-30" }), kind: "miniDay", title: "Summer minis" };
const studio = studioOf(
  ...[mara, zoe, earlier, evening, morning, cancelled, minis],
  shoot(zoe, { date: minis.date, miniDayId: minis.id }),
  shoot(zoe, { date: "2027-07-01" }),
  record("dayOff", { from: TODAY, to: TODAY, hours: { start: "14:00", end: "15:00" } }),
  record("dayOff", { from: "2027-05-28", to: "2027-06-02", reason: "Holiday" }),
);

test("a month lists what is to come first, and a mini-session day once", () => {
  const rest = [morning, evening, cancelled, minis];
  assert.deepEqual(agendaOfMonth(studio, "2027-06", at("23:00")), [...rest, earlier]);
  assert.deepEqual(agendaOfMonth(studio, "2027-06", at("08:00", "2027-08-01")), [earlier, ...rest]);
});

test("a shoot that runs past midnight is still to come until it ends", () => {
  const party = shoot(mara, { slots: [{ ...slots("19:00-02:00")[0], endsNextDay: true }] });
  const firstAt = (time) =>
    agendaOfMonth(studioOf(earlier, party), "2027-06", at(time, "2027-06-13"))[0];
  assert.deepEqual([firstAt("00:05"), firstAt("02:00")], [party, earlier]);
});

test("a day's cell names what takes place, and tells hours off from a day off", () => {
  const cell = (day) => {
    const { slots, off, names } = marksOfMonth(studio, "2027-06")(day);
    return [slots, off, ...names.map(({ text }) => text)];
  };
  assert.deepEqual(cell(TODAY), [2, "some hours", "Zoë Hart", "Mara Lind", "Time off"]);
  assert.deepEqual(cell("2027-06-02"), [0, "all day", "Holiday"]);
  assert.deepEqual(cell("2027-06-30"), [1, undefined, "Summer minis"]);
});
