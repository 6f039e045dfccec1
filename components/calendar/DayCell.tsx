import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius } from "@/constants/theme";
import { countedKind } from "@/domain/describe";
import type { DayMarks } from "@/domain/shoots/month";
import { isBusy } from "@/domain/shoots/schedule";
import type { Day } from "@/domain/time";
import { usePalette } from "@/hooks/usePalette";
import { counted, spoken } from "@/utils/text";

import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";
import { CellNames, NAME_HEIGHT } from "./CellNames";

const MOST_DOTS = 4;

export const CELL_HEIGHT = 48;

interface DayCellProps {
  day: Day;
  name: string;
  marks: DayMarks;
  /** Whatever there is beyond `CELL_HEIGHT` is filled with names. */
  height: number;
  isToday: boolean;
  chosen: boolean;
  onPick(day: Day): void;
}

function Dots({ count, hollow }: { count: number; hollow?: boolean }): ReactElement[] {
  const { emblem } = usePalette();
  const style = hollow
    ? [styles.hollowDot, { borderColor: emblem }]
    : [styles.dot, { backgroundColor: emblem }];
  return Array.from({ length: count }, (_, position) => <View key={position} style={style} />);
}

export function DayCell({
  day,
  name,
  marks: { slots, enquiries, hasMinis, off, names },
  height,
  isToday,
  chosen,
  onPick,
}: DayCellProps): ReactElement {
  const palette = usePalette();
  const busy = isBusy(slots);
  const isOff = off === "all day";
  const roomForHollowDots = hasMinis ? 1 : Math.max(MOST_DOTS - slots, 1);
  const lines = Math.floor((height - CELL_HEIGHT) / NAME_HEIGHT);
  return (
    <Tappable
      label={spoken(
        name,
        isToday && "today",
        slots > 0 && counted(slots, "slot"),
        busy && "busy",
        enquiries > 0 && countedKind(enquiries, "enquiry"),
        hasMinis && "mini-sessions",
        isOff && "time off",
        off === "some hours" && "some hours off",
        chosen && "selected",
      )}
      onPress={() => onPick(day)}
      style={[
        styles.cell,
        isOff && { backgroundColor: palette.well },
        busy && { backgroundColor: palette.busy },
        isToday && { borderColor: palette.gold },
      ]}
    >
      <View style={[styles.disc, chosen && { backgroundColor: palette.gold }]}>
        <Txt
          variant={isToday || busy || chosen ? "strong" : "body"}
          color={chosen ? "onGold" : "ink"}
          struck={isOff}
          maxFontSizeMultiplier={1.25}
        >
          {Number(day.slice(8))}
        </Txt>
      </View>
      <View style={styles.marks}>
        {hasMinis && <Icon name="people" size={11} color="emblem" />}
        {off === "some hours" && <Icon name="cafe" size={11} color="quiet" />}
        {slots > MOST_DOTS ? (
          <Txt variant="badge" color="emblem" allowFontScaling={false} style={styles.count}>
            {slots}
          </Txt>
        ) : (
          slots > 0 && <Dots count={slots} />
        )}
        {enquiries > 0 && <Dots hollow count={Math.min(enquiries, roomForHollowDots)} />}
      </View>
      {lines > 0 && <CellNames names={names} lines={lines} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: "center",
    paddingTop: 1,
    borderRadius: radius.cell,
    borderWidth: 2,
    borderColor: "transparent",
  },
  disc: { width: 30, height: 30, borderRadius: 15, alignItems: "center", justifyContent: "center" },
  marks: { flexDirection: "row", alignItems: "center", gap: 2, height: 12 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  hollowDot: { width: 7, height: 7, borderRadius: radius.pill, borderWidth: 1.5 },
  count: { fontSize: 11, lineHeight: 12 },
});
