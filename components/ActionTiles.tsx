import { type ReactElement, use } from "react";
import { StyleSheet } from "react-native";

import { radius, size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { LargeText } from "./LargeText";
import { Row } from "./Stack";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

export interface Tile {
  label: string;
  icon: IconName;
  /** A tile with nothing to do is left out. */
  onPress: (() => void) | false | undefined;
}

/** A page's everyday actions, side by side. */
export function ActionTiles({ tiles }: { tiles: Tile[] }): ReactElement | null {
  const { card } = usePalette();
  const style = [styles.tile, use(LargeText) && styles.half, { backgroundColor: card }];
  if (!tiles.some(({ onPress }) => onPress)) return null;
  return (
    <Row wrap>
      {tiles.map(
        ({ label, icon, onPress }) =>
          onPress && (
            <Tappable key={label} label={label} onPress={onPress} style={style}>
              <Icon name={icon} color="link" />
              <Txt variant="badge" color="link">
                {label}
              </Txt>
            </Tappable>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: size.row,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  half: { flexBasis: "40%" },
});
