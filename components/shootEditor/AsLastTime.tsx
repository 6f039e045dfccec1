import type { ReactElement } from "react";

import { toHundredths } from "@/domain/money";
import { filledBy } from "@/domain/priceList/filling";
import { depositAndLength } from "@/domain/priceList/packages";
import { lengthOf } from "@/domain/shoots/slots";
import { lastOfType } from "@/domain/shoots/suggestions";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { dotted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { type BookingFormPart, fillIn } from "./formParts";

interface AsLastTimeProps extends BookingFormPart {
  typeId: string;
  onTaken(): void;
}

export function AsLastTime({ form, typeId, onTaken }: AsLastTimeProps): ReactElement | null {
  const formats = useFormats();
  const last = lastOfType(useStudio(), typeId);
  if (!last) return null;
  const minutes = last.slots.reduce((sum, slot) => sum + lengthOf(slot), 0);
  const offer = { price: last.price, deposit: last.deposit, minutes };

  function take(): void {
    fillIn(form, filledBy(offer, form.getValues(), formats));
    onTaken();
  }

  return (
    <RowCard>
      <IconRow
        icon="repeat"
        title="Same as last time"
        detail={dotted(formats.money(toHundredths(last.price)), depositAndLength(offer, formats))}
        onPress={take}
      />
    </RowCard>
  );
}
