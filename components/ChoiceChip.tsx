import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Palette, radius, size, space, TIGHT_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import type { ButtonAction } from "./PillButton";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

interface ChoiceChipProps extends ButtonAction {
  /** Left out for a chip that does something instead of standing for a choice. */
  chosen?: boolean;
  /** Filters invert when chosen; choices in a form turn gold. */
  filter?: boolean;
  adds?: boolean;
}

function colorsOf(
  palette: Palette,
  { chosen, filter, adds }: ChoiceChipProps,
): { ground: string; edge: string; ink: string } {
  const { tint, ink } = palette.tones.gold;
  if (!chosen) return { ground: palette.well, edge: palette.well, ink: adds ? ink : palette.ink };
  if (filter) return { ground: palette.ink, edge: palette.ink, ink: palette.card };
  return { ground: tint, edge: palette.gold, ink };
}

/** Not Paper's chip, which is under 44 high and tells no browser whether it is chosen. */
export function ChoiceChip(props: ChoiceChipProps): ReactElement {
  const { label, onPress, chosen, filter, adds } = props;
  const { ground, edge, ink } = colorsOf(usePalette(), props);
  return (
    <Tappable
      label={label}
      role={chosen === undefined ? "button" : "radio"}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: ground, borderColor: edge }]}>
        <Txt
          variant="control"
          numberOfLines={2}
          maxFontSizeMultiplier={filter ? TIGHT_SCALE : undefined}
          style={{ color: ink }}
        >
          {adds ? `+ ${label}` : label}
        </Txt>
      </View>
    </Tappable>
  );
}

export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, marginVertical: -space.xs },
  target: { paddingVertical: space.xs, maxWidth: "100%" },
  chip: {
    minHeight: size.chip,
    minWidth: size.target,
    paddingHorizontal: space.snug,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
    alignItems: "center",
    justifyContent: "center",
  },
});
