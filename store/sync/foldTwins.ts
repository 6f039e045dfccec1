import { AUTOMATIC } from "@/domain/sync/history";
import { twinFolds } from "@/domain/sync/twins/twinEdits";

import type { Planner } from "../createPlanner";
import { storeChanges, type Writing } from "../writing";

/** Makes one copy of what several devices imported. Whichever device does it writes the same. */
export async function foldTwins(planner: Planner): Promise<void> {
  async function foldSome(writing: Writing): Promise<boolean> {
    const changes = twinFolds(planner.state.getState().studio);
    return (await storeChanges(writing, changes, AUTOMATIC)).length > 0;
  }
  while (await planner.write(foldSome));
}
