import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { record, studioOf, TODAY } from "@/dev/testing/records";

import { findNotes } from "./notes";
import { dueReminders, putOffUntilTomorrow, reminderToForm } from "./reminders";

process.env.TZ = "Europe/Stockholm";

const reminder = (title, dueAt, done = false) => record("reminder", { title, dueAt, done });

test("the strip holds open reminders up to the end of the device's day, today's first", () => {
  const studio = studioOf(
    reminder("Tonight", "2027-06-12T21:59:00.000Z"),
    reminder("Just past midnight", "2027-06-12T22:00:00.000Z"),
    reminder("Last winter", "2027-01-05T09:00:00+01:00"),
    reminder("Done", "2027-06-12T08:00:00.000Z", true),
  );
  assert.deepEqual(
    dueReminders(studio, TODAY).map(({ title }) => title),
    ["Tonight", "Last winter"],
  );
});

test("putting off a reminder keeps its time of day across a clock change", async () => {
  const overdue = reminder("Last winter", "2027-01-05T08:00:00.000Z");
  const device = await deviceWith([overdue]);
  await device.apply(putOffUntilTomorrow(overdue));
  const { date, time } = reminderToForm(device.studio().reminder.get(overdue.id));
  assert.deepEqual([date, time], ["2027-06-13", "09:00"]);
});

test("notes are found by title or body", () => {
  const studio = studioOf(
    record("note", { title: "Places", body: "The café roof" }),
    record("note", { title: "Prices", body: "" }),
  );
  assert.deepEqual(
    findNotes(studio, "CAFE pla").map(({ title }) => title),
    ["Places"],
  );
});
