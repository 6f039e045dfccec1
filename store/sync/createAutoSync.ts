import { newConflicts } from "@/domain/sync/earlierVersions";
import { HOUR_IN_MS } from "@/domain/time";
import { explainError } from "@/services/errors/explainError";
import { ServerFailure } from "@/services/sync/syncApi";
import { counted } from "@/utils/text";

import type { ErrorLog } from "../createErrorLog";
import type { Planner } from "../createPlanner";
import { purgeDevice } from "../purge";
import type { Sync } from "./createSync";

const PAUSE_AFTER_EDIT = 1500;

/** Shows a toast, which may lead to a screen. */
export type Tell = (message: string, leadsTo?: "SignIn" | "Versions") => void;

export interface AutoSync {
  /** For "Sync now", which always answers. */
  now(): Promise<void>;
  /** For a routine look, whose failures would nag wherever the signal comes and goes. */
  routinely(): Promise<void>;
  /** For every other trigger. A run of failures is reported once. */
  quietly(): Promise<void>;
}

/** Decides when to sync and purge, and what to tell the user of it. */
export function createAutoSync(planner: Planner, sync: Sync, tell: Tell, log: ErrorLog): AutoSync {
  let complained = false;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let purgedAt = 0;

  async function purgeIfDue(): Promise<void> {
    const [now] = planner.earliestStamp();
    if (Math.abs(now - purgedAt) < HOUR_IN_MS) return;
    purgedAt = now;
    // Nothing is lost by a purge that fails, and the next one makes up for it.
    await purgeDevice(planner)
      .then(sync.refresh)
      .catch((error: unknown) => log.record("tidy", error));
  }

  function tellOfSuccess(): void {
    const { length } = newConflicts(planner.state.getState().studio);
    if (length === 0) tell("Everything is synced");
    else tell(`Synced. ${counted(length, "change was", "changes were")} overruled.`, "Versions");
  }

  async function attempt(manner: keyof AutoSync): Promise<void> {
    const asked = manner === "now";
    function complain(message: string): void {
      if (manner === "routinely") return;
      if (asked || !complained) tell(message);
      complained = true;
    }

    clearTimeout(pause);
    if (!planner.flags.state.getState().syncEnabled) return purgeIfDue();
    try {
      const refusals = await sync.run();
      if (!refusals) return await purgeIfDue();
      // Only now: the clock is known, and no newer edit is waiting to revive what would go.
      await purgeIfDue();
      if (refusals.length > 0)
        return complain(
          `${counted(refusals.length, "change")} could not be synced. ${refusals[0]}`,
        );
      complained = false;
      if (asked) tellOfSuccess();
    } catch (error) {
      void log.record("sync", error);
      if (!(error instanceof ServerFailure)) complain(explainError("sync", error));
      else if (error.reason !== "unauthorised")
        complain(`Sync failed. ${error.message} Your data is safe on this device.`);
      else if (!sync.state.getState().signedIn)
        tell("Sync failed, as you were signed out. Your data is safe on this device.", "SignIn");
    }
  }

  planner.state.subscribe(({ edits }, before) => {
    if (edits === before.edits || !planner.flags.state.getState().syncEnabled) return;
    clearTimeout(pause);
    pause = setTimeout(() => void attempt("quietly"), PAUSE_AFTER_EDIT);
  });

  return {
    now: () => attempt("now"),
    routinely: () => attempt("routinely"),
    quietly: () => attempt("quietly"),
  };
}
