import assert from "node:assert/strict";
import { test } from "node:test";

import { record, studioOf } from "@/dev/testing/records";

import { shootTitle } from "./shootTypes";

for (const [name, expected = name] of [
  ["Newborn", "Newborn photography"],
  ["Ministry", "Ministry photography"],
  ["Other", "Photography"],
  ["Product photography"],
  ["Family photos"],
  ["Bröllopsfoto"],
  ["Engagement shoot"],
  ["Mini-session"],
  ["Headshots"],
  ["Wedding video"],
]) {
  test(`a client reads the type "${name}" as "${expected}"`, () => {
    const type = record("shootType", { name });
    assert.equal(shootTitle(studioOf(type), { typeId: type.id }), expected);
  });
}
