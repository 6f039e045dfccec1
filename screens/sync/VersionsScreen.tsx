import type { ReactElement } from "react";

import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { VersionRow } from "@/components/sync/VersionRow";
import { Caption } from "@/components/Txt";
import { KEPT_DAYS } from "@/domain/sync/deletes";
import { useEarlierVersions } from "@/hooks/useEarlierVersions";
import type { RouteProps } from "@/navigation/routes";

const EXPLANATION = `When another device replaces something that you wrote here, it is kept for ${KEPT_DAYS} days.`;

export function VersionsScreen({ route }: RouteProps<"Versions">): ReactElement {
  const versions = useEarlierVersions(route.params?.id);
  return (
    <ListPage
      header={<TopBar title="Earlier versions" />}
      intro={versions.length > 0 && <Caption>{EXPLANATION}</Caption>}
      items={versions}
      renderRow={(version) => <VersionRow {...version} />}
      empty={<NothingHere icon="albums" title="No earlier versions" sentence={EXPLANATION} />}
    />
  );
}
