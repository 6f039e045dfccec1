import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { checklistsOf } from "@/domain/checklists/attachments";
import { liveItems, progressInWords, progressOf } from "@/domain/checklists/items";
import { dialLink } from "@/domain/clients/contactLinks";
import { departureInWords, leaveBy } from "@/domain/shoots/departures";
import type { Appointment } from "@/domain/shoots/schedule";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePalette } from "@/hooks/usePalette";
import { useSurroundings } from "@/hooks/useSurroundings";
import { directionsOpener, opener } from "@/store/handOver";

import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import { Caption, Txt } from "../Txt";

/** The foot of the next slot's card. */
export function NextUp(appointment: Appointment): ReactElement | null {
  const { shoot } = appointment;
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { studio, formats, today } = useSurroundings();
  const leave = leaveBy(studio, appointment);
  const departure = leave !== undefined && departureInWords(leave, shoot, today, formats);
  const lists = checklistsOf(studio, shoot.id);
  const progress = progressOf(lists);
  const nextList = lists.find((list) => liveItems(list).some(({ done }) => !done)) ?? lists[0];
  const phone = studio.client.get(shoot.clientId)?.phone;
  const [call, text, directions] = [
    opener(dialLink("tel", phone)),
    opener(dialLink("sms", phone)),
    directionsOpener(shoot),
  ];
  if (!departure && !nextList && !call && !directions) return null;

  return (
    <View style={[styles.foot, { borderColor: palette.highlightEdge }]}>
      <Row wrap apart gap="xs">
        {departure && (
          <View style={styles.departure}>
            <Txt variant="strong">{departure.headline}</Txt>
            {departure.onDevice && <Caption>{departure.onDevice}</Caption>}
          </View>
        )}
        {nextList && (
          <LinkButton
            icon="checkbox"
            label={progressInWords(progress)}
            spokenAs={`Checklist, ${progressInWords(progress)}`}
            onPress={() => navigation.navigate("ShootChecklist", { id: nextList.id })}
          />
        )}
      </Row>
      <Row wrap apart>
        {call && <LinkButton icon="call" label="Call" onPress={call} />}
        {text && <LinkButton icon="chatbubble" label="Text" onPress={text} />}
        {directions && <LinkButton icon="navigate" label="Directions" onPress={directions} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    marginHorizontal: space.md - 1,
    paddingVertical: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  departure: { flexShrink: 1, paddingVertical: 11 },
});
