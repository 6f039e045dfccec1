import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { PageFrame } from "./PageFrame";

export function WaitingPage(): ReactElement {
  const palette = usePalette();
  return (
    <PageFrame>
      <ActivityIndicator
        aria-label="Opening"
        color={palette.quiet}
        style={StyleSheet.absoluteFill}
      />
    </PageFrame>
  );
}
