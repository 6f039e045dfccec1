import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { size, TIGHT_SCALE } from "@/constants/theme";
import { addItems } from "@/domain/checklists/itemEdits";
import { itemsInText } from "@/domain/checklists/items";
import type { ShootChecklist } from "@/domain/records";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { usePalette } from "@/hooks/usePalette";
import { commit, whyNotSaved } from "@/store/perform";

import { FieldProblem } from "../form/FieldProblem";
import { boxStyle } from "../form/Labelled";
import { GROWS_FROM_ONE_LINE, PlainInput } from "../form/PlainInput";
import { LinkButton } from "../LinkButton";

export function AddItemBox({ list }: { list: ShootChecklist }): ReactElement {
  const palette = usePalette();
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState<string>();
  useDiscardGuard({ dirty: typed.trim() !== "", isSettled: () => false });

  async function add(text: string): Promise<void> {
    // Emptied at once, so that the next item can be typed while this one is stored.
    setTyped("");
    setProblem(undefined);
    if (!text.trim()) return;
    await commit(addItems(list, itemsInText(text))).catch((error) => {
      setProblem(whyNotSaved(error));
      setTyped((since) => text.trim() + since);
    });
  }

  return (
    <>
      <View style={boxStyle(palette, { invalid: Boolean(problem) })}>
        <PlainInput
          label="New item"
          placeholder="Add an item for this shoot"
          maxFontSizeMultiplier={TIGHT_SCALE}
          {...GROWS_FROM_ONE_LINE}
          style={[GROWS_FROM_ONE_LINE.style, styles.input]}
          value={typed}
          // Lines that were turned down stay for correcting, until Add is tapped.
          onChangeText={(text) =>
            text.includes("\n") && !typed.includes("\n") ? add(text) : setTyped(text)
          }
        />
        <LinkButton tight label="Add" spokenAs="Add item" onPress={() => add(typed)} />
      </View>
      <FieldProblem message={problem} />
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: size.longInput } });
