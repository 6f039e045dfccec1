import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { lettering, size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { boxStyle } from "../form/Labelled";
import { PlainInput } from "../form/PlainInput";

interface MessageBoxProps {
  text: string;
  invalid?: boolean;
  onChange(text: string): void;
}

/** A message as it will go, which can still be changed. */
export function MessageBox({ text, invalid, onChange }: MessageBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={boxStyle(usePalette(), { invalid, focused })}>
      <PlainInput
        multiline
        label="Message"
        aria-invalid={invalid}
        value={text}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    minHeight: size.longInput,
    paddingVertical: space.snug,
    lineHeight: lettering.body.lineHeight,
    textAlignVertical: "top",
  },
});
