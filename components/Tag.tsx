import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius, space, type StatusTone } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Txt } from "./Txt";

/** A status chip: its word on a tint. */
export function Tag({ label, tone }: { label: string; tone: StatusTone }): ReactElement {
  const { tint, ink } = usePalette().tones[tone];
  return (
    <Txt variant="badge" style={[styles.tag, { backgroundColor: tint, color: ink }]}>
      {label}
    </Txt>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: radius.input,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    overflow: "hidden",
  },
});
