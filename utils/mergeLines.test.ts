import assert from "node:assert/strict";
import { test } from "node:test";

import { mergeLines } from "./mergeLines";

for (const [rule, ...texts] of [
  ["lines added in different places are kept", "a b", "x a b", "a b y", "x a b y"],
  ["lines added in one place are all kept", "a", "a x z", "a y z", "a x z y z"],
  ["an addition that both begin with is there once", "a", "a x", "a x y", "a x y"],
  ["a line that one removed stays out", "a b c", "a c", "a b c d", "a c d"],
  ["a line that both rewrote is kept in both forms", "a b c", "a x c", "a y c", "a x y c"],
  ["two texts that start from nothing are joined", "", "x", "y", "x y"],
]) {
  const [original, first, second, merged] = texts.map((text) => text.replaceAll(" ", "\n"));
  test(rule, () => assert.equal(mergeLines(original, first, second), merged));
}
