import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { MiniDay, Slot } from "@/domain/records";
import type { ClientChoice } from "@/domain/shoots/shootForm";
import { useFormats } from "@/hooks/useFormats";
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
  const formats = useFormats();
  const { control, getValues } = useForm({ defaultValues: { newClientPhone: "" } });

  async function book(client: ClientChoice): Promise<void> {
    if (await askAndBookMiniSlot(day, slot, { ...client, ...getValues() })) onClose();
  }

  return (
    <Sheet title={`Book ${formats.timeSpan(slot)}`} tall onClose={onClose}>
      <ClientChooser
        onPick={book}
        newClientFields={<NewClientPhone control={control} name="newClientPhone" onPick={book} />}
      />
    </Sheet>
  );
}
