import { createStore } from "zustand/vanilla";

/** The open sheets and dialogs, the top one last. Screen readers skip whatever lies behind it. */
export const overlays = createStore<{ ids: string[] }>(() => ({ ids: [] }));

/** Puts one on top until the returned function is called. */
export function raiseOverlay(id: string): () => void {
  overlays.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => overlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}
