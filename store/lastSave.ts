import { createStore } from "zustand";

/** The records that an editor's page saved last. */
export const lastSave = createStore<{ ids: string[] }>(() => ({ ids: [] }));
