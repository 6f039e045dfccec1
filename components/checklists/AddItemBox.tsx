import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { addItems } from "@/domain/checklists/itemEdits";
import { itemsInText } from "@/domain/checklists/items";
import type { ShootChecklist } from "@/domain/records";
import { usePalette } from "@/hooks/usePalette";
import { perform } from "@/store/perform";

import { BareInput, GROWS_FROM_ONE_LINE } from "../form/BareInput";
import { boxStyle } from "../form/Labelled";
import { LinkButton } from "../LinkButton";

export function AddItemBox({ list }: { list: ShootChecklist }): ReactElement {
  const palette = usePalette();
  const [typed, setTyped] = useState("");

  async function add(text: string): Promise<void> {
    // Emptied at once, so that the next item can be typed while this one is stored.
    setTyped("");
    const texts = itemsInText(text);
    if (texts.length > 0 && !(await perform(addItems(list, texts)))) setTyped(text.trim());
  }

  return (
    <View style={boxStyle(palette, {})}>
      <BareInput
        label="New item"
        placeholder="Add an item for this shoot"
        {...GROWS_FROM_ONE_LINE}
        value={typed}
        onChangeText={(text) => (text.includes("\n") ? add(text) : setTyped(text))}
      />
      <LinkButton label="Add" spokenAs="Add item" onPress={() => add(typed)} />
    </View>
  );
}
