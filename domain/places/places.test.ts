import assert from "node:assert/strict";
import { test } from "node:test";

import { formats } from "@/dev/testing/records";

import { minuteOfDay } from "../time";
import { coordinatesInWords, readCoordinates } from "./coordinates";
import { goldenHourInWords, lightAt, sunInWords } from "./light";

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

test("a sunset just after midnight belongs to the day before it", () => {
  assert.match(
    sunInWords(lightAt({ latitude: 64.15, longitude: -21.94 }, "2027-06-16"), formats),
    /^Sunrise 02:5\d · Sunset 00:0\d$/,
  );
});

test("the far north has midnight sun, polar night, and days of nothing but golden light", () => {
  const inTromso = (day) => lightAt({ latitude: 69.65, longitude: 18.96 }, day);
  assert.equal(sunInWords(inTromso("2027-06-21"), formats), "Midnight sun: the sun does not set");
  assert.equal(sunInWords(inTromso("2027-12-21"), formats), "Polar night: the sun does not rise");
  assert.equal(goldenHourInWords(inTromso("2027-01-28"), formats), "Golden light all day");
});

for (const typed of [
  "-33.85, 151.2",
  "(−33.85 151.2)",
  "-33,85; 151,2",
  "-33,85, 151,2",
  "33.85° S, 151.2° E",
  `33°51'00.0"S 151°12'00.0"E`,
  "S 33° 51′ E 151° 12′",
  "https://maps.example/dir/59.1,18.1/-33.85,151.2/@10.5,20.5,3z",
  "geo:-33.85,151.2?z=9",
  "https://maps.example/place/Pier/@-30.1,150.9,17z/data=!3d-33.85!4d151.2",
  "https://maps.example/?ll=-33.85%2C151.2",
]) {
  test(`${typed} is read`, () =>
    assert.equal(coordinatesInWords(readCoordinates(typed)), "-33.85, 151.2"));
}

test("what is no place on earth is not read", () => {
  for (const typed of [
    "91, 0",
    "0, 181",
    "59.33",
    "59,33",
    "Stockholm",
    "10°70' N, 5° E",
    "1, 2, 3",
    "geo:0,0?q=Park",
    "https://maps.example/Ab12",
  ]) {
    assert.equal(readCoordinates(typed), undefined, typed);
  }
});
