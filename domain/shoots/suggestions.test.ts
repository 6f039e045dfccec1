import assert from "node:assert/strict";
import { test } from "node:test";

import { client, EARLIER, NOW, shoot, studioOf } from "@/dev/testing/records";

import { lastOfType, placesLike } from "./suggestions";

const mara = client("Mara");

test("a place is suggested once, with its latest travel and the coordinates that it has had", () => {
  const coordinates = { latitude: 1, longitude: 2 };
  const studio = studioOf(
    shoot(mara, { location: "Café Roof", date: "2026-01-01", travelMinutes: 10, coordinates }),
    shoot(mara, { location: "cafe roof", travelMinutes: 25 }),
    shoot(mara, { location: "Pier" }),
  );
  assert.deepEqual(
    placesLike(studio, "CAF").map((place) => [place.travelMinutes, place.coordinates]),
    [[25, coordinates]],
  );
});

test("the price last used is that of the last booking, not of a mini-session or a cancelled one", () => {
  const studio = studioOf(
    shoot(mara, { price: 1, createdAt: "2026-01-01", date: "2028-01-01" }),
    shoot(mara, { price: 2, createdAt: EARLIER }),
    shoot(mara, { price: 3, createdAt: NOW, miniDayId: "day" }),
    shoot(mara, { price: 4, createdAt: NOW, status: "cancelled" }),
  );
  assert.equal(lastOfType(studio, "type-portrait").price, 2);
});
