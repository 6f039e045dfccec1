import type { StoreApi } from "zustand/vanilla";

import { MINUTE_IN_MS } from "@/domain/time";

import type { Planner } from "../createPlanner";
import type { AutoSync } from "./createAutoSync";
import type { Sync, SyncServices } from "./createSync";
import { watchServer } from "./watchServer";

interface Parts {
  planner: Planner;
  sync: Sync;
  autoSync: AutoSync;
  services: SyncServices;
  presence: StoreApi<{ inFront: boolean; online: boolean }>;
}

/** Syncs on every return, on news from the server and by the clock. Gives the function that ends it. */
export function keepInStep({ planner, sync, autoSync, services, presence }: Parts): () => void {
  // Before that, unloaded flags would pass for sync being off.
  const isOpen = (): boolean => planner.state.getState().phase === "open";
  let watch: AbortController | undefined;

  function watchIfOfUse(): void {
    const { inFront, online } = presence.getState();
    const isOfUse =
      inFront &&
      online &&
      sync.state.getState().signedIn &&
      planner.flags.state.getState().syncEnabled;
    if (isOfUse === (watch !== undefined)) return;
    watch?.abort();
    watch = isOfUse ? new AbortController() : undefined;
    if (watch) void watchServer(services, autoSync.quietly, watch.signal);
  }

  const clock = setInterval(
    () => isOpen() && presence.getState().inFront && autoSync.quietly(),
    MINUTE_IN_MS,
  );
  const stops = [
    presence.subscribe(({ inFront, online }, before) => {
      if (isOpen() && ((inFront && !before.inFront) || (online && !before.online)))
        void autoSync.onReturn();
    }),
    ...[presence, sync.state, planner.flags.state].map((state) => state.subscribe(watchIfOfUse)),
    () => clearInterval(clock),
    () => watch?.abort(),
  ];
  watchIfOfUse();
  return () => stops.forEach((stop) => stop());
}
