import { type ReactElement, useEffect } from "react";

import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { VersionRow } from "@/components/sync/VersionRow";
import { Caption } from "@/components/Txt";
import { KEPT_DAYS } from "@/domain/sync/deletes";
import { earlierVersionsOf, markLookedAt } from "@/domain/sync/earlierVersions";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { perform } from "@/store/perform";

const EXPLANATION = `When the same thing is changed in two places, the newer change wins. The other is kept here for ${KEPT_DAYS} days.`;

export function VersionsScreen({ route }: RouteProps<"Versions">): ReactElement {
  const recordId = route.params?.id;
  const conflicts = earlierVersionsOf(useStudio(), recordId);
  useEffect(() => void perform(markLookedAt(recordId)), [recordId]);
  return (
    <ListPage
      header={<TopBar title="Earlier versions" />}
      intro={conflicts.length > 0 && <Caption>{EXPLANATION}</Caption>}
      items={conflicts}
      renderRow={(conflict) => <VersionRow conflict={conflict} />}
      empty={<NothingHere icon="albums" title="No earlier versions" sentence={EXPLANATION} />}
    />
  );
}
