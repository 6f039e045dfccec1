import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { checklistsOf } from "@/domain/checklists/attachments";
import { liveItems, progressInWords, progressOf } from "@/domain/checklists/items";
import { dialLink } from "@/domain/clients/contactLinks";
import { type Appointment, leaveBy } from "@/domain/shoots/schedule";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { useStudio } from "@/hooks/usePlanner";
import { directionsOpener, opener } from "@/store/handOver";

import { LinkButton } from "../LinkButton";
import { Abreast } from "../Stack";
import { Txt } from "../Txt";

/** The foot of the next slot's card. */
export function NextUp(appointment: Appointment): ReactElement | null {
  const { shoot } = appointment;
  const navigation = useAppNavigation();
  const palette = usePalette();
  const studio = useStudio();
  const formats = useFormats();
  const departure = leaveBy(studio, appointment);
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
      <Abreast wrap apart gap="xs">
        {departure && (
          <Txt
            variant="strong"
            style={styles.departure}
          >{`Leave by ${formats.time(departure)}`}</Txt>
        )}
        {nextList && (
          <LinkButton
            icon="checkbox"
            label={progressInWords(progress)}
            spokenAs={`Checklist, ${progressInWords(progress)}`}
            onPress={() => navigation.navigate("ShootChecklist", { id: nextList.id })}
          />
        )}
      </Abreast>
      <Abreast wrap apart>
        {call && <LinkButton icon="call" label="Call" onPress={call} />}
        {text && <LinkButton icon="chatbubble" label="Text" onPress={text} />}
        {directions && <LinkButton icon="navigate" label="Directions" onPress={directions} />}
      </Abreast>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    marginHorizontal: space.md - 1,
    paddingVertical: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  departure: { paddingVertical: 11 },
});
