import assert from "node:assert/strict";
import { test } from "node:test";

import { createPostponer } from "./postponer";

test("a job runs once however often it is added, and adding never puts it off", ({ mock }) => {
  mock.timers.enable({ apis: ["setTimeout"] });
  const [postpone, job] = [createPostponer(300), mock.fn()];
  const runsAfter = [200, 100, 299, 1].map((wait) => {
    postpone(job);
    mock.timers.tick(wait);
    return job.mock.callCount();
  });
  assert.deepEqual(runsAfter, [0, 1, 1, 2]);
});
