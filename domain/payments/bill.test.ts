import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { SEEDED } from "@/dev/testing/records";

import { billOf } from "./bill";

const vat = (rate, added) => ({ name: "VAT", rate, added });
const hours = { amount: 64.22, quantity: 2.25 };

for (const [title, shoot, extras, refunds, expected] of [
  [
    "tax is worked out once, on the sum",
    { price: 55.55, tax: vat(23, true) },
    [{ amount: 11.11 }],
    [],
    [81_99, 15_33],
  ],
  [
    "a discount comes off before tax",
    { price: 8500, tax: vat(19, true) },
    [{ amount: -7500 }],
    [],
    [1190_00, 190_00],
  ],
  ["half a hundredth rounds up", { price: 0 }, [hours], [], [144_50, 0]],
  ["and down in a discount", { price: 1 }, [hours, { ...hours, amount: -64.22 }], [], [1_00, 0]],
  ["a total is never below 0", { price: 100 }, [{ amount: -150 }], [{ takesOff: 20 }], [0, 0]],
  [
    "included tax is a share of the total",
    { price: 3999, tax: vat(25, false) },
    [],
    [],
    [3999_00, 799_80],
  ],
  [
    "a refund lowers the tax in proportion",
    { price: 1000, tax: vat(20, true) },
    [],
    [{ takesOff: 120 }],
    [1080_00, 180_00],
  ],
  ["a refund without that figure takes nothing off", { price: 800 }, [], [{}], [800_00, 0]],
]) {
  test(title, () => {
    const { total, tax } = billOf(shoot, extras, refunds);
    assert.deepEqual([total, tax], expected);
  });
}

test("added tax and the sum always come to the total", () => {
  const [hundredths, thousandths] = [fc.nat(1_000_000_000), fc.nat(100_000)];
  fc.assert(
    fc.property(hundredths, thousandths, (price, rate) => {
      const { sum, tax, total } = billOf(
        { price: price / 100, tax: vat(rate / 1000, true) },
        [],
        [],
      );
      assert.deepEqual([tax, total], [Math.round((price * rate) / 100_000), sum + tax]);
    }),
    SEEDED,
  );
});
