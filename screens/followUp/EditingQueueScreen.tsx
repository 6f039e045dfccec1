import type { ReactElement } from "react";

import { AttentionRow } from "@/components/followUp/AttentionRow";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { type Delivery, editingQueue, urgencyOf } from "@/domain/followUp/delivery";
import { stepsOfShoot } from "@/domain/steps/steps";
import { stepInBrief } from "@/domain/steps/stepsInWords";
import { useNow } from "@/hooks/useClock";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

const HEADINGS = { late: "Late", thisWeek: "This week", later: "Later" };

export function EditingQueueScreen({ navigation }: RouteProps<"EditingQueue">): ReactElement {
  const { studio, formats, today } = useSurroundings();
  const now = useNow();

  function nextStepIn({ shoot }: Delivery): string | undefined {
    const [next] = stepsOfShoot(studio, shoot, now);
    return next && `Next: ${stepInBrief(next, now, formats)}`;
  }

  return (
    <ListPage
      header={<TopBar title="Editing queue" />}
      items={editingQueue(studio)}
      headingOf={({ deadline }) => HEADINGS[urgencyOf(deadline, today)]}
      renderRow={(delivery) => (
        <AttentionRow item={{ ...delivery, about: "delivery" }} secondLine={nextStepIn(delivery)} />
      )}
      empty={
        <NothingHere
          icon="images"
          title="Nothing to deliver"
          sentence="Completed shoots with a turnaround wait here."
          action={{ label: "Set turnarounds", onPress: () => navigation.navigate("PriceList") }}
        />
      }
    />
  );
}
