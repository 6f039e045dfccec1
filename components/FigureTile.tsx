import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { FlatCard } from "./FlatCard";
import { LargeText } from "./LargeText";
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
  const large = use(LargeText);
  return (
    <View style={[styles.place, large && styles.wholeLine]}>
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
  place: { flexGrow: 1, minWidth: "49.9%", maxWidth: "100%", padding: space.xs },
  wholeLine: { width: "100%" },
  tile: { flexGrow: 1, paddingVertical: 14 },
  // Into the padding, so that two words stay on one line on a small phone.
  line: { flexDirection: "row", marginRight: -space.snug },
  wrapping: { flexGrow: 1, width: 0 },
});
