import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { checklistsOf } from "@/domain/checklists/attachments";
import { progressInWords, progressOf } from "@/domain/checklists/items";
import { phoneLink } from "@/domain/clients/contactLinks";
import { type Appointment, leaveBy } from "@/domain/shoots/schedule";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { useStudio } from "@/hooks/usePlanner";
import { directionsOpener, opener } from "@/store/handOver";
import { dotted } from "@/utils/text";

import { LinkButton } from "../LinkButton";
import { Inline } from "../Stack";
import { Txt } from "../Txt";

/** The foot of the next slot's card. */
export function NextUp(appointment: Appointment): ReactElement | null {
  const { shoot } = appointment;
  const palette = usePalette();
  const studio = useStudio();
  const formats = useFormats();
  const departure = leaveBy(studio, appointment);
  const progress = progressOf(checklistsOf(studio, shoot.id));
  const status = dotted(
    departure && `Leave by ${formats.time(departure)}`,
    progress.all > 0 && `Checklist ${progressInWords(progress)}`,
  );
  const phone = studio.client.get(shoot.clientId)?.phone;
  const [call, text, directions] = [
    opener(phoneLink("tel", phone)),
    opener(phoneLink("sms", phone)),
    directionsOpener(shoot),
  ];
  if (!status && !call && !directions) return null;

  return (
    <View style={[styles.foot, { borderColor: palette.highlightEdge }]}>
      {status !== "" && (
        <Txt variant="control" style={[styles.status, !call && !directions && styles.alone]}>
          {status}
        </Txt>
      )}
      <Inline wrap apart>
        {call && <LinkButton icon="call" label="Call" onPress={call} />}
        {text && <LinkButton icon="chatbubble" label="Text" onPress={text} />}
        {directions && <LinkButton icon="navigate" label="Directions" onPress={directions} />}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    marginHorizontal: space.md - 1,
    paddingVertical: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  status: { marginTop: 10 },
  alone: { marginBottom: 10 },
});
