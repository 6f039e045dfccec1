import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importInto } from "@/dev/testing/importing";
import { client, shoot, slots, studioOf } from "@/dev/testing/records";

import { clientCalendar, wholeCalendar } from "./calendarFile";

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

test("where the zone is not known, none is guessed", () => {
  for (const place of [undefined, { ...coordinates, zone: "Europe/Atlantis" }])
    assert.deepEqual(timesIn(clientCalendar(studioOf(), { ...wedding, coordinates: place })), [
      "20270612T200000",
      "20270613T010000",
    ]);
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
