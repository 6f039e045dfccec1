import { type ReactElement, useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";

import { slotToForm } from "@/domain/shoots/bookingForm";
import { firstStart } from "@/domain/shoots/shootList";
import { MOST_SLOTS, seemsAfterMidnight, spanAfter } from "@/domain/shoots/slots";
import { inPlaceOf, withNames } from "@/domain/shoots/slotSeries";
import { newId } from "@/services/ids";
import { showToast } from "@/store/toasts";
import { counted, excerpt } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { Labelled } from "../form/Labelled";
import { LinkButton } from "../LinkButton";
import { Row, Stack } from "../Stack";
import { Caption } from "../Txt";
import { AfterMidnight } from "./AfterMidnight";
import type { BookingFormPart } from "./formParts";
import { MakeSlotsSheet } from "./MakeSlotsSheet";
import { OneSlot } from "./OneSlot";

interface SlotFieldsProps extends BookingFormPart {
  withParticipants?: boolean;
  /** The length that "Make slots" starts with. */
  seriesMinutes?: number;
}

export function SlotFields({
  form,
  withParticipants,
  seriesMinutes,
}: SlotFieldsProps): ReactElement {
  const { control, getValues } = form;
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: "slots",
    keyName: "key",
  });
  const doubted = useWatch({
    control,
    name: "slots",
    compute: (slots) => slots.findIndex(seemsAfterMidnight),
  });
  const [seriesStart, setSeriesStart] = useState<string>();

  function addSlot(): void {
    const last = getValues("slots").at(-1);
    if (last) append(slotToForm({ id: newId(), ...spanAfter(last) }), { shouldFocus: false });
  }

  function spreadNames(position: number, names: string[]): void {
    const { slots, leftOver } = withNames(getValues("slots"), position, names, newId);
    replace(slots);
    if (leftOver.length > 0)
      showToast(`No room for ${counted(leftOver.length, "name")}: ${excerpt(leftOver.join(", "))}`);
  }

  return (
    <Stack>
      <Labelled label="Slots">
        <RowCard>
          {fields.map(({ key }, position) => (
            <OneSlot
              key={key}
              form={form}
              position={position}
              onNames={withParticipants ? (names) => spreadNames(position, names) : undefined}
              onRemove={fields.length > 1 ? () => remove(position) : undefined}
              advice={
                position === doubted && (
                  <AfterMidnight form={form} position={position} onJoin={replace} />
                )
              }
            />
          ))}
        </RowCard>
      </Labelled>
      <Row wrap gap="gutter">
        {fields.length < MOST_SLOTS ? (
          <LinkButton icon="add-circle" label="Add slot" onPress={addSlot} />
        ) : (
          <Caption>{`At most ${MOST_SLOTS} slots`}</Caption>
        )}
        <LinkButton label="Make slots" onPress={() => setSeriesStart(firstStart(getValues()))} />
      </Row>
      {seriesStart !== undefined && (
        <MakeSlotsSheet
          start={seriesStart}
          minutes={seriesMinutes}
          onMake={(spans) => replace(inPlaceOf(getValues("slots"), spans, newId))}
          onClose={() => setSeriesStart(undefined)}
        />
      )}
    </Stack>
  );
}
