import { NavigationContext } from "@react-navigation/native";
import { use, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { Settings } from "@/domain/records";
import type { Studio } from "@/domain/studio";
import type { PlannerState } from "@/store/createPlanner";
import { currentStudio, planner } from "@/store/planner";
import { oncePer } from "@/utils/collections";
import { createPostponer } from "@/utils/postponer";

export function usePlanner<Value>(select: (state: PlannerState) => Value): Value {
  return useStore(planner.state, select);
}

// One for each screen, so that a tap gets in between two that catch up.
const inAMomentFor = oncePer((_screen: object) => createPostponer(600));

/** A covered screen follows a moment later, or as it is uncovered, so that no save waits for it. */
export function useStudio(): Studio {
  const screen = use(NavigationContext);
  function watch(onChange: () => void): () => void {
    const stops = [
      planner.state.subscribe(() =>
        screen?.isFocused() === false ? inAMomentFor(screen)(onChange) : onChange(),
      ),
      screen?.addListener("focus", onChange),
    ];
    return () => stops.forEach((stop) => stop?.());
  }
  return useSyncExternalStore(watch, currentStudio);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return usePlanner(({ settings }) => settings[name]);
}
