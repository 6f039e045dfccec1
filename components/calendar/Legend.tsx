import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useStudio } from "@/hooks/usePlanner";

import { Icon } from "../Icon";
import { Row } from "../Stack";
import { Caption } from "../Txt";
import { SlotDot } from "./DayCell";

function Entry({ meaning, children }: { meaning: string; children: ReactNode }): ReactElement {
  return (
    <Row>
      {children}
      <Caption>{meaning}</Caption>
    </Row>
  );
}

export function Legend(): ReactElement {
  const { dayOff, miniDay } = useStudio();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.legend}>
      <Entry meaning="Slot">
        <SlotDot />
      </Entry>
      <Entry meaning="Busy">
        <View style={[styles.swatch, { backgroundColor: palette.busy }]} />
      </Entry>
      <Entry meaning="Today">
        <View style={[styles.swatch, styles.outlined, { borderColor: palette.gold }]} />
      </Entry>
      {dayOff.rows().length > 0 && (
        <Entry meaning="Time off">
          <View
            style={[
              styles.swatch,
              styles.outlined,
              { backgroundColor: palette.well, borderColor: palette.outline },
            ]}
          />
        </Entry>
      )}
      {miniDay.rows().length > 0 && (
        <Entry meaning="Mini-sessions">
          <Icon name="people" size={14} color="emblem" />
        </Entry>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.md },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  outlined: { borderWidth: 2 },
});
