import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, formats, shoot, TODAY } from "@/dev/testing/records";

import { saveType, typeToForm } from "../shoots/typeEdits";
import { instantOf } from "../time";
import { deliveryFormSchema, editingQueue } from "./delivery";

const done = (date, enteredOn, time = "12:00") =>
  shoot(client("Mara"), {
    date,
    status: "completed",
    createdAt: instantOf(enteredOn, time).toISOString(),
  });

/** `turnarounds` has the days that were set for its type on each date. */
async function deadlineAfter(turnarounds, completed) {
  let today = TODAY;
  const device = await deviceWith([completed], { now: () => instantOf(today, "12:00").getTime() });
  for (const [day, values] of Object.entries(turnarounds)) {
    today = day;
    for (const turnaroundDays of values.split(" ")) {
      const type = device.studio().shootType.get(completed.typeId);
      await device.apply(saveType(type, { ...typeToForm(type), turnaroundDays }));
    }
  }
  return editingQueue(device.studio())[0]?.deadline;
}

test("a shorter turnaround makes waiting work late, whenever that was entered", async () => {
  for (const turnarounds of [
    { "2027-01-01": "30", [TODAY]: "21" },
    { [TODAY]: "30 21" },
    { [TODAY]: "30 3", "2027-08-01": "21 21" },
  ]) {
    for (const enteredOn of ["2027-02-01", TODAY])
      assert.equal(await deadlineAfter(turnarounds, done("2027-05-18", enteredOn)), "2027-06-08");
  }
});

test("work that was passed over doesn't return as late under another turnaround", async () => {
  const old = done("2027-03-01", "2027-03-25");
  for (const turnarounds of [
    { "2027-01-01": "21", [TODAY]: "30" },
    { "2027-01-01": "30", "2027-03-10": "21" },
    { "2027-04-10": "30", [TODAY]: "60" },
  ])
    assert.equal(await deadlineAfter(turnarounds, old), undefined);
});

test("a shoot is entered on the device's day, east or west of Greenwich", async () => {
  const oneDay = { "2027-01-01": "1" };
  process.env.TZ = "America/Los_Angeles";
  assert.equal(await deadlineAfter(oneDay, done("2027-06-11", TODAY, "18:00")), TODAY);
  process.env.TZ = "Pacific/Auckland";
  assert.equal(await deadlineAfter(oneDay, done("2027-06-10", TODAY, "08:00")), undefined);
});

test("a delivery is dated from its shoot's day to today", () => {
  const schema = deliveryFormSchema(done("2027-06-10", TODAY), TODAY, formats);
  const save = (deliveredOn) => () => schema.validateSync({ deliveredOn, galleryUrl: "" });
  for (const day of ["2027-06-10", TODAY]) assert.doesNotThrow(save(day));
  assert.throws(save("2027-06-09"), {
    path: "deliveredOn",
    message: /before its shoot, on 10 Jun/,
  });
  assert.throws(save("2027-06-13"), { path: "deliveredOn", message: /in the future/ });
});
