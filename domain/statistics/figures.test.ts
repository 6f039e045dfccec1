import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import { parse } from "papaparse";

import { anyStudio } from "@/dev/testing/arbitraries";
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

import { accountOf } from "../clients/clientHistory";
import { attentionItems } from "../followUp/attention";
import { readMoney } from "../money";
import { statementOf } from "../payments/statement";
import { planOf } from "../shoots/schedule";
import { cashCsv, shootsCsv } from "../transfer/spreadsheets";
import { bookingReport } from "./bookings";
import { cashReport, cashWarning } from "./cash";
import { periodAround, yearBefore } from "./period";

const ALWAYS = { kind: "custom", from: "2025-01-01", to: "2028-12-31" };
const sum = (items, of) => items.reduce((all, item) => all + of(item), 0);
const column = (csv, name) =>
  sum(parse(csv.join(""), { header: true, skipEmptyLines: true }).data, (row) =>
    Math.round(row[name] * 100),
  );

test("Today, clients, Statistics, statements and spreadsheets agree on every figure", async () => {
  await fc.assert(
    fc.asyncProperty(anyStudio, async (records) => {
      const studio = studioOf(...records);
      const shoots = studio.shoot.rows();
      const { booked, remaining } = bookingReport(studio, ALWAYS).totals;
      const accounts = studio.client.rows().map(({ id }) => accountOf(studio, id));
      const askedFor = (each) =>
        readMoney(
          /Balance to pay.*?"right">(.*?)</s.exec(
            statementOf(studio, each, at("12:00"), formats).page,
          )?.[1] ?? "0",
        );

      assert.equal(
        sum([...new Set(shoots.map(({ date }) => date))], (day) => planOf(studio, day).earnings),
        booked,
      );
      assert.equal(
        sum(accounts, (account) => account.booked),
        booked,
      );
      for (const owed of [
        sum(accounts, (account) => account.owed),
        sum(shoots, askedFor),
        column(await shootsCsv(studio, formats), "Remaining"),
      ]) {
        assert.equal(owed, remaining);
      }
      for (const item of attentionItems(studio, at("12:00")).filter(
        ({ about }) => about === "balance",
      )) {
        assert.equal(item.amount, askedFor(item.shoot));
      }

      const live = (kind) => records.filter((each) => each.kind === kind && !each.deleted);
      const counted = live("payment").filter(({ shootId }) =>
        live("shoot").some(({ id }) => id === shootId),
      );
      const net =
        sum(counted, ({ amount }) => Math.round(amount * 100)) -
        sum(live("expense"), ({ amount }) => Math.round(amount * 100));
      const { flow, months } = cashReport(studio, ALWAYS);
      for (const figure of [
        flow.net,
        flow.moneyIn - flow.refunds - flow.expenses,
        sum(months, (month) => month.flow.net),
        column(await cashCsv(studio, ALWAYS, formats), "Amount"),
      ]) {
        assert.equal(figure, net);
      }
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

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
    [{ moneyIn: 30000, refunds: 10000, expenses: 2050, net: 17950 }, 4000],
  );
  assert.match(cashWarning(payments, formats), /£340 paid in 2026, 2027 and £100 refunded in 2027/);
});

test("February is compared with the whole of the February before", () => {
  assert.deepEqual(
    ["2028", "2029"].map((year) => yearBefore(periodAround("month", `${year}-02-01`)).to),
    ["2027-02-28", "2028-02-29"],
  );
});
