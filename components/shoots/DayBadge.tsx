import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { inter, radius, size, space } from "@/constants/theme";
import type { Day } from "@/domain/time";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";

import { Txt } from "../Txt";

export function DayBadge({ day }: { day: Day }): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const year = day.slice(0, 4);
  const isThisYear = useToday().startsWith(year);
  return (
    <View style={[styles.badge, { backgroundColor: palette.well }]}>
      <Txt variant="inputLabel" color="quiet" allowFontScaling={false} style={styles.small}>
        {formats.shortMonth(day)}
      </Txt>
      <Txt variant="subheading" allowFontScaling={false} style={styles.number}>
        {Number(day.slice(8))}
      </Txt>
      {!isThisYear && (
        <Txt variant="inputLabel" color="quiet" allowFontScaling={false} style={styles.small}>
          {year}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    width: size.target,
    minHeight: size.target,
    paddingVertical: space.xs,
    borderRadius: radius.well,
    alignItems: "center",
    justifyContent: "center",
  },
  small: { fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
  number: { fontFamily: inter.bold, lineHeight: 21 },
});
