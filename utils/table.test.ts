import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { SEEDED } from "@/dev/testing/records";

import { grouping, ordering } from "./indexes";
import { Table } from "./table";

const inGroup = grouping((row) => row.key);
const inOrder = ordering((row) => row.key);
const sorted = (rows) =>
  [...rows].sort((a, b) => (`${a.key} ${a.id}` < `${b.key} ${b.id}` ? -1 : 1));

test("after any changes, every version of a table agrees with a plain map", () => {
  const change = fc.tuple(fc.nat(700).map(String), fc.constantFrom("a", "ab", "b", "c", undefined));
  const batches = fc.array(fc.array(change, { maxLength: 260, size: "max" }), { maxLength: 8 });
  fc.assert(
    fc.property(batches, (drawn) => {
      let table = new Table();
      const plain = new Map();
      const versions = drawn.map((batch) => {
        const changes = new Map(batch.map(([id, key]) => [id, key && { id, key }]));
        changes.forEach((row, id) => (row ? plain.set(id, row) : plain.delete(id)));
        // Asked for first, so that the next version inherits them.
        inOrder(table);
        inGroup(table, "a");
        table = table.with(changes);
        return [table, sorted(plain.values())];
      });
      for (const [version, rows] of versions) {
        assert.deepEqual(inOrder(version), rows);
        assert.deepEqual(
          inOrder(version, { from: "a", to: "a" }),
          rows.filter(({ key }) => key.startsWith("a")),
        );
        assert.deepEqual(
          sorted(inGroup(version, "b")),
          rows.filter(({ key }) => key === "b"),
        );
      }
    }),
    { ...SEEDED, numRuns: 30 },
  );
});
