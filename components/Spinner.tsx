import type { ReactElement } from "react";
import { ActivityIndicator, type ViewProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

export function Spinner({
  style,
  label = "Opening",
}: Pick<ViewProps, "style"> & { label?: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette().quiet} style={style} />;
}
