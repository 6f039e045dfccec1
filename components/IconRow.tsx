import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { radius, size, space, type StatusTone } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/utils/text";

import { Icon, type IconName } from "./Icon";
import { LargeText } from "./LargeText";
import { Stack } from "./Stack";
import { Tappable } from "./Tappable";
import { Caption, Txt } from "./Txt";

interface IconRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** For a detail whose end matters, so that a narrow screen does not cut it off. */
  wholeDetail?: boolean;
  detailTone?: StatusTone;
  /** A short text at the right, or under the others when text is large. */
  value?: string;
  destroys?: boolean;
  onPress?(): void;
  /** A control of its own at the right, in place of the chevron. */
  control?: ReactNode;
}

export function IconRow({
  icon,
  title,
  detail,
  wholeDetail,
  detailTone,
  value,
  destroys,
  onPress,
  control,
}: IconRowProps): ReactElement {
  const palette = usePalette();
  const large = use(LargeText);
  const shownValue = value ? (
    <Txt color="quiet" style={!large && styles.value}>
      {value}
    </Txt>
  ) : null;
  const content = (
    <>
      {!large && (
        <View style={[styles.well, { backgroundColor: palette.well }]}>
          <Icon name={icon} size={19} color={destroys ? "error" : "emblem"} />
        </View>
      )}
      <Stack fill>
        <Txt variant="strong" color={destroys ? "error" : "ink"} numberOfLines={onPress && 2}>
          {title}
        </Txt>
        {detail ? (
          <Caption
            numberOfLines={wholeDetail ? undefined : onPress && 3}
            style={detailTone && { color: palette.tones[detailTone].ink }}
          >
            {detail}
          </Caption>
        ) : null}
        {large && shownValue}
      </Stack>
      {!large && shownValue}
      {onPress && !control && <Icon name="chevron-forward" size={19} color="quiet" />}
    </>
  );
  const style = [
    rowStyle,
    Boolean(control) && (large ? styles.aboveWideControl : styles.beforeControl),
  ];
  const row = onPress ? (
    <Tappable label={spoken(title, detail, value)} onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!control) return row;
  return (
    <View style={styles.withControl}>
      {row}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.snug,
    minHeight: size.row,
    paddingHorizontal: space.md,
    paddingVertical: space.snug,
    // Keeps the focus ring clear of the card's round corners.
    outlineOffset: -6,
  },
  well: {
    width: size.well,
    height: size.well,
    borderRadius: radius.well,
    alignItems: "center",
    justifyContent: "center",
  },
  value: { maxWidth: "45%", textAlign: "right" },
  withControl: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    paddingRight: space.snug,
  },
  beforeControl: { flex: 1, paddingRight: space.xs },
  aboveWideControl: { flexGrow: 1, flexBasis: "78%", paddingRight: space.xs },
});

/** The measures that every row in a card shares. */
export const rowStyle = styles.row;
