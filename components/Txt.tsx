import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { type ColorRole, lettering } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface TxtProps extends TextProps {
  variant?: keyof typeof lettering;
  color?: ColorRole;
}

export function Txt({ variant = "body", color = "ink", style, ...rest }: TxtProps): ReactElement {
  const palette = usePalette();
  return <Text {...rest} style={[lettering[variant], { color: palette[color] }, style]} />;
}
