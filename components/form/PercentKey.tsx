import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius, size, space, TIGHT_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import type { ButtonAction } from "../PillButton";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";

/** The key that a phone's decimal keypad lacks. */
export function PercentKey({ label, onPress }: ButtonAction): ReactElement {
  const { tint, ink } = usePalette().tones.gold;
  return (
    <Tappable label={label} onPress={onPress} style={styles.target}>
      <Txt
        variant="strong"
        maxFontSizeMultiplier={TIGHT_SCALE}
        style={[styles.key, { backgroundColor: tint, color: ink }]}
      >
        %
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  key: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.cell,
    overflow: "hidden",
  },
});
