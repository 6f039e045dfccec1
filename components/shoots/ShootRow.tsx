import { type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import type { Shoot } from "@/domain/records";
import { firstStart } from "@/domain/shoots/shootList";
import { isActive } from "@/domain/shoots/status";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { useShootFacts } from "@/hooks/useShootFacts";
import { dotted, spoken } from "@/utils/text";

import { rowStyle } from "../IconRow";
import { LargeText } from "../LargeText";
import { Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";
import { DayBadge } from "./DayBadge";
import { StatusTags } from "./StatusTags";

/** Any larger, and 10,000,000 would break in two on a small phone. */
const LARGEST_AMOUNT_SCALE = 1.8;

interface ShootRowProps {
  shoot: Shoot;
  onOpen(shootId: string): void;
  /** Which amount stands at the right. */
  figure?: "price" | "remaining";
  selected?: boolean;
  /** On a client's own page, where the name would only repeat. */
  titledByType?: boolean;
}

export function ShootRow({
  shoot,
  onOpen,
  figure = "price",
  selected,
  titledByType,
}: ShootRowProps): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const large = use(LargeText);
  const { clientName, typeName, balance } = useShootFacts(shoot);
  const about = dotted(titledByType ? formats.time(firstStart(shoot)) : typeName, shoot.location);
  const title = titledByType ? typeName : clientName;
  const amount = formats.money(balance[figure]);
  return (
    <Tappable
      label={spoken(
        title,
        formats.fullDay(shoot.date),
        about,
        amount,
        shoot.status,
        balance.status,
      )}
      onPress={() => onOpen(shoot.id)}
      style={rowStyle}
    >
      {selected && (
        <View
          style={[
            styles.selection,
            { backgroundColor: palette.highlight, borderColor: palette.highlightEdge },
          ]}
        />
      )}
      <DayBadge day={shoot.date} />
      <Stack fill gap="sm">
        <View>
          <View style={!large && styles.top}>
            <Txt variant="strong" numberOfLines={2} style={styles.name}>
              {title}
            </Txt>
            <Txt
              variant="strong"
              struck={!isActive(shoot)}
              maxFontSizeMultiplier={LARGEST_AMOUNT_SCALE}
            >
              {amount}
            </Txt>
          </View>
          <Caption numberOfLines={1}>{about}</Caption>
        </View>
        <StatusTags status={shoot.status} payment={balance.status} />
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  selection: { ...StyleSheet.absoluteFill, borderRadius: radius.card, borderWidth: 1 },
  top: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  name: { flexGrow: 1, flexBasis: "55%" },
});
