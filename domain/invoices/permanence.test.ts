import assert from "node:assert/strict";
import { test } from "node:test";

import { anInvoice, NOW } from "@/dev/testing/records";

import { planRestore } from "../importing/restore";
import { merge } from "../sync/merge";
import { sameContent } from "../sync/versions";
import { asPermitted } from "./permanence";

const issued = anInvoice();
const newer = (fields) => ({ ...issued, updatedAt: NOW, ...fields });
const restored = async (version, held) =>
  (await planRestore([version], [held], Date.parse(NOW))).arriving;

for (const [story, version, expected = issued] of [
  ["deleted", newer({ deleted: true })],
  ["purged", { kind: "invoice", id: issued.id, updatedAt: NOW, deleted: true }],
  ["damaged", newer({ lines: "none" })],
  [
    "without its number",
    newer({ pending: true, mark: "K7QM", shootId: "heir" }),
    { ...issued, shootId: "heir" },
  ],
]) {
  test(`an issued invoice outlasts a newer version that is ${story}`, () => {
    const merged = merge(issued, version);
    assert.ok(sameContent(merged, expected) && merged.updatedAt > NOW);
    for (const again of [merge(version, issued), merge(version, merged), merge(issued, merged)])
      assert.deepEqual(again, merged);
  });
}

test("a backup can bring an invoice its number, and no other change", async () => {
  assert.deepEqual(await restored(newer({ total: 1 }), issued), []);
  assert.deepEqual(await restored(newer({ deleted: true }), issued), []);
  assert.deepEqual(await restored(newer(), { ...issued, pending: true, mark: "K7QM" }), [newer()]);
});

test("an edit can make a number final, and can't change it afterwards", () => {
  const final = { ...issued, mark: "K7QM" };
  assert.ok(sameContent(asPermitted(newer({ pending: true }), final), final));
  for (const change of [{ mark: "B2CD" }, { pending: true }, { number: "X-9" }, { total: 1 }])
    assert.deepEqual(asPermitted(final, { ...final, ...change }), final);
});
