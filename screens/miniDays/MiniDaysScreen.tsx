import type { ReactElement } from "react";

import { MiniDayRow } from "@/components/miniDays/MiniDayRow";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { AddButton } from "@/components/RoundButton";
import { miniDaysIn } from "@/domain/miniDays/miniDays";
import { daysAfter } from "@/domain/time";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

export function MiniDaysScreen({ navigation }: RouteProps<"MiniDays">): ReactElement {
  const { studio, today } = useSurroundings();
  const add = (): void => navigation.navigate("NewMiniDay");
  return (
    <ListPage
      header={
        <TopBar title="Mini-session days">
          <AddButton label="New mini-session day" onPress={add} />
        </TopBar>
      }
      items={[
        ...miniDaysIn(studio, { from: today }),
        ...miniDaysIn(studio, { to: daysAfter(today, -1) }).reverse(),
      ]}
      headingOf={({ date }) => (date >= today ? "Upcoming" : "Past")}
      renderRow={(day) => <MiniDayRow day={day} withDate />}
      empty={
        <NothingHere
          icon="people"
          title="No mini-session days"
          sentence="One place, many short slots, and each family pays for itself."
          action={{ label: "Plan a day", onPress: add }}
        />
      }
    />
  );
}
