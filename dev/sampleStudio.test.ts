import assert from "node:assert/strict";
import { test } from "node:test";

import { isInternal, KINDS } from "@/domain/kinds/kinds";
import { pointersFrom } from "@/domain/kinds/pointers";
import { clockOf } from "@/domain/places/clocks";
import { lightAt, placeOf } from "@/domain/places/light";
import { settingsOf } from "@/domain/settings";

import { POSTPONED_SHOOT } from "./sample/shoots";
import { sampleStudio } from "./sampleStudio";
import { studioOf, TODAY } from "./testing/records";

test("the sample has every kind that a photographer makes, and no loose end", () => {
  const studio = studioOf(...sampleStudio(TODAY));
  assert.deepEqual(studio.damaged.rows(), []);
  assert.equal(studio.shoot.get(POSTPONED_SHOOT).status, "cancelled");
  for (const kind of KINDS) {
    assert.ok(isInternal(kind) || studio[kind].rows().length > 0, kind);
    for (const record of studio[kind].rows())
      for (const { name, to } of pointersFrom(kind))
        assert.ok(!record[name] || studio[to].get(record[name]), `${record.id} ${name}`);
  }
});

for (const zone of [
  "Europe/Stockholm",
  "America/Los_Angeles",
  "Australia/Sydney",
  "America/Sao_Paulo",
  "Asia/Kolkata",
  "Asia/Singapore",
  "Pacific/Kiritimati",
  "UTC",
]) {
  test(`in ${zone} its shoots keep the device's clock, and the sun is highest near noon`, () => {
    process.env.TZ = zone;
    const studio = studioOf(...sampleStudio(TODAY, zone));
    for (const shoot of studio.shoot.rows()) {
      const { coordinates, date } = shoot;
      assert.equal(clockOf(coordinates, date).instantOf(12 * 60), Date.parse(`${date}T12:00`));
      const { noon, sunUp } = lightAt(placeOf([shoot], settingsOf(studio).home, date), date);
      assert.ok(noon > 11 * 60 && noon < 14 * 60, `noon at minute ${noon}`);
      assert.ok(sunUp.from > 3 * 60 && sunUp.to < 23 * 60);
    }
  });
}
