import type { ReactElement } from "react";

import { AttentionButtons } from "@/components/followUp/AttentionButtons";
import { AttentionRow } from "@/components/followUp/AttentionRow";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { attentionItems, attentionKindNamed, recordOf } from "@/domain/followUp/attention";
import { ATTENTION_KINDS } from "@/domain/followUp/attentionKinds";
import { useNow } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { sortedBy } from "@/utils/collections";

export function AttentionScreen({ route }: RouteProps<"Attention">): ReactElement {
  const items = attentionItems(useStudio(), useNow(), attentionKindNamed(route.params?.about));
  return (
    <ListPage
      header={<TopBar title="Needs attention" />}
      items={sortedBy(items, ({ returnsOn }) => returnsOn ?? "")}
      headingOf={({ about, returnsOn }) => (returnsOn ? "Put off" : ATTENTION_KINDS[about].heading)}
      renderRow={(item) => (
        <AttentionRow item={item}>
          {/* Rows are reused, and an open sheet must not pass to another item. */}
          <AttentionButtons key={item.about + recordOf(item).id} item={item} />
        </AttentionRow>
      )}
      empty={
        <NothingHere
          icon="checkmark-circle"
          title="All caught up"
          sentence="Nothing is left to do here."
        />
      }
    />
  );
}
