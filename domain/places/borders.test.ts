import assert from "node:assert/strict";
import { test } from "node:test";

import { withDeviceZone, zoneChoices, zoneOf } from "./borders";
import { lightAt } from "./light";
import { offsetAt, zoneInWords } from "./zones";

const DAY = "2027-07-10";
const tornio = { latitude: 65.85, longitude: 24.15 };
const oulu = { latitude: 65.01, longitude: 25.47 };
const yuma = { latitude: 32.725, longitude: -114.624 };

test("a border town takes the device's zone, and says so", () => {
  process.env.TZ = "Europe/Helsinki";
  assert.equal(lightAt(tornio, DAY).zoneToName, "Europe/Helsinki");
  assert.deepEqual(zoneChoices(tornio, DAY), ["Europe/Stockholm", "Europe/Helsinki"]);
});

test("a chosen zone holds on any device", () => {
  process.env.TZ = "Europe/Stockholm";
  const chosen = lightAt({ ...tornio, zone: "Europe/Helsinki" }, DAY);
  assert.equal(chosen.noon - lightAt(tornio, DAY).noon, 60);
  assert.equal(chosen.zoneToName, "Europe/Helsinki");
});

test("away from a border nothing is asked or named, and the device has no say", () => {
  process.env.TZ = "Europe/Helsinki";
  assert.deepEqual(zoneChoices(oulu, DAY), []);
  assert.deepEqual(
    zoneChoices({ latitude: 47.56, longitude: 7.59 }, DAY),
    [],
    "Basel's three countries keep one clock",
  );
  assert.equal(lightAt(oulu, DAY).zoneToName, undefined);
  process.env.TZ = "Europe/Stockholm";
  assert.equal(zoneOf(oulu, DAY), "Europe/Helsinki");
});

test("a zone is named only in the season when its neighbour differs", () => {
  process.env.TZ = "America/Phoenix";
  assert.deepEqual(
    ["2027-01-10", DAY].map((day) => lightAt(yuma, day).zoneToName),
    ["America/Phoenix", undefined],
  );
});

test("a zone left over from another place is named, and the right one offered", () => {
  process.env.TZ = "Europe/Stockholm";
  const moved = { ...oulu, zone: "Europe/Stockholm" };
  assert.equal(lightAt(moved, DAY).zoneToName, "Europe/Stockholm");
  assert.deepEqual(zoneChoices(moved, DAY), ["Europe/Helsinki", "Europe/Stockholm"]);
});

test("one's own position keeps the device's zone, but only near a border", () => {
  process.env.TZ = "Europe/Helsinki";
  const ylitornio = { latitude: 66.309, longitude: 23.677 };
  assert.deepEqual(
    [ylitornio, oulu].map((place) => withDeviceZone(place, DAY).zone),
    ["Europe/Helsinki", undefined],
  );
});

test("the poles and the date line have light, and an unknown zone has none", () => {
  for (const [latitude, longitude] of [
    [90, 180],
    [-90, -180],
    [-16.8, 180],
  ])
    assert.ok(Number.isInteger(lightAt({ latitude, longitude }, DAY).noon));
  assert.equal(lightAt({ ...tornio, zone: "Europe/Atlantis" }, DAY), undefined);
});

test("an offset changes at the very minute, wherever the device is", () => {
  for (const device of ["America/Los_Angeles", "Europe/Stockholm", "Pacific/Auckland"]) {
    process.env.TZ = device;
    assert.deepEqual(
      ["27T22:00", "28T00:59", "28T01:00"].map((time) =>
        offsetAt("Europe/Helsinki", Date.parse(`2027-03-${time}Z`)),
      ),
      [120, 120, 180],
    );
  }
});

test("a zone is called by its city, or at sea by its offset", () => {
  assert.deepEqual(["America/New_York", "Etc/GMT+3"].map(zoneInWords), ["New York time", "GMT−3"]);
});
