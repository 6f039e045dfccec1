import { type ComponentProps, type ReactElement, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { Searchbar } from "react-native-paper";

import { radius, size, TIGHT_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import type { InputHandle } from "./form/PlainInput";
import { RoundButton } from "./RoundButton";

interface SearchBoxProps extends Omit<ComponentProps<typeof Searchbar>, "ref"> {
  label: string;
  onChangeText(text: string): void;
}

export function SearchBox({ label, ...input }: SearchBoxProps): ReactElement {
  const palette = usePalette();
  const field = useRef<InputHandle>(null);
  return (
    <Searchbar
      ref={field}
      role="searchbox"
      aria-label={label}
      icon="search"
      // Paper makes the magnifier a button in any case, so it is given something to do.
      searchAccessibilityLabel="Search"
      onIconPress={() => field.current?.focus()}
      // `right` hides Paper's own Clear, which is small, and is read aloud with nothing to clear.
      clearIcon="close-circle"
      right={() =>
        input.value !== "" && (
          <RoundButton
            label="Clear search"
            icon="close-circle"
            color="quiet"
            onPress={() => input.onChangeText("")}
          />
        )
      }
      autoComplete="off"
      autoCorrect={false}
      autoCapitalize="none"
      maxFontSizeMultiplier={TIGHT_SCALE}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.link}
      {...(Platform.OS === "android" && { selectionColor: palette.highlightEdge })}
      inputStyle={[styles.input, { color: palette.ink }]}
      style={[styles.bar, { backgroundColor: palette.well }]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: size.target, borderRadius: radius.pill },
  input: { minHeight: size.target, paddingVertical: 0 },
});
