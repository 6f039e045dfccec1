import { createStore } from "zustand/vanilla";

/** How many sheets and dialogs are open. While any is, screen readers skip the page behind. */
export const openOverlays = createStore(() => 0);

/** Counts one as open until the returned function is called. */
export function countOverlay(): () => void {
  openOverlays.setState((count) => count + 1);
  return () => openOverlays.setState((count) => count - 1);
}
