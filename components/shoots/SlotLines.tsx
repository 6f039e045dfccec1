import { type ReactElement, use, useState } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@/constants/theme";
import type { Slot } from "@/domain/records";
import { useFormats } from "@/hooks/useFormats";
import { counted } from "@/utils/text";

import { LargeText } from "../LargeText";
import { LinkButton } from "../LinkButton";
import { Caption, Txt } from "../Txt";

const SHOWN_AT_FIRST = 4;

export function SlotLines({ slots }: { slots: Slot[] }): ReactElement {
  const { timeSpan } = useFormats();
  const [unfolded, setUnfolded] = useState(false);
  // The button takes the room of two lines, so it must hide more than that.
  const folded = !unfolded && slots.length > SHOWN_AT_FIRST + 2;
  const label = counted(slots.length, "slot");
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.lines, !use(LargeText) && styles.indented]}
    >
      {slots.slice(0, folded ? SHOWN_AT_FIRST : undefined).map((slot) => (
        <Caption key={slot.id}>
          <Txt variant="control" style={styles.time}>
            {timeSpan(slot)}
          </Txt>
          {slot.label ? `  ${slot.label}` : ""}
        </Caption>
      ))}
      {folded && <LinkButton label={`Show all ${label}`} onPress={() => setUnfolded(true)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    alignItems: "flex-start",
    gap: 2,
    marginTop: -space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.snug,
  },
  indented: { marginLeft: size.well + space.snug },
  time: { fontVariant: ["tabular-nums"] },
});
