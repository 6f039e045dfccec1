import { type ReactElement, useState } from "react";

import { DaySheet } from "@/components/calendar/DaySheet";
import { Legend } from "@/components/calendar/Legend";
import { MonthCard } from "@/components/calendar/MonthCard";
import { LinkButton } from "@/components/LinkButton";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TabHeader } from "@/components/page/TabHeader";
import { AddButton } from "@/components/RoundButton";
import { type Day, type Month, monthContaining } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useClock";

export function CalendarScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [turnedTo, setTurnedTo] = useState<Month>();
  const [day, setDay] = useState<Day>();
  const month = turnedTo ?? monthContaining(today);
  const showsToday = month === monthContaining(today);

  return (
    <ScrollPage
      header={
        <TabHeader title="Calendar">
          {!showsToday && (
            <LinkButton
              label="Today"
              spokenAs="Back to today"
              onPress={() => setTurnedTo(undefined)}
            />
          )}
          <AddButton
            label="New shoot"
            onPress={() =>
              navigation.navigate("NewShoot", { date: showsToday ? today : `${month}-01` })
            }
          />
        </TabHeader>
      }
    >
      <MonthCard month={month} onMonthChange={setTurnedTo} chosen={day} onPick={setDay} />
      <Legend />
      {day !== undefined && <DaySheet day={day} onClose={() => setDay(undefined)} />}
    </ScrollPage>
  );
}
