import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importInto } from "@/dev/testing/importing";
import { client, formats, payment, shoot, studioOf, TODAY } from "@/dev/testing/records";

import { bookShoot, changeShoot, moveToStatus, openShoot } from "../shoots/shootEdits";
import { shootToForm } from "../shoots/shootForm";
import { saveType, typeToForm } from "../shoots/typeEdits";
import { attentionItemsOn } from "./attention";
import { editingQueue } from "./delivery";
import { dueDateOf } from "./terms";

const mara = client("Mara");

function setPortraitTerms(device, terms) {
  const portrait = device.studio().shootType.get("type-portrait");
  return device.apply(saveType(portrait, { ...typeToForm(portrait), ...terms }));
}

for (const [what, fields, paid, expected] of [
  ["due today", { status: "confirmed" }, 0, ""],
  ["due yesterday", { status: "confirmed", dueDays: -1 }, 0, "balance"],
  ["pencilled in", { dueDays: -1, deposit: 50 }, 0, ""],
  ["planned, with something paid", { dueDays: -1 }, 1, "balance"],
  ["cancelled", { status: "cancelled", date: "2027-01-01" }, 1, ""],
  ["over, and never completed", { date: "2027-06-11" }, 0, "completion"],
  [
    "confirmed six days ago",
    { status: "confirmed", deposit: 50, confirmedOn: "2027-06-06" },
    0,
    "",
  ],
  [
    "confirmed a week ago",
    { status: "confirmed", deposit: 50, confirmedOn: "2027-06-05" },
    49,
    "deposit",
  ],
  ["to deliver in six days", { status: "completed", turnaroundDays: 6 }, 100, "delivery"],
  ["to deliver in seven days", { status: "completed", turnaroundDays: 7 }, 100, ""],
  ["delivered", { status: "completed", turnaroundDays: 0, deliveredOn: TODAY }, 100, ""],
]) {
  test(`a shoot that is ${what} raises ${expected || "nothing"}`, () => {
    const booked = shoot(mara, { price: 100, ...fields });
    assert.equal(
      attentionItemsOn(studioOf(booked, payment(booked, paid)), TODAY)
        .map(({ about }) => about)
        .join(),
      expected,
    );
  });
}

test("the week for a deposit runs from the confirmation, not the booking", async () => {
  const booked = shoot(mara, { price: 100, deposit: 50, date: "2027-09-01" });
  const device = await deviceWith([booked]);
  await device.apply(moveToStatus(booked, "confirmed"));
  assert.deepEqual(
    [TODAY, "2027-06-19"].map((day) => attentionItemsOn(device.studio(), day).length),
    [0, 1],
  );
});

test("a type's due date is copied at booking, and a later change leaves the shoot alone", async () => {
  const device = await deviceWith([mara]);
  await setPortraitTerms(device, { due: "before", dueDays: "14" });
  await device.apply(
    bookShoot(
      "new",
      shootToForm(device.studio(), shoot(mara, { date: "2027-07-12" }), formats),
      "£",
    ),
  );
  await device.apply(
    bookShoot(
      "late",
      shootToForm(device.studio(), shoot(mara, { date: "2027-06-15" }), formats),
      "£",
    ),
  );
  assert.equal(dueDateOf(device.studio().shoot.get("late")), TODAY);
  const opened = openShoot(device.studio(), "late", formats);
  await device.apply(changeShoot(opened, { ...opened.form, typeId: "type-other" }, "£"));
  assert.equal(dueDateOf(device.studio().shoot.get("late")), "2027-06-15");
  await setPortraitTerms(device, { due: "after", dueDays: "30" });
  assert.equal(dueDateOf(device.studio().shoot.get("new")), "2027-06-28");
});

test("neither setting a turnaround nor importing makes finished work late", async () => {
  const device = await deviceWith(
    ["2020-05-01", "2027-05-28", "2027-06-01"].map((date) =>
      shoot(mara, { date, status: "completed" }),
    ),
  );
  const deadlines = (from) => editingQueue(from.studio()).map(({ deadline }) => deadline);
  for (const turnaroundDays of ["300", "3", "14"])
    await setPortraitTerms(device, { turnaroundDays });
  assert.deepEqual(deadlines(device), ["2027-06-15"]);

  const aYearOn = await deviceWith([], {
    ...device.services,
    now: () => Date.parse("2028-06-12T12:00Z"),
  });
  await importInto(aYearOn, "Client,Date,Type\nZoë,2027-12-01,Portrait\n");
  await setPortraitTerms(aYearOn, { turnaroundDays: "24" });
  assert.deepEqual(deadlines(aYearOn), ["2027-06-25"]);
});
