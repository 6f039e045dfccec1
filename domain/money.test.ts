import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { SEEDED } from "@/dev/testing/records";

import { createFormats } from "./formats";
import { moneyProblem } from "./inputRules";
import { readMoney, toAmount, toHundredths } from "./money";

const hundredths = fc.integer({ min: 0, max: 1_000_000_000 });

for (const [typed, expected] of Object.entries({
  "249,50": 249.5,
  "２４９．５": 249.5,
  "٢٤٩٫٥": 249.5,
  "1 200": 1200,
  "1,200.50": 1200.5,
  "1.200,50": 1200.5,
  $800: 800,
  "1,200": 1200,
  "1.200": 1200,
  "1'200.5": 1200.5,
  "12,34,567": 1234567,
  "1\u202f200,50 €": 1200.5,
  "800 kr": 800,
  "kr. 800": 800,
  "Rs.500": 500,
  "800:-": 800,
  "800,-": 800,
  "US$ 5": 5,
  "5 EUR": 5,
  ".5": 0.5,
  "$.50": 0.5,
  "12.": 12,
  " 0 ": 0,
  "10,000,000.00": 10_000_000,
})) {
  test(`"${typed}" is ${expected}`, () => assert.equal(readMoney(typed), toHundredths(expected)));
}

for (const typed of [
  "12abc",
  "-5",
  "$-5",
  "0.125",
  "1e3",
  "5k",
  "1,2,3",
  "1.200.50",
  "12 34",
  "1234,567",
  "$",
  ".",
  "(5)",
  "10000000.01",
]) {
  test(`"${typed}" is an error`, () => assert.match(moneyProblem(typed, "$"), /amount/));
}

test("the user's own symbol may be typed", () => assert.equal(readMoney("40 ден", "ден"), 4000));

test("an amount survives being stored", () => {
  fc.assert(
    fc.property(
      hundredths,
      (value) => toHundredths(JSON.parse(JSON.stringify(toAmount(value)))) === value,
    ),
    SEEDED,
  );
});

test("whatever is shown in any locale reads back the same", () => {
  const tags = [
    "en-US",
    "sv-SE",
    "de-DE",
    "de-CH",
    "fr-FR",
    "en-IN",
    "pt-BR",
    "ar-EG",
    "ja-JP",
    "es-ES",
  ];
  const everyFormat = tags.map((languageTag) =>
    createFormats({ languageTag, currencySymbol: "kr" }),
  );
  fc.assert(
    fc.property(hundredths, fc.constantFrom(...everyFormat), (value, { money, editableMoney }) => {
      assert.equal(readMoney(money(value)), value);
      assert.equal(readMoney(editableMoney(value)), value);
    }),
    SEEDED,
  );
});
