import { type ReactElement, useDeferredValue } from "react";

import { openingsToShow } from "@/domain/enquiries/waitingList";
import { attentionSummaries } from "@/domain/followUp/attention";
import { ATTENTION_KINDS } from "@/domain/followUp/attentionKinds";
import { NEW_STUDIO } from "@/domain/studio";
import { waitingPairs } from "@/domain/sync/twins/pairs";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useBackupIsDue } from "@/hooks/useBackupIsDue";
import { useNow } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { OpeningRow } from "../enquiries/OpeningRow";
import { IconRow } from "../IconRow";
import { RowSection } from "../Section";
import { TwinsRow } from "../sync/TwinsRow";
import { BackupNudge } from "./BackupNudge";

export function NeedsAttention(): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const now = useNow();
  const backupIsDue = useBackupIsDue();
  // This looks at every shoot there has been, so the schedule is drawn first.
  const studio = useDeferredValue(useStudio(), NEW_STUDIO);
  const twins = waitingPairs(studio);
  return (
    <RowSection title="Needs attention">
      {twins.length > 0 && <TwinsRow pairs={twins} />}
      {attentionSummaries({ studio, formats, today: now.today }, now).map(({ about, ...words }) => (
        <IconRow
          key={about}
          icon={ATTENTION_KINDS[about].icon}
          {...words}
          onPress={() => navigation.navigate("Attention", { about })}
        />
      ))}
      {openingsToShow(studio, now).map((opening) => (
        <OpeningRow key={opening.day.id} opening={opening} />
      ))}
      {backupIsDue && <BackupNudge />}
    </RowSection>
  );
}
