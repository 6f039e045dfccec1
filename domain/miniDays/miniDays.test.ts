import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { formats, record, slots, TODAY } from "@/dev/testing/records";

import { remove, update } from "../edits";
import { clashesOn } from "../shoots/clashes";
import { planOf } from "../shoots/schedule";
import { shootsIn } from "../shoots/shootList";
import { inPlaceOf, seriesFormSchema, seriesOf } from "../shoots/slotSeries";
import { instantOf } from "../time";
import { bookMiniSlot, miniDayToForm, saveMiniDay } from "./miniDayEdits";
import { bookedInWords } from "./miniDays";
import { openTimesOf } from "./openTimes";

const day = record("miniDay", {
  title: "Minis",
  typeId: "type-portrait",
  date: TODAY,
  travelMinutes: 30,
  price: 150,
  deposit: 50,
  slots: slots("10:00-10:20", "10:20-10:40", "11:00-11:20"),
});
const book = (position, name) =>
  bookMiniSlot(day, day.slots[position], { clientId: name, newClientName: name }, formats);

async function twoBooked() {
  const device = await deviceWith([day]);
  await device.apply(book(0, "Berg"));
  await device.apply(book(1, "Silva"));
  return device;
}

test("each family pays for itself, and the travel counts once, even after the day is deleted", async () => {
  const device = await twoBooked();
  for (const changes of [[], [remove(day)]]) {
    await device.apply(() => changes);
    const { earnings, travelMinutes } = planOf(device.studio(), TODAY);
    assert.deepEqual(
      [earnings, travelMinutes, clashesOn(device.studio(), TODAY, formats)],
      [30000, 30, []],
    );
  }
});

test("the open times that are shared are neither booked nor past", async () => {
  const device = await twoBooked();
  const sharedAt = (time) =>
    openTimesOf(device.studio(), day, instantOf(TODAY, time).getTime(), formats);
  assert.equal(
    sharedAt("09:00"),
    "Minis\nSaturday 12 June 2027\n£150 a session\n\nOpen times:\n11:00–11:20",
  );
  assert.match(sharedAt("11:01"), /\n\nNo times are left\.$/);
  await device.apply(book(2, "Okafor"));
  assert.match(sharedAt("09:00"), /\n\nFully booked\.$/);
});

test("the price that is shared is what a family will pay", async () => {
  const tax = { name: "VAT", rate: 20, added: true };
  const device = await deviceWith([day, record("settings", { id: "settings-tax", tax })]);
  await device.apply(book(0, "Berg"));
  assert.match(openTimesOf(device.studio(), day, 0, formats), /£180 a session/);
  assert.equal(planOf(device.studio(), TODAY).earnings, 180_00);
});

test("a slot is taken until its shoot is cancelled or moved", async () => {
  const device = await twoBooked();
  await assert.rejects(device.apply(book(0, "Late")), /just been booked/);
  const [first, second] = shootsIn(device.studio());
  await device.apply(() => [
    update(first, { status: "cancelled" }),
    update(second, { date: "2027-06-20" }),
  ]);
  assert.equal(bookedInWords(device.studio(), day), "0 of 3");
  assert.equal(planOf(device.studio(), "2027-06-20").travelMinutes, 30);
});

test("booked shoots follow the day's date, place and slot times, and keep their price", async () => {
  const device = await twoBooked();
  const form = miniDayToForm(day, formats);
  form.slots[0].start = "09:50";
  await device.apply(
    saveMiniDay(
      day.id,
      day,
      { ...form, date: "2027-06-19", location: "Barn", price: "200" },
      formats,
    ),
  );
  assert.deepEqual(
    shootsIn(device.studio()).map(
      ({ date, location, price, slots: [{ start }] }) => `${date} ${start} ${location} ${price}`,
    ),
    ["2027-06-19 09:50 Barn 150", "2027-06-19 10:20 Barn 150"],
  );
});

test("two families who are moved to another date each have their own journey", async () => {
  const device = await twoBooked();
  await device.apply((studio) =>
    shootsIn(studio).map((shoot) => update(shoot, { date: "2027-06-20" })),
  );
  assert.equal(planOf(device.studio(), "2027-06-20").travelMinutes, 60);
});

test("slots that are made anew keep their families, while a completed shoot stays as it was", async () => {
  const device = await twoBooked();
  await device.apply((studio) => [update(shootsIn(studio)[0], { status: "completed" })]);
  const form = miniDayToForm(day, formats);
  const remade = inPlaceOf(
    form.slots,
    seriesOf({ start: "13:00", minutes: "15", pause: "0", count: "4" }),
    () => "new",
  );
  await device.apply(
    saveMiniDay(day.id, day, { ...form, date: "2027-06-19", slots: remade }, formats),
  );
  assert.deepEqual(
    shootsIn(device.studio()).map(({ date, slots: [{ start }] }) => `${date} ${start}`),
    [`${TODAY} 10:00`, "2027-06-19 13:15"],
  );
});

test("slots are made from a start, a length, a break and a count that make sense", () => {
  const form = { start: "09:00", minutes: "20", pause: "5", count: "2" };
  assert.deepEqual(seriesOf(form).map(formats.timeSpan), ["09:00–09:20", "09:25–09:45"]);
  for (const bad of [
    { count: "21" },
    { count: "0" },
    { count: "2.5" },
    { minutes: "0" },
    { pause: "-5" },
    { start: "23:30" },
  ]) {
    assert.equal(seriesFormSchema.isValidSync({ ...form, ...bad }), false);
  }
});
