import assert from "node:assert/strict";
import { test } from "node:test";

import { client, formats, payment, record, shoot, studioOf, TODAY } from "@/dev/testing/records";

import { createFormats } from "../formats";
import { cashCsv } from "../transfer/spreadsheets";
import { cashReport, cashWarning } from "./cash";
import { periodAround, yearBefore } from "./period";

test("Cash counts a kept deposit on the day it was paid, beside the year before", () => {
  const cancelled = shoot(client("Mara"), { status: "cancelled", price: 900, date: "2028-01-01" });
  const payments = [
    payment(cancelled, 300),
    payment(cancelled, -100),
    payment(cancelled, 40, { date: "2026-06-30" }),
  ];
  const studio = studioOf(
    cancelled,
    ...payments,
    record("expense", { date: TODAY, amount: 20.5, category: "Travel" }),
  );
  const { flow, lastYear } = cashReport(studio, periodAround("month", TODAY));
  assert.deepEqual(
    [flow, lastYear.net],
    [{ moneyIn: 30000, refunds: 10000, expenses: 2050, net: 17950, tax: 0 }, 4000],
  );
  assert.match(cashWarning(payments, formats), /£340 paid in 2026, 2027 and £100 refunded in 2027/);
});

test("February is compared with the whole of the February before", () => {
  assert.deepEqual(
    ["2028", "2029"].map((year) => yearBefore(periodAround("month", `${year}-02-01`)).to),
    ["2027-02-28", "2028-02-29"],
  );
});

const YEAR = periodAround("year", TODAY);
const VAT = { name: "VAT", rate: 20, added: false };

/** A shoot of 100, with a payment a month. `[amount, takesOff]` is a refund. */
function paidMonthly(tax, ...amounts) {
  const booked = shoot(client("Mara"), { price: 100, tax });
  const payments = amounts.map((each, at) => {
    const [amount, takesOff] = [each].flat();
    return payment(booked, amount, { date: `2027-0${at + 1}-01`, takesOff });
  });
  return [booked, ...payments];
}

for (const [what, amounts, expected] of [
  ["payments add up to exactly the shoot's tax", [33.33, 33.33, 33.34], [556, 555, 556]],
  ["a refund takes its share back in its own month", [100, [-40, 40]], [1667, -667]],
  ["a bounced payment takes all of its tax back", [100, -100, 100], [1667, -1667, 1667]],
  ["an overpayment holds no tax, coming or going", [100, 20, -20], [1667, 0, 0]],
]) {
  test(`in Cash, ${what}`, () => {
    const { months } = cashReport(studioOf(...paidMonthly(VAT, ...amounts)), YEAR);
    assert.deepEqual(
      months.map(({ flow }) => flow.tax),
      expected,
    );
  });
}

test("Cash and its CSV name a tax only where there is one", async () => {
  const gst = { name: "=GST", rate: 7.5, added: true };
  const studioWith = (...taxes) => studioOf(...taxes.flatMap((tax) => paidMonthly(tax, 107.5)));
  assert.deepEqual(
    [[undefined], [VAT, undefined], [VAT, gst]].map(
      (taxes) => cashReport(studioWith(...taxes), YEAR).taxName,
    ),
    [undefined, "VAT", "tax"],
  );
  const german = createFormats({ languageTag: "de-DE", currencySymbol: "€" });
  const csvWith = async (tax) => (await cashCsv(studioWith(tax), YEAR, german)).join("");
  assert.doesNotMatch(await csvWith(undefined), /tax/i);
  assert.match(await csvWith(gst), /Amount less tax\r\n.*;"107,50";.*;'=GST;"7,5";"7,50";100\r\n/);
});
