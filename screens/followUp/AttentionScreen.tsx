import type { ReactElement } from "react";

import { AttentionRow } from "@/components/followUp/AttentionRow";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { attentionItemsOn } from "@/domain/followUp/attention";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

const HEADINGS = {
  double: "Recorded twice?",
  balance: "Overdue",
  delivery: "To deliver",
  deposit: "Deposit missing",
  completion: "Not marked completed",
};

export function AttentionScreen({ navigation }: RouteProps<"Attention">): ReactElement {
  const { studio, today } = useSurroundings();
  return (
    <ListPage
      header={<TopBar title="Needs attention" />}
      items={attentionItemsOn(studio, today)}
      headingOf={({ about }) => HEADINGS[about]}
      renderRow={(item) => (
        <AttentionRow item={item} onOpen={(id) => navigation.navigate("Shoot", { id })} />
      )}
      empty={
        <NothingHere
          icon="checkmark-circle"
          title="All caught up"
          sentence="Nothing is overdue, and no pictures are late."
        />
      }
    />
  );
}
