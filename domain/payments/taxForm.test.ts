import assert from "node:assert/strict";
import { test } from "node:test";

import { client, payment, record, shoot, studioOf } from "@/dev/testing/records";

import { earnedBy } from "../expenses";
import { createFormats } from "../formats";
import { taxLabel } from "./bill";
import { perhapsRefunded } from "./sameMoney";
import { taxFormSchema, taxFromForm, taxToForm } from "./taxForm";

const finnish = createFormats({ languageTag: "fi-FI", currencySymbol: "€", firstWeekday: 1 });
const form = (taxName, taxRate) => ({ taxName, taxRate, taxBasis: "added" });

test("a tax comes back from its form, and so does none", () => {
  for (const tax of [
    undefined,
    { name: "Sales tax", rate: 8.875, added: true },
    { name: "VAT", rate: 0, added: false },
  ]) {
    assert.deepEqual(taxFromForm(taxFormSchema.validateSync(taxToForm(tax, finnish))), tax);
  }
  assert.equal(taxFromForm(form("ALV", "25,5 %")).rate, 25.5);
});

test("half a tax is refused at the field that lacks something", () => {
  assert.throws(() => taxFormSchema.validateSync(form(" ", "20")), { path: "taxName" });
  for (const rate of ["", "101", "-5", "twenty"])
    assert.throws(() => taxFormSchema.validateSync(form("VAT", rate)), { path: "taxRate" });
});

const tax = { name: "ALV", rate: 25.5, added: true };
const taxed = shoot(client("Aino"), { price: 1000, tax });

test("a rate has the device's decimal mark", () => {
  assert.deepEqual(
    [taxLabel(tax, finnish), taxToForm(tax, finnish).taxRate],
    ["ALV 25,5%", "25,5"],
  );
});

test("tax is no part of what a shoot earned", () => {
  const cost = record("expense", {
    shootId: taxed.id,
    amount: 200,
    date: taxed.date,
    category: "Travel",
  });
  assert.equal(earnedBy(studioOf(payment(taxed, 1255), cost), taxed), 800_00);
});

test("a tax that is dropped after it was refunded may be the same money", () => {
  const studio = studioOf(payment(taxed, 1255), payment(taxed, -255, { takesOff: 255 }));
  assert.deepEqual(
    [undefined, { ...tax, rate: 30 }].map((other) =>
      perhapsRefunded(studio, taxed, 0, { tax: other }),
    ),
    [255_00, 0],
  );
});
