import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { SlotForm } from "@/domain/shoots/bookingForm";
import { joinedToEvening } from "@/domain/shoots/slotSeries";
import { useFormats } from "@/hooks/useFormats";

import { FieldWarning } from "../form/FieldWarning";
import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import type { BookingFormPart } from "./formParts";

interface AfterMidnightProps extends BookingFormPart {
  position: number;
  onJoin(slots: SlotForm[]): void;
}

/** Under a slot that would fall a day earlier than it seems meant to. */
export function AfterMidnight({
  form: { control },
  position,
  onJoin,
}: AfterMidnightProps): ReactElement {
  const formats = useFormats();
  const [date, slots] = useWatch({ control, name: ["date", "slots"] });
  const joined = joinedToEvening(slots, position);
  return (
    <>
      <FieldWarning>{`This is early on ${formats.shortDay(date)}, not the night after.`}</FieldWarning>
      {joined && (
        <Row>
          <LinkButton icon="moon" label="Join to the slot above" onPress={() => onJoin(joined)} />
        </Row>
      )}
    </>
  );
}
