import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import glyphs from "@/assets/icons/glyphs.json";
import { type ColorRole, ICON_FONT } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

/** Only the Ionicons in use are shipped. For another, write its name and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  /** If an Ionicon's name is refused here, run `npm run icons`. */
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** In place of `color`, for one that has no role in the palette. */
  ink?: string;
}

/** Hidden from screen readers: the control around an icon carries the name. */
export function Icon({ name, size = 20, color = "ink", ink }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: ink ?? palette[color] }]}
    >
      {String.fromCharCode(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: ICON_FONT, userSelect: "none" } });
