import { AppState } from "react-native";

import { readDeviceZone } from "@/services/clock";
import { watchUncaughtErrors } from "@/services/errors/uncaught";
import { removeOldCopies } from "@/services/files/cachedCopies";
import { watchSmallStorage } from "@/services/sync/otherTabs";
import { presence, watchPresence } from "@/services/sync/presence";
import { createPostponer } from "@/utils/postponer";

import { errorLog, inBackground } from "./errors";
import { watchForRepeatedNumbers } from "./invoiceActions";
import { keepPhoneCalendar } from "./phoneCalendar/calendarKeeper";
import { account, autoSync, currentStudio, issuer, planner, services, sync } from "./planner";
import { keepInStep } from "./sync/keepInStep";
import { warmUp } from "./warmUp";

const inAMoment = createPostponer(1000);

const isOpen = (): boolean => planner.state.getState().phase === "open";

let onFirstScreen: (() => void) | undefined;

export const noteFirstScreen = (): void => onFirstScreen?.();

export async function openApp(drawn?: Promise<void>): Promise<void> {
  await planner.open(drawn);
  if (!isOpen()) return;
  void warmUp(currentStudio);
  inBackground(removeOldCopies());
  // If this fails, the sync after it fails too, and says so.
  await account.open().catch((error: unknown) => errorLog.record("sync", error));
  inBackground(issuer.resume());
  await autoSync.onReturn();
}

function keepLaunchCacheFresh(): void {
  // Without one the next launch is slower, and that is all.
  const renew = (): void =>
    void planner.renewLaunchCache().catch((error: unknown) => errorLog.record("tidy", error));
  planner.state.subscribe(({ studio }, before) => studio !== before.studio && inAMoment(renew));
  // A phone's timers stop in the background.
  AppState.addEventListener("change", (state) => state === "background" && renew());
}

function logErrors(): void {
  watchUncaughtErrors((error) => errorLog.record("unknown", error));
  planner.state.subscribe(({ phase, failure }, before) => {
    if (phase === "failed" && failure !== before.failure) void errorLog.record("open", failure);
  });
}

/** Called once, at launch. */
export function startApp(): void {
  logErrors();
  readDeviceZone();
  inBackground(watchPresence());
  keepInStep({ planner, sync, autoSync, services, presence });
  watchSmallStorage(() => inBackground(planner.flags.load().then(sync.refresh)));
  keepLaunchCacheFresh();
  watchForRepeatedNumbers();
  keepPhoneCalendar();
  void openApp(new Promise((resolve) => (onFirstScreen = resolve)));
}
