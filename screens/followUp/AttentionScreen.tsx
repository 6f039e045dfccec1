import type { ReactElement } from "react";

import { ConcernRow } from "@/components/followUp/ConcernRow";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { concernsOn } from "@/domain/followUp/attention";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

const HEADINGS = {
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
      items={concernsOn(studio, today)}
      headingOf={({ about }) => HEADINGS[about]}
      renderRow={(concern) => (
        <ConcernRow concern={concern} onOpen={(id) => navigation.navigate("Shoot", { id })} />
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
