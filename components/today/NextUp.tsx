import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@/constants/theme";
import { checklistsOf } from "@/domain/checklists/attachments";
import {
  isAllForAfterwards,
  preparationsIn,
  progressInWords,
  progressOf,
} from "@/domain/checklists/items";
import { dialLink } from "@/domain/clients/contactLinks";
import type { Shoot } from "@/domain/records";
import { destinationAt } from "@/domain/runSheets/progress";
import type { Briefing } from "@/domain/today/briefing";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePalette } from "@/hooks/usePalette";
import { useStudio } from "@/hooks/usePlanner";
import { directionsOpener, opener } from "@/store/handOver";
import { spoken } from "@/utils/text";

import { Icon } from "../Icon";
import { LinkButton } from "../LinkButton";
import { ShootMessageSheet } from "../messages/ShootMessageSheet";
import { Row, Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";

/** The foot of the card of the slot that is running or next. */
export function NextUp({ shoot, briefing }: { shoot: Shoot; briefing: Briefing }): ReactElement {
  const { headline, departure, onDevice, next, light, runSheet } = briefing;
  const navigation = useAppNavigation();
  const palette = usePalette();
  const studio = useStudio();
  const [writing, setWriting] = useState(false);
  const lists = checklistsOf(studio, shoot.id).filter(
    (list) => list !== runSheet?.list && !isAllForAfterwards(list),
  );
  const progress = progressOf(lists, preparationsIn);
  const nextList = lists.find((list) => preparationsIn(list).some(({ done }) => !done)) ?? lists[0];
  const phone = studio.client.get(shoot.clientId)?.phone;
  const [call, directions] = [
    opener(dialLink("tel", phone)),
    directionsOpener(destinationAt(shoot, runSheet?.place)),
  ];
  // Once the day has begun the bag is packed, and the run sheet takes the checklist's room.
  const sheetLeads = runSheet && (runSheet.hasBegun || !nextList);
  const details = (
    <>
      {departure && <Caption>{departure}</Caption>}
      {onDevice && <Caption>{onDevice}</Caption>}
      {next && <Caption numberOfLines={sheetLeads ? 2 : 1}>{next}</Caption>}
      {light && <Caption numberOfLines={2}>{light}</Caption>}
    </>
  );

  return (
    <View style={[styles.foot, { borderColor: palette.highlightEdge }]}>
      {!sheetLeads && (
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
      )}
      {runSheet ? (
        <Tappable
          label={spoken("Run sheet", sheetLeads && headline, departure, onDevice, next, light)}
          onPress={() => navigation.navigate("ShootChecklist", { id: runSheet.list.id })}
          style={[styles.sheet, sheetLeads && styles.leading]}
        >
          <Stack fill>
            {sheetLeads && (
              <Txt variant="strong" numberOfLines={1}>
                {headline}
              </Txt>
            )}
            {details}
          </Stack>
          <Icon name="chevron-forward" size={19} color="quiet" />
        </Tappable>
      ) : (
        <View style={styles.details}>{details}</View>
      )}
      <Row wrap apart style={styles.buttons}>
        {call && <LinkButton icon="call" label="Call" onPress={call} />}
        {call && <LinkButton icon="chatbubble" label="Text" onPress={() => setWriting(true)} />}
        {directions && (
          <LinkButton
            icon="navigate"
            label="Directions"
            spokenAs={spoken("Directions", runSheet?.place)}
            onPress={directions}
          />
        )}
      </Row>
      {writing && <ShootMessageSheet shoot={shoot} onClose={() => setWriting(false)} />}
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
  sheet: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: size.target },
  leading: { paddingTop: space.snug },
  buttons: { minHeight: space.snug },
});
