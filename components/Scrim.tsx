import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

/** The shade behind a sheet. No button, since the sheet has its own Close. */
export function Scrim({ onTap }: { onTap(): void }): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // A browser would follow a touch with a click on what the shade had covered.
        event.preventDefault();
        onTap();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
    />
  );
}
