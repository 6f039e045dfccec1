import { type ReactElement, useDeferredValue } from "react";

import { attentionItemsOn } from "@/domain/followUp/attention";
import { NEW_STUDIO } from "@/domain/studio";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";

import { AttentionRow } from "../followUp/AttentionRow";
import { ShortSection } from "./ShortSection";

export function NeedsAttention({ onOpen }: { onOpen(shootId: string): void }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  // This looks at every shoot there has been, so the schedule is drawn first.
  const studio = useDeferredValue(useStudio(), NEW_STUDIO);
  return (
    <ShortSection
      title="Needs attention"
      items={attentionItemsOn(studio, today)}
      most={3}
      renderRow={(item) => (
        <AttentionRow key={item.about + item.shoot.id} item={item} onOpen={onOpen} />
      )}
      onShowAll={() => navigation.navigate("Attention")}
    />
  );
}
