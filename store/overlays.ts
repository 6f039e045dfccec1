import { createStore, type StoreApi } from "zustand/vanilla";

/** What lies over the page, the top one last. */
export type Layers = StoreApi<{ ids: string[] }>;

const createLayers = (): Layers => createStore<{ ids: string[] }>(() => ({ ids: [] }));

/** The open sheets and dialogs. Screen readers skip whatever lies behind the top one. */
export const overlays = createLayers();

/** The sheets alone. The top one shows the toast. */
export const sheets = createLayers();

/** Puts one on top until the returned function is called. */
export function raiseLayer(layers: Layers, id: string): () => void {
  layers.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => layers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}
