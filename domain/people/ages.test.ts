import assert from "node:assert/strict";
import { test } from "node:test";

import { ageInWords } from "./ages";

for (const [birthday, day, words] of [
  ["2027-06-12", "2026-06-12", "not yet born"],
  ["2027-06-12", "2027-05-06", "due in 5 weeks"],
  ["2027-06-12", "2027-06-11", "due in 1 day"],
  ["2027-06-12", "2027-06-12", "newborn"],
  ["2027-06-12", "2027-06-25", "13 days old"],
  ["2027-06-12", "2027-06-26", "2 weeks old"],
  ["2027-06-12", "2027-09-11", "13 weeks old"],
  ["2027-06-12", "2027-09-12", "3 months old"],
  ["2027-01-31", "2027-04-30", "3 months old"],
  ["2027-06-12", "2028-06-11", "11 months old"],
  ["2027-06-12", "2028-06-12", "turns 1"],
  ["2027-06-12", "2029-06-11", "23 months old"],
  ["2027-06-12", "2029-06-13", "2 years old"],
  ["2024-02-29", "2027-02-27", "2 years old"],
  ["2024-02-29", "2027-02-28", "turns 3"],
  ["2009-06-13", "2027-06-12", "17 years old"],
  ["2009-06-11", "2027-06-12", undefined],
  ["--06-01", "2027-06-12", undefined],
]) {
  test(`born ${birthday}, on ${day}: ${words ?? "no age"}`, () => {
    assert.equal(ageInWords(birthday, day), words);
  });
}
