import assert from "node:assert/strict";
import { test } from "node:test";

import { networkOf } from "./network";

test("one subscriber is one network, however the address is written", () => {
  const subscribers = [
    ["192.0.2.1", "::ffff:192.0.2.1", "192.0.2.1:50123"],
    ["192.0.2.2", "::ffff:192.0.2.2"],
    ["2001:db8:1::1", "2001:DB8:1:ff00::2", "[2001:db8:1::1]:50123"],
    ["2001:db8:2::1"],
    ["", "hidden"],
  ];
  for (const forms of subscribers) assert.equal(new Set(forms.map(networkOf)).size, 1, forms[0]);
  assert.equal(new Set(subscribers.flat().map(networkOf)).size, subscribers.length);
});
