import {
  unstable_LowPriority as LowPriority,
  unstable_scheduleCallback as scheduleCallback,
} from "scheduler";

import { inRuns } from "./collections";

const RUN_LENGTH = 200;
const SLICE_MS = 12;

/** Shared by all jobs, since one that follows another runs on in the same slice. */
let resumedAt = 0;

/** Lets the screen answer, if it has had no turn for a while. */
export async function giveWay(): Promise<void> {
  if (performance.now() - resumedAt <= SLICE_MS) return;
  // Not a timer: in the background Android stops those, and a browser slows them.
  await new Promise<void>((resume) => scheduleCallback(LowPriority, () => resume()));
  resumedAt = performance.now();
}

/** Works through a list a run at a time, and gives way around each. A single run is just done. */
export async function inSlices<Item, Result>(
  items: readonly Item[],
  work: (run: Item[]) => Result,
  runLength = RUN_LENGTH,
): Promise<Result[]> {
  const runs = inRuns(items, runLength);
  if (runs.length <= 1) return runs.map((run) => work(run));
  const results: Result[] = [];
  for (const run of runs) {
    await giveWay();
    results.push(work(run));
  }
  await giveWay();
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
