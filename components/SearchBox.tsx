import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, size, space, TIGHT_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { PlainInput, type PlainInputProps } from "./form/PlainInput";
import { Icon } from "./Icon";
import { RoundButton } from "./RoundButton";

interface SearchBoxProps extends PlainInputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox(props: SearchBoxProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: palette.well }]}>
      <Icon name="search" size={19} color="quiet" />
      <PlainInput
        role="searchbox"
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={TIGHT_SCALE}
        {...props}
      />
      {props.value !== "" && (
        <RoundButton
          label="Clear search"
          icon="close-circle"
          color="quiet"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.target,
    paddingLeft: space.md,
    borderRadius: radius.pill,
  },
});
