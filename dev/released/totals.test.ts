// The expected figures are what version 1.0.0's own code gave. They are never edited to suit new code.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { accountOf } from "@/domain/clients/clientHistory";
import { balanceOf } from "@/domain/payments/balance";
import { planOf } from "@/domain/shoots/schedule";
import { bookingReport } from "@/domain/statistics/bookings";
import { cashReport } from "@/domain/statistics/cash";
import { periodAround } from "@/domain/statistics/period";

import { payment, record, shoot, studioOf, TODAY } from "../testing/records";

const BOOKINGS = [
  ["unpaid", "planned", 350, 100],
  ["short", "confirmed", 450.5, 150, 50.25],
  ["secured", "confirmed", 3200, 800, 800],
  ["refunded", "completed", 800, 200, 800, -99.5],
  ["overpaid", "completed", 300, 0, 200, 145],
  ["refunded twice", "completed", 100, 0, 100, -100, -100],
  ["free", "completed", 0, 0],
  ["kept", "cancelled", 900, 300, 300, -100],
];

const records = [
  ...JSON.parse(readFileSync("dev/released/backup1.json", "utf8")).records,
  ...BOOKINGS.flatMap(([id, status, price, deposit, ...amounts]) => [
    shoot({ id: "zoe" }, { id, status, price, deposit }),
    ...amounts.map((amount) => payment({ id }, amount)),
  ]),
];

function figuresOf(studio) {
  const year = periodAround("year", TODAY);
  const { totals, byType, byStatus } = bookingReport(studio, year);
  const { moneyIn, refunds, expenses, net } = cashReport(studio, year).flow;
  return {
    today: planOf(studio, TODAY).earnings,
    client: accountOf(studio, "zoe"),
    totals,
    shares: [...byType, ...byStatus].map(({ name, sum }) => `${name} ${sum}`),
    cash: { moneyIn, refunds, expenses, net },
    shoots: ["evening", ...BOOKINGS.map(([id]) => id)].map((id) => {
      const { status, remaining, overpaid } = balanceOf(studio, studio.shoot.get(id));
      return `${id}: ${status}, ${remaining - overpaid}`;
    }),
  };
}

const SHOWN_BY_1_0 = {
  today: 600100,
  client: { shootCount: 9, booked: 600100, owed: 395000 },
  totals: { count: 8, booked: 600100, deposits: 145000, received: 205100, remaining: 395000 },
  shares: [
    "Portrait 520050",
    "Newborn 80050",
    "Planned 35000",
    "Confirmed 365050",
    "Completed 200050",
  ],
  cash: { moneyIn: 264550, refunds: 44950, expenses: 4010, net: 215590 },
  shoots: [
    "evening: deposit paid, 60025",
    "unpaid: unpaid, 35000",
    "short: partly paid, 40025",
    "secured: deposit paid, 240000",
    "refunded: deposit paid, 9950",
    "overpaid: paid, -4500",
    "refunded twice: unpaid, 10000",
    "free: paid, 0",
    "kept: partly paid, 70000",
  ],
};

test("a studio made with 1.0 shows the totals that it did, even once it charges tax", () => {
  const tax = record("settings", {
    id: "settings-tax",
    tax: { name: "VAT", rate: 20, added: true },
  });
  for (const studio of [studioOf(...records), studioOf(...records, tax)])
    assert.deepEqual(figuresOf(studio), SHOWN_BY_1_0);
});
