import assert from "node:assert/strict";
import { test } from "node:test";

import { importAnew } from "@/dev/testing/importing";

import { clockAt, dayAt, daysAfter, HOUR_IN_MS, instantOf, isDay } from "../time";
import { nextWholeHour } from "../workspace/reminders";
import { setDeviceZone } from "./zones";

test("by its zone's name, the device's clock is what a sound `Date` shows, all year", () => {
  for (const zone of ["Europe/London", "America/Santiago", "Australia/Lord_Howe", "Asia/Almaty"]) {
    setDeviceZone((process.env.TZ = zone));
    for (let count = 0; count < 366; count++) {
      const day = daysAfter("2024-01-01", count);
      for (const time of ["00:00", "01:30", "02:15", "23:59"]) {
        const instant = new Date(`${day}T${time}`);
        assert.deepEqual(instantOf(day, time), instant);
        assert.deepEqual(
          [dayAt(instant), clockAt(instant)],
          [day, instant.toTimeString().slice(0, 5)],
        );
      }
    }
  }
});

test("times from before a zone changed its offset import right, whatever `Date` says", async () => {
  // Almaty was six hours ahead until March 2024. Hermes applies today's five to every year.
  process.env.TZ = "Etc/GMT-5";
  setDeviceZone("Asia/Almaty");
  const calendar = (start) =>
    `BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Aida\nDTSTART${start}\nEND:VEVENT\nEND:VCALENDAR`;
  for (const file of [
    calendar(":20230611T183000Z"),
    calendar(":20230612T003000"),
    calendar(";TZID=Asia/Almaty:20230612T003000"),
    "Client,Date\nAida,2023-06-11T18:30:00Z",
  ])
    assert.match((await importAnew(file)).shoots.join(), /^2023-06-12 00:30-01:30 Aida/);
});

test("after a flight, a new reminder is on the hour of the new zone", () => {
  process.env.TZ = "Europe/London";
  setDeviceZone("Asia/Kolkata");
  assert.equal(nextWholeHour(new Date("2027-06-12T08:10Z")), "2027-06-12T08:30:00.000Z");
});

test("a summer of stamps asks `Intl` about once a week, and a damaged one throws nothing", (context) => {
  setDeviceZone("Europe/Oslo");
  const format = context.mock.getter(Intl.DateTimeFormat.prototype, "format");
  for (let hour = 0; hour < 10 * 7 * 24; hour++)
    dayAt(new Date(Date.UTC(2027, 5) + hour * HOUR_IN_MS));
  assert.equal(format.mock.callCount(), 12);
  assert.equal(isDay(dayAt(new Date("soon"))), false);
});
