import { type ReactElement, useState } from "react";

import type { Day } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { ActionTiles } from "../ActionTiles";
import { DayOffSheet } from "./DayOffSheet";

export function DayActions({ day }: { day: Day }): ReactElement {
  const navigation = useAppNavigation();
  const [blocking, setBlocking] = useState(false);
  return (
    <>
      <ActionTiles
        tiles={[
          {
            label: "Add enquiry",
            icon: "mail-unread",
            onPress: () => navigation.navigate("NewEnquiry", { date: day }),
          },
          { label: "Take time off", icon: "cafe", onPress: () => setBlocking(true) },
          {
            label: "Plan minis",
            icon: "people",
            onPress: () => navigation.navigate("NewMiniDay", { date: day }),
          },
        ]}
      />
      {blocking && <DayOffSheet day={day} onClose={() => setBlocking(false)} />}
    </>
  );
}
