import type { ReactElement } from "react";

import { toHundredths } from "@/domain/money";
import { bookingToForm } from "@/domain/shoots/bookingForm";
import { lengthOf, movedTo } from "@/domain/shoots/slots";
import { lastOfType } from "@/domain/shoots/suggestions";
import { durationInWords } from "@/domain/time";
import { AS_EDIT } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { dotted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import type { BookingFormPart } from "./formParts";

interface AsLastTimeProps extends BookingFormPart {
  typeId: string;
  onTaken(): void;
}

export function AsLastTime({
  form: { getValues, setValue },
  typeId,
  onTaken,
}: AsLastTimeProps): ReactElement | null {
  const formats = useFormats();
  const last = lastOfType(useStudio(), typeId);
  if (!last) return null;
  const { price, deposit } = bookingToForm(last, formats);
  const minutes = last.slots.reduce((sum, slot) => sum + lengthOf(slot), 0);

  function take(): void {
    setValue("price", price, AS_EDIT);
    setValue("deposit", deposit, AS_EDIT);
    const [slot, another] = getValues("slots");
    if (slot && !another) {
      const { end, endsNextDay = false } = movedTo(slot.start, minutes);
      setValue("slots.0.end", end, AS_EDIT);
      setValue("slots.0.endsNextDay", endsNextDay, AS_EDIT);
    }
    onTaken();
  }

  return (
    <RowCard>
      <IconRow
        icon="repeat"
        title="Same as last time"
        detail={dotted(
          formats.money(toHundredths(last.price)),
          last.deposit > 0 && `${formats.money(toHundredths(last.deposit))} deposit`,
          durationInWords(minutes),
        )}
        onPress={take}
      />
    </RowCard>
  );
}
