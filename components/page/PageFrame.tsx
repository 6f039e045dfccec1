import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Stack } from "../Stack";

export interface PageProps {
  /** Stays in place while the page scrolls. */
  header?: ReactNode;
  children: ReactNode;
}

export function PageFrame({ header, children }: PageProps): ReactElement {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Stack
      fill
      style={{
        backgroundColor: palette.page,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.readableWidth,
    paddingHorizontal: space.gutter,
  },
  header: { gap: 10, paddingBottom: 10 },
});

/** The page gutter, and a width that stays readable on a tablet. */
export const columnStyle = styles.column;
