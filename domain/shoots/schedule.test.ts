import assert from "node:assert/strict";
import { test } from "node:test";

import { at, client, formats, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { clashWarnings } from "./clashes";
import { activeSlotsByDay, nextAppointment, planOf } from "./schedule";
import { findShoots, nextShoots } from "./shootList";

const mara = client("Mara Lind");
const group = shoot(mara, {
  slots: slots("10:00-11:00", "15:00-16:00"),
  price: 800,
  travelMinutes: 30,
});
const between = shoot(mara, { slots: slots("12:00-13:00"), price: 0.1, travelMinutes: 5 });
const cancelled = shoot(mara, {
  slots: slots("13:00-14:00"),
  price: 500,
  travelMinutes: 9,
  status: "cancelled",
});
const studio = studioOf(mara, group, between, cancelled);

test("a day counts each shoot once, and a cancelled one not at all", () => {
  const { appointments, ...figures } = planOf(studio, TODAY);
  assert.deepEqual(figures, { activeSlots: 3, earnings: 80010, travelMinutes: 35 });
  assert.deepEqual(
    appointments.map(({ slot }) => slot.start),
    ["10:00", "12:00", "13:00", "15:00"],
  );
  assert.deepEqual([...activeSlotsByDay(studio, "2027-06")], [[TODAY, 3]]);
});

test("the next slot is the one under way, or the next that takes place", () => {
  const nextAt = (time) =>
    nextAppointment(planOf(studio, TODAY).appointments, at(time))?.slot.start;
  assert.deepEqual(["07:00", "10:59", "13:00", "16:00"].map(nextAt), [
    "10:00",
    "10:00",
    "15:00",
    undefined,
  ]);
});

test("across a zone border, the next slot goes by real time", () => {
  process.env.TZ = "Europe/Helsinki";
  const lulea = { latitude: 65.58, longitude: 22.15 };
  const plan = planOf(
    studioOf(
      shoot(mara, { slots: slots("10:00-10:30"), coordinates: lulea }),
      shoot(mara, { slots: slots("10:15-10:30") }),
    ),
    TODAY,
  );
  assert.deepEqual(
    ["09:00", "10:45", "11:30"].map(
      (time) => nextAppointment(plan.appointments, at(time))?.slot.start,
    ),
    ["10:15", "10:00", undefined],
  );
});

test("a booking clashes with others, but not with itself or a cancelled one", () => {
  const moved = { ...between, travelMinutes: 0, slots: slots("12:00-15:30") };
  assert.deepEqual(clashWarnings(studio, moved, formats), [
    "Clashes with Mara Lind (Portrait), 15:00–16:00.",
  ]);
});

test("Today's upcoming shoots are the next five after today; the list's include today", () => {
  const week = [11, 12, 13, 14, 15, 16, 17, 18, 19].map((day) =>
    shoot(mara, { date: `2027-06-${day}`, status: day === 14 ? "cancelled" : "planned" }),
  );
  const days = (shoots) => shoots.map(({ date }) => date.slice(8)).join(" ");
  assert.equal(days(nextShoots(studioOf(...week), TODAY)), "13 15 16 17 18");
  assert.equal(
    days(findShoots(studioOf(...week), "upcoming", "", at("12:00"))),
    "12 13 14 15 16 17 18 19",
  );
  assert.equal(days(findShoots(studioOf(...week), "past", "deleted client", at("12:00"))), "11");
});
