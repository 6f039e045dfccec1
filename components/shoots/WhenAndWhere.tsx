import type { ReactElement } from "react";

import { miniDayOf } from "@/domain/miniDays/miniDays";
import type { Shoot } from "@/domain/records";
import { appointmentsOf } from "@/domain/shoots/schedule";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { useShootFacts } from "@/hooks/useShootFacts";
import { counted, dotted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { MiniDayRow } from "../miniDays/MiniDayRow";
import { PlaceRow } from "../places/PlaceRow";
import { Stack } from "../Stack";
import { SlotLines } from "./SlotLines";

export function WhenAndWhere({ shoot }: { shoot: Shoot }): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const { typeName } = useShootFacts(shoot);
  const slots = appointmentsOf([shoot]).map(({ slot }) => slot);
  const miniDay = miniDayOf(useStudio(), shoot);
  const onlySlot = slots.length === 1 ? slots[0] : undefined;
  const times = onlySlot
    ? dotted(formats.timeSpan(onlySlot), onlySlot.label)
    : counted(slots.length, "slot");
  return (
    <RowCard>
      <Stack>
        <IconRow
          icon="calendar"
          title={formats.fullDay(shoot.date)}
          detail={dotted(times, typeName, shoot.package?.name)}
        />
        {!onlySlot && <SlotLines slots={slots} />}
      </Stack>
      <PlaceRow
        booking={shoot}
        onAdd={miniDay ? undefined : () => navigation.navigate("EditShoot", { id: shoot.id })}
      />
      {miniDay && <MiniDayRow day={miniDay} withDate={miniDay.date !== shoot.date} />}
    </RowCard>
  );
}
