import { useStore } from "zustand";

import type { Settings } from "@/domain/records";
import type { Studio } from "@/domain/studio";
import type { PlannerState } from "@/store/createPlanner";
import { planner } from "@/store/planner";

export function usePlanner<Value>(select: (state: PlannerState) => Value): Value {
  return useStore(planner.state, select);
}

export function useStudio(): Studio {
  return usePlanner(({ studio }) => studio);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return usePlanner(({ settings }) => settings[name]);
}
