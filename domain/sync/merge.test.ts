import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { EARLIER, items, NOW, record, SEEDED, template } from "@/dev/testing/records";

import { liveItems } from "../checklists/items";
import { tombstoneOf } from "./deletes";
import { merge } from "./merge";

const note = record("note", { title: "A", body: "" });
const deleted = { ...note, deleted: true };

for (const [rule, winner, loser] of [
  ["the newer version wins, even over a purge", { ...note, updatedAt: NOW }, tombstoneOf(note)],
  ["time counts, not how it is written", note, { ...note, updatedAt: "2027-01-07T11:00:00+02:00" }],
  ["on a tie a delete wins", deleted, { ...note, body: "Z" }],
  ["a tombstone wins a tie", tombstoneOf(note), deleted],
  ["last, the greater content wins", { ...note, title: "B" }, note],
]) {
  test(rule, () =>
    assert.deepEqual([merge(winner, loser), merge(loser, winner)], [winner, winner]),
  );
}

test("items merge even when their list loses, in the winner's order", () => {
  const [body, lens, flash, cards] = items("Body", "Lens", "Flash", "Cards").map((item) => ({
    ...item,
    updatedAt: EARLIER,
  }));
  const later = "2027-03-01T00:00:00.000Z";
  const kit = template("Kit");
  const ticked = {
    ...kit,
    items: [
      { ...body, done: true, updatedAt: later },
      lens,
      { ...flash, deleted: true, updatedAt: later },
      cards,
    ],
  };
  const reordered = {
    ...kit,
    updatedAt: NOW,
    items: [flash, lens, body].map((item, order) => ({ ...item, order })),
  };
  assert.deepEqual(
    liveItems(merge(ticked, reordered)).map(({ text, done }) => text + (done ? " ✓" : "")),
    ["Lens", "Body ✓", "Cards"],
  );
});

test("it makes no difference which side merges", () => {
  const version = { updatedAt: fc.constantFrom(EARLIER, NOW), deleted: fc.boolean() };
  const item = fc.record(
    {
      ...version,
      id: fc.constantFrom("a", "b", "c"),
      text: fc.constantFrom("x", "y"),
      order: fc.nat(3),
    },
    { requiredKeys: ["id", "text", "order"], noNullPrototype: true },
  );
  const kit = template("Kit");
  const list = fc
    .record({ ...version, items: fc.uniqueArray(item, { selector: ({ id }) => id }) })
    .map((fields) => ({ ...kit, ...fields }));
  fc.assert(
    fc.property(list, list, (a, b) => assert.deepEqual(merge(a, b), merge(b, a))),
    SEEDED,
  );
});
