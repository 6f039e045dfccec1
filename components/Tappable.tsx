import type { ComponentProps, ReactElement } from "react";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { guardedPress } from "@/utils/doubleTap";

import { pressedBySpace } from "./keyboard";

interface TappableProps extends Omit<ComponentProps<typeof Pressable>, "style" | "aria-label"> {
  /** Required, so that no control lacks a name. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({
  label,
  role = "button",
  onPress,
  style,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      {...(role !== "button" && pressedBySpace(onPress))}
      role={role}
      aria-label={label}
      onPress={guardedPress(label, onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
