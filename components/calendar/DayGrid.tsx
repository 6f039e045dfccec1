import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { daysOffOn } from "@/domain/daysOff";
import { miniDaysOn } from "@/domain/miniDays/miniDays";
import { activeSlotsByDay } from "@/domain/shoots/schedule";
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
  onPick(day: Day): void;
}

export function DayGrid({ month, chosen, onPick }: DayGridProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const studio = useStudio();
  const slots = activeSlotsByDay(studio, month);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {formats.weekdays.map((weekday) => (
          <Caption key={weekday} fill centered maxFontSizeMultiplier={1.2}>
            {weekday.charAt(0)}
          </Caption>
        ))}
      </View>
      {weeksOfMonth(month, formats.firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.place}>
              {day !== null && (
                <DayCell
                  day={day}
                  name={formats.fullDay(day)}
                  slots={slots.get(day) ?? 0}
                  isOff={daysOffOn(studio, day).length > 0}
                  hasMinis={miniDaysOn(studio, day).length > 0}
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
  week: { flexDirection: "row", gap: GAP, height: CELL_HEIGHT },
  weekdays: { height: WEEKDAYS_HEIGHT },
  place: { flex: 1 },
});
