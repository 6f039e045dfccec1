import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import {
  client,
  formats,
  NOW,
  payment,
  record,
  shoot,
  slots,
  studioOf,
  TODAY,
} from "@/dev/testing/records";

import { together } from "../edits";
import { paymentsOf } from "../payments/balance";
import { paymentsOfClient } from "../statistics/cash";
import {
  completesEarly,
  miniSlotWarnings,
  paymentsLoweredByForm,
  priceCutByForm,
  refundableByForm,
  refundableByStatus,
  remindersToMove,
  restoreWarnings,
  settleCancellation,
} from "./consequences";
import { shiftInstalments } from "./movedInstalments";
import { changeShoot, openShoot } from "./shootEdits";

const mara = client("Mara Lind");
const booked = shoot(mara, { price: 800 });
const first = payment(booked, 200, { date: "2027-01-01" });
const second = payment(booked, 100, { date: "2027-02-01" });
const records = [mara, booked, first, second];
const opened = openShoot(studioOf(...records), booked.id, formats);

test("only cancelling raises the question of what was paid, less earlier refunds", () => {
  const studio = studioOf(...records, payment(booked, -50));
  assert.equal(refundableByStatus(studio, booked, "cancelled"), 250_00);
  assert.equal(refundableByStatus(studio, booked, "completed"), 0);
  assert.equal(refundableByStatus(studio, { ...booked, status: "cancelled" }, "cancelled"), 0);
});

for (const [paidAmount, meanwhile, refundable] of [
  ["350", [], 350_00],
  ["120", [40], 160_00],
  ["", [-300], 0],
]) {
  test(`cancelling with "${paidAmount}" typed and [${meanwhile}] paid meanwhile`, () => {
    const studio = studioOf(...records, ...meanwhile.map((amount) => payment(booked, amount)));
    const form = { ...opened.form, status: "cancelled", paidAmount };
    assert.equal(refundableByForm(studio, opened, form, "£"), refundable);
  });
}

for (const [choice, amounts] of [
  ["keep", [50, 100, 200]],
  ["refund", [-350, 50, 100, 200]],
]) {
  test(`to ${choice} the money covers a payment that is typed along with cancelling`, async () => {
    const device = await deviceWith(records);
    const form = { ...opened.form, status: "cancelled", paidAmount: "350" };
    const refundable = refundableByForm(device.studio(), opened, form, "£");
    await device.apply(
      together(changeShoot(opened, form, "£"), settleCancellation(booked.id, refundable, choice)),
    );
    const stored = paymentsOf(device.studio(), booked.id).map(({ amount }) => amount);
    assert.deepEqual(
      stored.sort((a, b) => a - b),
      amounts,
    );
  });
}

test("a lower amount paid names each payment that it changes, newest first", () => {
  const loweredBy = (paidAmount) =>
    paymentsLoweredByForm(opened, { ...opened.form, paidAmount }, "£").map(
      ({ payment: { amount }, rest }) => `${amount} to ${rest / 100}`,
    );
  assert.deepEqual(["400", "201", "200", "50"].map(loweredBy), [
    [],
    ["100 to 1"],
    ["100 to 0"],
    ["100 to 0", "200 to 50"],
  ]);
});

test("a price is cut only by what the editor itself takes off it", () => {
  const cut = (stored, price) =>
    priceCutByForm(studioOf({ ...booked, price: stored }), opened, { ...opened.form, price }, "£");
  assert.deepEqual(
    [cut(800, "700"), cut(800, "900"), cut(700, "700"), cut(950, "800")],
    [100_00, 0, 0, 0],
  );
});

for (const [date, days, dueDays] of [
  ["2027-11-01", 31, ["2027-04-01", "2027-07-02", "2027-08-01", "2027-10-02"]],
  ["2027-08-02", -60, ["2027-04-01", "2027-06-01", TODAY, "2027-07-03"]],
]) {
  test(`moved by ${days} days, unpaid instalments follow, and none becomes overdue`, async () => {
    const instalments = ["04", "06", "07", "09"].map((id) => ({
      id,
      amount: 100,
      dueOn: `2027-${id}-01`,
    }));
    const wedding = shoot(mara, { date: "2027-10-01", price: 800, instalments });
    const device = await deviceWith([wedding, payment(wedding, 100)]);
    const editing = openShoot(device.studio(), wedding.id, formats);
    await device.apply(
      together(
        changeShoot(editing, { ...editing.form, date }, "£"),
        shiftInstalments([wedding], days),
      ),
    );
    const moved = device.studio().shoot.get(wedding.id);
    assert.deepEqual([moved.date, moved.instalments.map(({ dueOn }) => dueOn)], [date, dueDays]);
  });
}

test("a shoot that moves can take its own open reminders along", () => {
  const reminder = (fields) =>
    record("reminder", { title: "Call", dueAt: NOW, done: false, shootId: booked.id, ...fields });
  const open = reminder({});
  const studio = studioOf(booked, open, reminder({ done: true }), reminder({ shootId: "other" }));
  assert.deepEqual(remindersToMove(studio, [booked], -2), [open]);
  assert.deepEqual(remindersToMove(studio, [booked], 0), []);
});

test("completing is early only before the shoot's day", () => {
  assert.equal(completesEarly(booked, "completed", "2027-06-11"), true);
  assert.equal(completesEarly(booked, "completed", TODAY), false);
  assert.equal(completesEarly(booked, "confirmed", "2027-06-11"), false);
});

test("deleting a client's shoots would take along their payments and no one else's", () => {
  const other = shoot(client("Ines Duarte"));
  const studio = studioOf(...records, other, payment(other, 70));
  assert.deepEqual(paymentsOfClient(studio, mara.id), [first, second]);
});

const CLASH = "Clashes with Mara Lind (Portrait), 10:00–11:00.";
const minis = {
  ...shoot(mara, { slots: slots("10:30-11:00", "11:00-11:30") }),
  kind: "miniDay",
  title: "Minis",
};

test("whatever is restored gets the warnings of its editor", () => {
  const warnings = (...gone) => {
    const deleted = gone.map((each) => ({ ...each, deleted: true }));
    const studio = studioOf({ ...mara, phone: "070 111 22 33" }, booked, ...deleted);
    return restoreWarnings(studio, deleted[0], formats);
  };
  const ines = client("Ines", { phone: "0701112233" });
  assert.deepEqual(warnings(shoot(ines)), [CLASH]);
  assert.deepEqual(warnings(shoot(ines, { status: "cancelled" })), []);
  assert.deepEqual(warnings(minis), [CLASH]);
  assert.deepEqual(warnings(record("dayOff", { from: TODAY, to: TODAY })), [
    "You have 1 shoot in this time.",
  ]);
  assert.deepEqual(warnings(ines, shoot(ines, { deletedWithClient: true })), [
    "Another client uses this number: Mara Lind",
    `${formats.shortDay(TODAY)}: ${CLASH}`,
  ]);
});

test("booking a mini slot warns of what is in the way of that slot alone", () => {
  const studio = studioOf(mara, booked, minis);
  assert.deepEqual(
    minis.slots.map((slot) => miniSlotWarnings(studio, minis, slot, formats)),
    [[CLASH], []],
  );
});
