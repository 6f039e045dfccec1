import type { ReactElement } from "react";
import { ActivityIndicator, type ViewProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

export function Spinner({ style }: Pick<ViewProps, "style">): ReactElement {
  return <ActivityIndicator aria-label="Opening" color={usePalette().quiet} style={style} />;
}
