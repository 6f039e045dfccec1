import assert from "node:assert/strict";
import { test } from "node:test";

import { formats } from "@/dev/testing/records";

import { minuteOfDay } from "../time";
import { lightAt, stretchesOf } from "./light";
import { goldenHourInWords, sunInBrief, sunInWords } from "./lightInWords";

for (const [name, latitude, longitude, day, sunrise, sunset] of [
  ["London at midsummer", 51.5074, -0.1278, "2027-06-21", "04:43", "21:21"],
  ["London as the clocks go forward", 51.5074, -0.1278, "2024-03-31", "06:37", "19:33"],
  ["New York at midwinter", 40.7128, -74.006, "2027-12-21", "07:16", "16:32"],
  ["Sydney at midsummer", -33.8688, 151.2093, "2027-12-21", "05:41", "20:05"],
]) {
  test(`${name} has its own sunrise and sunset, wherever the device is`, () => {
    for (const zone of ["America/Los_Angeles", "Pacific/Auckland"]) {
      process.env.TZ = zone;
      const { from, to } = lightAt({ latitude, longitude }, day).sunUp;
      assert.ok(
        Math.abs(from - minuteOfDay(sunrise)) <= 2 && Math.abs(to - minuteOfDay(sunset)) <= 2,
        `${from}, ${to}`,
      );
    }
  });
}

const utqiagvik = { latitude: 71.29, longitude: -156.79 };
const reykjavik = { latitude: 64.15, longitude: -21.94 };
const longyearbyen = { latitude: 78.22, longitude: 15.65 };
const vorkuta = { latitude: 67.5, longitude: 64.05 };

// The times agree with astronomy-engine's to within two minutes.
for (const [name, place, day, ...words] of [
  [
    "the first day of midnight sun",
    utqiagvik,
    "2027-05-10",
    "Sunrise 03:02 · Midnight sun begins",
    "Midnight sun from 03:02",
    "Golden hour 03:02–05:57, 22:53–05:53 next day",
  ],
  [
    "a whole day of midnight sun",
    utqiagvik,
    "2027-05-11",
    "Midnight sun: the sun does not set",
    "Midnight sun",
    "Golden hour until 05:53, 22:57–05:48 next day",
  ],
  [
    "the last day of midnight sun",
    utqiagvik,
    "2027-08-01",
    "Midnight sun ends · Sunset 02:07 next day",
    "Midnight sun until 02:07 next day",
    "Golden hour until 06:02, 23:03–02:07 next day",
  ],
  [
    "the last day before the polar night",
    utqiagvik,
    "2027-11-18",
    "Sunrise 12:36 · Sunset 13:48",
    "Daylight 12:36–13:48",
    "Golden light while the sun is up",
  ],
  [
    "the first day of the polar night",
    utqiagvik,
    "2027-11-19",
    "Polar night: the sun does not rise",
    "Polar night",
    "",
  ],
  [
    "a sun that stops just short of six degrees",
    reykjavik,
    "2027-01-21",
    "Sunrise 10:40 · Sunset 16:38",
    "Daylight 10:40–16:38",
    "Golden light while the sun is up",
  ],
  [
    "a sunset after midnight",
    utqiagvik,
    "2027-05-09",
    "Sunrise 03:19 · Sunset 01:44 next day",
    "Daylight 03:19–01:44 next day",
    "Golden hour 03:19–06:01, 22:49–01:44 next day",
  ],
  [
    "a sunrise before midnight",
    vorkuta,
    "2027-05-23",
    "Sunrise 23:59 the night before · Sunset 21:28",
    "Daylight from 23:59 the night before until 21:28",
    "Golden hour until 02:10, 19:13–21:28",
  ],
  [
    "a golden hour that starts after midnight",
    longyearbyen,
    "2027-05-11",
    "Midnight sun: the sun does not set",
    "Midnight sun",
    "Golden hour 00:38–01:08",
  ],
  [
    "a sun that stays high",
    longyearbyen,
    "2027-05-12",
    "Midnight sun: the sun does not set",
    "Midnight sun",
    "No golden hour: the sun stays high",
  ],
]) {
  test(`${name} is put in words`, () =>
    assert.deepEqual(
      [sunInWords, sunInBrief, goldenHourInWords].map((say) => say(lightAt(place, day), formats)),
      words,
    ));
}

test("the band shows the last short night before the midnight sun, and none after it", () => {
  const sunUp = stretchesOf(lightAt(utqiagvik, "2027-05-10"), "sunUp", 1800);
  const dark = [...Array(1800).keys()].filter(
    (minute) => !sunUp.some(({ from, to }) => from <= minute && minute < to),
  );
  assert.deepEqual([dark[0], dark.at(-1) + 1], ["01:44", "03:02"].map(minuteOfDay));
});

test("the band follows a clock change in the night after the shoot's day", () => {
  const london = { latitude: 51.5074, longitude: -0.1278 };
  const [saturday, sunday] = stretchesOf(lightAt(london, "2024-03-30"), "sunUp", 1920);
  assert.ok(Math.abs(saturday.from - minuteOfDay("05:39")) <= 2);
  assert.ok(Math.abs(sunday.from - 1440 - minuteOfDay("06:37")) <= 2);
});
