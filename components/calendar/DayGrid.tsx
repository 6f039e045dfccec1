import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { marksOfMonth } from "@/domain/shoots/month";
import { type Day, type Month, weeksOfMonth } from "@/domain/time";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { Caption } from "../Txt";
import { CELL_HEIGHT, DayCell } from "./DayCell";

const GAP = 2;
const WEEKDAYS_HEIGHT = space.lg;

export const SIX_WEEKS_HEIGHT = WEEKDAYS_HEIGHT + 6 * (CELL_HEIGHT + GAP);

export interface DayGridProps {
  month: Month;
  chosen?: Day;
  /** Room for the weeks to fill, where there is more than they need. */
  weeksHeight?: number;
  onPick(day: Day): void;
}

export function DayGrid({ month, chosen, weeksHeight = 0, onPick }: DayGridProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const marksOf = marksOfMonth(useStudio(), month);
  const weeks = weeksOfMonth(month, formats.firstWeekday);
  const cellHeight = Math.max(CELL_HEIGHT, Math.floor(weeksHeight / weeks.length) - GAP);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {formats.weekdays.map((weekday) => (
          <Caption key={weekday} fill centered maxFontSizeMultiplier={1.2}>
            {weekday.charAt(0)}
          </Caption>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={[styles.week, { height: cellHeight }]}>
          {week.map((day, column) => (
            <View key={column} style={styles.place}>
              {day !== null && (
                <DayCell
                  day={day}
                  name={formats.fullDay(day)}
                  marks={marksOf(day)}
                  height={cellHeight}
                  isToday={day === today}
                  chosen={day === chosen}
                  onPick={onPick}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  week: { flexDirection: "row", gap: GAP },
  weekdays: { height: WEEKDAYS_HEIGHT },
  place: { flex: 1 },
});
