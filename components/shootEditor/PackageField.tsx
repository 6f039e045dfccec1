import type { ReactElement } from "react";

import { toHundredths } from "@/domain/money";
import type { BookedPackage, Package } from "@/domain/records";
import { useFormats } from "@/hooks/useFormats";
import { dotted } from "@/utils/text";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { Labelled } from "../form/Labelled";
import type { ChoosePackage } from "./usePackageChoice";

interface PackageFieldProps {
  /** With no name, there is none. */
  chosen: BookedPackage;
  listed: Package[];
  /** What the editor opened with, which may have left the price list since. */
  booked: BookedPackage | undefined;
  onChoose: ChoosePackage;
}

/** A second tap takes a package off again. */
export function PackageField({
  chosen,
  listed,
  booked,
  onChoose,
}: PackageFieldProps): ReactElement | null {
  const { money } = useFormats();
  const unlisted = [chosen, booked].find(
    (copy) => copy?.name && !listed.some(({ name }) => name === copy.name),
  );
  if (listed.length === 0 && !unlisted) return null;

  function chip(choice: BookedPackage, key: string, price?: string): ReactElement {
    const isChosen = choice.name === chosen.name;
    return (
      <ChoiceChip
        key={key}
        label={dotted(choice.name, price)}
        chosen={isChosen}
        // As a promise, so that a double tap doesn't take it off again.
        onPress={async () => onChoose(isChosen ? undefined : choice)}
      />
    );
  }

  return (
    <Labelled label="Package">
      <ChipGroup label="Package">
        {listed.map((each) => chip(each, each.id, money(toHundredths(each.price))))}
        {unlisted && chip(unlisted, "unlisted")}
      </ChipGroup>
    </Labelled>
  );
}
