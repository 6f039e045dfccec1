import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

/** A thin bar. The text beside it gives the numbers, so screen readers skip it. */
export function Meter({ part, whole }: { part: number; whole: number }): ReactElement {
  const palette = usePalette();
  const share = whole > 0 ? Math.min(part / whole, 1) : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.well }]}>
      {share > 0 && (
        <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: palette.gold }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, minWidth: 6, borderRadius: radius.pill } });
