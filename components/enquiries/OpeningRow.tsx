import type { ReactElement } from "react";

import { type Opening, openingInWords } from "@/domain/enquiries/waitingList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";

import { IconRow } from "../IconRow";

export function OpeningRow({ opening }: { opening: Opening }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconRow
      icon="hourglass"
      {...openingInWords(opening, useStudio())}
      onPress={() => navigation.navigate("MiniDay", { id: opening.day.id })}
    />
  );
}
