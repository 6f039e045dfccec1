import { type ReactElement, useRef, useState } from "react";
import { useFieldArray } from "react-hook-form";

import { lengthOf, MOST_SLOTS, spanAfter, spanFrom } from "@/domain/shoots/slots";
import type { ClockTime } from "@/domain/time";
import { AS_EDIT } from "@/hooks/useEditor";
import { newId } from "@/services/ids";

import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { TimeField } from "../form/TimeField";
import { LinkButton } from "../LinkButton";
import { RoundButton } from "../RoundButton";
import { Inline, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import type { ShootFormPart } from "./shootFormPart";

interface OneSlotProps extends ShootFormPart {
  position: number;
  withLabel: boolean;
  onRemove?(): void;
}

function OneSlot({
  form: { control, getValues, setValue },
  position,
  withLabel,
  onRemove,
}: OneSlotProps): ReactElement {
  const path = `slots.${position}` as const;
  const title = `Slot ${position + 1}`;

  // The length that was meant, in case a start near midnight had to cut it short.
  const meant = useRef({ end: "", minutes: 0 });

  function keepLength(start: ClockTime): void {
    const slot = getValues(path);
    const minutes = slot.end === meant.current.end ? meant.current.minutes : lengthOf(slot);
    const { end } = spanFrom(start, minutes);
    meant.current = { end, minutes };
    setValue(`${path}.end`, end, AS_EDIT);
  }

  return (
    <Stack role="group" aria-label={title}>
      {onRemove && (
        <Inline apart>
          <Txt variant="strong">{title}</Txt>
          <RoundButton
            label={`Remove slot ${position + 1}`}
            icon="trash"
            color="quiet"
            onPress={onRemove}
          />
        </Inline>
      )}
      <Stack gap="sm">
        <FieldRow control={control} names={[`${path}.end`]}>
          <TimeField control={control} name={`${path}.start`} label="Start" onPick={keepLength} />
          <TimeField control={control} name={`${path}.end`} label="End" />
        </FieldRow>
        {withLabel && (
          <TextField
            control={control}
            name={`${path}.label`}
            label="Participant"
            placeholder="Optional"
            autoCapitalize="words"
          />
        )}
      </Stack>
    </Stack>
  );
}

export function SlotFields({ form }: ShootFormPart): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: "slots",
    keyName: "key",
  });
  const [labelWanted, setLabelWanted] = useState(false);
  const several = fields.length > 1;
  const withLabels = several || labelWanted || fields.some(({ label }) => label);

  function addSlot(): void {
    const last = form.getValues("slots").at(-1);
    if (last) append({ id: newId(), ...spanAfter(last), label: "" }, { shouldFocus: false });
  }

  return (
    <Stack gap="xs">
      {fields.map(({ key }, position) => (
        <OneSlot
          key={key}
          form={form}
          position={position}
          withLabel={withLabels}
          onRemove={several ? () => remove(position) : undefined}
        />
      ))}
      <Inline wrap apart>
        {fields.length < MOST_SLOTS ? (
          <LinkButton icon="add-circle" label="Add slot" onPress={addSlot} />
        ) : (
          <Caption>{`A shoot can have at most ${MOST_SLOTS} slots.`}</Caption>
        )}
        {!withLabels && <LinkButton label="Add participant" onPress={() => setLabelWanted(true)} />}
      </Inline>
    </Stack>
  );
}
