import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { formats, SEEDED } from "@/dev/testing/records";

import { itemInWords } from "../checklists/items";
import { readTimeline } from "./timeline";

const WEDDING = { start: "12:00", end: "01:00", endsNextDay: true };

const read = (pasted, hours = WEDDING, isWhole = true) =>
  readTimeline(pasted, { hours, isWhole }).map((row) => itemInWords(row, formats));

for (const [expected, ...ways] of [
  [
    "14:30 Vows",
    "2.30pm Vows",
    "2:30 P.M. — Vows",
    "14h30 : Vows",
    "1430 Vows",
    "14:30 Uhr Vows",
    "Vows at 2:30",
    "Vows (2:30p)",
    "Vows 14:30",
    "Vows @ 2:30pm",
    "3. 2:30 Vows",
    "• **2:30** Vows",
    "~2:30\u202FPM: Vows",
    "14:30:00\tVows",
    "| 2:30 | Vows |",
    "2:30 PM\nVows",
    "2:30ish Vows",
    "2:30pm-ish Vows",
    "Vows from 2:30 onwards",
    "2:30PMVows",
    "2:30 → Vows",
  ],
  ["14:00 Vows", "Vows at 2", "2ish Vows"],
  ["14:30 💍 Vows @ Chapel", "💍2:30 Vows 📍Chapel", "💍 2:30 Vows\n📍 Chapel"],
  ["17:00 Dinner · TBC", "5pm\tDinner\tTBC"],
  [
    "12:00 Lunch",
    "Noon – Lunch",
    "12 noon Lunch",
    "Lunch at midday",
    "12h Lunch",
    "12 o’clock Lunch",
  ],
  ["00:00 Carriages", "Midnight: Carriages", "24:00 Carriages", "12am Carriages"],
  [
    "16:00 Drinks (1 h 30 min)",
    "4-5:30pm Drinks",
    "4:00 PM to 5:30 PM Drinks",
    "Drinks: 16h–17h30",
    "16:00\t17:30\tDrinks",
  ],
  ["11:30 Details (1 h 30 min)", "11:30–1 pm Details", "11:30-1 Details"],
  ["14:30 4 bridesmaids", "2:30 - 4 bridesmaids"],
  [
    "15:00 Vows @ 9 Mill Lane",
    "3pm Vows @ 9 Mill Lane",
    "3pm\tVows\t9 Mill Lane",
    "Vows @ 9 Mill Lane, 3pm",
    "3pm Vows\nVenue: 9 Mill Lane",
    "3pm Vows - Location: 9 Mill Lane",
  ],
  ["15:00 Tag @bloom, ask jo@example.com", "3pm Tag @bloom, ask jo@example.com"],
]) {
  test(`ways to write ${expected}`, () => {
    for (const way of ways) assert.deepEqual(read(way), [expected], way);
  });
}

test("numbers that are no times stay as they are", () => {
  const lines = [
    "EVENING:",
    "19.06.2027",
    "2027 timeline",
    "120 guests",
    "Allow 10–15 minutes",
    "2-3 with the dog",
    "Reading from John 3:16",
    "Portraits (1h30)",
    "Parking £4.50",
    "2 amazing aunts",
    "Call 07700 900123",
    "1200 Main Street, Austin",
    "Meet at 8 Mill Lane",
    "The vows are at 2pm and dinner at 6.",
  ];
  assert.deepEqual(read(lines.join("\n")), lines);
});

test("a note under a row may mention a time", () => {
  assert.deepEqual(read("2:30 Groups\n  - Gran leaves at 4pm\n  - 2:50 Cousins"), [
    "14:30 Groups",
    "Gran leaves at 4pm",
    "14:50 Cousins",
  ]);
});

test("a spreadsheet's headings say which column is the place", () => {
  const sheet =
    "From\tTo\tEvent\tWho\tLocation\n2:00\t2:30\tVows\tAll\tChapel\n3:00\t\tCake\tCouple\t";
  assert.deepEqual(read(sheet), [
    "From · To · Event · Who · Location",
    "14:00 Vows · All (30 min) @ Chapel",
    "15:00 Cake · Couple",
  ]);
});

test("neither a rule under the headings nor a title above the rows hides the places", () => {
  for (const top of ["Time | Event | Location\n--- | --- | ---", "Our wedding | 12 June"])
    assert.equal(read(`${top}\n2:00 | Vows | Chapel`).at(-1), "14:00 Vows @ Chapel");
});

test("a time on a line of its own goes with the title of its paragraph", () => {
  assert.deepEqual(read("Dress\n12:00\nRoom 4\n\nVows\n2:00\n@ Chapel"), [
    "12:00 Dress",
    "Room 4",
    "14:00 Vows @ Chapel",
  ]);
  for (const gap of ["\n", "\n\n"]) {
    const pasted = ["Saturday", "12:00", "Dress", "2:00", "Vows"].join(gap);
    assert.deepEqual(read(pasted), ["Saturday", "12:00 Dress", "14:00 Vows"]);
  }
});

for (const [story, hours, isWhole, written, expected] of [
  [
    "a day that ends after midnight",
    WEDDING,
    true,
    "12:30 3:00 9:00 12:30",
    "12:30 15:00 21:00 00:30",
  ],
  [
    "a morning before the photographer comes",
    WEDDING,
    true,
    "8:00 10:30 12:00 1:30",
    "08:00 10:30 12:00 13:30",
  ],
  [
    "hours that were never entered",
    { start: "10:00", end: "11:00" },
    true,
    "11:00 2:00 8:45 12:15",
    "11:00 14:00 20:45 00:15",
  ],
  ["12 hours with zeros", WEDDING, true, "12:00 01:30 08:00 00:15", "12:00 13:30 20:00 00:15"],
  ["24 hours with zeros", WEDDING, true, "08:00 14:00 09:00 01:00", "08:00 14:00 09:00 01:00"],
  ["a row out of order", WEDDING, true, "2:30 1:00 4:00", "14:30 13:00 16:00"],
  ["a sunrise", { start: "05:00", end: "08:00" }, true, "4:30 5:15 7:00", "04:30 05:15 07:00"],
  ["an evening", { start: "17:00", end: "22:00" }, true, "4:30 5:15 7:00", "16:30 17:15 19:00"],
  ["rows added later", WEDDING, false, "9:30 10:00", "21:30 22:00"],
]) {
  test(`am or pm: ${story}`, () => {
    const pasted = written
      .split(" ")
      .map((time) => `${time} x`)
      .join("\n");
    assert.equal(
      readTimeline(pasted, { hours, isWhole })
        .map(({ time }) => time)
        .join(" "),
      expected,
    );
  });
}

test("whatever is pasted, no word of it is lost and no row is blank", () => {
  const piece = fc.constantFrom(
    "Vows",
    "Barn",
    "Cake",
    "2:30",
    "5pm",
    "12",
    "@",
    "-",
    "|",
    "\t",
    "\n",
    "•",
    "(",
    "Venue:",
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), (pieces) => {
      const rows = readTimeline(pieces.join(" "), { hours: WEDDING, isWhole: true });
      const kept = JSON.stringify(rows);
      assert.ok(rows.every(({ text }) => text.trim()));
      for (const word of ["Vows", "Barn", "Cake"])
        assert.equal(kept.includes(word), pieces.includes(word));
    }),
    SEEDED,
  );
});
