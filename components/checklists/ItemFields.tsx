import { type ReactElement, use, useRef, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import Sortable from "react-native-sortables";

import { space } from "@/constants/theme";
import type { ChecklistForm, ItemLine } from "@/domain/checklists/checklistForm";
import { MOST_ITEMS, TOO_MANY_ITEMS } from "@/domain/checklists/itemEdits";
import type { ClockTime } from "@/domain/time";
import { useItemLines } from "@/hooks/useItemLines";
import { feelTick } from "@/services/haptics";

import { Labelled } from "../form/Labelled";
import { TimeSheet } from "../form/TimeSheet";
import { LinkButton } from "../LinkButton";
import { PageScroller } from "../page/FormPage";
import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";
import { Row } from "../Stack";
import { ItemEditorRow } from "./ItemEditorRow";
import { StepSheet } from "./StepSheet";

const FIRST_OFFERED: ClockTime = "12:00";

const hasTimeOrPlace = ({ time, place }: ItemLine): boolean => Boolean(time || place);
const hasDay = ({ dueDays }: ItemLine): boolean => dueDays !== undefined;

/** Inputs that a plain list does without. They stay once an item has used them, or on request. */
function useShownOnceUsed(
  { control }: UseFormReturn<ChecklistForm>,
  usesThem: (line: ItemLine) => boolean,
): [shown: boolean, show: () => void] {
  const used = useWatch({ control, name: "items", compute: (items) => items.some(usesThem) });
  const [shown, setShown] = useState(used);
  if (used && !shown) setShown(true);
  return [shown, () => setShown(true)];
}

/** A list's items. A handle is dragged, or tapped for Move up and Move down. */
export function ItemFields({ form }: { form: UseFormReturn<ChecklistForm> }): ReactElement {
  const { ids, newestId, actions } = useItemLines(form);
  const scroller = use(PageScroller);
  const [movingId, setMovingId] = useState("");
  const position = ids.indexOf(movingId);
  const dragging = useRef(false);
  const [showsTimes, showTimes] = useShownOnceUsed(form, hasTimeOrPlace);
  const [showsDays, showDays] = useShownOnceUsed(form, hasDay);
  const [dating, setDating] = useState<ItemLine>();
  const onDayTap = (id: string): void =>
    setDating(form.getValues("items").find((item) => item.id === id));
  const [timing, setTiming] = useState<{ id: string; near: ClockTime; hasTime: boolean }>();

  function onTimeTap(id: string): void {
    const items = form.getValues("items");
    const times = items
      .slice(0, items.findIndex((item) => item.id === id) + 1)
      .map(({ time }) => time);
    setTiming({
      id,
      near: times.filter(Boolean).at(-1) ?? FIRST_OFFERED,
      hasTime: Boolean(times.at(-1)),
    });
  }

  function onHandleTap(id: string): void {
    if (!dragging.current) setMovingId(id);
  }

  return (
    <Labelled label="Items" problem={ids.length > MOST_ITEMS ? TOO_MANY_ITEMS : undefined}>
      <Sortable.Grid
        data={ids}
        customHandle
        rowGap={space.sm}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        onDragStart={feelTick}
        onOrderChange={() => (dragging.current = true)}
        onDragEnd={({ key, toIndex }) => {
          actions.move(key, toIndex);
          // On a phone even a tap starts a drag, which cancels the handle's own press.
          onHandleTap(key);
          // A browser ends a drag with a click on the handle.
          setTimeout(() => (dragging.current = false));
        }}
        renderItem={({ item: id }) => (
          <ItemEditorRow
            id={id}
            control={form.control}
            takesFocus={id === newestId}
            actions={actions}
            onHandleTap={onHandleTap}
            onTimeTap={showsTimes ? onTimeTap : undefined}
            onDayTap={showsDays ? onDayTap : undefined}
          />
        )}
      />
      <Row wrap apart>
        <LinkButton icon="add-circle" label="Add item" onPress={actions.append} />
        {!showsDays && <LinkButton icon="calendar" label="Add days" onPress={showDays} />}
        {!showsTimes && <LinkButton icon="time" label="Add times" onPress={showTimes} />}
      </Row>
      {dating && (
        <StepSheet
          line={dating}
          onChange={(details) => actions.change(dating.id, details)}
          onClose={() => setDating(undefined)}
        />
      )}
      {timing && (
        <TimeSheet
          title="Time"
          chosen={timing.near}
          onPick={(time) => actions.change(timing.id, { time })}
          onClear={
            timing.hasTime ? () => actions.change(timing.id, { time: undefined }) : undefined
          }
          onClose={() => setTiming(undefined)}
        />
      )}
      {position >= 0 && (
        <Sheet
          title="Move item"
          subtitle={`Number ${position + 1} of ${ids.length}`}
          onClose={() => setMovingId("")}
        >
          <Row wrap>
            <PillButton
              grow
              icon="arrow-up"
              label="Move up"
              disabled={position === 0}
              onPress={() => actions.move(movingId, position - 1)}
            />
            <PillButton
              grow
              icon="arrow-down"
              label="Move down"
              disabled={position === ids.length - 1}
              onPress={() => actions.move(movingId, position + 1)}
            />
          </Row>
        </Sheet>
      )}
    </Labelled>
  );
}
