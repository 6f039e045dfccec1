import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { radius, size, space } from "@/constants/theme";
import type { Month } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "../Icon";
import { Stepper } from "../Stepper";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";

const DOZEN = Array.from({ length: 12 }, (_, position) => position);

interface ZoomTitleProps {
  title: string;
  purpose: string;
  onPress(): void;
}

/** A calendar's title, which opens the next wider view. */
export function ZoomTitle({ title, purpose, onPress }: ZoomTitleProps): ReactElement {
  return (
    <Tappable label={`${title}, ${purpose}`} onPress={onPress} style={styles.title}>
      <Txt variant="subheading" maxFontSizeMultiplier={1.2}>
        {title}
      </Txt>
      <Icon name="caret-down" size={12} color="quiet" />
    </Tappable>
  );
}

interface TileProps {
  text: string;
  label: string;
  chosen: boolean;
  onPress(): void;
}

function Tile({ text, label, chosen, onPress }: TileProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: chosen ? palette.gold : palette.page }]}
    >
      <Txt variant="strong" color={chosen ? "onGold" : "ink"} maxFontSizeMultiplier={1.5} centered>
        {text}
      </Txt>
    </Tappable>
  );
}

interface MonthChooserProps {
  chosen: Month;
  onPick(month: Month): void;
}

export function MonthChooser({ chosen, onPick }: MonthChooserProps): ReactElement {
  const formats = useFormats();
  const [year, setYear] = useState(Number(chosen.slice(0, 4)));
  const [firstYearShown, setFirstYearShown] = useState<number>();

  if (firstYearShown !== undefined) {
    return (
      <>
        <Stepper
          unit="years"
          onStep={(step) => setFirstYearShown(firstYearShown + step * DOZEN.length)}
        >
          <Txt
            variant="subheading"
            maxFontSizeMultiplier={1.2}
          >{`${firstYearShown}–${firstYearShown + 11}`}</Txt>
        </Stepper>
        <View style={styles.tiles}>
          {DOZEN.map((offset) => firstYearShown + offset).map((option) => (
            <Tile
              key={option}
              text={String(option)}
              label={String(option)}
              chosen={option === year}
              onPress={() => {
                setYear(option);
                setFirstYearShown(undefined);
              }}
            />
          ))}
        </View>
      </>
    );
  }
  return (
    <>
      <Stepper unit="year" onStep={(step) => setYear(year + step)}>
        <ZoomTitle
          title={String(year)}
          purpose="choose a year"
          onPress={() => setFirstYearShown(year - 7)}
        />
      </Stepper>
      <View style={styles.tiles}>
        {DOZEN.map((offset) => `${year}-${String(offset + 1).padStart(2, "0")}`).map((month) => (
          <Tile
            key={month}
            text={formats.shortMonth(month)}
            label={formats.month(month)}
            chosen={month === chosen}
            onPress={() => onPick(month)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: space.xs, minHeight: size.target },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, padding: space.xs },
  tile: {
    flexBasis: "30%",
    flexGrow: 1,
    height: size.row,
    borderRadius: radius.input,
    justifyContent: "center",
  },
});
