import assert from "node:assert/strict";
import { test } from "node:test";

import {
  coordinatesInWords,
  coordinatesRule,
  coordinatesUnder,
  readCoordinates,
} from "./coordinates";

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

test("a route's link gives its destination", () => {
  for (const route of [
    "dir/?api=1&origin=59.1,18.1&destination=-33.85%2C151.2&waypoints=1,2",
    "?saddr=59.1,18.1&daddr=-33.85,+151.2",
    "?saddr=59.1,18.1&daddr=1,2+to:-33.85,151.2",
    "directions?source=59.1,18.1&destination=-33.85,%20151.2",
    "directions?engine=car&route=59.1%2C18.1%3B-33.85%2C151.2#map=3/10.5/20.5",
    "directions?from=ll.59.1%2C18.1&to=ll.-33.85%2C151.2",
    "?rtp=pos.59.1_18.1_Home~pos.-33.85_151.2_Pier",
    "dir//-33.85,151.2/",
    "dir/59.1,18.1/Pier/@10.5,20.5,3z/data=!4m9!1m0!1m5!2m2!1d151.2!2d-33.85",
    "dir/Home/Pier/@10.5,20.5,3z/data=!2m2!1d18.1!2d59.1!1m5!2m2!1d151.2!2d-33.85!3e0",
  ])
    assert.equal(
      coordinatesInWords(readCoordinates(`https://maps.example/${route}`)),
      "-33.85, 151.2",
      route,
    );
});

test("a route that only names its destination gives neither its start nor its view", () => {
  for (const route of [
    "?saddr=59.1,18.1&daddr=Pier+4",
    "?saddr=59.1,18.1",
    "dir/59.1,18.1/Pier/@10.5,20.5,3z",
    "dir/59.1,18.1//@10.5,20.5,3z",
    "dir/Home/Pier/@10.5,20.5,3z/data=!2m2!1d18.1!2d59.1!1m0",
  ])
    assert.equal(readCoordinates(`https://maps.example/${route}`), undefined, route);
});

test("coordinates go with a new name, and stay for a first name or a tidier spelling", () => {
  const under = (name, location) => coordinatesUnder(name, { location, coordinates: "1, 2" });
  for (const name of ["Dance Studio, Brighton", "Studio 2", "Stud", ""])
    assert.equal(under(name, "Studio"), "");
  assert.equal(under("St. Mary’s Café", "st marys cafe"), "1, 2");
  assert.equal(under("Pier 4", ""), "1, 2");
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
