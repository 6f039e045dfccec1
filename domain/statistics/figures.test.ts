import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import { parse } from "papaparse";

import { anyStudio } from "@/dev/testing/arbitraries";
import { cents, reckon, sum } from "@/dev/testing/reckon";
import { at, formats, SEEDED, studioOf } from "@/dev/testing/records";

import { accountOf } from "../clients/clientHistory";
import { statementOf } from "../documents/statement";
import { attentionItems } from "../followUp/attention";
import { launchRecordsOf } from "../launchRecords";
import { balanceOf } from "../payments/balance";
import { unpaidIn } from "../payments/unpaid";
import { withRecords } from "../studio";
import { todayPlanOf } from "../today/todayPlan";
import { cashCsv, shootsCsv } from "../transfer/spreadsheets";
import { bookingReport } from "./bookings";
import { cashReport } from "./cash";

const ALWAYS = { kind: "custom", from: "2025-01-01", to: "2028-12-31" };
const all = (items, figure) => sum(items, (item) => item[figure]);
const rowsOf = (csv) => parse(csv.join(""), { header: true, skipEmptyLines: true }).data;
const column = (rows, name) => sum(rows, (row) => cents(row[name]));
const live = (records, kind) => records.filter((each) => each.kind === kind && !each.deleted);
const isActive = ({ shoot }) => shoot.status !== "cancelled";

function checkStatistics(studio, active) {
  const { totals, chart, byType, byStatus } = bookingReport(studio, ALWAYS);
  assert.deepEqual(totals, {
    count: active.length,
    booked: all(active, "total"),
    deposits: all(active, "deposit"),
    received: all(active, "received"),
    remaining: all(active, "remaining"),
  });
  for (const shares of [chart.columns, byType, byStatus])
    assert.equal(all(shares, "sum"), all(active, "total"));
  assert.equal(unpaidIn(studio).length, active.filter(({ remaining }) => remaining > 0).length);
}

function checkClients(studio, active) {
  for (const { id } of studio.client.rows()) {
    const theirs = active.filter(({ shoot }) => shoot.clientId === id);
    const { booked, owed } = accountOf(studio, id);
    assert.deepEqual([booked, owed], [all(theirs, "total"), all(theirs, "remaining")]);
  }
}

function checkToday(studio, active) {
  for (const day of active.slice(0, 2).map(({ shoot }) => shoot.date)) {
    const expected = all(
      active.filter(({ shoot }) => shoot.date === day),
      "total",
    );
    for (const from of [studio, studioOf(...launchRecordsOf(studio, day, day))])
      assert.equal(todayPlanOf(from, at("12:00", day)).earnings, expected);
  }
  // In the end all is overdue, unless it was only pencilled in.
  const agreed = active.filter(({ shoot, paid }) => shoot.status !== "planned" || paid > 0);
  assert.equal(
    all(attentionItems(studio, at("12:00", ALWAYS.to), "balance"), "amount"),
    all(agreed, "remaining"),
  );
}

function checkStatement(studio, expected) {
  const { shoot, total, paid, remaining } = expected;
  const { balance, lines, sums, ledgers } = statementOf(studio, shoot, at("12:00"), formats);
  const totalAt = sums.findIndex(({ isTotal }) => isTotal);
  const [payments, plan] = ledgers.map(({ entries }) => entries).reverse();
  assert.equal(balance.amount, isActive(expected) && remaining > 0 ? remaining : paid);
  assert.equal(Math.max(all(lines, "amount"), 0), expected.lines);
  assert.equal(sums[totalAt].amount, total);
  assert.equal(totalAt > 0 ? all(sums.slice(0, totalAt), "amount") : expected.lines, total);
  assert.equal(sums.findLast(({ label }) => label.endsWith("%"))?.amount ?? 0, expected.tax);
  assert.equal(Math.max(all(payments, "amount"), 0), paid);
  if (plan?.length) assert.equal(all(plan, "amount"), total);
}

async function checkShoots(studio, shoots) {
  const rows = rowsOf(await shootsCsv(studio, formats));
  for (const expected of shoots) {
    const { shoot, total, deposit, paid, remaining } = expected;
    const balance = balanceOf(studio, shoot);
    const row = rows.find((each) => each["Shoot key"] === `SD-${shoot.id}`);
    assert.deepEqual(
      [balance.total, balance.paidAmount, balance.remaining],
      [total, paid, remaining],
    );
    assert.deepEqual([row.Total, row.Deposit, row.Paid, row.Remaining].map(cents), [
      total,
      deposit,
      paid,
      isActive(expected) ? remaining : 0,
    ]);
    checkStatement(studio, expected);
  }
}

async function checkCash(studio, shoots, records) {
  const payments = live(records, "payment").filter(({ shootId }) =>
    shoots.some(({ shoot }) => shoot.id === shootId),
  );
  const net = column(payments, "amount") - column(live(records, "expense"), "amount");
  const tax = all(shoots, "taxReceived");
  const { flow, months } = cashReport(studio, ALWAYS);
  const monthly = months.map((month) => month.flow);
  const rows = rowsOf(await cashCsv(studio, ALWAYS, formats));
  assert.deepEqual([flow.net, flow.tax], [net, tax]);
  assert.equal(flow.moneyIn - flow.refunds - flow.expenses, net);
  assert.deepEqual([all(monthly, "net"), all(monthly, "tax")], [net, tax]);
  assert.deepEqual([column(rows, "Amount"), column(rows, "Tax in amount")], [net, tax]);
}

async function checkEveryFigure(studio, records) {
  const shoots = live(records, "shoot").map((shoot) => ({ shoot, ...reckon(records, shoot) }));
  for (const check of [checkStatistics, checkClients, checkToday])
    check(studio, shoots.filter(isActive));
  await checkShoots(studio, shoots);
  await checkCash(studio, shoots, records);
}

test("every screen, the statement and both spreadsheets agree with an independent sum", async () => {
  await fc.assert(
    fc.asyncProperty(anyStudio, async (records) => {
      // Extras arrive last, so that whatever is remembered has to follow them.
      const before = studioOf(...records.filter(({ kind }) => kind !== "extra"));
      for (const report of [bookingReport, cashReport, unpaidIn]) report(before, ALWAYS);
      const extras = records.filter(({ kind }) => kind === "extra");
      await checkEveryFigure(withRecords(before, extras), records);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});
