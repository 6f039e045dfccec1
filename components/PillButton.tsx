import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "react-native-paper";

import { lettering, radius, size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import type { IconName } from "./Icon";

const NARROWEST = 150;

/** Paper keeps a label on one line, so larger text would be cut off on a small phone. */
const LARGEST_TEXT = 1.6;

export interface ButtonAction {
  label: string;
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
}

export function PillButton({
  label,
  onPress,
  main,
  destroys,
  icon,
  grow,
  disabled,
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const outlinedInk = destroys ? palette.error : palette.ink;
  return (
    <Button
      mode={main ? "contained" : "outlined"}
      buttonColor={main ? palette.gold : undefined}
      textColor={main ? palette.onGold : outlinedInk}
      accessibilityLabel={label}
      icon={icon}
      disabled={disabled}
      onPress={() => onPress()}
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[
        styles.pill,
        grow && [styles.grow, { minWidth: NARROWEST * Math.min(fontScale, LARGEST_TEXT) }],
      ]}
      contentStyle={main ? styles.main : styles.outlined}
      labelStyle={main ? styles.mainLabel : [styles.label, !icon && styles.plainLabel]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill },
  grow: { flexGrow: 1, flexBasis: "40%" },
  main: { minHeight: size.mainButton },
  outlined: { minHeight: size.target },
  mainLabel: { ...lettering.strong, letterSpacing: 0 },
  label: { ...lettering.control, letterSpacing: 0 },
  plainLabel: { marginHorizontal: space.md },
});
