import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { waitingListOf } from "@/domain/enquiries/waitingList";
import type { MiniDay, Slot } from "@/domain/records";
import type { ClientChoice } from "@/domain/shoots/shootForm";
import { useSurroundings } from "@/hooks/useSurroundings";
import { askAndBookMiniSlot } from "@/store/shootActions";

import { ClientChooser } from "../clients/ClientChooser";
import { NewClientPhone } from "../clients/NewClientPhone";
import { Sheet } from "../Sheet";

interface BookSlotSheetProps {
  day: MiniDay;
  slot: Slot;
  onClose(): void;
}

export function BookSlotSheet({ day, slot, onClose }: BookSlotSheetProps): ReactElement {
  const { studio, formats } = useSurroundings();
  const waiting = new Set(
    waitingListOf(studio, day).flatMap(({ clientId }) => studio.client.get(clientId) ?? []),
  );
  const { control, getValues } = useForm({ defaultValues: { newClientPhone: "" } });

  async function book(client: ClientChoice): Promise<void> {
    if (await askAndBookMiniSlot(day, slot, { ...client, ...getValues() })) onClose();
  }

  return (
    <Sheet title={`Book ${formats.timeSpan(slot)}`} tall onClose={onClose}>
      <ClientChooser
        onPick={book}
        proposals={{ title: "Waiting list", clients: waiting }}
        newClientFields={<NewClientPhone control={control} name="newClientPhone" onPick={book} />}
      />
    </Sheet>
  );
}
