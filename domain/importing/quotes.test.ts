import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import { unparse } from "papaparse";

import { importAnew } from "@/dev/testing/importing";
import { SEEDED } from "@/dev/testing/records";

import { withQuotesMended } from "./quotes";
import { readTable } from "./table";

const LATER_ROWS = [
  "Jon,plain,2\n",
  'Jon,"two\nlines, ""quoted""",2\n',
  '"Jon",plain,2',
  "Jon,plain,2",
];

for (const [typed, read = typed] of [
  ['"Golden hour" please'],
  ['"Golden hour" or "blue hour"'],
  ['"Soft, warm" light'],
  ['"Hello," she said'],
  ['Prints of 8" by 10"'],
  ['"Wants "golden hour" light, or dusk"', 'Wants "golden hour" light, or dusk'],
  ['"Wants "golden hour", or dusk"', 'Wants "golden hour", or dusk'],
  ['"Wants "golden hour""', 'Wants "golden hour"'],
]) {
  test(`the cell ${typed} is read, and so are the cells and rows after it`, () => {
    for (const later of LATER_ROWS) {
      for (const mark of [",", ";", "\t", "|"]) {
        const text = `"Best" clients\nName,Notes,Phone\nEva,${typed},1\n${later}`;
        const [eva, jon, surplus] = readTable(text.replaceAll(",", mark)).rows;
        assert.deepEqual(eva.cells, ["Eva", read.replaceAll(",", mark), "1"]);
        assert.deepEqual([jon.cells[0], jon.cells[2], surplus], ["Jon", "2", undefined]);
      }
    }
  });
}

test("a quotation mark that is never closed costs only its row", async () => {
  for (const later of LATER_ROWS) {
    const { clients, said } = await importAnew(`Name,Notes,Phone\nEva,"Golden hour,1\n${later}`);
    assert.match(clients.join(), /^Jon \| 2 \| /);
    assert.deepEqual(said, ["Row 2: A quotation mark in it is never closed."]);
  }
});

test("a line of countless stray marks costs only its row", () => {
  const { rows } = readTable(`Name,Phone\n${'"a "b,'.repeat(100_000)}\nJon,2\n`);
  assert.match(rows[0].damage, /never closed/);
  assert.deepEqual(rows[1].cells, ["Jon", "2"]);
});

test("a file that is cut off anywhere inside a quoted cell is refused", () => {
  const note = "Likes dusk, mostly\nand dogs, too\nand the sea";
  for (let length = 0; length <= note.length; length++) {
    const text = `Name,Phone,Notes\nEva,1,"Golden hour" please\nJon,2,"${note.slice(0, length)}`;
    assert.throws(() => readTable(text), /row 3 .* cut off/);
  }
});

test("a file that keeps the rules is left as it is", () => {
  const cell = fc.string({ unit: fc.constantFrom('"', ",", "\n", " ", "a") });
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell, cell)), (rows) => {
      const text = unparse(rows, { newline: "\n" });
      assert.equal(withQuotesMended(text, ",", 3), text);
    }),
    SEEDED,
  );
});
