import assert from "node:assert/strict";
import { test } from "node:test";

import ICAL from "ical.js";

import { deviceWith } from "@/dev/testing/device";
import { importAnew, importInto } from "@/dev/testing/importing";
import { client, formats, record, shoot, slots, studioOf } from "@/dev/testing/records";

import { setDeviceZone } from "../places/zones";
import { changeShoot, openShoot } from "../shoots/shootEdits";
import { clockAtMinute, daysAfter } from "../time";
import { clientCalendar, ownCalendar, wholeCalendar } from "./calendarFile";

const amara = client("Amara Okafor");
const coordinates = { latitude: 40.78, longitude: -73.97 };
const wedding = shoot(amara, {
  coordinates,
  slots: [{ ...slots("20:00-01:00")[0], endsNextDay: true }],
});
const timesIn = (file) => file.match(/(?<=^DT(START|END):)\w+/gm);

test("a booking with coordinates is written as the moment it takes place, on any device", async () => {
  const minis = {
    ...wedding,
    kind: "miniDay",
    title: "Minis",
    slots: slots("09:00-09:20", "09:30-09:50"),
  };
  for (const device of ["Europe/Stockholm", "America/New_York", "Pacific/Auckland"]) {
    process.env.TZ = device;
    assert.deepEqual(timesIn(clientCalendar(studioOf(), wedding)), [
      "20270613T000000Z",
      "20270613T050000Z",
    ]);
    assert.deepEqual(timesIn((await wholeCalendar(studioOf(minis))).join("")), [
      "20270612T130000Z",
      "20270612T135000Z",
    ]);
  }
});

test("a booking with no known zone of its own is written by the device's clock", () => {
  process.env.TZ = "Europe/Stockholm";
  for (const place of [undefined, { ...coordinates, zone: "Europe/Atlantis" }])
    assert.deepEqual(timesIn(clientCalendar(studioOf(), { ...wedding, coordinates: place })), [
      "20270612T180000Z",
      "20270612T230000Z",
    ]);
});

test("a booking without a place keeps the hour at home in a file sent from a trip", () => {
  const home = { name: "Stockholm", latitude: 59.33, longitude: 18.07 };
  const studio = studioOf(record("settings", { id: "settings-home", home }));
  process.env.TZ = "Pacific/Auckland";
  const starts = [undefined, coordinates].map(
    (place) => timesIn(clientCalendar(studio, { ...wedding, coordinates: place }))[0],
  );
  assert.deepEqual(starts, ["20270612T180000Z", "20270613T000000Z"]);
});

test("a year of shoots abroad asks for the zone's offset about once a week", async (context) => {
  const format = context.mock.getter(Intl.DateTimeFormat.prototype, "format");
  const shoots = Array.from({ length: 1000 }, (_, n) =>
    shoot(amara, { coordinates, date: daysAfter("2030-01-01", n % 365) }),
  );
  await wholeCalendar(studioOf(amara, ...shoots));
  const asked = format.mock.callCount();
  assert.ok(asked > 50 && asked < 120, `${asked} times`);
});

test("the app's own event keeps its booked times on a device in another zone", async (context) => {
  context.after(() => setDeviceZone(undefined));
  for (const place of [undefined, coordinates]) {
    const booked = { ...wedding, coordinates: place };
    setDeviceZone("Europe/Stockholm");
    const file = ownCalendar(studioOf(amara), booked);
    setDeviceZone("Pacific/Auckland");
    assert.match((await importAnew(file)).shoots.join(), /^2027-06-12 20:00-01:00\+1 Amara/);
    assert.deepEqual((await importInto(await deviceWith([amara, booked]), file)).offered, []);
  }
});

const headshots = shoot(amara, {
  slots: Array.from({ length: 20 }, (_, order) => ({
    id: `slot-${order}`,
    start: clockAtMinute(540 + order * 15),
    end: clockAtMinute(550 + order * 15),
    label: `Sitter ${order + 1}`,
    order,
  })),
});
const valuesIn = (file, name) =>
  new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents("vevent")
    .map((event) => event.getFirstPropertyValue(name));

test("twenty slots are one event that lists them, with no names in the client's", async () => {
  process.env.TZ = "Europe/Stockholm";
  const [own, theirs] = [ownCalendar, clientCalendar].map((write) =>
    write(studioOf(amara), headshots),
  );
  for (const file of [own, theirs]) {
    assert.deepEqual(valuesIn(file, "uid"), [`${headshots.id}/slot-0@shutterday`]);
    assert.deepEqual(timesIn(file), ["20270612T070000Z", "20270612T115500Z"]);
  }
  assert.match(valuesIn(own, "description")[0], /^09:00–09:10 Sitter 1\n.*13:55 Sitter 20$/s);
  assert.match(valuesIn(theirs, "description")[0], /^([\d:–]+\n){19}13:45–13:55$/);
  assert.equal((await importAnew(own)).shoots.length, 1);
});

test("an event keeps its id when the first slot is removed, or an earlier one is added", async () => {
  const device = await deviceWith([amara, headshots]);
  const early = { id: "early", start: "08:00", end: "08:10", label: "" };
  for (const edit of [(typed) => typed.slice(1), (typed) => [...typed, early]]) {
    const opened = openShoot(device.studio(), headshots.id, formats);
    await device.apply(
      changeShoot(opened, { ...opened.form, slots: edit(opened.form.slots) }, "£"),
    );
    const saved = device.studio().shoot.get(headshots.id);
    assert.deepEqual(valuesIn(ownCalendar(device.studio(), saved), "uid"), [
      `${headshots.id}/slot-0@shutterday`,
    ]);
    assert.equal(new Set(saved.slots.map(({ id }) => id)).size, saved.slots.length);
  }
});

test("a file from 1.0, with an event a slot, is still known as its shoot", async () => {
  const events = headshots.slots.map(
    ({ id, start }) =>
      `BEGIN:VEVENT\nUID:${headshots.id}/${id}@shutterday\nSUMMARY:Portrait: Amara Okafor\nDTSTART:20270612T${start.replace(":", "")}00\nEND:VEVENT\n`,
  );
  const device = await deviceWith([amara, headshots]);
  const before = device.studio().shoot.rows();
  const { studio, offered } = await importInto(device, [
    "BEGIN:VCALENDAR\n",
    ...events,
    "END:VCALENDAR",
  ]);
  assert.deepEqual([studio.shoot.rows(), offered], [before, []]);
});

test("an event's sequence passes 1.0's, and grows when its client or type is renamed or deleted", () => {
  const on = (day) => ({ updatedAt: `2028-01-0${day}T00:00:00.000Z` });
  const type = record("shootType", { name: "Newborn" });
  const booked = { ...shoot(amara, { typeId: type.id }), ...on(1) };
  const [married, baby] = [
    { ...amara, name: "Amara Lind", ...on(2) },
    { ...type, name: "Baby", ...on(3) },
  ];
  let last = (Date.parse(booked.updatedAt) - Date.UTC(2020, 0)) / 1000;
  for (const records of [
    [amara, type],
    [married, type],
    [married, baby],
    [{ ...married, deleted: true, ...on(4) }, baby],
  ]) {
    const [sequence] = valuesIn(ownCalendar(studioOf(...records), booked), "sequence");
    assert.ok(sequence > last);
    last = sequence;
  }
});

test("a shoot abroad is known again in its own file, though it falls on another day here", async () => {
  process.env.TZ = "Europe/Stockholm";
  const device = await deviceWith([amara, wedding]);
  const studio = device.studio();
  for (const file of [await wholeCalendar(studio), clientCalendar(studio, wedding)])
    await importInto(device, file);
  for (const kind of ["shoot", "client"])
    assert.deepEqual(device.studio()[kind].rows(), studio[kind].rows());
});
