import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { FlatCard } from "./FlatCard";
import { Caption, Txt } from "./Txt";

interface FigureTileProps {
  label: string;
  figure: string;
  note?: string;
}

/** Wraps within its tile, so that only the figure can widen it. */
function Wrapping({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Caption style={styles.wrapping}>{text}</Caption>
    </View>
  );
}

export function FigureTile({ label, figure, note }: FigureTileProps): ReactElement {
  return (
    <View style={styles.place}>
      <FlatCard role="group" aria-label={label} style={styles.tile}>
        <Wrapping text={label} />
        <Txt variant="figure">{figure}</Txt>
        {note ? <Wrapping text={note} /> : null}
      </FlatCard>
    </View>
  );
}

/** Two tiles abreast. One whose figure needs more room takes a line of its own. */
export function TilePair({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.pair}>{children}</View>;
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  // Just under half, so that rounding to pixels can't wrap the second tile.
  place: { flexGrow: 1, minWidth: "49.9%", padding: space.xs },
  tile: { flexGrow: 1, paddingVertical: 14 },
  line: { flexDirection: "row" },
  wrapping: { flexGrow: 1, width: 0 },
});
