import type { ReactElement } from "react";

import { type Opening, openingInWords, putOffOpening } from "@/domain/enquiries/waitingList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";
import { perform } from "@/store/perform";

import { PutOffButton } from "../followUp/PutOffButton";
import { IconRow } from "../IconRow";

export function OpeningRow({ opening }: { opening: Opening }): ReactElement {
  const navigation = useAppNavigation();
  const words = openingInWords(opening, useStudio());
  return (
    <IconRow
      icon="hourglass"
      {...words}
      onPress={() => navigation.navigate("MiniDay", { id: opening.day.id })}
      control={
        <PutOffButton
          subject={opening.day.title}
          onChoose={(until, confirmation) => perform(putOffOpening(opening, until), confirmation)}
        />
      }
    />
  );
}
