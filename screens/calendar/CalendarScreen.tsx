import { type RouteProp, useRoute } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DayView } from "@/components/calendar/DayView";
import { MonthCard } from "@/components/calendar/MonthCard";
import { MonthRow } from "@/components/calendar/MonthRow";
import { LinkButton } from "@/components/LinkButton";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TabHeader } from "@/components/page/TabHeader";
import { AddButton } from "@/components/RoundButton";
import { agendaOfMonth, isEarlier, type MonthEntry } from "@/domain/shoots/month";
import { type Day, type Month, monthContaining } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useCovered } from "@/hooks/useOverlay";
import { usePalette } from "@/hooks/usePalette";
import { useSurroundings } from "@/hooks/useSurroundings";
import { useTablet, useTwoPanes } from "@/hooks/useWindowShape";
import type { TabRoutes } from "@/navigation/routes";

/** The page's header, the month's title and weekdays, and the tab bar. */
const AROUND_THE_WEEKS = 228;
const TALLEST_WEEKS = 660;

/** On a tablet the month grows to the window's height, which leaves its cells room for names. */
function useWeeksHeight(): number | undefined {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return useTablet()
    ? Math.min(height - top - bottom - AROUND_THE_WEEKS, TALLEST_WEEKS)
    : undefined;
}

export function CalendarScreen(): ReactElement {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { studio, formats, today } = useSurroundings();
  const now = useNow();
  const weeksHeight = useWeeksHeight();
  const [twoPanesNow, covered] = [useTwoPanes(), useCovered()];
  // A resized window waits for open sheets, which would be lost with what was typed in them.
  const [twoPanes, setTwoPanes] = useState(twoPanesNow);
  if (twoPanes !== twoPanesNow && !covered) setTwoPanes(twoPanesNow);
  const [turnedTo, setTurnedTo] = useState<Month>();
  const [picked, setPicked] = useState<Day>();
  const [sheetOpen, setSheetOpen] = useState(false);
  const month = turnedTo ?? monthContaining(today);
  const isThisMonth = today.startsWith(month);
  const monthName = formats.monthName(month);
  const showsDay = twoPanes || sheetOpen;
  const likelyDays = showsDay && picked ? [picked, today] : [today];
  const day = likelyDays.find((likely) => likely.startsWith(month)) ?? `${month}-01`;
  const add = (): void => navigation.navigate("NewShoot", { date: day });

  function pick(next: Day | undefined): void {
    setPicked(next);
    setTurnedTo(next && monthContaining(next));
    setSheetOpen(next !== undefined && !twoPanes);
  }

  const { params } = useRoute<RouteProp<TabRoutes, "Calendar">>();
  const [followed, setFollowed] = useState<typeof params>();
  const linked = params?.off ? studio.dayOff.get(params.off) : undefined;
  if (linked && params !== followed) {
    setFollowed(params);
    pick(linked.from);
  }

  function headingOf(entry: MonthEntry): string {
    if (!isThisMonth) return `Shoots in ${monthName}`;
    return isEarlier(entry, now) ? `Earlier in ${monthName}` : `Rest of ${monthName}`;
  }

  return (
    <View style={styles.panes}>
      <ListPage
        header={
          <TabHeader title="Calendar">
            {!isThisMonth && (
              <LinkButton label="Today" spokenAs="Back to today" onPress={() => pick(undefined)} />
            )}
            <AddButton label="New shoot" onPress={add} />
          </TabHeader>
        }
        intro={
          <MonthCard
            month={month}
            onMonthChange={setTurnedTo}
            chosen={showsDay ? day : undefined}
            weeksHeight={weeksHeight}
            onPick={pick}
          />
        }
        items={agendaOfMonth(studio, month, now)}
        resetKey={month}
        headingOf={headingOf}
        renderRow={(entry) => <MonthRow entry={entry} />}
        empty={
          <NothingHere
            compact
            icon="calendar"
            title={`No shoots in ${monthName}`}
            sentence="Those that you book are listed here."
            action={{ label: "Book a shoot", onPress: add }}
          />
        }
      />
      {twoPanes ? (
        <View role="group" aria-label="Day" style={[styles.day, { borderColor: palette.well }]}>
          <DayView day={day} />
        </View>
      ) : (
        sheetOpen && <DayView day={day} onClose={() => setSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  day: { width: "42%", borderLeftWidth: 1 },
});
