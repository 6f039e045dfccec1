import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { size } from "@/constants/theme";
import type { ItemContent } from "@/domain/checklists/items";
import { listMessages } from "@/domain/messages/messageList";
import { timingInWords } from "@/domain/steps/stepsInWords";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { useStudio } from "@/hooks/usePlanner";
import { dotted, spoken } from "@/utils/text";

import { PlainInput } from "../form/PlainInput";
import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";

interface ItemDetailsProps {
  line: ItemContent;
  /** What a screen reader calls the item. */
  name: string;
  onTimeTap(): void;
  onChange(details: Partial<ItemContent>): void;
}

/** An item's time and place in the editor. */
export function ItemDetails({ line, name, onTimeTap, onChange }: ItemDetailsProps): ReactElement {
  const formats = useFormats();
  const palette = usePalette();
  const time = line.time && formats.time(line.time);
  return (
    <Row gap="snug" style={[styles.details, { borderColor: palette.well }]}>
      <LinkButton
        tight
        label={time ?? "Time"}
        spokenAs={spoken(`Time of ${name}`, time)}
        onPress={onTimeTap}
      />
      <PlainInput
        label={`Place of ${name}`}
        placeholder="Place"
        value={line.place ?? ""}
        onChangeText={(place) => onChange({ place })}
      />
    </Row>
  );
}

interface ItemDayProps extends Pick<ItemDetailsProps, "name"> {
  dueDays: number;
  messageId?: string;
  onPress(): void;
}

/** A step's day and message in the editor. */
export function ItemDay({ name, dueDays, messageId, onPress }: ItemDayProps): ReactElement {
  const palette = usePalette();
  const message = listMessages(useStudio()).find(({ id }) => id === messageId);
  const timing = timingInWords(dueDays);
  return (
    <Tappable
      label={spoken(`Day of ${name}`, timing, message?.title)}
      onPress={onPress}
      style={[styles.details, styles.day, { borderColor: palette.well }]}
    >
      <Txt variant="control" color="link">
        {dotted(timing, message && `“${message.title}”`)}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  details: { borderTopWidth: 1 },
  day: { minHeight: size.target, justifyContent: "center" },
});
