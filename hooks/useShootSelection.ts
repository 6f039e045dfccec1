import { useState } from "react";

import { useAppNavigation } from "./useAppNavigation";
import { useStudio } from "./usePlanner";
import { useTwoPanes } from "./useWindowShape";

export interface ShootSelection {
  /** The shoot in the detail pane. It is kept while a rotation hides the pane. */
  paneId: string | undefined;
  /** The row to mark, if the pane is on show. */
  selectedId: string | undefined;
  open(shootId: string): void;
  clear(): void;
}

/** Opens a shoot beside the list on a tablet, and on a page of its own elsewhere. */
export function useShootSelection(suggestedId?: string): ShootSelection {
  const navigation = useAppNavigation();
  const twoPanes = useTwoPanes();
  const [chosenId, setChosenId] = useState<string>();
  const paneId = useStudio().shoot.get(chosenId)?.id;
  // A suggestion is taken once, so that the pane never changes shoot under a half-typed payment.
  if (twoPanes && !paneId && suggestedId && suggestedId !== chosenId) setChosenId(suggestedId);
  return {
    paneId,
    selectedId: twoPanes ? paneId : undefined,
    open: (id) => (twoPanes ? setChosenId(id) : navigation.navigate("Shoot", { id })),
    clear: () => setChosenId(undefined),
  };
}
