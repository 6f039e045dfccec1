import { type ReactElement, useState } from "react";

import { DayView } from "@/components/calendar/DayView";
import { Legend } from "@/components/calendar/Legend";
import { MonthCard } from "@/components/calendar/MonthCard";
import { LinkButton } from "@/components/LinkButton";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TabHeader } from "@/components/page/TabHeader";
import { AddButton } from "@/components/RoundButton";
import { BesideShoot } from "@/components/shoots/BesideShoot";
import { shootsOn } from "@/domain/shoots/shootList";
import { type Day, type Month, monthContaining } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useClock";
import { useCovered } from "@/hooks/useOverlay";
import { useStudio } from "@/hooks/usePlanner";
import { useShootSelection } from "@/hooks/useShootSelection";
import { useTablet } from "@/hooks/useWindowShape";

export function CalendarScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [tabletNow, covered] = [useTablet(), useCovered()];
  // A resized window waits for open sheets, which would be lost with what was typed in them.
  const [tablet, setTablet] = useState(tabletNow);
  if (tablet !== tabletNow && !covered) setTablet(tabletNow);
  const today = useToday();
  const [turnedTo, setTurnedTo] = useState<Month>();
  const [picked, setPicked] = useState<Day>();
  const [sheetOpen, setSheetOpen] = useState(false);
  const month = turnedTo ?? monthContaining(today);
  const day = picked ?? today;
  const showsDay = tablet || sheetOpen;
  const selection = useShootSelection(shootsOn(useStudio(), day)[0]?.id);
  const likelyDay = showsDay ? day : today;
  const date = likelyDay.startsWith(month) ? likelyDay : `${month}-01`;

  function pick(next: Day | undefined): void {
    setPicked(next);
    setSheetOpen(next !== undefined && !tablet);
    selection.clear();
  }

  function backToToday(): void {
    setTurnedTo(undefined);
    pick(undefined);
  }

  return (
    <BesideShoot shootId={selection.paneId}>
      <ScrollPage
        header={
          <TabHeader title="Calendar">
            {!today.startsWith(month) && (
              <LinkButton label="Today" spokenAs="Back to today" onPress={backToToday} />
            )}
            <AddButton
              label="New shoot"
              onPress={() => navigation.navigate("NewShoot", { date })}
            />
          </TabHeader>
        }
      >
        <MonthCard
          month={month}
          onMonthChange={setTurnedTo}
          chosen={showsDay ? day : undefined}
          onPick={pick}
        />
        <Legend />
        {showsDay && (
          <DayView
            day={day}
            inPage={tablet}
            selection={selection}
            onClose={() => setSheetOpen(false)}
          />
        )}
      </ScrollPage>
    </BesideShoot>
  );
}
