import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import type { EnquiryForm } from "@/domain/enquiries/enquiryForm";
import { packagesOf } from "@/domain/priceList/packages";
import type { BookedPackage } from "@/domain/records";
import { bookedPackageToForm } from "@/domain/shoots/bookingForm";
import { priceToForm } from "@/domain/shoots/priceForm";
import { offeredTypes, typeOf } from "@/domain/shoots/shootTypes";
import { AS_EDIT } from "@/hooks/useEditor";
import { useSurroundings } from "@/hooks/useSurroundings";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { Labelled } from "../form/Labelled";
import { PackageField } from "../shootEditor/PackageField";

/** The type and the package. Unlike a booking's, the type too comes off at a second tap. */
export function WishFields({ form }: { form: UseFormReturn<EnquiryForm> }): ReactElement {
  const { control, getValues, setValue } = form;
  const { studio, formats } = useSurroundings();
  const [typeId, chosenPackage] = useWatch({ control, name: ["typeId", "package"] });
  const type = typeId ? typeOf(studio, { typeId }) : undefined;
  const packages = type ? packagesOf(studio, type) : [];
  const listPriceOf = (choice?: BookedPackage): string =>
    priceToForm(packages.find(({ name }) => name === choice?.name) ?? {}, formats).price;

  /** A package that comes off takes its own price along, and leaves one that was typed. */
  function choosePackage(choice?: BookedPackage): void {
    if (choice || getValues("price") === listPriceOf(chosenPackage))
      setValue("price", listPriceOf(choice), AS_EDIT);
    setValue("package", bookedPackageToForm(choice), AS_EDIT);
  }

  // As a promise, so that a double tap doesn't take it off again.
  async function chooseType(id: string): Promise<void> {
    choosePackage(undefined);
    setValue("typeId", id === type?.id ? "" : id, AS_EDIT);
  }

  return (
    <>
      <Labelled label="Shoot type">
        <ChipGroup label="Shoot type">
          {offeredTypes(studio, type).map(({ id, name }) => (
            <ChoiceChip
              key={id}
              label={name}
              chosen={id === type?.id}
              onPress={() => chooseType(id)}
            />
          ))}
        </ChipGroup>
      </Labelled>
      <PackageField
        chosen={chosenPackage}
        listed={packages}
        booked={undefined}
        onChoose={choosePackage}
      />
    </>
  );
}
