import assert from "node:assert/strict";
import { test } from "node:test";

import { anInvoice } from "@/dev/testing/records";

import { studioOfOnly } from "../studio";
import { firstNumberProblem, markFrom, nextNumbering, numberAfter } from "./numbers";

const holding = (...invoices) =>
  studioOfOnly(invoices.map((fields, id) => anInvoice({ id: `invoice-${id}`, ...fields })));

test("the last digits count up, and keep their width", () => {
  assert.deepEqual(["INV-0042", "2027-099", "9", "A-9999", "F27/7 B"].map(numberAfter), [
    "INV-0043",
    "2027-100",
    "10",
    "A-10000",
    "F27/8 B",
  ]);
});

test("the newest series runs on from its highest number, whatever an old one does meanwhile", () => {
  const old = [{ number: "INV-9999" }, { number: "INV-10000", mark: "K7QM" }];
  assert.deepEqual(nextNumbering(holding()), { number: "INV-0001" });
  assert.deepEqual(nextNumbering(holding(...old)), { number: "INV-10001" });
  const first = nextNumbering(holding(...old), " \u202d2027-００１\u202c");
  assert.deepEqual(first, { number: "2027-001", series: 1 });
  assert.equal(nextNumbering(holding(...old, first, { number: "INV-10001" })).number, "2027-002");
});

test("a number that was used is stepped over, also if its invoice is damaged", () => {
  const studio = holding(
    { number: "inv-43" },
    { number: "INV-44", shootId: 0 },
    { number: "INV-42", series: 1 },
  );
  assert.equal(studio.damaged.rows().length, 1);
  assert.equal(nextNumbering(studio).number, "INV-45");
});

test("a first number needs digits, and must be new and short", () => {
  const problem = (text) => firstNumberProblem(holding({ number: "INV-0042" }), text);
  assert.deepEqual(["", "INV-0043", "7"].map(problem), [undefined, undefined, undefined]);
  assert.match(problem("INV"), /Include digits/);
  assert.match(problem("inv-0042"), /has been used/);
  assert.match(problem("1".repeat(12)), /fewer than 12 digits/);
  assert.match(problem(`${"A".repeat(24)}1`), /at most 24/);
});

test("marks are four signs that can't be misread, and are spread evenly", () => {
  const marks = Array.from({ length: 1000 }, (_, id) => markFrom(String(id)));
  assert.ok(marks.every((mark) => /^[^01AEILOUY]{4}$/.test(mark)));
  assert.ok(new Set(marks).size > 995);
});
