import { type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";

import { size, space, type StatusTone } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/utils/text";

import { rowStyle } from "../IconRow";
import { LargeText } from "../LargeText";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";

interface AmountRowProps {
  title: string;
  detail?: string;
  /** An amount, or a word in its place. */
  figure: string;
  tone?: StatusTone;
  isSum?: boolean;
  onPress?(): void;
}

/** A line of a bill. */
export function AmountRow({
  title,
  detail,
  figure,
  tone,
  isSum,
  onPress,
}: AmountRowProps): ReactElement {
  const { tones } = usePalette();
  const large = use(LargeText);
  const content = (
    <>
      <View style={[styles.words, large && Boolean(detail) && styles.wholeLine]}>
        <Txt variant={isSum ? "strong" : "body"}>{title}</Txt>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      <Txt variant="strong" style={tone && { color: tones[tone].ink }}>
        {figure}
      </Txt>
    </>
  );
  const style = [rowStyle, styles.row];
  return onPress ? (
    <Tappable label={spoken(title, detail, figure)} onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View role="group" aria-label={title} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.input,
    paddingVertical: space.sm,
    flexWrap: "wrap",
    alignContent: "center",
    rowGap: 0,
  },
  words: { flexGrow: 1, flexBasis: "45%" },
  wholeLine: { flexBasis: "100%" },
});
