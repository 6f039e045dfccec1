import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { ColorRole } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Hidden from screen readers: the control around an icon carries the name. */
export function Icon({ name, size = 20, color = "ink" }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
