import type { ComponentProps, ComponentRef, ReactElement } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";

import { lettering, size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { withoutStrayMarks } from "@/utils/invisibleMarks";

export type InputHandle = ComponentRef<typeof TextInput>;

export interface PlainInputProps extends ComponentProps<typeof TextInput> {
  label: string;
}

/** Typed text in our lettering, to be put inside a box of some kind. */
export function PlainInput({ label, style, onChangeText, ...rest }: PlainInputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={palette.quiet}
      cursorColor={palette.link}
      selectionHandleColor={palette.link}
      // iOS draws the caret in this colour and thins it for a selection; Android paints it as it is.
      selectionColor={Platform.OS === "ios" ? palette.link : palette.highlightEdge}
      {...rest}
      onChangeText={(text) => onChangeText?.(withoutStrayMarks(text))}
      style={[styles.input, { color: palette.ink }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontFamily: lettering.body.fontFamily,
    fontSize: lettering.body.fontSize,
    // The caret and the box around it show the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});

/** Takes line breaks, and is as high as its text. On a phone `rows` would cap that height. */
export const GROWS_FROM_ONE_LINE = {
  multiline: true,
  rows: Platform.select({ web: 1 }),
  style: { paddingVertical: space.snug },
};
