import { type ReactElement, useState } from "react";

import { isLeftBehind } from "@/domain/miniDays/miniDays";
import { familiesToSwapWith, makePrivate } from "@/domain/miniDays/moves";
import type { MiniDay, Shoot } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";
import { perform } from "@/store/perform";
import { changeStatus } from "@/store/shootActions";

import { ActionsMenu } from "../ActionsMenu";
import { RoundButton } from "../RoundButton";
import { MoveSheet, SwapSheet } from "./MoveSheets";

interface FamilyMenuProps {
  day: MiniDay;
  /** One that is still to come. */
  shoot: Shoot;
  name: string;
}

export function FamilyMenu({ day, shoot, name }: FamilyMenuProps): ReactElement {
  const studio = useStudio();
  const canSwap = (): boolean => familiesToSwapWith(studio, day, shoot).length > 0;
  const [sheet, setSheet] = useState<"move" | "swap">();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <ActionsMenu
        label={`Actions for ${name}`}
        actions={() => [
          { label: "Move", icon: "arrow-forward", onPress: () => setSheet("move") },
          canSwap() && { label: "Swap", icon: "swap-vertical", onPress: () => setSheet("swap") },
          isLeftBehind(day, shoot) && {
            label: "Keep as private shoot",
            icon: "person",
            onPress: () => perform(makePrivate(shoot), "Taken off this day"),
          },
          {
            label: "Mark completed",
            icon: "checkmark-circle",
            onPress: () => changeStatus(shoot, "completed", "Shoot completed"),
          },
          {
            label: "Cancel shoot",
            icon: "close-circle",
            destroys: true,
            onPress: () => changeStatus(shoot, "cancelled", "Shoot cancelled"),
          },
        ]}
        renderButton={(action) => (
          <RoundButton {...action} icon="ellipsis-vertical" color="quiet" />
        )}
      />
      {sheet === "move" && <MoveSheet shoot={shoot} onClose={close} />}
      {sheet === "swap" && <SwapSheet day={day} shoot={shoot} onClose={close} />}
    </>
  );
}
