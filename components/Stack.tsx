import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "@/constants/theme";
import { mapValues } from "@/utils/collections";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** Children from top to bottom. */
export function Stack({ gap, fill, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gap && gaps[gap], fill && styles.fill, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  apart?: boolean;
}

/** Children side by side. */
export function Row({ gap = "sm", fill, wrap, apart, style, ...rest }: RowProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        fill && styles.fill,
        styles.inline,
        wrap && styles.wrap,
        apart && styles.apart,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  apart: { justifyContent: "space-between" },
});
