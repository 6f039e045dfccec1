import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { radius, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { useFirstScreenful } from "./BelowTheFold";

const ROWS_AT_ONCE = 6;

export function FlatCard({ style, ...rest }: ViewProps): ReactElement {
  const palette = usePalette();
  return <View {...rest} style={[styles.card, { backgroundColor: palette.card }, style]} />;
}

export function Divider(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.divider, { backgroundColor: palette.well }]} />;
}

/** A card of rows with a line between them, or nothing for no rows. Rows bring their own padding. */
export function RowCard({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  const { drawn, edge } = useFirstScreenful(rows.length, ROWS_AT_ONCE);
  if (rows.length === 0) return null;
  return (
    <FlatCard style={styles.rows}>
      {rows.slice(0, drawn).map((row, position) => (
        <Fragment key={row.key}>
          {position > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
      {edge}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.md },
  rows: { padding: 0, overflow: "hidden" },
  divider: { height: 1, marginHorizontal: space.md },
});
