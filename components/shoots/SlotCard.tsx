import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import type { Appointment } from "@/domain/shoots/schedule";
import { firstStart } from "@/domain/shoots/shootList";
import { isActive } from "@/domain/shoots/status";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { useShootFacts } from "@/hooks/useShootFacts";
import { useCramped } from "@/hooks/useWindowShape";
import { dotted, spoken } from "@/utils/text";

import { Icon } from "../Icon";
import { Inline, Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";
import { StatusTags } from "./StatusTags";

interface SlotCardProps extends Appointment {
  highlighted: boolean;
  onOpen(shootId: string): void;
}

export function SlotCard({ shoot, slot, highlighted, onOpen }: SlotCardProps): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const cramped = useCramped();
  const { clientName, typeName, balance } = useShootFacts(shoot);
  // The journey is made once, before the shoot's first slot.
  const travel =
    slot.start === firstStart(shoot) && shoot.travelMinutes > 0 && `${shoot.travelMinutes} min`;
  const about = dotted(slot.label, typeName, shoot.location);

  return (
    <Tappable
      label={spoken(
        formats.timeSpan(slot),
        clientName,
        about,
        travel && `${travel} travel`,
        shoot.status,
        balance.status,
      )}
      onPress={() => onOpen(shoot.id)}
      style={[
        styles.card,
        highlighted
          ? { backgroundColor: palette.highlight, borderColor: palette.highlightEdge }
          : { backgroundColor: palette.card, borderColor: palette.card },
      ]}
    >
      {!cramped && (
        <View style={formats.uses24Hours ? styles.shortTimes : styles.longTimes}>
          <Txt variant="strong">{formats.time(slot.start)}</Txt>
          <Caption>{formats.time(slot.end)}</Caption>
        </View>
      )}
      <View
        style={[styles.edge, { backgroundColor: isActive(shoot) ? palette.gold : palette.outline }]}
      />
      <Stack fill gap="sm">
        <View>
          {cramped && <Txt variant="control">{formats.timeSpan(slot)}</Txt>}
          <Inline style={styles.top}>
            <Txt variant="strong" fill numberOfLines={2} struck={!isActive(shoot)}>
              {clientName}
            </Txt>
            {travel && (
              <Inline gap="xs">
                <Icon name="car" size={15} color="quiet" />
                <Caption maxFontSizeMultiplier={1.3}>{travel}</Caption>
              </Inline>
            )}
          </Inline>
          <Caption numberOfLines={2}>{about}</Caption>
        </View>
        <StatusTags status={shoot.status} payment={balance.status} />
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: space.snug,
    padding: space.md - 1,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  shortTimes: { minWidth: 48 },
  longTimes: { minWidth: 74 },
  edge: { width: 3, borderRadius: radius.pill },
  top: { alignItems: "flex-start" },
});
