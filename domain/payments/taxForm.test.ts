import assert from "node:assert/strict";
import { test } from "node:test";

import { taxFormSchema, taxFromForm, taxToForm } from "./taxForm";

const form = (taxName, taxRate) => ({ taxName, taxRate, taxBasis: "added" });

test("a tax comes back from its form, and so does none", () => {
  for (const tax of [
    undefined,
    { name: "Sales tax", rate: 8.875, added: true },
    { name: "VAT", rate: 0, added: false },
  ]) {
    assert.deepEqual(taxFromForm(taxFormSchema.validateSync(taxToForm(tax))), tax);
  }
  assert.equal(taxFromForm(form("ALV", "25,5 %")).rate, 25.5);
});

test("half a tax is refused at the field that lacks something", () => {
  assert.throws(() => taxFormSchema.validateSync(form(" ", "20")), { path: "taxName" });
  for (const rate of ["", "101", "-5", "twenty"])
    assert.throws(() => taxFormSchema.validateSync(form("VAT", rate)), { path: "taxRate" });
});
