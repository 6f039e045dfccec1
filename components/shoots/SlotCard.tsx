import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, TIGHT_SCALE } from "@/constants/theme";
import { type Appointment, travelTo } from "@/domain/shoots/schedule";
import { isActive } from "@/domain/shoots/status";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { useStudio } from "@/hooks/usePlanner";
import { useShootFacts } from "@/hooks/useShootFacts";
import { useCramped } from "@/hooks/useWindowShape";
import { dotted, spoken } from "@/utils/text";

import { Icon } from "../Icon";
import { Row, Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";
import { SlotTimes } from "./SlotTimes";
import { StatusTags } from "./StatusTags";

interface SlotCardProps extends Appointment {
  highlighted: boolean;
  /** Cuts a long name and place to a line each. */
  brief?: boolean;
  onOpen(shootId: string): void;
  /** The card's foot. */
  children?: ReactNode;
}

export function SlotCard({
  shoot,
  slot,
  highlighted,
  brief,
  onOpen,
  children,
}: SlotCardProps): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const cramped = useCramped();
  const { clientName, typeName, status, balance } = useShootFacts(shoot);
  const minutes = travelTo(useStudio(), { shoot, slot });
  const travel = minutes > 0 && `${minutes} min`;
  const about = dotted(slot.label, typeName, shoot.location);
  const lines = brief ? 1 : 2;
  const journey = travel && (
    <Row gap="xs">
      <Icon name="car" size={15} color="quiet" />
      <Caption maxFontSizeMultiplier={TIGHT_SCALE}>{travel}</Caption>
    </Row>
  );

  return (
    <View
      style={[
        styles.card,
        highlighted
          ? { backgroundColor: palette.highlight, borderColor: palette.highlightEdge }
          : { backgroundColor: palette.card, borderColor: palette.card },
      ]}
    >
      <Tappable
        label={spoken(
          formats.timeSpan(slot),
          clientName,
          about,
          travel && `${travel} travel`,
          status,
          balance.status,
        )}
        onPress={() => onOpen(shoot.id)}
        style={styles.slot}
      >
        {!cramped && <SlotTimes slot={slot} />}
        <View
          style={[
            styles.edge,
            { backgroundColor: isActive(shoot) ? palette.gold : palette.outline },
          ]}
        />
        <Stack fill gap="sm">
          <View>
            {cramped && (
              <Row wrap apart gap="xs">
                <Txt variant="control">{formats.timeSpan(slot)}</Txt>
                {journey}
              </Row>
            )}
            <Row style={styles.top}>
              <Txt variant="strong" fill numberOfLines={lines} struck={!isActive(shoot)}>
                {clientName}
              </Txt>
              {!cramped && journey}
            </Row>
            <Caption numberOfLines={lines}>{about}</Caption>
          </View>
          <StatusTags status={status} payment={balance.status} />
        </Stack>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
  slot: { flexDirection: "row", gap: space.snug, padding: space.md - 1 },
  edge: { width: 3, borderRadius: radius.pill },
  top: { alignItems: "flex-start" },
});
