import { type ReactElement, use } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "react-native-paper";

import { lettering, radius, size, space, TIGHT_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { guardedPress } from "@/utils/doubleTap";

import type { IconName } from "./Icon";
import { LargeText } from "./LargeText";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

const NARROWEST = 150;

export interface ButtonAction {
  label: string;
  /** One that stores or asks returns its promise, and a double tap then runs it once. */
  onPress(): void;
}

interface PillButtonProps extends ButtonAction {
  /** The gold one. A screen has one at most. */
  main?: boolean;
  destroys?: boolean;
  icon?: IconName;
  /** Shares a row's width with one other pill. */
  grow?: boolean;
  disabled?: boolean;
  /** One of several that stay in sight, where large text must leave room for what scrolls. */
  tight?: boolean;
}

export function PillButton({
  label,
  onPress,
  main,
  destroys,
  icon,
  grow,
  disabled,
  tight,
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const outlinedInk = destroys ? "error" : "ink";
  const ink = main ? "onGold" : outlinedInk;
  const height = main ? styles.main : styles.outlined;

  // Paper keeps a label on one line, and would cut a large one off.
  if (use(LargeText)) {
    const ground = main
      ? { backgroundColor: palette.gold }
      : { borderWidth: 1, borderColor: palette.outline };
    return (
      <Tappable
        label={label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.wrapping, height, ground, grow && styles.wholeLine]}
      >
        <Txt
          variant={main ? "strong" : "control"}
          color={ink}
          centered
          maxFontSizeMultiplier={tight ? TIGHT_SCALE : undefined}
        >
          {label}
        </Txt>
      </Tappable>
    );
  }
  return (
    <Button
      mode={main ? "contained" : "outlined"}
      buttonColor={main ? palette.gold : undefined}
      textColor={palette[ink]}
      accessibilityLabel={label}
      icon={icon}
      disabled={disabled}
      onPress={guardedPress(label, onPress)}
      style={[styles.pill, grow && [styles.grow, { minWidth: NARROWEST * fontScale }]]}
      contentStyle={height}
      labelStyle={main ? styles.mainLabel : [styles.label, !icon && styles.plainLabel]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill },
  grow: { flexGrow: 1, flexBasis: "40%" },
  wrapping: {
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.mainButton / 2,
  },
  wholeLine: { width: "100%" },
  main: { minHeight: size.mainButton },
  outlined: { minHeight: size.target },
  mainLabel: { ...lettering.strong, letterSpacing: 0 },
  label: { ...lettering.control, letterSpacing: 0 },
  plainLabel: { marginHorizontal: space.md },
});
