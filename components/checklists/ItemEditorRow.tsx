import { type ReactElement, useEffect, useRef } from "react";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { space } from "@/constants/theme";
import type { TemplateForm } from "@/domain/checklists/templates";
import { lengthProblem, TEXT_LIMITS } from "@/domain/inputRules";
import type { ItemLineActions } from "@/hooks/useItemLines";
import { usePalette } from "@/hooks/usePalette";

import { FieldProblem } from "../form/FieldProblem";
import { boxStyle } from "../form/Labelled";
import { GROWS_FROM_ONE_LINE, type InputHandle, PlainInput } from "../form/PlainInput";
import { RoundButton } from "../RoundButton";

interface ItemEditorRowProps {
  id: string;
  control: Control<TemplateForm>;
  takesFocus: boolean;
  actions: ItemLineActions;
  onHandleTap(id: string): void;
}

export function ItemEditorRow({
  id,
  control,
  takesFocus,
  actions,
  onHandleTap,
}: ItemEditorRowProps): ReactElement {
  // Straight from the form: the grid hands props on a render late, which would move the caret.
  const text = useWatch({
    control,
    name: "items",
    compute: (items) => items.find((item) => item.id === id)?.text ?? "",
  });
  const palette = usePalette();
  const input = useRef<InputHandle>(null);
  useEffect(() => {
    if (takesFocus) input.current?.focus();
  }, [takesFocus]);
  const name = text || "empty item";
  const problem = lengthProblem(text.trim(), TEXT_LIMITS.line);

  return (
    <View>
      <View style={[boxStyle(palette, { invalid: Boolean(problem) }), styles.row]}>
        <Sortable.Handle>
          <RoundButton
            label={`Move ${name}`}
            icon="reorder-three"
            color="quiet"
            onPress={() => onHandleTap(id)}
          />
        </Sortable.Handle>
        <PlainInput
          ref={input}
          label="Item"
          placeholder="Something to pack or do"
          {...GROWS_FROM_ONE_LINE}
          value={text}
          onChangeText={(typed) => actions.retype(id, typed)}
        />
        <RoundButton
          label={`Delete ${name}`}
          icon="close"
          color="quiet"
          onPress={() => actions.remove(id)}
        />
      </View>
      <FieldProblem message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.xs } });
