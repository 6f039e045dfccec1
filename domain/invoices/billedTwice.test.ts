import assert from "node:assert/strict";
import { test } from "node:test";

import { billedJob } from "@/dev/testing/billing";
import { at, formats, TODAY } from "@/dev/testing/records";

import { attentionInWords, attentionItems } from "../followUp/attention";

const warnings = ({ studio }) =>
  attentionItems(studio, at("08:00"), "billedTwice").map((item) =>
    attentionInWords(item, { studio, formats, today: TODAY }),
  );

test("the same lines on two devices' invoices need attention until one is credited", () => {
  const job = billedJob({ price: 800 });
  [job.draft(), job.draft()].forEach(job.store);
  assert.deepEqual(warnings(job), ["Its invoices come to £800 more than its total"]);
  job.credit();
  assert.deepEqual(warnings(job), []);
});

test("a raised price is not invoiced twice, and neither is an album that was partly refunded", () => {
  const [raised, refunded] = [billedJob({ price: 800 }), billedJob({ price: 800 })];
  raised.invoice();
  raised.change({ price: 900 });
  raised.invoice();
  refunded.invoice();
  refunded.sell("Album", 600);
  refunded.invoice();
  refunded.pay(1400);
  refunded.pay(-100, { takesOff: 100 });
  assert.deepEqual([raised, refunded].flatMap(warnings), []);
});
