import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";

import { space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const palette = usePalette();
  return (
    <Switch
      accessibilityLabel={label}
      color={palette.gold}
      value={value}
      onValueChange={onChange}
      hitSlop={space.snug}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: "center", marginHorizontal: space.sm } });
