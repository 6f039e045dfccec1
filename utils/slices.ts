import {
  unstable_LowPriority as LowPriority,
  unstable_scheduleCallback as scheduleCallback,
} from "scheduler";

import { inRuns } from "./collections";

const RUN_LENGTH = 200;
const SLICE_MS = 50;

/** Works through a list a run at a time, and lets the screen answer whenever that has taken a while. */
export async function inSlices<Item, Result>(
  items: readonly Item[],
  work: (run: Item[]) => Result,
  runLength = RUN_LENGTH,
): Promise<Result[]> {
  const results: Result[] = [];
  let resumedAt = performance.now();
  for (const run of inRuns(items, runLength)) {
    if (results.length > 0 && performance.now() - resumedAt > SLICE_MS) {
      // Not a timer: in the background Android stops those, and a browser slows them.
      await new Promise<void>((resume) => scheduleCallback(LowPriority, () => resume()));
      resumedAt = performance.now();
    }
    results.push(work(run));
  }
  return results;
}

export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, position: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await inSlices(items, (run) =>
    run.forEach((item) => results.push(convert(item, results.length))),
  );
  return results;
}

export async function filterInSlices<Item>(
  items: readonly Item[],
  keep: (item: Item) => boolean,
): Promise<Item[]> {
  return (await inSlices(items, (run) => run.filter(keep))).flat();
}
