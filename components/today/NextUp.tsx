import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@/constants/theme";
import { checklistsOf } from "@/domain/checklists/attachments";
import { liveItems, progressInWords, progressOf } from "@/domain/checklists/items";
import { dialLink } from "@/domain/clients/contactLinks";
import type { Shoot } from "@/domain/records";
import type { Briefing } from "@/domain/today/briefing";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePalette } from "@/hooks/usePalette";
import { useStudio } from "@/hooks/usePlanner";
import { directionsOpener, opener } from "@/store/handOver";

import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import { Caption, Txt } from "../Txt";

/** The foot of the card of the slot that is running or next. */
export function NextUp({ shoot, briefing }: { shoot: Shoot; briefing: Briefing }): ReactElement {
  const { headline, pastDeparture, onDevice, next, light } = briefing;
  const navigation = useAppNavigation();
  const palette = usePalette();
  const studio = useStudio();
  const lists = checklistsOf(studio, shoot.id);
  const progress = progressOf(lists);
  const nextList = lists.find((list) => liveItems(list).some(({ done }) => !done)) ?? lists[0];
  const phone = studio.client.get(shoot.clientId)?.phone;
  const [call, text, directions] = [
    opener(dialLink("tel", phone)),
    opener(dialLink("sms", phone)),
    directionsOpener(shoot),
  ];

  return (
    <View style={[styles.foot, { borderColor: palette.highlightEdge }]}>
      <Row wrap apart gap="xs" style={styles.headline}>
        <Txt variant="strong">{headline}</Txt>
        {nextList && (
          <LinkButton
            icon="checkbox"
            label={progressInWords(progress)}
            spokenAs={`Checklist, ${progressInWords(progress)}`}
            onPress={() => navigation.navigate("ShootChecklist", { id: nextList.id })}
          />
        )}
      </Row>
      <View style={styles.details}>
        {pastDeparture && <Caption>{pastDeparture}</Caption>}
        {onDevice && <Caption>{onDevice}</Caption>}
        {next && <Caption numberOfLines={1}>{next}</Caption>}
        {light && <Caption numberOfLines={2}>{light}</Caption>}
      </View>
      <Row wrap apart style={styles.buttons}>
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
    paddingBottom: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  headline: { minHeight: size.target, alignContent: "center" },
  // Up into the room that the checklist's button leaves around the headline.
  details: { marginTop: -space.sm, pointerEvents: "none" },
  buttons: { minHeight: space.snug },
});
