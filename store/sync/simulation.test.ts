import assert from "node:assert/strict";
import { test } from "node:test";

import { playHistory } from "@/dev/testing/simulation/history";

const first = Number(process.env.FIRST_HISTORY ?? 1);
const histories = Number(process.env.HISTORIES ?? 300);

async function play(count, options) {
  const failures = [];
  for (let seed = first; seed < first + count; seed++) {
    await playHistory(seed, options).catch(({ message }) =>
      failures.push(`${seed}: ${message.split("\n")[0]}`),
    );
  }
  assert.equal(failures.length, 0, `${failures.length} failed. ${failures.slice(0, 8).join("\n")}`);
}

test(`in ${histories} histories each field has its newest value, each loss is reported and no payment is lost`, () =>
  play(histories, { mixed: false }));

test("in a quarter as many with version 1.0 in use, all end equal and keep every payment", () =>
  play(Math.ceil(histories / 4), { mixed: true }));
