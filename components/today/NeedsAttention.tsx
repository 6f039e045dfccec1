import { type ReactElement, useDeferredValue } from "react";

import { concernsOn } from "@/domain/followUp/attention";
import { NEW_STUDIO } from "@/domain/studio";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";

import { ConcernRow } from "../followUp/ConcernRow";
import { ShortSection } from "./ShortSection";

export function NeedsAttention({ onOpen }: { onOpen(shootId: string): void }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  // This looks at every shoot there has been, so the schedule is drawn first.
  const studio = useDeferredValue(useStudio(), NEW_STUDIO);
  return (
    <ShortSection
      title="Needs attention"
      items={concernsOn(studio, today)}
      most={3}
      renderRow={(concern) => (
        <ConcernRow key={concern.about + concern.shoot.id} concern={concern} onOpen={onOpen} />
      )}
      onShowAll={() => navigation.navigate("Attention")}
    />
  );
}
