import { type ReactElement, use } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radius, size, space } from "@/constants/theme";
import { changeItem } from "@/domain/checklists/itemEdits";
import type { ItemContent } from "@/domain/checklists/items";
import type { ChecklistItem } from "@/domain/records";
import { destinationAt } from "@/domain/runSheets/progress";
import type { RunSheet } from "@/domain/runSheets/rows";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { feelTick } from "@/services/haptics";
import { directionsOpener } from "@/store/handOver";
import { perform } from "@/store/perform";
import { spoken } from "@/utils/text";

import { StepMessageButton } from "../checklists/StepMessageButton";
import { Icon } from "../Icon";
import { LargeText } from "../LargeText";
import { Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";

const TIME_WIDTH = { in24Hours: 48, in12Hours: 76 };
const MARK_SIZE = 24;

interface WordsProps {
  row: ItemContent;
  day?: string;
  quiet?: boolean;
  strong?: boolean;
}

/** The time has a column of its own, unless large text needs the room. */
function Words({ row: { time, text, place }, day, quiet, strong }: WordsProps): ReactElement {
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  const large = use(LargeText);
  const color = quiet ? "quiet" : "ink";
  const minWidth = TIME_WIDTH[formats.uses24Hours ? "in24Hours" : "in12Hours"] * fontScale;
  const clock = (
    <Txt variant="strong" color={color} style={{ minWidth }}>
      {time && formats.time(time)}
    </Txt>
  );
  return (
    <>
      {!large && clock}
      <Stack fill>
        {large && time ? clock : null}
        <Txt variant={strong ? "strong" : "body"} color={color}>
          {text}
        </Txt>
        {place ? <Caption>{place}</Caption> : null}
        {day ? <Caption>{day}</Caption> : null}
      </Stack>
    </>
  );
}

/** A row that is not stored yet. */
export function PreviewLine({ row }: { row: ItemContent }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Words row={row} />
    </View>
  );
}

export function SunLine({ row }: { row: ItemContent }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Icon name="sunny" size={MARK_SIZE} color="link" />
      <Words row={row} quiet />
    </View>
  );
}

interface TaskLineProps extends RunSheet {
  item: ChecklistItem;
  isNow: boolean;
  /** A step's, in words. */
  day: string;
  onWrite(): void;
}

export function TaskLine({ list, shoot, item, isNow, day, onWrite }: TaskLineProps): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const { time, text, place } = item;
  const done = item.done === true;
  const directions = place ? directionsOpener(destinationAt(shoot, place)) : undefined;

  function tick(): void {
    feelTick();
    void perform(changeItem(list, item.id, { done: !done }));
  }

  return (
    <View
      style={[
        styles.frame,
        isNow && { backgroundColor: palette.highlight, borderColor: palette.highlightEdge },
      ]}
    >
      <Tappable
        role="checkbox"
        aria-checked={done}
        label={spoken(text, time && formats.time(time), place, day, isNow && "now")}
        onPress={tick}
        style={[styles.line, styles.framed]}
      >
        <Icon name={done ? "checkmark-circle" : "ellipse-outline"} size={MARK_SIZE} color="quiet" />
        <Words row={item} day={day} quiet={done} strong={isNow} />
      </Tappable>
      <StepMessageButton item={item} name={text} onPress={onWrite} />
      {directions && (
        <Tappable label={`Directions to ${place}`} onPress={directions} style={styles.directions}>
          <Icon name="navigate" size={19} color="link" />
        </Tappable>
      )}
    </View>
  );
}

const FRAME_INSET = 6;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm + 2,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: FRAME_INSET - 1,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: "transparent",
  },
  framed: { flex: 1, paddingHorizontal: space.md - FRAME_INSET, outlineOffset: -2 },
  directions: {
    alignSelf: "stretch",
    width: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
