import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import type { Day } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/utils/text";

import { rowStyle } from "../IconRow";
import { LargeText } from "../LargeText";
import { Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";
import { DayBadge } from "./DayBadge";

/** Any larger, and 10,000,000 would break in two on a small phone. */
const LARGEST_AMOUNT_SCALE = 1.8;

interface DatedRowProps {
  day: Day;
  title: string;
  about: string;
  /** What a search found it by, where the rest of the row doesn't show that. */
  found?: string;
  amount?: string;
  /** For an amount that counts in no total. */
  struck?: boolean;
  selected?: boolean;
  onPress(): void;
  /** What a screen reader says for the children. */
  spokenEnd?: string;
  children?: ReactNode;
}

/** A row of a list that runs by date. */
export function DatedRow({
  day,
  title,
  about,
  found,
  amount,
  struck,
  selected,
  onPress,
  spokenEnd,
  children,
}: DatedRowProps): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const large = use(LargeText);
  return (
    <Tappable
      label={spoken(title, formats.fullDay(day), about, found, amount, spokenEnd)}
      onPress={onPress}
      style={rowStyle}
    >
      {selected && (
        <View
          style={[
            styles.selection,
            { backgroundColor: palette.highlight, borderColor: palette.highlightEdge },
          ]}
        />
      )}
      <DayBadge day={day} />
      <Stack fill gap="sm">
        <View>
          <View style={!large && styles.top}>
            <Txt variant="strong" numberOfLines={2} style={styles.name}>
              {title}
            </Txt>
            {amount ? (
              <Txt variant="strong" struck={struck} maxFontSizeMultiplier={LARGEST_AMOUNT_SCALE}>
                {amount}
              </Txt>
            ) : null}
          </View>
          <Caption numberOfLines={1}>{about}</Caption>
          {found ? <Caption numberOfLines={1}>{found}</Caption> : null}
        </View>
        {children}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  selection: { ...StyleSheet.absoluteFill, borderRadius: radius.card, borderWidth: 1 },
  top: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  name: { flexGrow: 1, flexBasis: "55%" },
});
