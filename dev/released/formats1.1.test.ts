// What version 1.1.0 stored and showed: every kind and field. It is never edited to suit new code.
import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { accountOf } from "@/domain/clients/clientHistory";
import { balanceOf } from "@/domain/payments/balance";
import { bookingReport } from "@/domain/statistics/bookings";
import { cashReport } from "@/domain/statistics/cash";
import { periodAround } from "@/domain/statistics/period";

import { deviceWith } from "../testing/device";
import { TODAY } from "../testing/records";
import {
  browserOfFormat1,
  phoneOfFormat1,
  restoredFrom,
  serverAtMigration,
} from "../testing/releasedStores";

const backup = readFileSync("dev/released/backup1.1.json", "utf8");
const { records } = JSON.parse(backup);

const MIGRATIONS = {
  "0001_accounts-and-records.sql": "28fd67e132f53ebc",
  "0002_account-limits.sql": "b7acbc0371b032b3",
  "0003_a-code-for-each-asker.sql": "cb882099587563b1",
};

function figuresOf(studio) {
  const year = periodAround("year", TODAY);
  const { booked, received, remaining } = bookingReport(studio, year).totals;
  const { moneyIn, refunds, expenses, net } = cashReport(studio, year).flow;
  const wedding = balanceOf(studio, studio.shoot.get("wedding"));
  return {
    wedding: { total: wedding.total, remaining: wedding.remaining },
    owedByAda: accountOf(studio, "ada").owed,
    year: { booked, received, remaining },
    cash: { moneyIn, refunds, expenses, net },
  };
}

const SHOWN_BY_1_1 = {
  // 2,000 + 4 × 12.50 − 100, with 20% on top, less a refund of 60.
  wedding: { total: 228_000, remaining: 74_000 },
  owedByAda: 74_000,
  year: { booked: 308_050, received: 174_025, remaining: 134_025 },
  cash: { moneyIn: 195_025, refunds: 11_000, expenses: 4010, net: 180_015 },
};

async function assertWhole(device) {
  assert.deepEqual(new Set(await device.everything()), new Set(records));
  const studio = device.studio();
  for (const { kind, id, deleted } of records) assert.equal(!studio[kind].get(id), deleted, id);
  assert.deepEqual(figuresOf(studio), SHOWN_BY_1_1);
}

test("a backup made with 1.1 is restored whole, with its totals", async () => {
  await assertWhole(await restoredFrom(backup));
});

test("what 1.1 stored on a phone or in a browser opens whole, with its totals", async () => {
  for (const layOut of [phoneOfFormat1, browserOfFormat1])
    await assertWhole(await deviceWith([], { storage: await layOut(records) }));
});

test("a server's database at migration 0003 serves everything, with its totals", async (context) => {
  const bytes = Buffer.byteLength(JSON.stringify(records));
  const size = `UPDATE accounts SET live_bytes = ${bytes}, total_bytes = ${bytes}`;
  const { sync } = await serverAtMigration(context, 3, records, size);
  await assertWhole(await deviceWith((await sync("token")).changes));
});

test("a released migration never changes, since no server would run it again", () => {
  for (const [file, hash] of Object.entries(MIGRATIONS)) {
    const sql = readFileSync(`server/migrations/${file}`, "utf8").replaceAll("\r\n", "\n");
    assert.equal(createHash("sha256").update(sql).digest("hex").slice(0, 16), hash, file);
  }
});
