import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TIGHT_SCALE } from "@/constants/theme";
import type { Slot } from "@/domain/records";
import { useFormats } from "@/hooks/useFormats";

import { Caption, Txt } from "../Txt";

export function SlotTimes({ slot }: { slot: Slot }): ReactElement {
  const { time, uses24Hours } = useFormats();
  return (
    <View style={uses24Hours ? styles.shortTimes : styles.longTimes}>
      <Txt variant="strong" maxFontSizeMultiplier={TIGHT_SCALE}>
        {time(slot.start)}
      </Txt>
      <Caption maxFontSizeMultiplier={TIGHT_SCALE}>
        {slot.endsNextDay ? `${time(slot.end)}\n+1 day` : time(slot.end)}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({ shortTimes: { minWidth: 48 }, longTimes: { minWidth: 74 } });
