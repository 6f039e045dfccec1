import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { createStore, useStore } from "zustand";

/** The records that an editor's page saved last. */
export const lastSave = createStore<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * The record that an editor saved while it covered this list, for the list to scroll to.
 * `unhide` sets the calling screen's own filters so that they let it through.
 */
export function useJustSaved<Saved>(
  find: (id: string) => Saved | undefined,
  unhide: (saved: Saved) => void,
): Saved | undefined {
  const [{ ids }, focused] = [useStore(lastSave), useIsFocused()];
  const [seen, setSeen] = useState<{ ids: string[]; saved?: Saved }>({ ids });
  if (focused && ids !== seen.ids) {
    const saved = ids.map(find).find(Boolean);
    setSeen({ ids, saved });
    if (saved) unhide(saved);
  }
  return seen.saved;
}
