import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ItemContent } from "@/domain/checklists/items";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/utils/text";

import { PlainInput } from "../form/PlainInput";
import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";

interface ItemDetailsProps {
  line: ItemContent;
  /** What a screen reader calls the item. */
  name: string;
  onTimeTap(): void;
  onChange(details: Partial<ItemContent>): void;
}

/** An item's second line in the editor. */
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

const styles = StyleSheet.create({ details: { borderTopWidth: 1 } });
