import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { radius, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { rowStyle } from "./IconRow";
import type { ButtonAction } from "./PillButton";
import { Row } from "./Stack";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

const NARROWEST = 160;

/** Ways to other pages, two to a line where they fit. */
export function PageTiles({
  tiles,
}: {
  tiles: (ButtonAction & { icon: IconName })[];
}): ReactElement {
  const { card } = usePalette();
  const { fontScale, width } = useWindowDimensions();
  const minWidth = Math.min(NARROWEST * fontScale, width - 2 * space.gutter);
  return (
    <Row wrap style={styles.tiles}>
      {tiles.map(({ icon, label, onPress }) => (
        <Tappable
          key={label}
          label={label}
          onPress={onPress}
          style={[rowStyle, styles.tile, { backgroundColor: card, minWidth }]}
        >
          <Icon name={icon} color="emblem" />
          <Txt fill variant="strong">
            {label}
          </Txt>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    paddingVertical: space.sm,
    paddingRight: space.sm,
    borderRadius: radius.card,
  },
});
