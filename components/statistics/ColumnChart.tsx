import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import type { Formats } from "@/domain/formats";
import { NO_MONEY } from "@/domain/money";
import type { Chart } from "@/domain/statistics/breakdowns";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";

import { FlatCard } from "../FlatCard";
import { Caption } from "../Txt";

const HEIGHT = 100;
const MOST_LABELS = { day: 7, month: 12, year: 6 };

function namesOf(
  key: string,
  { unit, columns }: Chart,
  formats: Formats,
): { short: string; full: string } {
  if (unit === "year") return { short: key, full: key };
  if (unit === "day") return { short: String(Number(key.slice(8))), full: formats.shortDay(key) };
  return {
    short: formats.shortMonth(key).slice(0, columns.length > 6 ? 1 : 3),
    full: formats.month(key),
  };
}

export function ColumnChart({
  subject,
  chart,
}: {
  subject: string;
  chart: Chart;
}): ReactElement | null {
  const palette = usePalette();
  const formats = useFormats();
  const { unit, columns } = chart;
  const highest = columns.reduce((most, { sum }) => (sum > most ? sum : most), NO_MONEY);
  if (highest === 0) return null;
  const labelEvery = Math.ceil(columns.length / MOST_LABELS[unit]);
  const inWords = columns
    .filter(({ sum }) => sum > 0)
    .map(({ key, sum }) => `${namesOf(key, chart, formats).full}: ${formats.money(sum)}`);

  return (
    <FlatCard>
      <Caption>{`${subject} by ${unit} · highest ${formats.money(highest)}`}</Caption>
      <View accessible role="img" aria-label={inWords.join(". ")} style={styles.columns}>
        {columns.map(({ key, sum }, position) => (
          <View key={position} style={styles.column}>
            {sum > 0 && (
              <View
                style={[
                  styles.bar,
                  { height: Math.max((sum / highest) * HEIGHT, 2), backgroundColor: palette.gold },
                ]}
              />
            )}
            {position % labelEvery === 0 && (
              <Caption centered allowFontScaling={false} style={styles.label}>
                {namesOf(key, chart, formats).short}
              </Caption>
            )}
          </View>
        ))}
      </View>
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    height: HEIGHT,
    marginTop: space.sm,
    marginBottom: space.gutter,
  },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  bar: { width: "76%", maxWidth: 48, borderRadius: 4 },
  label: { position: "absolute", top: HEIGHT + 2, minWidth: 40, fontSize: 12 },
});
