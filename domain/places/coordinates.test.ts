import assert from "node:assert/strict";
import { test } from "node:test";

import { coordinatesInWords, coordinatesRule, readCoordinates } from "./coordinates";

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
  "Pier 3/12,45 Bay Road\nhttps://maps.example/@-33.85,151.2,17z",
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

test("a chosen zone is written after the degrees, and read back", () => {
  for (const zone of ["Europe/Helsinki", "America/Indiana/Tell_City", "America/Port-au-Prince"]) {
    const place = { latitude: 65.85, longitude: 24.15, zone };
    assert.equal(coordinatesInWords(place), `65.85, 24.15 (${zone})`);
    for (const typed of [
      coordinatesInWords(place),
      `65,85; 24,15; ${zone}`,
      `geo:65.85,24.15 ${zone}`,
    ])
      assert.deepEqual(readCoordinates(typed), place, typed);
  }
});

test("a misspelt zone and a short map link each get a sentence that names the cause", () => {
  assert.throws(
    () => coordinatesRule.validateSync("65.85, 24.15 (Europe/Helsinky)"),
    /no time zone called Europe\/Helsinky/,
  );
  assert.throws(
    () => coordinatesRule.validateSync("https://maps.example/Ab12"),
    /link holds no coordinates/,
  );
});
