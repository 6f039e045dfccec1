import { type ReactElement, type ReactNode, use } from "react";
import { useController, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";

import { lettering, space } from "@/constants/theme";
import { itemsInText } from "@/domain/checklists/items";
import { lengthOf, movedTo } from "@/domain/shoots/slots";
import type { ClockTime } from "@/domain/time";
import { AS_EDIT } from "@/hooks/useEditor";

import { FieldProblem } from "../form/FieldProblem";
import { GROWS_FROM_ONE_LINE, PlainInput } from "../form/PlainInput";
import { LargeText } from "../LargeText";
import { RoundButton } from "../RoundButton";
import { Row, Stack } from "../Stack";
import { TickRow } from "../TickRow";
import { Txt } from "../Txt";
import type { BookingFormPart } from "./formParts";
import { SlotTime } from "./SlotTime";

const LETTER_WIDTH = 8;

/** About what a name needs for two lines of whole words. With less, it moves under the times. */
const roomFor = (name: string): number =>
  LETTER_WIDTH * Math.max(name.length / 2, ...name.split(" ").map((word) => word.length));

interface OneSlotProps extends BookingFormPart {
  position: number;
  /** Given where slots have participants. Called when several lines are pasted as one's name. */
  onNames?(names: string[]): void;
  onRemove?(): void;
  /** Stands under the line. */
  advice?: ReactNode;
}

export function OneSlot({
  form: { control, getValues, setValue },
  position,
  onNames,
  onRemove,
  advice,
}: OneSlotProps): ReactElement {
  const large = use(LargeText);
  const path = `slots.${position}` as const;
  const start = useController({ control, name: `${path}.start` }).field;
  const end = useController({ control, name: `${path}.end` });
  const label = useController({ control, name: `${path}.label` });
  const endsNextDay = useWatch({ control, name: `${path}.endsNextDay` }) === true;
  const problem = (end.fieldState.error ?? label.fieldState.error)?.message;
  const mark = (marked = false): void => setValue(`${path}.endsNextDay`, marked, AS_EDIT);

  function move(time: ClockTime): void {
    const moved = movedTo(time, lengthOf(getValues(path)));
    start.onChange(time);
    end.field.onChange(moved.end);
    mark(moved.endsNextDay);
  }

  function endAt(time: ClockTime): void {
    end.field.onChange(time);
    if (time > start.value) mark(false);
  }

  function name(typed: string): void {
    const names = typed.includes("\n") ? itemsInText(typed) : [typed];
    if (names.length > 1) onNames?.(names);
    else label.field.onChange(names[0] ?? "");
  }

  return (
    <Stack role="group" aria-label={`Slot ${position + 1}`}>
      <Row style={[styles.line, large && styles.roomy]}>
        <Row wrap fill style={styles.fields}>
          <Row wrap gap="xs" style={styles.times}>
            <SlotTime label="Start" time={start.value} onPick={move} />
            <Txt aria-hidden color="quiet">
              –
            </Txt>
            <SlotTime
              label="End"
              time={end.field.value}
              invalid={end.fieldState.invalid}
              onPick={endAt}
            />
          </Row>
          {onNames && (
            <PlainInput
              label="Participant"
              placeholder="Name"
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
              blurOnSubmit
              onSubmitEditing={() => Keyboard.dismiss()}
              {...GROWS_FROM_ONE_LINE}
              style={[
                GROWS_FROM_ONE_LINE.style,
                styles.name,
                { flexBasis: roomFor(label.field.value) },
                large && styles.wholeLine,
              ]}
              value={label.field.value}
              onChangeText={name}
            />
          )}
        </Row>
        {onRemove && (
          <RoundButton
            label={`Remove slot ${position + 1}`}
            icon="close"
            color="quiet"
            onPress={onRemove}
          />
        )}
      </Row>
      {problem || advice ? (
        <Stack style={styles.under}>
          <FieldProblem message={problem} />
          {advice}
        </Stack>
      ) : null}
      {(end.field.value < start.value || endsNextDay) && (
        <TickRow title="Ends next day" ticked={endsNextDay} onChange={mark} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { gap: 0, paddingLeft: space.snug, paddingRight: space.xs },
  roomy: { paddingVertical: space.sm },
  fields: { rowGap: 0 },
  times: { maxWidth: "100%" },
  name: { minWidth: 64, fontSize: lettering.caption.fontSize, alignSelf: "center" },
  wholeLine: { minWidth: "100%" },
  under: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
