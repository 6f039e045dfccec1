import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importInto } from "@/dev/testing/importing";
import { at, client, formats, payment, shoot, studioOf, TODAY } from "@/dev/testing/records";

import { balanceDueOn } from "../payments/due";
import { bookShoot, changeShoot, moveToStatus, openShoot } from "../shoots/shootEdits";
import { shootToForm } from "../shoots/shootForm";
import { saveType, typeToForm } from "../shoots/typeEdits";
import { attentionItems, attentionSummaries, putOff } from "./attention";
import { editingQueue } from "./delivery";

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
  ["confirmed a week ago", { status: "confirmed", deposit: 50, confirmedOn: "2027-06-05" }, 0, ""],
  [
    "confirmed eight days ago",
    { status: "confirmed", deposit: 50, confirmedOn: "2027-06-04" },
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
      attentionItems(studioOf(booked, payment(booked, paid)), at("12:00"))
        .map(({ about }) => about)
        .join(),
      expected,
    );
  });
}

const rowsOn = (studio, today) =>
  attentionSummaries({ studio, formats, today }, at("12:00", today)).map(
    ({ title, detail }) => `${title}: ${detail}`,
  );

test("each kind of attention is one row, with its sum or its count", () => {
  const zoe = client("Zoë");
  const done = { date: "2027-06-01", status: "completed" };
  const studio = studioOf(
    mara,
    zoe,
    shoot(mara, { ...done, price: 1000, turnaroundDays: 3 }),
    shoot(zoe, { ...done, price: 450, turnaroundDays: 14 }),
    shoot(zoe, { status: "confirmed", price: 300, deposit: 75 }),
    shoot(mara, { date: "2027-06-02" }),
    shoot(mara, { date: "2027-06-03" }),
  );
  assert.deepEqual(rowsOn(studio, TODAY), [
    "£1,450 overdue: 2 clients",
    "2 to deliver, 1 late: 2 clients",
    "£75 missing in deposits: Zoë",
    "2 shoots to mark completed: Mara",
  ]);
});

test("an item that is put off returns on its day or by Undo, and its shoot is left alone", async () => {
  const booked = shoot(mara, { date: "2027-06-01", status: "confirmed", price: 100 });
  const device = await deviceWith([mara, booked]);
  const all = ["£100 overdue: Mara", "1 shoot to mark completed: Mara"];
  const forAWeek = putOff({ about: "balance", shoot: booked }, "2027-06-19");
  const before = device.studio().shoot;
  await device.apply(await device.apply(forAWeek));
  assert.deepEqual(rowsOn(device.studio(), TODAY), all);
  await device.apply(forAWeek);
  assert.deepEqual(rowsOn(device.studio(), "2027-06-18"), all.slice(1));
  assert.deepEqual(rowsOn(device.studio(), "2027-06-19"), all);
  assert.equal(device.studio().shoot, before);
});

test("the week for a deposit runs from the confirmation, not the booking", async () => {
  const booked = shoot(mara, { price: 100, deposit: 50, date: "2027-09-01" });
  const device = await deviceWith([booked]);
  await device.apply(moveToStatus(booked, "confirmed"));
  assert.deepEqual(
    ["2027-06-19", "2027-06-20"].map(
      (day) => attentionItems(device.studio(), at("00:30", day)).length,
    ),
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
  assert.equal(balanceDueOn(device.studio().shoot.get("late")), TODAY);
  const opened = openShoot(device.studio(), "late", formats);
  await device.apply(changeShoot(opened, { ...opened.form, typeId: "type-other" }, "£"));
  assert.equal(balanceDueOn(device.studio().shoot.get("late")), "2027-06-15");
  await setPortraitTerms(device, { due: "after", dueDays: "30" });
  assert.equal(balanceDueOn(device.studio().shoot.get("new")), "2027-06-28");
});

test("neither setting a turnaround nor importing makes finished work late", async () => {
  const device = await deviceWith(
    ["2020-05-01", "2027-05-28", "2027-06-01"].map((date) =>
      shoot(mara, { date, status: "completed" }),
    ),
  );
  const deadlines = (from) => editingQueue(from.studio()).map(({ deadline }) => deadline);
  for (const turnaroundDays of ["300", "", "3", "14"])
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
