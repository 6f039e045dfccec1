import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { busyOn, hoursBusy } from "@/domain/phoneCalendar/busyTimes";
import type { Day } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { useBusyTimes } from "@/hooks/usePhoneCalendar";
import { capitalised } from "@/utils/text";

import { RowSection } from "../Section";
import { Caption, Txt } from "../Txt";

/** What the user's other calendars have on a day, in grey. */
export function BusyRows({ day }: { day: Day }): ReactElement {
  const formats = useFormats();
  const busyTimes = busyOn(useBusyTimes(day) ?? [], day);
  return (
    <RowSection title="In your calendars">
      {busyTimes.map((busy) => (
        <View key={`${busy.from} ${busy.to} ${busy.title}`} accessible style={styles.row}>
          <Txt color="quiet" numberOfLines={2} style={styles.title}>
            {busy.title}
          </Txt>
          <Caption>{capitalised(hoursBusy(busy, day, formats))}</Caption>
        </View>
      ))}
    </RowSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.snug,
    paddingHorizontal: space.md,
    paddingVertical: space.snug,
  },
  title: { flexShrink: 1 },
});
