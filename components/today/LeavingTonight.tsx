import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { departureInWords, leavingTonight } from "@/domain/shoots/departures";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";

/** Next up would tell of these only after midnight, when it is too late. */
export function LeavingTonight({ onOpen }: { onOpen(shootId: string): void }): ReactElement {
  const { studio, formats, today } = useSurroundings();
  return (
    <RowCard>
      {leavingTonight(studio, today).map(({ leave, shoot, slot }) => {
        const { headline, onDevice } = departureInWords(leave, shoot, today, formats);
        const purpose = `${clientNameOf(studio, shoot)}, tomorrow at ${formats.time(slot.start)}`;
        return (
          <IconRow
            key={shoot.id + slot.id}
            icon="car"
            title={headline}
            detail={dotted(onDevice, purpose)}
            onPress={() => onOpen(shoot.id)}
          />
        );
      })}
    </RowCard>
  );
}
