import assert from "node:assert/strict";
import { test } from "node:test";

import { mapInSlices } from "./slices";

const numbers = Array.from({ length: 1001 }, (_, number) => number);

for (const [title, step, interrupted] of [
  ["slow work lets other work in, and goes on while timers stand still", 100, true],
  ["quick work runs straight through", 0, false],
]) {
  test(title, async (context) => {
    let [clock, otherWorkRan] = [0, false];
    context.mock.method(performance, "now", () => (clock += step));
    context.mock.timers.enable({ apis: ["setTimeout"] });
    setImmediate(() => (otherWorkRan = true));
    assert.deepEqual(
      await mapInSlices(numbers, (number, position) => number + position),
      numbers.map((number) => 2 * number),
    );
    assert.equal(otherWorkRan, interrupted);
  });
}
