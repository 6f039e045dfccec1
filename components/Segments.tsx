import { type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";

import { radius, size, space, TIGHT_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { LargeText } from "./LargeText";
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
  const large = use(LargeText);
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
          style={[styles.target, !large && styles.even]}
        >
          <View style={[styles.segment, option === value && { backgroundColor: palette.ink }]}>
            <Txt
              variant="control"
              color={option === value ? "card" : "ink"}
              maxFontSizeMultiplier={TIGHT_SCALE}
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
  target: { flexGrow: 1, padding: space.xs },
  even: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    minHeight: size.chip,
    borderRadius: radius.pill,
    justifyContent: "center",
  },
});
