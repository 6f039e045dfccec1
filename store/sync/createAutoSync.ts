import { newConflicts } from "@/domain/sync/earlierVersions";
import { HOUR_IN_MS } from "@/domain/time";
import { explainError } from "@/services/errors/explainError";
import { failedAs, ServerFailure } from "@/services/sync/syncApi";
import { coalesced } from "@/utils/queue";
import { counted } from "@/utils/text";

import type { ErrorLog } from "../createErrorLog";
import type { Planner } from "../createPlanner";
import { purgeDevice } from "../purge";
import type { Sync } from "./createSync";

/** Lets the screen show the edit first. */
const PAUSE_AFTER_EDIT = 100;

export interface AutoSyncServices {
  /** Shows a toast, which may lead to a screen. */
  tell(message: string, leadsTo?: "SignIn" | "Versions"): void;
  log: Pick<ErrorLog, "record">;
  isOffline(): boolean;
}

export interface AutoSync {
  /** For "Sync now" and pulling down, which always try and always answer. */
  now(): Promise<void>;
  /** For a launch, or a return to the foreground or the network. Each failure is reported. */
  onReturn(): Promise<void>;
  /** For an edit, news or the clock, whose failures would nag wherever the signal comes and goes. */
  quietly(): Promise<void>;
}

/** Decides when to sync and purge, and what to tell the user of it. */
export function createAutoSync(
  planner: Planner,
  sync: Sync,
  { tell, log, isOffline }: AutoSyncServices,
): AutoSync {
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

  /** Keeps it on show in Settings. Gives whether it is news. */
  function showRefusal(refusal: string | undefined): boolean {
    const isNews = refusal !== sync.state.getState().refusal;
    sync.state.setState({ refusal });
    return isNews;
  }

  function tellOfFailure(error: unknown, manner: keyof AutoSync): void {
    void log.record("sync", error);
    const isNewLimit = failedAs("limited", error) && showRefusal((error as ServerFailure).message);
    if (failedAs("unauthorised", error)) {
      // Not when the user has just signed out, or deleted the account, under a running sync.
      if (sync.state.getState().hasLostToken)
        tell("Sync failed, as you were signed out. Your data is safe on this device.", "SignIn");
    } else if (isNewLimit || manner !== "quietly") {
      tell(
        error instanceof ServerFailure
          ? `Sync failed. ${error.message} Your data is safe on this device.`
          : explainError("sync", error),
      );
    }
  }

  async function attempt(manner: keyof AutoSync): Promise<void> {
    if (!planner.flags.state.getState().syncEnabled) return purgeIfDue();
    if (manner !== "now" && isOffline()) return;
    const refusals = await sync.run();
    // Only now: the clock is known, and no newer edit is waiting to revive what would go.
    await purgeIfDue();
    if (!refusals) return;
    const [refusal] = refusals;
    const isNews = showRefusal(refusal);
    if (refusal === undefined) return manner === "now" ? tellOfSuccess() : undefined;
    if (isNews || manner !== "quietly")
      tell(`${counted(refusals.length, "change")} could not be synced. ${refusal}`);
  }

  const inManner = (manner: keyof AutoSync) => (): Promise<void> =>
    attempt(manner).catch((error: unknown) => tellOfFailure(error, manner));
  const quietly = coalesced(inManner("quietly"));

  planner.state.subscribe(({ edits }, before) => {
    if (edits !== before.edits && planner.flags.state.getState().syncEnabled)
      setTimeout(quietly, PAUSE_AFTER_EDIT);
  });

  return { now: coalesced(inManner("now")), onReturn: coalesced(inManner("onReturn")), quietly };
}
