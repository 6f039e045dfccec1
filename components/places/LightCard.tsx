import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { radius, TIGHT_SCALE } from "@/constants/theme";
import { type Stretch, stretchesOf } from "@/domain/places/light";
import type { Booking } from "@/domain/records";
import { endMinute, startMinute } from "@/domain/shoots/slots";
import { clockAtMinute, MINUTES_IN_DAY } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { useLight } from "@/hooks/useLight";
import { usePalette } from "@/hooks/usePalette";

import { FlatCard } from "../FlatCard";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

export function LightCard({ booking }: { booking: Booking }): ReactElement | null {
  const palette = usePalette();
  const formats = useFormats();
  const words = useLight({ day: booking.date, bookings: [booking] });
  if (!words) return null;

  // The band grows by whole pairs of hours for a slot that ends after midnight.
  const length = Math.ceil(Math.max(MINUTES_IN_DAY, ...booking.slots.map(endMinute)) / 120) * 120;
  const placed = ({ from, to }: Stretch): ViewStyle => ({
    left: `${(from / length) * 100}%`,
    width: `${((to - from) / length) * 100}%`,
  });
  const paint = (part: "sunUp" | "sunHigh", backgroundColor: string): ReactElement[] =>
    stretchesOf(words.light, part, length).map((stretch, index) => (
      <View key={index} style={[styles.part, placed(stretch), { backgroundColor }]} />
    ));

  return (
    <FlatCard role="group" aria-label="Light">
      <Stack gap="sm">
        <Stack aria-hidden gap="xs">
          <View style={styles.slots}>
            {booking.slots.map((slot) => (
              <View
                key={slot.id}
                style={[
                  styles.part,
                  styles.slot,
                  placed({ from: startMinute(slot), to: endMinute(slot) }),
                  { backgroundColor: palette.ink },
                ]}
              />
            ))}
          </View>
          <View style={[styles.band, { backgroundColor: palette.night }]}>
            {paint("sunUp", palette.gold)}
            {paint("sunHigh", palette.daylight)}
          </View>
          <Row apart>
            {[0, length / 2, length].map((minute) => (
              <Txt key={minute} variant="badge" color="quiet" maxFontSizeMultiplier={TIGHT_SCALE}>
                {formats.time(clockAtMinute(minute))}
              </Txt>
            ))}
          </Row>
        </Stack>
        <Stack>
          <Txt variant="strong">{words.sun}</Txt>
          {words.golden ? <Caption>{words.golden}</Caption> : null}
          <Caption>{words.where}</Caption>
        </Stack>
      </Stack>
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  slots: { height: 6 },
  slot: { minWidth: 3, borderRadius: radius.pill },
  band: { height: 12, borderRadius: radius.pill, overflow: "hidden" },
  part: { position: "absolute", top: 0, bottom: 0 },
});
