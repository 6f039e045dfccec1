import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

/** The shade behind a sheet or dialog. No button, since each of those has its own way out. */
export function Scrim({ onTap }: { onTap(): void }): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onTap()}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
    />
  );
}
