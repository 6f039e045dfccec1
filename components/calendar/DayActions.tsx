import { type ReactElement, useState } from "react";

import type { Day } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import { DayOffSheet } from "./DayOffSheet";

export function DayActions({ day }: { day: Day }): ReactElement {
  const navigation = useAppNavigation();
  const [blocking, setBlocking] = useState(false);
  return (
    <Row wrap apart>
      <LinkButton icon="cafe" label="Take time off" onPress={() => setBlocking(true)} />
      <LinkButton
        icon="people"
        label="Plan minis"
        onPress={() => navigation.navigate("NewMiniDay", { date: day })}
      />
      {blocking && <DayOffSheet day={day} onClose={() => setBlocking(false)} />}
    </Row>
  );
}
