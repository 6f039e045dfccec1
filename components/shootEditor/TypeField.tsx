import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { lengthProblem, TEXT_LIMITS } from "@/domain/inputRules";
import { listTypes, typeNamed, typeOf } from "@/domain/shoots/shootTypes";
import { AS_EDIT } from "@/hooks/useEditor";
import { useStudio } from "@/hooks/usePlanner";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { Labelled } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { LinkButton } from "../LinkButton";
import { AsLastTime } from "./AsLastTime";
import type { BookingFormPart } from "./formParts";

export function TypeField({
  form,
  onChoose,
}: BookingFormPart & { onChoose?(): void }): ReactElement {
  const { control, setValue } = form;
  const studio = useStudio();
  const [typeId, typedName] = useWatch({ control, name: ["typeId", "newTypeName"] });
  const [naming, setNaming] = useState(false);
  const [justChosen, setJustChosen] = useState(false);
  const newName = typedName.trim();
  const chosen = newName ? typeNamed(studio, newName) : typeOf(studio, { typeId });

  function choose(id: string): void {
    setValue("typeId", id, AS_EDIT);
    setValue("newTypeName", "", AS_EDIT);
    setNaming(false);
    setJustChosen(true);
    onChoose?.();
  }

  // A name that is too long keeps its field, where the problem is shown.
  const finishNaming = (): void => setNaming(Boolean(lengthProblem(newName, TEXT_LIMITS.name)));

  return (
    <>
      <Labelled label="Shoot type">
        <ChipGroup label="Shoot type">
          {listTypes(studio).map(({ id, name }) => (
            <ChoiceChip
              key={id}
              label={name}
              chosen={id === chosen?.id}
              onPress={() => choose(id)}
            />
          ))}
          {!chosen && <ChoiceChip label={newName} chosen onPress={() => setNaming(true)} />}
          {!naming && <ChoiceChip adds label="Add type" onPress={() => setNaming(true)} />}
        </ChipGroup>
      </Labelled>
      {justChosen && !naming && chosen && (
        <AsLastTime form={form} typeId={chosen.id} onTaken={() => setJustChosen(false)} />
      )}
      {naming && (
        <TextField
          control={control}
          name="newTypeName"
          label="Type name"
          placeholder="Newborn, Family, Product…"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={finishNaming}
          after={<LinkButton label="Add" onPress={finishNaming} />}
        />
      )}
    </>
  );
}
