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
