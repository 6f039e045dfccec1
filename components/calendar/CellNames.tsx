import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import type { DayMarks } from "@/domain/shoots/month";
import { usePalette } from "@/hooks/usePalette";

import { Txt } from "../Txt";

export const NAME_HEIGHT = 20;

interface CellNamesProps {
  names: DayMarks["names"];
  lines: number;
}

/** Who is booked on a day. The last line counts those that have no room. */
export function CellNames({ names, lines }: CellNamesProps): ReactElement[] {
  const palette = usePalette();
  const looks = {
    booking: { backgroundColor: palette.busy },
    timeOff: { backgroundColor: palette.well },
    enquiry: [styles.hollow, { borderColor: palette.quiet }],
  };
  return names.slice(0, lines).map(({ text, of }, line) => (
    <View key={line} style={[styles.name, looks[of]]}>
      <Txt
        variant="badge"
        color={of === "enquiry" ? "quiet" : "ink"}
        fill
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </Txt>
      {line === lines - 1 && names.length > lines && (
        <Txt variant="badge" allowFontScaling={false} style={styles.text}>
          {`+${names.length - lines}`}
        </Txt>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  name: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    height: NAME_HEIGHT - 2,
    marginTop: 2,
    marginHorizontal: 1,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    overflow: "hidden",
  },
  hollow: { borderWidth: 1, paddingHorizontal: space.xs - 1 },
  text: { fontSize: 11, lineHeight: NAME_HEIGHT - 4 },
});
