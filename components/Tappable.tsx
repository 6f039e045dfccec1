import type { ComponentProps, ReactElement } from "react";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

interface TappableProps extends Omit<ComponentProps<typeof Pressable>, "style" | "aria-label"> {
  /** Required, so that no control lacks a name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ label, role = "button", style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
