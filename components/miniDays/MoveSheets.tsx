import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import {
  familiesToSwapWith,
  moveFamily,
  placesToMoveTo,
  swapFamilies,
} from "@/domain/miniDays/moves";
import type { MiniDay, Shoot, Slot } from "@/domain/records";
import { wholeSpan } from "@/domain/shoots/slots";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useSurroundings } from "@/hooks/useSurroundings";
import { askAndMove } from "@/store/miniDayActions";
import { dotted } from "@/utils/text";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { RowCard } from "../FlatCard";
import { Labelled } from "../form/Labelled";
import { IconRow } from "../IconRow";
import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";
import { Txt } from "../Txt";

interface FamilySheetProps {
  shoot: Shoot;
  onClose(): void;
}

export function MoveSheet({ shoot, onClose }: FamilySheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { studio, formats } = useSurroundings();
  const places = placesToMoveTo(studio, shoot, useNow());

  async function moveTo(day: MiniDay, slot: Slot): Promise<void> {
    if (await askAndMove(moveFamily(shoot, day, slot), `Moved to ${formats.time(slot.start)}`))
      onClose();
  }

  return (
    <Sheet
      title={`Move ${clientNameOf(studio, shoot)}`}
      subtitle={`Now ${formats.shortDay(shoot.date)}, ${formats.timeSpan(wholeSpan(shoot.slots))}`}
      onClose={onClose}
    >
      {places.length === 0 && <Txt color="quiet">No mini-session day has room.</Txt>}
      {places.map(({ day, slots }) => {
        const label = dotted(day.title, formats.mediumDay(day.date));
        return (
          <Labelled key={day.id} label={label}>
            <ChipGroup label={label}>
              {slots.map((slot) => (
                <ChoiceChip
                  key={slot.id}
                  label={formats.time(slot.start)}
                  onPress={() => moveTo(day, slot)}
                />
              ))}
            </ChipGroup>
          </Labelled>
        );
      })}
      <PillButton
        label="Another date or time"
        onPress={() => {
          onClose();
          navigation.navigate("EditShoot", { id: shoot.id });
        }}
      />
    </Sheet>
  );
}

export function SwapSheet({
  day,
  shoot,
  onClose,
}: FamilySheetProps & { day: MiniDay }): ReactElement {
  const { studio, formats } = useSurroundings();

  async function swapWith(other: Shoot): Promise<void> {
    if (await askAndMove(swapFamilies(shoot, other), "Times swapped")) onClose();
  }

  return (
    <Sheet
      title={`Swap ${clientNameOf(studio, shoot)}`}
      subtitle={`Now ${formats.timeSpan(wholeSpan(shoot.slots))}`}
      onClose={onClose}
    >
      <RowCard>
        {familiesToSwapWith(studio, day, shoot).map((other) => (
          <IconRow
            key={other.id}
            icon="swap-vertical"
            title={clientNameOf(studio, other)}
            detail={formats.timeSpan(wholeSpan(other.slots))}
            onPress={() => swapWith(other)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
