import { type ReactElement, useState } from "react";
import { useFieldArray } from "react-hook-form";

import { type SlotForm, slotToForm } from "@/domain/shoots/bookingForm";
import { firstStart } from "@/domain/shoots/shootList";
import { MOST_SLOTS, type Span, spanAfter } from "@/domain/shoots/slots";
import { inPlaceOf } from "@/domain/shoots/slotSeries";
import { newId } from "@/services/ids";

import { LinkButton } from "../LinkButton";
import { RoundButton } from "../RoundButton";
import { Row, Stack } from "../Stack";
import { Caption } from "../Txt";
import type { BookingFormPart } from "./formParts";
import { MakeSlotsSheet } from "./MakeSlotsSheet";
import { OneSlot } from "./OneSlot";

const newSlot = (span: Span): SlotForm => slotToForm({ id: newId(), ...span });

export function SlotFields({
  form,
  withParticipants,
}: BookingFormPart & { withParticipants?: boolean }): ReactElement {
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: "slots",
    keyName: "key",
  });
  const [labelWanted, setLabelWanted] = useState(false);
  const [seriesStart, setSeriesStart] = useState<string>();
  const several = fields.length > 1;
  const showsLabels = several || labelWanted || fields.some(({ label }) => label);

  function addSlot(): void {
    const last = form.getValues("slots").at(-1);
    if (last) append(newSlot(spanAfter(last)), { shouldFocus: false });
  }

  return (
    <Stack gap="xs">
      {fields.map(({ key }, position) => (
        <OneSlot
          key={key}
          form={form}
          position={position}
          withLabel={withParticipants === true && showsLabels}
          onRemove={several ? () => remove(position) : undefined}
        />
      ))}
      <Row apart>
        <Row wrap fill gap="gutter">
          {fields.length < MOST_SLOTS ? (
            <LinkButton icon="add-circle" label="Add slot" onPress={addSlot} />
          ) : (
            <Caption>{`At most ${MOST_SLOTS} slots`}</Caption>
          )}
          <LinkButton
            label="Make slots"
            onPress={() => setSeriesStart(firstStart(form.getValues()))}
          />
        </Row>
        {withParticipants && !showsLabels && (
          <RoundButton
            label="Add participant"
            icon="person-add"
            color="quiet"
            onPress={() => setLabelWanted(true)}
          />
        )}
      </Row>
      {seriesStart !== undefined && (
        <MakeSlotsSheet
          start={seriesStart}
          onMake={(spans) => replace(inPlaceOf(form.getValues("slots"), spans, newId))}
          onClose={() => setSeriesStart(undefined)}
        />
      )}
    </Stack>
  );
}
