import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

interface SegmentsProps<Value extends string> {
  label: string;
  /** Each value with its label, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.well }]}
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Tappable
          key={option}
          role="radio"
          label={options[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && { backgroundColor: palette.ink }]}>
            <Txt
              variant="control"
              color={option === value ? "card" : "ink"}
              maxFontSizeMultiplier={1.3}
              centered
            >
              {options[option]}
            </Txt>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.pill },
  target: { flex: 1, padding: space.xs },
  segment: {
    flexGrow: 1,
    minHeight: size.chip,
    borderRadius: radius.pill,
    justifyContent: "center",
  },
});
