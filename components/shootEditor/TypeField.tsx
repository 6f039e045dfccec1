import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { lengthProblem, TEXT_LIMITS } from "@/domain/inputRules";
import { packagesOf } from "@/domain/priceList/packages";
import type { BookedPackage, ShootType } from "@/domain/records";
import { offeredTypes, typeNamed, typeOf } from "@/domain/shoots/shootTypes";
import { AS_EDIT } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { Labelled } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { LinkButton } from "../LinkButton";
import { AsLastTime } from "./AsLastTime";
import type { BookingFormPart } from "./formParts";
import { PackageField } from "./PackageField";
import { usePackageChoice } from "./usePackageChoice";

/** The type, and under it its packages or its last price. */
export function TypeField({
  form,
  onChoose,
}: BookingFormPart & { onChoose?(): void }): ReactElement {
  const { control, setValue } = form;
  const studio = useStudio();
  const [typeId, typedName] = useWatch({ control, name: ["typeId", "newTypeName"] });
  const chosenPackage = useWatch({ control, name: "package" });
  const [naming, setNaming] = useState(false);
  const [justChosen, setJustChosen] = useState(false);
  const newName = typedName.trim();
  const typeCalled = (name: string): ShootType | undefined =>
    name.trim() ? typeNamed(studio, name) : typeOf(studio, { typeId });
  const chosen = typeCalled(newName);
  const opened = useInitialValue(() => ({ typeId, package: { ...form.getValues("package") } }));
  const openedType = typeOf(studio, opened);
  const packages = chosen ? packagesOf(studio, chosen) : [];
  const choosePackage = usePackageChoice(form);
  const bookedWith = (id?: string): BookedPackage | undefined =>
    id === openedType.id ? opened.package : undefined;

  /** A package belongs to its type: it leaves with it, and the booked one returns with it. */
  function followType(id: string | undefined): void {
    if (id !== chosen?.id) choosePackage(bookedWith(id));
  }

  function choose(id: string): void {
    followType(id);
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
          {offeredTypes(studio, chosen, openedType).map(({ id, name }) => (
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
      {justChosen && !naming && chosen && packages.length === 0 && (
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
          onChangeText={(name) => followType(typeCalled(name)?.id)}
          onSubmitEditing={finishNaming}
          after={<LinkButton label="Add" onPress={finishNaming} />}
        />
      )}
      <PackageField
        chosen={chosenPackage}
        listed={packages}
        booked={bookedWith(chosen?.id)}
        onChoose={(choice) => {
          choosePackage(choice);
          onChoose?.();
        }}
      />
    </>
  );
}
