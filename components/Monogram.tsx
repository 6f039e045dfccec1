import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { inter, radius, size } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { initials } from "@/utils/text";

import { Icon } from "./Icon";
import { Txt } from "./Txt";

export function Monogram({ name = "", large }: { name?: string; large?: boolean }): ReactElement {
  const { tint, ink } = usePalette().tones.gold;
  const letters = initials(name);
  return (
    <View aria-hidden style={[styles.disc, large && styles.large, { backgroundColor: tint }]}>
      {letters ? (
        <Txt
          variant={large ? "heading" : "strong"}
          allowFontScaling={false}
          style={{ color: ink, fontFamily: inter.bold }}
        >
          {letters}
        </Txt>
      ) : (
        <Icon name="person" color="link" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: 56, height: 56 },
});
