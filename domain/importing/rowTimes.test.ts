import assert from "node:assert/strict";
import { test } from "node:test";

import { importAnew } from "@/dev/testing/importing";

const whenIn = async (text) =>
  (await importAnew(text)).shoots.map((shoot) => shoot.split(" Eva")[0]);

for (const [cells, spans] of [
  [
    ["2:30", "2-4", "9:00"],
    ["14:30-15:30", "14:00-16:00", "09:00-10:00"],
  ],
  [
    ["5:30", "14:00"],
    ["05:30-06:30", "14:00-15:00"],
  ],
  [
    ["05:30", "5-7am"],
    ["05:30-06:30", "05:00-07:00"],
  ],
  [
    ["8pm-12", "10am-12"],
    ["20:00-00:00+1", "10:00-12:00"],
  ],
  [
    ["TBD", "All day"],
    ["10:00-11:00", "10:00-11:00"],
  ],
]) {
  test(`a column of ${cells.join(", ")} is ${spans.join(", ")}`, async () => {
    const rows = cells.map((cell, at) => `Eva,2027-08-0${at + 1},${cell}\n`);
    assert.deepEqual(
      await whenIn(`Client,Date,Time\n${rows.join("")}`),
      spans.map((span, at) => `2027-08-0${at + 1} ${span}`),
    );
  });
}

for (const text of [
  'Client,Start Time,End Time\nEva,"August 1, 2027 10:00 am","August 1, 2027 2:00 pm"\n',
  "Client,Start Date,End Date\nEva,2027-08-01 10:00,2027-08-01 14:00\n",
  "Client,Start Date,Start Time,End Date,End Time\nEva,2027-08-01,10:00,2027-08-01,14:00\n",
]) {
  test(`the day and both times are found under ${text.split("\n")[0]}`, async () =>
    assert.deepEqual(await whenIn(text), ["2027-08-01 10:00-14:00"]));
}

const lasting = (heading, cells) =>
  `Client;Date;Start;${heading}\n${cells.map((cell, at) => `Eva;2027-08-0${at + 1};09:00;${cell}\n`).join("")}`;
const endsOf = ({ shoots }) => shoots.map((shoot) => shoot.split(" ")[1].slice(6)).join(" ");

for (const [heading, cells, ends] of [
  ["Duration", ["2", "1.5", "90 min", "1:30", "2h"], "11:00 10:30 10:30 10:30 11:00"],
  [
    "Length",
    ["1,5 hrs", "1h30", "1 hour and 15 minutes", "02:00:00", ".5"],
    "10:30 10:30 10:15 11:00 09:30",
  ],
  ["Session length", ["15", "90"], "09:15 10:30"],
  ["Duration", ["10", "8"], "19:00 17:00"],
  ["Hours", ["10", "16", ""], "19:00 01:00+1 10:00"],
  ["Duration (min)", ["5", "20"], "09:05 09:20"],
  ["Hours;End", ["2;12:00", "2;"], "12:00 11:00"],
]) {
  test(`from 09:00, ${cells.join(", ")} under ${heading} end at ${ends}`, async () => {
    const result = await importAnew(lasting(heading, cells));
    assert.deepEqual([endsOf(result), result.asked, result.said], [ends, [], []]);
  });
}

for (const [cell, ...ends] of [
  ["10", "09:10", "19:00"],
  ["1.30", "10:30", "10:18"],
]) {
  test(`a duration of ${cell} is asked about once`, async () => {
    for (const [choice, end] of ends.entries()) {
      const result = await importAnew(lasting("Duration", [cell, cell]), () => choice);
      assert.deepEqual(
        [endsOf(result), result.asked],
        [`${end} ${end}`, [`How long is “${cell}”?`]],
      );
    }
  });
}

test("a duration that is no length is pointed out, and kept in the notes", async () => {
  for (const cell of ["Half day", "2-3", "30"]) {
    const { said, studio } = await importAnew(lasting("Hours", [cell]));
    assert.match(said[0], /kept in its notes: Duration/);
    assert.equal(studio.shoot.rows()[0].notes, `Duration: ${cell}`);
  }
});

test("times of day under Hours are the start and the end", async () =>
  assert.deepEqual(await whenIn("Client,Date,Hours\nEva,2027-08-01,13:00-15:30\n"), [
    "2027-08-01 13:00-15:30",
  ]));

test("another table's Slots column may hold a count, or a time in the afternoon", async () => {
  assert.deepEqual(
    await whenIn(
      "Client,Date,Time,Slots\nEva,2027-08-01,4pm,2\nEva,2027-08-02,,2-4\nEva,2027-08-03,,02:00-02:30 PM\n",
    ),
    ["2027-08-01 16:00-17:00", "2027-08-02 14:00-16:00", "2027-08-03 14:00-14:30"],
  );
});

test("noon and midnight are times, and 08:00 in a column of its own is in the morning", async () => {
  assert.deepEqual(
    await whenIn(
      "Client,Date,Start,End\nEva,2027-08-01,Noon,midnight\nEva,2027-08-02,10 to 12 noon,\nEva,2027-08-03,08:00,10 pm\n",
    ),
    ["2027-08-01 12:00-00:00+1", "2027-08-02 10:00-12:00", "2027-08-03 08:00-22:00"],
  );
});
