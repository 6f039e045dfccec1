import assert from "node:assert/strict";
import { test } from "node:test";

import { client, formats, record, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { instantOf } from "../time";
import { dayForCopy, proposedBooking, startingTypeId } from "./proposals";

const [mara, ines] = [client("Mara"), client("Ines")];
const at = (time, records) => ({
  studio: studioOf(...records),
  formats,
  now: instantOf(TODAY, time),
});
const offered = (time, records = [], date = TODAY) =>
  formats.timeSpan(proposedBooking(at(time, records), { date, slotId: "slot" }).slots[0]);

test("a new shoot is offered the first free hour, with time for the next shoot's journey", () => {
  const group = shoot(mara, { slots: slots("10:00-11:00", "15:00-16:00") });
  assert.equal(offered("08:00", [group]), "11:00–12:00");
  assert.equal(offered("14:20", [group]), "16:00–17:00");
  const far = shoot(mara, { slots: slots("11:00-12:00"), travelMinutes: 45 });
  assert.equal(offered("08:00", [far]), "12:00–13:00");
});

test("the hour on offer has never passed, even when none is free", () => {
  assert.equal(offered("22:10"), "22:30–23:30");
  assert.equal(offered("23:50"), "23:50–00:50 next day");
  assert.equal(offered("22:10", [shoot(mara, { slots: slots("19:00-23:59") })]), "22:30–23:30");
  assert.equal(offered("22:10", [], "2027-06-13"), "10:00–11:00");
});

test("the type starts as the client's last, or else as the one used most", () => {
  const of = (owner, type, fields) => shoot(owner, { typeId: `type-${type}`, ...fields });
  const studio = studioOf(
    of(mara, "wedding", { date: "2026-01-01" }),
    of(mara, "corporate-event", { date: "2027-01-01" }),
    of(mara, "other", { status: "cancelled" }),
    of(ines, "wedding"),
    ...[1, 2, 3].map(() => of(ines, "portrait", { miniDayId: "minis" })),
  );
  assert.equal(startingTypeId(studio, mara.id), "type-corporate-event");
  assert.equal(startingTypeId(studio, "someone new"), "type-wedding");
  assert.equal(startingTypeId(studioOf()), "type-portrait");
});

test("a copy passes over its original, other shoots, time off and times gone by", () => {
  const original = shoot(mara);
  assert.equal(dayForCopy(at("08:00", [original]), original), "2027-06-13");
  const inTheWay = [
    shoot(ines, { date: "2027-06-13" }),
    record("dayOff", { from: "2027-06-14", to: "2027-06-15" }),
  ];
  assert.equal(dayForCopy(at("08:00", [original, ...inTheWay]), original), "2027-06-16");
  const old = shoot(mara, { date: "2026-01-01" });
  assert.equal(dayForCopy(at("08:00", [old]), old), TODAY);
  assert.equal(dayForCopy(at("22:10", [old]), old), "2027-06-13");
});
