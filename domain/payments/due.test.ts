import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, formats, payment, record, shoot, studioOf, TODAY } from "@/dev/testing/records";

import { bookShoot, changeShoot, openShoot } from "../shoots/shootEdits";
import { shootToForm } from "../shoots/shootForm";
import { noonOf, nowAt } from "../time";
import { balanceDueOn, partsOf, standingOf } from "./due";
import { standingInWords } from "./dueInWords";

const mara = client("Mara Lind");
const wedding = shoot(mara, {
  date: "2027-06-19",
  price: 3200,
  deposit: 800,
  dueDays: -30,
  status: "confirmed",
  confirmedOn: "2027-01-08",
  instalments: [{ id: "march", amount: 1200, dueOn: "2027-03-01" }],
});
const extra = (amount, fields) =>
  record("extra", { shootId: wedding.id, title: "Album", amount, ...fields });

const plan = (booked, ...records) =>
  partsOf(studioOf(booked, ...records), booked).map(
    ({ title, dueOn, amount, unpaid }) => `${title} ${dueOn} ${unpaid / 100}/${amount / 100}`,
  );

function lateOn(today, booked, ...records) {
  const { lateDeposit, overdue } = standingOf(
    studioOf(booked, ...records),
    booked,
    nowAt(noonOf(today)),
  );
  return [lateDeposit / 100, overdue / 100];
}

test("payments fill the parts in date order, and the balance is what the others leave", () => {
  assert.deepEqual(plan(wedding, extra(-200), payment(wedding, 1000)), [
    "Deposit 2027-01-15 0/800",
    "Instalment 2027-03-01 1000/1200",
    "Balance 2027-05-20 1000/1000",
  ]);
});

test("the last parts shrink to the total, and the deposit is never after a later one", () => {
  assert.deepEqual(plan({ ...wedding, confirmedOn: "2027-02-27" }, extra(-2000)), [
    "Deposit 2027-03-01 800/800",
    "Instalment 2027-03-01 400/400",
  ]);
});

test("only what was due before today is overdue", () => {
  const paid = payment(wedding, 800);
  assert.deepEqual(lateOn("2027-03-01", wedding, paid), [0, 0]);
  assert.deepEqual(lateOn("2027-03-02", wedding, paid), [0, 1200]);
});

test("a late deposit is missing until a later part is late, though that be nothing", () => {
  assert.deepEqual(lateOn("2027-01-15", wedding), [0, 0]);
  assert.deepEqual(lateOn("2027-01-16", wedding), [800, 0]);
  assert.deepEqual(lateOn("2027-03-02", wedding), [0, 2000]);
  assert.deepEqual(lateOn("2027-05-21", { ...wedding, deposit: 3200, instalments: [] }), [0, 3200]);
});

test("nothing is late on a shoot that is pencilled in or cancelled", () => {
  for (const status of ["planned", "cancelled"])
    assert.deepEqual(lateOn("2027-12-01", { ...wedding, status }), [0, 0]);
});

test("an extra sold after the balance fell due is due when it is sold, with its tax", () => {
  const taxed = { ...wedding, tax: { name: "VAT", rate: 20, added: true } };
  const sold = [extra(600, { createdAt: "2027-11-10T12:00:00.000Z" }), payment(wedding, 3840)];
  assert.equal(plan(taxed, ...sold).at(-1), "Album 2027-11-10 720/720");
  assert.deepEqual(lateOn("2027-11-10", taxed, ...sold), [0, 0]);
});

test("the balance follows a move, and is never overdue from before it was agreed", async () => {
  const type = record("shootType", { name: "Elopement", dueDays: -30 });
  const october = { ...wedding, typeId: type.id, date: "2027-10-16" };
  const late = { ...wedding, id: "late" };
  const device = await deviceWith([mara, type, october, late]);
  async function dueAfterMove(id, date) {
    const opened = openShoot(device.studio(), id, formats);
    await device.apply(changeShoot(opened, { ...opened.form, date }, "£"));
    return balanceDueOn(device.studio().shoot.get(id));
  }
  assert.equal(await dueAfterMove(october.id, "2027-06-19"), TODAY);
  assert.equal(await dueAfterMove("late", "2027-06-18"), "2027-05-20");

  await device.apply(
    bookShoot("new", { ...shootToForm(device.studio(), october, formats), date: TODAY }, "£"),
  );
  assert.equal(balanceDueOn(device.studio().shoot.get("new")), TODAY);
  assert.equal(await dueAfterMove("new", "2027-08-14"), "2027-07-15");
});

test("nor does confirming late, another type or a higher deposit make anything late", async () => {
  const type = record("shootType", { name: "Elopement", dueDays: -30 });
  const plain = { ...wedding, deposit: 0, instalments: undefined };
  for (const [fields, typed, expected] of [
    [{ status: "planned", confirmedOn: undefined }, { status: "confirmed" }, "Due today"],
    [{ dueDays: undefined }, { typeId: type.id }, "Due today"],
    [{ date: "2027-10-16" }, { deposit: "800" }, "£800 due 19 Jun 2027"],
    [{}, { notes: "Rang them" }, "Overdue since 20 May 2027"],
  ]) {
    const device = await deviceWith([mara, type, { ...plain, ...fields }]);
    const opened = openShoot(device.studio(), plain.id, formats);
    await device.apply(changeShoot(opened, { ...opened.form, ...typed }, "£"));
    const studio = device.studio();
    const standing = standingOf(studio, studio.shoot.get(plain.id), nowAt(noonOf(TODAY)));
    assert.equal(standingInWords(standing, 3200_00, { studio, formats, today: TODAY }), expected);
  }
});

test("a refund in the middle of a plan is not asked for again, unless it is still owed", () => {
  const refunded = (paid, takesOff) => [
    payment(wedding, paid),
    payment(wedding, -100, { takesOff }),
  ];
  assert.deepEqual(lateOn("2027-02-01", wedding, ...refunded(800, 100)), [0, 0]);
  assert.deepEqual(lateOn("2027-04-01", wedding, ...refunded(2000, 100)), [0, 0]);
  assert.deepEqual(lateOn("2027-04-01", wedding, ...refunded(2000)), [0, 100]);
  assert.deepEqual(plan(wedding, ...refunded(2000, 100)), [
    "Deposit 2027-01-15 0/800",
    "Instalment 2027-03-01 0/1100",
    "Balance 2027-05-20 1200/1200",
  ]);
});
