import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { deviceWith } from "@/dev/testing/device";
import {
  at,
  client,
  formats,
  payment,
  record,
  SEEDED,
  shoot,
  studioOf,
  TODAY,
} from "@/dev/testing/records";

import { attentionItems } from "../followUp/attention";
import { balanceOf, paymentsOf } from "./balance";
import { billOf, extrasOf } from "./bill";
import { priceAdding } from "./extras";
import { removePayment } from "./paymentEdits";
import { paymentFormSchema, paymentToForm, savePayment, usualAmounts } from "./paymentForm";

const done = shoot(client("Mara"), {
  date: "2027-05-01",
  price: 800,
  deposit: 200,
  status: "completed",
});
const [paying, refunding] = [false, true].map((isRefund) => ({ shoot: done, isRefund }));
const around = (studio) => ({ studio, formats, today: TODAY });

/** Saves the sheet, and gives the total, what remains and what is overpaid. */
async function save(device, task, typed) {
  await device.apply(
    savePayment(task, { ...paymentToForm(around(device.studio()), task), ...typed }, "£"),
  );
  const { total, remaining, overpaid } = balanceOf(device.studio(), task.shoot);
  return [total, remaining, overpaid].map((value) => value / 100);
}

const correcting = (device) => ({
  ...refunding,
  opened: paymentsOf(device.studio(), done.id).find(({ amount }) => amount < 0),
});

function problem(studio, task, typed) {
  const form = { ...paymentToForm(around(studio), task), ...typed };
  return paymentFormSchema(around(studio), task)
    .validate(form)
    .then(
      () => undefined,
      ({ path, message }) => `${path}: ${message}`,
    );
}

test("a refund is no debt, unless it is still owed, and follows its corrections", async () => {
  const device = await deviceWith([done, payment(done, 800)]);
  assert.deepEqual(await save(device, refunding, { amount: "99.50" }), [700.5, 0, 0]);
  assert.equal(balanceOf(device.studio(), done).status, "paid");
  assert.deepEqual(attentionItems(device.studio(), at("12:00")), []);

  assert.deepEqual(await save(device, correcting(device), { amount: "150" }), [650, 0, 0]);
  assert.deepEqual(await save(device, correcting(device), { stillOwed: true }), [800, 150, 0]);
  assert.deepEqual(await save(device, correcting(device), { amount: "100" }), [800, 100, 0]);
  assert.deepEqual(await save(device, correcting(device), { stillOwed: false }), [700, 0, 0]);
  await device.apply(removePayment(correcting(device).opened));
  assert.equal(balanceOf(device.studio(), done).total, 800_00);
});

test("only what is beyond an overpayment comes off, also after the total has risen", async () => {
  const device = await deviceWith([done, payment(done, 900)]);
  assert.deepEqual(await save(device, refunding, { amount: "60" }), [800, 0, 40]);
  assert.deepEqual(await save(device, correcting(device), { amount: "130" }), [770, 0, 0]);

  const album = record("extra", { shootId: done.id, title: "Album", amount: 600 });
  const later = await deviceWith([
    done,
    payment(done, 900),
    payment(done, -100, { takesOff: 0 }),
    album,
  ]);
  assert.deepEqual(await save(later, correcting(later), { amount: "90" }), [1400, 590, 0]);
});

test("a cancelled shoot's refund takes nothing off", async () => {
  const cancelled = { ...done, status: "cancelled" };
  const device = await deviceWith([cancelled, payment(done, 200)]);
  assert.deepEqual(
    await save(device, { ...refunding, shoot: cancelled }, { amount: "50" }),
    [800, 650, 0],
  );
});

test("no day is in the future, or has more refunded by then than paid", async () => {
  const [deposit, refund, rest] = [
    [200, "2027-01-10"],
    [-150, "2027-02-10"],
    [600, "2027-05-01"],
  ].map(([amount, date]) => payment(done, amount, { date }));
  const device = await deviceWith([done, deposit, refund, rest]);
  const tooMuch = (day) => `More would be refunded than had been paid by ${day} 2027.`;
  for (const [task, typed, expected] of [
    [paying, { amount: "5", date: "2027-06-13" }, "date: A payment can't be dated in the future."],
    [
      refunding,
      { amount: "5", date: "2027-12-01" },
      "date: A refund can't be dated in the future.",
    ],
    [
      refunding,
      { amount: "5", date: "2027-01-09" },
      "date: A refund can't be dated before the first payment.",
    ],
    [refunding, { amount: "651" }, "amount: A refund can't be more than the £650 that was paid."],
    [refunding, { amount: "51", date: "2027-03-01" }, `date: ${tooMuch("1 Mar")}`],
    [refunding, { amount: "51", date: "2027-01-20" }, `date: ${tooMuch("10 Feb")}`],
    [refunding, { amount: "650", date: "2027-05-01" }, undefined],
    [{ ...paying, opened: deposit }, { amount: "149" }, `amount: ${tooMuch("10 Feb")}`],
    [{ ...paying, opened: deposit }, { date: "2027-02-11" }, `date: ${tooMuch("10 Feb")}`],
    [{ ...paying, opened: deposit }, { date: "2027-02-10" }, undefined],
  ]) {
    assert.equal(await problem(device.studio(), task, typed), expected);
  }
  await assert.rejects(device.apply(removePayment(deposit)), /More would be refunded/);
});

test("payments that were already out of order can still be added to and mended", async () => {
  const early = payment(done, -100, { date: "2027-01-01" });
  const studio = studioOf(done, early, payment(done, 200));
  assert.equal(await problem(studio, paying, { amount: "50" }), undefined);
  assert.equal(await problem(studio, { ...refunding, opened: early }, { amount: "90" }), undefined);
});

test("the amounts offered follow the plan, a cancellation and an overpayment", () => {
  const offered = (fields, isRefund, ...records) =>
    usualAmounts(
      studioOf(...records),
      { shoot: { ...done, ...fields }, isRefund },
      at("12:00"),
    ).map(({ name, value }) => `${name} ${value / 100}`);
  const planned = { date: "2027-09-01", instalments: [{ id: "june", amount: 250, dueOn: TODAY }] };
  assert.deepEqual(offered(planned, false), ["Deposit 200", "Due by now 450", "Full balance 800"]);
  assert.deepEqual(offered(planned, false, payment(done, 200)), [
    "Instalment 250",
    "Full balance 600",
  ]);
  assert.deepEqual(offered({ status: "cancelled" }, false), []);
  assert.deepEqual(offered({}, true, payment(done, 850)), [
    "Overpayment 50",
    "All that was paid, 850",
  ]);
});

test("a payment above the balance records what was sold, if that is named", async () => {
  const taxed = { ...paying, shoot: { ...done, tax: { name: "VAT", rate: 25, added: true } } };
  const device = await deviceWith([taxed.shoot]);
  assert.deepEqual(await save(device, taxed, { amount: "1100", sold: "Prints" }), [1100, 0, 0]);
  assert.deepEqual(await save(device, taxed, { amount: "20" }), [1100, 0, 20]);
  assert.deepEqual(
    extrasOf(device.studio(), done.id).map(({ title, amount }) => [title, amount]),
    [["Prints", 80]],
  );
});

test("with any added tax, such a sale leaves nothing owed and at most a hundredth over", () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.nat(100_000), fc.nat(10_000), (price, surplus, rate) => {
      const taxed = {
        ...done,
        price: price / 100,
        tax: { name: "VAT", rate: rate / 100, added: true },
      };
      const amount = priceAdding(studioOf(), taxed, surplus) / 100;
      const over = billOf(taxed, [], []).total + surplus - billOf(taxed, [{ amount }], []).total;
      assert.ok(over === 0 || over === 1);
    }),
    SEEDED,
  );
});
