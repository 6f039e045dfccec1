import { type ReactElement, useEffect, useRef } from "react";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { space } from "@/constants/theme";
import { type ChecklistForm, itemProblem } from "@/domain/checklists/checklistForm";
import type { ItemLineActions } from "@/hooks/useItemLines";
import { usePalette } from "@/hooks/usePalette";

import { FieldProblem } from "../form/FieldProblem";
import { boxStyle } from "../form/Labelled";
import { GROWS_FROM_ONE_LINE, type InputHandle, PlainInput } from "../form/PlainInput";
import { RoundButton } from "../RoundButton";
import { Row, Stack } from "../Stack";
import { ItemDay, ItemDetails } from "./ItemDetails";

interface ItemEditorRowProps {
  id: string;
  control: Control<ChecklistForm>;
  takesFocus: boolean;
  actions: ItemLineActions;
  onHandleTap(id: string): void;
  /** Given where items have a time and a place. */
  onTimeTap?(id: string): void;
  /** Given where items can have a day. */
  onDayTap?(id: string): void;
}

export function ItemEditorRow({
  id,
  control,
  takesFocus,
  actions,
  onHandleTap,
  onTimeTap,
  onDayTap,
}: ItemEditorRowProps): ReactElement {
  // Straight from the form: the grid hands props on a render late, which would move the caret.
  const line = useWatch({
    control,
    name: "items",
    compute: (items) => items.find((item) => item.id === id) ?? { id, text: "" },
  });
  const { text, dueDays, messageId } = line;
  const palette = usePalette();
  const input = useRef<InputHandle>(null);
  useEffect(() => {
    if (takesFocus) input.current?.focus();
  }, [takesFocus]);
  const name = text || "empty item";
  const problem = itemProblem(line);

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
        <Stack fill>
          <Row>
            <PlainInput
              ref={input}
              label="Item"
              placeholder={onTimeTap ? "What happens" : "Something to pack or do"}
              {...GROWS_FROM_ONE_LINE}
              value={text}
              onChangeText={(typed) => actions.retype(id, typed)}
            />
            {onDayTap && dueDays === undefined && (
              <RoundButton
                label={`Day of ${name}`}
                icon="calendar"
                color="quiet"
                onPress={() => onDayTap(id)}
              />
            )}
          </Row>
          {onDayTap && dueDays !== undefined && (
            <ItemDay
              name={name}
              dueDays={dueDays}
              messageId={messageId}
              onPress={() => onDayTap(id)}
            />
          )}
          {onTimeTap && (
            <ItemDetails
              line={line}
              name={name}
              onTimeTap={() => onTimeTap(id)}
              onChange={(details) => actions.change(id, details)}
            />
          )}
        </Stack>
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
