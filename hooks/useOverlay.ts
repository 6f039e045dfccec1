import { useEffect, useId } from "react";
import { useStore } from "zustand";

import { overlays, raiseLayer } from "@/store/overlays";

/** Counts the caller as an open overlay, and tells it whether another has opened over it. */
export function useOverlay(): { covered: boolean } {
  const id = useId();
  useEffect(() => raiseLayer(overlays, id), [id]);
  return { covered: useStore(overlays, ({ ids }) => ids.slice(0, -1).includes(id)) };
}

export const useCovered = (): boolean => useStore(overlays, ({ ids }) => ids.length > 0);
