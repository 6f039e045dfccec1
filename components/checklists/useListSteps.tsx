import { type ReactNode, useState } from "react";

import type { ChecklistItem, ShootChecklist } from "@/domain/records";
import { stepsOf } from "@/domain/steps/steps";
import { itemDayInWords } from "@/domain/steps/stepsInWords";
import { useNow } from "@/hooks/useClock";
import { useSurroundings } from "@/hooks/useSurroundings";

import { ShootMessageSheet } from "../messages/ShootMessageSheet";

export interface ListSteps {
  /** Empty for an item that is no step. */
  dayOf(item: ChecklistItem): string;
  write(item: ChecklistItem): void;
  /** What `write` opens. */
  sheet: ReactNode;
}

/** What a checklist and a run sheet both show of their steps. */
export function useListSteps(list: ShootChecklist | undefined): ListSteps {
  const { studio, formats } = useSurroundings();
  const now = useNow();
  const [writing, setWriting] = useState<ChecklistItem>();
  const shoot = studio.shoot.get(list?.shootId);
  const steps = new Map(list && stepsOf(studio, list, now).map((step) => [step.item.id, step]));
  return {
    dayOf: (item) => itemDayInWords(item, steps.get(item.id), now, formats),
    write: setWriting,
    sheet: shoot && writing && (
      <ShootMessageSheet
        shoot={shoot}
        messageId={writing.messageId}
        itemIds={[writing.id]}
        onClose={() => setWriting(undefined)}
      />
    ),
  };
}
