import { type ReactElement, use, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { radius, size, space, TIGHT_SCALE } from "@/constants/theme";
import { clockAtMinute, type ClockTime, minuteOfDay, readClockTime } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";

import { LargeText } from "../LargeText";
import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";
import { Row, Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";
import { FieldProblem } from "./FieldProblem";
import { boxStyle } from "./Labelled";
import { PlainInput } from "./PlainInput";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const QUARTERS = [0, 15, 30, 45];
const ROW_HEIGHT = size.target + space.sm;
const HALF_A_DAY = 12 * 60;

interface TimeChoice {
  chosen: ClockTime;
  onPick(time: ClockTime): void;
}

/** On a 12-hour clock "3:30" can be either half of the day, and the user says which. */
function readingsOf(typed: string, uses24Hours: boolean): ClockTime[] {
  const time = readClockTime(typed);
  if (!time) return [];
  if (uses24Hours || /^\s*0|[ap]/i.test(typed) || time >= "13:00") return [time];
  const morning = minuteOfDay(time) % HALF_A_DAY;
  return [clockAtMinute(morning), clockAtMinute(morning + HALF_A_DAY)];
}

function TypedTime({ onPick }: Pick<TimeChoice, "onPick">): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState<string>();
  const large = use(LargeText);
  const readings = readingsOf(typed, formats.uses24Hours);

  function submit(): void {
    const [only, other] = readings;
    if (only && !other) onPick(only);
    else setProblem(other ? "Choose AM or PM." : `Enter a time such as ${formats.time("14:05")}.`);
  }

  return (
    <Stack gap="sm" style={styles.typed}>
      <Row wrap>
        <View
          style={[
            boxStyle(palette, { invalid: Boolean(problem) }),
            large ? styles.wholeLine : styles.typedBox,
          ]}
        >
          <PlainInput
            label="Type a time"
            placeholder="Type a time"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            enterKeyHint="done"
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setProblem(undefined);
            }}
            onSubmitEditing={submit}
          />
        </View>
        {readings.length > 1 ? (
          readings.map((time) => (
            <PillButton
              key={time}
              label={formats.time(time).slice(-2)}
              onPress={() => onPick(time)}
            />
          ))
        ) : (
          <PillButton label="Set time" onPress={submit} />
        )}
      </Row>
      <FieldProblem message={problem} />
    </Stack>
  );
}

function HourRow({ hour, chosen, onPick }: TimeChoice & { hour: number }): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  return (
    <View style={styles.hour}>
      {QUARTERS.map((minute) => clockAtMinute(hour * 60 + minute)).map((time) => (
        <Tappable
          key={time}
          label={formats.time(time)}
          onPress={() => onPick(time)}
          style={[styles.time, { backgroundColor: time === chosen ? palette.gold : palette.card }]}
        >
          <Txt
            variant={formats.uses24Hours ? "strong" : "badge"}
            color={time === chosen ? "onGold" : "ink"}
            maxFontSizeMultiplier={TIGHT_SCALE}
            centered
          >
            {formats.time(time)}
          </Txt>
        </Tappable>
      ))}
    </View>
  );
}

interface TimeSheetProps extends TimeChoice {
  title: string;
  /** For a time that can be left out. */
  onClear?(): void;
  onClose(): void;
}

/** The day in quarters of an hour, and a field for any other minute. */
export function TimeSheet({
  title,
  chosen,
  onPick,
  onClear,
  onClose,
}: TimeSheetProps): ReactElement {
  const hour = Math.floor(minuteOfDay(chosen) / 60);
  function pick(time: ClockTime): void {
    onClose();
    onPick(time);
  }
  function clear(): void {
    onClose();
    onClear?.();
  }
  return (
    <Sheet title={title} tall onClose={onClose}>
      <TypedTime onPick={pick} />
      {onClear && (
        <View style={styles.typed}>
          <PillButton label="No time" onPress={clear} />
        </View>
      )}
      <FlatList
        data={HOURS}
        initialScrollIndex={Math.min(Math.max(hour - 3, 0), 15)}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: ROW_HEIGHT * index })}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <HourRow hour={item} chosen={chosen} onPick={pick} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  typed: { paddingHorizontal: space.gutter, paddingBottom: space.snug },
  typedBox: { flexGrow: 1, flexBasis: 120 },
  wholeLine: { width: "100%" },
  hour: {
    flexDirection: "row",
    gap: space.sm,
    height: ROW_HEIGHT,
    paddingHorizontal: space.gutter,
  },
  time: { flex: 1, height: size.target, borderRadius: radius.input, justifyContent: "center" },
});
