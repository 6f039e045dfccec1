import type { ReactElement } from "react";

import type { Shoot, Slot } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { useShootFacts } from "@/hooks/useShootFacts";
import { spoken } from "@/utils/text";

import { Icon } from "../Icon";
import { rowStyle } from "../IconRow";
import { SlotTimes } from "../shoots/SlotTimes";
import { StatusTags } from "../shoots/StatusTags";
import { Stack } from "../Stack";
import { Tag } from "../Tag";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";

export function OpenSlotRow({ slot, onBook }: { slot: Slot; onBook(): void }): ReactElement {
  return (
    <Tappable label={spoken(useFormats().timeSpan(slot), "open")} onPress={onBook} style={rowStyle}>
      <SlotTimes slot={slot} />
      <Txt fill color="quiet">
        Open
      </Txt>
      <Icon name="add-circle" size={24} color="link" />
    </Tappable>
  );
}

interface BookedSlotRowProps {
  slot: Slot;
  shoot: Shoot;
  isNext: boolean;
  clashes: boolean;
}

export function BookedSlotRow({ slot, shoot, isNext, clashes }: BookedSlotRowProps): ReactElement {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { clientName, balance } = useShootFacts(shoot);
  return (
    <Tappable
      label={spoken(
        useFormats().timeSpan(slot),
        clientName,
        shoot.status,
        balance.status,
        isNext && "next",
        clashes && "clash",
      )}
      onPress={() => navigation.navigate("Shoot", { id: shoot.id })}
      style={[rowStyle, isNext && { backgroundColor: palette.highlight }]}
    >
      <SlotTimes slot={slot} />
      <Stack fill gap="xs">
        <Txt variant="strong" numberOfLines={2}>
          {clientName}
        </Txt>
        <StatusTags status={shoot.status} payment={balance.status}>
          {isNext && <Tag label="Next" tone="gold" />}
          {clashes && <Tag label="Clash" tone="caution" />}
        </StatusTags>
      </Stack>
    </Tappable>
  );
}
