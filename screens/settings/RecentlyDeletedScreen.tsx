import type { ReactElement } from "react";

import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { DeletedRow } from "@/components/settings/DeletedRow";
import { Caption } from "@/components/Txt";
import { KEPT_DAYS } from "@/domain/sync/deletes";
import { recentlyDeleted } from "@/domain/trash";
import { useStudio } from "@/hooks/usePlanner";

const EXPLANATION = `What you delete can be restored here for ${KEPT_DAYS} days.`;

export function RecentlyDeletedScreen(): ReactElement {
  const records = recentlyDeleted(useStudio());
  return (
    <ListPage
      header={<TopBar title="Recently deleted" />}
      intro={records.length > 0 && <Caption>{EXPLANATION}</Caption>}
      items={records}
      renderRow={(record) => <DeletedRow record={record} />}
      empty={<NothingHere icon="trash" title="Nothing deleted" sentence={EXPLANATION} />}
    />
  );
}
