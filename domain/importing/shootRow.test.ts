import assert from "node:assert/strict";
import { test } from "node:test";

import { formats, TODAY } from "@/dev/testing/records";

import { guessLayout } from "./layout";
import { readSpreadsheet } from "./spreadsheet";
import { readTable } from "./table";

async function shootWith(headings, cells) {
  const table = readTable(`Client,Date,${headings}\nEva,2027-08-01,${cells}\n`);
  return (await readSpreadsheet(table, guessLayout(table), {}, formats, TODAY)).entries[0];
}

for (const [headings, cells, unread, notes, start = "10:00"] of [
  ["Price", "2k", ["price"], "Price: 2k"],
  ["Price,Paid", "TBC,Yes", ["price", "paid"], "Price: TBC\nAmount paid: Yes"],
  ["Price,Paid", "500,Partial", ["paid"], "Amount paid: Partial"],
  ["Price,Paid", "500,Due 1 May 2027", ["paid"], "Amount paid: Due 1 May 2027"],
  ["Price,Balance paid", "500,2099-01-01", ["paid"], "Balance paid: 2099-01-01"],
  ["Price,Deposit", "5,9", undefined, "Deposit: 9"],
  ["Time", "sunset", ["time"], "Start: sunset"],
  ["Time", "2pm till late", ["time"], "Start: 2pm till late", "14:00"],
  ["Start,End", "kl. 14.30,?", ["time"], "End: ?", "14:30"],
  ["Slots", "09:00-09:61", ["time"], "Time slots: 09:00-09:61", "09:00"],
  ["Time,Travel time", "14:30 Uhr,far", undefined, "Travel minutes: far", "14:30"],
]) {
  test(`${cells} under ${headings} comes in unpaid, and is named and kept`, async () => {
    const shoot = await shootWith(headings, cells);
    assert.deepEqual(
      [shoot.unread, shoot.fields.notes, shoot.slots[0].start, shoot.paid ?? 0],
      [unread, notes, start, 0],
    );
    for (const note of notes.split("\n"))
      assert.ok(shoot.remark.includes(note.replace(": ", " “")));
  });
}

test("a missing price is marked only if the row tells of money", async () => {
  const { unread, paid, fields } = await shootWith("Price,Deposit,Paid", ",200,200");
  assert.deepEqual([unread, paid, fields.notes], [["price"], 20_000, "Deposit: 200"]);
  assert.equal((await shootWith("Price,Paid", ",")).unread, undefined);
  assert.equal((await shootWith("Price,Paid", "Free,Yes")).unread, undefined);
});

test("the wedding's date outranks a bare Date", async () =>
  assert.equal((await shootWith("Wedding date", "2028-05-06")).date, "2028-05-06"));

test("a huge cell of one character costs no booking", async () => {
  const headings = "Start,End,Hours,Slots,Price,Paid,Phone,E-mail".split(",");
  for (const filler of [" ", ".", "-", "1"]) {
    const cell = `1${filler.repeat(300_000)}x1`;
    const shoot = await shootWith(
      [...headings, cell],
      headings.map(() => cell),
    );
    assert.deepEqual(shoot.unread, ["price", "paid", "time"]);
  }
});
