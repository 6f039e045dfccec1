import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@/constants/theme";
import { clientNameOf } from "@/domain/clients/clientList";
import type { UnbookedSlot } from "@/domain/miniDays/lineUp";
import { isLeftBehind } from "@/domain/miniDays/miniDays";
import type { MiniDay } from "@/domain/records";
import type { Appointment } from "@/domain/shoots/schedule";
import { isActive, isStillToDo } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { useShootFacts } from "@/hooks/useShootFacts";
import { useSurroundings } from "@/hooks/useSurroundings";
import { useCramped } from "@/hooks/useWindowShape";
import { markPaid } from "@/store/miniDayActions";
import { capitalised, dotted, spoken } from "@/utils/text";

import { Icon } from "../Icon";
import { rowStyle } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { SlotTimes } from "../shoots/SlotTimes";
import { Row, Stack } from "../Stack";
import { Tag } from "../Tag";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";
import { FamilyMenu } from "./FamilyMenu";

export function UnbookedRow({
  slot,
  takenBy,
  isOff,
  onBook,
}: UnbookedSlot & { onBook(): void }): ReactElement {
  const { studio, formats } = useSurroundings();
  const obstacle = takenBy
    ? `taken by your shoot with ${clientNameOf(studio, takenBy)}`
    : isOff && "time off";
  const state = obstacle || "open";
  return (
    <Tappable label={spoken(formats.timeSpan(slot), state)} onPress={onBook} style={rowStyle}>
      <SlotTimes slot={slot} />
      <Txt fill color="quiet" numberOfLines={2}>
        {capitalised(state)}
      </Txt>
      {!obstacle && <Icon name="add-circle" size={24} color="link" />}
    </Tappable>
  );
}

interface FamilyRowProps extends Appointment {
  day: MiniDay;
  isNext: boolean;
}

export function FamilyRow({ day, slot, shoot, isNext }: FamilyRowProps): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const palette = usePalette();
  const cramped = useCramped();
  const { clientName, status, balance } = useShootFacts(shoot);
  const owed = isActive(shoot) && balance.remaining > 0 && formats.money(balance.remaining);
  const stillAt =
    isLeftBehind(day, shoot) && `Still ${spoken(formats.shortDay(shoot.date), shoot.location)}`;
  const standing = isNext ? "Next" : (status !== "confirmed" || !owed) && status;
  return (
    <View style={[styles.row, isNext && { backgroundColor: palette.highlight }]}>
      <Tappable
        label={spoken(
          formats.timeSpan(slot),
          clientName,
          status,
          balance.status,
          stillAt,
          isNext && "next",
        )}
        onPress={() => navigation.navigate("Shoot", { id: shoot.id })}
        style={[rowStyle, cramped ? styles.aboveControls : styles.beforeControls]}
      >
        <SlotTimes slot={slot} />
        <Stack fill>
          <Txt variant="strong" numberOfLines={2} struck={!isActive(shoot)}>
            {clientName}
          </Txt>
          <Caption numberOfLines={2}>
            {stillAt || capitalised(dotted(standing, owed && `${owed} to pay`))}
          </Caption>
        </Stack>
      </Tappable>
      <Row gap="xs" style={[styles.controls, !isStillToDo(shoot) && styles.withoutMenu]}>
        {owed && (
          <LinkButton
            icon="ellipse-outline"
            label="Paid"
            spokenAs={spoken("Paid", clientName, owed)}
            onPress={() => markPaid(shoot)}
          />
        )}
        {isActive(shoot) && balance.status === "paid" && <Tag label="Paid" tone="good" />}
        {isStillToDo(shoot) && <FamilyMenu day={day} shoot={shoot} name={clientName} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  beforeControls: { flex: 1, paddingRight: space.xs },
  aboveControls: { width: "100%", paddingBottom: 0 },
  controls: { minHeight: size.target },
  withoutMenu: { paddingRight: size.target + space.xs },
});
