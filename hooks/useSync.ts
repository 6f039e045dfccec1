import { useStore } from "zustand";

import type { Flags } from "@/store/deviceFlags";
import { planner, sync } from "@/store/planner";
import type { SyncState } from "@/store/sync/createSync";

export function useSync<Name extends keyof SyncState>(name: Name): SyncState[Name] {
  return useStore(sync.state, (state) => state[name]);
}

export function useFlag<Name extends keyof Flags>(name: Name): Flags[Name] {
  return useStore(planner.flags.state, (flags) => flags[name]);
}
