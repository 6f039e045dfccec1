import assert from "node:assert/strict";
import { test } from "node:test";

import { playHistory } from "@/dev/testing/simulation/history";

const first = Number(process.env.FIRST_HISTORY ?? 1);
const count = Number(process.env.HISTORIES ?? 300);

test(`in ${count} histories all devices end equal, with nothing lost and nothing revived`, async () => {
  const failures = [];
  for (let seed = first; seed < first + count; seed++) {
    await playHistory(seed).catch(({ message }) =>
      failures.push(`${seed}: ${message.split("\n")[0]}`),
    );
  }
  assert.equal(failures.length, 0, `${failures.length} failed. ${failures.slice(0, 5).join("; ")}`);
});
