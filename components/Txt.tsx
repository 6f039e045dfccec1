import { type ReactElement, use } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { type ColorRole, largestScale, lettering, palettes } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { mapValues } from "@/utils/collections";

import { LargeText } from "./LargeText";

interface TxtProps extends TextProps {
  variant?: keyof typeof lettering;
  color?: ColorRole;
  centered?: boolean;
  /** Takes the room that its siblings in a row leave. */
  fill?: boolean;
  struck?: boolean;
  /** Doubled for large text, which then says as much before it is cut. */
  numberOfLines?: number;
}

export function Txt({
  variant = "body",
  color = "ink",
  centered,
  fill,
  struck,
  numberOfLines,
  style,
  ...rest
}: TxtProps): ReactElement {
  const { scheme } = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={largestScale[variant]}
      numberOfLines={numberOfLines && use(LargeText) ? 2 * numberOfLines : numberOfLines}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        inks[scheme][color],
        centered && styles.centered,
        fill && styles.fill,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

export function Caption(props: TxtProps): ReactElement {
  return <Txt variant="caption" color="quiet" {...props} />;
}

const variants = StyleSheet.create(lettering);

// Made once, since a style object of its own makes each text slower to draw.
const inks = mapValues(palettes, ({ scheme: _scheme, tones: _tones, ...colors }) =>
  StyleSheet.create(mapValues(colors, (color) => ({ color }))),
);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  // A browser would rather overflow than break a long word in a row.
  text: { minWidth: 0, maxWidth: "100%" },
  fill: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
});
