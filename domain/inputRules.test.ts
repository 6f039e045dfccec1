import assert from "node:assert/strict";
import { test } from "node:test";

import { client, studioOf } from "@/dev/testing/records";

import { findClients } from "./clients/clientList";
import { moneyProblem, typedMoney } from "./inputRules";
import { readEmail } from "./sync/email";

test("an amount from a file and an address from any client are read past invisible marks", () => {
  assert.equal(moneyProblem("\u202d£1,2\ufe0d00\u202c", "£"), undefined);
  assert.equal(typedMoney("\u200f1,200 \u200f₪", "₪"), 1200_00);
  assert.equal(readEmail("\u202dMara@example.com\ufe0d\u202c"), "mara@example.com");
});

test("a phone that is pasted with invisible marks finds its client", () => {
  const mara = client("Mara", { phone: "+46 70 111 22 33" });
  assert.deepEqual(findClients(studioOf(mara), "\u202d070-111 22 33\u202c"), [mara]);
});
